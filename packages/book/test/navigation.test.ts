import { expect, test } from 'vitest';
import { filesOf, phrase, planOf } from '../../../tools/testing/books';
import { chaptersBook, sentenceOf } from '../../../tools/testing/chapters';
import { testLibrary } from '../../../tools/testing/library';
import {
  bookEnd,
  bookStart,
  clipTrack,
  findPage,
  gapLeftMs,
  jumpByTime,
  locate,
  movedTo,
  nextStop,
  percentAt,
  previousStop,
  sentenceTrack,
  SpanTrack,
  UNITS,
  unitsFor,
} from '../src';

const heading = (level, text, ...clips) => ({ ...phrase('heading', text, ...clips), level });

/** Each phrase takes 10 s, so its place in this list gives its time. */
const PHRASES = [
  [heading, 1, 'One'],
  [phrase, 'page', '1'],
  [phrase, 'sentence', 'A first sentence is here.'],
  [phrase, 'note', 'A note follows it.'],
  [heading, 2, 'Part'],
  [phrase, 'page', '2'],
  [heading, 1, 'Two'],
  [phrase, 'page', '1'],
  [phrase, 'sentence', `The last sentence is ${'very '.repeat(20)}long.`],
].map(([make, kind, text], at) => make(kind, text, ['a.mp3', 10 * at, 10 * at + 10]));

async function read(mode, { files = filesOf(planOf([PHRASES])), notes = true, speechRate = 1 } = {}) {
  const { library, importBook } = await testLibrary();
  const { book, index } = await library.openBook((await importBook(files)).id);
  const [clips, sentences] = [clipTrack(book, index), sentenceTrack(book, index)];
  const skips = (row) => !notes && row.bookMs === 30_000;
  const at = async (seconds) => movedTo(await clips.rowAt(1000 * seconds), { bookMs: 1000 * seconds });
  return {
    book,
    at,
    reading: {
      index,
      clips,
      sentences,
      spans: new SpanTrack(index.spansIn),
      mode,
      speechRate,
      isOff: () => false,
      skips,
    },
  };
}

const secondsOf = (stop) => (stop?.bookMs === undefined ? stop : stop.bookMs / 1000);

test.each([
  ['audio', 'heading1', 0, true, 60],
  ['audio', 'heading2', 0, true, 40],
  ['audio', 'heading1', 60, true, null],
  ['audio', 'page', 10, true, 50],
  ['audio', 'phrase', 25, true, 30],
  ['audio', 'phrase', 25, false, 40],
  ['audio', 'phrase', 85, true, null],
  ['text', 'heading', 0, true, 40],
  ['text', 'sentence', 20, true, 30],
  ['text', 'sentence', 20, false, 40],
])('in %s, Next by %s from %i s, with notes %s, leads to %s', async (mode, unit, from, notes, to) => {
  const { reading, at } = await read(mode, { notes });
  expect(secondsOf(await nextStop(reading, UNITS[unit].stops, await at(from)))).toBe(to);
});

test.each([
  ['heading1', 55, 3000, true, 0],
  ['heading2', 55, 3000, true, 40],
  ['heading2', 43, 3000, true, 0],
  ['heading2', 44, 3000, true, 40],
  ['heading1', 2, 3000, true, null],
  ['heading1', 0, -1, true, 0],
  ['page', 70, 0, true, 50],
  ['phrase', 40, 0, true, 30],
  ['phrase', 40, 0, false, 20],
])(
  'Previous by %s from %i s, with a grace of %i ms and notes %s, leads to %s',
  async (unit, from, grace, notes, to) => {
    const { reading, at } = await read('audio', { notes });
    expect(secondsOf(await previousStop(reading, UNITS[unit].stops, await at(from), grace))).toBe(to);
  },
);

test.each([
  ['audio', 'phrase', 80],
  ['audio', 'heading1', 60],
  ['text', 'sentence', 80],
  ['text', 'page', 70],
])('at the end in %s, Previous by %s is the last one, however short', async (mode, unit, to) => {
  const { reading } = await read(mode);
  expect(secondsOf(await previousStop(reading, UNITS[unit].stops, await bookEnd(reading), Infinity))).toBe(to);
});

