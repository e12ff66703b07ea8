import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { randomSentence, seededRandom } from '../../../tools/daisy/synthetic';
import { readBook } from '../src';
import { contentsOf, readLone, sourceOf } from './support';

const sentencesOf = async (data) => (await readLone(data, 'Histoire.TXT')).sentences;

const TEXT =
  'Le café\n\nÉlise est arrivée très tôt à la gare, où son frère\nAndré déjeunait déjà près de la fenêtre ouverte.\n';

test.each([
  ['UTF-8', TEXT],
  ['a BOM and CRLF', `\ufeff${TEXT.replaceAll('\n', '\r\n')}`],
  ['CR', TEXT.replaceAll('\n', '\r')],
  ['decomposed accents and a stray NUL', TEXT.normalize('NFD').replace(' est', '\0est')],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16 with its high byte first', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
  ['UTF-16 and no BOM', Buffer.from(TEXT, 'utf16le')],
  ['Windows-1252', Buffer.from(TEXT, 'latin1')],
])('text saved with %s reads the same', async (_, data) => {
  expect(await sentencesOf(data)).toEqual([
    'Le café',
    'Élise est arrivée très tôt à la gare, où son frère André déjeunait déjà près de la fenêtre ouverte.',
  ]);
});

test.each([
  ['It is £450.', 8],
  ['It’s due.', 8],
  ['It is €9.', 12_000],
])('UTF-8 whose only sign is in %j, after %i sentences, is read as written', async (last, count) => {
  expect((await sentencesOf('Thank you for writing.\n\n'.repeat(count) + last)).at(-1)).toBe(last);
});

const LONG_START = 'Thank you for writing.\n\n'.repeat(12_000);

test.each([
  ['a short Windows note', Buffer.from('Dear Ann,\r\nIt\x92s \xa3450.\r\nBen', 'latin1')],
  ['a long UTF-8 text', `${LONG_START}It’s £450.`],
  ['a UTF-8 text with a form feed', `\f${LONG_START.slice(0, 96_000)}It’s £450.`],
])('the only signs in %s are read as written', async (_, data) => {
  expect((await sentencesOf(data)).slice(-2)).toContain('It’s £450.');
});

test('a Windows text whose first signs lie past what jschardet reads gets a warning', async () => {
  const { warnings } = await readLone(Buffer.from(`${LONG_START}It\x92s \xa3450.`, 'latin1'), 'a.txt');
  expect(warnings).toEqual(['undecoded-characters']);
});

test('a long text is not refused for the padding at its end', async () => {
  expect(await sentencesOf(LONG_START + '\0'.repeat(90_000))).toHaveLength(12_000);
});

test.each([
  ['日本語の本です。', '93fa967b8cea82cc967b82c582b78142'],
  ['Это русская книга.', 'ddf2ee20f0f3f1f1eae0ff20eaede8e3e02e'],
  ['한국어 책입니다.', 'c7d1b1b9beee20c3a5c0d4b4cfb4d92e'],
  ['這是一本中文書。', 'b36fac4fa440a5bba4a4a4e5aed1a143'],
])('%s is read from its Windows encoding', async (sentence, hex) => {
  expect(await sentencesOf(Buffer.from(`${hex}0a0a`.repeat(9), 'hex'))).toEqual(Array(9).fill(sentence));
});

test.each([
  'Shopping\nmilk\neggs\nbrown bread\ntea',
  'call the dentist about Tuesday\npick up the dry cleaning\nask Dr. Patel for the letter\npay the window cleaner',
  'buy a pint of milk.\ncall your mother.\nfeed the old cat.',
  'Mrs Jean Armstrong\n12 Harbour View Road\nNorth Queensferry',
  '200 g plain flour, sifted\n2 large eggs, beaten\n300 ml whole milk',
  'Jobs for the weekend\nclean out the gutters\nmend the garden gate',
  'Bring these with you:\n- a passport or licence\n- a recent gas bill\n(a) the signed form\nb) two photographs.',
  'Maths A-\nFrench B',
  'blood group O-\nno allergies',
  'Bring:-\ntea',
  '牛乳\n卵\n食パン',
])('each line of %j is an item', async (text) => {
  expect(await sentencesOf(text)).toEqual(text.split('\n'));
});

