import { DEFAULT_BOOK_SETTINGS } from '@daisy-player/book';
import { reporting } from '@daisy-player/support';
import type { Library } from './api';
import { createBookmarks } from './bookmarks';
import { BY_USE, detailsOf, findBook, findSettings, selectBooks } from './bookRows';
import { createImportQueue } from './importQueue';
import { Lifetime } from './lifetime';
import { createOnlineRecords } from './onlineRecords';
import { openBook } from './openBook';
import type { LibraryPorts } from './ports';
import { removeBook } from './removal';
import { update, upsertion } from './store';
import { findVolume, inVolumeOrder } from './volumes';

/**
 * A database that is lost or damaged is rebuilt from the records and the books' folders.
 * Rejects as `newer-library`, leaving all as it is, if a later release wrote the library.
 */
export async function openLibrary(ports: LibraryPorts): Promise<Library> {
  const lifetime = new Lifetime(ports);
  const { run, hidden, reports } = lifetime;
  await lifetime.present();

  return {
    listBooks: (limit = -1) =>
      run(async ({ store }) => {
        const books = await selectBooks(store, `${BY_USE} LIMIT ?`, limit);
        return inVolumeOrder(books.filter(({ id }) => !hidden.has(id)));
      }),
    details: (bookId) =>
      run(async ({ store }) => {
        const book = await findBook(store, bookId);
        return book && detailsOf(store, ports.files, book);
      }),
    findVolume: (bookId, number) =>
      run(async (context) => {
        const book = await findBook(context.store, bookId);
        return book?.volume ? findVolume(context, book, number) : null;
      }),
    openBook: (bookId) => run((context) => openBook(context, bookId)),
    // A full disk must not keep a book shut.
    markOpened: (bookId) =>
      run(async ({ store, records }) => {
        await store.write(...update('books', bookId, { lastOpenedAt: Date.now() }));
        records.notePlace(bookId, { jumped: false });
      }).catch(reporting('Marking a book')),
    deleteBook(bookId) {
      hidden.add(bookId);
      return run((context) => removeBook(context, bookId, 'delete'));
    },
    async returnBooks(bookIds, giveBack) {
      // They are hidden in memory alone, so that a kill brings them back.
      bookIds.forEach((id) => hidden.add(id));
      await giveBack().catch((error: unknown) => {
        bookIds.forEach((id) => hidden.delete(id));
        throw error;
      });
      for (const id of bookIds) await run((context) => removeBook(context, id, 'return'));
    },
    bookSettings: (bookId) => run(async ({ store }) => (await findSettings(store, bookId)) ?? DEFAULT_BOOK_SETTINGS),
    saveBookSettings: (bookId, changes) =>
      run(async ({ store, records }) => {
        await store.write(...upsertion('bookSettings', { bookId, ...changes }));
        await records.save([bookId]);
      }),
    writeRecords: () => run(({ records }) => records.save()),
    bookmarks: createBookmarks(run),
    imports: createImportQueue(lifetime),
    online: createOnlineRecords(run),
    upkeep: {
      onNotice: (listener) => reports.onNotice(listener),
      onWork: (listener) => reports.onWork(listener),
      idle: () => lifetime.idle(),
    },
    close: () => lifetime.close(),
  };
}