test.each([
  ['audio', 1, 30_000, true, 31],
  ['audio', 1, 30_000, false, 40],
  ['audio', 61, -30_000, false, 25],
  ['audio', 20, -30_000, true, 'start'],
  ['audio', 60, 30_000, true, 'end'],
  ['text', 20, 100, true, 30],
  ['text', 40, -100, true, 30],
  ['text', 40, -100, false, 20],
  ['text', 0, 30_000, true, 'end'],
])('in %s, from %i s a jump of %i ms, with notes %s, leads to %s', async (mode, from, ms, notes, to) => {
  const { reading, at } = await read(mode, { notes });
  expect(secondsOf(await jumpByTime(reading, await at(from), ms))).toBe(to);
});

test.each([
  [1, 20],
  [2, 30],
])('at speech rate %i, 1.5 s of text leads to the sentence at %i s', async (speechRate, to) => {
  const { reading } = await read('text', { speechRate });
  expect(secondsOf(await jumpByTime(reading, bookStart(reading), 1500))).toBe(to);
});

test.each([
  ['1', 0, 10],
  ['1', 10, 70],
  ['1', 70, 10],
  ['02', 80, 50],
  ['3', 0, null],
  ['-2', 0, null],
])('page %s, asked for at %i s, is at %s', async (label, from, to) => {
  const { reading, at } = await read('audio');
  expect(secondsOf(await findPage(reading, label, await at(from)))).toBe(to);
});

test.each([
  [0, 'One', undefined, 'One'],
  [39, 'One', '1', 'A note follows it.'],
  [50, 'Part', '2', '2'],
])('%i s is under %s, on page %s', async (seconds, ...names) => {
  const { reading, at } = await read('audio');
  const { heading: under, page, sentence } = await locate(reading, await at(seconds));
  expect([under.label, page?.label, sentence]).toEqual(names);
});

test('each mode lists its own units, and measures progress along its own axis', async () => {
  const { book, at } = await read('audio');
  expect(unitsFor(book, 'audio')).toEqual(['seconds30', 'heading1', 'heading2', 'page', 'phrase']);
  expect(unitsFor(book, 'text')).toEqual([
    'seconds30',
    'sentence',
    'paragraph',
    'heading',
    'heading1',
    'heading2',
    'page',
  ]);
  expect(unitsFor({ ...book, headingLevels: [], pageCount: 0 }, 'text')).toEqual([
    'seconds30',
    'sentence',
    'paragraph',
  ]);
  expect(unitsFor({ ...book, headingLevels: [1] }, 'text', true).slice(3)).toEqual(['heading', 'page', 'bookmark']);
  const position = await at(45);
  expect(percentAt(book, 'audio', position)).toBe(50);
  expect(percentAt(book, 'text', position)).toBe((100 * position.bookChar) / book.charLength);
});

test('a chapter with no text is a gap in text mode, with its own heading and no sentence', async () => {
  const { reading, at } = await read('text', { files: chaptersBook('whole', 'no text', 'whole') });
  const inside = await at(50);
  expect([await gapLeftMs(reading, inside), await gapLeftMs(reading, await at(80))]).toEqual([30_000, 0]);
  expect(await gapLeftMs({ ...reading, mode: 'audio' }, inside)).toBe(0);
  expect(await locate(reading, inside)).toMatchObject({
    heading: { label: 'Chapter 2' },
    sentence: null,
    missing: true,
  });
  for (const unit of ['sentence', 'heading'])
    expect(secondsOf(await nextStop(reading, UNITS[unit].stops, inside))).toBe(80);
  expect(secondsOf(await previousStop(reading, UNITS.sentence.stops, inside, 0))).toBe(36);
});

test.each([
  ['audio', 'whole', sentenceOf(2, 9), true],
  ['audio', 'no audio', 'Chapter 2', false],
  ['audio', 'no SMIL', sentenceOf(1, 9), false],
])(
  'the end of the %s, with a last chapter that has %s, is at "%s" in the text',
  async (mode, kind, sentence, atEnd) => {
    const { reading } = await read(mode, { files: chaptersBook('whole', kind) });
    const end = await bookEnd(reading);
    expect((await locate({ ...reading, mode: 'text' }, end)).sentence).toBe(sentence);
    expect([end.bookMs, end.bookChar === reading.sentences.length]).toEqual([reading.clips.length, atEnd]);
  },
);

test.each([
  ['whole', 80],
  ['no text', 40],
])('the end of the text, with a last chapter that has %s, is at %i s', async (kind, seconds) => {
  const { reading } = await read('text', { files: chaptersBook('whole', kind) });
  expect(await bookEnd(reading)).toMatchObject({ bookMs: 1000 * seconds, bookChar: reading.sentences.length });
});
