import type { Book, BookContents } from '@daisy/book';
import type { ListedBook } from './api';
import type { SqlValue, Store } from './store';

/** A book with what only the library needs to know. */
export interface StoredBook extends ListedBook {
  /** Of the file as it was imported. */
  fileName: string;
  fileSize: number;
  /** The file that reading starts from, relative to `folderPath`. */
  entryPath: string;
  readerVersion: number;
  indexId: number;
}

type Flag = 'hasAudio' | 'hasText' | 'durationIsEstimate';
type Json = 'headingLevels' | 'warnings' | 'volume';
type BookRow = Omit<StoredBook, Flag | Json> & Record<Flag, number> & Record<Json, string>;

export async function selectBooks(store: Store, clauses: string, ...parameters: SqlValue[]): Promise<StoredBook[]> {
  const rows = await store.all<BookRow>(
    `SELECT books.*, coalesce(percent, 0) AS percent FROM books LEFT JOIN positions ON bookId = id ${clauses}`,
    ...parameters,
  );
  return rows.map((row) => ({
    ...row,
    hasAudio: row.hasAudio === 1,
    hasText: row.hasText === 1,
    durationIsEstimate: row.durationIsEstimate === 1,
    headingLevels: JSON.parse(row.headingLevels) as Book['headingLevels'],
    warnings: JSON.parse(row.warnings) as Book['warnings'],
    volume: JSON.parse(row.volume) as Book['volume'],
  }));
}

export async function findBook(store: Store, bookId: string): Promise<StoredBook | null> {
  return (await selectBooks(store, 'WHERE id = ?', bookId))[0] ?? null;
}

/** The columns of `books` that come from reading the book, apart from its title. */
export function indexedColumns({ metadata, sections, headings, pages }: BookContents) {
  const last = sections.at(-1);
  return {
    author: metadata.author,
    identifier: metadata.identifier,
    date: metadata.date,
    publisher: metadata.publisher,
    volume: JSON.stringify(metadata.volume),
    language: metadata.language,
    kind: metadata.kind,
    hasAudio: Number(metadata.hasAudio),
    hasText: Number(metadata.hasText),
    durationSec: metadata.hasAudio && last ? (last.bookMs + last.durationMs) / 1000 : null,
    durationIsEstimate: Number(metadata.durationIsEstimate),
    charLength: last ? last.bookChar + last.charLength : 0,
    headingLevels: JSON.stringify([...new Set(headings.map(({ level }) => level))].sort()),
    pageCount: pages.length,
    warnings: JSON.stringify(metadata.warnings),
  };
}
