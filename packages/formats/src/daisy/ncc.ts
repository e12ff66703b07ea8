import { BookError } from '@daisy-player/book';
import { labelToName, legacyHookDecode } from '@exodus/bytes/encoding.js';
import type { BookFolder } from '../folder';
import { decodeMarkup, tidy } from '../markup/decode';
import { attribute, descendants, isWhole, parseHtml, textOf } from '../markup/tree';
import { parseVolume, type Outline } from '../outline';
import type { FileEntry, Pace } from '../source';
import { isRequired, kindOfRole } from '../text/roles';

/** DAISY 2.02 has its own way to name an encoding, and some books use no other. */
function declaredCharset(bytes: Uint8Array): string | undefined {
  const meta = /<meta[^>]*ncc:charset[^>]*>/i.exec(legacyHookDecode(bytes.subarray(0, 8192), 'windows-1252'));
  return labelToName(/content\s*=\s*["']?([\w-]+)/i.exec(meta?.[0] ?? '')?.[1] ?? '') ?? undefined;
}

export async function readNcc(folder: BookFolder, entry: FileEntry, pace: Pace): Promise<Outline> {
  const bytes = await folder.readMarkup(entry);
  const text = decodeMarkup(bytes, declaredCharset(bytes));
  await pace(0);
  const elements = descendants(parseHtml(text));
  await pace(0);

  const metas = elements.filter(({ name }) => name === 'meta');
  const values = (name: RegExp) =>
    metas.filter((meta) => name.test(attribute(meta, 'name'))).map((meta) => tidy(attribute(meta, 'content')));
  if (values(/^prod:pdtb-/i).length > 0) throw new BookError('protected');

  const outline: Outline = {
    credits: {
      title: values(/^dc[:.]title$/i).find(Boolean) ?? textOf(elements.find(({ name }) => name === 'title')),
      authors: values(/^dc[:.]creator$/i),
      language: values(/^dc[:.]language$/i)[0],
      identifier: values(/^(dc|ncc)[:.]identifier$/i).find(Boolean),
      date: values(/^dc[:.]date$/i).find(Boolean),
      publisher: values(/^dc[:.]publisher$/i).find(Boolean),
    },
    volume: parseVolume(values(/^ncc:setinfo$/i)[0] ?? ''),
    spine: [],
    headings: [],
    pages: [],
    asides: [],
    incomplete: false,
  };

  const mentioned = new Set<FileEntry | string>();
  for (const element of elements) {
    if (element.name === 'a' && /\.smil?(#|$)/i.test(attribute(element, 'href'))) {
      const link = folder.follow(entry.path, attribute(element, 'href'));
      if (!mentioned.has(link.file ?? link.name)) outline.spine.push(link);
      mentioned.add(link.file ?? link.name);
    }
    const level = /^h[1-6]$/.test(element.name) ? Number(element.name[1]) : undefined;
    const kind = level ? null : kindOfRole(attribute(element, 'class'));
    if (!level && (!kind || isRequired(element.attributes))) continue;
    const anchor = [element, ...descendants(element, 'a')].find((each) => attribute(each, 'href'));
    if (!anchor) continue;
    const link = folder.follow(entry.path, attribute(anchor, 'href'));
    const volume = outline.volume && parseVolume(attribute(anchor, 'rel'))?.number;
    const label = textOf(anchor) || textOf(element);
    if (kind && kind !== 'pageNumber') outline.asides.push({ label, kind, link });
    else (level ? outline.headings : outline.pages).push({ label, level, link, volume });
  }

  // Old HTML need not close its body, so an NCC was cut short only if sections are left over too.
  outline.incomplete =
    !isWhole(text, 'html|body') && folder.matching(/^(?!master\.).*\.smil?$/i).some((file) => !mentioned.has(file));
  return outline;
}
