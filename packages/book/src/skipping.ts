import { isRestOfSentence, spansOfRow } from './passage';
import { isHeard, isSaid, piecesOf } from './pieces';
import { positionOf, type Position } from './position';
import { inOtherMode, trackOf, type Reading, type Row } from './reading';
import { isSkipped, spanEnd, spanStart, type IsOff, type Span } from './spans';
import { movedTo } from './track';

/** Whether the listener's switches leave nothing of a clip or sentence. */
export async function isSwitchedOff(reading: Reading, row: Row, isOff = reading.isOff): Promise<boolean> {
  if (!('sentenceText' in row)) return isSkipped(await spansAround(reading, row), isOff);
  const pieces = piecesOf(row, await spansOfRow(reading, row), isOff);
  return pieces.some(({ skipped }) => skipped) && !pieces.some(isSaid);
}

/** Whether steps and time jumps pass over a clip or sentence. */
export async function isPassedOver(reading: Reading, row: Row, playing: boolean): Promise<boolean> {
  if (await isSwitchedOff(reading, row)) return true;
  if (!('sentenceText' in row)) return false;
  // A playing book would leave a sentence of punctuation at once. A paused one can show it.
  if (playing && !isHeard(row, await spansOfRow(reading, row), reading.isOff)) return true;
  return isRestOfSentence(reading, row, reading.isOff);
}

/** The spans that hold all of a clip or sentence, outermost first. */
export async function spansAround({ spans, sentences }: Reading, row: Row): Promise<Span[]> {
  if (!('sentenceText' in row)) return spans.over('bookMs', row.bookMs);
  return (await spans.over('bookChar', row.bookChar)).filter(({ endChar }) => endChar >= sentences.endOf(row));
}

/** The listener's switches, but for some spans: a jump straight to an item still plays it. */
export function sparing(isOff: IsOff, spared: Span[]): IsOff {
  return (span) => isOff(span) && !spared.some(({ order }) => order === span.order);
}

/**
 * Where a span starts, or where the book goes on after it, as a position for both modes. One that the present mode
 * lacks is found along the other's axis. Null when it ends with the book.
 */
export async function edgeOf(reading: Reading, span: Span, edge: 'start' | 'end'): Promise<Position | null> {
  const own = trackOf(reading);
  const isThere = spanEnd(span, own.axis) > spanStart(span, own.axis);
  const track = isThere ? own : trackOf(inOtherMode(reading));
  const at = (edge === 'start' ? spanStart : spanEnd)(span, track.axis);
  const row = await track.rowAt(at);
  return row && (row[track.axis] === at ? positionOf(row) : movedTo(row, { [track.axis]: at }));
}
