import type { Span } from '@daisy-player/book';
import type { Structure } from '../text/document';

interface Recording {
  span: Span;
  /** The counts of phrases when it last held one. */
  phrases: number;
  mainPhrases: number;
  listed: boolean;
}

const isNote = ({ kind }: Structure) => kind === 'note';

/**
 * Turns structures into spans as their clips and words are laid out. A structure that is left and entered again gives
 * a second span, unless only notes came between: those are read where they are cited, and belong inside it.
 */
export class SpanRecorder {
  readonly spans: Span[] = [];
  private readonly recordings = new Map<Structure, Recording>();
  /** Those that the open section has added to, each with the stretch of its unsettled text that it holds. */
  private touched = new Map<Recording, { from: number; to: number }>();
  private phrases = 0;
  private mainPhrases = 0;
  private count = 0;

  startPhrase(holders: Structure[]): void {
    this.phrases++;
    if (holders.length === 0 || !holders.some(isNote)) this.mainPhrases++;
  }

  coverAudio(structure: Structure, fromMs: number, toMs: number): void {
    const { span } = this.touch(structure);
    if (span.startMs === span.endMs) span.startMs = fromMs;
    span.endMs = toMs;
  }

  coverText(structure: Structure, from: number, to: number): void {
    const stretch = this.touched.get(this.touch(structure));
    if (!stretch) return;
    stretch.from = Math.min(stretch.from, from);
    stretch.to = Math.max(stretch.to, to);
  }

  /** `bookCharOf` settles an offset into the section's text. Gives the spans that hold some of that text. */
  endSection(bookCharOf: (offset: number) => number): Span[] {
    const inText: Span[] = [];
    for (const [recording, { from, to }] of this.touched) {
      const { span } = recording;
      if (from < to && bookCharOf(from) < bookCharOf(to)) {
        if (span.startChar === span.endChar) span.startChar = bookCharOf(from);
        span.endChar = bookCharOf(to);
        inText.push(span);
      }
      if (recording.listed || (span.startChar === span.endChar && span.startMs === span.endMs)) continue;
      recording.listed = true;
      this.spans.push(span);
    }
    this.touched = new Map();
    return inText;
  }

  private touch(structure: Structure): Recording {
    let recording = this.recordings.get(structure);
    const { phrases, mainPhrases } = this;
    if (!recording || (isNote(structure) ? phrases - recording.phrases : mainPhrases - recording.mainPhrases) > 1) {
      const { kind, required, noteName } = structure;
      const span = { order: this.count++, kind, startMs: 0, endMs: 0, startChar: 0, endChar: 0, required, noteName };
      this.recordings.set(structure, (recording = { span, phrases, mainPhrases, listed: false }));
    }
    recording.phrases = phrases;
    recording.mainPhrases = mainPhrases;
    if (!this.touched.has(recording)) this.touched.set(recording, { from: Infinity, to: 0 });
    return recording;
  }
}
