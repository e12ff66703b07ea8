import {
  BookError,
  type BookContents,
  type BookMetadata,
  type Clip,
  type Position,
  type Section,
  type TextSegment,
} from '@daisy-player/book';
import { structuresIn, type Structure, type TextDocument } from '../text/document';
import { createSplitter, type Splitter } from '../text/sentences';
import { placeLandmarks, type Target } from './landmarks';
import { SectionText } from './sectionText';
import { SentenceCutter, type AddSentence } from './sentenceCutter';
import { SpanRecorder } from './spanRecorder';

const SEGMENTS_PER_BREATH = 200;

/**
 * Lays a book out in reading order, for every format. A reader opens a section, adds its points, clips and text as they
 * come, and ends it. The character offsets of points and clips are final once their section has ended.
 */
export class BookBuilder {
  private readonly sections: Section[] = [];
  private readonly clips: Clip[] = [];
  private readonly segments: TextSegment[] = [];
  private readonly spans = new SpanRecorder();
  private readonly split: Splitter;
  private bookMs = 0;
  private bookChar = 0;

  // Of the open section. Until it ends, a point's `bookChar` is an offset that `text` has yet to settle.
  private text = new SectionText();
  private sectionMs = 0;
  private points: { at: Position; firstClip: number }[] = [];
  private targets: Position[] = [];

  constructor(private readonly metadata: BookMetadata) {
    this.split = createSplitter(metadata.language);
  }

  /**
   * The point at which the clips and text added next begin. One that `continues` narrates more of the last point's text.
   * A sentence starts at a `target`.
   */
  point({ target = false, continues = false } = {}): Position {
    const at = {
      sectionIndex: this.sections.length,
      offsetMs: this.metadata.hasAudio ? this.sectionMs : null,
      charOffset: null,
      bookMs: this.bookMs + this.sectionMs,
      bookChar: continues ? (this.points.at(-1)?.at.bookChar ?? this.text.length) : this.text.length,
    };
    this.points.push({ at, firstClip: this.clips.length });
    if (target && !continues) this.targets.push(at);
    return at;
  }

  /** For a book whose reading order may leave a structure and come back. `holders` are those that the phrase lies in. */
  startPhrase(holders: Structure[]): void {
    this.spans.startPhrase(holders);
  }

  addClip(file: string | null, beginMs: number, durationMs: number, holders: Structure[] = []): void {
    if (!this.metadata.hasAudio || durationMs <= 0) return;
    const bookMs = this.bookMs + this.sectionMs;
    this.clips.push({
      order: this.clips.length,
      sectionIndex: this.sections.length,
      offsetMs: this.sectionMs,
      charOffset: null,
      bookMs,
      bookChar: 0,
      file,
      beginMs,
      durationMs,
    });
    this.sectionMs += durationMs;
    if (holders.length > 0) for (const holder of holders) this.spans.coverAudio(holder, bookMs, bookMs + durationMs);
  }

  /** Adds a stretch of a document, with the structure that the document gives it. `holders` hold all of it besides. */
  addText(document: TextDocument, start: number, end: number, holders?: Structure[]): void {
    if (!this.metadata.hasText || start >= end) return;
    const shift = this.text.length - start;
    holders?.forEach((holder) => this.spans.coverText(holder, start + shift, end + shift));
    const structures = structuresIn(document, start, end);
    for (let index = 0, each; (each = structures[index]); index++) {
      this.spans.coverText(each, Math.max(start, each.start) + shift, Math.min(end, each.end) + shift);
    }
    this.text.add(document, start, end);
  }

  /** Keeps what comes next out of the sentence before it. If it `resumes`, it goes on with a block that was interrupted. */
  endBlock({ resumes = false } = {}): void {
    if (this.metadata.hasText) this.text.endBlock(resumes);
  }

  async endSection(source: string, breathe: () => Promise<void>): Promise<void> {
    const { bookMs, bookChar, sectionMs, segments } = this;
    const section = this.text.finish();
    if (this.metadata.hasText) this.placePoints(section.settle);
    const spans = this.spans.endSection((offset) => bookChar + section.settle(offset));
    const targets = this.targets.map(({ charOffset }) => charOffset ?? 0);
    const cutter = new SentenceCutter(section, spans, targets, bookChar, this.split);
    const add = this.sentenceAdder(section.text);
    for (let breathAt = segments.length; cutter.next(add);) {
      if (segments.length < breathAt) continue;
      breathAt = segments.length + SEGMENTS_PER_BREATH;
      await breathe();
    }

    const charLength = section.text.length;
    this.sections.push({ index: this.sections.length, source, bookMs, durationMs: sectionMs, bookChar, charLength });
    this.bookMs += sectionMs;
    this.bookChar += charLength;
    [this.text, this.points, this.targets, this.sectionMs] = [new SectionText(), [], [], 0];
  }

  /** Rejects a book with nothing to hear as `no-text`. */
  finish(headings: Target[], pages: Target[]): BookContents {
    const { metadata, sections, clips, segments } = this;
    if (clips.length === 0 && segments.length === 0) throw new BookError('no-text');
    return {
      metadata,
      sections,
      clips,
      segments,
      spans: this.spans.spans,
      ...placeLandmarks(headings, pages, segments),
    };
  }

  private placePoints(settle: (offset: number) => number): void {
    this.points.forEach(({ at, firstClip }, index) => {
      const charOffset = settle(at.bookChar);
      const bookChar = this.bookChar + charOffset;
      at.charOffset = charOffset;
      at.bookChar = bookChar;
      for (const clip of this.clips.slice(firstClip, this.points[index + 1]?.firstClip)) {
        clip.charOffset = charOffset;
        clip.bookChar = bookChar;
      }
    });
  }

  /** Takes the section's sentences in order, and gives each the narration that holds its first word. */
  private sentenceAdder(text: string): AddSentence {
    const { points, segments } = this;
    let [point, index] = [points[0], 0];
    return (start, end, opens, marks) => {
      // Of points at one character the first is taken, so that a switch to audio skips no narration.
      for (let next = points[index]; next && (next.at.charOffset ?? 0) <= start; next = points[++index]) {
        if (next.at.charOffset !== point?.at.charOffset) point = next;
      }
      segments.push({
        order: segments.length,
        sectionIndex: this.sections.length,
        offsetMs: point?.at.offsetMs ?? null,
        charOffset: start,
        bookMs: point?.at.bookMs ?? 0,
        bookChar: this.bookChar + start,
        sentenceText: text.slice(start, end),
        page: null,
        audioClipRef: point && point.firstClip < this.clips.length ? point.firstClip : null,
        opens,
        marks,
      });
    };
  }
}
