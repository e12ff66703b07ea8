import { BookError } from '@daisy-player/book';
import { readBook, READER_VERSION, type Pace } from '@daisy-player/formats';
import { createQueue, reporting, type Queue } from '@daisy-player/support';
import { removeIndex } from './indexWriting';
import type { LibraryPorts } from './ports';
import { Recorder } from './records/recorder';
import type { Reports } from './reports';
import { Store } from './store';

export const BOOKS_FOLDER = 'books';

/** About one frame. */
const WORK_SLICE_MS = 12;

/** Where the database is. In memory, for want of room, it lasts for one run and the records alone keep a change. */
export type Home = 'disk' | 'memory';

/** What lasts when a damaged database gives way to a new one. */
export interface KeptOverRebuild {
  ports: LibraryPorts;
  reports: Reports;
  /** The books that are being returned or deleted, which no list shows. */
  hidden: Set<string>;
  onDamage(): void;
}

/** What every part of the library works with, for as long as one database lasts. */
export class Context {
  readonly ports: LibraryPorts;
  readonly reports: Reports;
  readonly hidden: Set<string>;
  readonly store: Store;
  readonly records: Recorder;
  readonly reader: NonNullable<LibraryPorts['reader']>;
  /** By book id, the index that the app's positions refer to. A book keeps that index until it is opened again. */
  readonly inUse = new Map<string, number>();
  /** The books that are being indexed again. */
  readonly indexing = new Map<string, Promise<void>>();
  private readonly turns = new Map<string, Queue>();

  constructor(
    { ports, reports, hidden, onDamage }: KeptOverRebuild,
    readonly home: Home,
  ) {
    this.ports = ports;
    this.reports = reports;
    this.hidden = hidden;
    this.store = new Store(ports, onDamage);
    this.records = new Recorder(this.store, ports.files, home);
    this.reader = ports.reader ?? { version: READER_VERSION, readBook };
  }

  /** Runs a task when no other that reads and then changes this book's rows is running. */
  holding<Result>(bookId: string, task: () => Promise<Result>): Promise<Result> {
    const inTurn = this.turns.get(bookId) ?? createQueue();
    this.turns.set(bookId, inTurn);
    return inTurn(task);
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

  /** Removes what nothing names any more. What it cannot remove goes at the next start. */
  async tidy({ paths = [], indexIds = [] }: { paths?: string[]; indexIds?: number[] }): Promise<void> {
    // Files go first, because a full disk has no room to delete rows.
    for (const path of paths) await this.ports.files.remove(path).catch(reporting('Removing files'));
    for (const indexId of indexIds) await removeIndex(this.store, indexId).catch(reporting('Removing an index'));
  }

  /** All work that is under way fails at its next use of the database. */
  async close(): Promise<void> {
    this.inUse.clear();
    await this.records.close();
    await this.store.close();
  }
}

/** Runs a task on the present database. One that finds it damaged is run once more, on the rebuilt one. */
export type Run = <Result>(task: (context: Context) => Promise<Result>) => Promise<Result>;
