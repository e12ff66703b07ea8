import { movedTo, positionOf } from '@daisy-player/book';
import { expect, onTestFinished, test, vi } from 'vitest';
import { filesOf } from '../../../tools/testing/books';
import { testLibrary } from '../../../tools/testing/library';
import { meaningOf } from '../../../tools/testing/marks';
import { LATER, PLAN, TEXT_ONLY } from './support';

test.each([
  ['dual', PLAN],
  ['text', TEXT_ONLY],
])('indexed again by a changed reader, a %s book keeps its place and bookmarks at the same words', async (_, plan) => {
  const shelf = await testLibrary();
  const { id, hasAudio } = await shelf.importBook(filesOf(plan));
  const before = await shelf.library.openBook(id);
  const segments = await before.index.segmentsFrom(0, -1);
  const positions = segments
    .slice(4)
    .map((segment) => movedTo(segment, hasAudio ? { bookMs: segment.bookMs + 1234 } : {}));
  for (const position of positions) await shelf.library.bookmarks.add(id, position, 'Mark');
  await before.savePlace({ position: positions[40], mode: 'text', recentPlaces: [positions[7]] });
  const expected = await meaningOf(before, [...positions, positions[40], positions[7]]);

  const { library } = await shelf.reopen(() => ({ reader: LATER }));
  await library.upkeep.idle();
  const after = await library.openBook(id);
  expect((await after.index.segmentsFrom(0, -1)).length).toBeGreaterThan(segments.length + 20);
  expect(after.place.position.bookChar).not.toBe(positions[40].bookChar);
  expect(
    await meaningOf(after, [...(await library.bookmarks.list(id)), after.place.position, ...after.place.recentPlaces]),
  ).toEqual(expected);
  expect(after.place.mode).toBe('text');
});

test('a book that a later reader cannot read still opens as it was', async () => {
  const shelf = await testLibrary();
  const { id } = await shelf.importBook(filesOf(PLAN));
  const { library } = await shelf.reopen(() => ({
    reader: { version: 99, readBook: () => Promise.reject(new Error('A bug')) },
  }));
  await library.upkeep.idle();
  expect(await (await library.openBook(id)).index.headings()).toHaveLength(4);
});

test('bookmarks are in book order, books in order of use, and a deletion takes all that is theirs', async () => {
  const { library, importBook, leftovers } = await testLibrary();
  const [first, second] = [await importBook(filesOf(PLAN)), await importBook('Words.', 'b.txt')];
  vi.useFakeTimers({ toFake: ['Date'], now: second.importedAt + 1 });
  onTestFinished(vi.useRealTimers);
  const { index, savePlace, place } = await library.openBook(first.id);
  await library.markOpened(first.id);
  expect((await library.listBooks()).map(({ id }) => id)).toEqual([first.id, second.id]);

  const pages = await index.pages();
  await library.bookmarks.add(first.id, pages[4], "Late'); DROP TABLE books; --");
  await library.bookmarks.add(first.id, place.position, 'Early');
  expect(await library.bookmarks.list(first.id)).toMatchObject([{ label: 'Early' }, positionOf(pages[4])]);
  await savePlace({ ...place, position: positionOf(pages[1]) });
  await library.saveBookSettings(first.id, { audioSpeed: 2 });
  await library.saveBookSettings(first.id, { textUnit: 'page' });
  expect(await library.bookSettings(first.id)).toEqual({
    voiceId: null,
    audioSpeed: 2,
    heldSpeed: null,
    audioUnit: null,
    textUnit: 'page',
  });
  for (const { id } of [first, second]) await library.deleteBook(id);
  expect(await leftovers()).toEqual([]);
});

test('a book that is being returned comes back after a failed call or a kill', async () => {
  const shelf = await testLibrary();
  const { library } = shelf;
  const { id } = await shelf.importBook(filesOf(PLAN));
  await expect(library.returnBooks([id], () => Promise.reject(new Error('Offline')))).rejects.toThrow('Offline');
  expect(await library.listBooks()).toHaveLength(1);
  void library.returnBooks([id], () => new Promise(() => {}));
  expect(await library.listBooks()).toEqual([]);
  const restarted = await shelf.reopen();
  expect(await restarted.library.details(id)).toMatchObject({ filesGone: false });
  await restarted.library.returnBooks([id], async () => {});
  expect(await restarted.leftovers()).toEqual([]);
});

test('no query of opening, jumping, saving or listing scans or sorts a table', async () => {
  const queries = new Map();
  const noting = ({ database }) => ({
    database: { ...database, all: (sql, values) => (queries.set(sql, values), database.all(sql, values)) },
  });
  const { library, importBook, ports } = await testLibrary(noting);
  const { id } = await importBook(filesOf(PLAN));
  queries.clear();
  const { index, savePlace, place } = await library.openBook(id);
  for (const search of ['bookMs', 'bookChar'].flatMap((axis) =>
    ['after', 'atOrBefore'].map((side) => ({ axis, side, at: 9 })),
  )) {
    await Promise.all([index.nearestHeadings(search, 2), index.nearestPages(search)]);
    await Promise.all([index.nearestParagraphs(search), index.spansIn(search.axis, 9, 10)]);
  }
  await Promise.all([
    index.spanKinds(),
    index.noteOf({ order: 0, noteName: 'n', startChar: 1, endChar: 2 }),
    index.pagesByKey('2'),
    savePlace(place),
    library.listBooks(12),
  ]);
  const steps = await Promise.all(
    [...queries].map(([sql, values]) => ports.database.all(`EXPLAIN QUERY PLAN ${sql}`, values)),
  );
  const slow = steps
    .flat()
    .map(({ detail }) => detail)
    .filter((detail) => /SCAN|TEMP|\(indexId=\?\)/.test(detail))
    // These are short lists in the query itself.
    .filter((detail) => !/VALUES CLAUSE|json_each/.test(detail));
  expect(slow).toEqual(['SCAN books USING INDEX booksByUse']);
});
