import * as fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createReceiver } from '../src';
import { CHUNK_BYTES } from '../src/protocol';

const MINUTE = 60_000;
const MB = 2 ** 20;
const TOKEN = 'token-of-this-run';
const base64 = (bytes) => Buffer.from(bytes).toString('base64');

function setUp({ words = {}, ...overrides } = {}) {
  const disk = { files: new Map(), free: 1000 * MB, made: 0 };
  const imported = [];
  const changes = [];
  const store = {
    create() {
      const path = `incoming/${++disk.made}`;
      disk.files.set(path, Buffer.alloc(0));
      return path;
    },
    async append(path, data) {
      await Promise.resolve();
      // As on a phone, a write to a file that is gone makes it again.
      disk.files.set(path, Buffer.concat([disk.files.get(path) ?? Buffer.alloc(0), Buffer.from(data, 'base64')]));
      return disk.files.get(path).length;
    },
    remove: (path) => disk.files.delete(path),
    freeBytes: async () => disk.free,
    emptyBytes: () => disk.free,
  };
  const options = {
    store,
    token: TOKEN,
    maxBytes: 2000 * MB,
    page: { words: new Proxy(words, { get: (all, key) => all[key] ?? '' }), colors: { light: {}, dark: {} } },
    async importFile({ name, path }) {
      imported.push({ name, path, bytes: disk.files.get(path) });
      disk.files.delete(path);
      return { added: true, message: 'Added' };
    },
    describeProblem: (problem) => problem,
    onUpload: (upload) => changes.push(upload),
    onProblem: vi.fn(),
    onIdle: vi.fn(),
    isInBackground: () => false,
    onForeground: () => () => {},
    ...overrides,
  };
  const receiver = createReceiver(options);
  const post = (body) => receiver.handle({ method: 'POST', path: '/upload', body });
  const send = async (message) => JSON.parse((await post({ token: TOKEN, id: 'a', ...message })).body);
  return {
    ...{ disk, store, imported, changes, options, receiver, post, send },
    get: (path) => receiver.handle({ method: 'GET', path }),
    begin: (size, more = {}) => send({ action: 'begin', name: 'Book.zip', size, ...more }),
    chunk: (offset, bytes, more = {}) => send({ action: 'chunk', offset, data: base64(bytes), ...more }),
  };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('an upload', () => {
  test('arrives byte for byte and once, however its messages are cut, repeated and reordered', async () => {
    const piece = fc.record({
      bytes: fc.uint8Array({ minLength: 1 }),
      stray: fc.nat(),
      copies: fc.integer({ min: 1, max: 3 }),
    });
    const property = fc.asyncProperty(fc.array(piece), async (pieces) => {
      const { begin, chunk, send, imported, disk, receiver } = setUp();
      const whole = Buffer.concat(pieces.map(({ bytes }) => bytes));
      const offsetOf = (index) => pieces.slice(0, index).reduce((sum, { bytes }) => sum + bytes.length, 0);
      const sendPiece = (index) => chunk(offsetOf(index), pieces[index].bytes);

      await Promise.all([begin(whole.length), begin(whole.length)]);
      for (const [index, { stray, copies }] of pieces.entries()) {
        await Promise.all([stray % pieces.length, ...Array(copies).fill(index)].map(sendPiece));
      }
      await begin(whole.length);

      expect(await send({ action: 'status' })).toEqual({ state: 'done', received: whole.length, message: 'Added' });
      expect(imported.map(({ bytes }) => bytes)).toEqual([whole]);
      expect(disk.files.size).toBe(0);
      receiver.close();
    });
    await fc.assert(property, { seed: 8080, numRuns: 200 });
  });

  test('reports its progress in tenths, then its import and the result', async () => {
    const { begin, chunk, changes } = setUp({
      importFile: async () => ({ added: false, message: 'Unsupported format' }),
    });
    await begin(100);
    for (let offset = 0; offset < 100; offset++) await chunk(offset, 'x');
    const receiving = changes.filter(({ state }) => state === 'receiving');
    expect(receiving.map(({ percent }) => percent)).toEqual([0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100]);
    expect(changes.slice(-2)).toMatchObject([
      { state: 'importing' },
      { state: 'failed', message: 'Unsupported format' },
    ]);
  });

  test.each([
    ['../../library.db', 'library.db'],
    ['C:\\Users\\me\\Книга 日本語.docx', 'Книга 日本語.docx'],
    ['a\u0000b\r\n\u202e.txt', 'ab.txt'],
    [`${'😀'.repeat(400)}.mp3`, `${'😀'.repeat(251)}.mp3`],
  ])('never gives its name or id to the store (%#)', async (name, shown) => {
    const { begin, imported } = setUp();
    await begin(0, { name, id: '../id' });
    expect(imported).toMatchObject([{ name: shown, path: 'incoming/1' }]);
  });
});

describe('a failed upload leaves nothing behind', () => {
  test.each([
    ['too-large', 2001 * MB],
    ['no-storage', 990 * MB],
  ])('%s is found before any byte is sent', async (message, size) => {
    const { begin, disk } = setUp();
    expect(await begin(size)).toEqual({ state: 'failed', received: 0, message });
    expect(disk.made).toBe(0);
  });

  test('room that another upload needs is not promised twice', async () => {
    const { begin } = setUp();
    expect(await begin(600 * MB)).toMatchObject({ state: 'receiving' });
    expect(await begin(600 * MB, { id: 'b' })).toMatchObject({ state: 'failed', message: 'no-storage' });
  });

  test.each([
    ['the page cancels it', 'broken-off', ({ send }) => send({ action: 'cancel' })],
    ['it outgrows its stated size', 'broken-off', ({ chunk }) => chunk(3, 'far too many bytes')],
    ['the page goes silent', 'broken-off', () => vi.advanceTimersByTimeAsync(10 * MINUTE)],
    ['a chunk is not base64', 'unsaved', ({ send }) => send({ action: 'chunk', offset: 3, data: '!!!!' })],
    ['the disk fills', 'no-storage', ({ disk, chunk }) => ((disk.free = MB), chunk(3, 'def'))],
    [
      'a write fails',
      'unsaved',
      ({ store, chunk }) => ((store.append = () => Promise.reject(new Error())), chunk(3, 'def')),
    ],
    [
      'the server stops during a write',
      'broken-off',
      ({ chunk, receiver }) => Promise.all([chunk(3, 'def'), receiver.close()]),
    ],
  ])('when %s', async (_when, message, fail) => {
    const phone = setUp();
    await phone.begin(10);
    await phone.chunk(0, 'abc');
    expect(phone.disk.files.size).toBe(1);
    await fail(phone);
    await vi.advanceTimersByTimeAsync(0);
    expect(phone.options.onProblem.mock.calls).toMatchObject([[{ name: 'Book.zip', state: 'failed', message }]]);
    expect(phone.disk.files.size).toBe(0);
    expect(phone.imported).toEqual([]);
  });

  test('a chunk of an upload that the phone has forgotten is told so', async () => {
    const { chunk, disk } = setUp();
    expect(await chunk(3, 'def')).toMatchObject({ state: 'failed', message: 'stopped' });
    expect(disk.made).toBe(0);
  });
});

describe('the server', () => {
  test.each(['/favicon.ico', '/upload', '/incoming/1', '/../library.db'])('has nothing at %s', async (path) => {
    const { begin, get } = setUp();
    await begin(10);
    expect(await get(path)).toMatchObject({ status: 404, body: '404' });
  });

  const file = { action: 'begin', id: 'a', name: 'a.txt', size: 1 };
  test.each([
    [403, undefined],
    [403, file],
    [403, { ...file, token: 'another' }],
    [400, { ...file, token: TOKEN, size: -1 }],
    [400, { ...file, token: TOKEN, size: 1.5 }],
    [400, { ...file, token: TOKEN, name: '/' }],
    [400, { ...file, token: TOKEN, action: 'read' }],
    [400, { token: TOKEN, action: 'chunk', id: 'a', offset: 0, data: base64(Buffer.alloc(CHUNK_BYTES + 3)) }],
  ])('answers %i to a message that its page would not send (%#)', async (status, body) => {
    const { post, changes } = setUp();
    expect(await post(body)).toMatchObject({ status });
    expect(changes).toEqual([]);
  });

  test('keeps the words of its page as text', async () => {
    const { body } = await setUp({ words: { title: '"></title><script>x</script>' } }).get('/');
    expect(body.match(/<script>/g)).toHaveLength(1);
    expect(body).toContain('<h1>&#34;&#62;&#60;/title&#62;');
  });
});

describe('idle time', () => {
  test('counts 10 minutes from the last visit, and stray requests are no visit', async () => {
    const { get, post, options } = setUp();
    await vi.advanceTimersByTimeAsync(5 * MINUTE);
    await get('/');
    await vi.advanceTimersByTimeAsync(10 * MINUTE - 1000);
    await Promise.all([get('/favicon.ico'), post({})]);
    expect(options.onIdle).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1000);
    expect(options.onIdle).toHaveBeenCalledOnce();
    expect(vi.getTimerCount()).toBe(0);
  });

  test('is kept when timers are stopped', async () => {
    const { get, options } = setUp();
    vi.setSystemTime(Date.now() + 10 * MINUTE);
    expect(await get('/')).toMatchObject({ status: 503 });
    expect(await get('/')).toMatchObject({ status: 503 });
    expect(options.onIdle).toHaveBeenCalledOnce();
  });

  test('does not run during a slow upload or its import', async () => {
    const { promise, resolve } = Promise.withResolvers();
    const { begin, chunk, options } = setUp({ importFile: () => promise });
    await begin(3);
    for (const offset of [0, 1, 2]) {
      await vi.advanceTimersByTimeAsync(9 * MINUTE);
      await chunk(offset, 'x');
    }
    await vi.advanceTimersByTimeAsync(30 * MINUTE);
    resolve({ added: true, message: 'Added' });
    await vi.advanceTimersByTimeAsync(9 * MINUTE);
    expect(options.onIdle).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(MINUTE);
    expect(options.onIdle).toHaveBeenCalledOnce();
  });
});

