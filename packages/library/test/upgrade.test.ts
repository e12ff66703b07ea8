import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { join } from 'node:path';
import { readBook } from '@daisy-player/formats';
import { expect, test, vi } from 'vitest';
import { filesOf } from '../../../tools/testing/books';
import { killAtEveryStep } from '../../../tools/testing/kills';
import { temporaryFolder, testLibrary } from '../../../tools/testing/library';
import { marksIn, markUp } from '../../../tools/testing/marks';
import { readKept } from '../src/records/recordFiles';
import { LATER, PLAN, shutDown, started } from './support';

const FORMAT_1 = join(import.meta.dirname, '../../../apps/mobile/test/stored/format1/app');

async function expectFormat1({ library }) {
  const [narrated, notes] = await library.listBooks();
  expect([narrated, notes]).toMatchObject([
    { title: 'Narrated', identifier: 'Narrated', onlineContentId: 'loan-1' },
    { title: 'notes' },
  ]);
  expect(await marksIn(library, narrated.id)).toMatchObject({
    labels: ['Für später'],
    places: [
      ['Theninbutopenedpaperwasn’twasn', ['a3.mp3', 10_000]],
      ['Thenexamplealthoughitfromwasn’', ['a1.mp3', 30_000]],
      ['Thenquietlywinterpaperonejourn', ['a2.mp3', 10_000]],
    ],
    settings: { audioSpeed: 1.75, audioUnit: 'page', textUnit: 'page' },
  });
  expect(await marksIn(library, notes.id)).toMatchObject({
    places: [['Thethirdsentence.Thelastsenten', undefined]],
    settings: { voiceId: 'de-local' },
  });
  expect(await library.online.services()).toMatchObject([{ name: 'Town library', username: 'patron' }]);
}

test.each([
  ['this reader', undefined],
  ['a later one', LATER],
])('storage format 1 is whole under %s, and from then on outlasts its database', async (_, reader) => {
  const folder = temporaryFolder();
  cpSync(FORMAT_1, join(folder, 'app'), { recursive: true });
  for (let start = 0; start < 2; start++) {
    const shelf = await started(folder, () => ({ reader }));
    await expectFormat1(shelf);
    const [{ loan }] = await shelf.library.listBooks();
    expect(loan).toEqual({ address: 'https://library.invalid/service', account: 'patron', contentId: 'loan-1' });
    await shutDown(shelf);
    rmSync(join(shelf.root, 'library.db'));
  }
});

test('a damaged index in format 1, which has no records, costs no marks', async () => {
  const folder = temporaryFolder();
  cpSync(FORMAT_1, join(folder, 'app'), { recursive: true });
  const path = join(folder, 'app/library.db');
  const database = new DatabaseSync(path);
  const { rootpage } = database.prepare("SELECT rootpage FROM sqlite_schema WHERE name = 'segments'").get();
  database.close();
  writeFileSync(path, readFileSync(path).fill(0, (rootpage - 1) * 4096, rootpage * 4096));
  const shelf = await started(folder);
  expect(shelf.notices[0]).toEqual({ type: 'restoring', loss: 'damage', count: 2, unrecorded: 0 });
  await expectFormat1(shelf);
});

test.each([true, false])(
  'with no room to upgrade the indexes, the database goes only if records fit: %s',
  async (fit) => {
    const folder = temporaryFolder();
    cpSync(FORMAT_1, join(folder, 'app'), { recursive: true });
    const full = () => Promise.reject(new Error('database or disk is full'));
    let opened;
    const cramped = ({ database, files }) => {
      opened = database;
      const isOld = async () => (await database.all('SELECT 1 FROM clips', [])).length > 0;
      const exec = async (sql) => (sql.includes('ALTER TABLE clips') && (await isOld()) ? full() : database.exec(sql));
      return {
        database: { ...database, exec },
        files: fit ? files : { ...files, write: full },
      };
    };
    if (!fit) {
      await expect(started(folder, cramped)).rejects.toMatchObject({ code: 'no-storage' });
      opened.close();
    }
    const shelf = await started(folder, fit ? cramped : undefined);
    expect(shelf.notices.some(({ loss }) => loss === 'no-room')).toBe(fit);
    await expectFormat1(shelf);
  },
);

test('a kill at any step of the upgrade from format 1 loses nothing', async () => {
  const check = async (folder) => expectFormat1(await started(folder));
  expect(await killAtEveryStep(FORMAT_1, { check })).toBeGreaterThan(20);
}, 240_000);

test.each(['its next opening', 'the next start'])(
  'a book plays and saves in its old index meanwhile, and takes the new one at %s',
  async (moment) => {
    const first = await testLibrary();
    const { id } = await first.importBook(filesOf(PLAN));
    const gate = Promise.withResolvers();
    const slow = { ...LATER, readBook: vi.fn((...args) => gate.promise.then(() => LATER.readBook(...args))) };
    let shelf = await first.reopen(() => ({ reader: slow }));
    const old = await shelf.library.openBook(id);
    const marks = await markUp(shelf.library, id);
    gate.resolve();
    await shelf.library.upkeep.idle();
    expect(shelf.notices[0]).toEqual({ type: 'index-ready', bookId: id });
    expect(await old.index.clipsFrom(0, -1)).toHaveLength(80);

    if (moment === 'the next start') shelf = await shelf.reopen(() => ({ reader: slow }));
    await shelf.library.upkeep.idle();
    expect(await (await shelf.library.openBook(id)).index.clipsFrom(0, -1)).toHaveLength(81);
    expect(await marksIn(shelf.library, id)).toEqual(marks);
    expect(slow.readBook).toHaveBeenCalledOnce();
  },
);

test('a re-index that fails is told once, and tried again only by the next reader', async () => {
  let shelf = await testLibrary();
  await shelf.importBook(filesOf(PLAN));
  const failing = { version: 98, readBook: vi.fn(() => Promise.reject(new Error('A bug'))) };
  const told = [];
  for (const reader of [failing, failing, { version: 99, readBook }]) {
    shelf = await shelf.reopen(() => ({ reader }));
    await shelf.library.upkeep.idle();
    await shelf.library.openBook((await shelf.library.listBooks())[0].id);
    told.push(shelf.notices.map(({ failed }) => failed));
  }
  expect(told).toEqual([[[PLAN.title]], [], [[]]]);
  expect(failing.readBook).toHaveBeenCalledOnce();
});

test('the record follows a playing book each minute, and a jump once it has settled', async ({ onTestFinished }) => {
  const { library, importBook, ports } = await testLibrary();
  const { id } = await importBook(filesOf(PLAN));
  const { index, place, savePlace } = await library.openBook(id);
  const clips = await index.clipsFrom(0, -1);
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const recorded = async () => (await readKept(ports.files, `records/books/${id}`)).place?.percent;
  async function reach(number) {
    await savePlace({ ...place, position: clips[number] });
    vi.advanceTimersByTime(5000);
  }
  for (let number = 1; number <= 12; number++) await reach(number);
  expect(await recorded()).toBe(undefined);
  await reach(13);
  await vi.waitFor(async () => expect(await recorded()).toBe((100 * 13) / 80));
  await reach(60);
  await vi.waitFor(async () => expect(await recorded()).toBe(75));
});
