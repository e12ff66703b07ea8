import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { disk } from '../phone/fileSystem';
import { phone } from '../phone/phone';
import {
  control,
  doubleTap,
  eventually,
  focusGoesTo,
  hears,
  launch,
  makeAudioPlayable,
  moveAppTo,
  onCommit,
} from './device';

// After the device, which must replace the native modules first.
const { describeProgress } = jest.requireActual('@/i18n/describePlace');
const { getPlayer } = jest.requireActual('@/stores/engine');

const TITLE = 'Daisy Player guide';
const isPlaying = () => getPlayer().getState().playing;

/** Second by second, since `act` would merge all the changes inside it into one commit. */
async function commitsDuring(seconds) {
  onCommit.mockClear();
  for (let second = 0; second < seconds; second++) await act(() => phone.wait(1000));
  return onCommit.mock.calls.length;
}

test('no screen changes in the background, and screens that return show the present state', async () => {
  await launch();
  const path = join(disk.root, 'guide.zip');
  copyFileSync(join(__dirname, '../../assets/sample.zip'), path);
  jest
    .requireMock('expo-document-picker')
    .getDocumentAsync.mockResolvedValue({ assets: [{ name: 'guide.zip', uri: `file://${path}` }] });
  await doubleTap('Import', 'Choose files');
  await hears('1 added');
  makeAudioPlayable();
  await doubleTap(TITLE);
  await focusGoesTo(/^Play$/);
  await doubleTap('Play');
  expect(await commitsDuring(10)).toBeGreaterThan(8);

  // The skip while paused is announced, which changes the status line too.
  await moveAppTo('background');
  let commits = await commitsDuring(40);
  for (const button of ['pause', 'skipBackward']) {
    phone.pressRemote(button);
    commits += await commitsDuring(1);
  }
  expect([commits, isPlaying()]).toEqual([0, false]);

  await moveAppTo('active');
  expect(onCommit).toHaveBeenCalledTimes(1);
  await control('Play');
  expect((await control('Position')).props.accessibilityValue.text).toBe(describeProgress(getPlayer().getState()));

  // Android destroys the activity, the book is started from a headset, and the app is opened again.
  await moveAppTo('background');
  await screen.unmount();
  phone.pressRemote('play');
  await eventually(() => expect(isPlaying()).toBe(true));
  await moveAppTo('active');
  await launch();
  await doubleTap('Pause');
  await eventually(() => expect(phone.audio.playing).toBe(false));
});
