import { hasRoom, report, reporting } from '@daisy-player/support';
import { BY_USE, filesAreGone, findBook, selectBooks, UNREAD, type StoredBook } from './bookRows';
import type { Context } from './context';
import { isDamage, isNoStorage } from './failures';
import { bringUpToDate, isOutdated } from './reindex';
import { update } from './store';

/** A book whose reading has been cut short this often may be what ends the app, and is left as it is. */
const MAX_TRIES = 3;
/** The `tries` of a book whose failure the listener has been told of. */
const GIVEN_UP = MAX_TRIES + 1;

/** Gives false if the book cannot be read. That is remembered, so that it is said once and not tried at each start. */
async function tryToUpdate(
  context: Context,
  book: StoredBook,
  onProgress: (fraction: number) => void,
): Promise<boolean> {
  const { store, reader } = context;
  const noteTries = (tries: number) =>
    store.write(...update('books', book.id, { triedVersion: reader.version, tries }));
  const tries = book.triedVersion === reader.version ? book.tries : 0;
  await noteTries(tries + 1);
  if (tries >= MAX_TRIES) return false;
  try {
    await bringUpToDate(context, book.id, context.pacer(undefined, onProgress));
    await noteTries(0);
    return true;
  } catch (error) {
    if (isDamage(error)) throw error;
    report('Indexing a book again', error);
    await noteTries(isNoStorage(error) ? tries : GIVEN_UP);
    if (isNoStorage(error)) throw error;
    return context.hidden.has(book.id);
  }
}

/** Reads every book that was restored or that an older reader indexed, the last used first. */
async function updateBooks(context: Context, books: StoredBook[]): Promise<void> {
  const { ports, reader, reports } = context;
  const due: StoredBook[] = [];
  for (const book of books) {
    const givenUp = book.triedVersion === reader.version && book.tries >= GIVEN_UP;
    if (isOutdated(context, book) && !givenUp && !(await filesAreGone(ports.files, book))) due.push(book);
  }
  const task = due.some((book) => book.readerVersion === UNREAD) ? 'restore' : 'update';
  // A damaged database stays aside for as long as there are books to restore.
  if (task === 'update') await ports.database.removeSetAside().catch(reporting('Removing a damaged database'));
  if (due.length === 0 || (task === 'update' && !hasRoom(0, await ports.files.freeBytes()))) return;

  const failed: string[] = [];
  try {
    for (const [number, { id }] of due.entries()) {
      const book = await findBook(context.store, id);
      if (!book) continue;
      const show = (progress: number) =>
        reports.show({ task, title: book.title, number: number + 1, total: due.length, progress });
      show(0);
      if (!(await tryToUpdate(context, book, show))) failed.push(book.title);
    }
  } finally {
    reports.show(null);
  }
  reports.tell({ type: 'upkeep-ended', task, failed });
}

/** The background work of each start. It mends every record that is absent, damaged or behind, and then the indexes. */
export async function keepUp(context: Context, orphanIds: number[]): Promise<void> {
  const { store, records, hidden } = context;
  const books = (await selectBooks(store, BY_USE)).filter(({ id }) => !hidden.has(id));
  await records.writeServices();
  await records.writeBooks(hidden);
  await context.tidy({ indexIds: orphanIds });
  // Memory could not hold every index, so there a book is read when it is opened.
  if (context.home === 'memory') return;
  await updateBooks(context, books).catch((error: unknown) => {
    report('Updating the books', error);
    if (isNoStorage(error)) context.reports.tell({ type: 'no-room' });
  });
}
