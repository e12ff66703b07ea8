/** The columns of a `Position`, in every table that holds one. */
export const POSITION = ['sectionIndex', 'offsetMs', 'charOffset', 'bookMs', 'bookChar'] as const;

/** The tables that hold a book's index. A column has the name of the row's field. */
export const COLUMNS = {
  sections: ['index', 'source', 'bookMs', 'durationMs', 'bookChar', 'charLength'],
  clips: ['order', ...POSITION, 'file', 'beginMs', 'durationMs'],
  segments: ['order', ...POSITION, 'sentenceText', 'page', 'audioClipRef', 'opens', 'marks'],
  headings: ['order', ...POSITION, 'level', 'label', 'page'],
  pages: ['order', ...POSITION, 'label', 'key'],
  spans: ['order', 'kind', 'startMs', 'endMs', 'startChar', 'endChar', 'required', 'noteName'],
};

export type Table = keyof typeof COLUMNS;

/** With `indexId`, each table's primary key. */
export const KEYS: Record<Table, string> = {
  sections: '"index"',
  clips: 'bookMs',
  segments: 'bookChar',
  headings: '"order"',
  pages: '"order"',
  spans: '"order"',
};

export const columnsOf = (table: Table) => COLUMNS[table].map((name) => `"${name}"`).join();
