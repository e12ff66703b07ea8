import { DEFAULT_BOOK_SETTINGS, type BookSettings } from '@daisy-player/book';
import { findBook, findSettings, type StoredBook } from '../bookRows';
import { readMarks, type Marks } from '../marks';
import { upsertion, type Statement, type Store } from '../store';

/** Raise it when a release that knows only this one would misread a record. Adding a field needs no rise. */
export const RECORD_FORMAT = 1;

const IDENTITY = ['ownTitle', 'identifier', 'date', 'volume', 'loan', 'fileName', 'fileSize', 'booksInFile'] as const;
const WHEREABOUTS = ['id', 'folderPath', 'entryPath', 'source', 'onlineServiceId', 'onlineContentId'] as const;
const USE = ['mode', 'importedAt', 'lastOpenedAt'] as const;
/** Enough to list the book, and to judge a replacement, before it has been read again. */
const DESCRIPTION = ['title', 'author', 'language', 'kind', 'hasAudio', 'hasText', 'warnings'] as const;
const EXTENT = ['sizeBytes', 'durationSec', 'durationIsEstimate', 'charLength'] as const;

const FIELDS = [...IDENTITY, ...WHEREABOUTS, ...USE, ...DESCRIPTION, ...EXTENT];

export type RecordedBook = Pick<StoredBook, (typeof FIELDS)[number]>;

/** All that the library knows of a book and cannot read from its files. */
export interface BookRecord extends Marks {
  format: number;
  /** The book's when the record was made. A row that has a lower one has lost changes. */
  revision?: number;
  book: RecordedBook;
  settings: BookSettings | null;
}

/** A field that an older record or database lacks is null. */
export function recordedFields(book: RecordedBook): RecordedBook {
  return Object.fromEntries(FIELDS.map((name) => [name, book[name] ?? null])) as RecordedBook;
}

/** Null if the book is not in the database. */
export async function recordOf(store: Store, bookId: string): Promise<BookRecord | null> {
  const book = await findBook(store, bookId);
  if (!book) return null;
  const [marks, settings] = await Promise.all([readMarks(store, book), findSettings(store, bookId)]);
  return { format: RECORD_FORMAT, revision: book.revision, book: recordedFields(book), ...marks, settings };
}

/** Takes only the settings that this release has columns for. */
export function settingsStatements(bookId: string, settings: BookSettings | null): Statement[] {
  if (!settings) return [];
  const known = Object.entries(settings).filter(([name]) => name in DEFAULT_BOOK_SETTINGS);
  return [upsertion('bookSettings', { bookId, ...Object.fromEntries(known) })];
}
