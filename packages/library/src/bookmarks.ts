import { axisOf, BookError, positionOf, type Bookmark } from '@daisy/book';
import { anchorOf } from './anchor';
import type { Bookmarks, ListedBookmark } from './api';
import { findBook } from './bookRows';
import { insertion, newId, update, type Store } from './store';

export function createBookmarks(store: Store): Bookmarks {
  return {
    async list(bookId) {
      const book = await findBook(store, bookId);
      if (!book) return [];
      const axis = axisOf(book.mode);
      return store.all<ListedBookmark>(
        `SELECT id, bookId, label, createdAt, sectionIndex, offsetMs, charOffset, bookMs, bookChar,
           (SELECT label FROM pages WHERE indexId = ? AND pages.${axis} <= bookmarks.${axis}
            ORDER BY pages.${axis} DESC, "order" DESC LIMIT 1) AS page
         FROM bookmarks WHERE bookId = ? ORDER BY bookMs, bookChar, createdAt`,
        book.indexId,
        bookId,
      );
    },
    async add(bookId, position, label) {
      const book = await findBook(store, bookId);
      if (!book) throw new BookError('files-gone');
      const bookmark = {
        id: newId(),
        bookId,
        label,
        createdAt: Date.now(),
        ...positionOf(position),
      } satisfies Bookmark;
      await store.write(
        ...insertion('bookmarks', { ...bookmark, anchor: await anchorOf(store, book.indexId, position) }),
      );
      return bookmark;
    },
    async rename(id, label) {
      await store.write(...update('bookmarks', id, { label }));
    },
    async remove(id) {
      await store.write('DELETE FROM bookmarks WHERE id = ?', id);
    },
  };
}
