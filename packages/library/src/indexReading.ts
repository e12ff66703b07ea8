import {
  SPAN_KINDS,
  spanEnd,
  spanStart,
  type Axis,
  type BookIndex,
  type Mark,
  type Search,
  type Span,
  type SpanKind,
  type TextSegment,
} from '@daisy-player/book';
import { columnsOf, KEYS, POSITION, type Table } from './indexTables';
import type { SqlValue, Store } from './store';

const SPAN_AXES = {
  bookMs: { start: 'startMs', end: 'endMs', index: 'spansByTime' },
  bookChar: { start: 'startChar', end: 'endChar', index: 'spansByText' },
} as const;

/** Each count of digits that a span's length may have, and the length that it then stays below. */
const SIZES = Array.from({ length: 12 }, (_, index) => `(${index + 1}, ${10 ** (index + 1)})`).join();

export function readIndex(store: Store, indexId: number): BookIndex {
  const select = (table: Table) => `SELECT ${columnsOf(table)} FROM ${table} WHERE indexId = ?1`;

  /** Clauses for up to ?3 rows in order, from the last one that starts at or before ?2. */
  function window(table: 'clips' | 'segments'): string {
    const key = KEYS[table];
    const start = `SELECT max(${key}) FROM ${table} WHERE indexId = ?1 AND ${key} <= ?2`;
    return `FROM ${table} WHERE indexId = ?1 AND ${key} >= (${start}) ORDER BY ${key} LIMIT ?3`;
  }

  function rowsFrom<Row>(table: 'clips' | 'segments', at: number, limit: number): Promise<Row[]> {
    return store.all<Row>(`SELECT ${columnsOf(table)} ${window(table)}`, indexId, at, limit);
  }

  /** Of the rows that `source` gives: a FROM clause with its conditions, whose own parameters start at ?3. */
  function nearest<Row>(columns: string, source: string, search: Search, ...parameters: SqlValue[]): Promise<Row[]> {
    const { axis, at, side, limit = 1 } = search;
    const [comparison, direction] = side === 'after' ? ['>', 'ASC'] : ['<=', 'DESC'];
    // Only headings and pages can share a point.
    const tieBreak = columns.includes('"order"') ? `, "order" ${direction}` : '';
    const rows = `${source} AND ${axis} ${comparison} ?2 ORDER BY ${axis} ${direction}${tieBreak}`;
    return store.all(`SELECT ${columns} ${rows} LIMIT ${limit}`, indexId, at, ...parameters);
  }

  async function spans(clauses: string, ...parameters: SqlValue[]): Promise<Span[]> {
    const sql = `SELECT ${columnsOf('spans')} FROM ${clauses}`;
    const rows = await store.all<Omit<Span, 'required'> & { required: number }>(sql, indexId, ...parameters);
    return rows.map((row) => ({ ...row, required: row.required === 1 }));
  }

  /** Spans are indexed by size and then by start, so of each size only those that start within its reach are read. */
  async function spansIn(axis: Axis, from: number, to: number): Promise<Span[]> {
    const { start, end, index } = SPAN_AXES[axis];
    const found = await spans(
      `(VALUES ${SIZES}) AS size CROSS JOIN spans INDEXED BY ${index}
       WHERE indexId = ?1 AND ${end} > ${start} AND length(${end} - ${start}) = size.column1
         AND ${start} > ?2 - size.column2 AND ${start} < ?3 AND ${end} > ?2`,
      from,
      to,
    );
    return found.sort((a, b) => a[start] - b[start] || b[end] - a[end] || a.order - b.order);
  }

  async function noteOf(reference: Span): Promise<Span | null> {
    const named = await spans(
      `spans INDEXED BY spansByKind WHERE indexId = ?1 AND kind = 'note' AND noteName = ?2 ORDER BY "order"`,
      reference.noteName,
    );
    async function following(axis: Axis): Promise<Span | undefined> {
      const at = spanEnd(reference, axis);
      const found = at > spanStart(reference, axis) ? await spansIn(axis, at, at + 1) : [];
      return found.find((span) => span.kind === 'note' && spanStart(span, axis) === at);
    }
    const note = named.find(({ order }) => order > reference.order) ?? named.at(-1);
    return note ?? (await following('bookChar')) ?? (await following('bookMs')) ?? null;
  }

  return {
    clipsFrom: (bookMs, limit) => rowsFrom('clips', bookMs, limit),
    async segmentsFrom(bookChar, limit) {
      const rows = await rowsFrom<Omit<TextSegment, 'marks'> & { marks: string | null }>('segments', bookChar, limit);
      return rows.map((row) => ({ ...row, marks: row.marks === null ? null : store.parse<Mark[]>(row.marks) }));
    },
    async textFrom(bookChar, limit) {
      const row = await store.first<{ text: string | null; starts: string }>(
        `SELECT group_concat(sentenceText, '') AS text, json_group_array(bookChar) AS starts
         FROM (SELECT sentenceText, bookChar ${window('segments')})`,
        indexId,
        bookChar,
        limit,
      );
      return { text: row?.text ?? '', starts: JSON.parse(row?.starts ?? '[]') as number[] };
    },
    nearestHeadings: (search, maxLevel) =>
      nearest(columnsOf('headings'), 'FROM headings WHERE indexId = ?1 AND level <= ?3', search, maxLevel),
    nearestPages: (search) => nearest(columnsOf('pages'), 'FROM pages WHERE indexId = ?1', search),
    nearestParagraphs: (search) =>
      nearest(POSITION.join(), "FROM segments INDEXED BY paragraphs WHERE indexId = ?1 AND opens = 'paragraph'", {
        ...search,
        axis: 'bookChar',
      }),
    spansIn,
    noteOf,
    async spanKinds() {
      const rows = await store.all<{ value: SpanKind }>(
        'SELECT value FROM json_each(?2) WHERE EXISTS (SELECT 1 FROM spans INDEXED BY spansByKind WHERE indexId = ?1 AND kind = value)',
        indexId,
        JSON.stringify(SPAN_KINDS),
      );
      return rows.map(({ value }) => value);
    },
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
