import {
  gapBetween,
  gapLeftMs,
  isInNotableGap,
  positionOf,
  spansAround,
  sparing,
  trackOf,
  type IsOff,
  type Position,
  type Reading,
  type Row,
  type Span,
} from '@daisy-player/book';
import type { Run } from './run';

export interface Upcoming<Item> {
  item: Item;
  /** Where its playing starts: at its row, or inside the first one. */
  position: Position;
  /** The start of a part before it that only the other mode has. */
  gap: Position | null;
}

/** What is to be played from a row on, and the last row that it takes in. A null item is passed over. */
export type ItemAt<From, Item> = (
  reading: Reading,
  row: From,
  isOff: IsOff,
) => Promise<{ item: Item | null; last: From }>;

/** Gives what is to be played, in order. The spans that playing starts in are played even if they are switched off. */
export class Cursor<From extends Row, Item> {
  private last: From | null = null;
  private spared: Span[] | null = null;

  constructor(
    private readonly run: Run,
    private readonly from: Position,
    private readonly itemAt: ItemAt<From, Item>,
  ) {}

  /** Null at the end of the book. */
  async next(): Promise<Upcoming<Item> | null> {
    let gap: Position | null = null;
    for (;;) {
      const { reading } = this.run.playhead;
      const track = trackOf(reading);
      const { last, from } = this;
      const row = (await (last ? track.neighbour(last, 1) : track.rowAt(from[track.axis]))) as From | null;
      if (!row) return null;

      if (last) gap ??= await gapBetween(reading, last, row);
      else if (await isInNotableGap(reading, from)) gap = from;
      const startsInRow = !last && row.sectionIndex <= from.sectionIndex && (await gapLeftMs(reading, from)) === 0;

      this.spared ??= await spansAround(reading, row);
      const { item, last: taken } = await this.itemAt(reading, row, sparing(reading.isOff, this.spared));
      this.last = taken;
      if (item !== null) return { item, position: startsInRow ? from : positionOf(row), gap };
    }
  }
}
