import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { readBook } from '@daisy-player/formats';
import { expect, test } from 'vitest';
import { writeDaisy3 } from '../../../tools/daisy/daisy3';
import { filesOf } from '../../../tools/testing/books';
import { killAtEveryStep } from '../../../tools/testing/kills';
import { testLibrary } from '../../../tools/testing/library';
import { marksIn, markUp } from '../../../tools/testing/marks';
import { bookNamed, inFolder, PLAN, shutDown, started, TEXT_ONLY, titlesIn } from './support';

/** A library that notes each question, and answers Replace unless `answers` has another. */
async function asking(...answers) {
  const asked = [];
  const shelf = await testLibrary(() => ({
    confirmCopy: async () => asked.push('copy?') > 0,
    askToReplace: async (books) => (asked.push(books.map(({ title }) => title).join()), answers.shift() ?? 'replace'),
  }));
  return { ...shelf, asked };
}

const without = (files, ...names) => new Map([...files].filter(([name]) => !names.includes(name)));

test('the same book from another file replaces the old one, and keeps all that the listener left in it', async () => {
  const { library, importBook, importFile, asked, ports, notices } = await asking();
  const { id } = await importBook(new Map(inFolder('first', bookNamed('Book'))));
  const marks = await markUp(library, id);
  const before = await library.openBook(id);
  const job = await importFile(new Map(inFolder('second/try', bookNamed('Book'))), 'again.zip');
  expect(job).toMatchObject({
    books: [{ id, title: 'Book', fileName: 'again.zip' }],
    kept: { places: 1, bookmarks: 4 },
  });
  expect([asked, notices]).toEqual([['Book'], [{ type: 'replaced', bookId: id }]]);
  await before.savePlace({ ...before.place, position: before.place.recentPlaces[0] });
  expect(await marksIn(library, id)).toEqual(marks);
  expect(await ports.files.names('books')).toHaveLength(1);
});

test('the listener can take a copy in its place, or neither', async () => {
  const { library, importFile, ports } = await asking('copy', 'skip');
  for (const name of ['a.zip', 'b.zip']) await importFile(bookNamed('Book'), name);
  expect((await importFile(bookNamed('Book'), 'c.zip')).error.code).toBe('duplicate');
  expect(await titlesIn(library)).toEqual(['Book (2)', 'Book']);
  expect(await ports.files.names('books')).toHaveLength(2);
});

test.each([
  ['all its files', ''],
  ['one audio file', 'a2.mp3'],
])('a book that has lost %s is mended by the same file', async (_, lost) => {
  const { library, importBook, asked, root } = await asking();
  const { id, folderPath } = await importBook(bookNamed('Book'), 'a.zip');
  const marks = await markUp(library, id);
  rmSync(join(root, folderPath, lost), { recursive: true });
  expect((await importBook(bookNamed('Book'), 'a.zip')).id).toBe(id);
  expect([asked, await marksIn(library, id)]).toEqual([['Book'], marks]);
});

test('the same file mends a book whose files are gone, though a later reader finds another title and less text', async () => {
  const first = await testLibrary();
  const { id, folderPath } = await first.importBook(bookNamed('Book'), 'a.zip');
  await markUp(first.library, id);
  rmSync(join(first.root, folderPath), { recursive: true });
  const later = bookNamed('Book: a novel', {}, { ...PLAN, fullText: false });
  const read = async (path) => new TextEncoder().encode(later.get(path));
  const reader = { version: 99, readBook: (source, ...rest) => readBook({ ...source, read }, ...rest) };
  const { importFile } = await first.reopen(() => ({ reader, askToReplace: async () => 'replace' }));
  expect(await importFile(bookNamed('Book'), 'a.zip')).toMatchObject({ books: [{ id }], kept: { bookmarks: 4 } });
});

test('marks reach the same words in another edition, whose files have other names', async () => {
  const { library, importBook } = await asking();
  const { id } = await importBook(bookNamed('Book', {}, TEXT_ONLY));
  const marks = await markUp(library, id);
  const foreword = [{ ...PLAN.sections[1][0], text: 'A foreword that the first edition did not have' }];
  await importBook(filesOf({ ...PLAN, title: 'Book', sections: [foreword, ...PLAN.sections] }, writeDaisy3));
  const { places, mode } = await marksIn(library, id);
  expect([await titlesIn(library), mode]).toEqual([['Book'], 'text']);
  expect(places.map(([words]) => words)).toEqual(marks.places.map(([words]) => words));
});

test.each([
  ['a text edition of a recording', bookNamed('Book'), bookNamed('Book', {}, TEXT_ONLY)],
  [
    'a recording of a text edition',
    bookNamed('Book', {}, TEXT_ONLY),
    bookNamed('Book', {}, { ...PLAN, fullText: false }),
  ],
  ['a file that lacks some audio', bookNamed('Book'), without(bookNamed('Book'), 'a2.mp3')],
  ['a file that lacks other audio', without(bookNamed('Book'), 'a1.mp3'), without(bookNamed('Book'), 'a2.mp3')],
  ['a file that lacks another section', without(bookNamed('Book'), 's1.smil'), without(bookNamed('Book'), 's2.smil')],
  ['an abridgement', bookNamed('Book'), bookNamed('Book', {}, { ...PLAN, sections: PLAN.sections.slice(0, 2) })],
])('%s goes beside it, with no question', async (_, first, second) => {
  const { library, importBook, asked } = await asking();
  for (const content of [first, second]) await importBook(content);
  expect([asked, await titlesIn(library)]).toEqual([[], ['Book (2)', 'Book']]);
});

