import { LIMITS } from '@daisy-player/book';
import { expect, test } from 'vitest';
import { zipFiles } from '../../../tools/daisy/zip';
import { testLibrary } from '../../../tools/testing/library';
import { bookNamed } from './support';

const zipOf = (files) => zipFiles(new Map(Object.entries(files)));

test('each ZIP inside a ZIP gives its book, and a broken one is named and leaves nothing', async () => {
  const { library, importFile, leftovers } = await testLibrary();
  const [a, b] = [await zipFiles(bookNamed('A')), await zipFiles(bookNamed('B'))];
  const job = await importFile(new Map(Object.entries({ 'order/a.zip': a, 'B.ZIP': b, 'cut.zip': b.slice(0, 900) })));
  expect([job.books.map(({ title }) => title).sort(), job.error.code]).toEqual([['A', 'B'], 'damaged']);
  expect((await leftovers()).filter((path) => /\.zip$|cut/i.test(path))).toEqual([]);

  await library.deleteBook(job.books.find(({ title }) => title === 'A').id);
  expect((await leftovers()).filter((path) => path.endsWith('ncc.html'))).toEqual([expect.stringContaining('B.ZIP')]);
});

test('archives are opened one level down and no further', async () => {
  const { importFile, leftovers } = await testLibrary();
  const inner = await zipOf({ 'book.zip': await zipFiles(bookNamed('A')) });
  expect((await importFile(new Map([['inner.zip', inner]]))).error.code).toBe('unsupported');
  expect(await leftovers()).toEqual([]);
});

test('the archives inside one share its limits', async () => {
  const { importFile } = await testLibrary(({ files, openArchive }) => ({
    files: { ...files, freeBytes: async () => 2 ** 50 },
    async openArchive(path) {
      const archive = await openArchive(path);
      const large = { path: 'large.mp3', size: 0.6 * LIMITS.archiveBytes, encrypted: false };
      return path.endsWith('.zip') ? { ...archive, entries: [...archive.entries, large] } : archive;
    },
  }));
  const book = await zipFiles(bookNamed('A'));
  const job = await importFile(new Map(Object.entries({ 'a.zip': book, 'b.zip': book })));
  expect([job.books.length, job.error.limit]).toEqual([1, 'archiveBytes']);
});

test('an archive that states too many files is refused before it is listed', async () => {
  const { importFile } = await testLibrary(() => ({ openArchive: () => Promise.reject(new Error('Listed')) }));
  const zip = Buffer.alloc(200);
  zip.write('PK\x03\x04');
  zip.write('PK\x06\x06', 102);
  zip.writeUInt32LE(LIMITS.archiveEntries + 1, 102 + 32);
  zip.write('PK\x06\x07', 102 + 56);
  expect((await importFile(zip)).error.limit).toBe('archiveEntries');
});

test('a ZIP of loose audio files is unsupported for that reason', async () => {
  const { importFile } = await testLibrary();
  const errorOf = async (name) => (await importFile(new Map([[name, 'data']]))).error;
  expect(await errorOf('01.mp3')).toMatchObject({ code: 'unsupported', reason: 'loose-audio' });
  expect(await errorOf('01.jpg')).toMatchObject({ code: 'unsupported', reason: null });
});
