import type { Bookmark } from './book';
import type { Search } from './bookIndex';
import type { Heading, Page } from './contents';
import { isInNotableGap, otherModeAfter } from './gaps';
import { axisOf, positionOf, startOf, type Position } from './position';
import { inOtherMode, trackOf, type Direction, type Reading, type Row } from './reading';
import { movedTo } from './track';
import { charsIn, type Stops } from './units';

/** A jump back that lands in something switched off ends this long before it. */
const LEAD_IN_MS = 5000;

/** No narrator reads faster than a voice at this speech rate. */
const FASTEST_NARRATION = 1.5;

export type Stop = Row | Heading | Page | Bookmark;

type Items = Exclude<Stops, { kind: 'time' }>;

/** `row`, or the nearest one past it that is not skipped. */
export async function audible(reading: Reading, row: Row | null, direction: Direction): Promise<Row | null> {
  let found = row;
  while (found && (await reading.skips(found))) found = await trackOf(reading).neighbour(found, direction);
  return found;
}

function nearestBookmark({ bookmarks }: Reading, { axis, at, side }: Search): Bookmark | null {
  const distance = (bookmark: Bookmark) => (side === 'after' ? bookmark[axis] - at - 1 : at - bookmark[axis]);
  let nearest: Bookmark | null = null;
  for (const each of bookmarks)
    if (distance(each) >= 0 && (!nearest || distance(each) < distance(nearest))) nearest = each;
  return nearest;
}

async function nearestParagraph(reading: Reading, { at, side }: Search): Promise<Row | null> {
  for (let from = at; ;) {
    const [start] = await reading.index.nearestParagraphs({ at: from, side });
    const row = start ? await reading.sentences.rowAt(start.bookChar) : null;
    if (!row || !(await reading.skips(row))) return row;
    from = side === 'after' ? row.bookChar : row.bookChar - 1;
  }
}

/** The nearest headings or pages, which the index lists. Null for other items. */
function listedStops({ index, mode }: Reading, items: Items, where: Omit<Search, 'axis'>): Promise<Stop[]> | null {
  const search = { ...where, axis: axisOf(mode) };
  if (items.kind === 'heading') return index.nearestHeadings(search, items.level);
  return items.kind === 'page' ? index.nearestPages(search) : null;
}

async function nearestStop(reading: Reading, items: Items, where: Omit<Search, 'axis'>): Promise<Stop | null> {
  const listed = await listedStops(reading, items, where);
  if (listed) return listed[0] ?? null;
  const search = { ...where, axis: axisOf(reading.mode) };
  if (items.kind === 'bookmark') return nearestBookmark(reading, search);
  if (items.kind === 'paragraph') return nearestParagraph(reading, search);
  const track = trackOf(reading);
  const current = await track.rowAt(where.at);
  if (where.side === 'atOrBefore') return audible(reading, current, -1);
  return audible(reading, current && (await track.neighbour(current, 1)), 1);
}

/** Stops that share a point along the mode's axis are one stop, so this always moves forward. Null after the last. */
export async function nextStop(reading: Reading, items: Items, from: Position): Promise<Stop | null> {
  const track = trackOf(reading);
  if (!(await isInNotableGap(reading, from)))
    return nearestStop(reading, items, { at: from[track.axis], side: 'after' });
  // The stop that follows a gap shares its point, and must not be passed over.
  if (items.kind === 'row' || items.kind === 'paragraph')
    return audible(reading, await track.rowAt(from[track.axis]), 1);
  const other = inOtherMode(reading);
  return nearestStop(other, items, { at: from[axisOf(other.mode)], side: 'after' });
}

/**
 * The start of the current item or, if `from` is at most `grace` past that along the mode's axis, of the one before.
 * The end of the book and a gap lie in no item, so from there it is the last one before. Null before the first.
 */
export async function previousStop(
  reading: Reading,
  items: Items,
  from: Position,
  grace: number,
): Promise<Stop | null> {
  const { axis, length } = trackOf(reading);
  const before = (at: number) => nearestStop(reading, items, { at: at - 1, side: 'atOrBefore' });
  if (from[axis] >= length || (await isInNotableGap(reading, from))) return before(Math.min(from[axis], length));
  const stop = await nearestStop(reading, items, { at: from[axis], side: 'atOrBefore' });
  return stop && from[axis] - stop[axis] <= grace ? before(stop[axis]) : stop;
}

/** The stops that up to `limit` steps from one lead through. There are fewer where each must be looked at. */
async function stopsBeyond(reading: Reading, items: Items, from: Stop, direction: Direction, limit: number) {
  const axis = axisOf(reading.mode);
  const where =
    direction > 0
      ? ({ at: from[axis], side: 'after' } as const)
      : ({ at: from[axis] - 1, side: 'atOrBefore' } as const);
  if (direction > 0 && (await isInNotableGap(reading, from))) return [await nextStop(reading, items, from)];
  const stops = await listedStops(reading, items, { ...where, limit });
  if (!stops) return [await nearestStop(reading, items, where)];
  const shared = stops.findIndex((stop, index) => stop[axis] === stops[index - 1]?.[axis]);
  return shared < 0 ? stops : stops.slice(0, shared);
}

/** The stop `count` stops on from another, or the last that there is. */
export async function furtherStop(
  reading: Reading,
  items: Items,
  from: Stop,
  direction: Direction,
  count: number,
): Promise<Stop> {
  let stop = from;
  for (let left = count; left > 0;) {
    const stops = await stopsBeyond(reading, items, stop, direction, left);
    const last = stops.at(-1);
    if (!last) break;
    [stop, left] = [last, left - stops.length];
  }
  return stop;
}

export function bookStart({ clips, sentences }: Reading): Position {
  return startOf({ hasAudio: clips.length > 0, hasText: sentences.length > 0 });
}

/** The end along the mode's axis. In the other mode it leads to whatever this mode lacks at the end. */
export async function bookEnd(reading: Reading): Promise<Position> {
  const { clips, sentences, mode } = reading;
  const track = trackOf(reading);
  const last = await track.rowAt(track.length - 1);
  if (!last) throw new Error('The book has lost its index');
  const end =
    (await otherModeAfter(reading, last)) ?? movedTo(last, { bookMs: clips.length, bookChar: sentences.length });

  // Text that no clip points at is filed under the clip before it, so it shows only as more than could have been read.
  const passage = mode === 'audio' ? await sentences.rowAt(last.bookChar) : null;
  const unread = passage && end.bookChar - last.bookChar > charsIn(clips.length - passage.bookMs, FASTEST_NARRATION);
  return unread ? movedTo(last, { bookMs: clips.length }) : end;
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
