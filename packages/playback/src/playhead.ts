import {
  clipTrack,
  isHeard,
  isRestOfSentence,
  isSwitchedOff,
  locate,
  offBy,
  sentenceTrack,
  spansOfRow,
  SpanTrack,
  type OpenBook,
  type Position,
  type Reading,
  type Row,
  type Whereabouts,
} from '@daisy-player/book';
import { reporting } from '@daisy-player/support';
import type { PlayerOptions, PlayerState } from './api';
import type { Jump } from './moves';

/** A length this near to the stored one is not worth correcting. */
const LENGTH_TOLERANCE_MS = 200;

/** The open book and the listener's place in it, with the names that the place goes by. */
export class Playhead {
  private current: PlayerState;
  private tracks: Pick<Reading, 'clips' | 'sentences' | 'spans'>;
  private chosen: { position: Position; names: Jump['names'] } | null = null;
  private lookUps = 0;

  constructor(
    private readonly opened: OpenBook,
    public options: PlayerOptions,
    private readonly onChange: () => void,
  ) {
    const { book, index, place } = opened;
    const names = { heading: null, page: null, sentence: null, missing: false };
    this.current = { ...names, book, mode: place.mode, position: place.position, playing: false, sleepTimer: null };
    this.tracks = {
      clips: clipTrack(book, index),
      sentences: sentenceTrack(book, index),
      spans: new SpanTrack(index.spansIn),
    };
  }

  get state(): PlayerState {
    return this.current;
  }

  get reading(): Reading {
    const { mode, playing } = this.current;
    const { speechRate } = this.options;
    const isOff = offBy(this.options);
    async function skips(row: Row): Promise<boolean> {
      if (await isSwitchedOff(reading, row)) return true;
      if (!('sentenceText' in row)) return false;
      // A playing book would leave a sentence of punctuation at once. A paused one can show it.
      if (playing && !isHeard(row, await spansOfRow(reading, row), isOff)) return true;
      return isRestOfSentence(reading, row, isOff);
    }
    const reading = { ...this.tracks, index: this.opened.index, mode, speechRate, isOff, skips };
    return reading;
  }

  change(changes: Partial<PlayerState>): void {
    this.current = { ...this.current, ...changes };
    this.onChange();
  }

  /** Until it moves on, the place goes by `names`, and not by another heading or page at the same point. */
  land(position: Position, names: Jump['names']): void {
    this.chosen = { position, names };
    this.change({ position });
  }

  /** Playback has reached a new clip or sentence. */
  enter(position: Position): void {
    this.change({ position });
    this.relocate().catch(reporting('Naming the place'));
  }

  /** Playback has gone further into the same one. */
  advance(position: Position): void {
    this.change({ position });
  }

  /** Looks up the names of the present place. A look-up that a later one has overtaken changes nothing. */
  async relocate(): Promise<Whereabouts> {
    const lookUp = ++this.lookUps;
    const names = this.chosen?.position === this.current.position ? this.chosen.names : {};
    const at = { ...(await locate(this.reading, this.current.position)), ...names };
    const { heading, page, sentence, missing } = at;
    if (lookUp === this.lookUps) this.change({ heading, page, sentence, missing });
    return at;
  }

  correctDuration(durationMs: number): void {
    if (durationMs <= 0 || Math.abs(durationMs - this.tracks.clips.length) < LENGTH_TOLERANCE_MS) return;
    const book = this.opened.correctDuration(Math.round(durationMs));
    this.tracks = { ...this.tracks, clips: clipTrack(book, this.opened.index) };
    this.change({ book });
  }
}
