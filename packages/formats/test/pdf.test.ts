import { BookError } from '@daisy-player/book';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { randomSentence, seededRandom } from '../../../tools/daisy/synthetic';
import { pdfBytes } from '../../../tools/documents';
import { readBook } from '../src';
import { allSaid } from './listen';
import { codeOf, contentsOf, readLone, sourceOf } from './support';

const readPdf = (pages, extras) => readLone(pdfBytes(pages, extras), 'paper.bin');
const saidIn = async (pages, extras) => allSaid(await readPdf(pages, extras));
const cells = (y, ...texts) => texts.map((text, column) => ({ text, x: 20 + 100 * column, y }));
const NAMES = ['Ann', 'Ben', 'Cai', 'Dee', 'Eve', 'Fay'];

test('a PDF has its lines rejoined and its pages', async () => {
  const pages = [['Title', 'A sentence that runs over the end of its li-', 'ne and then stops.'], [], ['Last page.']];
  expect(await readPdf(pages)).toMatchObject({
    kind: 'pdf',
    sentences: ['Title', 'A sentence that runs over the end of its line and then stops.', 'Last page.'],
    pages: [
      ['1', 'Title'],
      ['2', 'Last page.'],
      ['3', 'Last page.'],
    ],
    warnings: [],
  });
});

test.each([
  ['3', 3, '10 superscript 3 drops in all.'],
  ['0.5', 3, '10 superscript 0.5 drops in all.'],
  ['x+1', 3, '10 superscript x+1, end, drops in all.'],
  ['th', 3, '10th drops in all.'],
  ['2', -1, '10 sub 2 drops in all.'],
])('a small %s that is raised by %i does not join the number before it', async (text, rise, said) => {
  const line = [
    { text: '10', y: 700 },
    { text, x: 29, y: 700 + rise, size: 5 },
    { text: ' drops in all.', x: 29 + 3 * text.length, y: 700 },
  ];
  expect(await saidIn([line])).toEqual([said]);
});

test('a power is known on a line that has little else', async () => {
  const line = [
    { text: '2', y: 700 },
    { text: '10', x: 24.5, y: 703, size: 5 },
  ];
  expect(await saidIn([line])).toEqual(['2 superscript 10']);
});

test.each([
  ['scans', [['Cover.'], [], [], ['Back.'], ['End.']], { pictureBytes: () => 9 }, 2],
  [
    'scans with a stamp',
    [['Cover.'], ['Scanned copy'], ['Scanned copy'], ['Scanned copy']],
    { pictureBytes: () => 9 },
    3,
  ],
  ['words drawn as shapes', [['Cover.'], [], ['End.']], { drawing: `0 0 m ${'1 1 l '.repeat(500)} f` }, 1],
  ['mostly empty pages', [['Cover.'], [], [], []], {}, 3],
])('a PDF with %s counts its pages with no text', async (_, pages, extras, count) => {
  expect((await readPdf(pages, extras)).contents.metadata.warnings).toEqual([{ code: 'pages-without-text', count }]);
});

test('a PDF with no text at all is refused', async () => {
  expect(await codeOf(readPdf([[], []], { pictureBytes: () => 9 }))).toBe('no-text');
});

const WRAPPED = ['1 Tides', 'The tide came in.', '2 Why the harbour dries out', 'and what to do', 'Wait for it.'];

test.each(['/XYZ 20 758 0', '/XYZ 20 750 0', '/XYZ 20 748 0', '/XYZ 0 792 0', '/XYZ null null 0', '/FitH 758', '/Fit'])(
  'a heading that wraps is found from the view %s',
  async (view) => {
    const outline = [
      { label: 'Tides', page: 0, view: '/Fit' },
      { label: 'Why the harbour dries out and what to do', page: 0, view },
    ];
    expect((await readPdf([WRAPPED], { outline })).headings.map(([, , text]) => text)).toEqual([
      '1 Tides',
      '2 Why the harbour dries out and what to do',
    ]);
  },
);

test('coordinates place a heading that the page words otherwise, says twice, sets in a second column, or starts overleaf', async () => {
  const right = (text, y) => ({ text, x: 320, y });
  const page = ['Notes', 'One.', 'Notes', 'Two.', 'Three.', right('Four.', 770), right('Five.', 760)];
  const outline = [
    { label: 'Notes', page: 0, view: '/XYZ 20 758 0' },
    { label: 'Third', page: 0, view: '/FitR 0 0 300 738' },
    { label: 'Fifth', page: 0, view: '/XYZ 320 768 0' },
    { label: 'Sixth', page: 0, view: '/XYZ 20 40 0' },
  ];
  const { segments, headings } = (await readPdf([page, ['Six.']], { outline })).contents;
  expect(headings.map(({ bookChar }) => segments.findIndex((row) => row.bookChar === bookChar))).toEqual([2, 4, 6, 7]);
});

