import { bookRoot } from '@daisy-player/formats';
import { reporting } from '@daisy-player/support';
import { findBook, indexesOf, selectBooks } from './bookRows';
import type { Context } from './context';
import { isDamage } from './failures';
import { recordOf } from './records/bookRecord';
import { keepReturned } from './records/returned';
import { removalNote, type FolderNote, type Removal, type Unfinished } from './unfinished';

const PLAYED = 'SELECT DISTINCT file FROM books JOIN clips USING (indexId) WHERE folderPath = ? AND id != ?';

/**
 * Removes a folder that no book lies in, or else the files of the note's books that no book keeps.
 * Books from one archive share its folder, and each has the files under its own root and the audio that it plays.
 * Gives whether any book stays.
 */
export async function clearFolder(
  context: Context,
  { folderPath, entryPaths }: FolderNote,
  leavingId?: string,
): Promise<boolean> {
  const { files } = context.ports;
  const staying = (await selectBooks(context.store, 'WHERE folderPath = ?', folderPath)).filter(
    ({ id }) => id !== leavingId,
  );
  if (staying.length === 0) {
    await files.remove(folderPath);
    return false;
  }
  const gone = entryPaths.filter((entryPath) => !staying.some((book) => book.entryPath === entryPath));
  if (gone.length === 0 || (await files.stat(folderPath)) === null) return true;
  const keptRoots = staying.map(({ entryPath }) => bookRoot(entryPath));
  const played = new Set(
    (await context.store.all<{ file: string }>(PLAYED, folderPath, leavingId ?? '')).map(({ file }) => file),
  );
  const entries = (await files.walk(folderPath)).filter(({ path }) => !played.has(path));
  for (const entryPath of gone) {
    const root = bookRoot(entryPath);
    const inside = keptRoots.filter((kept) => kept.startsWith(root));
    for (const { path } of entries) {
      const isOwn = path === entryPath || (path.startsWith(root) && !inside.some((kept) => path.startsWith(kept)));
      if (isOwn) await files.remove(`${folderPath}/${path}`);
    }
  }
  return true;
}

/**
 * The book is hidden at once. Its files go before its rows, because a full disk has no room to delete rows.
 * Once the note is made the removal counts as done: what fails or is cut short is finished at the next start.
 */
export async function removeBook(context: Context, bookId: string, removal: Removal): Promise<void> {
  const { store, ports, records, hidden } = context;
  const notePath = removalNote(removal, bookId);
  const makeNote = () => ports.files.write(notePath, '').then(() => true, reporting('Noting a removal', false));
  hidden.add(bookId);
  context.inUse.delete(bookId);
  let noted = await makeNote();
  try {
    const indexIds = await context.holding(bookId, async () => {
      const book = await findBook(store, bookId);
      if (!book) return [];
      await clearFolder(context, { folderPath: book.folderPath, entryPaths: [book.entryPath] }, bookId);
      noted ||= await makeNote();
      const record = removal === 'return' ? await recordOf(store, bookId) : null;
      if (record) await keepReturned(ports.files, record);
      await records.remove(bookId);
      await store.write('DELETE FROM books WHERE id = ?', bookId);
      return indexesOf(book);
    });
    // With a database in memory the note stays, since the one on disk may still have the book.
    await context.tidy({ paths: context.home === 'disk' ? [notePath] : [], indexIds });
  } catch (error) {
    if (noted && !isDamage(error)) return reporting('Removing a book')(error);
    if (!noted) hidden.delete(bookId);
    throw error;
  }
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
