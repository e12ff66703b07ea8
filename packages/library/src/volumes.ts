import type { Book } from '@daisy-player/book';
import { groupBy } from '@daisy-player/support';
import { BY_USE, filesAreGone, selectBooks, type StoredBook } from './bookRows';
import type { Context } from './context';

/** The same for every volume of one set. */
function setOf({ volume, identifier, date }: Book): string | null {
  return volume && JSON.stringify([volume.setTitle, volume.of, identifier, date]);
}

/** Sorts "Part 9" before "Part 10". */
const sortKey = (name: string) => name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/** Audio files with no track numbers go by their files' names. */
function byNumber(a: Book, b: Book): number {
  const difference = (a.volume?.number ?? 0) - (b.volume?.number ?? 0);
  if (difference !== 0) return difference;
  const [first, second] = [sortKey(a.fileName), sortKey(b.fileName)];
  return Number(first > second) - Number(first < second);
}

/** The volumes of a set that have not been opened swap places among themselves, so that the first comes first. */
export function inVolumeOrder<Listed extends Book>(books: Listed[]): Listed[] {
  const keys = books.map((book) => (book.lastOpenedAt === null ? setOf(book) : null));
  const sets = groupBy(books, (_, at) => keys[at]);
  sets.delete(null);
  for (const volumes of sets.values()) volumes.sort(byNumber);
  return books.map((book, at) => sets.get(keys[at])?.shift() ?? book);
}

/** Of several copies, one that plays in the same mode is taken, and then the one that was used last. */
export async function findVolume(
  { store, ports, hidden }: Context,
  book: StoredBook,
  number: number,
): Promise<Book | null> {
  const numbered = await selectBooks(store, `WHERE volume ->> 'number' = ? ${BY_USE}`, number);
  const copies: StoredBook[] = [];
  for (const each of numbered) {
    if (setOf(each) === setOf(book) && !hidden.has(each.id) && !(await filesAreGone(ports.files, each)))
      copies.push(each);
  }
  return copies.find((each) => (book.mode === 'audio' ? each.hasAudio : each.hasText)) ?? copies[0] ?? null;
}
