import type { BookRows, FileEntry, Pace } from '@daisy-player/formats';
import type { IndexedFields, StoredBook } from './bookRows';
import type { Context } from './context';
import { createIndex, IndexWriter } from './indexWriting';

/** What a book's row says of its index. */
class Totals {
  lengthMs = 0;
  charLength = 0;
  pageCount = 0;
  readonly levels = new Set<number>();

  add({ sections = [], headings = [], pages = [] }: Partial<BookRows>): void {
    for (const { durationMs, charLength } of sections) {
      this.lengthMs += durationMs;
      this.charLength += charLength;
    }
    for (const { level } of headings) this.levels.add(level);
    this.pageCount += pages.length;
  }
}

/** Reads a book into a new index, which no book names yet. A failure leaves no rows. */
export async function indexBook(
  context: Context,
  book: Pick<StoredBook, 'folderPath' | 'entryPath' | 'fileName'>,
  entries: FileEntry[],
  pace: Pace,
): Promise<IndexedFields> {
  const { store, reader, ports } = context;
  const indexId = await createIndex(store);
  const [writer, totals] = [new IndexWriter(store, indexId), new Totals()];
  let done = 0;
  try {
    const { title: ownTitle, ...described } = await reader.readBook(
      { entries, read: (path, range) => ports.files.read(`${book.folderPath}/${path}`, range) },
      book.entryPath,
      {
        fileName: book.fileName,
        characterMap: ports.characterMap,
        pace: (fraction) => pace((done = Math.max(done, fraction))),
        async write(rows) {
          totals.add(rows);
          await writer.add(rows);
          await pace(done);
        },
      },
    );
    await writer.finish();
    return {
      ...described,
      ownTitle,
      durationSec: described.hasAudio ? totals.lengthMs / 1000 : null,
      charLength: totals.charLength,
      headingLevels: [...totals.levels].sort(),
      pageCount: totals.pageCount,
      indexId,
      readerVersion: reader.version,
    };
  } catch (error) {
    await context.tidy({ indexIds: [indexId] });
    throw error;
  }
}
