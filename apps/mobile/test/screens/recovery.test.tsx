import { cpSync, existsSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@jest/globals';
import { disk } from '../phone/fileSystem';
import { phone } from '../phone/phone';
import { sqlite } from '../phone/sqlite';
import { announced, control, doubleTap, eventually, hears, launch } from './device';

const STORED = join(__dirname, '../stored/format1/app');
const DATABASE = join(disk.root, 'app/SQLite/library.db');

const position = async () => (await control('Position')).props.accessibilityValue.text;

test('a database that is damaged under a playing book is rebuilt, and the book plays on', async () => {
  cpSync(join(STORED, 'books'), join(disk.root, 'app/books'), { recursive: true });
  cpSync(join(STORED, 'library.db'), DATABASE);
  await launch();
  await doubleTap('Narrated');
  await hears('Section 3, 52 percent');
  await doubleTap('Play');
  await eventually(() => expect(phone.audio.heard).not.toEqual([]));

  sqlite.connection.exec('PRAGMA wal_checkpoint(TRUNCATE); PRAGMA shrink_memory');
  truncateSync(DATABASE);
  writeFileSync(DATABASE, new Uint8Array(2 ** 18));
  await eventually(() => expect(announced()).toContain('The library is restored.'));
  expect(announced()).toEqual([
    'The library was damaged. 2 books are being restored. Your places and bookmarks are safe.',
    'The library is restored.',
  ]);
  expect(existsSync(`${DATABASE}.damaged`)).toBe(true);
  await doubleTap('Pause');
  expect(await position()).toMatch(/^Page 4, 3 minutes/);
  await doubleTap('More', 'Bookmarks', 'Für später');
  await hears('Page 2, Section 2, 1 minute 40 seconds');

  disk.freeBytes = 0;
  sqlite.connection.exec('PRAGMA query_only = ON');
  await doubleTap('Next');
  await eventually(() => expect(announced()).toContainEqual(expect.stringMatching(/^Not enough storage to save/)));
  await doubleTap('Bookmark');
  await hears('Not enough storage');
});
