import { BookError } from '@daisy-player/book';
import { hasRoom, report, reporting } from '@daisy-player/support';
import type { Loss } from './api';
import { BY_USE, filesAreGone, findBook, selectBooks, UNREAD, type StoredBook } from './bookRows';
import type { Context } from './context';
import { isDamage } from './failures';
import { restoreBooks, restoreServices } from './records/restore';
import { bringUpToDate, isOutdated } from './reindex';
import { clearFolder, removeBook } from './removal';
import { update } from './store';
import type { Unfinished } from './unfinished';

/** A book whose reading has been cut short this often may be what ends the app, and is left as it is. */
const MAX_TRIES = 3;

/** Brings back whatever the database has lost. */
export async function restore(context: Context, unfinished: Unfinished, loss: Loss): Promise<void> {
  await restoreServices(context);
  await restoreBooks(context, unfinished, loss);
}

/** Ends what a kill cut short. Only after `restore` can a row's absence be trusted. */
export async function finishUnfinished(context: Context, { folders, removals }: Unfinished): Promise<void> {
  for (const { bookId, removal } of removals) await removeBook(context, bookId, removal);
  for (const note of folders) {
    const kept = await clearFolder(context, note);
    await context.ports.files.remove(note.path);
    if (!kept && note.fileName !== undefined)
      context.reports.tell({ type: 'import-cut-short', fileName: note.fileName });
  }
}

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
  try {
    await bringUpToDate(context, book.id, context.pacer(undefined, onProgress));
    await noteTries(0);
    return true;
  } catch (error) {
    if (isDamage(error)) throw error;
    report('Indexing a book again', error);
    const noRoom = error instanceof BookError && error.code === 'no-storage';
    await noteTries(noRoom ? tries : MAX_TRIES);
    if (noRoom) throw error;
    return context.hidden.has(book.id);
  }
}

/** Reads every book that was restored or that an older reader indexed, the last used first. */
async function updateBooks(context: Context, books: StoredBook[]): Promise<void> {
  const { ports, reader, reports } = context;
  const due: StoredBook[] = [];
  for (const book of books) {
    const givenUp = book.triedVersion === reader.version && book.tries >= MAX_TRIES;
    if (isOutdated(context, book) && !givenUp && !(await filesAreGone(ports.files, book))) due.push(book);
  }
  const task = due.some((book) => book.readerVersion === UNREAD) ? 'restore' : 'update';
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
  await records.writeAll(hidden);
  await context.tidy({ indexIds: orphanIds });
  await updateBooks(context, books).catch(reporting('Updating the books'));
}
