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
  archiveBooks: 2000,
  markupBytes: 100 * 2 ** 20,
  markupDepth: 500,
  // What a reader holds at once: of a DAISY book all, and of other formats one chapter or paragraph.
  bookCharacters: 32_000_000,
  /** Also clips. */
  bookPhrases: 500_000,
  /** With pages. */
  bookHeadings: 100_000,
  /** Notes, cells, list items and the like. */
  bookParts: 300_000,
  pdfBytes: 200 * 2 ** 20,
  /** What has to be held of a Word file's XML: its notes, or one paragraph or table row. */
  wordPartBytes: 20 * 2 ** 20,
} as const;

export type Limit = keyof typeof LIMITS;

/** What makes a file `unsupported`, where the listener can do something about it. */
type Reason = 'loose-audio';

/** A failure that the listener is told about. Each code has one spoken message; `too-large` also names its limit. */
export class BookError extends Error {
  readonly code: BookErrorCode;
  readonly limit: Limit | null;
  readonly reason: Reason | null;

  constructor(code: BookErrorCode, { limit, reason, cause }: { limit?: Limit; reason?: Reason; cause?: unknown } = {}) {
    super(limit ? `${code}: ${limit}` : code, { cause });
    this.name = 'BookError';
    this.code = code;
    this.limit = limit ?? null;
    this.reason = reason ?? null;
  }
}

/** Whether an import ended by the listener's own choice, which is no failure. */
export function wasDeclined(error: BookError | null): boolean {
  return error?.code === 'duplicate' || error?.code === 'cancelled';
}

export function checkLimit(limit: Limit, value: number): void {
  if (value > LIMITS[limit]) throw new BookError('too-large', { limit });
}
