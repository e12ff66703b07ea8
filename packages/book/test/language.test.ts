import { expect, test } from 'vitest';
import { cueWord, inEveryLanguage, languageTag, primaryLanguage } from '../src';

test.each([
  ['swe', 'sv', 'sv'],
  ['GER_AT', 'de-AT', 'de'],
  [' pt-BR ', 'pt-BR', 'pt'],
  ['iw-IL', 'he-IL', 'he'],
  ['cmn-Hans-CN', 'zh-Hans-CN', 'zh'],
  ['nob', 'nb', 'no'],
  ['nn-NO', 'nn-NO', 'no'],
  ['und', null, null],
  ['zxx', null, null],
  ['English', null, null],
  ['', null, null],
])('%j is the tag %s, of the language %s', (written, tag, primary) => {
  expect([languageTag(written), primaryLanguage(written)]).toEqual([tag, primary]);
});

test('each language has every cue, and any other gets the English one', () => {
  // A language that lacked a word would fall back on the name of the last cue, which only English has as its word.
  expect(inEveryLanguage('bar').filter((word) => word === 'bar')).toHaveLength(1);
  expect([cueWord('page', 'nb-NO'), cueWord('page', 'cy'), cueWord('page', null)]).toEqual(['side', 'page', 'page']);
});
