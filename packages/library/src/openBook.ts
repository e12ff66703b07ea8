import { BookError, type OpenBook } from '@daisy/book';
import { reporting } from '@daisy/support';
import { findBook, type StoredBook } from './bookRows';
import type { Context } from './context';
import { readIndex } from './indexRows';
import { placeStatements, readPlace } from './places';
import { durationStatements, reindex } from './reindex';
import { update } from './store';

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
  // A full disk must not keep a book shut.
  await store
    .write(...update('books', bookId, { lastOpenedAt: Date.now() }))
    .catch(reporting('Marking a book as opened'));

  return {
    book,
    index: readIndex(store, book.indexId),
    place: await readPlace(store, book),
    savePlace: async (place) => store.writeTogether(await placeStatements(store, book, place)),
    async correctDuration(durationMs) {
      await store.writeTogether(durationStatements(book, durationMs));
      return (book = { ...book, durationSec: durationMs / 1000 });
    },
  };
}
