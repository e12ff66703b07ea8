import { DEFAULT_BOOK_SETTINGS, type BookSettings, type OpenBook } from '@daisy/book';
import { reporting } from '@daisy/support';
import { INCOMING_FOLDER, type BookDetails, type Library } from './api';
import { createBookmarks } from './bookmarks';
import { findBook, selectBooks, type StoredBook } from './bookRows';
import { Context } from './context';
import { createImportQueue } from './importQueue';
import { createOnlineRecords } from './onlineRecords';
import { filesAreGone, openBook } from './openBook';
import type { LibraryPorts } from './ports';
import { deleteBook, sweep } from './removal';
import { migrate } from './schema';
import { update, upsertion } from './store';

/** Rejects as `newer-library`, leaving the database as it is, if a later release wrote it. */
export async function openLibrary(ports: LibraryPorts): Promise<Library> {
  await migrate(ports.database);
  const context = new Context(ports);
  const { store } = context;
  await context.tidy({ paths: [INCOMING_FOLDER] });
  const orphans = await store.all<{ id: number }>('SELECT id FROM indexes EXCEPT SELECT indexId FROM books');
  const swept = sweep(context, orphans).catch(reporting('Sweeping leftovers'));

  /** Held in memory alone, so that a kill brings them back. */
  const setAside = new Set<string>();
  /** Two openings at once must not index a book twice. */
  const opening = new Map<string, Promise<OpenBook>>();

  async function detailsOf(book: StoredBook): Promise<BookDetails> {
    const row = await store.first<{ count: number }>(
      'SELECT count(*) AS count FROM bookmarks WHERE bookId = ?',
      book.id,
    );
    return { ...book, bookmarkCount: row?.count ?? 0, filesGone: await filesAreGone(context, book) };
  }

  return {
    async listBooks(limit = -1) {
      const books = await selectBooks(
        store,
        'ORDER BY coalesce(lastOpenedAt, importedAt) DESC, books.rowid DESC LIMIT ?',
        limit,
      );
      return books.filter(({ id }) => !setAside.has(id));
    },
    async details(bookId) {
      const book = await findBook(store, bookId);
      return book && detailsOf(book);
    },
    openBook(bookId) {
      const opened = opening.get(bookId) ?? openBook(context, bookId).finally(() => opening.delete(bookId));
      opening.set(bookId, opened);
      return opened;
    },
    async markOpened(bookId) {
      // A full disk must not keep a book shut.
      await store.write(...update('books', bookId, { lastOpenedAt: Date.now() })).catch(reporting('Marking a book'));
    },
    deleteBook: (bookId) => deleteBook(context, bookId),
    async deleteBooksAfter(bookIds, task) {
      bookIds.forEach((id) => setAside.add(id));
      try {
        await task();
        for (const id of bookIds) await deleteBook(context, id);
      } finally {
        bookIds.forEach((id) => setAside.delete(id));
      }
    },
    async bookSettings(bookId) {
      const sql = `SELECT ${Object.keys(DEFAULT_BOOK_SETTINGS).join()} FROM bookSettings WHERE bookId = ?`;
      return (await store.first<BookSettings>(sql, bookId)) ?? DEFAULT_BOOK_SETTINGS;
    },
    async saveBookSettings(bookId, changes) {
      await store.write(...upsertion('bookSettings', { bookId, ...changes }));
    },
    bookmarks: createBookmarks(store),
    imports: createImportQueue(context, swept),
    online: createOnlineRecords(store, detailsOf),
  };
}
