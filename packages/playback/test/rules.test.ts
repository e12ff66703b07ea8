import { expect, test } from 'vitest';
import { speedSteps, toggleFavouriteSpeed, voicesForBook } from '../src';
import { chooseVoice } from '../src/voices';

const VOICES = [
  ['cloud', 'en-GB', true],
  ['german', 'de-DE'],
  ['american', 'en-US'],
  ['british', 'en_GB'],
  ['norse', 'nb-NO'],
].map(([id, language, needsNetwork = false]) => ({ id, name: id, language, needsNetwork }));

test.each([
  ["the book's own", 'en', { bookVoiceId: 'german', defaultVoiceId: 'american' }, 'german'],
  ['a network voice that was chosen', 'en', { bookVoiceId: 'cloud' }, 'cloud'],
  ['a local one of the same region', 'EN-gb', { defaultVoiceId: 'german' }, 'british'],
  ['one of a language with a three-letter code', 'ger', {}, 'german'],
  ['one of the language under another code', 'no', {}, 'norse'],
  ['the default, if it speaks the language', 'en-GB', { defaultVoiceId: 'american' }, 'american'],
  [
    'the default, with the automatic choice off',
    'en',
    { defaultVoiceId: 'german', autoVoiceByLanguage: false },
    'german',
  ],
  ["the system's, for a language with no voice", 'fi', {}, undefined],
])('the voice is %s', (_, language, options, id) => {
  expect(
    chooseVoice(VOICES, language, { bookVoiceId: null, defaultVoiceId: null, autoVoiceByLanguage: true, ...options })
      .voice?.id,
  ).toBe(id);
});

test("the list has every voice, the book's language first", () => {
  expect(voicesForBook(VOICES, 'en-US').map(({ id }) => id)).toEqual([
    'american',
    'cloud',
    'british',
    'german',
    'norse',
  ]);
});

test.each([
  [
    { current: 1, favourite: 2.5, previous: 1.5, mode: 'audio' },
    { speed: 2.5, previous: 1 },
  ],
  [
    { current: 2.5, favourite: 2.5, previous: 1, mode: 'audio' },
    { speed: 1, previous: 1 },
  ],
  [{ current: 2.5, favourite: 2.5, previous: 2.5, mode: 'audio' }, null],
  [
    { current: 1, favourite: 3, previous: 1, mode: 'text' },
    { speed: 2, previous: 1 },
  ],
  [
    { current: 2, favourite: 2, previous: 0.5, mode: 'audio' },
    { speed: 0.75, previous: 0.75 },
  ],
])('the favourite speed from %j', (speeds, next) => expect(toggleFavouriteSpeed(speeds)).toEqual(next));

test('audio runs from 0.75 to 3 in quarters', () => {
  expect(speedSteps('audio')).toEqual([0.75, 1, 1.25, 1.5, 1.75, 2, 2.25, 2.5, 2.75, 3]);
});
