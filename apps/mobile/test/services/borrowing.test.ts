import '../phone/nativeModules';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Shelf } from '@daisy-player/daisy-online';
import * as fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { downloader } from '@/services/online/downloader';
import { HTTP } from '@/services/online/http';
import { localLoans } from '@/services/online/localLoans';
import { codeOf, eventually, GIFT, LOAN, noise } from '../../../../packages/daisy-online/test/support';
import { FILE_FAULTS } from '../../../../tools/fake-library/failures';
import { PATRON } from '../../../../tools/fake-library/protocol';
import { startFakeLibrary } from '../../../../tools/fake-library/server';
import { temporaryFolder, testLibrary } from '../../../../tools/testing/library';
import { marksIn, markUp } from '../../../../tools/testing/marks';
import { disk } from '../phone/fileSystem';
import { fetch } from '../phone/http';
import { phone } from '../phone/phone';

const expoFetch = vi.hoisted(() => vi.fn());
vi.mock('expo/fetch', () => ({ fetch: expoFetch }));
expoFetch.mockImplementation(fetch);

async function standIn() {
  const service = await startFakeLibrary();
  onTestFinished(service.stop);
  return service;
}

/** The real library and downloader on the simulated phone. */
async function patronOn(os, stallMs = 20_000) {
  phone.reset(os);
  disk.root = temporaryFolder();
  const { library, root, ports } = await testLibrary(() => ({ askToReplace: async () => 'replace' }), disk.root);

  /** Saves a service under an id, and lists its shelf. */
  async function shelfAt({ url }, id = 'one') {
    const { username, password } = PATRON;
    const service = { id, name: 'Town', url, username, passwordRef: id, lastStatus: 'unknown', lastCheckedAt: null };
    await library.online.saveService(service);
    const shelf = new Shelf({
      account: { url, username, password: async () => password },
      device: { appVersion: '1', http: HTTP },
      downloader: { ...downloader, isInBackground: () => false, patience: { stallMs, waitsMs: [0, 1, 1] } },
      loans: localLoans(library, service, { importFile: (file) => library.imports.add([file]), closeBook() {} }),
      onChange() {},
      onReturned() {},
    });
    onTestFinished(() => shelf.close());
    await shelf.refresh();
    return Object.assign(shelf, { stateOf: (id) => shelf.view.rows.find((row) => row.contentId === id).state });
  }
  return { library, root, files: ports.files, shelfAt };
}

test("a phone's requests leave its shared cookie jar alone, and follow no redirect", async () => {
  await (await patronOn('ios')).shelfAt(await standIn());
  expect(new Set(expoFetch.mock.calls.map(([, init]) => `${init.credentials} ${init.redirect}`))).toEqual(
    new Set(['omit manual']),
  );
});

test('Android fetches files whose addresses have brackets, bars and a bare percent sign', async () => {
  const service = Object.assign(await standIn(), { failure: 'oddAddresses' });
  const shelf = await (await patronOn('android')).shelfAt(service);
  await shelf.download(LOAN);
  expect(shelf.stateOf(LOAN)).toBe('downloaded');
});

test('a service that is added again knows its downloads, and a book borrowed again has its marks', async () => {
  const [{ library, shelfAt }, service] = [await patronOn('ios'), await standIn()];
  service.lender.books[1].requiresReturn = true;
  await (await shelfAt(service)).download(GIFT);
  const marks = await markUp(library, (await library.listBooks())[0].id);
  await library.online.removeService('one');

  const shelf = await shelfAt({ url: `${service.url}/` }, 'two');
  expect(shelf.stateOf(GIFT)).toBe('downloaded');
  service.failure = 'lostReturnReply';
  expect(await codeOf(shelf.giveBack(GIFT))).toBe('unreachable');
  await eventually(() => expect(shelf.stateOf(GIFT)).toBe('waiting'));
  expect(await library.listBooks()).toEqual([]);

  await shelf.download(GIFT);
  expect(await marksIn(library, (await library.listBooks())[0].id)).toEqual(marks);
});

