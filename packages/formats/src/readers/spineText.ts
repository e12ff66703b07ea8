import { BookError, type BookMetadata, type BookKind } from '@daisy-player/book';
import { TextFlow } from '../flow';
import type { BookFolder } from '../folder';
import { textMetadata, warningsOf } from '../metadata';
import type { NavigationEntry, Outline } from '../outline';
import { stage, type FileEntry, type ReadOptions } from '../source';
import { readMarkupText } from '../text/markupText';

const NOT_MARKUP = /\.(pdf|jpe?g|png|gif|webp|mp3|mp4|m4a|wav)$/i;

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
  const warnings = warningsOf({ 'missing-sections': spine.filter(({ file }) => !file).length });
  const metadata = textMetadata(kind, outline.credits, fileName, warnings);

  const listed = { headings: byFile(outline.headings, files), pages: byFile(outline.pages, files) };
  const flow = new TextFlow(metadata.language, write);
  let done = 0;
  for (const file of files) {
    const document = await readMarkupText(folder, file, stage(pace, done / files.size, ++done / files.size));
    // Where the navigation lists no headings or no pages, the documents' own are used.
    const landmarksOf = (list: keyof typeof listed) =>
      listed[list].size === 0
        ? document[list]
        : (listed[list].get(file) ?? []).map((entry) => ({
            ...entry,
            offset: document.ids.get(entry.link.id)?.start ?? 0,
          }));
    await flow.endSection(file.path, document, { headings: landmarksOf('headings'), pages: landmarksOf('pages') });
  }
  await flow.finish();
  return metadata;
}
