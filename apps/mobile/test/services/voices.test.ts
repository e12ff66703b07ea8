import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { rankVoices } from '@/services/playback/deviceVoices';
import { syntheticPlan } from '../../../../tools/daisy/synthetic';
import { filesOf } from '../../../../tools/testing/books';
import { listen } from '../phone/listener';
import { phone } from '../phone/phone';

const PLAN = syntheticPlan({ hours: 0.1, sections: 2, phrases: 90, pages: 0 });
const voice = (identifier, language, more) => ({ identifier, name: identifier, language, ...more });
const VOICES = [
  voice('absent', 'de-DE', { installed: false, quality: 'Enhanced' }),
  voice('absent-too', 'fi-FI', { installed: false }),
  voice('austrian', 'de-AT'),
  voice('cloud', 'de-DE', { localService: false, quality: 'Enhanced' }),
  voice('german', 'de-DE'),
  voice('american', 'en-US', { quality: 'Enhanced' }),
  voice('australian', 'en-AU'),
  voice('own', 'en-CA', { isDefault: true }),
  voice('french', 'fr-FR'),
  voice('quebec', 'fr-CA'),
];

test.each([
  ['en', {}, 'own'],
  ['en-US', {}, 'own'],
  ['en', { defaultVoiceId: 'australian' }, 'australian'],
  ['de', {}, 'german'],
  ['de-AT', {}, 'austrian'],
  ['fr', {}, 'quebec'],
  ['fi', {}, undefined],
])('a book in %s, with %o, is read by the voice %s', async (language, options, expected) => {
  const { play } = await listen('android', filesOf({ ...PLAN, language }), options).then(async (listener) => {
    phone.speech.voices = VOICES;
    await listener.player.setMode('text');
    return listener;
  });
  await play(500);
  expect(phone.speech.asked[0].options.voice).toBe(expected);
});

test('the order in which a device lists its voices makes no difference', () => {
  const shuffled = fc.shuffledSubarray(VOICES, { minLength: VOICES.length });
  const property = fc.property(shuffled, (listed) => {
    expect(rankVoices(listed, 'en-US')).toEqual(rankVoices(VOICES, 'en-US'));
  });
  return fc.assert(property, { seed: 1 });
});

test("with no system voice, the phone's region gives the accent", () => {
  const listed = VOICES.filter(({ isDefault }) => !isDefault);
  expect(['en-AU', 'de-Latn-AT', 'en'].map((locale) => rankVoices(listed, locale)[0].id)).toEqual([
    'australian',
    'austrian',
    'american',
  ]);
});

test('when the speech engine dies, a new one goes on from the same word', async () => {
  const { play, notices } = await listen('android', filesOf(PLAN), { mode: 'text' });
  phone.locked = true;
  await play(10_000);
  const before = phone.speech.words.length;
  phone.speech.die();
  await phone.wait(90_000);
  const heard = phone.speech.words.map(({ text }) => text);
  const words = PLAN.sections.flat().flatMap(({ text }) => text.split(' '));
  expect(heard.length).toBeGreaterThan(before + 20);
  expect([heard, notices]).toEqual([words.slice(0, heard.length), []]);
});

test('an engine that died during a pause is replaced as soon as the book plays', async () => {
  const { player, play, notices } = await listen('android', filesOf(PLAN), { mode: 'text' });
  await play(5000);
  player.pause();
  await phone.wait(1000);
  phone.speech.die();
  phone.speech.words = [];
  await play(2000);
  expect([phone.speech.words.length > 0, notices]).toEqual([true, []]);
});

test('an engine that is slow to start is not taken for a phone without voices', async () => {
  const { play, notices } = await listen('android', filesOf(PLAN), { mode: 'text' });
  phone.speech.startUpMs = 8000;
  await play(10_000);
  expect([phone.speech.words.length > 0, notices]).toEqual([true, []]);
});
