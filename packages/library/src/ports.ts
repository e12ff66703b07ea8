import type { ByteRange, FileEntry, readBook } from '@daisy/formats';

export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface Database {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, and gives its rows. */
  all<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

/** The app's own storage. Paths are relative, with forward slashes, and folders are made as they are needed. */
export interface Files {
  freeBytes(): Promise<number>;
  /** A file's size in bytes. Null if nothing is there. */
  stat(path: string): Promise<number | 'folder' | null>;
  /** The names in a folder. One that is absent has none. */
  names(folder: string): Promise<string[]>;
  /** Every file under a folder, by its path from there. */
  walk(folder: string): Promise<FileEntry[]>;
  read(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Of a file or a folder. `to` does not exist. */
  move(from: string, to: string): Promise<void>;
  /** Of a file or a folder, which may be absent. */
  remove(path: string): Promise<void>;
  /** Brings in a file from outside, without holding it in memory. A `temporary` one may be moved. */
  copyIn(uri: string, path: string, temporary: boolean): Promise<void>;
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

export interface LibraryPorts {
  database: Database;
  files: Files;
  /** Lists the ZIP file at a path. */
  openArchive(path: string): Promise<Archive>;
  characterMap(fileName: string): Promise<Uint8Array>;
  confirmCopy(fileName: string): Promise<boolean>;
  /** In place of the readers of `@daisy/formats`. */
  reader?: { version: number; readBook: typeof readBook };
}