test('a whole file replaces one that lacked a part', async () => {
  const { library, importBook } = await asking();
  await importBook(without(bookNamed('Book'), 'a2.mp3'));
  await importBook(bookNamed('Book'));
  expect(await library.listBooks()).toMatchObject([{ title: 'Book', warnings: [] }]);
});

test('issues of a newspaper are different books, named by date, and so are books with no identifier', async () => {
  const { library, importBook, asked } = await asking();
  for (const day of [1, 2, 3]) await importBook(bookNamed('News', { 'dc:date': `2024-03-0${day}` }));
  for (const name of ['a.zip', 'b.zip']) await importBook(bookNamed('Plain', { 'dc:identifier': 'Unknown' }), name);
  expect(asked).toEqual([]);
  expect(await titlesIn(library)).toEqual([
    'Plain (2)',
    'Plain',
    'News, 2024-03-03',
    'News, 2024-03-02',
    'News, 2024-03-01',
  ]);
});

test('getting back one book of a ZIP does not double the other', async () => {
  const { library, importFile, asked, leftovers } = await asking();
  const both = new Map([...inFolder('a', bookNamed('A')), ...inFolder('b', bookNamed('B'))]);
  const { books } = await importFile(both, 'two.zip');
  await library.deleteBook(books.find(({ title }) => title === 'A').id);
  expect(await importFile(both, 'two.zip')).toMatchObject({ books: [{ title: 'A' }], error: { code: 'duplicate' } });
  expect([asked, await titlesIn(library)]).toEqual([[], ['A', 'B']]);
  expect((await leftovers()).filter((path) => path.endsWith('ncc.html'))).toHaveLength(2);
  await importFile(both, 'two.zip');
  expect(asked).toEqual(['copy?']);
});

test('deleting one book of a ZIP leaves the audio that the other plays from its folder', async () => {
  const { library, importFile, ports } = await asking();
  const borrower = [...bookNamed('B')]
    .filter(([name]) => !name.endsWith('.mp3'))
    .map(([name, text]) => [name, text.replace(/a\d\.mp3/g, '../a/$&')]);
  const { books } = await importFile(new Map([...inFolder('a', bookNamed('A')), ...inFolder('b', borrower)]));
  const [a, b] = ['A', 'B'].map((name) => books.find(({ title }) => title === name));
  expect(b).toMatchObject({ hasAudio: true, warnings: [] });
  await library.deleteBook(a.id);
  expect((await ports.files.names(`${a.folderPath}/a`)).sort()).toEqual(['a1.mp3', 'a2.mp3', 'a3.mp3', 'a4.mp3']);
});

test('a loan that is borrowed again has its marks back, and a deleted book has not', async () => {
  const { library, incoming, leftovers } = await asking();
  async function borrow(serviceId, identifier) {
    const service = { name: 'Town', url: 'https://a.invalid/', username: 'me', passwordRef: 'key', lastStatus: 'ok' };
    await library.online.saveService({ ...service, id: serviceId, lastCheckedAt: null });
    const file = await incoming(bookNamed('Book', { 'dc:identifier': identifier }));
    const loan = { address: service.url, account: service.username, contentId: '7' };
    const [job] = await library.imports.add([{ ...file, source: 'online', online: { serviceId, loan } }]);
    await library.online.removeService(serviceId);
    return job;
  }
  const [first] = (await borrow('one', 'stamped for loan 1')).books;
  expect(first.loan).toEqual({ address: 'https://a.invalid/', account: 'me', contentId: '7' });
  const marks = await markUp(library, first.id);
  await library.returnBooks([first.id], async () => {});
  expect((await leftovers()).filter((path) => !path.startsWith('records/returned/'))).toEqual([]);

  const { books, kept } = await borrow('two', 'stamped for loan 2');
  expect([kept, await marksIn(library, books[0].id)]).toEqual([{ places: 1, bookmarks: 4 }, marks]);
  await library.deleteBook(books[0].id);
  expect(await leftovers()).toEqual([]);
});

test('volumes that have not been opened are listed in order, and each finds the next of its own set', async () => {
  const { library, importBook } = await asking();
  const volume = (title, number) => importBook(bookNamed(title, { 'ncc:setInfo': `${number} of 3` }));
  const [first, third, second] = [await volume('Set', 1), await volume('Set', 3), await volume('Set', 2)];
  await volume('Other', 2);
  expect(await titlesIn(library)).toEqual(['Other, volume 2 of 3', ...[1, 2, 3].map((n) => `Set, volume ${n} of 3`)]);
  expect((await library.findVolume(first.id, 2)).id).toBe(second.id);
  await library.deleteBook(third.id);
  expect(await library.findVolume(second.id, 3)).toBe(null);
});

test.each(['kept', 'lost'])(
  'a kill at any step of Replace leaves one whole book, with the database %s',
  async (database) => {
    const shelf = await testLibrary();
    const { id } = await shelf.importBook(bookNamed('Book'));
    const marks = await markUp(shelf.library, id);
    await shutDown(shelf);
    const files = new Set();
    await killAtEveryStep(shelf.root, {
      adapt: () => ({ askToReplace: async () => 'replace' }),
      task: ({ importBook }) => importBook(new Map(inFolder('new', bookNamed('Book'))), 'new.zip'),
      async check(folder) {
        if (database === 'lost') rmSync(join(folder, 'app/library.db'));
        const { library, leftovers } = await started(folder);
        const [book, ...others] = await library.listBooks();
        expect([others, await marksIn(library, id)]).toEqual([[], marks]);
        expect((await leftovers()).filter((path) => path.startsWith('books/'))).toHaveLength(bookNamed('Book').size);
        files.add(book.fileName);
        await library.deleteBook(id);
        expect(await leftovers()).toEqual([]);
      },
    });
    expect([...files]).toEqual(['book1.zip', 'new.zip']);
  },
  240_000,
);
