import type { Library, ListedBook, Questions } from '@daisy-player/library';
import { openDeviceLibrary } from '@/services/storage/library';
import { create } from './create';

/** Enough to fill a screen while the rest load. */
const FIRST_ROWS = 12;

let library: Library | undefined;
/** Shared, so that a double tap on Try again does not open two libraries on one database. */
let opening: Promise<Library> | undefined;

interface Books {
  books: ListedBook[];
  /** The neighbour of the book that was deleted last. It takes the focus in place of the first, so the list stays put. */
  focusId: string | null;
}

export const useBooks = create<Books>(() => ({ books: [], focusId: null }));

export async function openBooks(questions: Questions): Promise<void> {
  library ??= await (opening ??= openDeviceLibrary(questions).finally(() => (opening = undefined)));
  useBooks.setState({ books: await library.listBooks(FIRST_ROWS) });
}

/** The app's one library. No screen is shown before it is open. */
export function getLibrary(): Library {
  if (!library) throw new Error('The library is not open');
  return library;
}

export async function refreshBooks(): Promise<void> {
  useBooks.setState({ books: await getLibrary().listBooks() });
}

export function takeOffList(bookId: string): void {
  const { books } = useBooks.getState();
  const index = books.findIndex(({ id }) => id === bookId);
  const neighbour = books[index + 1] ?? books[index - 1];
  useBooks.setState({ books: books.filter(({ id }) => id !== bookId), focusId: neighbour?.id ?? null });
}
