import { createQueue, reporting } from '@daisy/support';
import type { Database, SqlValue } from './ports';

export type { SqlValue };

export type Statement = [sql: string, ...parameters: SqlValue[]];

/**
 * The database, with writes taken in turn. Each is short, so a save of the place never waits long behind an import,
 * and never joins a transaction that might roll back.
 */
export class Store {
  private readonly inTurn = createQueue();

  constructor(private readonly database: Database) {}

  all<Row>(sql: string, ...parameters: SqlValue[]): Promise<Row[]> {
    return this.database.all<Row>(sql, parameters);
  }

  async first<Row>(sql: string, ...parameters: SqlValue[]): Promise<Row | null> {
    return (await this.database.all<Row>(sql, parameters))[0] ?? null;
  }

  /** Gives the rows of a RETURNING clause. */
  write<Row>(...[sql, ...parameters]: Statement): Promise<Row[]> {
    return this.inTurn(() => this.database.all<Row>(sql, parameters));
  }

  writeTogether(statements: Statement[]): Promise<void> {
    return this.inTurn(async () => {
      await this.database.exec('BEGIN');
      try {
        for (const [sql, ...parameters] of statements) await this.database.all(sql, parameters);
        await this.database.exec('COMMIT');
      } catch (error) {
        // After some errors, a full disk among them, SQLite has rolled back by itself.
        await this.database.exec('ROLLBACK').catch(reporting('Rolling back'));
        throw error;
      }
    });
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
