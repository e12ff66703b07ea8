import '../phone/nativeModules';
import { readFileSync } from 'node:fs';
import { downloadBook, listShelf, ServiceSession } from '@daisy-player/daisy-online';
import { File } from 'expo-file-system';
import { expect, onTestFinished, test, vi } from 'vitest';
import { files } from '@/services/storage/files';
import { fetchFile, HTTP } from '@/services/online/http';
import { fileAt } from '@/services/storage/paths';
import { PATRON } from '../../../../tools/fake-library/protocol';
import { startFakeLibrary } from '../../../../tools/fake-library/server';
import { temporaryFolder } from '../../../../tools/testing/library';
import { disk } from '../phone/fileSystem';

const expoFetch = vi.hoisted(() => vi.fn((url, init) => fetch(url, init)));
vi.mock('expo/fetch', () => ({ fetch: expoFetch }));

// As on Android: a refusal rejects with its status in the message, and a cancelled task never settles.
File.createDownloadTask = (url, file, { headers, signal }) => ({
  async downloadAsync() {
    const response = await fetch(url, { headers });
    if (signal.aborted) return new Promise(() => {});
    if (!response.ok) throw new Error(`Unable to download a file: HTTP ${response.status}`);
    await file.write(Buffer.from(await response.arrayBuffer()));
    return file;
  },
});

async function borrower() {
  disk.root = temporaryFolder();
  const service = await startFakeLibrary();
  onTestFinished(service.stop);
  const session = new ServiceSession({ ...PATRON, url: service.url }, { appVersion: '1', http: HTTP });
  const download = (signal, downloader = {}) =>
    downloadBook(
      session,
      { ...files, fetchFile, ...downloader },
      { item: { contentId: 'loan&1', issued: false }, folder: 'incoming/x', signal, onProgress() {} },
    );
  return { service, session, download };
}

test("a phone's requests leave its shared cookie jar alone, and follow no redirect", async () => {
  await listShelf((await borrower()).session);
  expect(new Set(expoFetch.mock.calls.map(([, init]) => `${init.credentials} ${init.redirect}`))).toEqual(
    new Set(['omit manual']),
  );
});

test('a download goes on after the session expires in the middle of it', async () => {
  const { service, download } = await borrower();
  service.failure = 'expiry';
  await download(new AbortController().signal);
  for (const [name, text] of service.lender.books[0].files)
    expect(readFileSync(fileAt(`incoming/x/${name}`).path, 'utf8')).toBe(text);
});

test('a cancel ends a download that would never settle, and keeps nothing', async () => {
  const controller = new AbortController();
  const cancelling = (request) => Promise.all([fetchFile(request), controller.abort()]);
  await expect((await borrower()).download(controller.signal, { fetchFile: cancelling })).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(await files.names('incoming')).toEqual([]);
});
