import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { openLibrary } from '@daisy-player/library';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { onSharedFiles } from '@/services/incoming/share';
import { nodePorts } from '../../../../tools/node/ports';
import { disk, systemFolder } from '../phone/fileSystem';

const phone = vi.hoisted(() => ({
  on(event, listener) {
    phone.events.on(event, listener);
    return { remove: () => phone.events.off(event, listener) };
  },
}));

vi.mock('react-native', () => ({ Platform: phone, AppState: { addEventListener: phone.on } }));
vi.mock('expo-modules-core', async () => {
  const { nativeFileSystem } = await import('../phone/fileSystem');
  return { requireNativeModule: () => nativeFileSystem, NativeModule: class {} };
});
vi.mock('expo-linking', () => ({ addEventListener: phone.on, getLinkingURL: () => phone.link }));
vi.mock('expo-share-intent', () => ({
  getScheme: () => 'daisyplayer',
  getShareExtensionKey: () => 'daisyplayerShareKey',
  ShareIntentModule: {
    addListener: phone.on,
    // Android forgets a share as it sends it. iOS keeps it until it is cleared.
    async getShareIntent() {
      const value = phone.waiting;
      if (phone.OS === 'android') phone.waiting = null;
      if (value) setImmediate(() => phone.events.emit('onChange', { value }));
    },
    clearShareIntent(key) {
      if (key === 'daisyplayerShareKey') phone.waiting = null;
    },
  },
}));

const RECORDING = { name: 'Lecture 3.m4a', bytes: fs.readFileSync(new URL('fixtures/tone.m4a', import.meta.url)) };
const NOTES = { name: 'Notes é.txt', bytes: Buffer.from('The first sentence. The second one.') };
const PROVIDER = 'content://org.example.recorder/';
const settle = () => new Promise((resolve) => setImmediate(resolve));
let root;

function keep(bytes) {
  const key = randomUUID();
  fs.writeFileSync(join(root, 'outside', key), bytes);
  return key;
}

/** What each platform's native module puts in the `value` of its event. */
const EVENTS = {
  ios(files) {
    const described = files.map(({ name, bytes }) => ({
      path: pathToFileURL(join(root, 'outside', keep(bytes))).href,
      ...{ fileName: name, fileSize: bytes.length, mimeType: 'application/octet-stream', type: 2 },
    }));
    return `{ "files": ${JSON.stringify(described).replaceAll('/', '\\/')}, "type": "file" }`;
  },
  android(files) {
    const described = files.map(({ name, bytes }) => ({
      contentUri: PROVIDER + keep(bytes),
      fileName: name,
      fileSize: String(bytes.length),
    }));
    return files.length === 1 ? { files: [described[0], ['type', 'file']] } : { files: described, type: 'file' };
  },
};

function arrive(value) {
  phone.waiting = value;
  if (phone.OS === 'ios') {
    phone.link = `daisyplayer://dataUrl=daisyplayerShareKey?nonce=${randomUUID()}#file`;
    phone.events.emit('url', { url: phone.link });
  }
  phone.events.emit('change', 'active');
  return settle();
}

async function openPhoneLibrary() {
  const ports = nodePorts(join(root, 'app'));
  const { copyIn } = ports.files;
  const outside = `${pathToFileURL(join(root, 'outside')).href}/`;
  ports.files.copyIn = (from, ...rest) => copyIn({ ...from, uri: from.uri.replace(PROVIDER, outside) }, ...rest);
  return openLibrary(ports);
}

beforeEach(() => {
  root = disk.root = fs.mkdtempSync(join(tmpdir(), 'share-'));
  fs.mkdirSync(join(root, 'outside'));
  Object.assign(phone, { events: new EventEmitter(), link: null, waiting: null });
});
afterEach(() => fs.rmSync(root, { recursive: true }));

