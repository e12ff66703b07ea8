import type { Library, LibraryPorts, ListedBook } from '@daisy/library';
import { openDeviceLibrary } from '@/services/storage/library';
import { create } from './create';

/** Enough to fill a screen while the rest load. */
const FIRST_ROWS = 12;

let library: Library | undefined;

export const useBooks = create<{ books: ListedBook[] }>(() => ({ books: [] }));

export async function openBooks(questions: Pick<LibraryPorts, 'confirmCopy'>): Promise<void> {
  library ??= await openDeviceLibrary(questions);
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
