import { anchorAt, BookError, positionOf, type Bookmark } from '@daisy-player/book';
import { anchorIndex } from './anchorIndex';
import type { Bookmarks } from './api';
import { findBook, UNREAD, type StoredBook } from './bookRows';
import type { Context, Run } from './context';
import { POSITION } from './indexTables';
import { insertion, newId, update, type Statement } from './store';

/** Makes a change to a book's bookmarks, and then writes its record. */
async function change(context: Context, bookId: string, statement: (book: StoredBook) => Promise<Statement>) {
  const { store, records, inUse } = context;
  await context.holding(bookId, async () => {
    const book = await findBook(store, bookId);
    if (!book) throw new BookError('files-gone');
    inUse.set(bookId, inUse.get(bookId) ?? book.indexId);
    await store.write(...(await statement(book)));
  });
  await records.save([bookId]);
}

export function createBookmarks(run: Run): Bookmarks {
  const changeOne = (id: string, statement: Statement) =>
    run(async (context) => {
      const row = await context.store.first<Pick<Bookmark, 'bookId'>>('SELECT bookId FROM bookmarks WHERE id = ?', id);
      if (row) await change(context, row.bookId, async () => statement);
    });

  return {
    list: (bookId) =>
      run(({ store }) =>
        store.all<Bookmark>(
          `SELECT id, bookId, label, createdAt, ${POSITION.join()}
           FROM bookmarks WHERE bookId = ? ORDER BY bookMs, bookChar, createdAt`,
          bookId,
        ),
      ),
    add: (bookId, position, label) =>
      run(async (context) => {
        const bookmark = { id: newId(), bookId, label, createdAt: Date.now(), ...positionOf(position) };
        await change(context, bookId, async (book) => {
          // The position is from an index that was lost with the database.
          if (book.readerVersion === UNREAD) throw new BookError('library-damaged');
          const anchor = await anchorAt(anchorIndex(context.store, book), position);
          return insertion('bookmarks', { ...bookmark, anchor: JSON.stringify(anchor) });
        });
        return bookmark;
      }),
    rename: (id, label) => changeOne(id, update('bookmarks', id, { label })),
    remove: (id) => changeOne(id, ['DELETE FROM bookmarks WHERE id = ?', id]),
  };
}
