import type { TextSegment } from './contents';
import type { Mark, Script } from './marks';
import { hasKind, interrupts, isSkipped, spansOver, type IsOff, type Span } from './spans';

/** Text with its marks, as a sentence has it. */
export type Marked = Pick<TextSegment, 'bookChar' | 'sentenceText' | 'marks'>;

/** Words that are set and heard alike, and what stands at their edges. */
export interface Piece {
  text: string;
  /** Null is the book's. */
  language: string | null;
  script: Script | null;
  skipped: boolean;
  /** The spans that hold it, outermost first, and those of them that start and end with it. */
  holders: Span[];
  opened: Span[];
  closed: Span[];
  /** The marks at its first character, and those that follow its last. */
  before: Mark[];
  after: Mark[];
}

function endOf(mark: Mark): number {
  return mark.at + ('length' in mark ? mark.length : Number(mark.kind === 'sign' || mark.kind === 'endOfPart'));
}

/** Word processors write one power in several runs, and some books raise the same text twice over. */
function withScriptsJoined(marks: Mark[]): Mark[] {
  let open: (Mark & { kind: Script }) | undefined;
  return marks.flatMap((mark): Mark[] => {
    if (!('length' in mark)) return [mark];
    if (open?.kind !== mark.kind || (mark.at !== open.at && mark.at !== endOf(open))) return [(open = { ...mark })];
    open.length = Math.max(open.length, endOf(mark) - open.at);
    return [];
  });
}

/** Divides a sentence wherever a mark or span starts or ends. `spans` are in the order that the index gives. */
export function piecesOf({ bookChar, sentenceText, marks: given }: Marked, spans: Span[], isOff: IsOff): Piece[] {
  const { length } = sentenceText;
  const marks = withScriptsJoined(given ?? []);
  const near = spansOver(spans, 'bookChar', bookChar, bookChar + length);
  const edges = [
    ...marks.flatMap((mark) => (mark.kind === 'endOfPart' ? endOf(mark) : [mark.at, endOf(mark)])),
    ...near.flatMap(({ startChar, endChar }) => [startChar - bookChar, endChar - bookChar]),
  ];
  const starts = [...new Set([0, ...edges.filter((edge) => edge > 0 && edge < length)])].sort((a, b) => a - b);

  return starts.map((from, index) => {
    const to = starts[index + 1] ?? length;
    const holders = spansOver(near, 'bookChar', bookChar + from);
    const piece: Piece = {
      text: sentenceText.slice(from, to),
      language: null,
      script: null,
      skipped: isSkipped(holders, isOff),
      holders,
      opened: holders.filter(({ startChar }) => startChar === bookChar + from),
      closed: holders.filter(({ endChar }) => endChar === bookChar + to),
      before: marks.filter(({ kind, at }) => at === from && kind !== 'endOfPart'),
      after: marks.filter(({ kind, at }) => at === to - 1 && kind === 'endOfPart'),
    };
    for (const mark of marks) {
      if (mark.at > from) continue;
      if (mark.kind === 'language') piece.language = mark.tag;
      else if ('length' in mark && from < endOf(mark)) piece.script = mark.kind;
    }
    // Note references are printed raised, which says no more than their cue does.
    if (hasKind(holders, 'noteReference') || hasKind(holders, 'pageNumber')) piece.script = null;
    return piece;
  });
}

/** Some engines never answer when given only punctuation. */
export const SAYABLE = /[\p{L}\p{N}\p{S}]/u;

export function isSaid({ text, skipped }: Piece): boolean {
  return !skipped && SAYABLE.test(text);
}

/** Whether a sentence has anything to say with these switches. */
export function isHeard(sentence: Marked, spans: Span[], isOff: IsOff): boolean {
  return piecesOf(sentence, spans, isOff).some(isSaid);
}

/** Whether `later` goes on with the sentence of `earlier`, when nothing between them is heard. */
export function goesOn(earlier: TextSegment, later: TextSegment, spans: Span[]): boolean {
  const holders = spansOver(spans, 'bookChar', earlier.bookChar);
  return later.opens === 'nothing' && !holders.some((span) => interrupts(span.kind) && span.endChar <= later.bookChar);
}
