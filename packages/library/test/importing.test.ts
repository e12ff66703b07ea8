import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { LIMITS } from '@daisy-player/book';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { SHAPES, syntheticPlan } from '../../../tools/daisy/synthetic';
import { zipFiles } from '../../../tools/daisy/zip';
import { anyPlan, filesOf } from '../../../tools/testing/books';
import { testLibrary } from '../../../tools/testing/library';
import { bookNamed, inFolder } from './support';

const listedAs = (change) => (ports) => ({
  async openArchive(path) {
    const archive = await ports.openArchive(path);
    return { ...archive, entries: change(archive.entries) };
  },
});

test('a generated book reads back from SQLite exactly', async () => {
  const { library, importBook } = await testLibrary();
  const property = fc.asyncProperty(anyPlan, async (plan) => {
    const { index } = await library.openBook((await importBook(filesOf(plan))).id);
    const phrases = plan.sections.flat();
    const clips = (await index.clipsFrom(0, -1)).map(({ file, beginMs, durationMs }) => ({
      file,
      beginMs,
      endMs: beginMs + durationMs,
    }));
    expect(clips).toEqual(phrases.flatMap((phrase) => phrase.clips));
    expect((await index.segmentsFrom(0, -1)).map(({ sentenceText }) => sentenceText.trim())).toEqual(
      phrases.map(({ text }) => text),
    );
    expect((await index.pages()).map(({ label }) => label)).toEqual(
      phrases.filter(({ kind }) => kind === 'page').map(({ text }) => text),
    );
  });
  await fc.assert(property, { seed: 6, numRuns: 25 });
});

test('a cut or corrupted ZIP gives the whole book, a warning or a named error, and no leftover', async () => {
  const { library, importFile, leftovers } = await testLibrary();
  const zip = await zipFiles(bookNamed('Book'));
  const property = fc.asyncProperty(fc.nat(zip.length - 1), fc.boolean(), async (at, cut) => {
    const { books, error } = await importFile(cut ? zip.subarray(0, at) : zip.with(at, zip[at] ^ 0xff));
    if (error) expect(['damaged', 'protected', 'too-large']).toContain(error.code);
    else expect(books[0].durationSec === 360 || books[0].warnings.length > 0).toBe(true);
    for (const { id } of books) await library.deleteBook(id);
    expect(await leftovers()).toEqual([]);
  });
  await fc.assert(property, { seed: 7, numRuns: 120 });
});

test.each([
  ['too-large', 'archiveBytes', listedAs((entries) => [...entries, { path: 'big.mp3', size: LIMITS.archiveBytes }])],
  [
    'too-large',
    'archiveEntries',
    listedAs((entries) => [...entries, ...Array(LIMITS.archiveEntries).fill({ path: 'x', size: 0 })]),
  ],
  ['damaged', null, listedAs((entries) => [...entries, { path: 'a\\..\\..\\x', size: 1 }])],
  ['damaged', null, listedAs((entries) => entries.map((entry) => ({ ...entry, size: 1 })))],
  ['no-storage', null, ({ files }) => ({ files: { ...files, freeBytes: async () => 1000 } })],
])('refusal %#: %s %s, with no leftover', async (code, limit, adapt) => {
  const { importFile, leftovers } = await testLibrary(adapt);
  expect((await importFile(bookNamed('Book'))).error).toMatchObject({ code, limit });
  expect(await leftovers()).toEqual([]);
});

test('a file past its own limit is refused before it is read', async () => {
  const enlarged = ({ files }) => ({
    files: {
      ...files,
      walk: async (folder) => (await files.walk(folder)).map((entry) => ({ ...entry, size: 2 ** 28 })),
    },
  });
  const { importFile } = await testLibrary(enlarged);
  expect([
    (await importFile('Words.', 'a.txt')).error.limit,
    (await importFile('%PDF-1.4', 'a.pdf')).error.limit,
  ]).toEqual(['markupBytes', 'pdfBytes']);
});

test('a ZIP with a password is protected', async () => {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { password: 'secret', zipCrypto: true, useWebWorkers: false });
  await zip.add('ncc.html', new Uint8ArrayReader(new Uint8Array(9)));
  expect((await (await testLibrary()).importFile(await zip.close())).error.code).toBe('protected');
});

test('a batch goes on past a bad file, and a cancel ends it with nothing half done', async () => {
  const { library, incoming, leftovers } = await testLibrary();
  const batch = async () => [
    await incoming('junk', 'a.jpg'),
    await incoming(bookNamed('A')),
    await incoming(bookNamed('B')),
  ];
  const stop = library.imports.subscribe((jobs) => jobs[1]?.progress > 0 && library.imports.cancel());
  expect((await library.imports.add(await batch())).map(({ error }) => error.code)).toEqual([
    'unsupported',
    'cancelled',
    'cancelled',
  ]);
  expect(await leftovers()).toEqual([]);
  stop();
  expect((await library.imports.add(await batch())).map(({ state }) => state)).toEqual(['failed', 'done', 'done']);
});

