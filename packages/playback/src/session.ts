import {
  axisOf,
  bookEdge,
  clipTrack,
  lengthOf,
  locate,
  sentenceTrack,
  type Mode,
  type OpenBook,
  type Position,
  type Reading,
} from '@daisy/book';
import { reporting } from '@daisy/support';
import type { Notice, PlayerOptions, PlayerState } from './api';
import { Narrator } from './narrator';
import { CANCELLED, Run, type Output, type Stage } from './output';
import type { AudioEvent, PlayerPorts } from './ports';
import { Saver } from './saver';
import { fadeVolume } from './sleep';
import { Speaker, type VoiceMemory } from './speaker';

/** A length this near to the stored one is not worth correcting. */
const LENGTH_TOLERANCE_MS = 200;

/** The longest gap between two ticks that counts as listening. */
const MAX_TICK_MS = 1000;

export interface Surroundings {
  ports: PlayerPorts;
  voices: VoiceMemory;
  isHushed(): boolean;
  publish(): void;
  tell(notice: Notice): void;
}

/** One open book. It holds the listener's wish, which is the place and whether to play, and makes the outputs follow it. */
export class Session {
  state: PlayerState;
  /** Where Go back leads. */
  backPosition: Position | null;
  /** Since the last jump that Go back would undo. */
  listenedMs = Infinity;
  readonly saver: Saver;

  private tracks: Pick<Reading, 'clips' | 'sentences'>;
  private readonly outputs: Record<Mode, Output>;
  private run = new Run();
  private closed = false;
  private lastTickAt = 0;
  private locating = 0;
  /** Where the sleep timer's fade began. */
  private fadeFrom: Position | null = null;
  /** The device paused the book, and nobody has since. */
  private mayResume = false;

  constructor(
    private readonly opened: OpenBook,
    public options: PlayerOptions,
    private readonly around: Surroundings,
  ) {
    const { book, index, place } = opened;
    const { position, mode } = place;
    this.state = { book, mode, position, heading: null, page: null, sentence: null, playing: false, sleepTimer: null };
    this.backPosition = place.recentPlaces[0] ?? null;
    this.tracks = { clips: clipTrack(book, index), sentences: sentenceTrack(book, index) };
    const current = () => ({
      position: this.state.position,
      mode: this.state.mode,
      recentPlaces: this.backPosition ? [this.backPosition] : [],
    });
    this.saver = new Saver(opened, around.ports.clock, current, () => around.tell({ type: 'save-failed' }));

    const stage: Stage = {
      ports: around.ports,
      tell: around.tell,
      book: () => this.state.book,
      reading: () => this.reading,
      options: () => this.options,
      volume: () => fadeVolume(this.state.sleepTimer, around.ports.clock.now()),
      move: (to, entered) => {
        this.change({ position: to });
        if (entered) this.relocate().catch(reporting('Naming the place'));
      },
      halt: (notice) => {
        this.pause();
        around.tell(notice);
      },
      reachEnd: async () => {
        await this.land(await this.run.after(bookEdge(this.reading, 'end')), { playing: false });
        around.tell({ type: 'end-of-book' });
      },
      correctDuration: (durationMs) => this.correctDuration(Math.round(durationMs)),
    };
    this.outputs = { audio: new Narrator(stage), text: new Speaker(stage, around.voices) };
  }

  get reading(): Reading {
    const { speechRate } = this.options;
    const skips: Reading['skips'] = (kind) =>
      kind !== null && !(kind === 'note' ? this.options.readNotes : this.options.readPageNumbers);
    return { ...this.tracks, index: this.opened.index, mode: this.state.mode, speechRate, skips };
  }

  get output(): Output {
    return this.outputs[this.state.mode];
  }

  play(): void {
    const { book, mode, position, playing } = this.state;
    if (playing) return;
    this.endSleepIfDue();
    const atEnd = position[axisOf(mode)] >= lengthOf(book, mode);
    this.follow({ playing: !atEnd });
    if (atEnd) this.around.tell({ type: 'end-of-book' });
  }

  pause(): void {
    this.mayResume = false;
    this.follow({ playing: false });
    this.endSleepIfDue();
    void this.saver.save();
  }

