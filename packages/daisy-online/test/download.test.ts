import { describe, expect, test, vi } from 'vitest';
import { sendFile } from '../../../tools/fake-library/files';
import { browse, codeOf, eventually, GIFT, LOAN, noise, serve } from './support';

const MB = 2 ** 20;

/** A patron whose book also has a recording of that length. */
async function withRecording(contentId, bytes = 50_000) {
  const patron = await browse();
  patron.filesOf(contentId).set('long.mp3', noise(bytes));
  const fetches = () => patron.service.fetches.filter(({ name }) => name === 'long.mp3');
  return { ...patron, fetches };
}

describe.each([
  ['listed sizes', LOAN],
  ['no sizes', GIFT],
])('with %s', (_, id) => {
  test.each([null, 'expiry', 'brokenFile', 'shortFile', 'stalledFile', 'loginPage', 'busyFileHost', 'noRanges'])(
    'a download with failure %s gets every file whole, with rising progress',
    async (failure) => {
      const { service, shelf, flawsIn, stored, downloader, onChange } = await withRecording(id, 3 * MB);
      service.failure = failure;
      downloader.patience.stallMs = 1000;
      await shelf.download(id);
      expect([flawsIn(id), stored.size]).toEqual([[], 0]);
      const progress = onChange.mock.calls.map(([{ percent }]) => percent);
      expect(progress.at(-1)).toBe(100);
      expect(progress).toEqual(progress.toSorted((a, b) => a - b));
    },
  );

  test.each([
    ['shortFile', 'wrongSize'],
    ['loginPage', 'wrongFile'],
    ['brokenFile', 'connectionLost'],
    ['expiry', 'fileRefused'],
    ['missingFile', 'fileMissing'],
    ['busyFileHost', 'serviceError'],
  ])('a lasting %s gives %s, keeps nothing, and leaves a loan that can be returned', async (fault, code) => {
    const { service, shelf, stored, copies, row } = await withRecording(id);
    service.onFile = (name) => (name === 'long.mp3' ? fault : undefined);
    expect([await codeOf(shelf.download(id)), stored.size, copies.size]).toEqual([code, 0, 0]);
    expect(row(id)).toMatchObject({ state: 'onLoan', canReturn: id === LOAN });
  });

  test('a long file goes on from where it broke off, however often', async () => {
    const { service, shelf, flawsIn, fetches } = await withRecording(id, 6 * MB);
    service.onFile = (name) => (name === 'long.mp3' && fetches().length % 3 === 2 ? 'brokenFile' : undefined);
    await shelf.download(id);
    expect(flawsIn(id)).toEqual([]);
    expect(fetches().reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(9 * MB);
  });

  test.each([1, 2 * MB - 1, 2 * MB, 2 * MB + 1, 4 * MB - 1])('a file of %i bytes is whole', async (bytes) => {
    for (const failure of [null, 'noRanges']) {
      const { service, shelf, flawsIn, filesOf } = await browse();
      filesOf(id).set('data.bin', noise(bytes));
      service.failure = failure;
      await shelf.download(id);
      expect(flawsIn(id)).toEqual([]);
    }
  });

  test.each(['missingFile', 'expiry', 'busyFileHost', 'shortFile', 'loginPage', 'brokenFile'])(
    'a style sheet and a picture with a lasting %s are left out',
    async (fault) => {
      const { service, shelf, filesOf, flawsIn, copies } = await browse();
      const extras = ['look.css', 'cover.jpg'];
      const book = service.lender.books.find((each) => each.id === id);
      book.files = new Map([...extras.map((name) => [name, noise(900)]), ...filesOf(id)]);
      service.onFile = (name) => (extras.includes(name) ? fault : undefined);
      await shelf.download(id);
      expect([flawsIn(id), copies.get(id).size]).toEqual([extras, book.files.size - 2]);
    },
  );
});

describe.each(['smallSizes', 'roundedSizes'])('with %s', (failure) => {
  test.each([50_000, 3 * MB])("the host's own length counts, also for a file of %i bytes", async (bytes) => {
    const { service, shelf, flawsIn, filesOf } = await withRecording(LOAN, bytes);
    filesOf(LOAN).set('long.smil', `<smil>${' '.repeat(bytes)}</smil>`);
    service.failure = failure;
    await shelf.download(LOAN);
    expect(flawsIn(LOAN)).toEqual([]);
  });

  test.each([
    ['long.mp3', 'shortFile', 'wrongSize'],
    ['content.html', 'noticePage', 'wrongFile'],
  ])('%s with a lasting %s still gives %s', async (file, fault, code) => {
    const { service, shelf } = await withRecording(LOAN);
    Object.assign(service, { failure, onFile: (name) => (name === file ? fault : undefined) });
    expect(await codeOf(shelf.download(LOAN))).toBe(code);
  });
});

test('a file that is shorter than listed is refused though its host states that length', async () => {
  const { service, shelf } = await withRecording(LOAN);
  service.failure = 'cutAtHost';
  expect(await codeOf(shelf.download(LOAN))).toBe('wrongSize');
});

test('a file that is always shorter than listed is refused where the host gives no length of its own', async () => {
  const { service, shelf, filesOf } = await withRecording(LOAN);
  const host = await serve((_, response) => sendFile(response, filesOf(LOAN).get('long.mp3'), undefined, 'shortFile'));
  service.lender.addressOf = (path) => (path.endsWith('long.mp3') ? host + path : path);
  expect(await codeOf(shelf.download(LOAN))).toBe('wrongSize');
});

test('files that no player reads, and that hosts often withhold, do not block a book', async () => {
  const { service, shelf, filesOf, flawsIn } = await browse();
  const unread = ['xhtml1-strict.dtd', 'xhtml-lat1.ent', 'playlist.m3u', 'playlist.wpl', 'Thumbs.db', '.DS_Store'];
  for (const name of unread) filesOf(LOAN).set(name, noise(900));
  service.onFile = (name) => (unread.includes(name) ? 'missingFile' : undefined);
  await shelf.download(LOAN);
  expect(flawsIn(LOAN)).toEqual(unread);
});

test('a new logon in mid-download does not ask for the loan again', async () => {
  const { service, shelf, count } = await browse();
  service.failure = 'expiry';
  await shelf.download(LOAN);
  expect([count('getContentResources'), count('issueContent')]).toEqual([2, 1]);
});

test('with no sizes and no ranges, a file that always ends at the same byte is not taken as whole', async () => {
  const { service, shelf } = await withRecording(GIFT);
  service.failure = 'noRanges';
  service.onFile = (name) => (name === 'long.mp3' ? 'shortFile' : undefined);
  expect(await codeOf(shelf.download(GIFT))).toBe('wrongSize');
});

test.each(['heeds', 'ignores'])(
  'a short file is noticed at a host that states no length and %s ranges',
  async (manner) => {
    const { service, shelf, filesOf, flawsIn } = await withRecording(GIFT);
    const asked = new Set();
    const host = await serve(({ url, headers }, response) => {
      if (headers.range === 'bytes=0-0') return response.writeHead(200).end();
      const data = Buffer.from(filesOf(GIFT).get(new URLSearchParams(url).get('name')));
      sendFile(
        response,
        data,
        manner === 'heeds' ? headers.range : undefined,
        asked.has(url) ? undefined : 'shortFile',
      );
      asked.add(url);
    });
    service.lender.addressOf = (path) => host + path;
    await shelf.download(GIFT);
    expect(flawsIn(GIFT)).toEqual([]);
  },
);

test('a download that fails in the background waits for the foreground, and goes on from there', async () => {
  const { service, shelf, downloader, flawsIn, row, filesOf } = await withRecording(LOAN);
  Object.assign(downloader, { isInBackground: () => true, onForeground: vi.fn(() => () => {}) });
  service.onFile = (name) => (name === 'long.mp3' ? 'brokenFile' : undefined);
  const downloading = shelf.download(LOAN);
  await eventually(() => expect(downloader.onForeground).toHaveBeenCalled());
  expect(row(LOAN).state).toBe('downloading');

  service.onFile = () => undefined;
  downloader.onForeground.mock.lastCall[0]();
  await downloading;
  expect([flawsIn(LOAN), service.fetches.length]).toEqual([[], filesOf(LOAN).size + 4]);
});

test.each(['stalledFile', 'brokenFile'])('a cancel does not wait out a %s, and keeps nothing', async (fault) => {
  const { service, shelf, downloader, stored, row, fetches } = await withRecording(LOAN);
  downloader.patience = { stallMs: 600_000, waitsMs: [600_000] };
  service.onFile = (name) => (name === 'long.mp3' ? fault : undefined);
  const downloading = codeOf(shelf.download(LOAN));
  await eventually(() => expect(fetches()).toHaveLength(1));
  shelf.cancelDownload();
  expect([await downloading, stored.size]).toEqual(['cancelled', 0]);
  expect(row(LOAN)).toMatchObject({ state: 'onLoan', canReturn: true });
});

test('a download that fills the disk, or would, keeps nothing', async () => {
  const { shelf, stored, downloader } = await browse();
  const { fetchFile } = downloader;
  downloader.fetchFile = (request) => (stored.size > 1 ? Promise.reject(new Error('ENOSPC')) : fetchFile(request));
  expect([await codeOf(shelf.download(GIFT)), stored.size]).toEqual(['noStorage', 0]);
  Object.assign(downloader, { fetchFile, freeBytes: async () => (stored.size > 1 ? 20 : 100) * MB });
  expect([await codeOf(shelf.download(GIFT)), stored.size]).toEqual(['noStorage', 0]);
  downloader.freeBytes = async () => 10;
  expect([await codeOf(shelf.download(LOAN)), stored.size]).toEqual(['noStorage', 0]);
});

test('twenty pictures that are refused cost two logons', async () => {
  const { service, shelf, filesOf, count, row } = await browse();
  const host = await serve((_, response) => response.writeHead(403).end());
  for (let number = 0; number < 20; number++) filesOf(LOAN).set(`${number}.jpg`, noise(900));
  service.lender.addressOf = (path) => (path.endsWith('.jpg') ? host + path : path);
  await shelf.download(LOAN);
  expect([row(LOAN).state, count('logOn')]).toEqual(['downloaded', 1 + 2]);
});

test('a ZIP that comes with its cover is imported as that one file', async () => {
  const { shelf, filesOf, loans } = await browse();
  filesOf(LOAN).clear();
  filesOf(LOAN).set('cover.jpg', noise(900)).set('123.zip', noise(9000));
  await shelf.download(LOAN);
  expect(loans.importBook.mock.calls).toMatchObject([[{ name: 'Words on loan.zip', path: 'in/book/123.zip' }]]);
});
