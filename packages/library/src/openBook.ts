import { BookError, lengthOf, type OpenBook } from '@daisy/book';
import { reporting } from '@daisy/support';
import { findBook, type StoredBook } from './bookRows';
import type { Context } from './context';
import { readIndex } from './indexReading';
import { placeStatements, readPlace } from './places';
import { durationStatements, reindex } from './reindex';
import type { Statement } from './store';

export async function filesAreGone({ ports }: Context, { folderPath, entryPath }: StoredBook): Promise<boolean> {
  return (await ports.files.stat(`${folderPath}/${entryPath}`)) === null;
}

async function currentBook(context: Context, bookId: string): Promise<StoredBook> {
  const book = await findBook(context.store, bookId);
  if (!book || (await filesAreGone(context, book))) throw new BookError('files-gone');
  if (book.readerVersion >= context.reader.version) return book;
  // If that fails the old index still plays, and the next opening tries again.
  await reindex(context, book).catch(reporting('Indexing a book again'));
  return (await findBook(context.store, bookId)) ?? book;
}

export async function openBook(context: Context, bookId: string): Promise<OpenBook> {
  const { store } = context;
  let book = await currentBook(context, bookId);
  let storedDurationSec = book.durationSec;

  /** A corrected length that could not be stored goes along with the next place, which may lie past the old end. */
  async function save(statements: Statement[]): Promise<void> {
    const { durationSec } = book;
    const correction = durationSec === storedDurationSec ? [] : durationStatements(book, lengthOf(book, 'audio'));
    await store.writeTogether([...correction, ...statements]);
    storedDurationSec = durationSec;
  }

  return {
    book,
    index: readIndex(store, book.indexId),
    place: await readPlace(store, book),
    savePlace: async (place) => save(await placeStatements(store, book, place)),
    correctDuration(durationMs) {
      book = { ...book, durationSec: durationMs / 1000 };
      save([]).catch(reporting('Saving a corrected length'));
      return book;
    },
  };
}
