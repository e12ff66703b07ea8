import { BookError, type BookContents } from '@daisy/book';
import { readBook, READER_VERSION, stage, type FileEntry, type Pace } from '@daisy/formats';
import { reporting } from '@daisy/support';
import { createIndex, fillIndex, removeIndex } from './indexWriting';
import type { LibraryPorts } from './ports';
import { Store } from './store';

export const BOOKS_FOLDER = 'books';

/** About one frame. */
const WORK_SLICE_MS = 12;

export interface Indexed {
  contents: BookContents;
  indexId: number;
}

/** What every part of the library works with. */
export class Context {
  readonly store: Store;
  readonly reader: NonNullable<LibraryPorts['reader']>;

  constructor(readonly ports: LibraryPorts) {
    this.store = new Store(ports.database);
    this.reader = ports.reader ?? { version: READER_VERSION, readBook };
  }

  /**
   * Lets the interface run after each slice of work. It waits on a trip to SQLite and not on a timer,
   * because timers stop on a locked Android phone and crawl in a hidden tab.
   */
  pacer(signal?: AbortSignal, onProgress?: (fraction: number) => void): Pace {
    let sliceEnd = Date.now() + WORK_SLICE_MS;
    return async (fraction) => {
      if (Date.now() >= sliceEnd) {
        onProgress?.(fraction);
        await this.store.all('SELECT 1');
        sliceEnd = Date.now() + WORK_SLICE_MS;
      }
      if (signal?.aborted) throw new BookError('cancelled');
    };
  }

  /** Reads a book into a new index, which no book names yet. A failure leaves no rows. */
  async index(
    book: { folderPath: string; entryPath: string; fileName: string },
    entries: FileEntry[],
    pace: Pace,
  ): Promise<Indexed> {
    const { files, characterMap } = this.ports;
    const contents = await this.reader.readBook(
      { entries, read: (path, range) => files.read(`${book.folderPath}/${path}`, range) },
      book.entryPath,
      { fileName: book.fileName, characterMap, pace: stage(pace, 0, 0.8) },
    );
    const indexId = await createIndex(this.store);
    try {
      await fillIndex(this.store, indexId, contents, stage(pace, 0.8, 1));
    } catch (error) {
      await this.tidy({ indexIds: [indexId] });
      throw error;
    }
    return { contents, indexId };
  }

  /** Removes what nothing names any more. What it cannot remove is swept away at the next start. */
  async tidy({ paths = [], indexIds = [] }: { paths?: string[]; indexIds?: number[] }): Promise<void> {
    // Files go first, because a full disk has no room to delete rows.
    for (const path of paths) await this.ports.files.remove(path).catch(reporting('Removing files'));
    for (const indexId of indexIds) await removeIndex(this.store, indexId).catch(reporting('Removing an index'));
  }
}
