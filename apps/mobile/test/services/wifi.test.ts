import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { startWifiImport } from '@/services/wifi/wifiImport';
import { serve } from '@/services/wifi/server';
import { networkOn } from '../phone/network';

const { phone, bridge } = vi.hoisted(() => ({
  phone: {},
  bridge: { start: vi.fn(), respond: vi.fn(), stop: vi.fn() },
}));

vi.mock('react-native-http-bridge-refurbished', () => bridge);
vi.mock('expo', () => ({ uuid: { v4: () => 'uuid' } }));
vi.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));
vi.mock('@/services/wifi/uploadStore', () => ({
  uploadStore: {
    create: () => 'incoming/1',
    append: async () => 1,
    remove() {},
    freeBytes: async () => 2 ** 30,
    emptyBytes: () => 2 ** 30,
  },
}));
vi.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE' },
  getNetworkStateAsync: async () => ({ type: phone.type }),
  getIpAddressAsync: async () => phone.address,
  addNetworkStateListener(listener) {
    phone.onNetwork = listener;
    return { remove: () => (phone.onNetwork = undefined) };
  },
}));

const settle = () => vi.dynamicImportSettled();
const request = (event) => bridge.start.mock.lastCall[2]({ requestId: '1:1', type: 'POST', url: '/upload', ...event });
const SERVING = { state: 'serving', host: '192.168.1.20', port: 8080 };
let stop;

async function start() {
  const options = {
    port: 8080,
    maxBytes: 100,
    importFile: vi.fn(async () => ({ added: true, message: 'Added' })),
    describeProblem: String,
    ...{ onStatus: vi.fn(), onUpload: vi.fn(), onProblem: vi.fn() },
  };
  stop = startWifiImport(options);
  await settle();
  await settle();
  return { ...options, statuses: () => options.onStatus.mock.calls.flat() };
}

async function changeNetwork(type) {
  phone.onNetwork({ type });
  await settle();
  await settle();
}

beforeEach(() => {
  vi.resetAllMocks();
  bridge.start.mockResolvedValue(true);
  Object.assign(phone, { type: 'WIFI', address: '192.168.1.20' });
});
afterEach(() => stop?.());

test('serves on Wi-Fi without advertising itself, and stops once', async () => {
  const { statuses } = await start();
  expect(statuses()).toEqual([SERVING]);
  expect(bridge.start).toHaveBeenCalledExactlyOnceWith(8080, null, expect.any(Function));
  stop();
  stop();
  expect(bridge.stop).toHaveBeenCalledOnce();
  expect(phone.onNetwork).toBeUndefined();
});

const WIFI = { transports: ['WIFI'], address: SERVING.host };
const MOBILE = { transports: ['CELLULAR'], address: '10.64.0.7' };
const tunnelOver = (...under) => ({ transports: ['VPN', ...under], address: '10.8.0.2' });

describe.each(['ios', 'android'])('on %s', (os) => {
  test.each([
    ['no network', []],
    ['mobile data', [MOBILE]],
    ['a VPN over mobile data', [tunnelOver('CELLULAR'), MOBILE]],
    ['a Wi-Fi that gave no address', [{ ...WIFI, address: '169.254.3.4' }]],
  ])('does not serve with %s', async (_, links) => {
    Object.assign(phone, networkOn(os, links));
    expect((await start()).statuses()).toEqual([{ state: 'noWifi' }]);
    expect(bridge.start).not.toHaveBeenCalled();
  });

  test.each([
    ['a VPN', [tunnelOver(), WIFI]],
    ['a VPN over Wi-Fi', [tunnelOver('WIFI'), WIFI]],
    ['a VPN over both networks', [tunnelOver('WIFI', 'CELLULAR'), MOBILE, WIFI]],
    ['mobile data, where the Wi-Fi has no internet', [MOBILE, WIFI]],
  ])("serves at the Wi-Fi's own address beside %s", async (_, links) => {
    Object.assign(phone, networkOn(os, links));
    expect((await start()).statuses()).toEqual([SERVING]);
  });
});

test('an upload goes on after a gap in the Wi-Fi, and reaches the import as a Wi-Fi file', async () => {
  const { statuses, importFile } = await start();
  request({ postData: { token: 'uuid', action: 'begin', id: 'a', name: 'a.txt', size: 1 } });
  await changeNetwork('WIFI');
  await changeNetwork('NONE');
  expect(bridge.stop).toHaveBeenCalledOnce();
  await changeNetwork('WIFI');
  request({ postData: { token: 'uuid', action: 'chunk', id: 'a', offset: 0, data: 'eA==' } });
  await settle();
  expect(statuses()).toEqual([SERVING, { state: 'noWifi' }, SERVING]);
  expect(importFile).toHaveBeenCalledExactlyOnceWith({
    name: 'a.txt',
    source: 'wifi',
    location: { path: 'incoming/1' },
  });
});

test.each([
  ['portInUse', async () => false],
  ['failed', () => Promise.reject(new Error('no native module'))],
])('reports %s', async (state, outcome) => {
  bridge.start.mockImplementation(outcome);
  expect((await start()).statuses()).toEqual([{ state }]);
  expect(bridge.stop).toHaveBeenCalledOnce();
});

test('a server that is stopped while it loads never starts', async () => {
  const server = serve(8080, vi.fn());
  server.stop();
  expect(await server.started).toBe('stopped');
  expect(bridge.start).not.toHaveBeenCalled();
});

test.each([
  ['iOS', { url: '/upload?x=1', postData: { a: 'é' } }, { a: 'é' }],
  ['Android', { postData: '{"a":"é"}' }, { a: 'é' }],
  ['Android, broken JSON', { postData: '{"a"' }, undefined],
  ['Android, a form', { postData: null }, null],
])('reads a request from %s', async (_name, event, body) => {
  const handle = vi.fn(async () => ({ status: 200, type: 'text/plain', body: 'ok' }));
  await serve(8080, handle).started;
  request(event);
  await settle();
  expect(handle).toHaveBeenCalledExactlyOnceWith({ method: 'POST', path: '/upload', body });
  expect(bridge.respond).toHaveBeenCalledExactlyOnceWith('1:1', 200, 'text/plain', 'ok');
});

test('a request that is open at a stop is answered before it, and not again', async () => {
  const { promise, resolve } = Promise.withResolvers();
  const server = serve(8080, () => promise);
  await server.started;
  request({});
  server.stop();
  resolve({ status: 200, type: 'text/plain', body: 'late' });
  await settle();
  expect(bridge.respond).toHaveBeenCalledExactlyOnceWith('1:1', 503, expect.any(String), expect.any(String));
  expect(bridge.respond).toHaveBeenCalledBefore(bridge.stop);
});
