import { describe, expect, test } from 'vitest';
import { filesOf, phrase, planOf } from '../../../../tools/testing/books';
import { OPTIONS } from '../../../../tools/testing/playerOptions';
import { listen } from '../phone/listener';
import { phone } from '../phone/phone';

const TEXTS = ['One', ...Array.from({ length: 40 }, (_, index) => `This is sentence number ${index + 10}.`)];
const book = (narrated = false) =>
  filesOf(
    planOf([
      TEXTS.map((text, at) =>
        phrase(at ? 'sentence' : 'heading', text, ...(narrated ? [['a.mp3', 2 * at, 2 * at + 2]] : [])),
      ),
    ]),
  );

describe.each(['ios', 'android'])('speech on %s', (os) => {
  test('speaks each sentence once, with the pause between them, in a local voice of the language', async () => {
    const { play, notices } = await listen(os, book(), { sentencePauseMs: 600, speechRate: 2 });
    phone.locked = true;
    await play(110_000);
    const { asked, finished } = phone.speech;
    expect(finished).toEqual(TEXTS);
    expect(asked[2].askedAt - asked[1].endedAt).toBeGreaterThanOrEqual(600);
    expect(asked[2].askedAt - asked[1].endedAt).toBeLessThan(700);
    expect(asked[0].options).toMatchObject({
      voice: 'en-local',
      language: os === 'ios' ? 'en-US' : 'en',
      rate: os === 'ios' ? 1.25 : 2,
    });
    expect([notices, phone.audio.playing]).toEqual([['end-of-book'], false]);
  });

  test('a pause, which iOS reports as done, does not skip the sentence', async () => {
    const { player, play } = await listen(os, book());
    await play(1000);
    player.pause();
    await phone.wait(3000);
    await play(2500);
    expect(phone.speech.finished).toEqual(TEXTS.slice(0, 2));
  });

  test.each(['error', 'silent'])(
    'after one %s fault the engine gets the sentence again; after two, the book pauses there',
    async (fault) => {
      const { player, play, notices } = await listen(os, book());
      phone.locked = true;
      phone.speech.faults = { [TEXTS[1]]: [fault], [TEXTS[2]]: [fault, fault] };
      await play(40_000);
      expect(phone.speech.finished).toEqual(TEXTS.slice(0, 2));
      expect(player.getState()).toMatchObject({ playing: false, sentence: TEXTS[2] });
      expect(notices).toEqual(['speech-failed']);
    },
  );

  test('a voice that cannot say the text does not race through the book', async () => {
    const { player, play, notices } = await listen(os, book());
    phone.speech.faults = Object.fromEntries(TEXTS.map((text) => [text, ['instant']]));
    await play(5000);
    expect([player.getState().sentence, notices]).toEqual([TEXTS[1], ['speech-failed']]);
  });

  test('with no voice, or only a network one, Play says so and keeps the place', async () => {
    const { player, play, notices } = await listen(os, book());
    await player.step('sentence', 1);
    for (const voices of [[], [{ identifier: 'en-network', name: 'Cloud', language: 'en' }]]) {
      phone.speech.voices = voices;
      await play(500);
    }
    expect(notices).toEqual(['landed', 'no-voice', 'no-voice']);
    expect([player.getState().playing, player.getState().sentence, phone.speech.asked]).toEqual([false, TEXTS[1], []]);
  });

  test('a chosen voice that has gone is told once, and the next in order speaks', async () => {
    const { player, play, notices } = await listen(os, book(), { bookVoiceId: 'gone' });
    await play(1000);
    player.pause();
    await play(1000);
    expect([notices, phone.speech.asked.at(-1).options.voice]).toEqual([['voice-gone'], 'en-local']);
    player.configure({ ...OPTIONS, bookVoiceId: 'de-local' });
    await phone.wait(200);
    expect(phone.speech.asked.at(-1).options).toMatchObject({
      voice: 'de-local',
      language: expect.stringMatching(/^de/),
    });
  });

  test('30 seconds is 450 characters at normal rate, to a sentence start', async () => {
    const { player } = await listen(os, book());
    await player.step('seconds30', 1);
    expect(player.getState().sentence).toBe(TEXTS[16]);
  });

  test('a mode switch lands at or just before the matching point, and there and back is no move', async () => {
    const { player, play, atMs, saved } = await listen(os, book(true));
    await play(5000);
    player.pause();
    const paused = atMs();
    await player.setMode('text');
    expect((await saved()).mode).toBe('text');
    await player.setMode('audio');
    expect(atMs()).toBe(paused);

    await player.setMode('text');
    await play(2500);
    expect(phone.speech.begun.map(({ text }) => text)).toEqual(TEXTS.slice(2, 4));
    await player.setMode('audio');
    await phone.wait(500);
    expect([phone.speech.sounding, phone.audio.heard.at(-1).fromMs]).toEqual([null, 6000]);
  });

  test('the book waits for a message and for the minute counter, and is still playing', async () => {
    const { player, play } = await listen(os, book());
    await play(1000);
    const resume = player.hush();
    player.say('1 minute');
    await phone.wait(2000);
    expect([phone.speech.sounding, phone.speech.finished, player.getState().playing]).toEqual([
      null,
      ['One', '1 minute'],
      true,
    ]);
    resume();
    await phone.wait(200);
    expect(phone.speech.sounding).toBe(TEXTS[1]);
  });
});
