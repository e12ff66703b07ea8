import type { Mark } from '@daisy-player/book';
import { countBefore, skipBlanks, type Range, type TextDocument } from '../text/document';

/** A section's text with no white space at its start, and what lies in it. Offsets are those of words. */
export interface SettledText {
  text: string;
  /** In order. */
  marks: Mark[];
  /** Where a block that other text was read into goes on. */
  resumptions: Set<number>;
  /** Turns an offset that `length` gave into one into `text`. White space belongs to the word before it. */
  settle(offset: number): number;
}

/** Gathers one section's text out of stretches of documents. */
export class SectionText {
  length = 0;
  private readonly parts: (Range & { source: string })[] = [];
  private readonly marks: Mark[] = [];
  private readonly resumptions: number[] = [];
  private language: string | null = null;

  add(document: TextDocument, start: number, end: number): void {
    if (document.marks.length > 0 || document.languages.length > 0 || this.language)
      this.addMarks(document, start, end);
    this.append(document.text, start, end);
  }

  endBlock(resumes: boolean): void {
    if (this.length > 0) this.append('\n', 0, 1);
    if (resumes) this.resumptions.push(this.length);
  }

  finish(): SettledText {
    const text = this.parts.reduce((all, part) => all + part.source.slice(part.start, part.end), '').trimStart();
    const lead = this.length - text.length;
    const settle = (offset: number) => skipBlanks(text, Math.max(0, offset - lead));
    for (const mark of this.marks) mark.at = settle(mark.at);
    const marks = this.marks.sort((a, b) => a.at - b.at);
    return { text, marks, resumptions: new Set(this.resumptions.map(settle)), settle };
  }

  private addMarks({ marks, languages }: TextDocument, start: number, end: number): void {
    const shift = this.length - start;
    let index = countBefore(languages, 'at', start + 1);
    this.setLanguage(this.length, languages[index - 1]?.tag ?? null);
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

  private append(source: string, start: number, end: number): void {
    // As a rule a section is one unbroken stretch of its document, and then needs no copy.
    const last = this.parts.at(-1);
    if (last?.end === start && last.source === source) last.end = end;
    else this.parts.push({ source, start, end });
    this.length += end - start;
  }
}