describe('a locked phone', () => {
  async function unlockedAfter(minutes, size) {
    let locked = true;
    const listeners = new Set();
    const onForeground = (listener) => (listeners.add(listener), () => listeners.delete(listener));
    const phone = setUp({ isInBackground: () => locked, onForeground });
    await phone.begin(size);
    await phone.chunk(0, 'x');
    await vi.advanceTimersByTimeAsync(1);
    vi.setSystemTime(Date.now() + minutes * MINUTE);
    // An overdue timer may fire before the app hears that it is in front.
    await vi.advanceTimersByTimeAsync(1000);
    locked = false;
    listeners.forEach((listener) => listener());
    await vi.advanceTimersByTimeAsync(MINUTE);
    return phone;
  }

  test('goes on with an upload after 59 minutes', async () => {
    const { chunk, imported } = await unlockedAfter(59, 2);
    await chunk(1, 'y');
    expect(imported).toMatchObject([{ bytes: Buffer.from('xy') }]);
  });

  test.each([
    [60, 'half an upload', 2],
    [10, 'no upload under way', 1],
  ])('stops after %i minutes with %s', async (minutes, _, size) => {
    const { options, disk } = await unlockedAfter(minutes, size);
    expect([options.onIdle.mock.calls.length, disk.files.size]).toEqual([1, 0]);
  });
});
