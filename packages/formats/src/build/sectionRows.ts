import type { BookMetadata, Clip, Section, TextSegment } from '@daisy-player/book';
import type { Landmarks, Target } from './landmarks';
import type { SectionText } from './sectionText';
import type { Sentence } from './sentenceCutter';

export type Modes = Pick<BookMetadata, 'hasAudio' | 'hasText'>;

/** Clips wait for the word that follows them. Of a longer run with no text, the first ones point just before it. */
const MAX_WAITING_CLIPS = 2000;

/** Where a phrase starts, or a heading or page. */
interface Point {
  bookMs: number;
  bookChar: number;
  firstClip: number;
  targets?: Target[];
  /** The narration before it has no text. */
  endsGap?: boolean;
}

/** Ties one section's narration to its text, and makes the rows of its clips and sentences. */
export class SectionRows {
  readonly section: Section;
  private clipCount: number;
  private segmentCount: number;
  /** These wait for their character offsets to settle. */
  private clips: Clip[] = [];
  private points: Point[] = [];
  private passed = 0;
  /** Of the last point. */
  private pointChar = -1;
  /** The point whose narration holds the last sentence. */
  private narrating: Point | null = null;

  constructor(
    private readonly modes: Modes,
    private readonly text: SectionText,
    private readonly landmarks: Landmarks,
    previous?: SectionRows,
  ) {
    const last = previous?.section;
    const [index, bookMs] = last ? [last.index + 1, last.bookMs + last.durationMs] : [0, 0];
    this.section = { index, source: '', bookMs, durationMs: 0, bookChar: text.start, charLength: 0 };
    this.clipCount = previous?.clipCount ?? 0;
    this.segmentCount = previous?.segmentCount ?? 0;
  }

  /** Whether the book so far has nothing to hear. */
  get isSilent(): boolean {
    return this.clipCount === 0 && this.segmentCount === 0;
  }

  addPoint(targets: Target[] | undefined, continues: boolean): void {
    const bookChar = continues && this.pointChar >= 0 ? this.pointChar : this.text.end;
    if (bookChar === this.pointChar && !targets) return;
    this.pointChar = bookChar;
    const bookMs = this.section.bookMs + this.section.durationMs;
    this.points.push({ bookMs, bookChar, firstClip: this.clipCount, targets });
  }

  endGap(): void {
    const bookMs = this.section.bookMs + this.section.durationMs;
    this.points.push({ bookMs, bookChar: this.text.end, firstClip: this.clipCount, endsGap: true });
  }

  /** Gives the time in the book at which it starts. */
  addClip(file: string | null, beginMs: number, durationMs: number): number {
    const { section } = this;
    const bookMs = section.bookMs + section.durationMs;
    this.clips.push({
      order: this.clipCount++,
      sectionIndex: section.index,
      offsetMs: section.durationMs,
      charOffset: null,
      bookMs,
      bookChar: this.pointChar,
      file,
      beginMs,
      durationMs,
    });
    section.durationMs += durationMs;
    return bookMs;
  }

  releaseClips(isLast: boolean): Clip[] {
    const { clips, text } = this;
    const { hasText } = this.modes;
    const mayWaitFrom = isLast || !hasText ? Infinity : clips.length - MAX_WAITING_CLIPS;
    let count = 0;
    for (let clip = clips[0]; clip; clip = clips[++count]) {
      clip.bookChar = text.settle(clip.bookChar);
      if (count >= mayWaitFrom && clip.bookChar === text.end) break;
      if (hasText) clip.charOffset = clip.bookChar - text.start;
    }
    if (this.pointChar >= 0) this.pointChar = text.settle(this.pointChar);
    this.clips = clips.splice(count);
    return clips;
  }

  /** Gives each sentence the narration that holds its first word, and passes on the headings and pages before `end`. */
  releaseSegments(sentences: Sentence[], end: number): TextSegment[] {
    const { section } = this;
    const segments = sentences.map(({ bookChar, sentenceText, opens, marks }) => {
      const point = this.passPoints(bookChar);
      return {
        order: this.segmentCount++,
        sectionIndex: section.index,
        offsetMs: point && this.modes.hasAudio ? point.bookMs - section.bookMs : null,
        charOffset: bookChar - section.bookChar,
        bookMs: point?.bookMs ?? 0,
        bookChar,
        sentenceText,
        page: this.landmarks.page,
        audioClipRef: point && point.firstClip < this.clipCount ? point.firstClip : null,
        opens,
        marks,
      };
    });
    this.passPoints(end - 1);
    this.points = this.points.slice(this.passed);
    this.passed = 0;
    return segments;
  }

  private passPoints(upTo: number): Point | null {
    for (let point = this.points[this.passed]; point && point.bookChar <= upTo; point = this.points[++this.passed]) {
      point.bookChar = this.text.settle(point.bookChar);
      if (point.bookChar > upTo) break;
      // Of points at one character the first is taken, so that a switch to audio skips no narration.
      if (point.bookChar !== this.narrating?.bookChar || point.endsGap) this.narrating = point;
      if (point.targets) this.place(point.targets, point);
    }
    return this.narrating;
  }

  private place(targets: Target[], { bookMs, bookChar }: Point): void {
    const { section, modes } = this;
    const offsetMs = modes.hasAudio ? bookMs - section.bookMs : null;
    const charOffset = modes.hasText ? bookChar - section.bookChar : null;
    const at = { sectionIndex: section.index, offsetMs, charOffset, bookMs, bookChar };
    for (const target of targets) this.landmarks.add(target, at);
  }
}
