import { BookError, type BookContents, type BookKind } from '@daisy-player/book';
import { buildFlow, type FlowSection } from '../flow';
import type { BookFolder } from '../folder';
import { textMetadata, warningsOf } from '../metadata';
import type { NavigationEntry, Outline } from '../outline';
import { stage, type FileEntry, type ReadOptions } from '../source';
import { readMarkupText } from '../text/markupText';

const NOT_MARKUP = /\.(pdf|jpe?g|png|gif|webp|mp3|mp4|m4a|wav)$/i;

/** Reads a book whose spine lists its text documents: an EPUB, or a DAISY 3 book with no SMIL. */
export async function readSpineText(
  folder: BookFolder,
  outline: Outline,
  kind: BookKind,
  { fileName, pace }: ReadOptions,
): Promise<BookContents> {
  const spine = outline.spine.filter(({ name }) => !NOT_MARKUP.test(name));
  const sections = new Map<FileEntry, FlowSection>();
  for (const [index, { file }] of spine.entries()) {
    if (!file || sections.has(file)) continue;
    const filePace = stage(pace, (0.7 * index) / spine.length, (0.7 * (index + 1)) / spine.length);
    sections.set(file, {
      source: file.path,
      document: await readMarkupText(folder, file, filePace),
    });
  }
  if (sections.size === 0) throw new BookError('damaged');

  const landmarksOf = (entries: NavigationEntry[]) =>
    entries.flatMap(({ label, level, link }) => {
      const section = link.file && sections.get(link.file);
      return section ? { label, level, section, offset: section.document.ids.get(link.id)?.start ?? 0 } : [];
    });
  const warnings = warningsOf({ 'missing-sections': spine.filter(({ file }) => !file).length });
  return buildFlow(
    textMetadata(kind, outline.credits, fileName, warnings),
    [...sections.values()],
    { headings: landmarksOf(outline.headings), pages: landmarksOf(outline.pages) },
    stage(pace, 0.7, 1),
  );
}
