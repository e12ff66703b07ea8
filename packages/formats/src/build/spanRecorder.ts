import type { Span } from '@daisy-player/book';
import type { Structure } from '../text/document';
import type { SectionText } from './sectionText';

interface Recording {
  structure: Structure;
  span: Span;
  /** The counts of phrases when it last held one. */
  phrases: number;
  mainPhrases: number;
  /** The stretch of the open section's text that it holds. */
  from: number;
  to: number;
}

const isNote = ({ kind }: Structure) => kind === 'note';

/**
 * Turns structures into spans as their clips and words are laid out. A structure that is left and entered again gives
 * a second span, unless only notes came between: those are read where they are cited, and belong inside it.
 */
export class SpanRecorder {
  private readonly latest = new Map<Structure, Recording>();
  private held: Recording[] = [];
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
    const recording = this.touch(structure);
    recording.from = Math.min(recording.from, from);
    recording.to = Math.max(recording.to, to);
  }

  /** Gives the spans that hold some of the section's text and have not been released. */
  settle(text: SectionText): Span[] {
    const inText: Span[] = [];
    for (const recording of this.held) {
      if (recording.from >= recording.to) continue;
      recording.from = text.settle(recording.from);
      recording.to = text.settle(recording.to);
      const { span, from, to } = recording;
      if (from === to) continue;
      if (span.startChar === span.endChar) span.startChar = from;
      span.endChar = to;
      inText.push(span);
    }
    return inText;
  }

  /** Gives the spans that end before the character `before` and can grow no more, and forgets them. */
  release(before: number): Span[] {
    const ended = (recording: Recording) => recording.to < before && this.isLeft(recording);
    const released = this.held.filter(ended);
    this.held = this.held.filter((recording) => !ended(recording));
    for (const each of released) if (this.latest.get(each.structure) === each) this.latest.delete(each.structure);
    return released
      .filter(({ structure }) => !structure.withdrawn)
      .map(({ span }) => span)
      .filter((span) => span.startChar < span.endChar || span.startMs < span.endMs);
  }

  endSection(): void {
    for (const recording of this.held) [recording.from, recording.to] = [Infinity, 0];
  }

  endBook(): Span[] {
    this.phrases = this.mainPhrases = Infinity;
    return this.release(Infinity);
  }

  private isLeft({ structure, phrases, mainPhrases }: Recording): boolean {
    return (isNote(structure) ? this.phrases - phrases : this.mainPhrases - mainPhrases) > 1;
  }

  private touch(structure: Structure): Recording {
    let recording = this.latest.get(structure);
    const { phrases, mainPhrases } = this;
    if (!recording || this.isLeft(recording)) {
      const { kind, required, noteName } = structure;
      const span = { order: this.count++, kind, startMs: 0, endMs: 0, startChar: 0, endChar: 0, required, noteName };
      recording = { structure, span, phrases, mainPhrases, from: Infinity, to: 0 };
      this.latest.set(structure, recording);
      this.held.push(recording);
    }
    recording.phrases = phrases;
    recording.mainPhrases = mainPhrases;
    return recording;
  }
}
