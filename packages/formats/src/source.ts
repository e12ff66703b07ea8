import type { BookContents } from '@daisy-player/book';

export interface FileEntry {
  /** Relative, with forward slashes, spelled as on disk. */
  path: string;
  size: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/** The folder that a book's files lie in: an unpacked archive, a download, or one file on its own. */
export interface SourceFiles {
  entries: readonly FileEntry[];
  /** A range that runs past the end gives fewer bytes. */
  read(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** How much of a markup file is parsed between two pauses, in place of the usual amount. It never changes a result. */
  chunkBytes?: number;
}

export type BookRows = Omit<BookContents, 'metadata'>;

/**
 * Takes the rows that a reader has finished. Sections, clips and segments come in order. Like a `Pace` it lets the
 * interface run, and readers let its rejection through.
 */
export type WriteRows = (rows: Partial<BookRows>) => Promise<void>;

export interface ReadOptions {
  write: WriteRows;
  /** The name of the imported file, for a book that has no title. */
  fileName: string;
  /**
   * Awaited after every few milliseconds of work, with the share done so far (0 to 1). It is cheap, lets the interface
   * run when it is due, and rejects when the import is cancelled. Readers let that rejection through.
   */
  pace: Pace;
  /** One of pdf.js's `cmaps` files, by name. PDFs in Chinese, Japanese and Korean need them. */
  characterMap(fileName: string): Promise<Uint8Array>;
}

export type Pace = (fraction: number) => Promise<void>;

/** The pace of one step of a job, which runs from `from` to `to` of the whole. */
export function stage(pace: Pace, from: number, to: number): Pace {
  return (fraction) => pace(from + (to - from) * fraction);
}

/** Shares a pace out among files by their sizes. What it gives is to be called for each in turn. */
export function bySize(files: readonly (FileEntry | null)[], pace: Pace): (file: FileEntry) => Pace {
  const total = files.reduce((sum, file) => sum + (file?.size ?? 0), 1);
  let done = 0;
  return ({ size }) => stage(pace, done / total, (done += size) / total);
}

/** A loop whose steps take microseconds awaits its pace once in this many. */
export const STEPS_PER_PAUSE = 256;

export async function forEachPaced<Item>(
  items: readonly Item[],
  pace: Pace,
  visit: (item: Item) => unknown,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    if (index > 0 && index % STEPS_PER_PAUSE === 0) await pace(index / items.length);
    visit(items[index] as Item);
  }
}
