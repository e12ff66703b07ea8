import type { Book, BookError, Bookmark, BookSettings, BookSource, Loan, OpenBook, Position } from '@daisy-player/book';

export interface ListedBook extends Book {
  /** 0 to 100. */
  percent: number;
}

export interface BookDetails extends ListedBook {
  bookmarkCount: number;
  filesGone: boolean;
}

/** The folder of the app's storage for uploads and downloads that await import. It is emptied at each start. */
export const INCOMING_FOLDER = 'incoming';

export interface IncomingFile {
  /** As the listener knows it. It is shown and compared, and never used as a path. */
  name: string;
  source: BookSource;
  location:
    /** Outside the app's storage. A `temporary` one is a copy made for us, which the import removes. */
    | { uri: string; size: number | null; temporary: boolean }
    /** A file, or a folder of a book's files, inside `INCOMING_FOLDER`. The import moves or removes it. */
    | { path: string };
  online?: { serviceId: string; loan: Loan };
}

export interface ImportJob {
  id: string;
  fileName: string;
  state: 'queued' | 'processing' | 'done' | 'failed';
  /** A job that is done has one too if its archive held a further book that could not be read or was left out. */
  error: BookError | null;
  /** 0 to 1. */
  progress: number;
  /** What a job that is done added or replaced. */
  books: Book[];
  /** How many of them came with the listener's earlier place, and with how many bookmarks in all. */
  kept: { places: number; bookmarks: number };
}

export interface ImportQueue {
  /** Queues a batch behind any other. Resolves with its jobs when all have ended, and never rejects. */
  add(files: IncomingFile[]): Promise<ImportJob[]>;
  /** Fails every job that has not ended as `cancelled`. */
  cancel(): void;
  /** Reports the jobs of all unfinished batches at each change, and `[]` when the last has ended. */
  subscribe(listener: (jobs: ImportJob[]) => void): () => void;
}

export interface Bookmarks {
  /** In book order. */
  list(bookId: string): Promise<Bookmark[]>;
  add(bookId: string, position: Position, label: string): Promise<Bookmark>;
  rename(id: string, label: string): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface OnlineService {
  id: string;
  name: string;
  url: string;
  username: string;
  /** A key into the secure store. */
  passwordRef: string;
  lastStatus: 'unknown' | 'ok' | 'authFailed' | 'noPassword' | 'unreachable' | 'unsupported' | 'serviceError';
  lastCheckedAt: number | null;
}

export interface OnlineItem {
  serviceId: string;
  contentId: string;
  title: string;
  author: string | null;
  /** False for a book that is the patron's to keep. Null until the service has said. */
  requiresReturn: boolean | null;
  fetchedAt: number;
}

/** Loans belong to this, and not to a service's entry, which can be deleted or pointed elsewhere. */
export type Borrower = Omit<Loan, 'contentId'>;

export interface OnlineRecords {
  /** In the order in which they were added. */
  services(): Promise<OnlineService[]>;
  /** A change of address or account drops its cached items. */
  saveService(service: OnlineService): Promise<void>;
  setStatus(id: string, status: OnlineService['lastStatus']): Promise<void>;
  /** Its cached items go too. Its downloaded books stay. */
  removeService(id: string): Promise<void>;
  items(serviceId: string): Promise<OnlineItem[]>;
  replaceItems(serviceId: string, items: Omit<OnlineItem, 'serviceId' | 'fetchedAt'>[]): Promise<void>;
  /** The content ids of which the library holds a copy with its files. */
  downloadedIds(borrower: Borrower): Promise<Set<string>>;
  copiesOf(loan: Loan): Promise<BookDetails[]>;
  /** The content ids whose return was sent and never answered. */
  sentReturns(borrower: Borrower): Promise<Set<string>>;
  noteReturn(loan: Loan, state: 'sent' | 'settled'): Promise<void>;
}

/** The background reading of books that were restored, or that an older reader indexed. */
export interface UpkeepWork {
  task: 'restore' | 'update';
  title: string;
  /** From 1 to `total`. */
  number: number;
  total: number;
  /** Of this book, 0 to 1. */
  progress: number;
}

/**
 * Why the database lost books: it was damaged or gone, or there was no room to upgrade it.
 * With `damaged-marks` the damage also reached marks that no record had.
 */
export type Loss = 'damage' | 'damaged-marks' | 'no-room';

export type LibraryNotice =
  /** The database had lost books. `unrecorded` of them come back without their places and bookmarks. */
  | { type: 'restoring'; loss: Loss; count: number; unrecorded: number }
  /** `failed` are the titles of the books that could not be read. */
  | { type: 'upkeep-ended'; task: UpkeepWork['task']; failed: string[] }
  /** The books cannot be restored or upgraded until there is more room. */
  | { type: 'no-room' }
  | { type: 'import-cut-short'; fileName: string }
  /** A book that has been opened has a better index, which it takes when it is opened again. */
  | { type: 'index-ready'; bookId: string }
  /** A book that was opened before this no longer plays or saves, and must be opened again. */
  | { type: 'replaced'; bookId: string }
  /** The same goes for every book: the database was damaged, and has been rebuilt. */
  | { type: 'indexes-lost' };

export interface Upkeep {
  /** Notices from the start wait for the first listener. */
  onNotice(listener: (notice: LibraryNotice) => void): () => void;
  /** Reports at once and at each change, with null while there is none. */
  onWork(listener: (work: UpkeepWork | null) => void): () => void;
  /** Resolves when the background work has ended. */
  idle(): Promise<void>;
}

export interface Library {
  /** The book opened or added last comes first. */
  listBooks(limit?: number): Promise<ListedBook[]>;
  details(bookId: string): Promise<BookDetails | null>;
  /** Another volume of the book's set, if the library has it. */
  findVolume(bookId: string, number: number): Promise<Book | null>;
  /** It waits only for a restored book that has not been read yet. Rejects as `files-gone`. */
  openBook(bookId: string): Promise<OpenBook>;
  /** Puts the book first in the list. It never rejects. */
  markOpened(bookId: string): Promise<void>;
  /** Hides it at once, and removes its files, place, bookmarks, settings and record. */
  deleteBook(bookId: string): Promise<void>;
  /**
   * Hides the books while `giveBack` runs. If it resolves they are removed, and their records kept for the next loan.
   * A rejection or a kill restores them.
   */
  returnBooks(bookIds: string[], giveBack: () => Promise<void>): Promise<void>;
  bookSettings(bookId: string): Promise<BookSettings>;
  saveBookSettings(bookId: string, changes: Partial<BookSettings>): Promise<void>;
  /** Brings the records up to the places that have been saved. It is for a pause, and a move to the background. */
  writeRecords(): Promise<void>;
  bookmarks: Bookmarks;
  imports: ImportQueue;
  online: OnlineRecords;
  upkeep: Upkeep;
  /** Ends the background work. The library cannot be used after it. */
  close(): Promise<void>;
}
