import type { Bookmark } from '@daisy-player/book';
import { getLibrary } from './books';
import { create } from './create';
import { getPlayer } from './engine';

/** Those of the open book, in book order. */
export const useBookmarks = create<{ bookId: string | null; list: Bookmark[] }>(() => ({ bookId: null, list: [] }));

/** Reads a book's bookmarks, and hands them to the screens and the player if that book is open. */
export async function loadBookmarks(bookId: string): Promise<Bookmark[]> {
  const list = await getLibrary().bookmarks.list(bookId);
  if (getPlayer().getState()?.book.id === bookId) {
    useBookmarks.setState({ bookId, list });
    getPlayer().setBookmarks(list);
  }
  return list;
}
