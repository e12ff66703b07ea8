import { onTestFinished } from 'vitest';
import { PATRON } from '../../../tools/fake-library/protocol';
import { startFakeLibrary } from '../../../tools/fake-library/server';
import { downloadBook, ServiceSession } from '../src';

// As on a phone: axios over a bare fetch, with no cookie jar.
const HTTP = { adapter: 'fetch', withCredentials: false, env: { fetch, Request: null, Response: null } };

export const sessionWith = (account, http = {}) =>
  new ServiceSession({ ...PATRON, ...account }, { appVersion: '1.0.0', http: { ...HTTP, ...http } });

export async function visit(account, http) {
  const service = await startFakeLibrary();
  onTestFinished(service.stop);
  const session = sessionWith({ url: service.url, ...account }, http);
  const stored = new Map();
  const downloader = {
    freeBytes: async () => 2 ** 30,
    remove: async () => stored.clear(),
    async fetchFile({ url, headers, path, signal }) {
      const response = await fetch(url, { headers, signal });
      if (response.ok) stored.set(path, Buffer.from(await response.arrayBuffer()));
      return response.status;
    },
  };
  const download = (contentId, more = {}) =>
    downloadBook(session, downloader, {
      item: { contentId, issued: false },
      folder: 'in',
      signal: new AbortController().signal,
      onProgress() {},
      ...more,
    });
  return {
    service,
    session,
    stored,
    downloader,
    download,
    operations: () => service.calls.map(({ operation }) => operation),
  };
}
