import { createServer } from 'node:http';
import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { fetchDetails, listShelf, returnBook } from '../src';
import { localPath } from '../src/address';
import { sessionWith, visit } from './support';

const HANDSHAKE = ['logOn', 'getServiceAttributes', 'setReadingSystemAttributes'];
const codeOf = (task) =>
  task.then(
    () => 'none',
    (error) => error.code,
  );

async function serve(handler) {
  const server = createServer(handler);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => (server.closeAllConnections(), void server.close()));
  return `http://127.0.0.1:${server.address().port}`;
}

test('one handshake serves calls made at once, and short pages lose no book', async () => {
  const { service, session, operations } = await visit();
  service.lender.pageSize = 1;
  service.lender.issued.add('gift');
  const [shelf, details] = await Promise.all([listShelf(session), fetchDetails(session, 'loan&1')]);
  expect(shelf.map(({ contentId, issued }) => [contentId, issued])).toEqual([
    ['gift', true],
    ['loan&1', false],
    ['locked', false],
  ]);
  expect(details).toEqual({ title: 'Words on loan', author: 'Test Books', requiresReturn: true, protected: false });
  expect(operations().filter((name) => HANDSHAKE.includes(name))).toEqual(HANDSHAKE);
});

test.each([
  ['refusal', 'authFailed'],
  ['timeout', 'unreachable'],
  ['malformed', 'unsupported'],
  ['version2', 'unsupported'],
  ['outage', 'serviceError'],
])('%s gives %s, and the session works again afterwards', async (failure, code) => {
  const { service, session } = await visit({}, { timeout: 2000 });
  service.failure = failure;
  expect(await codeOf(listShelf(session))).toBe(code);
  service.failure = null;
  expect(await listShelf(session)).toHaveLength(3);
});

test('an expired session logs on once more in silence', async () => {
  const { service, session, operations } = await visit();
  await listShelf(session);
  service.expireSessions();
  expect(await listShelf(session)).toHaveLength(3);
  expect(operations().filter((name) => name === 'logOn')).toHaveLength(2);
});

test.each([null, 'expiry'])(
  'a download with failure %s gets every file whole, with rising progress',
  async (failure) => {
    const { service, stored, download, operations } = await visit();
    service.failure = failure;
    const progress = [];
    await download('gift', { onProgress: (fraction) => progress.push(fraction) });
    const { files } = service.lender.books[1];
    expect(stored).toEqual(new Map([...files].map(([name, data]) => [`in/${name}`, Buffer.from(data)])));
    expect(progress.at(-1)).toBe(1);
    expect(progress).toEqual(progress.toSorted((a, b) => a - b));
    const borrowing = [...HANDSHAKE, 'getContentMetadata', 'issueContent', 'getContentResources'];
    expect(operations()).toEqual(failure ? [...borrowing, ...borrowing] : borrowing);
  },
);

test('a download that breaks off, is cancelled or fills the disk keeps nothing', async () => {
  const { service, stored, download, downloader } = await visit();
  service.failure = 'brokenFile';
  expect([await codeOf(download('loan&1')), stored.size]).toEqual(['downloadFailed', 0]);

  const controller = new AbortController();
  expect([
    await codeOf(download('loan&1', { signal: controller.signal, onProgress: () => controller.abort() })),
    stored.size,
  ]).toEqual(['cancelled', 0]);

  const { fetchFile } = downloader;
  downloader.fetchFile = (request) => (stored.size > 1 ? Promise.reject(new Error('ENOSPC')) : fetchFile(request));
  expect([await codeOf(download('gift')), stored.size]).toEqual(['noStorage', 0]);
  downloader.freeBytes = async () => 10;
  expect([await codeOf(download('loan&1')), stored.size]).toEqual(['noStorage', 0]);
});

test('a protected book is refused before it is issued', async () => {
  const { service, download } = await visit();
  expect([await codeOf(download('locked')), service.lender.issued.size]).toEqual(['protected', 0]);
});

test('a return ends the loan, and a failed one does not', async () => {
  const { service, session, download } = await visit();
  await download('loan&1');
  service.failure = 'failedReturn';
  expect([await codeOf(returnBook(session, 'loan&1')), service.lender.issued.size]).toEqual(['serviceError', 1]);
  service.failure = null;
  await returnBook(session, 'loan&1');
  expect(service.lender.issued.size).toBe(0);
});

test("a file's credentials go to its own host alone, and the session's cookie to neither", async () => {
  const seen = { first: new Set(), second: new Set() };
  const note = (host, { headers }) => seen[host].add(`${headers.authorization} ${headers.cookie}`);
  const second = await serve((request, response) => (note('second', request), response.end('data')));
  const first = await serve(
    (request, response) => (note('first', request), response.writeHead(302, { Location: second }).end()),
  );
  const { service, download } = await visit();
  service.lender.addressOf = (path) => first.replace('//', '//me:p%40ss@') + path;
  await download('gift');
  expect(seen).toEqual({
    first: new Set([`Basic ${btoa('me:p@ss')} undefined`]),
    second: new Set(['undefined undefined']),
  });
});

test('a logon is not sent on to where a redirect points', async () => {
  let requests = 0;
  const other = await serve((_, response) => response.end(String(++requests)));
  const url = await serve((_, response) => response.writeHead(307, { Location: other }).end());
  expect([await codeOf(listShelf(sessionWith({ url }))), requests]).toEqual(['unsupported', 0]);
});

test('plain HTTP is refused before anything is sent, for the service and for its files', async () => {
  expect(() => sessionWith({ url: 'http://library.invalid/service' })).toThrow('insecure');
  const { service, download, downloader } = await visit();
  service.lender.addressOf = (path) => `http://files.invalid${path}`;
  downloader.fetchFile = () => expect.unreachable();
  expect(await codeOf(download('gift'))).toBe('insecure');
});

test('no local path leads out of the folder', () => {
  expect(localPath('./audio/a%20b.mp3')).toBe('audio/a b.mp3');
  const part = fc.constantFrom('a', '.', '..', '/', '\\', '%2e', '%2F', '%5c', 'file:', '%');
  const property = fc.property(fc.array(part, { minLength: 1 }), (parts) => {
    let path;
    try {
      path = localPath(parts.join(''));
    } catch (error) {
      return error.code === 'unsupported';
    }
    return new URL(path.replaceAll('%', '%25'), 'file:///book/').pathname.startsWith('/book/');
  });
  fc.assert(property, { seed: 3, numRuns: 2000 });
});
