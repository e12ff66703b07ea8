import type { ByteRange, FileEntry, Pace, readBook } from '@daisy-player/formats';
import type { BookDetails } from './api';

export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface Database {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, and gives its rows. */
  all<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /**
   * Closes the connection and opens a new one: to the same file, to an empty file in place of one that is set aside
   * or removed, or to an empty database in memory, which leaves the file as it is.
   */
  reopen(how: 'keep' | 'set-aside' | 'remove' | 'memory'): Promise<void>;
  /** There may be none. */
  removeSetAside(): Promise<void>;
}

/** The app's own storage. Paths are relative, with forward slashes, and folders are made as they are needed. */
export interface Files {
  freeBytes(): Promise<number>;
  /** A file's size in bytes. Null if nothing is there. */
  stat(path: string): Promise<number | 'folder' | null>;
  /** The names in a folder. One that is absent has none. */
  names(folder: string): Promise<string[]>;
  /** Every file under a folder, by its path from there. Where listing blocks the thread, it awaits `pace` between files. */
  walk(folder: string, pace?: Pace): Promise<FileEntry[]>;
  read(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** As UTF-8, over any file that is there. A failure or a kill may leave a part of it. */
  write(path: string, text: string): Promise<void>;
  /** Of a file or a folder. `to` does not exist. */
  move(from: string, to: string): Promise<void>;
  /** Of a file or a folder, which may be absent. */
  remove(path: string): Promise<void>;
  /** Brings in a file from outside, without holding it in memory. A `temporary` one may be moved. It rejects soon after an abort. */
  copyIn(
    from: { uri: string; temporary: boolean },
    path: string,
    signal: AbortSignal,
    onBytes: (count: number) => void,
  ): Promise<void>;
  /** Removes a temporary file outside, if it is still there. */
  discard(uri: string): Promise<void>;
}

export interface ArchiveEntry extends FileEntry {
  encrypted: boolean;
}

export interface Archive {
  /** Its files, with the sizes that it declares. */
  entries: ArchiveEntry[];
  /** Settles only when nothing more will be written. What a failed extraction wrote stays. */
  extract(folder: string, signal: AbortSignal, onProgress: (fraction: number) => void): Promise<void>;
}

/** What the library asks the listener. */
export interface Questions {
  /** About a file whose books are all in the library. */
  confirmCopy(fileName: string): Promise<boolean>;
  /** About stored books that a file holds again, with all their modes and parts. */
  askToReplace(books: BookDetails[]): Promise<'replace' | 'copy' | 'skip'>;
}

export interface LibraryPorts extends Questions {
  database: Database;
  files: Files;
  /** Lists the ZIP file at a path. */
  openArchive(path: string): Promise<Archive>;
  characterMap(fileName: string): Promise<Uint8Array>;
  /** Stands for the file name of a book that is restored with no record, and for its title if it has none. */
  restoredName: string;
  /** In place of the readers of `@daisy-player/formats`. */
  reader?: { version: number; readBook: typeof readBook };
}
