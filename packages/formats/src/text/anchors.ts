import { checkLimit } from '@daisy-player/book';
import { detached } from '../holdings';
import { IntList } from '../intList';
import type { Range } from './document';

/** Where a document's elements with ids lie in its text. An anchor is the number of one such element. */
export class Anchors {
  /** By anchor. -1 for an element that the document lacks. */
  readonly starts = new IntList();
  readonly ends = new IntList();
  /** The anchors that the document has, in its order. */
  readonly found = new IntList();
  /** The parts of a formula all stand for the first of them. */
  readonly standIns = new Map<number, number>();
  private readonly byId = new Map<string, number>();

  /** It keeps all ids, or only those that were `want`ed before the document was read. */
  constructor(private readonly keeps: 'all' | 'wanted') {}

  want(id: string): number {
    let anchor = this.byId.get(id);
    if (anchor === undefined) {
      this.byId.set(id, (anchor = this.starts.push(-1)));
      this.ends.push(-1);
    }
    return anchor;
  }

  /** For an element that starts. Gives its anchor, or -1 if its id is not kept or an earlier element has had it. */
  open(id: string, start: number): number {
    const anchor = this.keeps === 'all' ? this.want(detached(id)) : (this.byId.get(id) ?? -1);
    if (anchor < 0 || this.starts.get(anchor) >= 0) return -1;
    checkLimit('bookPhrases', this.found.push(anchor) + 1);
    this.starts.set(anchor, start);
    return anchor;
  }

  get(id: string): Range | undefined {
    const written = this.byId.get(id) ?? -1;
    const anchor = this.standIns.get(written) ?? written;
    return this.starts.get(anchor) < 0 ? undefined : { start: this.starts.get(anchor), end: this.ends.get(anchor) };
  }
}
