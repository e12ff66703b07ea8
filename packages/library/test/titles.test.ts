import { readBook } from '@daisy-player/formats';
import { expect, test } from 'vitest';
import { silentMp3 } from '../../../tools/documents';
import { id3Tag } from '../../../tools/recordings';
import { testLibrary } from '../../../tools/testing/library';
import { titlesIn } from './support';

const part = (tags) => Buffer.concat([id3Tag({ TALB: 'Emma', ...tags }), silentMp3(480)]);

test('the parts of a recording are listed by disc and track', async () => {
  const { library, importBook } = await testLibrary();
  await importBook(part({ TIT2: 'Noon', TPOS: '1', TRCK: '10/10' }), 'a.mp3');
  await importBook(part({ TIT2: 'Dawn', TPOS: '1', TRCK: '9/10' }), 'b.mp3');
  await importBook(part({ TIT2: 'Dusk', TPOS: '2', TRCK: '1/4' }), 'c.mp3');
  expect(await titlesIn(library)).toEqual(['Emma, Dawn', 'Emma, Noon', 'Emma, Dusk, disc 2']);
});

test("parts with no track numbers are listed by their files' names, each book's by themselves", async () => {
  const { library, importBook } = await testLibrary();
  for (const TALB of ['Emma', 'Kim']) {
    for (const number of [9, 10]) await importBook(part({ TALB, TIT2: `Chapter ${number}` }), `${number}.mp3`);
  }
  expect(await titlesIn(library)).toEqual(['Kim, Chapter 9', 'Kim, Chapter 10', 'Emma, Chapter 9', 'Emma, Chapter 10']);
});

test('stored books take the better titles and order that a newer reader finds', async () => {
  const older = {
    version: 1,
    readBook: async (...all) => ({ ...(await readBook(...all)), title: 'Chapter', volume: null }),
  };
  const shelf = await testLibrary(() => ({ reader: older }));
  for (const TRCK of '12') await shelf.importBook(part({ TIT2: `Chapter ${TRCK}`, TRCK }), `${TRCK}.mp3`);
  expect(await titlesIn(shelf.library)).toEqual(['Chapter (2)', 'Chapter']);
  const { library } = await shelf.reopen();
  await library.upkeep.idle();
  expect(await titlesIn(library)).toEqual(['Emma, Chapter 1', 'Emma, Chapter 2']);
});
