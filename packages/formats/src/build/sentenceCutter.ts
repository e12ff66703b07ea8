import { interrupts, type Mark, type Span, type TextSegment } from '@daisy-player/book';
import { startsBlock, type Range } from '../text/document';
import { MAX_SENTENCE, type Splitter } from '../text/sentences';
import type { SectionText } from './sectionText';

/** The characters on each side of a cut that tell whether a sentence ends there. */
const CONTEXT = 40;

/** Text that is yet to come cannot change a sentence that ends this many characters before it. */
const UNCERTAIN = 3 * MAX_SENTENCE;

export type Sentence = Pick<TextSegment, 'bookChar' | 'sentenceText' | 'opens' | 'marks'>;

/** What the text was like where a cut fell. */
interface Break {
  startsBlock: boolean;
  before: string;
}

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

/**
 * Cuts one section's text into sentences as it comes. They also end at every heading, page, note and sidebar.
 * Offsets are the book's.
 */
export class SentenceCutter {
  /** The masked window with some of what went before it, and where that starts. */
  private text = '';
  private base: number;
  private pageNumbers = new Set<number>();
  /** Of the spans that interrupt the text: where they start, and by each end the start of the longest. */
  private interruptions = { starts: new Set<number>(), byEnd: new Map<number, number>() };
  /** By the start of each interruption, where the text broke off for it or for those straight before it. */
  private readonly breaks = new Map<number, Break>();
  /** The last sentence ended by itself, and not at a cut or a line break. */
  private inLine = false;
  private nextMark = 0;
  private language: string | null = null;

  constructor(
    private readonly section: SectionText,
    private readonly split: Splitter,
  ) {
    this.base = section.start;
  }

  /**
   * Gives the sentences of the section's window that nothing later can change, and where they end.
   * `spans` are those that reach the window, and `targets` the offsets of its headings and pages.
   */
  cut(spans: Span[], targets: number[], isLast: boolean): { sentences: Sentence[]; end: number } {
    const cuts = [...targets, ...this.load(spans)].sort((a, b) => a - b);
    const { text, base, section } = this;
    const { window, windowStart } = section;
    const limit = isLast ? section.end : section.end - UNCERTAIN;
    const lineBreak = /\n[ \n]*/g;
    const sentences: Sentence[] = [];
    let from = windowStart;
    lineBreak.lastIndex = from - base;

    for (let lineEnd = 0, nextCut = 0; from < limit;) {
      while ((cuts[nextCut] ?? Infinity) <= from) nextCut++;
      if (lineEnd <= from) lineEnd = base + (lineBreak.test(text) ? lineBreak.lastIndex : text.length);
      const start = from;
      for (const length of this.split(text.slice(start - base, Math.min(lineEnd, cuts[nextCut] ?? Infinity) - base))) {
        const end = start + length;
        if (end > limit) return { sentences, end: from };
        sentences.push({
          bookChar: from,
          sentenceText: window.slice(from - windowStart, end - windowStart),
          opens: this.inLine ? 'sentence' : this.opensAt(from),
          marks: this.marksOf(from, end),
        });
        this.inLine = true;
        from = end;
      }
      this.inLine = false;
    }
    return { sentences, end: from };
  }

  /** Takes up the section's window, and gives the offsets at which its spans cut it. */
  private load(spans: Span[]): number[] {
    const { section } = this;
    const before = this.textBefore(section.windowStart);
    const base = section.windowStart - before.length;
    const raised = section.marks.flatMap((mark) =>
      mark.kind === 'superscript' ? { start: mark.at - base, end: mark.at + mark.length - base } : [],
    );
    const cuts: number[] = [];
    const { starts, byEnd } = (this.interruptions = { starts: new Set<number>(), byEnd: new Map<number, number>() });
    this.pageNumbers = new Set();
    for (const { kind, startChar, endChar: end } of spans) {
      const start = Math.max(section.start, startChar);
      if (kind === 'noteReference') raised.push({ start: start - base, end: end - base });
      else if (kind !== 'image') cuts.push(start, end);
      if (kind === 'pageNumber') this.pageNumbers.add(start);
      if (!interrupts(kind)) continue;
      starts.add(start);
      byEnd.set(end, Math.min(start, byEnd.get(end) ?? start));
    }
    for (const start of this.breaks.keys()) if (!starts.has(start)) this.breaks.delete(start);
    this.text = masked(before + section.window, raised);
    this.base = base;
    this.nextMark = 0;
    return cuts;
  }

  private textBefore(offset: number): string {
    return this.text.slice(Math.max(0, offset - this.base - CONTEXT), offset - this.base);
  }

  private opensAt(start: number): TextSegment['opens'] {
    const { starts, byEnd } = this.interruptions;
    const at = start - this.base;
    const here = { startsBlock: startsBlock(this.text, at), before: this.textBefore(start) };
    const cut = this.breaks.get(byEnd.get(start) ?? -1) ?? here;
    if (starts.has(start)) this.breaks.set(start, cut);

    if (this.pageNumbers.has(start)) return 'sentence';
    if (starts.has(start)) return here.startsBlock || byEnd.has(start) ? 'paragraph' : 'sentence';
    const resumes = cut !== here && cut.before !== '' && this.section.resumptions.includes(start);
    if (!resumes && (here.startsBlock || cut.startsBlock)) return 'paragraph';
    const before = cut.before.replace(/\s+$/, ' ');
    return this.split(before + this.text.slice(at, at + CONTEXT)).includes(before.length) ? 'sentence' : 'nothing';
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
