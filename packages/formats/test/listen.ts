import {
  offBy,
  passageFrom,
  READING_SWITCHES,
  shownText,
  spansOver,
  SpanTrack,
  Track,
  utterancesOf,
} from '@daisy-player/book';
import { read } from './support';

export const switchesWithout = (...off) =>
  Object.fromEntries(Object.keys(READING_SWITCHES).map((name) => [name, !off.includes(name)]));

/** Each sentence of a book as it is heard and shown, with some switches off. */
export async function listen({ metadata, segments, spans }, { off = [], switchesTo = (_language) => true } = {}) {
  const last = segments.at(-1);
  const ordered = [...spans].sort((a, b) => a.startChar - b.startChar || b.endChar - a.endChar || a.order - b.order);
  const tracks = {
    sentences: new Track(
      'bookChar',
      last.bookChar + last.sentenceText.length,
      async () => segments,
      ({ sentenceText }) => sentenceText.length,
    ),
    spans: new SpanTrack(async (...range) => spansOver(ordered, ...range)),
  };
  const isOff = offBy(switchesWithout(...off));
  const heard = [];
  for (let row = segments[0]; row;) {
    const { rows, spans: near, end } = await passageFrom(tracks, row, isOff);
    const utterances = utterancesOf(rows, near, { language: metadata.language, isOff, switchesTo });
    heard.push({ row, utterances, shown: shownText(rows, near, isOff) });
    row = await tracks.sentences.rowAt(end);
  }
  return heard;
}

/** What follows the first heading of a book that is given as its files. */
const heard = async (files, options) => (await listen((await read(files)).contents, options)).slice(1);
export const utterances = async (files, options) => (await heard(files, options)).flatMap((each) => each.utterances);
export const said = async (files, options) => (await utterances(files, options)).map(({ text }) => text).join(' ¦ ');
export const shown = async (files) => (await heard(files)).map((each) => each.shown).join(' ¦ ');

/** Every utterance of a book that has been read. */
export const allSaid = async ({ contents }, options) =>
  (await listen(contents, options)).flatMap((each) => each.utterances.map(({ text }) => text));
