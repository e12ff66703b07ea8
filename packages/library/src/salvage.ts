import { BookError } from '@daisy-player/book';
import { report, reporting } from '@daisy-player/support';
import { UNREAD } from './bookRows';
import type { Database, SqlValue } from './ports';
import { migrate, MIGRATIONS, versionOf } from './schema';

/** The tables that reading the books again would not give back, each after those that it refers to. */
const OWN_TABLES = ['onlineServices', 'books', 'positions', 'bookmarks', 'bookSettings'];

/** The rest of a table is given up after this many unreadable rows in a row. */
const MAX_GAP_ROWS = 500;

type Row = Record<string, SqlValue> & { rowid: number };

/** The revision of each whole record, by its book's id. */
export type Revisions = Map<SqlValue | undefined, number>;

/** SQLite reads past some damage without a word, and gives fewer rows. The indexes of books are too large to check. */
export async function marksAreSound(database: Database): Promise<boolean> {
  const checks = OWN_TABLES.map((table) => `SELECT * FROM pragma_integrity_check('${table}')`);
  const results = await database.all<{ integrity_check: string }>(checks.join(' UNION '), []);
  return results.every((result) => result.integrity_check === 'ok');
}

/** Takes the rows one at a time, and steps over those that cannot be read. */
async function readableRows(database: Database, table: string): Promise<Row[]> {
  const rows: Row[] = [];
  const isInSchema = await database.all(`SELECT 1 FROM ${table} LIMIT 0`, []).catch(reporting('Finding a table'));
  if (!isInSchema) return rows;
  for (let from = 1, gap = 0; gap < MAX_GAP_ROWS;) {
    try {
      const [row] = await database.all<Row>(`SELECT rowid, * FROM ${table} WHERE rowid >= ? LIMIT 1`, [from + gap]);
      if (!row) break;
      rows.push(row);
      [from, gap] = [Math.max(from + gap, row.rowid) + 1, 0];
    } catch (error) {
      if (gap++ === 0) report('Salvaging a row', error);
    }
  }
  return rows;
}

async function fill(database: Database, table: string, rows: Row[]): Promise<void> {
  const columns = await database.all<{ name: string }>('SELECT name FROM pragma_table_info(?)', [table]);
  const values = columns.map(({ name }) => `value ->> '${name}'`);
  await database.all(`INSERT OR IGNORE INTO ${table} SELECT ${values.join()} FROM json_each(?)`, [
    JSON.stringify(rows),
  ]);
}

async function copyIntoMemory(database: Database, version: number, recorded: Revisions): Promise<boolean> {
  const sound = await marksAreSound(database).catch(reporting('Checking the marks', false));
  const tables = new Map<string, Row[]>();
  let whole = true;
  for (const table of OWN_TABLES) {
    const rows = await database.all<Row>(`SELECT rowid, * FROM ${table}`, []).catch(reporting('Salvaging', null));
    whole &&= rows !== null && rows.every((row) => row.id ?? row.bookId);
    tables.set(table, rows ?? (await readableRows(database, table)));
  }
  const isNeeded = ({ id, revision }: Row) =>
    !recorded.has(id) || (sound && Number(revision) > Number(recorded.get(id)));
  const bookIds = new Set(
    tables
      .get('books')
      ?.filter(isNeeded)
      .map(({ id }) => id),
  );

  // The rows go into a schema of their own version, and are then migrated as usual.
  await database.reopen('memory');
  await migrate(database, MIGRATIONS.slice(0, version));
  await database.exec('PRAGMA foreign_keys = OFF');
  for (const [table, rows] of tables) {
    await fill(
      database,
      table,
      rows.filter((row) => table === 'onlineServices' || bookIds.has(row.bookId ?? row.id)),
    );
  }
  await migrate(database);
  await database.exec(`UPDATE books SET readerVersion = ${UNREAD}, indexId = 0, nextIndex = NULL, tries = 0`);
  return whole || (bookIds.size === 0 && recorded.size > 0);
}

/**
 * Leaves the database's file as it is, and connects to one in memory. That has the services, and the books that have
 * no record or are ahead of it, each with its marks and an empty index. Gives false if some of that could not be read.
 */
export async function salvage(database: Database, recorded: Revisions): Promise<boolean> {
  // With this SQLite reads what is left of a file that was cut short.
  await database.exec('PRAGMA writable_schema = ON').catch(reporting('Salvaging'));
  const version = await versionOf(database).catch(reporting('Salvaging', 0));
  if (version > MIGRATIONS.length) throw new BookError('newer-library');
  try {
    if (version > 0) return await copyIntoMemory(database, version, recorded);
  } catch (error) {
    report('Salvaging', error);
  }
  await database.reopen('memory');
  await migrate(database);
  return version === 0;
}
