import { bookRoot } from '@daisy/formats';
import { findBook, selectBooks } from './bookRows';
import { BOOKS_FOLDER, type Context } from './context';

/** The row goes first, with the place, bookmarks and settings. After a kill, `sweep` takes the rest. */
export async function deleteBook(context: Context, bookId: string): Promise<void> {
  const { store, ports } = context;
  const book = await findBook(store, bookId);
  if (!book) return;
  const { folderPath, indexId } = book;
  await store.write('DELETE FROM books WHERE id = ?', bookId);

  // Books from one archive share its folder. Each has the files under its own root.
  const others = (await selectBooks(store, 'WHERE folderPath = ?', folderPath)).map(({ entryPath }) =>
    bookRoot(entryPath),
  );
  if (others.length === 0) return context.tidy({ paths: [folderPath], indexIds: [indexId] });
  const root = bookRoot(book.entryPath);
  const inside = others.filter((other) => other.startsWith(root));
  const paths = (await ports.files.walk(folderPath))
    .filter(({ path }) => path.startsWith(root) && !inside.some((other) => path.startsWith(other)))
    .map(({ path }) => `${folderPath}/${path}`);
  await context.tidy({ paths, indexIds: [indexId] });
}

/** Removes the folders and indexes that a kill left behind in the middle of an import or a deletion. */
export async function sweep(context: Context, orphans: { id: number }[]): Promise<void> {
  const { store, ports } = context;
  const folders = (await ports.files.names(BOOKS_FOLDER)).map((name) => `${BOOKS_FOLDER}/${name}`);
  const rows = await store.all<{ folderPath: string }>('SELECT folderPath FROM books');
  const used = new Set(rows.map(({ folderPath }) => folderPath));
  await context.tidy({ paths: folders.filter((folder) => !used.has(folder)), indexIds: orphans.map(({ id }) => id) });
}
