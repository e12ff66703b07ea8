import { pageKey, type Page } from '@daisy-player/book';
import type { BookRows } from '@daisy-player/formats';
import { COLUMNS, columnsOf, KEYS, type Table } from './indexTables';
import type { Store } from './store';

const TABLES = Object.keys(COLUMNS) as Table[];

/** Each batch is a commit of its own, which costs as much as some hundred rows. */
const BATCH_ROWS = 2000;

export async function createIndex(store: Store): Promise<number> {
  const [row] = await store.write<{ id: number }>('INSERT INTO indexes DEFAULT VALUES RETURNING id');
  if (!row) throw new Error('SQLite gave no id');
  return row.id;
}

/** Gathers a book's rows as they come, and writes them a batch at a time. */
export class IndexWriter {
  private readonly waiting = new Map<Table, object[]>();

  constructor(
    private readonly store: Store,
    private readonly indexId: number,
  ) {}

  async add(rows: Partial<BookRows>): Promise<void> {
    for (const table of TABLES) {
      const added = rows[table];
      if (!added?.length) continue;
      const all = (this.waiting.get(table) ?? []).concat(added);
      let done = 0;
      while (done + BATCH_ROWS <= all.length) await this.insert(table, all.slice(done, (done += BATCH_ROWS)));
      this.waiting.set(table, all.slice(done));
    }
  }

  async finish(): Promise<void> {
    for (const [table, rows] of this.waiting) if (rows.length > 0) await this.insert(table, rows);
  }

  /** A batch crosses to SQLite as one JSON string, which costs far less than binding every value. */
  private async insert(table: Table, batch: object[]): Promise<void> {
    const rows = table === 'pages' ? (batch as Page[]).map((page) => ({ ...page, key: pageKey(page.label) })) : batch;
    const values = COLUMNS[table].map((_, column) => `value ->> ${column}`);
    const sql = `INSERT INTO ${table} (indexId, ${columnsOf(table)}) SELECT ?, ${values.join()} FROM jsonb_each(?)`;
    const valuesOf = (row: object) => COLUMNS[table].map((name) => (row as Record<string, unknown>)[name]);
    await this.store.write(sql, this.indexId, JSON.stringify(rows.map(valuesOf)));
  }
}

export async function removeIndex(store: Store, indexId: number): Promise<void> {
  for (const table of TABLES) {
    const batch = `SELECT ${KEYS[table]} FROM ${table} WHERE indexId = ?1 LIMIT ${BATCH_ROWS}`;
    while (await store.first(`SELECT 1 FROM ${table} WHERE indexId = ? LIMIT 1`, indexId)) {
      await store.write(`DELETE FROM ${table} WHERE indexId = ?1 AND ${KEYS[table]} IN (${batch})`, indexId);
    }
  }
  await store.write('DELETE FROM indexes WHERE id = ?', indexId);
}
