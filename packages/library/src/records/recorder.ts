import { BookError } from '@daisy-player/book';
import { createQueue, reporting } from '@daisy-player/support';
import type { Home } from '../context';
import type { Files } from '../ports';
import type { Store } from '../store';
import { recordOf } from './bookRecord';
import { forget, keep, RECORDS_FOLDER, SERVICES_RECORD } from './recordFiles';

const WHILE_PLAYING_MS = 60_000;
const AFTER_JUMP_MS = 2000;

/** Keeps the record files in step with the database. */
export class Recorder {
  private readonly inTurn = createQueue();
  /** Writes that have not begun, which a second request can share. */
  private readonly waiting = new Map<string, Promise<boolean>>();
  /** Since when each book's record has lagged behind the database. */
  private readonly behind = new Map<string, number>();
  /** No record is written for these again, though their rows may outlast them. */
  private readonly removed = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private closed = false;

  constructor(
    private readonly store: Store,
    private readonly files: Files,
    private readonly home: Home,
  ) {}

  /** Gives whether the record is now up to date. It writes nothing if it was. */
  write(bookId: string): Promise<boolean> {
    const writing =
      this.waiting.get(bookId) ??
      this.inTurn(async () => {
        this.waiting.delete(bookId);
        this.behind.delete(bookId);
        const record = this.closed || this.removed.has(bookId) ? null : await recordOf(this.store, bookId);
        if (record) await keep(this.files, `${RECORDS_FOLDER}/${bookId}`, record);
        return record !== null;
      }).catch((error: unknown) => {
        this.behind.set(bookId, Date.now());
        return reporting('Writing a record', false)(error);
      });
    this.waiting.set(bookId, writing);
    return writing;
  }

  /** For each saved place. Saves go on when timers have stopped, so they are what counts the minute. */
  notePlace(bookId: string, { jumped }: { jumped: boolean }): void {
    if (this.removed.has(bookId)) return;
    const since = this.behind.get(bookId) ?? Date.now();
    this.behind.set(bookId, since);
    if (Math.abs(Date.now() - since) >= WHILE_PLAYING_MS) void this.write(bookId);
    if (!jumped || this.closed) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.save().catch(reporting('Recording a jump')), AFTER_JUMP_MS);
  }

  /**
   * Records a change to these books, or else to all whose records lag.
   * A database on disk has the change already, so only with one in memory does a failure reject.
   */
  async save(bookIds = [...this.behind.keys()]): Promise<void> {
    const written = await Promise.all(bookIds.map((bookId) => this.write(bookId)));
    await this.inTurn(() => {});
    if (this.home === 'memory' && written.includes(false)) throw new BookError('no-storage');
  }

  /** The services hold no passwords, only the keys to them. */
  writeServices(): Promise<boolean> {
    return this.inTurn(async () => {
      const services = await this.store.all(
        'SELECT id, name, url, username, passwordRef FROM onlineServices ORDER BY rowid',
      );
      await (services.length > 0 ? keep(this.files, SERVICES_RECORD, services) : forget(this.files, SERVICES_RECORD));
      return true;
    }).catch(reporting('Writing the record of the services', false));
  }

  /** Gives whether every book, those in `except` aside, now has its record. */
  async writeBooks(except = new Set<string>()): Promise<boolean> {
    let all = true;
    for (const { id } of await this.store.all<{ id: string }>('SELECT id FROM books')) {
      if (!except.has(id)) all = (await this.write(id)) && all;
    }
    return all;
  }

  remove(bookId: string): Promise<void> {
    this.behind.delete(bookId);
    this.removed.add(bookId);
    return this.inTurn(() => forget(this.files, `${RECORDS_FOLDER}/${bookId}`));
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.timer);
    await this.inTurn(() => {});
  }
}
