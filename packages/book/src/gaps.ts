import { positionOf, type Position } from './position';
import { inOtherMode, trackOf, type Reading, type Row } from './reading';
import { charsIn } from './units';

// A gap is a part of a dual book that only the other mode has: narration with no text, or text with no narration.
// It takes no room along this mode's axis, so its positions are told from the next row's by their section.

/** A shorter gap, such as the narration of a picture at a chapter's end, is not worth stopping for. */
const NOTABLE_MS = 10_000;

/** How long the other mode takes from a position to the end of its gap, in milliseconds. 0 outside a gap. */
export async function gapLeftMs(reading: Reading, position: Position): Promise<number> {
  const [track, other] = [trackOf(reading), trackOf(inOtherMode(reading))];
  if (other.length === 0) return 0;
  const row = await track.rowAt(position[track.axis]);
  if (row && row.sectionIndex <= position.sectionIndex) return 0;
  const left = Math.max(0, (row?.[other.axis] ?? other.length) - position[other.axis]);
  return reading.mode === 'text' ? left : left / charsIn(1, 1);
}

export async function isInNotableGap(reading: Reading, position: Position): Promise<boolean> {
  return (await gapLeftMs(reading, position)) >= NOTABLE_MS;
}

/** Where the other mode goes on once a row has been heard. Null if it has nothing more. */
export async function otherModeAfter(reading: Reading, row: Row): Promise<Position | null> {
  const [track, other] = [trackOf(reading), trackOf(inOtherMode(reading))];
  let next = await other.rowAt(row[other.axis]);
  while (next && next[track.axis] < track.endOf(row)) next = await other.neighbour(next, 1);
  return next && positionOf(next);
}

/** Whether the book was imported without the audio file that a position needs. */
export async function isAudioMissing({ mode, clips }: Reading, { bookMs }: Position): Promise<boolean> {
  return mode === 'audio' && (await clips.rowAt(bookMs))?.file === null;
}
