import type { Mark } from '@daisy-player/book';
import { countBefore, skipBlanks, type Range, type Text, type TextDocument } from '../text/document';

/** Gathers one section's text out of stretches of documents, and holds its latest part. Offsets are the book's. */
export class SectionText {
  /** Where the next text goes. */
  end: number;
  /** What `gather` has joined and `forget` has left. It starts at `windowStart`. */
  window = '';
  windowStart: number;
  /** In order. */
  marks: Mark[] = [];
  /** Where a block that other text was read into goes on. */
  resumptions: number[] = [];
  private parts: (Range & { source: Text })[] = [];
  private language: string | null = null;

  constructor(readonly start: number) {
    this.end = this.windowStart = start;
  }

  /** Gives what to add to an offset in the stretch to have it in the book. A section never starts with white space. */
  add(document: TextDocument, start: number, end: number): number {
    const from = this.end > this.start ? start : Math.min(end, skipBlanks(document.text, start));
    const shift = this.end - from;
    if (document.marks.length > 0 || document.languages.length > 0 || this.language)
      this.addMarks(document, start, end, shift);
    this.append(document.text, from, end);
    return shift;
  }

  endBlock(resumes: boolean): void {
    if (this.end > this.start) this.append('\n', 0, 1);
    if (resumes) this.resumptions.push(this.end);
  }

  /** Brings all that has been added into the window. */
  gather(): void {
    this.window = this.parts.reduce((all, part) => all + part.source.slice(part.start, part.end), this.window);
    this.parts = [];
    for (const mark of this.marks) mark.at = this.settle(mark.at);
    this.marks.sort((a, b) => a.at - b.at);
    this.resumptions = this.resumptions.map((offset) => this.settle(offset));
  }

  /** Moves an offset on to a word, since white space belongs to the word before it. At `end` it may yet move further. */
  settle(offset: number): number {
    const inWindow = (offset < this.start ? this.start : offset) - this.windowStart;
    return this.windowStart + (inWindow < 0 ? inWindow : skipBlanks(this.window, inWindow));
  }

  forget(before: number): void {
    this.window = this.window.slice(before - this.windowStart);
    this.windowStart = before;
    this.marks = this.marks.slice(countBefore(this.marks, 'at', before));
    this.resumptions = this.resumptions.filter((offset) => offset >= before);
  }

  private addMarks({ marks, languages }: TextDocument, start: number, end: number, shift: number): void {
    let index = countBefore(languages, 'at', start + 1);
    this.setLanguage(this.end, languages[index - 1]?.tag ?? null);
    for (let change = languages[index]; change && change.at < end; change = languages[++index]) {
      this.setLanguage(change.at + shift, change.tag);
    }
    index = countBefore(marks, 'at', start);
    for (let mark = marks[index]; mark && mark.at < end; mark = marks[++index]) {
      this.marks.push({ ...mark, at: mark.at + shift });
    }
  }

  private setLanguage(at: number, tag: string | null): void {
    if (tag !== this.language) this.marks.push({ at, kind: 'language', tag });
    this.language = tag;
  }

  private append(source: Text, start: number, end: number): void {
    // As a rule a section is one unbroken stretch of its document, and is then cut from it once.
    const last = this.parts[this.parts.length - 1];
    if (last?.end === start && last.source === source) last.end = end;
    else this.parts.push({ source, start, end });
    this.end += end - start;
  }
}
