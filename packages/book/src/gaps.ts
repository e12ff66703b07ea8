import { positionOf, type Axis, type Position } from './position';
import { inOtherMode, trackOf, type Reading, type Row } from './reading';
import { charsIn } from './units';

// A gap is a part of a dual book that only the other mode has: narration with no text, or text with no narration.
// It takes no room along this mode's axis, so its positions are told from the next row's along the other axis.

/** A shorter gap, such as the narration of a picture, is not worth stopping for. */
export const NOTABLE_GAP_MS = 10_000;

/** How long the other mode takes from one position to another, in milliseconds. */
function otherModeMs({ mode }: Reading, from: Position, to: Pick<Position, Axis>): number {
  return mode === 'text' ? to.bookMs - from.bookMs : (to.bookChar - from.bookChar) / charsIn(1, 1);
}

/** How long the other mode takes from a position to the end of its gap. 0 outside a gap. */
export async function gapLeftMs(reading: Reading, position: Position): Promise<number> {
  const track = trackOf(reading);
  const at = position[track.axis];
  const next = (await track.rowAt(at)) ?? { bookMs: reading.clips.length, bookChar: reading.sentences.length };
  return next[track.axis] < at ? 0 : Math.max(0, otherModeMs(reading, position, next));
}

export async function isInNotableGap(reading: Reading, position: Position): Promise<boolean> {
  return (await gapLeftMs(reading, position)) >= NOTABLE_GAP_MS;
}

/** The start of the notable gap between a row and the next, if there is one. */
export async function gapBetween(reading: Reading, row: Row, next: Row): Promise<Position | null> {
  const start = otherModeMs(reading, row, next) >= NOTABLE_GAP_MS ? await otherModeAfter(reading, row) : null;
  return start && otherModeMs(reading, start, next) >= NOTABLE_GAP_MS ? start : null;
}

/** The start of the first notable gap that a short move forward passes over. */
export async function gapPassed(reading: Reading, from: Position, to: Position): Promise<Position | null> {
  const track = trackOf(reading);
  if (otherModeMs(reading, from, to) < NOTABLE_GAP_MS) return null;
  for (let row = await track.rowAt(from[track.axis]); row && track.endOf(row) <= to[track.axis];) {
    const next = await track.neighbour(row, 1);
    const gap = next && (await gapBetween(reading, row, next));
    if (gap) return gap;
    row = next;
  }
  return null;
}

/** Where the other mode goes on once a row has been heard. Null if it has nothing more. */
export async function otherModeAfter(reading: Reading, row: Row): Promise<Position | null> {
  const [track, other] = [trackOf(reading), trackOf(inOtherMode(reading))];
  let next = await other.rowAt(row[other.axis]);
  while (next && next[track.axis] < track.endOf(row)) next = await other.neighbour(next, 1);
  return next && positionOf(next);
}

/** An audio file that ends more than this before its clips do has lost words, and the listener is told. */
export const SHORTFALL_MS = 5000;

/** Whether the book was imported without the audio file that a position needs. */
export async function isAudioMissing({ mode, clips }: Reading, { bookMs }: Position): Promise<boolean> {
  return mode === 'audio' && (await clips.rowAt(bookMs))?.file === null;
}
