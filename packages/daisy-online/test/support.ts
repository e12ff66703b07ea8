import { createCipheriv } from 'node:crypto';
import { createServer } from 'node:http';
import { expect, onTestFinished, vi } from 'vitest';
import { PATRON } from '../../../tools/fake-library/protocol';
import { startFakeLibrary } from '../../../tools/fake-library/server';
import { Shelf } from '../src';

/** The first lists its files' sizes, and the second does not. */
export const [LOAN, GIFT] = ['loan&1', 'gift'];

export const codeOf = (task) =>
  task.then(
    () => 'none',
    (error) => error.code ?? error,
  );

export const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

/** The same bytes at each run, with no stretch like another. */
export const noise = (length) =>
  createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(Buffer.alloc(length));

export async function serve(handler) {
  const server = createServer(handler);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => (server.closeAllConnections(), void server.close()));
  return `http://127.0.0.1:${server.address().port}`;
}

const under = (stored, folder) => [...stored].filter(([path]) => `${path}/`.startsWith(`${folder}/`));

function memoryDownloader(stored, fetch) {
  return {
    patience: { stallMs: 20_000, waitsMs: [0, 1, 1] },
    freeBytes: async () => 2 ** 30,
    stat: async (path) => stored.get(path).length,
    read: async (path, { length }) => stored.get(path).subarray(0, length),
    remove: async (folder) => under(stored, folder).forEach(([path]) => stored.delete(path)),
    joinFiles: async (paths, to) => void stored.set(to, Buffer.concat(paths.map((path) => stored.get(path)))),
    isInBackground: () => false,
    async fetchFile({ url, headers, path, signal, onBytes }) {
      // As on a phone, every header goes on to wherever a redirect leads.
      const init = { headers, signal, redirect: 'manual' };
      let response = await fetch(url, init);
      while (response.headers.has('location')) response = await fetch(response.headers.get('location'), init);
      const chunks = [];
      let bytes = 0;
      for await (const chunk of response.body) {
        chunks.push(chunk);
        onBytes((bytes += chunk.length));
      }
      if (response.ok) stored.set(path, Buffer.concat(chunks));
      return response.status;
    },
  };
}

function memoryLoans(stored, copies) {
  const sent = new Set();
  let descriptions = [];
  return {
    descriptions: async () => descriptions,
    saveDescriptions: vi.fn(async (saved) => void (descriptions = saved)),
    downloadedIds: async () => new Set(copies.keys()),
    newFolder: () => 'in',
    importBook: vi.fn(async ({ contentId, path }) => {
      copies.set(contentId, new Map(under(stored, path).map(([at, data]) => [at.slice(path.length + 1), data])));
    }),
    removeCopies: (contentId, giveBack) => giveBack().then(() => void copies.delete(contentId)),
    sentReturns: async () => new Set(sent),
    noteReturn: async (contentId, state) => void sent[state === 'sent' ? 'add' : 'delete'](contentId),
    noteStatus: vi.fn(async () => {}),
  };
}

/** A shelf at a new stand-in, over storage in memory. With `origin`, a proxy of that name stands before the service. */
export async function visit({ origin, timeout = 20_000, ...account } = {}) {
  const service = await startFakeLibrary();
  onTestFinished(service.stop);
  const own = new URL(service.url).origin;
  const reach = async (url, init) => {
    const behind = url.replace(`${origin}/`, `${own}/`);
    if (!behind.startsWith('http://127.0.0.1:')) throw new Error('No such host');
    return fetch(behind, init);
  };
  // As on a phone: axios over a bare fetch, with no cookie jar.
  const http = { adapter: 'fetch', timeout, env: { fetch: reach, Request: null, Response: null } };
  const [stored, copies] = [new Map(), new Map()];
  const ports = {
    account: { url: `${origin ?? own}/service`, ...PATRON, password: async () => PATRON.password, ...account },
    device: { appVersion: '1.0.0', http },
    downloader: memoryDownloader(stored, reach),
    loans: memoryLoans(stored, copies),
    onChange: vi.fn(),
    onReturned: vi.fn(),
  };
  const filesOf = (contentId) => service.lender.books.find(({ id }) => id === contentId).files;
  const patron = {
    ...ports,
    ...{ service, stored, copies, filesOf, shelf: new Shelf(ports) },
    restart() {
      patron.shelf.close();
      return (patron.shelf = new Shelf(ports));
    },
    row: (contentId) => patron.shelf.view.rows?.find((row) => row.contentId === contentId),
    status: () => ports.loans.noteStatus.mock.lastCall[0],
    operations: () => service.calls.map(({ operation }) => operation),
    count: (operation) => patron.operations().filter((each) => each === operation).length,
    /** The files of a book that its copy lacks, or has with other bytes. */
    flawsIn: (contentId) =>
      [...filesOf(contentId)]
        .filter(([name, data]) => !copies.get(contentId).get(name)?.equals(Buffer.from(data)))
        .map(([name]) => name),
    /** Keeps the next call of an operation waiting. Resolves, once it has come, with the function that lets it go. */
    hold: (held) =>
      new Promise((arrived) => {
        service.onCall = (operation) => {
          if (operation !== held) return undefined;
          service.onCall = () => undefined;
          return new Promise(arrived);
        };
      }),
  };
  onTestFinished(() => patron.shelf.close());
  return patron;
}

/** The same, once the shelf has been listed and described. */
export async function browse(options) {
  const patron = await visit(options);
  await patron.shelf.refresh();
  await eventually(() => expect(patron.loans.saveDescriptions).toHaveBeenCalled());
  return patron;
}