test('the same name and size asks first, and a second book of a title is told apart', async () => {
  const answers = [false, true];
  const { importFile } = await testLibrary(() => ({ confirmCopy: async () => answers.shift() }));
  const outcomes = [];
  for (const name of ['a.zip', 'a.zip', 'a.zip', 'b.zip']) {
    const { books, error } = await importFile(bookNamed('Book'), name);
    outcomes.push(error?.code ?? books[0].title);
  }
  expect([outcomes, answers]).toEqual([['Book', 'duplicate', 'Book (2)', 'Book (3)'], []]);
});

test('each book of a ZIP is added, and deleting one leaves the other whole', async () => {
  const { library, importFile, leftovers } = await testLibrary();
  const job = await importFile(
    new Map([...inFolder('a', bookNamed('A')), ...inFolder('a/b', bookNamed('B')), ['c/ncc.html', '<html/>']]),
  );
  expect([job.books.map(({ title }) => title).sort(), job.error.code]).toEqual([['A', 'B'], 'damaged']);
  await library.deleteBook(job.books.find(({ title }) => title === 'A').id);
  const left = (await leftovers()).filter((path) => path.includes('/a/'));
  expect(left.map((path) => path.replace(/.*\/a\/b\//, '')).sort()).toEqual([...bookNamed('B').keys()].sort());
  await library.deleteBook((await library.listBooks())[0].id);
  expect(await leftovers()).toEqual([]);
});

test('a book whose files have gone says so', async () => {
  const { library, importBook, root } = await testLibrary();
  const { id, folderPath } = await importBook(bookNamed('Book'));
  rmSync(join(root, folderPath), { recursive: true });
  expect((await library.details(id)).filesGone).toBe(true);
  await expect(library.openBook(id)).rejects.toMatchObject({ code: 'files-gone' });
});

test.each(['a kill', 'a full disk'])(
  '%s at any step of an import harms no other book, and is cleaned up',
  async (mishap) => {
    for (let step = 1, finished = false; !finished; step++) {
      let countdown = Infinity;
      const struck = Promise.withResolvers();
      const guarded =
        (run, writes = () => true) =>
        (...args) => {
          if (!writes(...args) || --countdown > 0) return run(...args);
          struck.resolve();
          return mishap === 'a kill'
            ? new Promise(() => {})
            : countdown === 0
              ? Promise.reject(new Error('database or disk is full'))
              : run(...args);
        };
      const shelf = await testLibrary(({ database, files }) => ({
        database: { exec: guarded(database.exec), all: guarded(database.all, (sql) => !sql.startsWith('SELECT')) },
        files: { ...files, copyIn: guarded(files.copyIn), remove: guarded(files.remove), write: guarded(files.write) },
      }));
      const kept = await shelf.importBook(bookNamed('Kept'));
      countdown = step;
      const importing = shelf.importFile(bookNamed('New'));
      const job = await (mishap === 'a kill' ? Promise.race([importing, struck.promise]) : importing);
      if (job?.error) expect(job.error.code).toBe('no-storage');
      finished = countdown > 0;
      shelf.ports.database.close();

      const { library, leftovers } = await shelf.reopen();
      await library.upkeep.idle();
      const books = await library.listBooks();
      expect(books.at(-1).id).toBe(kept.id);
      if (job) expect(books).toHaveLength(job.books.length + 1);
      for (const { id } of books) {
        expect(await (await library.openBook(id)).index.clipsFrom(0, -1)).toHaveLength(80);
        await library.deleteBook(id);
      }
      expect(await leftovers()).toEqual([]);
    }
  },
);

test('a place is saved in the middle of an import, and outlives its failure', async () => {
  const { library, importBook, incoming } = await testLibrary();
  const opened = await library.openBook((await importBook(bookNamed('Playing'))).id);
  const [position] = await opened.index.clipsFrom(90_000, 1);
  let saving;
  library.imports.subscribe(([job]) => {
    if (job?.progress > 0.9) saving ??= opened.savePlace({ ...opened.place, position }).then(library.imports.cancel);
  });
  const [job] = await library.imports.add([
    await incoming(filesOf(syntheticPlan({ ...SHAPES.novel, phrases: 20_000 }))),
  ]);
  expect(job.error.code).toBe('cancelled');
  expect(await library.listBooks()).toMatchObject([{ title: 'Playing', percent: 25 }]);
});
