import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { filesOf, phrase, planOf } from '../../../tools/testing/books';
import { testLibrary } from '../../../tools/testing/library';
import { dtbookOf } from '../../../tools/testing/markup';
import { findHeadings, findSentences } from '../src';
import { BLANK, wordPattern } from '../src/wordPattern';

async function open(files) {
  const { library, importBook } = await testLibrary();
  const { index } = await library.openBook((await importBook(files)).id);
  const sentences = await index.segmentsFrom(0, -1);
  const texts = new Map(sentences.map(({ bookChar, sentenceText }) => [bookChar, sentenceText.trim()]));
  const find = async (words, from = 0) => (await findSentences(index, words, from)).map((start) => texts.get(start));
  return { index, sentences, find };
}

test.each([
  ['Un CAFÉ crème.', 'cafe creme', true],
  ['A cafe.', 'CAFÉ', true],
  ['Die Straße.', 'STRASSE', true],
  ['Die Strasse.', 'straße', true],
  ['Øl og brød.', 'ol og brod', true],
  ['Ο Οδυσσέας.', 'ΟΔΥΣΣΕΑΣ', true],
  ['Ёлка стоит.', 'елка', true],
  ['İstanbul ılık.', 'istanbul ilik', true],
  ['كَتَبَ الولد.', 'كتب', true],
  ['吾輩は猫である。', '猫で', true],
  ['吾輩は\n猫である。', 'は猫', true],
  ['かき。', 'がき', false],
  ['한국어 책.', '국어', true],
  ['काम है।', 'कम', false],
  ['It’s “so”.', `it's "so"`, true],
  ['Two  words.', ' two   words ', true],
  ['Twowords.', 'two words', false],
  ['A 𝒜 sign.', '𝒜 sign', true],
  ['The ﬁrst one.', 'first', true],
  ['An ofﬁce.', 'office', true],
  ['Der Maßstab.', 'massstab', true],
  ['Die Straße.', 'strase', false],
  ['\u095bरूर है।', '\u091c\u093cरूर', true],
  ['\u0643تاب فارس\u064a.', '\u06a9تاب فارس\u06cc', true],
  ['Un cœur… là.', 'coeur... la', true],
  ['Take 10² units.', '10²', true],
  ['Half is 50% of it.', '50%', true],
  ['Half is 500 of it.', '50%', false],
  ['A snake_case name.', 'e_c', true],
  ['A snake case name.', 'e_c', false],
  ['See [a] (b) {c} \\d $e ^f *g +h ?i |j.', '[a] (b) {c} \\d $e ^f *g +h ?i |j', true],
  ['Plain words.', '.*', false],
  ['Plain words.', `' OR 1=1 --`, false],
  ['Plain words.', '\u0301', false],
])('in "%s", "%s" is found: %s', async (text, words, found) => {
  const { find } = await open(dtbookOf(`<p>${text}</p>`));
  expect(await find(words)).toHaveLength(Number(found));
});

test.each([
  ['The long <pagenum>19</pagenum> grey sands.', 'long grey'],
  ['The long gr<pagenum>19</pagenum>ey sands.', 'long grey'],
  ['The long pas<pagenum>19</pagenum>sage.', 'passage'],
  ['The long<noteref idref="#n">4</noteref> grey sands.', 'long grey'],
  ['The long day. Grey sands.', 'day. grey'],
])('in "%s", "%s" is found where it starts', async (text, words) => {
  const { find } = await open(dtbookOf(`<p>${text}</p>`));
  expect(await find(words)).toEqual([expect.stringMatching(/^The long/)]);
});

test('words are found by their plain letters, however they are printed and broken', async () => {
  const printed = { f: 'f', i: 'i', s: 's', e: 'e', a: 'a', ﬁ: 'fi', ﬀ: 'ff', ﬃ: 'ffi', ß: 'ss', Æ: 'ae', É: 'e' };
  const piece = fc.tuple(fc.constantFrom(...Object.keys(printed)), fc.constantFrom('', '\u00ad', '\u0301', BLANK));
  const property = fc.property(fc.array(piece, { minLength: 1 }), (pieces) => {
    expect(pieces.flat().join('')).toMatch(wordPattern(pieces.map(([sign]) => printed[sign]).join('')));
  });
  await fc.assert(property, { seed: 15 });
});

test('from any place, each sentence with the words is found once, to the end and then from the start', async () => {
  const texts = Array.from({ length: 3200 }, (_, index) => `Tide ${index} and tide w${index % 97}x.`);
  const { find, sentences } = await open(dtbookOf(`<p>${texts.join(' ')}</p>`));
  const property = fc.asyncProperty(fc.nat(96), fc.nat(texts.length - 1), async (word, place) => {
    const inTurn = [...texts.slice(place), ...texts.slice(0, place)];
    const from = sentences[place + 1].bookChar + 3;
    expect(await find(`W${word}X`, from)).toEqual(inTurn.filter((text) => text.includes(`w${word}x`)));
    // These words run on into the next sentence, and so over the edge of every batch.
    expect(await find('x. tide', from)).toEqual(inTurn.filter((text) => text !== texts.at(-1)));
  });
  await fc.assert(property, { seed: 15, numRuns: 10 });
});

test('a search can be stopped once it has found something', async () => {
  const { index } = await open(dtbookOf(`<p>${'The tide turns. '.repeat(4000)}</p>`));
  const found = await findSentences(index, 'tide', 0, () => false);
  expect(found.length).toBeGreaterThan(0);
  expect(found.length).toBeLessThan(4000);
});

test('headings are found from the present one on', async () => {
  const labels = ['Été', 'Winter', 'Late ete', 'ÉTÉ again'];
  const sections = labels.map((label, at) => [phrase('heading', label, ['a.mp3', 10 * at, 10 * at + 10])]);
  const { index } = await open(filesOf(planOf(sections, { fullText: false })));
  expect((await findHeadings(index, 'ete', 20_000)).map(({ label }) => label)).toEqual([
    'Late ete',
    'ÉTÉ again',
    'Été',
  ]);
});