const FRAMES = {
  'a head and a number that touch the text': (body, page) => ['Harbour Guide', ...body, String(page + 1)],
  'a foot that is written first': (body, page) => [
    { text: `Page ${page + 1} of 9`, y: 30 },
    { text: '', y: 700 },
    ...body,
  ],
  'left and right heads': (body, page) => [
    page % 2 ? `${page + 41} Harbour Guide` : `The tides ${page + 41}`,
    '',
    ...body,
  ],
  'two lines at the foot': (body, page) => [...body, { text: 'Printed in Leith.', y: 40 }, `- ${page + 1} -`],
  'Roman numerals': (body, page) => [
    ...body,
    { text: 'i ii iii iv v vi vii viii ix x xi xii'.split(' ')[page], y: 30 },
  ],
};

test.each(Object.keys(FRAMES))('sentences are whole across pages with %s', async (name) => {
  const sameOnPages = async (seed, pageCount) => {
    const random = seededRandom(seed);
    const sentences = Array.from({ length: 6 * pageCount }, () =>
      randomSentence(random, 90)
        .replace(/[^ -~]/g, 'e')
        .replace('.', ' again.'),
    );
    const lines = sentences.join(' ').match(/\S.{0,70}(?= |$)/g);
    const cut = (page) => Math.round((page * lines.length) / pageCount);
    const pages = Array.from({ length: pageCount }, (_, page) =>
      FRAMES[name](lines.slice(cut(page), cut(page + 1)), page),
    );
    expect(await saidIn(pages)).toEqual(sentences);
  };
  await fc.assert(fc.asyncProperty(fc.nat(), fc.integer({ min: 4, max: 12 }), sameOnPages), { seed: 3, numRuns: 6 });
});

test('the head and numbers of a PDF of two pages are left out', async () => {
  const pages = [
    ['The boats came in over the long grey sands and lifted one by one as the'],
    ['tide rose under them.'],
  ];
  expect(await saidIn(pages.map((body, page) => ['Harbour Guide', ...body, String(page + 1)]))).toEqual([
    pages.join(' '),
  ]);
});

test('the heads of short chapters are left out, where those of a long one have stood', async () => {
  const heads = [...'AAAAAABCDEFGHIJKLMNOPQRST'];
  const body = (page) => [
    `tide rose under them at ${page * page}.`,
    `The ${page * page} boats came in over the long grey sands as the`,
  ];
  const said = await saidIn(heads.map((name, page) => [`CHAPTER ${name}${name}A`, '', ...body(page)]));
  expect(said.join(' ')).toBe(heads.flatMap((_, page) => body(page)).join(' '));
});

test("heads that end in the page's number are left out, though no sentence crosses a page", async () => {
  const bodies = NAMES.map((name) => [`Ask ${name}.`, `Tell ${name}.`, `Pay ${name}.`]);
  const pages = bodies.map((body, page) => [...cells(700, NAMES[page], `${page + 1}`), '', ...body]);
  expect(await saidIn(pages)).toEqual(bodies.flat());
});

test('last lines that repeat are no running feet where the body comes down as far', async () => {
  const pages = ['Amen', 'Amen', 'Amen', 'Take 5 mg', '', '', ''].map((last, page) => [
    `tide rose at ${page * page}.`,
    ...NAMES.map((name) => `Ask ${name}.`),
    last ? '' : `Tell ${page * page}.`,
    last || `Pay ${page * page}.`,
  ]);
  expect((await saidIn(pages)).join(' ')).toBe(pages.flat().filter(Boolean).join(' '));
});

test('a footnote waits for the end of the sentence that runs over its page', async () => {
  const start = 'The boats came in over the long grey sands and lifted one by one as the';
  const pages = [
    ['It was late.', start, { text: '1 At Leith.', y: 40, size: 6 }],
    ['tide rose under them.', 'We slept.'],
  ];
  expect(await saidIn(pages)).toEqual(['It was late.', `${start} tide rose under them.`, '1 At Leith.', 'We slept.']);
});

const framed = (top, foot = () => []) =>
  NAMES.map((name, page) => [...top(page), `Ask ${name}.`, `Tell ${name}.`, `Pay ${name}.`, ...foot(page)]);

