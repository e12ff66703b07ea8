import {
  clipTrack,
  isPassedOver,
  locate,
  nearby,
  offBy,
  sentenceTrack,
  SpanTrack,
  type Bookmark,
  type OpenBook,
  type Position,
  type Reading,
  type Whereabouts,
} from '@daisy-player/book';
import { reporting } from '@daisy-player/support';
import type { PlayerOptions, PlayerState } from './api';
import type { Jump } from './moves';

/** A length this near to the stored one is not worth correcting. */
const LENGTH_TOLERANCE_MS = 200;

/** A smaller step of the voice is not worth a change of state. */
const SHARE_STEP = 0.02;

/** The open book and the listener's place in it, with the names that the place goes by. */
export class Playhead {
  bookmarks: readonly Bookmark[] = [];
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
    const names = {
      heading: null,
      page: null,
      sentence: null,
      narration: null,
      missing: false,
      escapable: null,
      notes: [],
    };
    this.current = {
      ...names,
      book,
      mode: place.mode,
      position: place.position,
      spokenShare: 0,
      playing: false,
      sleepTimer: null,
    };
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
    const reading: Reading = {
      ...this.tracks,
      index: this.opened.index,
      bookmarks: this.bookmarks,
      mode,
      speechRate: this.options.speechRate,
      isOff: offBy(this.options),
      skips: (row) => isPassedOver(reading, row, playing),
    };
    return reading;
  }

  change(changes: Partial<PlayerState>): void {
    this.current = { ...this.current, ...changes };
    this.onChange();
  }

  /** Until it moves on, the place goes by `names`, and not by another heading or page at the same point. */
  land(position: Position, names: Jump['names']): void {
    this.chosen = { position, names };
    this.change({ position, spokenShare: 0 });
  }

  /** Playback has reached a new clip or sentence. */
  enter(position: Position): void {
    this.change({ position, spokenShare: 0 });
    this.relocate().catch(reporting('Naming the place'));
  }

  /** Playback has gone further into the same one. */
  advance(position: Position): void {
    this.change({ position });
  }

  /** The voice has read this share of the sentence. */
  noteSpoken(share: number): void {
    if (Math.abs(share - this.current.spokenShare) >= SHARE_STEP) this.change({ spokenShare: share });
  }

  /** Looks up the names of the present place. A look-up that a later one has overtaken changes nothing. */
  async relocate(): Promise<Whereabouts> {
    const lookUp = ++this.lookUps;
    const names = this.chosen?.position === this.current.position ? this.chosen.names : {};
    const { reading, current } = this;
    const [located, commands] = await Promise.all([
      locate(reading, current.position),
      nearby(reading, current.position),
    ]);
    // Playback may have moved the position on meanwhile.
    if (lookUp === this.lookUps) this.change({ ...located, ...names, ...commands, position: this.current.position });
    return { ...located, ...names };
  }

  correctDuration(durationMs: number): void {
    if (durationMs <= 0 || Math.abs(durationMs - this.tracks.clips.length) < LENGTH_TOLERANCE_MS) return;
    const book = this.opened.correctDuration(Math.round(durationMs));
    this.tracks = { ...this.tracks, clips: clipTrack(book, this.opened.index) };
    this.change({ book });
  }
}