  /** Moves the place, saves it, and resolves once it has a name. */
  async land(position: Position, changes: Partial<Pick<PlayerState, 'playing' | 'mode'>> = {}): Promise<void> {
    this.fadeFrom = null;
    this.follow({ ...changes, position });
    void this.saver.save();
    await this.relocate();
  }

  /** Changes the wish, and starts the output anew from it. */
  follow(changes: Partial<PlayerState> = {}): void {
    if (this.closed) return;
    this.run.cancel();
    this.output.stop();
    this.change(changes);
    const run = (this.run = new Run());
    const { playing, position } = this.state;
    const sounding = playing && !this.around.isHushed();
    (sounding ? this.output.play(run, position) : this.output.prepare(run, position)).catch((error: unknown) => {
      if (error === CANCELLED || run !== this.run || !sounding) return;
      this.pause();
      this.around.tell({ type: 'read-failed' });
    });
  }

  async relocate(): Promise<void> {
    const turn = ++this.locating;
    const { heading, page, sentence } = await locate(this.reading, this.state.position);
    if (turn === this.locating) this.change({ heading, page, sentence });
  }

  configure(options: PlayerOptions): void {
    const before = this.options;
    this.options = options;
    const voiceKeys = ['speechRate', 'bookVoiceId', 'defaultVoiceId', 'autoVoiceByLanguage'] as const;
    if (this.state.mode === 'audio') this.around.ports.audio.setRate(options.audioSpeed);
    else if (this.state.playing && voiceKeys.some((key) => options[key] !== before[key])) this.follow();
  }

  setSleepTimer(sleepTimer: PlayerState['sleepTimer']): void {
    const { audio, clock } = this.around.ports;
    this.fadeFrom = null;
    audio.setVolume(1);
    this.change({ sleepTimer });
    if (sleepTimer) clock.remind(sleepTimer.endsAt - clock.now(), () => this.state.playing || this.endSleepIfDue());
  }

  onAudio(event: AudioEvent): void {
    if (event.type === 'pause') {
      if (!this.state.playing) return;
      this.pause();
      this.mayResume = true;
    } else if (event.type === 'resume') {
      this.endSleepIfDue();
      if (this.state.playing || (event.automatic && !this.mayResume)) this.follow();
      else this.play();
    } else {
      this.output.onAudio(event);
      if (event.type === 'tick') this.onTick();
    }
  }

  async close(): Promise<void> {
    this.run.cancel();
    this.output.stop();
    this.closed = true;
    await this.saver.close();
  }

  private change(changes: Partial<PlayerState>): void {
    this.state = { ...this.state, ...changes };
    this.around.publish();
  }

  private onTick(): void {
    const { audio, clock } = this.around.ports;
    const now = clock.now();
    if (now - this.lastTickAt <= MAX_TICK_MS) this.listenedMs += now - this.lastTickAt;
    this.lastTickAt = now;
    this.saver.onTick();

    const volume = fadeVolume(this.state.sleepTimer, now);
    if (volume === 1) return;
    const fadeFrom = (this.fadeFrom ??= this.state.position);
    if (volume > 0) return audio.setVolume(volume);
    // The timer is cleared first, because stopping reports one more tick.
    this.change({ sleepTimer: null });
    this.mayResume = false;
    this.land(fadeFrom, { playing: false }).catch(reporting('Ending the fade'));
    audio.setVolume(1);
  }

  /** A timer that ends while the book is paused only clears. */
  private endSleepIfDue(): void {
    if (!this.state.sleepTimer || this.around.ports.clock.now() < this.state.sleepTimer.endsAt) return;
    this.mayResume = false;
    this.setSleepTimer(null);
  }

  private async correctDuration(durationMs: number): Promise<void> {
    if (durationMs <= 0 || Math.abs(durationMs - this.tracks.clips.length) < LENGTH_TOLERANCE_MS) return;
    const book = this.opened.correctDuration(durationMs);
    this.tracks = { ...this.tracks, clips: clipTrack(book, this.opened.index) };
    this.change({ book });
  }
}
