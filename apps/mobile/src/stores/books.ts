import type { Library, ListedBook } from '@daisy/library';
import { create } from 'zustand';
import { t } from '@/i18n';
import { openDeviceLibrary } from '@/services/storage/library';
import { confirm } from './dialogs';

/** Enough to fill a screen while the rest load. */
const FIRST_ROWS = 12;

let library: Library | undefined;

export const useBooks = create<{ books: ListedBook[] }>(() => ({ books: [] }));

function confirmCopy(name: string): Promise<boolean> {
  return confirm({
    title: t('imports.copyTitle'),
    message: t('imports.copyMessage', { name }),
    action: { label: t('imports.copy'), hint: t('imports.copyHint') },
  });
}

export async function openBooks(): Promise<void> {
  library ??= await openDeviceLibrary({ confirmCopy });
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
