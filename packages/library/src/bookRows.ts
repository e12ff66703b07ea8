import { DEFAULT_BOOK_SETTINGS, type BookMetadata, type BookSettings } from '@daisy-player/book';
import type { BookDetails, ListedBook } from './api';
import type { Files } from './ports';
import type { SqlValue, Store } from './store';

/** The `readerVersion` of a book that was restored and has an empty index. It cannot play until it has been read. */
export const UNREAD = 0;

/** A book with what only the library needs to know. */
export interface StoredBook extends ListedBook {
  /** As the book gives it, with nothing added to tell it apart. Null until a reader has given its identity. */
  ownTitle: string | null;
  /** Of the file as it was imported. 0 for a book that was restored with no record. */
  fileSize: number;
  /** How many books that file held. Null if that is not known. */
  booksInFile: number | null;
  /** The file that reading starts from, relative to `folderPath`. */
  entryPath: string;
  readerVersion: number;
  indexId: number;
  /** A newer index that was made while the book was in use. It takes over at the next opening. */
  nextIndex: IndexedFields | null;
  /** How often the reader of that version has been set to index the book again. */
  triedVersion: number;
  tries: number;
  /** It rises with each change to the book's marks, settings or folder. */
  revision: number;
}

/** What comes from reading a book. */
export type IndexedFields = Omit<BookMetadata, 'title'> & { ownTitle: string } & Pick<
    StoredBook,
    'durationSec' | 'charLength' | 'headingLevels' | 'pageCount' | 'indexId' | 'readerVersion'
  >;

const FLAGS = ['hasAudio', 'hasText', 'durationIsEstimate'];
const JSON_COLUMNS = ['headingLevels', 'warnings', 'volume', 'loan', 'nextIndex'];

/** A book's fields as its row holds them. */
export function bookColumns(fields: Partial<StoredBook>): Record<string, SqlValue> {
  const valueOf = (name: string, value: unknown) =>
    JSON_COLUMNS.includes(name) ? JSON.stringify(value) : FLAGS.includes(name) ? Number(value) : (value as SqlValue);
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, valueOf(name, value)]));
}

export async function selectBooks(store: Store, clauses: string, ...parameters: SqlValue[]): Promise<StoredBook[]> {
  const rows = await store.all<Record<string, unknown>>(
    `SELECT books.*, coalesce(percent, 0) AS percent FROM books LEFT JOIN positions ON bookId = id ${clauses}`,
    ...parameters,
  );
  return rows.map((row) => {
    const book = { ...row };
    for (const name of FLAGS) book[name] = row[name] === 1;
    for (const name of JSON_COLUMNS) book[name] = store.parse((row[name] as string | null) ?? 'null');
    return book as unknown as StoredBook;
  });
}

export async function findBook(store: Store, bookId: string): Promise<StoredBook | null> {
  return (await selectBooks(store, 'WHERE id = ?', bookId))[0] ?? null;
}

export const BY_USE = 'ORDER BY coalesce(lastOpenedAt, importedAt) DESC, books.rowid DESC';

/** Every index that the book's row names. */
export function indexesOf({ indexId, nextIndex }: StoredBook): number[] {
  return nextIndex ? [indexId, nextIndex.indexId] : [indexId];
}

export function findSettings(store: Store, bookId: string): Promise<BookSettings | null> {
  return store.first(`SELECT ${Object.keys(DEFAULT_BOOK_SETTINGS).join()} FROM bookSettings WHERE bookId = ?`, bookId);
}

export async function filesAreGone(files: Files, { folderPath, entryPath }: StoredBook): Promise<boolean> {
  return (await files.stat(`${folderPath}/${entryPath}`)) === null;
}

export async function detailsOf(store: Store, files: Files, book: StoredBook): Promise<BookDetails> {
  const row = await store.first<{ count: number }>('SELECT count(*) AS count FROM bookmarks WHERE bookId = ?', book.id);
  return { ...book, bookmarkCount: row?.count ?? 0, filesGone: await filesAreGone(files, book) };
}
