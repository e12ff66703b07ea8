import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSplitter, MAX_SENTENCE } from '../src/text/sentences';

function split(language, text) {
  const ends = createSplitter(language)(text);
  return ends.map((end, index) => text.slice(ends[index - 1] ?? 0, end));
}

// Model-written cases. A bar marks the end of a sentence.
test.each([
  ['en', 'Mr. Smith met Dr. J. R. Jones. |They spoke.'],
  ['en', 'It costs 3.50 at example.org. |See p. 12, Fig. 3 and No. 7. |I said no. |So did I. |Good.'],
  ['en', '“Stop!” she said. |“Why?” |Nobody knew… |Wait . . . |What?!'],
  ['en', 'The U.S. Army came at 5 p.m. on time, e.g. Monday. |It was 1999. |Then it ended.'],
  ['en', '1. Introduction'],
  ['de', 'Am 3. Oktober kam z. B. Hr. Maier. |Er blieb.'],
  ['fr', '« Bonjour ! » |M. Dupont sourit. |Vraiment ?'],
  ['zh', '你好。|“真的吗？”|他走了！'],
  ['ja', '「はい。」と言った。|次です。'],
  ['ar', 'هل أنت هنا؟ |نعم. |شكرا'],
  ['ur', 'یہ کتاب ہے۔ |وہ قلم ہے۔'],
  ['hi', 'यह किताब है। |वह कलम है॥'],
  ['el', 'Τι κάνεις; |Καλά.'],
  [null, 'Mrs. Lee left. |Да. |Нет.'],
])('in %s: %s', (language, marked) => {
  expect(split(language, marked.replaceAll('|', ''))).toEqual(marked.split('|'));
});

test('a long sentence is divided after a clause', () => {
  const clause = `${'word '.repeat(79)}end, `;
  expect(split('en', clause.repeat(3))).toEqual([clause, clause, clause]);
});

test('no character is lost or cut in two, and every sentence fits a speech engine', () => {
  const piece = fc.constantFrom(
    'a',
    'B',
    '. ',
    '.',
    '! ',
    '。',
    '” ',
    ', ',
    'Mr. ',
    '3.',
    '𝒜'.repeat(400),
    '漢'.repeat(700),
    'word '.repeat(150),
  );
  const property = fc.property(
    fc.constantFrom('en', 'zh', 'de', null),
    fc.array(piece, { minLength: 1, maxLength: 30 }),
    (language, pieces) => {
      const sentences = split(language, pieces.join(''));
      expect(sentences.join('')).toBe(pieces.join(''));
      expect(
        sentences.filter((each) => !/^\S/.test(each) || !each.isWellFormed() || each.trim().length > MAX_SENTENCE),
      ).toEqual([]);
    },
  );
  return fc.assert(property, { seed: 4, numRuns: 1000 });
});
