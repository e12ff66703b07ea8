import { pageKey, type BookContents, type BookIndex, type Search } from '@daisy/book';
import type { Pace } from '@daisy/formats';
import type { Store } from './store';

const POSITION = ['sectionIndex', 'offsetMs', 'charOffset', 'bookMs', 'bookChar'];

const COLUMNS = {
  sections: ['index', 'source', 'bookMs', 'durationMs', 'bookChar', 'charLength'],
  clips: ['order', ...POSITION, 'file', 'beginMs', 'durationMs', 'skippable'],
  segments: ['order', ...POSITION, 'sentenceText', 'page', 'audioClipRef', 'skippable'],
  headings: ['order', ...POSITION, 'level', 'label', 'page'],
  pages: ['order', ...POSITION, 'label', 'key'],
};

type Table = keyof typeof COLUMNS;

const KEYS: Record<Table, string> = {
  sections: '"index"',
  clips: 'bookMs',
  segments: 'bookChar',
  headings: '"order"',
  pages: '"order"',
};

const TABLES = Object.keys(COLUMNS) as Table[];
const BATCH_ROWS = 500;

const columnsOf = (table: Table) => COLUMNS[table].map((name) => `"${name}"`).join();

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

export function readIndex(store: Store, indexId: number): BookIndex {
  const select = (table: Table) => `SELECT ${columnsOf(table)} FROM ${table} WHERE indexId = ?1`;

  function window<Row>(table: 'clips' | 'segments', at: number, limit: number): Promise<Row[]> {
    const key = KEYS[table];
    const start = `SELECT max(${key}) FROM ${table} WHERE indexId = ?1 AND ${key} <= ?2`;
    return store.all<Row>(`${select(table)} AND ${key} >= (${start}) ORDER BY ${key} LIMIT ?3`, indexId, at, limit);
  }

  function nearest({ axis, side }: Search): string {
    return side === 'after'
      ? `AND ${axis} > ?2 ORDER BY ${axis}, "order" LIMIT 1`
      : `AND ${axis} <= ?2 ORDER BY ${axis} DESC, "order" DESC LIMIT 1`;
  }

  return {
    clipsFrom: (bookMs, limit) => window('clips', bookMs, limit),
    segmentsFrom: (bookChar, limit) => window('segments', bookChar, limit),
    nearestHeading: (search, maxLevel) =>
      store.first(`${select('headings')} AND level <= ?3 ${nearest(search)}`, indexId, search.at, maxLevel),
    nearestPage: (search) => store.first(`${select('pages')} ${nearest(search)}`, indexId, search.at),
    pagesByKey: (key) =>
      store.all(
        `SELECT ${columnsOf('pages')} FROM pages INDEXED BY pagesByKey WHERE indexId = ? AND key = ? ORDER BY "order"`,
        indexId,
        key,
      ),
    headings: () => store.all(`${select('headings')} ORDER BY "order"`, indexId),
    pages: () => store.all(`${select('pages')} ORDER BY "order"`, indexId),
  };
}
