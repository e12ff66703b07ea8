import type { Book } from './book';
import { axisOf, type Mode, type Position } from './position';

type Extent = Pick<Book, 'durationSec' | 'charLength'>;

/** Where the book ends along the mode's axis. */
export function lengthOf(book: Extent, mode: Mode): number {
  return mode === 'audio' ? Math.round((book.durationSec ?? 0) * 1000) : book.charLength;
}

/** 0 to 100, unrounded. */
export function percentAt(book: Extent, mode: Mode, position: Position): number {
  const length = lengthOf(book, mode);
  return length === 0 ? 0 : Math.min(100, (100 * position[axisOf(mode)]) / length);
}
