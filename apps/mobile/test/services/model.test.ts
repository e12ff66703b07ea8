import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { seededRandom, syntheticPlan } from '../../../../tools/daisy/synthetic';
import { filesOf } from '../../../../tools/testing/books';
import { listenTo, shelve } from '../phone/listener';
import { phone } from '../phone/phone';

// Twelve files of 30 s, each with a heading at its start.
const PLAN = syntheticPlan({ hours: 0.1, sections: 12, phrases: 120, pages: 0 });
const FILE_MS = 30_000;
const BOOK_MS = 12 * FILE_MS;
const SETTLE_MS = 1200;

const command = fc.oneof(
  fc.constantFrom(
    'play',
    'play',
    'pause',
    'forward',
    'back',
    'heading',
    'remote play',
    'remote skip',
    'unplug',
    'call',
    'wait',
  ),
  fc.integer({ min: 1, max: 11 }).map((file) => file * FILE_MS - 500),
);
const scenario = fc.record({
  seed: fc.nat(),
  locked: fc.boolean(),
  /** The commands of one burst follow each other with no time to load, seek or report. */
  bursts: fc.array(fc.array(command, { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 4 }),
});

const heardMs = () => phone.audio.heard.reduce((sum, { fromMs, toMs }) => sum + toMs - fromMs, 0);
const deviceMs = () => (Number(/\d+/.exec(phone.audio.file)) - 1) * FILE_MS + phone.audio.atMs;

test.each(['ios', 'android'])(
  'on %s the place is the one that the commands imply, whatever the events do',
  async (os) => {
    const { library, books } = await shelve(filesOf(PLAN));
    const start = (await library.openBook(books[0].id)).place;

    const property = fc.asyncProperty(scenario, async ({ seed, locked, bursts }) => {
      let saved = start;
      const adapt = (book) => ({ ...book, place: start, savePlace: async (place) => void (saved = place) });
      const { player, atMs } = await listenTo(os, library, books[0].id, { adapt });
      const random = seededRandom(seed);
      phone.locked = locked;
      phone.lateness = () => 100 * random() ** 3;
      // With timers stopped, nothing can make up for a lost report.
      phone.loses = () => !locked && random() < 0.1;

      // The model: where the last jump led, plus all that has been heard since.
      let [base, heardAtBase, playing, slackMs] = [0, 0, false, 0];
      const expected = () => base + heardMs() - heardAtBase;
      const jumped = (to, relative) => {
        // A jump from a playing book starts from the last tick that arrived.
        slackMs = relative ? slackMs + (phone.audio.playing ? 600 : 0) : 0;
        [base, heardAtBase] = [Math.min(BOOK_MS, Math.max(0, to)), heardMs()];
        playing &&= base < BOOK_MS;
      };
      const fromOutside = async (act) => {
        await phone.wait(SETTLE_MS);
        act();
        await phone.wait(SETTLE_MS);
      };
      const commands = {
        play: () => ((playing = expected() < BOOK_MS), player.play()),
        pause: () => ((playing = false), player.pause()),
        forward: () => (jumped(expected() + 30_000, true), player.step('seconds30', 1)),
        back: () => (jumped(expected() - 30_000, true), player.step('seconds30', -1)),
        heading: () => (jumped((Math.floor(atMs() / FILE_MS) + 1) * FILE_MS, false), player.step('heading2', 1)),
        'remote play': () => fromOutside(() => ((playing = true), phone.pressRemote('play'))),
        'remote skip': () =>
          fromOutside(() => ((slackMs += 200), jumped(expected() + 30_000, true), phone.pressRemote('skipForward'))),
        unplug: () => fromOutside(() => ((playing = false), phone.unplugHeadphones())),
        call: () => fromOutside(() => phone.startCall()).then(() => fromOutside(() => phone.endCall())),
        wait: () => phone.wait(100),
      };

      for (const burst of bursts) {
        for (const name of burst) {
          if (expected() > BOOK_MS - 2 * FILE_MS) return;
          if (typeof name === 'string') await commands[name]();
          else {
            jumped(name, false);
            await player.jumpTo({
              ...start.position,
              sectionIndex: Math.floor(name / FILE_MS),
              offsetMs: name % FILE_MS,
              bookMs: name,
            });
          }
          // What sounds between a resume and the engine's word on it is heard again.
          if (name === 'remote play' || name === 'call') slackMs += 400;
        }
        await phone.wait(SETTLE_MS);
        expect(player.getState().playing).toBe(playing);
        expect(Math.abs(deviceMs() - expected())).toBeLessThanOrEqual(slackMs);
        if (playing) expect(Math.abs(deviceMs() - atMs())).toBeLessThanOrEqual(600);
        else expect([phone.audio.playing, atMs(), saved.position.bookMs]).toEqual([false, deviceMs(), deviceMs()]);
        [base, heardAtBase, slackMs] = [deviceMs(), heardMs(), 0];
      }
    });
    await fc.assert(property, { seed: 5, numRuns: 1500 });
  },
);
