import { BookError, type BookMetadata, type BookKind } from '@daisy-player/book';
import { TextFlow } from '../flow';
import type { BookFolder } from '../folder';
import { decodeMarkup } from '../markup/decode';
import { textMetadata, warningsOf } from '../metadata';
import type { NavigationEntry, Outline } from '../outline';
import { stage, type FileEntry, type ReadOptions } from '../source';
import { readMarkupText } from '../text/markupText';

const NOT_MARKUP = /\.(pdf|jpe?g|png|gif|webp|mp3|mp4|m4a|wav)$/i;

/** Converters list these where a book came with no contents. */
const STAND_IN = /^(start|begin(ning| reading)?|cover|title ?page|(table of )?contents|toc|unknown|untitled)$/i;

const EMPTY_BODY = /<body[^>]*(\/>|>\s*<\/body)/i;

/** A file whose body is empty is no longer than this. */
const EMPTY_FILE = { offset: 0, length: 4096 };

/** The entries that lead to each file, with their places in the list. */
function byFile(entries: NavigationEntry[], files: Set<FileEntry>) {
  const found = new Map<FileEntry, (NavigationEntry & { order: number })[]>();
  let order = 0;
  for (const entry of entries) {
    const { file } = entry.link;
    if (!file || !files.has(file) || !entry.label) continue;
    if (!found.has(file)) found.set(file, []);
    found.get(file)?.push({ ...entry, order: order++ });
  }
  return found;
}

/** Reads a book whose spine lists its text documents: an EPUB, or a DAISY 3 book with no SMIL. */
export async function readSpineText(
  folder: BookFolder,
  outline: Outline,
  kind: BookKind,
  { fileName, pace, write }: ReadOptions,
): Promise<BookMetadata> {
  const spine = outline.spine.filter(({ name }) => !NOT_MARKUP.test(name));
  const files = new Set(spine.flatMap(({ file }) => file ?? []));
  if (files.size === 0) throw new BookError('damaged');
  const metadata = textMetadata(kind, outline.credits, fileName);

  // Where the navigation lists no pages, or at most one real heading, the documents' own are used.
  const real = outline.headings.filter(({ label }) => !STAND_IN.test(label));
  const hasContents = real.filter(({ link }) => link.file).length > 1;
  const [headings, pages] = [byFile(hasContents ? outline.headings : real, files), byFile(outline.pages, files)];
  const isBare = async ({ path }: FileEntry) =>
    EMPTY_BODY.test(decodeMarkup(await folder.files.read(path, EMPTY_FILE)));
  const flow = new TextFlow(metadata.language, write);
  let [done, damaged] = [0, 0];
  for (const file of files) {
    const document = await readMarkupText(folder, file, stage(pace, done / files.size, ++done / files.size));
    // A blank page is no fault, but the contents would not list one.
    if (!document.whole || (document.text.length === 0 && headings.has(file) && (await isBare(file)))) damaged++;

    const placed = (listed: typeof headings) =>
      (listed.get(file) ?? []).map((entry) => ({ ...entry, offset: document.ids.get(entry.link.id)?.start ?? 0 }));
    const own = document.headings.length > 0 ? document.headings : placed(headings);
    await flow.endSection(file.path, document, {
      headings: hasContents ? placed(headings) : own.map((heading) => ({ ...heading, order: undefined })),
      pages: pages.size > 0 ? placed(pages) : document.pages,
    });
  }
  await flow.finish();
  const missing = spine.filter(({ file }) => !file).length;
  const warnings = warningsOf({ 'missing-sections': missing + damaged, 'undecoded-characters': flow.undecoded });
  return { ...metadata, warnings };
}
