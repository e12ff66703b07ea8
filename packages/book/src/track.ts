import type { Book } from './book';
import type { BookIndex } from './bookIndex';
import type { Clip, TextSegment } from './contents';
import { positionOf, type Axis, type Position } from './position';
import { lengthOf } from './progress';

/** Rows loaded for a jump. The window doubles each time that the listener goes on past it, up to `MANY`. */
const FEW = 8;
const MANY = 256;

/** A book's clips or its sentences, loaded a window at a time, since some books are one huge section. */
export class Track<Row extends Clip | TextSegment> {
  private rows: Row[] = [];

  constructor(
    readonly axis: Axis,
    readonly length: number,
    private readonly load: (at: number, limit: number) => Promise<Row[]>,
    private readonly sizeOf: (row: Row) => number,
  ) {}

  endOf(row: Row): number {
    return row[this.axis] + this.sizeOf(row);
  }

  /** The row that holds a point. Null outside the book. */
  async rowAt(at: number): Promise<Row | null> {
    if (at < 0 || at >= this.length) return null;
    const holds = (row: Row) => row[this.axis] <= at && at < this.endOf(row);
    const known = this.rows.find(holds);
    if (known) return known;
    const [first, last] = [this.rows[0], this.rows.at(-1)];
    const meanSize = first && last ? (this.endOf(last) - first[this.axis]) / this.rows.length : 0;
    const isNear = (edge: number) => Math.abs(at - edge) <= FEW * meanSize;
    const more = Math.min(MANY, Math.max(FEW, 2 * this.rows.length));
    if (first && at < first[this.axis] && isNear(first[this.axis])) {
      // Going backwards, the window starts earlier by as many rows as it is likely to hold.
      const row = (this.rows = await this.load(Math.max(0, at - (meanSize * more) / 2), more)).find(holds);
      if (row) return row;
    }
    return (this.rows = await this.load(at, last && isNear(this.endOf(last)) ? more : FEW)).find(holds) ?? null;
  }

  neighbour(row: Row, direction: 1 | -1): Promise<Row | null> {
    return this.rowAt(direction > 0 ? this.endOf(row) : row[this.axis] - 1);
  }
}

export function clipTrack(book: Book, index: BookIndex): Track<Clip> {
  const length = lengthOf(book, 'audio');
  // The one clip of such a book is as long as the book, whose corrected length may not be stored yet.
  const asLongAsBook: BookIndex['clipsFrom'] = async (at, limit) =>
    (await index.clipsFrom(at, limit)).map((clip) => ({ ...clip, durationMs: length }));
  return new Track(
    'bookMs',
    length,
    book.durationIsEstimate ? asLongAsBook : index.clipsFrom,
    (clip) => clip.durationMs,
  );
}

export function sentenceTrack(book: Book, index: BookIndex): Track<TextSegment> {
  return new Track('bookChar', lengthOf(book, 'text'), index.segmentsFrom, (segment) => segment.sentenceText.length);
}

/** The position of a row, moved on to a later time, a later character, or both. */
export function movedTo(row: Position, { bookMs = row.bookMs, bookChar = row.bookChar }: Partial<Position>): Position {
  const { offsetMs, charOffset } = row;
  return {
    ...positionOf(row),
    offsetMs: offsetMs === null ? null : offsetMs + bookMs - row.bookMs,
    charOffset: charOffset === null ? null : charOffset + bookChar - row.bookChar,
    bookMs,
    bookChar,
  };
}
