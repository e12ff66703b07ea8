import type { NavigationUnit } from './book';
import type { BookIndex, Search } from './bookIndex';
import type { Clip, Heading, Page, Skippable, TextSegment } from './contents';
import { pageKey } from './pageKey';
import { axisOf, positionOf, type Mode, type Position } from './position';
import { movedTo, type Track } from './track';
import { charsIn } from './units';

export type Direction = 1 | -1;

/** A jump back that lands in something switched off ends this long before it. */
const LEAD_IN_MS = 5000;

/** The most sentences shown for one stretch of narration. */
const MAX_NARRATED = 12;

/** A book as one listener moves through it. */
export interface Reading {
  index: BookIndex;
  clips: Track<Clip>;
  sentences: Track<TextSegment>;
  mode: Mode;
  speechRate: number;
  /** Whether the listener has switched this kind of item off. */
  skips(kind: Skippable | null): boolean;
}

/** A position, and what the listener would call it. */
export interface Whereabouts {
  position: Position;
  heading: Heading | null;
  page: Page | null;
  /** The sentence there, or all that the narrator reads in one go there. Null in a book with no text. */
  sentence: string | null;
}

type Row = Clip | TextSegment;

const trackOf = ({ mode, clips, sentences }: Reading) => (mode === 'audio' ? clips : sentences) as Track<Row>;

/** `row`, or the nearest one past it that the listener has not switched off. */
async function audible(reading: Reading, row: Row | null, direction: Direction): Promise<Row | null> {
  let found = row;
  while (found && reading.skips(found.skippable)) found = await trackOf(reading).neighbour(found, direction);
  return found;
}

async function nearestStop(
  reading: Reading,
  unit: NavigationUnit,
  at: number,
  side: Search['side'],
): Promise<Position | null> {
  const search = { axis: axisOf(reading.mode), at, side };
  if (unit === 'page') return reading.index.nearestPage(search);
  if (unit.startsWith('heading'))
    return reading.index.nearestHeading(search, Number(unit.slice('heading'.length) || 6));
  const track = trackOf(reading);
  if (side === 'atOrBefore') return audible(reading, await track.rowAt(Math.min(at, track.length - 1)), -1);
  const current = await track.rowAt(at);
  return audible(reading, current && (await track.neighbour(current, 1)), 1);
}

/** Stops that share a point along the mode's axis are one stop, so this always moves forward. */
export async function nextStop(reading: Reading, unit: NavigationUnit, from: Position): Promise<Position | null> {
  const stop = await nearestStop(reading, unit, from[axisOf(reading.mode)], 'after');
  return stop && positionOf(stop);
}

/** The start of the current item or, if `from` is at most `grace` past that along the mode's axis, of the one before. */
export async function previousStop(
  reading: Reading,
  unit: NavigationUnit,
  from: Position,
  grace: number,
): Promise<Position | null> {
  const axis = axisOf(reading.mode);
  let stop = await nearestStop(reading, unit, from[axis], 'atOrBefore');
  if (stop && from[axis] - stop[axis] <= grace) stop = await nearestStop(reading, unit, stop[axis] - 1, 'atOrBefore');
  return stop && positionOf(stop);
}

export async function bookEdge(reading: Reading, edge: 'start' | 'end'): Promise<Position> {
  const track = trackOf(reading);
  const row = await track.rowAt(edge === 'start' ? 0 : track.length - 1);
  if (!row) throw new Error('The book has lost its index');
  if (edge === 'end') return movedTo(row, { bookMs: reading.clips.length, bookChar: reading.sentences.length });
  return { sectionIndex: 0, offsetMs: row.offsetMs && 0, charOffset: row.charOffset && 0, bookMs: 0, bookChar: 0 };
}

/** Negative goes back. In text it is an estimate that lands on a sentence start, at least one sentence away. */
export async function jumpByTime(reading: Reading, from: Position, ms: number): Promise<Position | 'start' | 'end'> {
  const direction = ms < 0 ? -1 : 1;
  const track = trackOf(reading);
  const at = Math.round(from[track.axis] + (reading.mode === 'audio' ? ms : charsIn(ms, reading.speechRate)));
  let row = await track.rowAt(at);
  if (row && reading.mode === 'text' && row.bookChar <= from.bookChar && from.bookChar < track.endOf(row)) {
    row = await track.neighbour(row, direction);
  }
  const landing = await audible(reading, row, direction);
  if (!landing) return direction > 0 ? 'end' : 'start';
  if (reading.mode === 'text') return positionOf(landing);
  const bookMs = landing === row ? at : direction > 0 ? 0 : track.endOf(landing) - LEAD_IN_MS;
  return movedTo(landing, { bookMs: Math.max(landing.bookMs, bookMs) });
}

/** Where numbering starts again a label comes twice, and asking again leads to the next. */
export async function findPage({ index, mode }: Reading, label: string, from: Position): Promise<Position | null> {
  const axis = axisOf(mode);
  const pages = await index.pagesByKey(pageKey(label));
  const page = pages.find((each) => each[axis] > from[axis]) ?? pages[0];
  return page ? positionOf(page) : null;
}

async function sentenceAt({ mode, sentences }: Reading, { bookMs, bookChar }: Position): Promise<string | null> {
  const texts: string[] = [];
  let row = await sentences.rowAt(Math.min(bookChar, sentences.length - 1));
  while (row && (texts.length === 0 || row.bookMs <= bookMs)) {
    texts.push(row.sentenceText);
    row = mode === 'audio' && texts.length < MAX_NARRATED ? await sentences.neighbour(row, 1) : null;
  }
  return texts.length > 0 ? texts.join('').trim() : null;
}

export async function locate(reading: Reading, position: Position): Promise<Whereabouts> {
  const axis = axisOf(reading.mode);
  const search = { axis, at: position[axis], side: 'atOrBefore' } as const;
  const [heading, page, sentence] = await Promise.all([
    reading.index.nearestHeading(search, 6),
    reading.index.nearestPage(search),
    sentenceAt(reading, position),
  ]);
  return { position, heading, page, sentence };
}
