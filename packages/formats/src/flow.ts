import { BookBuilder } from './build/builder';
import type { Target } from './build/landmarks';
import type { WriteRows } from './source';
import type { TextCollector } from './text/collector';
import type { Landmark, TextDocument } from './text/document';

/** `drain` takes text in steps of this many characters, and leaves at least as many for marks that are yet to come. */
const STEP = 32_768;

interface Navigation {
  headings: Landmark[];
  pages: Landmark[];
}

/** Builds a book with no audio, and writes its rows as its text comes. */
export class TextFlow {
  private readonly builder: BookBuilder;
  private readonly counts = { headings: 0, pages: 0 };
  /** How much of the open section's text has been laid out. */
  private done = 0;
  /** Its headings and pages that lie further on, last first. */
  private ahead: (Target & { offset: number })[] = [];

  /** `language` is the book's, as a tag. It decides where sentences end. */
  constructor(language: string | null, write: WriteRows) {
    this.builder = new BookBuilder({ hasAudio: false, hasText: true, language }, write);
  }

  get undecoded(): number {
    return this.builder.undecoded;
  }

  /**
   * Lays out all but the latest text of the open section's collector, which then forgets it. It is cheap, may be called
   * at any moment, also inside a table or a paragraph, and never changes the result.
   */
  async drain(out: TextCollector): Promise<void> {
    if (out.length < this.done + 2 * STEP) return;
    const document = out.finish();
    this.expect(document);
    while (out.length >= this.done + 2 * STEP) await this.layOut(document, this.done + STEP);
    out.forget(this.done);
  }

  /** Lays out the document, or what `drain` has left of it. `navigation` stands in for its own headings and pages. */
  async endSection(source: string, document: TextDocument, navigation: Navigation = document): Promise<void> {
    this.expect(navigation);
    while (this.done + STEP < document.text.length) await this.layOut(document, this.done + STEP);
    await this.layOut(document, Infinity);
    await this.builder.endSection(source);
    this.done = 0;
  }

  /** After the last section. Rejects a book with no words as `no-text`. */
  finish(): Promise<void> {
    return this.builder.finish();
  }

  private expect(navigation: Navigation): void {
    const targets = this.ahead.reverse();
    for (const kind of ['headings', 'pages'] as const) {
      for (const { label, offset, level = 1, order } of navigation[kind]) {
        if (!label) continue;
        targets.push({ label, offset, level: kind === 'pages' ? null : level, order: order ?? this.counts[kind]++ });
      }
    }
    this.ahead = targets.sort((a, b) => a.offset - b.offset).reverse();
  }

  private async layOut(document: TextDocument, end: number): Promise<void> {
    const { builder, ahead } = this;
    builder.startPhrase([]);
    for (let target = ahead.at(-1); target && target.offset < end; target = ahead.at(-1)) {
      await this.addUpTo(document, target.offset);
      builder.addPoint(ahead.splice(-1));
    }
    await this.addUpTo(document, end);
  }

  private addUpTo(document: TextDocument, end: number): Promise<void> {
    const start = this.done;
    this.done = Math.max(start, Math.min(end, document.text.length));
    this.builder.addText(document, start, this.done);
    return this.builder.flush();
  }
}
