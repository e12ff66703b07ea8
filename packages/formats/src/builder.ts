import {
  BookError,
  type BookContents,
  type BookMetadata,
  type Clip,
  type Page,
  type Position,
  type Section,
  type Skippable,
  type TextSegment,
} from '@daisy/book';
import { skippableIndexAt, type Range, type TextDocument } from './text/document';
import { createSplitter, type Splitter } from './text/sentences';

const SEGMENTS_PER_BREATH = 200;

/** A heading or page, at a position that `mark` gave. */
export interface Target {
  label: string;
  level?: number;
  at: Position;
}

const byPosition = (a: Position, b: Position) => a.bookMs - b.bookMs || a.bookChar - b.bookChar;

/**
 * Lays a book out in reading order, for every format. A reader opens a section, adds its marks, clips and text as they
 * come, and ends it. The character offsets of marks and clips are final once their section has ended.
 */
export class BookBuilder {
  private readonly sections: Section[] = [];
  private readonly clips: Clip[] = [];
  private readonly segments: TextSegment[] = [];
  private readonly split: Splitter;
  private bookMs = 0;
  private bookChar = 0;

  // Of the open section. Until it ends, a mark's `bookChar` is an offset into `parts`.
  private parts: (Range & { source: string })[] = [];
  private length = 0;
  private sectionMs = 0;
  private marks: { at: Position; firstClip: number }[] = [];
  /** Where a sentence must start, and what the text from there on is. */
  private breaks: { offset: number; skippable: Skippable | null }[] = [];

  constructor(private readonly metadata: BookMetadata) {
    this.split = createSplitter(metadata.language);
  }

  /**
   * The point at which the clips and text added next begin. One that `continues` narrates more of the last mark's text.
   * A sentence starts at a `target`.
   */
  mark({ target = false, continues = false } = {}): Position {
    const at = {
      sectionIndex: this.sections.length,
      offsetMs: this.metadata.hasAudio ? this.sectionMs : null,
      charOffset: null,
      bookMs: this.bookMs + this.sectionMs,
      bookChar: continues ? (this.marks.at(-1)?.at.bookChar ?? this.length) : this.length,
    };
    this.marks.push({ at, firstClip: this.clips.length });
    if (target && !continues)
      this.breaks.push({ offset: this.length, skippable: this.breaks.at(-1)?.skippable ?? null });
    return at;
  }

  addClip(file: string | null, beginMs: number, durationMs: number, skippable: Skippable | null): void {
    if (!this.metadata.hasAudio || durationMs <= 0) return;
    this.clips.push({
      order: this.clips.length,
      sectionIndex: this.sections.length,
      offsetMs: this.sectionMs,
      charOffset: null,
      bookMs: this.bookMs + this.sectionMs,
      bookChar: 0,
      file,
      beginMs,
      durationMs,
      skippable,
    });
    this.sectionMs += durationMs;
  }

  /** Adds a stretch of a document, as `skippable` if that is given, and else as the document marks it. */
  addText(document: TextDocument, start: number, end: number, skippable: Skippable | null = null): void {
    if (start >= end) return;
    let from = start;
    for (let index = skippableIndexAt(document, start); !skippable && from < end; index++) {
      const range = document.skippables[index];
      if (!range || range.start >= end) break;
      const inStart = Math.max(from, range.start);
      const inEnd = Math.min(end, range.end);
      this.addWords(document.text, from, inStart, null);
      this.addWords(document.text, inStart, inEnd, range.kind);
      from = inEnd;
    }
    this.addWords(document.text, from, end, skippable);
  }

  /** Keeps what comes next out of the sentence before it. */
  endBlock(): void {
    if (this.length > 0) this.addWords('\n', 0, 1, null);
  }

  async endSection(source: string, breathe: () => Promise<void>): Promise<void> {
    const text = this.parts.reduce((all, part) => all + part.source.slice(part.start, part.end), '').trimStart();
    const lead = this.length - text.length;
    // White space belongs to the sentence before it.
    const settle = (offset: number) => {
      let settled = Math.max(0, offset - lead);
      while (text[settled] === ' ' || text[settled] === '\n') settled++;
      return settled;
    };
    for (const entry of this.breaks) entry.offset = settle(entry.offset);
    if (this.metadata.hasText) this.placeMarks(settle);
    await this.addSentences(text, breathe);

    const { bookMs, bookChar, sectionMs } = this;
    this.sections.push({
      index: this.sections.length,
      source,
      bookMs,
      durationMs: sectionMs,
      bookChar,
      charLength: text.length,
    });
    this.bookMs += sectionMs;
    this.bookChar += text.length;
    [this.parts, this.marks, this.breaks, this.length, this.sectionMs] = [[], [], [], 0, 0];
  }