test.each([
  ['ios', 'cold'],
  ['ios', 'running'],
  ['android', 'cold'],
  ['android', 'running'],
])('check 4: an .m4a shared on %s to a %s app appears in the library', async (OS, app) => {
  phone.OS = OS;
  const library = await openPhoneLibrary();
  const imports = [];
  if (app === 'cold') await arrive(EVENTS[OS]([RECORDING]));
  onSharedFiles((files) => imports.push(library.imports.add(files)));
  if (app === 'running') await arrive(EVENTS[OS]([RECORDING]));
  await settle();

  expect(await Promise.all(imports)).toMatchObject([[{ state: 'done' }]]);
  expect(await library.listBooks()).toMatchObject([{ title: 'Lecture 3', kind: 'audioFile', source: 'share' }]);
  // The copy that iOS made for us goes. Another app's own file stays.
  expect(fs.readdirSync(join(root, 'outside'))).toHaveLength(OS === 'ios' ? 0 : 1);
});

describe.each(['ios', 'android'])('on %s', (OS) => {
  beforeEach(() => void (phone.OS = OS));

  test('several files are one batch', async () => {
    const library = await openPhoneLibrary();
    const imports = [];
    onSharedFiles((files) => imports.push(library.imports.add(files)));
    await arrive(EVENTS[OS]([RECORDING, NOTES]));
    expect(await Promise.all(imports)).toMatchObject([
      [
        { fileName: RECORDING.name, books: [{ kind: 'audioFile' }] },
        { fileName: NOTES.name, books: [{ kind: 'txt' }] },
      ],
    ]);
  });

  test('each share is delivered once, and the same file can be shared again', async () => {
    const listener = vi.fn();
    const stop = onSharedFiles(listener);
    await arrive(EVENTS[OS]([NOTES]));
    phone.events.emit('change', 'active');
    stop();
    expect(phone.events.eventNames()).toEqual([]);
    onSharedFiles(listener);
    await settle();
    expect(listener).toHaveBeenCalledOnce();
    expect(phone.waiting).toBeNull();

    await arrive(EVENTS[OS]([NOTES]));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('a share of text is reported as no files', async () => {
    const listener = vi.fn();
    onSharedFiles(listener);
    const text = { text: 'A few words', type: 'text' };
    await arrive(OS === 'ios' ? JSON.stringify(text) : text);
    expect(listener).toHaveBeenCalledExactlyOnceWith([]);
  });
});

test('a file whose provider gives no name or size is still delivered', async () => {
  phone.OS = 'android';
  const listener = vi.fn();
  onSharedFiles(listener);
  await arrive({ files: [{ contentUri: `${PROVIDER}memo.m4a` }, ['type', 'file']] });
  expect(listener).toHaveBeenCalledExactlyOnceWith([
    { name: 'memo.m4a', source: 'share', location: { uri: `${PROVIDER}memo.m4a`, size: null, temporary: false } },
  ]);
});

describe('on iOS after a kill', () => {
  /** As the share extension makes one. */
  function copyInGroup() {
    const path = join(systemFolder('group'), `${randomUUID().toUpperCase()}.txt`);
    fs.writeFileSync(path, NOTES.bytes);
    return path;
  }

  async function launch() {
    phone.OS = 'ios';
    vi.resetModules();
    const listener = vi.fn();
    const fresh = await import('@/services/incoming/share');
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    fresh.onSharedFiles(listener);
    await settle();
    return listener;
  }

  test('copies that no share names are removed, and nothing else is', async () => {
    const [stranded, systemFile] = [copyInGroup(), join(systemFolder('group'), '.metadata.plist')];
    fs.writeFileSync(systemFile, '');
    expect(await launch()).not.toHaveBeenCalled();
    const arriving = copyInGroup();
    await vi.runAllTimersAsync();
    expect([stranded, systemFile, arriving].map(fs.existsSync)).toEqual([false, true, true]);
  });

  test('a share that was never collected is delivered with no link, and its copy is left to the import', async () => {
    const path = copyInGroup();
    phone.waiting = JSON.stringify({ files: [{ path: pathToFileURL(path).href, fileName: NOTES.name }] });
    const { waiting } = phone;
    const listener = await launch();
    expect(listener.mock.calls).toMatchObject([[[{ name: NOTES.name }]]]);
    // Its link may also just have been late.
    await arrive(waiting);
    expect(listener).toHaveBeenCalledOnce();
    await vi.runAllTimersAsync();
    expect(fs.existsSync(path)).toBe(true);
  });
});
