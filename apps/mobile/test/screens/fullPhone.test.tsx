import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@jest/globals';
import { disk } from '../phone/fileSystem';
import { phone } from '../phone/phone';
import { announced, chooseAction, doubleTap, eventually, hears, launch } from './device';

const STORED = join(__dirname, '../stored/format1/app');
const DATABASE = join(disk.root, 'app/SQLite/library.db');
const CLIPS_PAGE = 6;

test('with no room for a new database, a damaged library still starts, deletes and plays', async () => {
  cpSync(join(STORED, 'books'), join(disk.root, 'app/books'), { recursive: true });
  cpSync(join(STORED, 'library.db'), DATABASE);
  writeFileSync(DATABASE, readFileSync(DATABASE).fill(0, (CLIPS_PAGE - 1) * 4096, CLIPS_PAGE * 4096));
  disk.freeBytes = 0;
  await launch();
  await eventually(() => expect(announced()).toContainEqual(expect.stringMatching(/Delete a book to make room/)));

  await chooseAction('notes', 'Delete');
  await doubleTap('Delete');
  await hears('Deleted notes');
  await doubleTap('Narrated', 'Play');
  await eventually(() => expect(phone.audio.heard[0]).toMatchObject({ file: 'a3.mp3', fromMs: 10_000 }));
  expect(readdirSync(join(disk.root, 'app/books'))).toHaveLength(1);
  await doubleTap('Bookmark');
  await hears('Not enough storage');
});
