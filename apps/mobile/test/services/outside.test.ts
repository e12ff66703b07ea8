import { describe, expect, test } from 'vitest';
import { syntheticPlan } from '../../../../tools/daisy/synthetic';
import { filesOf } from '../../../../tools/testing/books';
import { listen } from '../phone/listener';
import { phone } from '../phone/phone';

/** Six files of a minute. */
const PLAN = syntheticPlan({ hours: 0.1, sections: 6, phrases: 90, pages: 0 });

async function pocket(os, { files = {}, ms = 20_000, ...options } = {}) {
  const listener = await listen(os, new Map([...filesOf(PLAN), ...Object.entries(files)]), options);
  phone.locked = true;
  await listener.play(ms);
  return { ...listener, playing: () => listener.player.getState().playing };
}

describe.each(['ios', 'android'])('what happens to the player from outside, on %s', (os) => {
  test.each([0, 15_000, 45_000, 60_000])('a seek to %i ms is undone, and the place stays', async (fileMs) => {
    const { atMs, saved, notices, player } = await pocket(os);
    const before = atMs();
    phone.seekUnasked(fileMs);
    await phone.wait(1000);
    player.pause();
    await phone.wait(100);
    expect(atMs() - before).toBeGreaterThan(700);
    expect(atMs() - before).toBeLessThan(1100);
    expect([phone.audio.file, phone.audio.atMs, (await saved()).position.bookMs, notices]).toEqual([
      'a1.mp3',
      atMs(),
      atMs(),
      [],
    ]);
  });

  test.each([
    ['the app', ({ player }) => player.pause()],
    ['a headset', () => phone.pressRemote('pause')],
  ])('a pause by %s straight after such a seek keeps the place', async (_, pause) => {
    const listener = await pocket(os);
    const before = listener.atMs();
    phone.seekUnasked(50_000);
    pause(listener);
    await phone.wait(500);
    expect([listener.playing(), (await listener.saved()).position.bookMs]).toEqual([false, before]);
    await listener.play(500);
    expect(phone.audio.heard.at(-1).toMs - before).toBeLessThanOrEqual(500);
  });

  test('a file that cannot be sought in is reported, and not tried for ever', async () => {
    const { player, notices, heard } = await pocket(os, { files: { 'a1.mp3': '60000 unseekable' }, ms: 1000 });
    await player.step('seconds30', 1);
    await phone.wait(2000);
    expect([notices, heard().at(-1)[0]]).toEqual([['audio-undecodable'], 'a2.mp3']);
  });

  test.each([0, 50, 100])('damage inside a file is reported, with reports %i ms late', async (lateMs) => {
    const { player, notices, heard, playing } = await pocket(os, { files: { 'a1.mp3': '60000 damaged' }, ms: 1000 });
    phone.lateness = () => lateMs;
    await player.step('seconds30', 1);
    await phone.wait(2000);
    expect([notices, heard().at(-1)[0], playing()]).toEqual([['audio-undecodable'], 'a2.mp3', true]);
  });

  test.each([
    ['the Pause key', () => phone.pressRemote('pause')],
    ['the Stop key', () => phone.pressRemote('stop')],
    ['unplugging', () => phone.unplugHeadphones()],
    ['another app', () => phone.playAnotherApp()],
  ])('%s pauses the book at every moment between two files', async (_, act) => {
    const { player, play, playing } = await pocket(os, { ms: 0 });
    const nearEnd = { ...player.getState().position, bookMs: 59_000, offsetMs: 59_000 };
    phone.lateness = () => 50;
    for (let ms = 900; ms <= 1500; ms += 25) {
      await player.jumpTo(nearEnd);
      await phone.wait(500);
      await play(ms);
      act();
      await phone.wait(1000);
      expect([playing(), phone.audio.playing], `after ${ms} ms`).toEqual([false, false]);
    }
    expect(phone.audio.heard.at(-1).file).toBe('a2.mp3');
  });

  describe.each(['audio', 'text'])('in %s mode', (mode) => {
    const sounding = () => phone.audio.playing && (mode === 'audio' || phone.speech.sounding !== null);

    test.each([
      ['the app', ({ player }) => player.play()],
      ['a headset', () => phone.pressRemote('play')],
    ])('after a Stop key, Play in %s goes on from the same place', async (_, play) => {
      const listener = await pocket(os, { mode });
      phone.pressRemote('stop');
      await phone.wait(500);
      const stoppedAt = listener.atMs();
      expect([listener.playing(), sounding(), phone.audio.wantsToPlay]).toEqual([false, false, false]);
      play(listener);
      await phone.wait(500);
      expect([listener.playing(), sounding(), listener.notices]).toEqual([true, true, []]);
      expect(Math.abs(listener.atMs() - stoppedAt)).toBeLessThanOrEqual(500);
    });

    test('a pause while the player fills its buffer holds', async () => {
      const { player, playing } = await pocket(os, { mode });
      phone.seekUnasked(phone.audio.atMs);
      player.pause();
      await phone.wait(1000);
      expect([playing(), sounding()]).toEqual([false, false]);
    });

    test('a call that begins while a file is loading is waited out', async () => {
      const { player, playing } = await pocket(os, { mode });
      await player.jumpMinutes(2);
      phone.startCall();
      await phone.wait(5000);
      expect([playing(), phone.audio.playing, phone.speech.sounding]).toEqual([false, false, null]);
      phone.endCall();
      await phone.wait(500);
      expect([playing(), sounding()]).toEqual([true, true]);
    });

    test('a call does not start a book that the headphones had paused', async () => {
      const { playing } = await pocket(os, { mode });
      for (const event of ['unplugHeadphones', 'startCall', 'endCall']) {
        phone[event]();
        await phone.wait(5000);
      }
      expect([playing(), sounding()]).toEqual([false, false]);
    });

    test('a Play that a call refused takes effect when the call ends', async () => {
      const { play, playing } = await pocket(os, { mode });
      phone.startCall();
      await phone.wait(5000);
      await play(500);
      phone.endCall();
      await phone.wait(500);
      expect([playing(), sounding()]).toEqual([true, true]);
    });
  });
});