test.each([
  ['large chapter numbers', [[{ text: '1', size: 20 }, '', '', 'Ask Ann.', 'Tell Ben.']]],
  ['numbered questions', NAMES.map((name, page) => [`Question ${page + 1}`, '', `Ask ${name}.`, `Tell ${name}.`])],
  [
    'titles of slides',
    NAMES.map((name, page) => [{ text: `Aims ${'ABC'[page >> 1]}`, size: 20 }, '', `Ask ${name}.`, `Tell ${name}.`]),
  ],
  [
    'totals',
    NAMES.map((name, page) => [`Ask ${name}.`, `Tell ${name}.`, { text: `Total due ${7 * page * page}`, y: 30 }]),
  ],
  ['dates in a diary', framed((page) => [`${page + 1} March 2026`, ''])],
  ['numbers of invoices', framed((page) => [`Invoice number ${1041 + page}`, ''])],
  ['days that have two pages each', framed((page) => [['Monday', 'Tuesday', 'Friday'][page >> 1], ''])],
  ['names beside a class', framed((page) => [...cells(700, `Pupil ${NAMES[page]}`, 'Class 3B'), ''])],
  ['questions that have a page each', framed((page) => [...cells(700, `${page + 1}`, `Who is ${NAMES[page]}?`), ''])],
  [
    'last lines high on the page',
    framed(
      () => [],
      (page) => ['', `Bake for ${page === 2 ? 35 : 20} minutes`],
    ),
  ],
  ['headers of a table', NAMES.map((name) => [...cells(700, 'Who', 'In', 'Out'), ...cells(690, name, '4', '5')])],
  [
    'copies of a ticket',
    [
      ['Admit one', 'Row F'],
      ['Admit one', 'Row F'],
    ],
  ],
])('%s are no running heads', async (_, pages) => {
  const written = pages.flat().map((line) => line.text ?? line);
  expect((await saidIn(pages)).join(' ')).toBe(written.filter(Boolean).join(' '));
});

const readFrom = (source, pace = async () => {}) => contentsOf(readBook, source, 'book.pdf', { fileName: 'a', pace });
const SIX_PAGES = NAMES.map((name) => [`Ask ${name}.`]);

test.each([
  ['pictures', { pictureBytes: () => 8e6 }, 1e6],
  ['page content', { drawing: ' '.repeat(9e6) }, 70e6],
])('a large PDF of %s is read in small ranges, and only as far as its text needs', async (_, extras, most) => {
  const source = sourceOf({ 'book.pdf': pdfBytes(SIX_PAGES, extras) });
  const lengths = [];
  const read = (path, range) => (lengths.push(range.length), source.read(path, range));
  const { segments } = await readFrom({ ...source, read });
  expect(segments.map(({ sentenceText }) => sentenceText.trim())).toEqual(SIX_PAGES.flat());
  expect(Math.max(...lengths)).toBeLessThanOrEqual(2 ** 20);
  expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(most);
});

test.each([
  ['whole', (pdf) => pdf],
  ['broken', (pdf) => pdf.replace(/startxref\n\d+/, 'startxref\n7')],
])('a long PDF whose index is %s pauses as it opens, and has its pages in order', async (_, change) => {
  const pages = Array.from({ length: 200 }, (_, page) => [`Ask ${page * page} times.`]);
  const source = sourceOf({ 'book.pdf': change(new TextDecoder().decode(pdfBytes(pages))) });
  let pauses = 0;
  const { segments } = await readFrom(source, async (done) => void (pauses += Number(done === 0)));
  expect(segments.map(({ sentenceText }) => sentenceText.trim())).toEqual(pages.flat());
  expect(pauses).toBeGreaterThan(pages.length);
});

test('a large PDF that is cut short is refused without being read through', async () => {
  const source = sourceOf({ 'book.pdf': Buffer.alloc(70e6, pdfBytes(SIX_PAGES).subarray(0, 500)) });
  let length = 0;
  const read = async (path, range) => {
    if ((length += range.length) > 5e5) throw new BookError('too-large');
    return source.read(path, range);
  };
  expect(await codeOf(readFrom({ ...source, read }))).toBe('damaged');
});

test('a PDF that is cancelled at any pause stops with that reason', async () => {
  const source = sourceOf({ 'book.pdf': pdfBytes(SIX_PAGES.slice(0, 2)) });
  let pauses = 0;
  await readFrom(source, async () => void pauses++);
  for (let stop = 0; stop < pauses; stop++) {
    let count = 0;
    const pace = async () => (count++ === stop ? Promise.reject(new BookError('cancelled')) : undefined);
    expect(await codeOf(readFrom(source, pace))).toBe('cancelled');
  }
});
