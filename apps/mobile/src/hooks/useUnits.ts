import { unitsFor, type Book, type Mode, type NavigationUnit } from '@daisy-player/book';
import { useBookmarks } from '@/stores/bookmarks';
import { selectBookSettings, usePlayer } from '@/stores/player';

/** The units that the open book offers in a mode, and the one that the listener chose there, or else the first. */
export function useUnits(book: Book, mode: Mode): { units: NavigationUnit[]; unit: NavigationUnit } {
  const hasBookmarks = useBookmarks(({ bookId, list }) => bookId === book.id && list.length > 0);
  const chosen = usePlayer((live) => selectBookSettings(live)[`${mode}Unit`]);
  const units = unitsFor(book, mode, hasBookmarks);
  return { units, unit: chosen && units.includes(chosen) ? chosen : 'seconds30' };
}
