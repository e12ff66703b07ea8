import { describe, expect, test } from 'vitest';
import { syntheticPlan } from '../../../../tools/daisy/synthetic';
import { filesOf } from '../../../../tools/testing/books';
import { listen } from '../phone/listener';
import { phone } from '../phone/phone';

/** An hour, in files of a minute and phrases of 4 s. */
const PLAN = syntheticPlan({ hours: 1, sections: 60, phrases: 900, pages: 20 });
const TEXTS = PLAN.sections.flat().map(({ kind, text }) => (kind === 'page' ? `Page ${text}` : text));
const MINUTE = 60_000;

describe.each(['ios', 'android'].flatMap((os) => ['audio', 'text'].map((mode) => [os, mode])))(
  'a locked %s phone in %s mode',
  (os, mode) => {
    async function pocket(options) {
      const listener = await listen(os, filesOf(PLAN), { mode, ...options });
      await listener.play(1000);
      phone.locked = true;
      const sounding = () => (mode === 'audio' ? phone.audio.playing : phone.speech.sounding !== null);
      return { ...listener, sounding, state: listener.player.getState };
    }

    test('plays ten minutes across file ends, saving as it goes', async () => {
      const { heard, saved, atMs, notices } = await pocket();
      await phone.wait(10 * MINUTE + 10_000);
      if (mode === 'audio')
        expect(heard().slice(0, 10)).toEqual(Array.from({ length: 10 }, (_, index) => [`a${index + 1}.mp3`, 0, 60]));
      else expect(phone.speech.finished).toEqual(TEXTS.slice(0, phone.speech.begun.length - 1));
      expect(atMs()).toBeGreaterThan(9 * MINUTE);
      expect(atMs() - (await saved()).position.bookMs).toBeLessThanOrEqual(mode === 'audio' ? 5100 : 8000);
      expect(notices).toEqual([]);
      expect(phone.audioMode).toEqual({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMixPersistent',
      });
      expect(phone.audio.lockScreen).toMatchObject({
        metadata: { title: PLAN.title },
        options: { isLiveStream: true },
      });
    });

    test('pauses and saves for a call, and goes on afterwards at its speed, from the start of the sentence', async () => {
      const { sounding, saved, state } = await pocket({ audioSpeed: 3 });
      await phone.wait(6000);
      const [sentence, fileMs] = [phone.speech.sounding, phone.audio.atMs];
      phone.startCall();
      await phone.wait(MINUTE);
      expect([sounding(), state().playing, (await saved()).position]).toEqual([false, false, state().position]);
      phone.endCall();
      await phone.wait(300);
      expect([sounding(), state().playing]).toEqual([true, true]);
      if (mode === 'audio') expect([state().position.bookMs > fileMs, phone.audio.rate]).toEqual([true, 3]);
      else expect(phone.speech.sounding).toBe(sentence);
    });

    test.each([
      ['the listener paused', ({ player }) => player.pause(), true],
      ['the sleep timer ended', () => phone.wait(16 * MINUTE), true],
      ['the system does not resume', () => {}, false],
    ])('stays paused after a call if %s, until Play on the lock screen', async (_, meanwhile, systemResumes) => {
      const listener = await pocket();
      listener.player.setSleepTimer(15);
      phone.startCall();
      await phone.wait(1000);
      const before = listener.state().position;
      await meanwhile(listener);
      phone.endCall({ systemResumes });
      await phone.wait(1000);
      expect([listener.sounding(), listener.state().playing, listener.state().position]).toEqual([
        false,
        false,
        before,
      ]);
      phone.pressRemote('play');
      await phone.wait(300);
      expect([listener.sounding(), phone.audio.volume]).toEqual([true, 1]);
    });

    test('pauses and saves when the headphones come out', async () => {
      const { sounding, saved, state } = await pocket();
      await phone.wait(7000);
      phone.unplugHeadphones();
      await phone.wait(5000);
      expect([sounding(), state().playing, (await saved()).position]).toEqual([false, false, state().position]);
      if (mode === 'audio') expect(state().position.bookMs).toBe(phone.audio.atMs);
    });

    test('remote skips move 30 seconds along the book, across files, and are saved', async () => {
      const { saved, state } = await pocket();
      phone.pressRemote('pause');
      await phone.wait(200);
      const start = state().position;
      for (const button of ['skipForward', 'skipForward', 'skipForward', 'skipBackward']) phone.pressRemote(button);
      await phone.wait(500);
      const { position } = await saved();
      if (mode === 'audio') expect([position.bookMs - start.bookMs, phone.audio.file]).toEqual([MINUTE, 'a2.mp3']);
      else expect(Math.abs(position.bookChar - start.bookChar - 900)).toBeLessThan(300);
    });

    test('the sleep timer fades, pauses in silence where the fade began, and restores the volume', async () => {
      const { player, sounding, saved, state, notices } = await pocket();
      const setAt = state().position;
      player.setSleepTimer(15);
      await phone.wait(15 * MINUTE + 50);
      const fadeFrom = state().position.bookMs;
      await phone.wait(2450);
      expect(phone.audio.volume).toBeCloseTo(0.5, 1);
      await phone.wait(3000);
      expect([sounding(), state().sleepTimer, phone.audio.volume, notices]).toEqual([false, null, 1, []]);
      const place = await saved();
      expect(Math.abs(place.position.bookMs - fadeFrom)).toBeLessThanOrEqual(100);
      expect(place.recentPlaces).toEqual([setAt]);
    });
  },
);
