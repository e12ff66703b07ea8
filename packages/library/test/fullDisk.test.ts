import { spawnSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { killAtEveryStep } from '../../../tools/testing/kills';
import { temporaryFolder, testLibrary } from '../../../tools/testing/library';
import { marksIn, markUp } from '../../../tools/testing/marks';
import { expectFormat1, FORMAT_1, inFormat1 } from './format1';
import { bookNamed, shutDown, started, titlesIn } from './support';

const NO_STORAGE = { code: 'no-storage' };
const LONG_LABEL = 'Too much for a page. '.repeat(1000);
const DISK_BYTES = 48 * 2 ** 20;

/** Ports that take no new bytes, until a book's folder is removed. SQLite's limit on pages does that for the database. */
function asIfFull({ database, files }) {
  let [full, inMemory] = [true, false];
  const limit = () => database.exec(`PRAGMA max_page_count = ${full && !inMemory ? 1 : 2 ** 30}`).catch(() => {});
  return {
    database: {
      ...database,
      exec: (sql) => limit().then(() => database.exec(sql)),
      all: (sql, parameters) => limit().then(() => database.all(sql, parameters)),
      reopen(old) {
        inMemory = old === 'memory';
        return database.reopen(old);
      },
    },
    files: {
      ...files,
      freeBytes: async () => (full ? 0 : 2 ** 20),
      write: (path, text) => (full && text ? Promise.reject(new Error('ENOSPC')) : files.write(path, text)),
      remove(path) {
        full &&= !path.startsWith('books/');
        return files.remove(path);
      },
    },
  };
}

/** A small disk of its own where this user may mount one, and else a stand-in. */
function smallDisk() {
  const folder = temporaryFolder();
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', folder]).status === 0;
  if (mounted) onTestFinished(() => void spawnSync('umount', ['--lazy', folder]));
  const filler = join(folder, 'filler');
  return {
    folder,
    startFull() {
      if (mounted) expect(() => writeFileSync(filler, new Uint8Array(DISK_BYTES))).toThrow('ENOSPC');
      return started(folder, mounted ? undefined : asIfFull);
    },
    startWithRoom() {
      rmSync(filler, { force: true });
      return started(folder);
    },
  };
}

test('on a full disk the library starts, plays and deletes, and a failed write names storage', async () => {
  const disk = smallDisk();
  const first = await testLibrary(undefined, disk.folder);
  const kept = await first.importBook(bookNamed('Kept'));
  const large = await first.importBook(bookNamed('Large').set('cover.jpg', new Uint8Array(2 ** 20)));
  const marks = await markUp(first.library, kept.id);
  const file = await first.incoming(bookNamed('New'));
  await shutDown(first);

  const shelf = await disk.startFull();
  const { library } = shelf;
  await library.markOpened(kept.id);
  expect(await marksIn(library, kept.id)).toEqual(marks);
  const { position } = (await library.openBook(kept.id)).place;
  await expect(library.bookmarks.add(kept.id, position, LONG_LABEL)).rejects.toMatchObject(NO_STORAGE);
  await expect(library.saveBookSettings(kept.id, { voiceId: LONG_LABEL })).rejects.toMatchObject(NO_STORAGE);
  expect((await library.imports.add([file]))[0].error.code).toBe('no-storage');

  await library.deleteBook(large.id);
  expect(await titlesIn(library)).toEqual(['Kept']);
  expect(await shelf.ports.files.names('books')).toHaveLength(1);
  await library.bookmarks.add(kept.id, position, 'Room again');
  await shutDown(shelf);

  const again = await started(disk.folder);
  expect(await titlesIn(again.library)).toEqual(['Kept']);
  expect(await again.library.bookmarks.list(kept.id)).toHaveLength(5);
  await shutDown(again);
});

const AFTER_AN_UPGRADE = {
  'is gone': (path) => rmSync(path),
  'is damaged': (path) => writeFileSync(path, readFileSync(path).fill(0, 0, 100)),
};

test.each(['is in format 1', ...Object.keys(AFTER_AN_UPGRADE)])(
  'on a full disk whose database %s, the library starts and plays, and a deletion makes room',
  async (state) => {
    const disk = smallDisk();
    const root = join(inFormat1(disk.folder), 'app');
    writeFileSync(join(root, 'books/ad71b39f-974f-41a8-98db-962e51f4d64c/picture.jpg'), new Uint8Array(2 ** 20));
    if (state in AFTER_AN_UPGRADE) {
      await shutDown(await started(disk.folder));
      AFTER_AN_UPGRADE[state](join(root, 'library.db'));
    }
    await shutDown(await disk.startFull());

    const shelf = await disk.startFull();
    const { library } = shelf;
    expect(shelf.notices.at(-1)).toEqual({ type: 'no-room' });
    const [narrated, notes] = await library.listBooks();
    const { position, recentPlaces } = (await library.openBook(narrated.id)).place;
    await expectFormat1(shelf);
    await expect(library.saveBookSettings(narrated.id, { voiceId: LONG_LABEL })).rejects.toMatchObject(NO_STORAGE);
    await expect(library.bookmarks.add(narrated.id, position, LONG_LABEL)).rejects.toMatchObject(NO_STORAGE);
    await expect(library.writeRecords()).rejects.toMatchObject(NO_STORAGE);

    await library.deleteBook(notes.id);
    await library.bookmarks.add(narrated.id, recentPlaces[0], 'Room again');
    const marks = await marksIn(library, narrated.id);
    await shutDown(shelf);

    for (const start of [disk.startFull, disk.startWithRoom]) {
      const again = await start();
      expect([await titlesIn(again.library), await marksIn(again.library, narrated.id)]).toEqual([['Narrated'], marks]);
      expect(await again.library.online.services()).toHaveLength(1);
      await shutDown(again);
    }
  },
);

test('with room for the records but not for an upgrade, the old database makes way, also across kills', async () => {
  const cramped = ({ database }) => {
    const isOld = async () => (await database.all('SELECT 1 FROM clips', [])).length > 0;
    async function exec(sql) {
      if (sql.includes('ALTER TABLE clips') && (await isOld())) throw new Error('database or disk is full');
      return database.exec(sql);
    }
    return { database: { ...database, exec } };
  };
  const shelf = await started(inFormat1(), cramped);
  expect(shelf.notices[0]).toEqual({ type: 'restoring', loss: 'no-room', count: 2, unrecorded: 0 });
  const check = async (folder) => expectFormat1(await started(folder, cramped));
  expect(await killAtEveryStep(FORMAT_1, { adapt: cramped, check })).toBeGreaterThan(20);
}, 240_000);
