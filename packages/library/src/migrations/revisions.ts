const raising = (name: string, event: string, bookId: string) => `
  CREATE TRIGGER ${name} AFTER ${event} BEGIN UPDATE books SET revision = revision + 1 WHERE id = ${bookId}; END;`;

const onEachChange = (table: string) =>
  raising(`${table}Added`, `INSERT ON ${table}`, 'new.bookId') +
  raising(`${table}Changed`, `UPDATE ON ${table}`, 'new.bookId') +
  raising(`${table}Removed`, `DELETE ON ${table}`, 'old.bookId');

/** A book's `revision` rises with each change to its marks, its settings or its folder. */
export const revisions = `
  ALTER TABLE books ADD COLUMN revision INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX booksByFile ON books (fileName, entryPath);
  ${['positions', 'bookmarks', 'bookSettings'].map(onEachChange).join('')}
  ${raising('booksReplaced', 'UPDATE OF folderPath ON books', 'new.id')}
`;
