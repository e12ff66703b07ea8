import { cpSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { killAtEveryStep } from '../../../tools/testing/kills';
import { temporaryFolder, testLibrary } from '../../../tools/testing/library';
import { marksIn, markUp } from '../../../tools/testing/marks';
import { keep, readKept } from '../src/records/recordFiles';
import { bookNamed, inFolder, shutDown, started, titlesIn } from './support';

const PAGE_BYTES = 4096;
const SERVICE = { id: 's', name: 'Town', url: 'https://a.invalid/', username: 'me', passwordRef: 'key' };

/** A library that has been shut down, with marks in each of its books. */
async function usedLibrary() {
  const shelf = await testLibrary();
  const { library, importFile, root } = shelf;
  await importFile(new Map([...inFolder('a', bookNamed('A')), ...inFolder('b', bookNamed('B'))]));
  await importFile(Array.from({ length: 30 }, (_, line) => `This is line ${line}.`).join('\n\n'), 'Notes.txt');
  await library.online.saveService({ ...SERVICE, lastStatus: 'ok', lastCheckedAt: 1 });
  const marks = {};
  for (const { id } of await library.listBooks()) marks[id] = await markUp(library, id);
  const list = (await library.listBooks()).map(({ id, title, percent }) => ({ id, title, percent }));
  const files = await shelf.ports.files.walk('books');
  await shutDown(shelf);

  return {
    root,
    list,
    /** Gives the folder of a copy, to which `harm` has been done. */
    copy(harm) {
      const folder = temporaryFolder();
      cpSync(root, join(folder, 'app'), { recursive: true });
      harm(join(folder, 'app/library.db'), join(folder, 'app/records/books'));
      return folder;
    },
    async expectWhole({ library, ports }) {
      for (const { id } of list) {
        // Damage inside an index is found as it is read. The app then opens the book again.
        const found = await marksIn(library, id).catch((error) => {
          expect(error.code).toBe('library-damaged');
          return marksIn(library, id);
        });
        expect(found).toEqual(marks[id]);
      }
      expect(await library.listBooks()).toMatchObject(list);
      expect(await library.online.services()).toMatchObject([SERVICE]);
      expect(await ports.files.walk('books')).toEqual(files);
    },
  };
}

const zero = (path, from, to) => writeFileSync(path, readFileSync(path).fill(0, from, to));

const HARMS = {
  removed: (path) => rmSync(path),
  emptied: (path) => truncateSync(path),
  halved: (path) => truncateSync(path, readFileSync(path).length >> 1),
  'zeroed at its head': (path) => zero(path, 0, 100),
  'zeroed whole': (path) => zero(path),
};

test.each(Object.keys(HARMS))(
  'with the database %s, every book comes back whole, and the listener is told',
  async (harm) => {
    const used = await usedLibrary();
    const shelf = await started(used.copy(HARMS[harm]));
    expect(shelf.notices).toEqual([
      { type: 'restoring', loss: 'damage', count: 3, unrecorded: 0 },
      { type: 'upkeep-ended', task: 'restore', failed: [] },
    ]);
    await used.expectWhole(shelf);
    expect(existsSync(join(shelf.root, 'library.db.damaged'))).toBe(!['removed', 'emptied'].includes(harm));
    await shutDown(shelf);
    expect((await started(join(shelf.root, '..'))).notices).toEqual([]);
    expect(readdirSync(shelf.root).filter((name) => name.includes('damaged'))).toEqual([]);
  },
);

test('with any one page of the database zeroed, the marks come back and every book can be deleted', async () => {
  const used = await usedLibrary();
  const pages = readFileSync(join(used.root, 'library.db')).length / PAGE_BYTES;
  let rebuilt = 0;
  for (let page = 0; page < pages; page++) {
    const shelf = await started(used.copy((path) => zero(path, page * PAGE_BYTES, (page + 1) * PAGE_BYTES)));
    await used.expectWhole(shelf);
    for (const { id } of used.list) await shelf.library.deleteBook(id);
    await shelf.library.upkeep.idle();
    expect([page, await titlesIn(shelf.library), await shelf.ports.files.names('books')]).toEqual([page, [], []]);
    rebuilt += Number(existsSync(join(shelf.root, 'library.db.damaged')));
    await shutDown(shelf);
  }
  expect(rebuilt).toBeGreaterThan(10);
}, 240_000);

test('damage that SQLite reads past without a word costs no marks', async () => {
  const used = await usedLibrary();
  const database = new DatabaseSync(join(used.root, 'library.db'));
  const pages = database
    .prepare(
      `SELECT pageno FROM dbstat JOIN sqlite_schema USING (name)
       WHERE tbl_name IN ('books', 'positions', 'bookmarks', 'bookSettings', 'onlineServices')`,
    )
    .all();
  database.close();
  expect(pages.length).toBeGreaterThan(10);
  for (const { pageno } of pages) {
    // A page's rows lie at its end.
    const shelf = await started(used.copy((path) => zero(path, pageno * PAGE_BYTES - 512, pageno * PAGE_BYTES)));
    await used.expectWhole(shelf);
    await shutDown(shelf);
  }
});

test.each(['marked', 'replaced'])('a book that was %s stays so when the database loses its log', async (change) => {
  const shelf = await testLibrary(() => ({ askToReplace: async () => 'replace' }));
  const { library, ports } = shelf;
  const { id } = await shelf.importBook(bookNamed('A'));
  const save = (name) => library.online.saveService({ ...SERVICE, id: name, lastStatus: 'ok', lastCheckedAt: 1 });
  await save('first');
  if (change === 'replaced') await markUp(library, id);
  await ports.database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
  await (change === 'replaced' ? shelf.importBook(bookNamed('A')) : markUp(library, id));
  await save('second');
  const marks = await marksIn(library, id);

  // An app is killed and never closed, so its latest changes are in the log alone.
  const folder = temporaryFolder();
  cpSync(shelf.root, join(folder, 'app'), { recursive: true });
  zero(join(folder, 'app/library.db-wal'), 0, 100);
  const again = await started(folder);
  expect([await titlesIn(again.library), await marksIn(again.library, id)]).toEqual([['A'], marks]);
  expect(await again.library.online.services()).toHaveLength(2);
  expect(again.notices[0]).toEqual({ type: 'restoring', loss: 'damage', count: 1, unrecorded: 0 });
});

test('a damaged record loses nothing, even along with the database', async () => {
  const used = await usedLibrary();
  const harms = fc.constantFrom(...Object.values(HARMS), (path) => {
    const bytes = readFileSync(path);
    writeFileSync(path, bytes.with(bytes.indexOf('"fileMs":') + 9, 0x39));
  });
  const property = fc.asyncProperty(fc.nat(5), harms, async (number, harm) => {
    const shelf = await started(
      used.copy((database, records) => {
        harm(join(records, readdirSync(records)[number]));
        rmSync(database);
      }),
    );
    await used.expectWhole(shelf);
    await shutDown(shelf);
  });
  await fc.assert(property, { seed: 13, numRuns: 12 });
});

test('records that have gone are written again from the database', async () => {
  const used = await usedLibrary();
  const folder = used.copy((_, records) => rmSync(join(records, '..'), { recursive: true }));
  await shutDown(await started(folder));
  rmSync(join(folder, 'app/library.db'));
  await used.expectWhole(await started(folder));
});

test('with no database and no records the books come back from their files, and no unknown file is removed', async () => {
  const used = await usedLibrary();
  const { library, notices, root } = await started(
    used.copy((database, records) => {
      for (const path of [database, records]) rmSync(path, { recursive: true });
      mkdirSync(join(records, '../../books/stray'));
      writeFileSync(join(records, '../../books/stray/photo.jpg'), 'x');
    }),
  );
  expect(notices[0]).toEqual({ type: 'restoring', loss: 'damage', count: 3, unrecorded: 3 });
  expect((await titlesIn(library)).sort()).toEqual(['A', 'B', 'Restored book']);
  for (const { id } of await library.listBooks()) expect((await library.openBook(id)).book.hasText).toBe(true);
  expect(existsSync(join(root, 'books/stray/photo.jpg'))).toBe(true);
});

test('a damaged library of a newer release is left untouched', async () => {
  const used = await usedLibrary();
  const folder = used.copy(() => {});
  const shelf = await started(folder);
  await shutDown(shelf);
  const path = `records/books/${used.list[0].id}`;
  await keep(shelf.ports.files, path, { ...(await readKept(shelf.ports.files, path)), format: 99 });
  HARMS.halved(join(shelf.root, 'library.db'));
  const before = readFileSync(join(shelf.root, 'library.db'));
  await expect(started(folder)).rejects.toMatchObject({ code: 'newer-library' });
  expect(readFileSync(join(shelf.root, 'library.db')).equals(before)).toBe(true);
});

test('a kill at any step of a rebuild loses nothing', async () => {
  const used = await usedLibrary();
  const check = async (folder) => used.expectWhole(await started(folder));
  expect(await killAtEveryStep(join(used.copy(HARMS.halved), 'app'), { check })).toBeGreaterThan(30);
}, 240_000);

test('a kill at any step of writing a record leaves it whole, also if one copy was damaged before', async () => {
  const used = await usedLibrary();
  const { id } = used.list[0];
  const kills = await killAtEveryStep(used.root, {
    async task({ library, root }) {
      truncateSync(join(root, `records/books/${id}.2.txt`), 9);
      await library.bookmarks.add(id, (await library.openBook(id)).place.position, 'New');
    },
    async check(folder, killed) {
      rmSync(join(folder, 'app/library.db'));
      const { labels } = await marksIn((await started(folder)).library, id);
      expect(labels.filter((label) => label !== 'New')).toHaveLength(4);
      if (!killed) expect(labels).toContain('New');
    },
  });
  expect(kills).toBeGreaterThan(2);
});

test('a kill at any step of a deletion leaves the book whole or gone, and its neighbour whole', async () => {
  const used = await usedLibrary();
  const [a, b] = ['A', 'B'].map((name) => used.list.find(({ title }) => title === name).id);
  await killAtEveryStep(used.root, {
    task: ({ library }) => library.deleteBook(a),
    async check(folder) {
      const shelf = await started(folder);
      if ((await titlesIn(shelf.library)).includes('A')) return used.expectWhole(shelf);
      expect((await shelf.leftovers()).filter((path) => path.includes('/a/') || path.includes(a))).toEqual([]);
      expect((await marksIn(shelf.library, b)).labels).toHaveLength(4);
    },
  });
}, 120_000);

test('after a kill in mid-import the next start says so, once', async () => {
  const stuck = Promise.withResolvers();
  const shelf = await testLibrary(() => ({ openArchive: () => new Promise(stuck.resolve) }));
  void shelf.importFile(bookNamed('A'), 'Long book.zip');
  await stuck.promise;
  for (const notices of [[{ type: 'import-cut-short', fileName: 'Long book.zip' }], []]) {
    const again = await shelf.reopen();
    await again.library.upkeep.idle();
    expect([again.notices, await again.leftovers()]).toEqual([notices, []]);
  }
});
