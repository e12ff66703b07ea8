import { STEPS_PER_PAUSE, type Pace } from '../source';
import type { TextDocument } from '../text/document';
import type { Phrases } from './phrases';

/** The text that goes with one phrase. */
export interface Passage {
  document: TextDocument;
  /** Text at the head of the document that no phrase points at. It ends at `start`. */
  leadStart: number;
  start: number;
  /** The end of the phrase's own element, or where another phrase's element begins inside it. */
  ownEnd: number;
  /** Text that follows and that no phrase points at ends here. */
  end: number;
  /** Another phrase has this text as its own. */
  repeats: boolean;
}

/** To be called once for each phrase, in reading order. */
export type PassageFinder = (phrase: number) => Passage | null;

/** The passages of one document. */
class Shares {
  /** By anchor, where its passage ends. -1 if it starts none. */
  private readonly ends: Int32Array;
  private readonly spoken: Uint8Array;
  /** The anchor that has the head of the document. */
  private leader = -1;
  private isSpokenWhole = false;

  constructor(private readonly document: TextDocument) {
    this.ends = new Int32Array(document.ids.starts.length).fill(-1);
    this.spoken = new Uint8Array(this.ends.length);
  }

  /** `foreign` are the offsets, in order, at which text of other volumes starts. */
  async divide(foreign: ArrayLike<number>, pace: Pace): Promise<void> {
    const { found, starts, ends, standIns } = this.document.ids;
    const sizeOf = (anchor: number) => ends.get(anchor) - starts.get(anchor) || Infinity;
    let [owner, ownerStart, nextForeign] = [-1, -1, 0];
    for (let index = 0; index <= found.length; index++) {
      if (index % STEPS_PER_PAUSE === 0) await pace(0);
      const anchor = found.get(index);
      if (standIns.size > 0 && standIns.has(anchor)) continue;
      const start = anchor < 0 ? Infinity : starts.get(anchor);
      if (start <= ownerStart) {
        // Of elements that start together, the innermost with text has the passage.
        if (sizeOf(anchor) < sizeOf(owner) || (sizeOf(anchor) === sizeOf(owner) && anchor < owner)) owner = anchor;
        continue;
      }
      if (owner >= 0) {
        if (this.leader < 0 && (foreign[0] ?? Infinity) >= ownerStart) this.leader = owner;
        while ((foreign[nextForeign] ?? Infinity) < Math.min(start, ends.get(owner))) nextForeign++;
        this.ends[owner] = Math.min(start, foreign[nextForeign] ?? this.document.text.length);
      }
      owner = anchor;
      ownerStart = start;
    }
  }

  /** `next` is the anchor of the following phrase. */
  passageOf(named: number, next: number): Passage | null {
    const { document } = this;
    const { found, starts, ends, standIns } = document.ids;
    // A document that is only ever named as a whole goes to the first phrase that names it.
    if (found.length === 0) {
      const [repeats, end] = [this.isSpokenWhole, document.text.length];
      this.isSpokenWhole = true;
      return { document, leadStart: 0, start: 0, ownEnd: end, end, repeats };
    }
    const anchor = standIns.size > 0 ? (standIns.get(named) ?? named) : named;
    const end = this.ends[anchor] ?? -1;
    if (end < 0) return this.borrowed(anchor, next);
    const start = starts.get(anchor);
    const repeats = this.spoken[anchor] === 1;
    this.spoken[anchor] = 1;
    const leadStart = anchor === this.leader && !repeats ? 0 : start;
    return { document, leadStart, start, ownEnd: Math.min(end, ends.get(anchor)), end, repeats };
  }

  /** For an element whose parts have their own phrases elsewhere, such as a note that is also narrated where it is cited. */
  private borrowed(anchor: number, next: number): Passage | null {
    const { document } = this;
    const { starts, ends } = document.ids;
    const [start, end] = [starts.get(anchor), ends.get(anchor)];
    const partsFollow = starts.get(next) >= start && starts.get(next) < end;
    return start < 0 || partsFollow ? null : { document, leadStart: start, start, ownEnd: end, end, repeats: true };
  }
}

/**
 * Shares out every character of the documents among the phrases. Each element that a phrase points at starts a passage,
 * which runs to the next such element, so nested elements are not spoken twice and loose text is not lost.
 * Only the text of other volumes goes to none: `foreign` has, by document, the offsets at which that starts.
 */
export async function planText(
  phrases: Phrases,
  documents: (TextDocument | undefined)[],
  foreign: ArrayLike<number>[],
  pace: Pace,
): Promise<PassageFinder> {
  const shares: (Shares | undefined)[] = [];
  for (const [number, document] of documents.entries()) {
    shares.push(document && new Shares(document));
    await shares[number]?.divide(foreign[number] ?? [], pace);
  }
  const { textFile, anchor } = phrases;
  return (phrase) => {
    const file = textFile.get(phrase);
    return (
      shares[file]?.passageOf(anchor.get(phrase), textFile.get(phrase + 1) === file ? anchor.get(phrase + 1) : -1) ??
      null
    );
  };
}
