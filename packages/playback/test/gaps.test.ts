import { describe, expect, test } from 'vitest';
import { chaptersBook, sentenceOf } from '../../../tools/testing/chapters';
import { opened, settled } from './rig';

const ROW = { audio: 'phrase', text: 'sentence' };
const OTHER = { audio: 'text', text: 'audio' };

const press = (player, count, unit, direction) =>
  Promise.all(Array.from({ length: count }, () => player.step(unit, direction)));

describe.each([
  ['audio', ['whole', 'no audio', 'whole'], 10, 'Chapter 3'],
  ['text', ['whole', 'no text', 'whole'], 10, 'Chapter 3'],
  ['audio', ['some audio'], 3, sentenceOf(1, 7)],
  ['text', ['some text'], 3, sentenceOf(1, 7)],
])('where %s is missing from %j', (mode, kinds, rowsBefore, after) => {
  const notice = (outcome) => ({ type: `${mode}-missing`, outcome });

  test('a switch into the gap pauses and says why, and a switch back loses nothing', async () => {
    const { player, state, notices } = await opened(chaptersBook(...kinds), { mode: OTHER[mode] });
    player.play();
    await press(player, rowsBefore + 1, ROW[OTHER[mode]], 1);
    const { position } = state();
    await player.setMode(mode);
    expect([state().playing, notices]).toEqual([false, [notice('stopped')]]);
    await player.setMode(OTHER[mode]);
    expect(state().position).toEqual(position);
  });

  test('playing on says that it is skipped, and Go back leads into it', async () => {
    const { player, state, notices, utter, report } = await opened(chaptersBook(...kinds), { mode });
    player.play();
    await press(player, rowsBefore - 1, ROW[mode], 1);
    if (mode === 'text') for (const ends of [true, false]) await utter({ ends });
    else await report({ type: 'tick', fileMs: 4000 * rowsBefore });
    expect([state().sentence, notices]).toEqual([after, [notice('skipped')]]);
    await player.goBack();
    expect(notices.at(-1)).toEqual(notice('stopped'));
  });

  test.each([
    [ROW[mode], rowsBefore + 2],
    ['seconds30', rowsBefore > 3 ? 2 : 1],
  ])('so does Next by %s, among quick presses', async (unit, count) => {
    const { player, state, notices } = await opened(chaptersBook(...kinds, 'whole', 'whole'), { mode });
    player.play();
    await press(player, count, unit, 1);
    expect([state().playing, notices]).toEqual([true, [notice('skipped')]]);
    await player.goBack();
    expect(notices.at(-1)).toEqual(notice('stopped'));
  });
});

test.each([
  ['text', 'heading'],
  ['audio', 'heading1'],
  ['text', 'seconds30'],
  ['audio', 'seconds30'],
])('in %s, quick presses by %s land where slow ones do', async (mode, unit) => {
  const kinds = [
    'whole',
    'no text',
    'no audio',
    'whole',
    'no text',
    'no text',
    'no audio',
    'no audio',
    'whole',
    'whole',
  ];
  const { player, state } = await opened(chaptersBook(...kinds), { mode });
  for (const direction of [1, -1]) {
    const slow = [];
    await player.jumpMinutes(-999 * direction);
    while (slow.length < 9) slow.push((await player.step(unit, direction), state().position));
    for (const [index, position] of slow.entries()) {
      await player.jumpMinutes(-999 * direction);
      await press(player, index + 1, unit, direction);
      expect(state().position).toEqual(position);
    }
  }
});

test('quick presses that pass through missing audio leave the book playing', async () => {
  const { player, state, notices } = await opened(chaptersBook('whole', 'no file', 'whole'));
  player.play();
  await press(player, 2, 'heading1', 1);
  expect([state().playing, state().heading.label, notices]).toEqual([true, 'Chapter 3', []]);
});

test('Play straight after a jump into missing audio goes on after it, and says only that', async () => {
  const { player, state, notices } = await opened(chaptersBook('whole', 'no file', 'whole'));
  void player.step('heading1', 1);
  player.play();
  await settled();
  expect([state().playing, notices]).toEqual([true, [{ type: 'audio-missing', outcome: 'skipped' }]]);
});

test.each([
  ['missing', { type: 'audio-missing', outcome: 'skipped' }],
  ['ready', { type: 'audio-undecodable' }],
])('a file that fails as it plays, and is %s on a second look, gives %j', async (status, notice) => {
  const { player, device, notices, report } = await opened(chaptersBook('whole', 'whole'));
  player.play();
  await settled();
  device.cue = async (path) => ({ status: path.endsWith('a1.mp3') ? status : 'ready', durationMs: 0 });
  await report({ type: 'failed' });
  expect(notices).toEqual([notice]);
});
