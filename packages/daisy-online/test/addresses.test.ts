import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { localPath, requestAddress } from '../src/address';
import { browse, codeOf, eventually, LOAN, serve, visit } from './support';

test.each([
  ['https://library.test', 'http://library.test'],
  ['https://library.test', 'http://library.test:8080'],
  ['https://library.test:8443', 'http://library.test'],
])('the service at %s has the files that it lists at %s', async (origin, listed) => {
  const { service, shelf, flawsIn } = await browse({ origin });
  service.lender.addressOf = (path) => listed + path;
  await shelf.download(LOAN);
  expect(flawsIn(LOAN)).toEqual([]);
});

test('plain HTTP is refused before anything is sent, for the service and for files on another host', async () => {
  await expect(visit({ origin: 'http://library.test' })).rejects.toThrow('insecure');
  const { service, shelf, downloader } = await browse({ origin: 'https://library.test' });
  service.lender.addressOf = (path) => `http://files.library.test${path}`;
  downloader.fetchFile = () => expect.unreachable();
  expect(await codeOf(shelf.download(LOAN))).toBe('insecure');
});

test.each([302, 200, 403, 405, 500])(
  "a file's credentials go only to its own host, which answers HEAD with %i, and the session's cookie to neither",
  async (status) => {
    const { service, shelf, filesOf, flawsIn } = await browse();
    const seen = { first: new Set(), second: new Set() };
    const note = (host, { headers }) => seen[host].add(`${headers.authorization} ${headers.cookie}`);
    const second = await serve((request, response) => {
      note('second', request);
      response.end(filesOf(LOAN).get(new URLSearchParams(request.url).get('name')));
    });
    const first = await serve((request, response) => {
      note('first', request);
      if (status !== 302 && request.method === 'HEAD') response.writeHead(status).end();
      else response.writeHead(302, { Location: second + request.url }).end();
    });
    service.lender.addressOf = (path) => first.replace('//', '//me:p%40ss@') + path;
    await shelf.download(LOAN);
    expect(flawsIn(LOAN)).toEqual([]);
    expect(seen).toEqual({
      first: new Set([`Basic ${btoa('me:p@ss')} undefined`]),
      second: new Set(['undefined undefined']),
    });
  },
);

test('a host that knows neither HEAD nor ranges is not waited on for a whole file, just to find it', async () => {
  const { service, shelf, filesOf, flawsIn } = await browse();
  let open = 0;
  const host = await serve(({ method, url, headers }, response) => {
    if (method === 'HEAD') return response.writeHead(405).end();
    if (headers.range !== 'bytes=0-0') return response.end(filesOf(LOAN).get(new URLSearchParams(url).get('name')));
    open += 1;
    response.on('close', () => (open -= 1)).write('The start of a long file');
  });
  service.lender.addressOf = (path) => host.replace('//', '//me:pass@') + path;
  await shelf.download(LOAN);
  expect(flawsIn(LOAN)).toEqual([]);
  await eventually(() => expect(open).toBe(0));
});

test('an address is escaped once, and its host is left alone', () => {
  expect(requestAddress(new URL('https://me:pw@[::1]:81/a[1]|b%20c%.mp3?k={x}^100%&s=a%2Bb#part'))).toBe(
    'https://[::1]:81/a%5B1%5D%7Cb%20c%25.mp3?k=%7Bx%7D%5E100%25&s=a%2Bb',
  );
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
  return fc.assert(property, { seed: 3, numRuns: 2000 });
});
