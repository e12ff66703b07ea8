import { expect, test } from 'vitest';
import { chaptersBook } from '../../../tools/testing/chapters';
import { opened, settled } from './rig';

// What the sleep timer and calls do while nobody presses anything.

const THREE = () => chaptersBook('whole', 'whole', 'whole');
const BEGAN = { type: 'interruption-began' };
const ENDED = { type: 'interruption-ended', shouldResume: true };
const tick = (fileMs) => ({ type: 'tick', fileMs });

test('the end of a call does not start a book that was opened during it', async () => {
  const { player, ids, open, report, state } = await opened(THREE(), {}, chaptersBook('whole'));
  player.play();
  await report(BEGAN);
  await player.close(ids[0]);
  await open(ids[1]);
  await report(ENDED);
  expect(state().playing).toBe(false);
});

test('an alarm does not wake a book that slept after an interruption with no end', async () => {
  const { player, report, state } = await opened(THREE());
  player.play();
  await report(BEGAN);
  await report({ type: 'resume' });
  player.setSleepTimer(15);
  await report(tick(100), 16 * 60_000);
  await report(BEGAN, 3_600_000);
  await report(ENDED);
  expect(state().playing).toBe(false);
});

test('a fade that reaches the end of the book returns to its start, and says nothing', async () => {
  const { player, report, state, notices } = await opened(chaptersBook('whole'));
  player.play();
  await player.jumpMinutes(37 / 60);
  player.setSleepTimer(1);
  await report(tick(37_100), 60_100);
  await report(tick(40_000), 2900);
  expect([state().position.bookMs, state().playing, state().sleepTimer, notices]).toEqual([37_100, false, null, []]);
});

test('a timer that is set anew as the fade ends keeps the book playing', async () => {
  const { player, device, state } = await opened(THREE());
  player.play();
  player.setSleepTimer(1);
  await settled();
  device.now += 70_000;
  player.setSleepTimer(15);
  device.emit(tick(100));
  await settled();
  expect([state().playing, state().sleepTimer.minutes]).toEqual([true, 15]);
});

test('closing a book ends its timer', async () => {
  const { player, ids, open, state } = await opened(THREE(), {}, chaptersBook('whole'));
  player.setSleepTimer(15);
  await settled();
  await player.close(ids[0]);
  await open(ids[1]);
  expect(state().sleepTimer).toBeNull();
});

test('a book that is only opened anew keeps its timer', async () => {
  const { player, ids, open, state } = await opened(THREE());
  player.setSleepTimer(15);
  await settled();
  await player.close(ids[0], { reopens: true });
  await open(ids[0]);
  expect(state().sleepTimer.minutes).toBe(15);
});

test('Go back passes over the place that the timer marked, while the listener is still there', async () => {
  const { player, state } = await opened(THREE());
  await player.jumpMinutes(1);
  player.setSleepTimer(15);
  const places = [];
  while (places.length < 3) places.push((await player.goBack(), state().position.bookMs));
  expect(places).toEqual([0, 60_000, 0]);
});
