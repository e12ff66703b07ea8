export type BookErrorCode =
  | 'unsupported'
  | 'damaged'
  | 'protected'
  | 'no-text'
  | 'too-large'
  | 'no-storage'
  /** The file could not be fetched from where it lies, as with a cloud drive that is offline. */
  | 'unreadable'
  | 'cancelled'
  /** The listener declined to import a copy. */
  | 'duplicate'
  | 'files-gone'
  /** The database failed while it was in use. It is rebuilt, and the same command can then be given again. */
  | 'library-damaged'
  | 'newer-library'
  | 'open-elsewhere';

export const LIMITS = {
  archiveBytes: 8 * 2 ** 30,
  archiveEntries: 100_000,
  markupBytes: 100 * 2 ** 20,
  markupDepth: 500,
  /** Headings, pages, notes, cells and other elements that a reader has to hold at once. */
  bookParts: 300_000,
  pdfBytes: 200 * 2 ** 20,
} as const;

export type Limit = keyof typeof LIMITS;

/** A failure that the listener is told about. Each code has one spoken message; `too-large` also names its limit. */
export class BookError extends Error {
  readonly code: BookErrorCode;
  readonly limit: Limit | null;

  constructor(code: BookErrorCode, { limit, cause }: { limit?: Limit; cause?: unknown } = {}) {
    super(limit ? `${code}: ${limit}` : code, { cause });
    this.name = 'BookError';
    this.code = code;
    this.limit = limit ?? null;
  }
}

export function checkLimit(limit: Limit, value: number): void {
  if (value > LIMITS[limit]) throw new BookError('too-large', { limit });
}
