import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  control,
  doubleTap,
  expectEveryControlToSpeak,
  focusGoesTo,
  gesture,
  hears,
  launch,
  makeAudioPlayable,
  offerBook,
} from './device';

const isOn = async (name) => (await control(name)).props.accessibilityState.checked;

test('the old switch for notes carries over, and Reading options has the switches that the book needs', async () => {
  await jest
    .requireMock('@react-native-async-storage/async-storage')
    .setItem('settings', JSON.stringify({ state: { readPageNumbers: true, readNotes: false }, version: 1 }));
  await launch();
  offerBook();
  await doubleTap('Import', 'Choose files');
  await hears('1 added');
  makeAudioPlayable();
  await doubleTap('Daisy Player guide');

  await doubleTap('More', 'Reading options');
  await focusGoesTo('Read page numbers');
  expectEveryControlToSpeak();
  expect(screen.queryByLabelText('Read sidebars')).toBeNull();
  await doubleTap('Read page numbers');
  expect(await isOn('Read page numbers')).toBe(false);
  await doubleTap('Done');
  await gesture('More', 'onAccessibilityEscape');

  await doubleTap('Settings');
  const names = ['page numbers', 'notes', 'sidebars', 'producer’s notes', 'image descriptions'];
  for (const name of names) expect([name, await isOn(`Read ${name}`)]).toEqual([name, false]);
});
