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

const sizeOf = ({ start, end }: Range) => end - start || Infinity;

/**
 * Shares out every character of the documents among the phrases. Each element that a phrase points at starts a passage,
 * which runs to the next such element, so nested elements are not spoken twice and loose text is not lost.
 */
export function planText(phrases: Phrase[], documents: Map<FileEntry, TextDocument>): (Passage | null)[] {
  const ranges = phrases.map(({ text }) => (text?.file ? documents.get(text.file)?.ids.get(text.id) : undefined));

  // Of elements that start together, the innermost that has text owns the passage.
  const owners = new Map([...documents.values()].map((document) => [document, new Map<number, Range>()]));
  phrases.forEach(({ text }, index) => {
    const range = ranges[index];
    const document = text?.file && documents.get(text.file);
    const byStart = document && owners.get(document);
    if (!range || !byStart) return;
    const rival = byStart.get(range.start);
    if (!rival || sizeOf(range) < sizeOf(rival)) byStart.set(range.start, range);
  });

  const ends = new Map<Range, number>();
  const firsts = new Set<Range>();
  for (const [document, byStart] of owners) {
    const inOrder = [...byStart.values()].sort((a, b) => a.start - b.start);
    inOrder.forEach((range, index) => ends.set(range, inOrder[index + 1]?.start ?? document.text.length));
    if (inOrder[0]) firsts.add(inOrder[0]);
  }

  const spoken = new Set<Range | TextDocument>();
  return phrases.map(({ text }, index) => {
    const document = text?.file && documents.get(text.file);
    if (!document) return null;
    const range = ranges[index];
    // A document that is only ever named as a whole goes to the first phrase that names it.
    const whole = !range && owners.get(document)?.size === 0;
    const end = whole ? document.text.length : range && ends.get(range);
    if (end === undefined) return null;
    const repeats = spoken.has(range ?? document);
    spoken.add(range ?? document);
    const start = range?.start ?? 0;
    const leadStart = range && firsts.has(range) && !repeats ? 0 : start;
    return { document, leadStart, start, ownEnd: Math.min(end, range?.end ?? end), end, repeats };
  });
}
