import type { FileEntry } from '../source';
import type { Range, TextDocument } from '../text/document';
import type { Phrase } from './smil';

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
  /** An earlier phrase has had this text. */
  repeats: boolean;
}

/** The element at which a passage starts. */
interface Owner {
  range: Range;
  leadStart: number;
  end: number;
  spoken: boolean;
}

const sizeOf = ({ start, end }: Range) => end - start || Infinity;

/** By start, for the elements that phrases point at. Of those that start together, the innermost with text is the owner. */
function ownersOf(document: TextDocument, ranges: Range[]): Map<number, Owner> {
  const owners = new Map<number, Owner>();
  let last: Owner | undefined;
  for (const range of ranges.sort((a, b) => a.start - b.start || sizeOf(a) - sizeOf(b) || 0)) {
    if (range.start === last?.range.start) continue;
    if (last) last.end = range.start;
    last = { range, leadStart: last ? range.start : 0, end: document.text.length, spoken: false };
    owners.set(range.start, last);
  }
  return owners;
}

/**
 * Shares out every character of the documents among the phrases. Each element that a phrase points at starts a passage,
 * which runs to the next such element, so nested elements are not spoken twice and loose text is not lost.
 * What it gives is to be called once for each phrase, in reading order.
 */
export function planText(
  phrases: Phrase[],
  documents: Map<FileEntry, TextDocument>,
): (phrase: Phrase) => Passage | null {
  const documentOf = ({ text }: Phrase) => (text?.file ? documents.get(text.file) : undefined);
  const pointedAt = new Map([...documents.values()].map((document) => [document, [] as Range[]]));
  for (const phrase of phrases) {
    const document = documentOf(phrase);
    const range = document?.ids.get(phrase.text?.id ?? '');
    if (document && range) pointedAt.get(document)?.push(range);
  }

  // A document that is only ever named as a whole goes to the first phrase that names it.
  const wholes = new Map<TextDocument, Range>();
  const owners = new Map<TextDocument, Map<number, Owner>>();
  for (const [document, ranges] of pointedAt) {
    const whole = { start: 0, end: document.text.length };
    if (ranges.length === 0) wholes.set(document, whole);
    owners.set(document, ownersOf(document, ranges.length > 0 ? ranges : [whole]));
  }

  return (phrase) => {
    const document = documentOf(phrase);
    const range = document && (document.ids.get(phrase.text?.id ?? '') ?? wholes.get(document));
    const owner = range && owners.get(document)?.get(range.start);
    if (!owner || owner.range !== range) return null;
    const { leadStart, end, spoken } = owner;
    const { start } = range;
    owner.spoken = true;
    return {
      document,
      leadStart: spoken ? start : leadStart,
      start,
      ownEnd: Math.min(end, range.end),
      end,
      repeats: spoken,
    };
  };
}
