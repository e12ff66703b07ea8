import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { readBook } from '@daisy-player/formats';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../../../tools/testing/library';
import { marksIn } from '../../../tools/testing/marks';
import { dtbookOf } from '../../../tools/testing/markup';
import { started } from './support';

const FORMAT_2 = join(import.meta.dirname, '../../../apps/mobile/test/stored/format2/app');
const LOAN = { address: 'https://library.invalid/service', account: 'patron', contentId: 'loan-1' };

test.each([
  ['as it is', {}],
  ['under a later reader', { reader: { version: 999, readBook } }],
  ['from its records alone', { lost: 'library.db' }],
])('storage format 2 is whole %s', async (_, { reader, lost }) => {
  const folder = temporaryFolder();
  cpSync(FORMAT_2, join(folder, 'app'), { recursive: true });
  if (lost) rmSync(join(folder, 'app', lost));
  const { library, incoming } = await started(folder, () => ({ reader }));

  const [book] = await library.listBooks();
  const { places, ...marks } = await marksIn(library, book.id);
  expect(places.map(([words, [, fileMs]]) => `${words.slice(0, 8)} ${fileMs}`)).toEqual([
    'DoverNin 37000',
    'AnotherC 72000',
    'Theboats 13000',
    'One1Thet 0',
    'Theboats 13000',
  ]);
  expect(marks).toMatchObject({
    mode: 'text',
    labels: ['Für später'],
    settings: { audioUnit: 'page', textUnit: 'paragraph', audioSpeed: 1.75, voiceId: 'de-local' },
  });
  const { index } = await library.openBook(book.id);
  expect((await index.spansIn('bookMs', 60_000, 60_001)).map(({ kind }) => kind)).toEqual(['sidebar', 'list']);

  const [service] = await library.online.services();
  expect([...(await library.online.sentReturns(LOAN))]).toEqual(lost ? [] : ['loan-2']);
  const files = dtbookOf('<p>The loan starts here. The loan ends here.</p>');
  const file = await incoming(files.set('b.opf', files.get('b.opf').replace('Book', 'Loan')));
  const [{ books }] = await library.imports.add([{ ...file, online: { serviceId: service.id, loan: LOAN } }]);
  expect(await marksIn(library, books[0].id)).toMatchObject({
    labels: ['Lent'],
    places: { 1: { 0: 'Theloanendshere.' } },
  });
});
