import type { BookContents } from '@daisy-player/book';
import { stage, type FileEntry, type Pace } from '@daisy-player/formats';
import type { IndexedFields, StoredBook } from './bookRows';
import type { Context } from './context';
import { createIndex, fillIndex } from './indexWriting';

function fieldsOf({ metadata, sections, headings, pages }: BookContents) {
  const { title: ownTitle, ...described } = metadata;
  const last = sections.at(-1);
  return {
    ...described,
    ownTitle,
    durationSec: metadata.hasAudio && last ? (last.bookMs + last.durationMs) / 1000 : null,
    charLength: last ? last.bookChar + last.charLength : 0,
    headingLevels: [...new Set(headings.map(({ level }) => level))].sort(),
    pageCount: pages.length,
  };
}

/** Reads a book into a new index, which no book names yet. A failure leaves no rows. */
export async function indexBook(
  context: Context,
  book: Pick<StoredBook, 'folderPath' | 'entryPath' | 'fileName'>,
  entries: FileEntry[],
  pace: Pace,
): Promise<IndexedFields> {
  const { store, reader, ports } = context;
  const contents = await reader.readBook(
    { entries, read: (path, range) => ports.files.read(`${book.folderPath}/${path}`, range) },
    book.entryPath,
    { fileName: book.fileName, characterMap: ports.characterMap, pace: stage(pace, 0, 0.8) },
  );
  const indexId = await createIndex(store);
  try {
    await fillIndex(store, indexId, contents, stage(pace, 0.8, 1));
  } catch (error) {
    await context.tidy({ indexIds: [indexId] });
    throw error;
  }
  return { ...fieldsOf(contents), indexId, readerVersion: reader.version };
}
