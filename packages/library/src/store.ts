import { BookError } from '@daisy-player/book';
import { createQueue, reporting } from '@daisy-player/support';
import { isDamage, writeFailure } from './failures';
import type { LibraryPorts, SqlValue } from './ports';

export type { SqlValue };

export type Statement = [sql: string, ...parameters: SqlValue[]];

/**
 * The database, with writes taken in turn. Each is short, so a save of the place never waits long behind an import,
 * and never joins a transaction that might roll back.
 */
export class Store {
  private readonly inTurn = createQueue();
  private closed = false;

  /** Once `onDamage` has been called, the statement rejects as `library-damaged`. A write may reject as `no-storage`. */
  constructor(
    private readonly ports: Pick<LibraryPorts, 'database' | 'files'>,
    private readonly onDamage: () => void,
  ) {}

  all<Row>(sql: string, ...parameters: SqlValue[]): Promise<Row[]> {
    if (this.closed) return Promise.reject(new BookError('library-damaged'));
    return this.ports.database.all<Row>(sql, parameters).catch((error: unknown) => this.fail(error));
  }

  async first<Row>(sql: string, ...parameters: SqlValue[]): Promise<Row | null> {
    return (await this.all<Row>(sql, ...parameters))[0] ?? null;
  }

  /** For a column that holds JSON. SQLite does not notice damage inside a value. */
  parse<Value>(json: string): Value {
    try {
      return JSON.parse(json) as Value;
    } catch (cause) {
      this.onDamage();
      throw new BookError('library-damaged', { cause });
    }
  }

  /** Gives the rows of a RETURNING clause. */
  write<Row>(...[sql, ...parameters]: Statement): Promise<Row[]> {
    return this.writing(() => this.ports.database.all<Row>(sql, parameters));
  }

  writeTogether(statements: Statement[]): Promise<void> {
    const { database } = this.ports;
    return this.writing(async () => {
      await database.exec('BEGIN');
      try {
        for (const [sql, ...parameters] of statements) await database.all(sql, parameters);
        await database.exec('COMMIT');
      } catch (error) {
        // After some errors, a full disk among them, SQLite has rolled back by itself.
        await database.exec('ROLLBACK').catch(reporting('Rolling back'));
        throw error;
      }
    });
  }

  /** Resolves when the write that is under way has ended. No other follows it. */
  close(): Promise<void> {
    this.closed = true;
    return this.inTurn(() => {});
  }

  private writing<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.inTurn(() => {
      if (this.closed) throw new BookError('library-damaged');
      return task().catch(async (error: unknown) =>
        this.fail(isDamage(error) ? error : await writeFailure(this.ports.files, error)),
      );
    });
  }

  private fail(cause: unknown): never {
    if (!isDamage(cause)) throw cause;
    this.onDamage();
    throw new BookError('library-damaged', { cause });
  }
}

/** The keys are column names written in the source. Only the values can come from outside. */
type Columns = Record<string, SqlValue>;

export function insertion(table: string, row: Columns, onConflict = ''): Statement {
  const names = Object.keys(row);
  const places = names.map(() => '?');
  return [`INSERT INTO ${table} (${names.join()}) VALUES (${places.join()}) ${onConflict}`, ...Object.values(row)];
}

export function upsertion(table: string, row: Columns): Statement {
  const changes = Object.keys(row).map((name) => `${name} = excluded.${name}`);
  return insertion(table, row, `ON CONFLICT DO UPDATE SET ${changes.join()}`);
}

export function update(table: string, id: string, row: Columns): Statement {
  const changes = Object.keys(row).map((name) => `${name} = ?`);
  return [`UPDATE ${table} SET ${changes.join()} WHERE id = ?`, ...Object.values(row), id];
}

/** A version 4 UUID. Ids need only be unique, and Hermes has no `crypto`. */
export function newId(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (digit) =>
    Math.floor(digit === 'x' ? Math.random() * 16 : 8 + Math.random() * 4).toString(16),
  );
}
