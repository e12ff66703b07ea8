import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { afterAll, expect, jest } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { App } from '@/App';
import { zipFiles } from '../../../../tools/daisy/zip';
import { disk } from '../phone/fileSystem';
import { phone } from '../phone/phone';

// The whole app on the simulated phone, used through a screen reader alone. One file is one launch.

jest.mock('expo-audio', () => jest.requireActual('../phone/phone').phone.expoAudio);
jest.mock('expo-speech', () => jest.requireActual('../phone/phone').phone.expoSpeech);
jest.mock('../../../../node_modules/expo-file-system/build/ExpoFileSystem', () => ({
  __esModule: true,
  default: jest.requireActual('../phone/fileSystem').nativeFileSystem,
}));
jest.mock('expo-file-system/legacy', () => jest.requireActual('../phone/fileSystem').nativeFileSystem);
jest.mock('expo-sqlite', () => jest.requireActual('../phone/sqlite'));
jest.mock('react-native-zip-archive', () => jest.requireActual('../phone/zipArchive'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('@/services/incoming/share', () => ({ onSharedFiles: jest.fn(() => () => {}) }));
jest.mock('@/services/wifi/wifiImport', () => ({ startWifiImport: jest.fn(() => () => {}) }));

const PATIENCE = { timeout: 20_000 };
const CONTROL_ROLES = ['button', 'switch', 'adjustable'];

phone.reset(Platform.OS);
disk.root = mkdtempSync(join(tmpdir(), 'daisy-screens-'));
const ticking = setInterval(() => phone.step(25), 25);
// The app is never shut down, and its sleep timer and polling would keep Jest waiting.
const timers = [];
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => timers[timers.push(start(...args)) - 1];
}
afterAll(() => {
  clearInterval(ticking);
  timers.forEach((timer) => clearTimeout(timer));
  rmSync(disk.root, { recursive: true });
});

/** Called each time that React hands a change to the native side. */
export const onCommit = jest.fn();

/** `active` or `background`. */
export async function moveAppTo(state) {
  const { calls, results } = AppState.addEventListener.mock;
  AppState.currentState = state;
  await act(() =>
    calls.forEach(([, listener], index) => results[index].value.remove.mock.calls.length === 0 && listener(state)),
  );
}

export async function launch() {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await render(
    <Profiler id="app" onRender={onCommit}>
      <App />
    </Profiler>,
  );
  await control('Switch to DAISY Online');
}

/** Launches on a library in `test/stored`. Those never change: every later release must open them whole. */
export async function launchOn(format) {
  const stored = join(__dirname, '../stored', format);
  for (const name of readdirSync(join(stored, 'app'))) {
    const to = join(disk.root, name === 'library.db' ? 'app/SQLite' : 'app', name);
    cpSync(join(stored, 'app', name), to, { recursive: true });
  }
  const settings = readFileSync(join(stored, 'settings.json'), 'utf8');
  await jest.requireMock('@react-native-async-storage/async-storage').setItem('settings', settings);
  await launch();
}

export const eventually = (check) => waitFor(check, PATIENCE);

export const announced = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

export async function hears(text) {
  await eventually(() => expect(announced().at(-1)).toEqual(text));
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
}

export async function focusGoesTo(label) {
  const labelOf = ([target]) => target.props?.accessibilityLabel;
  await eventually(() => expect(labelOf(AccessibilityInfo.sendAccessibilityEvent.mock.lastCall)).toMatch(label));
}

/** The frontmost control whose label starts so. */
export async function control(name) {
  return (await screen.findAllByLabelText(new RegExp(`^${name}(,|$)`), {}, PATIENCE)).at(-1);
}

export async function doubleTap(...names) {
  for (const name of names) await fireEvent.press(await control(name));
}

/** On the Find screen. */
export async function find(words) {
  await fireEvent.changeText(await control('Words'), words);
  await doubleTap('Find');
}

/** Picks one of a control's custom actions by its label. */
export async function chooseAction(name, label) {
  const element = await control(name);
  const { name: actionName } = element.props.accessibilityActions.find((action) => action.label === label);
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function swipe(name, actionName) {
  const element = await control(name);
  expect(element.props.accessibilityRole).toBe('adjustable');
  expect(element.props.accessibilityActions.some((action) => action.name === actionName)).toBe(
    Platform.OS === 'android',
  );
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** The prop that iOS's native view looks for before it sends each gesture. */
const NATIVE_PROPS = { onMagicTap: 'onAccessibilityMagicTap', onAccessibilityEscape: 'onAccessibilityEscape' };
const { validAttributes } = jest.requireActual(
  '../../../../node_modules/react-native/Libraries/NativeComponent/BaseViewConfig.ios',
).default;

/** One of VoiceOver's gestures, made while a control has the focus. It climbs through the views that are not flattened. */
export async function gesture(name, handler) {
  const prop = NATIVE_PROPS[handler];
  if (Platform.OS === 'ios') expect(validAttributes).toHaveProperty(prop);
  let element = await control(name);
  while (!element.props[prop] || element.props.collapsable !== false) element = element.parent;
  await act(() => element.props[handler]());
}

export const valueOf = async (name) => (await control(name)).props.accessibilityValue.text;

/** The file picker will give this ZIP, or else the sample book. */
export function offerBook(bytes = readFileSync(join(__dirname, '../../assets/sample.zip'))) {
  const path = join(mkdtempSync(join(disk.root, 'picked-')), 'book.zip');
  writeFileSync(path, bytes);
  const assets = [{ name: `${basename(dirname(path))}.zip`, uri: `file://${path}` }];
  jest.requireMock('expo-document-picker').getDocumentAsync.mockResolvedValue({ assets });
}

/** From the Library, through the file picker. */
export async function importBook(files) {
  offerBook(await zipFiles(files));
  await doubleTap('Import', 'Choose files');
  await hears('1 added');
}

/** The simulated phone decodes nothing, and takes a file's length from its text. */
export function makeAudioPlayable() {
  for (const path of readdirSync(disk.root, { recursive: true })) {
    if (path.endsWith('.mp3')) writeFileSync(join(disk.root, path), '600000');
  }
}

/** Everything that takes a touch or text has a role, a label and a hint, and its actions have labels of their own. */
export function expectEveryControlToSpeak() {
  const controls = screen.container.queryAll(({ type, props }) => type === 'TextInput' || Boolean(props.onClick));
  expect(controls.length).toBeGreaterThan(0);
  const mute = controls.filter(({ type, props }) => {
    const actions = (props.accessibilityActions ?? []).filter(({ name }) => !/^(in|de)crement$/.test(name));
    const labels = new Set(actions.map(({ label }) => label).filter(Boolean));
    const hasRole = type === 'TextInput' || CONTROL_ROLES.includes(props.accessibilityRole);
    return (
      !hasRole ||
      !(props.accessibilityLabel ?? props['aria-label']) ||
      !props.accessibilityHint ||
      labels.size < actions.length
    );
  });
  expect(mute.map(({ type, props }) => `${type} ${props.accessibilityLabel}`)).toEqual([]);
}