  /** Rejects a book with nothing to hear as `no-text`. */
  finish(headingTargets: Target[], pageTargets: Target[]): BookContents {
    const { metadata, sections, clips, segments } = this;
    if (clips.length === 0 && segments.length === 0) throw new BookError('no-text');

    const pages: Page[] = pageTargets
      .filter(({ label }) => label)
      .map(({ label, at }, order) => ({ ...at, order, label }));
    const inOrder = [...pages].sort(byPosition);
    const labelPages = <Row extends Position & { page: string | null }>(
      rows: Row[],
      isPast: (page: Page, row: Row) => boolean,
    ) => {
      let next = 0;
      for (const row of rows) {
        for (let page = inOrder[next]; page && !isPast(page, row); page = inOrder[next]) next++;
        row.page = inOrder[next - 1]?.label ?? null;
      }
    };
    const headings = headingTargets
      .filter(({ label }) => label)
      .map(({ label, level = 1, at }, order) => ({ ...at, order, level: Math.min(6, level), label, page: null }));
    labelPages([...headings].sort(byPosition), (page, heading) => byPosition(page, heading) > 0);
    labelPages(segments, (page, segment) => page.bookChar > segment.bookChar);
    return { metadata, sections, clips, segments, headings, pages };
  }

  private addWords(source: string, start: number, end: number, skippable: Skippable | null): void {
    if (!this.metadata.hasText || start >= end) return;
    if (skippable !== (this.breaks.at(-1)?.skippable ?? null) && source.slice(start, end).trim() !== '') {
      this.breaks.push({ offset: this.length, skippable });
    }
    // As a rule a section is one unbroken stretch of its document, and then needs no copy.
    const last = this.parts.at(-1);
    if (last?.end === start && last.source === source) last.end = end;
    else this.parts.push({ source, start, end });
    this.length += end - start;
  }

  private placeMarks(settle: (offset: number) => number): void {
    this.marks.forEach(({ at, firstClip }, index) => {
      const charOffset = settle(at.bookChar);
      const bookChar = this.bookChar + charOffset;
      at.charOffset = charOffset;
      at.bookChar = bookChar;
      for (const clip of this.clips.slice(firstClip, this.marks[index + 1]?.firstClip)) {
        clip.charOffset = charOffset;
        clip.bookChar = bookChar;
      }
    });
  }

  private async addSentences(text: string, breathe: () => Promise<void>): Promise<void> {
    const blockEnd = /\n[ \n]*/g;
    let [start, nextBreak, nextMark, lineEnd, breathAt] = [0, 0, 0, 0, this.segments.length];
    let mark = this.marks[0];

    while (start < text.length) {
      while ((this.breaks[nextBreak]?.offset ?? Infinity) <= start) nextBreak++;
      if (lineEnd <= start) lineEnd = blockEnd.test(text) ? blockEnd.lastIndex : text.length;
      const paragraph = text.slice(start, Math.min(lineEnd, this.breaks[nextBreak]?.offset ?? Infinity));
      const skippable = this.breaks[nextBreak - 1]?.skippable ?? null;

      let from = 0;
      for (const to of this.split(paragraph)) {
        const charOffset = start + from;
        // Of marks at one character the first is taken, so that a switch to audio skips no narration.
        for (
          let next = this.marks[nextMark];
          next && (next.at.charOffset ?? 0) <= charOffset;
          next = this.marks[++nextMark]
        ) {
          if (next.at.charOffset !== mark?.at.charOffset) mark = next;
        }
        this.segments.push({
          order: this.segments.length,
          sectionIndex: this.sections.length,
          offsetMs: mark?.at.offsetMs ?? null,
          charOffset,
          bookMs: mark?.at.bookMs ?? 0,
          bookChar: this.bookChar + charOffset,
          sentenceText: paragraph.slice(from, to),
          page: null,
          audioClipRef: mark && mark.firstClip < this.clips.length ? mark.firstClip : null,
          skippable,
        });
        from = to;
      }
      start += paragraph.length;
      if (this.segments.length >= breathAt) {
        breathAt = this.segments.length + SEGMENTS_PER_BREATH;
        await breathe();
      }
    }
  }
}
