import type { BookIndex } from './bookIndex';
import type { Axis } from './position';
import { spansOver, type Span } from './spans';

/** How far to each side of a stretch spans are loaded with it: a few minutes of listening. */
const MARGIN = { bookMs: 200_000, bookChar: 3000 };

/** A book's spans, loaded a window at a time along each axis. */
export class SpanTrack {
  private readonly windows: Partial<Record<Axis, { from: number; to: number; spans: Span[] }>> = {};

  constructor(private readonly load: BookIndex['spansIn']) {}

  /** Those that hold some point from `from` up to `to`, in the index's order. By default, that hold `from`. */
  async over(axis: Axis, from: number, to = from + 1): Promise<Span[]> {
    let window = this.windows[axis];
    if (!window || from < window.from || to > window.to) {
      const [start, end] = [from - MARGIN[axis], to + MARGIN[axis]];
      this.windows[axis] = window = { from: start, to: end, spans: await this.load(axis, start, end) };
    }
    return spansOver(window.spans, axis, from, to);
  }
}