test.each([
  'The quick brown fox\njumps over the lazy\ndog.',
  'I went to the shop and\nbought some milk.',
  '- pick up the parcel from the\npost office on the corner',
  'We spoke at some length about the state of the harbour wall with\nMr Smith of the council.',
])('the lines of %j are one sentence', async (text) => {
  expect(await sentencesOf(text)).toEqual([text.replaceAll('\n', ' ')]);
});

test.each([
  ['har-\nbour', 'harbour', ''],
  ['har\u00ad\nbour', 'harbour', ''],
  ['HAR-\nBOUR', 'HARBOUR', ''],
  ['mother-in-\nlaw', 'mother-in-law', ''],
  ['mother-\nin-law', 'mother-in-law', ''],
  ['day-to-\nday', 'day-to-day', 'Not today.'],
  ['self-determi-\nnation', 'self-determination', 'Such determination.'],
  ['re-\nform', 're-form', 'They re-form.'],
  ['sea-\ngreen', 'sea-green', 'The sea is green.'],
  ['sea-\nside', 'seaside', 'The sea is on this side of the seaside.'],
  ['Anglo-\nSaxon', 'Anglo-Saxon', ''],
  ['US-\nSoviet', 'US-Soviet', ''],
  ['NATO-\nRussia', 'NATO-Russia', ''],
  ['X-\nray', 'X-ray', ''],
  ['20-\nyear', '20-year', ''],
  ['1914-\n1918', '1914-1918', ''],
  ['pre-\nand post-war', 'pre- and post-war', ''],
])('%j is read as %j in a text that goes on %j', async (divided, whole, more) => {
  expect((await sentencesOf(`We spoke of the ${divided} then.\n\n${more}`))[0]).toBe(`We spoke of the ${whole} then.`);
});

test('prose has the same sentences at whatever width it is wrapped', async () => {
  const sameWrapped = async (seed, width) => {
    const random = seededRandom(seed);
    const paragraph = () => Array.from({ length: 1 + random() * 4 }, () => randomSentence(random, 10 + random() * 150));
    const paragraphs = Array.from({ length: 5 }, paragraph);
    const wrap = (sentences) => sentences.join(' ').replace(new RegExp(`(.{1,${width}})( |$)`, 'g'), '$1\n');
    const unwrapped = await sentencesOf(paragraphs.map((each) => each.join(' ')).join('\n\n'));
    expect(await sentencesOf(paragraphs.map(wrap).join('\n'))).toEqual(unwrapped);
  };
  await fc.assert(fc.asyncProperty(fc.nat(), fc.integer({ min: 20, max: 200 }), sameWrapped), {
    seed: 1,
    numRuns: 100,
  });
});

test('where a text file is divided never changes the result, and no letter is lost', async () => {
  const piece = fc.constantFrom(
    '\r\n',
    '\r',
    '\n',
    '\r\r\n',
    ' ',
    'Café',
    '𝒳',
    '。',
    'It ends.',
    'and so on '.repeat(900),
    '語'.repeat(8001),
  );
  const sameDivided = async (pieces, chunkBytes) => {
    const text = `Naïve ${pieces.join('')}`;
    const [divided, whole] = await Promise.all(
      [chunkBytes, undefined].map((each) => {
        const source = { ...sourceOf({ 'book.txt': text }), chunkBytes: each };
        return contentsOf(readBook, source, 'book.txt', { fileName: 'a', pace: async () => {} });
      }),
    );
    expect(divided).toEqual(whole);
    expect(
      whole.segments
        .map((row) => row.sentenceText)
        .join('')
        .replace(/\s/g, ''),
    ).toBe(text.replace(/\s/g, ''));
  };
  await fc.assert(fc.asyncProperty(fc.array(piece), fc.integer({ min: 3, max: 40 }), sameDivided), {
    seed: 2,
    numRuns: 25,
  });
});
