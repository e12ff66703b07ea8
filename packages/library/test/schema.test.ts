import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { nodeDatabase } from '../../../tools/node/ports';
import { testLibrary } from '../../../tools/testing/library';
import { migrate, MIGRATIONS } from '../src/schema';

test('migrations run once each, and one that fails leaves the version before it', async () => {
  const database = nodeDatabase(':memory:');
  await migrate(database);
  const later = [...MIGRATIONS, 'CREATE TABLE second (x)', 'CREATE TABLE third (x); nonsense'];
  await expect(migrate(database, later)).rejects.toThrow('syntax');
  expect(await database.all("SELECT name FROM sqlite_schema WHERE name IN ('second', 'third')", [])).toEqual([
    { name: 'second' },
  ]);
  expect(await database.all('PRAGMA user_version', [])).toEqual([{ user_version: MIGRATIONS.length + 1 }]);
});

test('a library from a newer version is refused and left untouched', async () => {
  const shelf = await testLibrary();
  await shelf.importBook('Words.', 'a.txt');
  await shelf.ports.database.exec('PRAGMA user_version = 99');
  shelf.ports.database.close();
  const bytes = () => readFileSync(join(shelf.root, 'library.db'));
  const before = bytes();
  await expect(shelf.reopen()).rejects.toMatchObject({ code: 'newer-library' });
  const full = ({ files }) => ({ files: { ...files, freeBytes: async () => 0 } });
  await expect(shelf.reopen(full)).rejects.toMatchObject({ code: 'newer-library' });
  expect(bytes().equals(before)).toBe(true);
  expect(await shelf.ports.files.names('books')).toHaveLength(1);
});