test('audio that Android has no decoder for is reported, and the place stays', async () => {
  const files = Object.fromEntries(PLAN.sections.map((_, index) => [`a${index + 1}.mp3`, '60000 mp2']));
  const { notices, atMs, playing } = await pocket('android', { files });
  expect([notices.at(-1), atMs(), playing()]).toEqual(['audio-undecodable', 0, false]);
});

test('a book that is started while TalkBack reads a long passage waits its turn', async () => {
  const { play, notices, playing } = await pocket('android', { mode: 'text', ms: 1000 });
  phone.pressRemote('pause');
  await phone.wait(500);
  phone.speech.screenReaderSpeaks(60_000);
  const before = phone.speech.words.length;
  await play(65_000);
  expect([notices, playing()]).toEqual([[], true]);
  expect(phone.speech.words.length).toBeGreaterThan(before);
});

test.each(['ios', 'android'])('on %s, a headset unplugged during a call leaves the book paused', async (os) => {
  const { playing } = await pocket(os, { ms: 2000 });
  for (const event of ['startCall', 'unplugHeadphones', 'endCall']) {
    phone[event]();
    await phone.wait(2000);
  }
  expect(playing()).toBe(false);
});

test.each([0, 3000])('an engine that dies, with %i ms of TalkBack, costs at most 11 s of silence', async (ms) => {
  const { notices } = await pocket('android', { mode: 'text', ms: 6000 });
  if (ms > 0) phone.speech.screenReaderSpeaks(ms);
  await phone.wait(500);
  phone.speech.die();
  phone.speech.words = [];
  await phone.wait(11_000);
  expect([phone.speech.words.length > 0, notices]).toEqual([true, []]);
});

test.each(['ios', 'android'])('on %s, Play during a call does not speak over it', async (os) => {
  const { play, player } = await listen(os, filesOf(PLAN), { mode: 'text' });
  await phone.wait(500);
  phone.startCall();
  await phone.wait(2000);
  await play(10_000);
  expect([phone.speech.words, player.getState().playing]).toEqual([[], false]);
});
