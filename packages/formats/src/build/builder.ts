import { BookError, type BookMetadata } from '@daisy-player/book';
import type { BookRows, WriteRows } from '../source';
import { structuresIn, type Structure, type TextDocument } from '../text/document';
import { createSplitter, type Splitter } from '../text/sentences';
import { Landmarks, type Target } from './landmarks';
import { SectionRows, type Modes } from './sectionRows';
import { SectionText } from './sectionText';
import { SentenceCutter } from './sentenceCutter';
import { SpanRecorder } from './spanRecorder';

/** Rows are made whenever this many characters, or this many points and clips, have been added. */
const BATCH_CHARACTERS = 16_384;
const BATCH_ITEMS = 1000;

const countUndecoded = (text: string) => (text.includes('\ufffd') ? text.split('\ufffd').length - 1 : 0);

/**
 * Lays a book out in reading order, for every format, and writes its rows as they are finished. A reader adds points,
 * clips and text as they come. Whenever the builder `isFull` after a text, the reader awaits `flush` before it adds more.
 */
export class BookBuilder {
  isFull = false;
  /** How many characters of the sentences and headings so far stand for bytes that could not be decoded. */
  undecoded = 0;
  private readonly spans = new SpanRecorder();
  private readonly landmarks = new Landmarks();
  private readonly split: Splitter;
  /** Since the last rows were made. */
  private added = { characters: 0, items: 0 };
  /** What is left of a text that was too long for one batch. */
  private rest: Parameters<BookBuilder['addText']> | null = null;

  // Of the open section.
  private text = new SectionText(0);
  private cutter: SentenceCutter;
  private rows: SectionRows;
  private cuts: number[] = [];

  constructor(
    private readonly book: Modes & Pick<BookMetadata, 'language'>,
    private readonly write: WriteRows,
  ) {
    this.split = createSplitter(book.language);
    this.cutter = new SentenceCutter(this.text, this.split);
    this.rows = new SectionRows(book, this.text, this.landmarks);
  }

  /**
   * The point at which the clips and text added next begin, with its headings and pages, which start a sentence.
   * One that `continues` narrates more of the last point's text.
   */
  addPoint(targets?: Target[], continues = false): void {
    this.rows.addPoint(targets, continues);
    if (targets && !continues && this.cuts.at(-1) !== this.text.end) this.cuts.push(this.text.end);
    if (++this.added.items >= BATCH_ITEMS) this.isFull = true;
  }

  /** The clips added since the last text have none of their own, and are no part of the next. */
  endGap(): void {
    this.rows.endGap();
  }

  /** A structure that a whole phrase has lain outside has ended. `holders` are those that the phrase lies in. */
  startPhrase(holders: Structure[]): void {
    this.spans.startPhrase(holders);
  }

  addClip(file: string | null, beginMs: number, durationMs: number, holders: Structure[] = []): void {
    if (!this.book.hasAudio || durationMs <= 0) return;
    const bookMs = this.rows.addClip(file, beginMs, durationMs);
    if (holders.length > 0) for (const holder of holders) this.spans.coverAudio(holder, bookMs, bookMs + durationMs);
    if (++this.added.items >= BATCH_ITEMS) this.isFull = true;
  }

  /** Adds a stretch of a document, with the structure that the document gives it. `holders` hold all of it besides. */
  addText(document: TextDocument, start: number, wholeEnd: number, holders?: Structure[]): void {
    if (!this.book.hasText || start >= wholeEnd) return;
    if (this.rest) throw new Error('Text was added to a builder that was full');
    const end = Math.min(wholeEnd, start + BATCH_CHARACTERS);
    if (end < wholeEnd) this.rest = [document, end, wholeEnd, holders];
    const shift = this.text.add(document, start, end);
    if (holders) for (const holder of holders) this.spans.coverText(holder, start + shift, end + shift);
    const structures = structuresIn(document, start, end);
    for (let index = 0, each; (each = structures[index]); index++) {
      this.spans.coverText(each, Math.max(start, each.start) + shift, Math.min(end, each.end) + shift);
    }
    if ((this.added.characters += end - start) >= BATCH_CHARACTERS) this.isFull = true;
  }

  /** Keeps what comes next out of the sentence before it. If it `resumes`, it goes on with a block that was interrupted. */
  endBlock({ resumes = false } = {}): void {
    if (this.book.hasText) this.text.endBlock(resumes);
  }

  async flush(): Promise<void> {
    while (this.isFull) {
      await this.writeRows(false);
      const { rest } = this;
      this.rest = null;
      if (rest) this.addText(...rest);
    }
  }

  /** `source` is the file that defines the section. */
  async endSection(source: string): Promise<void> {
    if (this.isFull) await this.flush();
    await this.writeRows(true);
    await this.write({ sections: [{ ...this.rows.section, source, charLength: this.text.end - this.text.start }] });
    this.spans.endSection();
    this.text = new SectionText(this.text.end);
    this.cutter = new SentenceCutter(this.text, this.split);
    this.rows = new SectionRows(this.book, this.text, this.landmarks, this.rows);
  }

  /** After the last section. Rejects a book with nothing to hear as `no-text`. */
  async finish(): Promise<void> {
    if (this.rows.isSilent) throw new BookError('no-text');
    this.landmarks.moveOn();
    await this.writeCounting({ ...this.landmarks.release(), spans: this.spans.endBook() });
  }

  private writeRows(isLast: boolean): Promise<void> {
    const { text, rows } = this;
    text.gather();
    const cuts = this.cuts.map((offset) => text.settle(offset));
    const { sentences, end } = this.cutter.cut(this.spans.settle(text), cuts, isLast);
    const done = isLast || !this.book.hasText ? Infinity : end;
    const [clips, segments] = [rows.releaseClips(isLast), rows.releaseSegments(sentences, done)];
    text.forget(end);
    this.cuts = cuts.filter((offset) => offset >= done);
    this.added = { characters: 0, items: 0 };
    this.isFull = false;
    return this.writeCounting({ clips, segments, ...this.landmarks.release(), spans: this.spans.release(done) });
  }

  private writeCounting(rows: Partial<BookRows>): Promise<void> {
    for (const { sentenceText } of rows.segments ?? []) this.undecoded += countUndecoded(sentenceText);
    for (const { label } of rows.headings ?? []) this.undecoded += countUndecoded(label);
    return this.write(rows);
  }
}
