import { isInNotableGap, otherModeAfter, positionOf, trackOf, type Position, type Row } from '@daisy/book';
import type { Run } from './run';

/** Whether a sentence is only punctuation, such as `* * *`. Some engines never answer when there is nothing to say. */
export function isUnspeakable(row: Row): boolean {
  return 'sentenceText' in row && !/[\p{L}\p{N}\p{S}]/u.test(row.sentenceText);
}

export interface Cue<Item> {
  row: Item;
  /** Where its playing starts: at the row, or inside the first one. */
  position: Position;
  /** The start of a part before it that only the other mode has. */
  gap: Position | null;
}

/** Gives the rows to play, in order. The item that playing starts in is played even if its kind is switched off. */
export class Cursor<Item extends Row> {
  private last: Item | null = null;
  private inFirstItem = true;

  constructor(
    private readonly run: Run,
    private readonly from: Position,
  ) {}

  /** Null at the end of the book. */
  async next(): Promise<Cue<Item> | null> {
    let gap: Position | null = null;
    for (;;) {
      const { reading } = this.run.playhead;
      const track = trackOf(reading);
      const { last, from } = this;
      const row = (await (last ? track.neighbour(last, 1) : track.rowAt(from[track.axis]))) as Item | null;
      if (!row) return null;
      this.last = row;

      const startsSection = row.sectionIndex > (last ?? from).sectionIndex;
      const between = startsSection && (last ? await otherModeAfter(reading, last) : from);
      if (between && (await isInNotableGap(reading, between))) gap ??= between;

      this.inFirstItem &&= !last || last.skippable === row.skippable;
      if (isUnspeakable(row) || (!this.inFirstItem && this.run.playhead.isSwitchedOff(row))) continue;
      return { row, position: last || startsSection ? positionOf(row) : from, gap };
    }
  }
}
