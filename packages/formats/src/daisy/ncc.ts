import { BookError, type SpanKind } from '@daisy-player/book';
import { labelToName, legacyHookDecode } from '@exodus/bytes/encoding.js';
import type { BookFolder, Link } from '../folder';
import { checkCensus, type Census } from '../markup/census';
import { tidy } from '../markup/decode';
import { HEADINGS, HTML } from '../markup/htmlGrammar';
import { ending, type Attributes, type Grammar } from '../markup/nesting';
import { attribute, decoded, textOf } from '../markup/tree';
import { readXml, type Element, type XmlHandler } from '../markup/xml';
import { hold, MAX_ENTRY_LABEL, parseVolume, type Navigation, type NavigationEntry, type Outline } from '../outline';
import type { FileEntry, Pace } from '../source';
import { isRequired, kindOfRole } from '../text/roles';
import { SMIL_NAME } from './spine';

/** An NCC is a flat list, so each heading ends whatever the one before it left open. */
const NCC: Grammar = {
  ...HTML,
  ends: new Map([
    ...(HTML.ends ?? []),
    ...ending(`${HEADINGS} div`, `${HEADINGS} a p span title head`),
    ...ending('a', 'a title'),
  ]),
  opaque: new Set(),
};

const CENSUS: Census = { limit: 'bookHeadings', names: ['a'], leastBytes: 40 };

/** A head has far fewer. */
const MAX_METAS = 1000;

/** A file that really is UTF-16 shows it by its first bytes. */
function encodingNamed(label = ''): string | undefined {
  const name = labelToName(label);
  return name && !name.startsWith('UTF-16') ? name : undefined;
}

/** DAISY 2.02 has its own way to name an encoding, and some books use no other. */
function declaredCharset(bytes: Uint8Array): string | undefined {
  const meta = /<meta[^>]*ncc:charset[^>]*>/i.exec(legacyHookDecode(bytes.subarray(0, 8192), 'windows-1252'));
  return encodingNamed(/content\s*=\s*["']?([\w-]+)/i.exec(meta?.[0] ?? '')?.[1]);
}

/** A heading, page or aside whose element is open. */
interface Item {
  depth: number;
  level: number | undefined;
  kind: SpanKind | null;
  /** Made at its first link. */
  entry: NavigationEntry | null;
  /** What it says outside its links. */
  text: string;
}

class NccReader implements XmlHandler {
  readonly grammar = NCC;
  readonly defaultEncoding = declaredCharset;
  readonly navigation: Navigation = { headings: [], pages: [], asides: [], unlinked: 0 };
  /** By file, in the order of first mention. */
  readonly spine = new Map<FileEntry | string, Link>();
  title = '';
  private readonly metas: [name: string, content: string][] = [];
  private readonly items: Item[] = [];
  private depth = 0;
  /** The last link, if it had no words and lay in no item. It may have been wrapped around the next heading. */
  private wrapper: Element | null = null;

  constructor(
    private readonly folder: BookFolder,
    private readonly path: string,
  ) {}

  values(name: RegExp): string[] {
    return this.metas.filter(([each]) => name.test(each)).map(([, content]) => content);
  }

  /** A page also ends a link that was left open. */
  slim(run: string): string {
    return run.replace(/<span[^<>]*\sclass=["']page-/gi, '</a>$&');
  }

  gathers(name: string, { href }: Attributes): boolean {
    return name === 'title' || (name === 'a' && href !== undefined);
  }

  element(element: Element): void {
    if (element.name === 'a') this.addLink(element);
    else this.title ||= textOf(element);
  }

  open(name: string, attributes: Attributes): void {
    this.depth++;
    if (name === 'meta' && this.metas.length < MAX_METAS)
      this.metas.push([decoded(attributes.name), tidy(decoded(attributes.content))]);
    const level = /^h[1-6]$/.test(name) ? Number(name[1]) : undefined;
    const kind = level || !attributes.class || isRequired(attributes) ? null : kindOfRole(attributes.class);
    if (level || kind) this.items.push({ depth: this.depth, level, kind, entry: null, text: '' });
    if (attributes.href && name !== 'link') this.addLink({ name, attributes, children: [] });
  }

  text(text: string): void {
    const item = this.items.at(-1);
    if (item) item.text = (item.text + text).slice(0, MAX_ENTRY_LABEL);
  }

  close(name: string): void {
    const item = this.items.at(-1);
    if (item?.depth !== this.depth--) return;
    const label = item.entry?.label || textOf({ name, attributes: {}, children: [item.text] });
    if (!item.entry && this.wrapper) this.addLink(this.wrapper);
    this.items.pop();
    if (item.entry) item.entry.label = hold(this.folder, label);
    else if (label && (item.level || item.kind === 'pageNumber')) this.navigation.unlinked++;
  }

  private addLink(anchor: Element): void {
    const { navigation, folder } = this;
    const link = folder.follow(this.path, attribute(anchor, 'href'));
    const isSmil = SMIL_NAME.test(link.name);
    if (isSmil && !this.spine.has(link.file ?? link.name)) {
      this.spine.set(link.file ?? link.name, link);
      folder.held.add('bookParts');
    }
    const label = textOf(anchor);
    const item = this.items.at(-1);
    this.wrapper = item || label ? null : anchor;
    if (!item || item.entry) return;

    const { level, kind } = item;
    const volume = anchor.attributes.rel ? parseVolume(anchor.attributes.rel)?.number : undefined;
    if (kind && kind !== 'pageNumber') navigation.asides.push((item.entry = { label, kind, link }));
    else (level ? navigation.headings : navigation.pages).push((item.entry = { label, level, link, volume }));
  }
}

export async function readNcc(folder: BookFolder, entry: FileEntry, pace: Pace): Promise<Outline> {
  await checkCensus(folder.files, [entry], CENSUS, pace);
  const ncc = new NccReader(folder, entry.path);
  const { whole, cutShort } = await readXml(folder.files, entry, ncc, pace);
  if (ncc.values(/^prod:pdtb-/i).length > 0) throw new BookError('protected');
  const { headings, pages, asides } = ncc.navigation;
  const lacksItems = Number(ncc.values(/^ncc:toc-?items$/i)[0]) > headings.length + pages.length + asides.length;
  return {
    ...ncc.navigation,
    credits: {
      title: ncc.values(/^dc[:.]title$/i).find(Boolean) ?? ncc.title,
      authors: ncc.values(/^dc[:.]creator$/i),
      language: ncc.values(/^dc[:.]language$/i)[0],
      identifier: ncc.values(/^(dc|ncc)[:.]identifier$/i).find(Boolean),
      date: ncc.values(/^dc[:.]date$/i).find(Boolean),
      publisher: ncc.values(/^dc[:.]publisher$/i).find(Boolean),
    },
    volume: parseVolume(ncc.values(/^ncc:setinfo$/i)[0] ?? ''),
    encoding: encodingNamed(ncc.values(/^ncc:charset$/i)[0]),
    spine: [...ncc.spine.values()],
    // Old HTML need not close its body.
    incomplete: cutShort || (!whole && lacksItems),
  };
}
