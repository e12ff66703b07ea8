import { interrupts, type Mark, type Span, type TextSegment } from '@daisy-player/book';
import { startsBlock, type Range } from '../text/document';
import type { Splitter } from '../text/sentences';
import type { SettledText } from './sectionText';

/** The characters on each side of a cut that tell whether a sentence ends there. */
const CONTEXT = 40;

/** Takes one sentence: its offsets in the section, what it opens, and its marks. */
export type AddSentence = (start: number, end: number, opens: TextSegment['opens'], marks: Mark[] | null) => void;

/** The text with note references and superscripts written as closing brackets, so that they stay with the stop before them. */
function masked(text: string, ranges: Range[]): string {
  let [result, done] = ['', 0];
  for (const range of ranges.sort((a, b) => a.start - b.start)) {
    let [start, end] = [Math.max(done, range.start), Math.min(text.length, range.end)];
    while (start > done && text[start - 1] === ' ') start--;
    while (end > start && /\s/.test(text.charAt(end - 1))) end--;
    if (end <= start || !/[.!?…。！？"'”’»)]/.test(text.charAt(start - 1))) continue;
    result += text.slice(done, start) + ')'.repeat(end - start);
    done = end;
  }
  return result + text.slice(done);
}

/** Cuts one section's text into sentences, which also end at every heading, page, note and sidebar. */
export class SentenceCutter {
  private start = 0;
  private readonly text: string;
  private readonly cuts: number[];
  private readonly pageNumbers = new Set<number>();
  /** Of the spans that interrupt the text: where they start, and by each end the start of the longest. */
  private readonly interruptions = { starts: new Set<number>(), byEnd: new Map<number, number>() };
  private readonly lineBreak = /\n[ \n]*/g;
  private lineEnd = 0;
  private nextCut = 0;
  private nextMark = 0;
  private language: string | null = null;

  /** `targets` are the offsets of headings and pages, and `bookChar` is where the section starts. */
  constructor(
    private readonly section: SettledText,
    spans: Span[],
    targets: number[],
    bookChar: number,
    private readonly split: Splitter,
  ) {
    const raised = section.marks.flatMap((mark) =>
      mark.kind === 'superscript' ? { start: mark.at, end: mark.at + mark.length } : [],
    );
    const cuts = [...targets];
    for (const { kind, startChar, endChar } of spans) {
      const [start, end] = [Math.max(0, startChar - bookChar), endChar - bookChar];
      if (kind === 'noteReference') raised.push({ start, end });
      else if (kind !== 'image') cuts.push(start, end);
      if (kind === 'pageNumber') this.pageNumbers.add(start);
      if (!interrupts(kind)) continue;
      const { starts, byEnd } = this.interruptions;
      starts.add(start);
      byEnd.set(end, Math.min(start, byEnd.get(end) ?? start));
    }
    this.cuts = cuts.sort((a, b) => a - b);
    this.text = masked(section.text, raised);
  }

  /** Gives the sentences up to the next cut or line break. False at the end of the section. */
  next(add: AddSentence): boolean {
    const { text, start, cuts, lineBreak } = this;
    if (start >= text.length) return false;
    while ((cuts[this.nextCut] ?? Infinity) <= start) this.nextCut++;
    if (this.lineEnd <= start) this.lineEnd = lineBreak.test(text) ? lineBreak.lastIndex : text.length;
    this.start = Math.min(this.lineEnd, cuts[this.nextCut] ?? Infinity);

    let from = start;
    for (const length of this.split(text.slice(start, this.start))) {
      add(from, start + length, from === start ? this.opensAt(start) : 'sentence', this.marksOf(from, start + length));
      from = start + length;
    }
    return true;
  }

  private opensAt(start: number): TextSegment['opens'] {
    const { text } = this;
    const { starts, byEnd } = this.interruptions;
    if (this.pageNumbers.has(start)) return 'sentence';
    if (starts.has(start)) return startsBlock(text, start) || byEnd.has(start) ? 'paragraph' : 'sentence';
    let cutAt = start;
    for (let earlier = byEnd.get(cutAt); earlier !== undefined; earlier = byEnd.get(cutAt)) cutAt = earlier;
    const resumes = cutAt > 0 && cutAt < start && this.section.resumptions.has(start);
    if (!resumes && (startsBlock(text, start) || startsBlock(text, cutAt))) return 'paragraph';
    const before = text.slice(Math.max(0, cutAt - CONTEXT), cutAt).replace(/\s+$/, ' ');
    return this.split(before + text.slice(start, start + CONTEXT)).includes(before.length) ? 'sentence' : 'nothing';
  }

  /** Each sentence states its own language. */
  private marksOf(start: number, end: number): Mark[] | null {
    const all = this.section.marks;
    if (this.language === null && (all[this.nextMark]?.at ?? end) >= end) return null;
    const marks: Mark[] = [];
    let first = this.language;
    for (let mark = all[this.nextMark]; mark && mark.at < end; mark = all[++this.nextMark]) {
      if (mark.kind === 'language') this.language = mark.tag;
      if (mark.kind === 'language' && mark.at === start) first = mark.tag;
      else marks.push({ ...mark, at: mark.at - start });
    }
    if (first !== null) marks.unshift({ at: 0, kind: 'language', tag: first });
    return marks.length > 0 ? marks : null;
  }
}
