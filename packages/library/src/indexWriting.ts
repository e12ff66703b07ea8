import { pageKey, type BookContents } from '@daisy-player/book';
import type { Pace } from '@daisy-player/formats';
import { COLUMNS, columnsOf, KEYS, type Table } from './indexTables';
import type { Store } from './store';

const TABLES = Object.keys(COLUMNS) as Table[];
const BATCH_ROWS = 500;

export async function createIndex(store: Store): Promise<number> {
  const [row] = await store.write<{ id: number }>('INSERT INTO indexes DEFAULT VALUES RETURNING id');
  if (!row) throw new Error('SQLite gave no id');
  return row.id;
}

/** Each batch crosses to SQLite as one JSON string, which costs far less than binding every value. */
export async function fillIndex(store: Store, indexId: number, contents: BookContents, pace: Pace): Promise<void> {
  const rows = { ...contents, pages: contents.pages.map((page) => ({ ...page, key: pageKey(page.label) })) };
  const total = TABLES.reduce((sum, table) => sum + rows[table].length, 0);
  let done = 0;
  for (const table of TABLES) {
    const values = COLUMNS[table].map((_, column) => `value ->> ${column}`);
    const sql = `INSERT INTO ${table} (indexId, ${columnsOf(table)}) SELECT ?, ${values.join()} FROM jsonb_each(?)`;
    const valuesOf = (row: object) => COLUMNS[table].map((name) => (row as Record<string, unknown>)[name]);
    for (let start = 0; start < rows[table].length; start += BATCH_ROWS) {
      const batch = rows[table].slice(start, start + BATCH_ROWS);
      await store.write(sql, indexId, JSON.stringify(batch.map(valuesOf)));
      await pace((done += batch.length) / total);
    }
  }
}

export async function removeIndex(store: Store, indexId: number): Promise<void> {
  for (const table of TABLES) {
    const batch = `SELECT ${KEYS[table]} FROM ${table} WHERE indexId = ?1 LIMIT ${4 * BATCH_ROWS}`;
    while (await store.first(`SELECT 1 FROM ${table} WHERE indexId = ? LIMIT 1`, indexId)) {
      await store.write(`DELETE FROM ${table} WHERE indexId = ?1 AND ${KEYS[table]} IN (${batch})`, indexId);
    }
  }
  await store.write('DELETE FROM indexes WHERE id = ?', indexId);
}