test("a service that is pointed at another library leaves the first one's books alone", async () => {
  const [{ library, shelfAt }, first, second] = [await patronOn('ios'), await standIn(), await standIn()];
  await (await shelfAt(first)).download(LOAN);
  Object.assign(second.lender.books[0], { title: 'Another book' });
  second.lender.issued.add(LOAN);

  const shelf = await shelfAt(second);
  expect(shelf.view.rows[0]).toMatchObject({ title: 'Another book', state: 'onLoan' });
  await shelf.giveBack(LOAN);
  expect([second.lender.issued.size, await library.listBooks()]).toMatchObject([0, [{ title: 'Words on loan' }]]);
});

test('a loan whose files are gone is not called downloaded, and is fetched again with its marks', async () => {
  const { library, files, shelfAt } = await patronOn('ios');
  const shelf = await shelfAt(await standIn());
  await shelf.download(GIFT);
  const [{ id, folderPath }] = await library.listBooks();
  const marks = await markUp(library, id);
  await files.remove(folderPath);
  await shelf.refresh();
  expect(shelf.stateOf(GIFT)).toBe('onLoan');

  await shelf.download(GIFT);
  const books = await library.listBooks();
  expect([shelf.stateOf(GIFT), books.length, await marksIn(library, books[0].id)]).toEqual(['downloaded', 1, marks]);
});

/** What befalls each request in turn. */
const mishaps = (calm, ...faults) =>
  fc.array(fc.constantFrom(...Array(calm).fill(undefined), ...faults), { minLength: 40, maxLength: 40 });

const weather = fc.noBias(
  fc.record({
    os: fc.constantFrom('ios', 'android'),
    id: fc.constantFrom(LOAN, GIFT),
    failure: fc.constantFrom(null, null, 'noRanges', 'smallSizes', 'roundedSizes'),
    bytes: fc.integer({ min: 2 ** 16, max: 2 ** 22 }),
    onFiles: mishaps(24, 'brokenFile', 'shortFile', ...FILE_FAULTS.filter((fault) => fault !== 'missingFile')),
    onCalls: mishaps(30, 'lostRequest', 'lostReply', 'noActiveSession'),
  }),
);

test('random drops, stalls and expiries end with the whole book, or with nothing kept, and a true row', async () => {
  const ends = { downloaded: 0, onLoan: 0, waiting: 0 };
  const property = fc.asyncProperty(weather, async ({ os, id, failure, bytes, onFiles, onCalls }) => {
    const [{ library, root, files, shelfAt }, service] = [await patronOn(os, 250), await standIn()];
    const served = service.lender.books.find((book) => book.id === id).files.set('long.mp3', noise(bytes));
    const shelf = await shelfAt(service);
    const inTurn =
      (faults, at = 0) =>
      () =>
        faults[at++];
    Object.assign(service, { failure, onFile: inTurn(onFiles), onCall: inTurn(onCalls) });
    const code = await codeOf(shelf.download(id));
    service.onCall = () => undefined;

    const truth = code === 'none' ? 'downloaded' : service.lender.issued.has(id) ? 'onLoan' : 'waiting';
    expect([truth, 'checking']).toContain(shelf.stateOf(id));
    await eventually(async () => {
      // The last mishap may have struck the check itself, and the shelf then shows that in place of rows.
      if (shelf.view.failure) await shelf.refresh();
      expect(shelf.stateOf(id)).toBe(truth);
    });
    ends[truth] += 1;
    expect(await files.names('incoming')).toEqual([]);
    const books = await library.listBooks();
    if (code !== 'none') expect([books, await files.names('books')]).toEqual([[], []]);
    for (const [name, data] of code === 'none' ? served : [])
      expect(readFileSync(join(root, books[0].folderPath, name)).equals(Buffer.from(data)), name).toBe(true);
  });
  await fc.assert(property, { seed: 18, numRuns: 24, endOnFailure: true });
  expect(Math.min(ends.downloaded, ends.onLoan + ends.waiting)).toBeGreaterThan(0);
});
