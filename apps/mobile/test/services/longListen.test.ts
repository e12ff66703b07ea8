import { describe, expect, test } from 'vitest';
import { seededRandom, syntheticPlan } from '../../../../tools/daisy/synthetic';
import { filesOf } from '../../../../tools/testing/books';
import { listen } from '../phone/listener';
import { phone } from '../phone/phone';

/** An hour, in files of a minute and phrases of 4 s. */
const PLAN = syntheticPlan({ hours: 1, sections: 60, phrases: 900, pages: 0 });
const FILE_MS = 60_000;
// Numbered words, so that what is heard says where in the book it is.
const SENTENCES = PLAN.sections.flat();
let wordCount = 0;
for (const sentence of SENTENCES) {
  sentence.firstWord = wordCount;
  sentence.text = `${Array.from({ length: 10 }, () => `W${wordCount++}`).join(' ')}.`;
}

/** How each mode tells where the sound is, as stretches of milliseconds or of words, and where a saved place is. */
const MODES = {
  audio: {
    length: 60 * FILE_MS,
    heard: () =>
      phone.audio.heard.map(({ file, fromMs, toMs }) => {
        const startMs = (Number(/\d+/.exec(file)) - 1) * FILE_MS;
        return [startMs + fromMs, startMs + toMs];
      }),
    log: () => phone.audio.heard,
    placeOf: ({ bookMs }) => bookMs,
    /** Sound that the engine had not yet been told of may be heard again. */
    repeatable: 400,
    /** A player that is this little past the place is not sought back. */
    overrun: 30,
    skip: [29_500, 30_500],
  },
  text: {
    length: wordCount,
    heard: () => phone.speech.words.map(({ text }) => Number(/\d+/.exec(text))).map((word) => [word, word + 1]),
    log: () => phone.speech.words,
    placeOf: ({ sectionIndex, charOffset }) => {
      const rows = PLAN.sections[sectionIndex];
      let start = 0;
      return rows.find(({ text }) => (start += text.length + 1) > charOffset + 1)?.firstWord ?? wordCount;
    },
    /** A pause goes back to the start of its sentence, or of the one that has only just ended. */
    repeatable: 11,
    overrun: 0,
    skip: [50, 130],
  },
};

describe.each(['ios', 'android'])('an hour on %s, with all that a day brings', (os) => {
  test.each(Object.keys(MODES))(
    'in %s mode everything is heard in order, and the saved place is right',
    async (mode) => {
      const { length, heard, log, placeOf, repeatable, overrun, skip } = MODES[mode];
      const { player, play, saved, notices } = await listen(os, filesOf(PLAN), { mode });
      const random = seededRandom(12);
      const upTo = (ms) => phone.wait(random() * ms);
      const savedPlace = async () => placeOf((await saved()).position);
      phone.lateness = () => 100 * random() ** 3;

      /** Where the listener is: the end of what was last heard, or the landing of a skip. */
      let reached = 0;
      let furthest = 0;
      function expectHeardInOrder() {
        for (const [from, to] of heard()) {
          expect(from).toBeLessThanOrEqual(Math.min(furthest, reached + overrun));
          expect(from).toBeGreaterThanOrEqual(reached - repeatable);
          reached = to;
          furthest = Math.max(furthest, to);
        }
        log().length = 0;
      }

      async function expectPausedAndSaved() {
        await phone.wait(1000);
        expectHeardInOrder();
        expect([player.getState().playing, phone.audio.playing]).toEqual([false, false]);
        expect(phone.speech.queue.filter(({ options }) => options)).toEqual([]);
        const behind = reached - (await savedPlace());
        expect(behind).toBeGreaterThanOrEqual(0);
        expect(behind).toBeLessThanOrEqual(repeatable);
        reached -= behind;
      }

      const pausedBy = (pause, meanwhile) => async () => {
        pause();
        await expectPausedAndSaved();
        await meanwhile?.();
        phone.pressRemote('play');
      };

      /** Back and then forward, which must leave nothing unheard. */
      async function skipAbout() {
        if (reached < 2 * skip[1] || reached > length - skip[1]) return;
        for (const [button, sign] of [
          ['skipBackward', -1],
          ['skipForward', 1],
          ['skipBackward', -1],
        ]) {
          phone.pressRemote(button);
          await phone.wait(500);
          const moved = sign * ((await savedPlace()) - reached);
          expect(moved).toBeGreaterThanOrEqual(skip[0]);
          expect(moved).toBeLessThanOrEqual(skip[1]);
          reached += sign * moved;
        }
      }

      const events = {
        async screenReader() {
          for (let swipes = 1 + random() * 6; swipes > 1; swipes--) {
            phone.speech.screenReaderSpeaks(200 + random() ** 3 * 20_000);
            await upTo(1500);
          }
        },
        async call() {
          phone.startCall();
          await expectPausedAndSaved();
          await upTo(10_000);
          phone.endCall();
        },
        pauseKey: pausedBy(() => phone.pressRemote('pause')),
        stopKey: pausedBy(() => phone.pressRemote('stop')),
        unplug: pausedBy(() => phone.unplugHeadphones()),
        skipKeys: pausedBy(() => phone.pressRemote('pause'), skipAbout),
        speechEngineDies: () => os === 'android' && phone.speech.die(),
        // Losing the activity is the same to the player as a lock: timers stop, and the app saves.
        async lock() {
          phone.locked = !phone.locked;
          await player.save();
        },
      };
      const names = [...Object.keys(events), 'screenReader', 'screenReader', 'call', 'lock'];

      const happened = new Set();
      await play(1000);
      while (furthest < length - 2 * skip[1]) {
        const name = names[Math.floor(random() * names.length)];
        happened.add(name);
        await events[name]();
        await phone.wait(1000);
        await upTo(40_000);
        expectHeardInOrder();
        expect(player.getState().playing, `after ${name}`).toBe(true);
      }
      await phone.wait(5 * 60_000);
      expectHeardInOrder();
      expect([furthest, happened.size]).toEqual([length, Object.keys(events).length]);
      expect(notices.filter((notice) => notice !== 'landed')).toEqual(['end-of-book']);
    },
  );
});
