import type { AxiosRequestConfig } from 'axios';

export interface Account {
  url: string;
  username: string;
  /** Asked for at each logon. Null if none is saved. */
  password(): Promise<string | null>;
}

export interface Device {
  appVersion: string;
  /** Settings for axios that suit the platform's networking. */
  http: AxiosRequestConfig;
}

export interface FileRequest {
  url: string;
  headers: Record<string, string>;
  /** A new file in the app's storage. */
  path: string;
  signal: AbortSignal;
  onBytes(bytes: number): void;
}

export interface Patience {
  /** How long a request for a file may bring nothing. */
  stallMs: number;
  /** The wait before each further try. */
  waitsMs: number[];
}

/** Paths are in the app's storage, and folders are made as they are needed. */
export interface Downloader {
  /** Resolves with the HTTP status, having saved the body if that is a success. Rejects if it broke off, and soon after an abort. */
  fetchFile(request: FileRequest): Promise<number>;
  /** Makes one file of several, which may then be gone. Only the first can be too large for memory. */
  joinFiles(paths: string[], to: string): Promise<void>;
  /** A file's size in bytes. */
  stat(path: string): Promise<number | 'folder' | null>;
  read(path: string, range: { offset: number; length: number }): Promise<Uint8Array>;
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  isInBackground(): boolean;
  onForeground(listener: () => void): () => void;
  patience?: Patience;
}

export interface Description {
  contentId: string;
  title: string;
  author: string | null;
  /** False for a book that is the patron's to keep. Null until the service has said. */
  requiresReturn: boolean | null;
}

export type ServiceStatus = 'ok' | 'authFailed' | 'noPassword' | 'unreachable' | 'unsupported' | 'serviceError';

/** What the local library holds of one account's loans. */
export interface LocalLoans {
  descriptions(): Promise<Description[]>;
  saveDescriptions(descriptions: Description[]): Promise<void>;
  downloadedIds(): Promise<Set<string>>;
  /** A path for a download's files, at which there is nothing yet. */
  newFolder(): string;
  /** Of a file, or a folder of a book's files. It tells the patron the result itself. */
  importBook(book: { contentId: string; name: string; path: string }): Promise<void>;
  /** Sets a loan's copies aside while `giveBack` runs, and removes them only if it resolves. */
  removeCopies(contentId: string, giveBack: () => Promise<void>): Promise<void>;
  /** The returns that the service has not answered. They outlast a restart. */
  sentReturns(): Promise<Set<string>>;
  noteReturn(contentId: string, state: 'sent' | 'settled'): Promise<void>;
  noteStatus(status: ServiceStatus): Promise<void>;
}

/** `checking` is for a book that may or may not be on loan, since a reply never came. */
export type RowWork = 'downloading' | 'importing' | 'returning' | 'checking';

export interface ShelfRow extends Omit<Description, 'requiresReturn'> {
  /** A `waiting` book is offered, and not on loan yet. */
  state: 'waiting' | 'onLoan' | 'downloaded' | RowWork;
  overdue: boolean;
  canDownload: boolean;
  canReturn: boolean;
}

export interface ShelfView {
  /** Null until the first refresh has ended. After a failed one there are only the rows with work under way. */
  rows: ShelfRow[] | null;
  /** Why the last refresh failed, or null. */
  failure: unknown;
  /** Of the download that is under way, as a whole number. */
  percent: number;
}

export interface ShelfPorts {
  account: Account;
  device: Device;
  downloader: Downloader;
  loans: LocalLoans;
  onChange(view: ShelfView): void;
  /** Also for a return that a later refresh finds to have arrived. */
  onReturned(title: string): void;
}
