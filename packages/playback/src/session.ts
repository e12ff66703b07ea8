import {
  BookError,
  gapLeftMs,
  gapPassed,
  isAudioMissing,
  isDual,
  type Bookmark,
  type Mode,
  type OpenBook,
  type Position,
  type Reading,
  type Whereabouts,
} from '@daisy-player/book';
import { createQueue, report, reporting } from '@daisy-player/support';
import type { Notice, PlayerOptions, PlayerState } from './api';
import { History } from './history';
import { endNotice, findLanding, isAtEnd, missingNotice } from './landing';
import type { Jump, Move } from './moves';
import { Playhead } from './playhead';
import type { AudioEvent, PlayerPorts } from './ports';
import type { Ending } from './run';
import { Saver } from './saver';
import type { Sleep } from './sleep';
import { Sound } from './sound';
import type { VoiceList } from './voiceList';

/** What the player shares with each book that it opens. */
export interface SessionContext {
  ports: PlayerPorts;
  voices: VoiceList;
  sleep: Sleep;
  isHushed(): boolean;
  publish(): void;
  tell(notice: Notice): void;
}

/** What the last command leaves to be done once no other is waiting. */
interface Outcome {
  /** The book cannot simply play on from here. */
  pauses?: boolean;
  /** What to tell the listener once the place has its names. */
  notice(at: Whereabouts): Notice | null;
}

const READ_FAILED: Outcome = { notice: () => ({ type: 'read-failed' }) };

/**
 * One open book, and the only owner of its place, its mode and whether it plays. Commands change those in the order in
 * which they were given. Sound, saving, naming and notices follow once no command is waiting, so a run of quick
 * presses costs them once.
 */
export class Session {
  readonly saver: Saver;
  private readonly playhead: Playhead;
  private readonly history: History;
  private readonly sound: Sound;
  private readonly inTurn = createQueue();
  private waiting = 0;
  private outcome: Outcome | null = null;
  /** A step has passed over a gap. Later presses do not outdate that. */
  private gapNotice: Notice | null = null;
  private closed = false;

  constructor(
    opened: OpenBook,
    options: PlayerOptions,
    private readonly context: SessionContext,
  ) {
    this.playhead = new Playhead(opened, options, () => this.waiting === 0 && context.publish());
    this.history = new History(opened.place.recentPlaces);
    const place = () => ({ position: this.state.position, mode: this.state.mode, recentPlaces: this.history.places });
    this.saver = new Saver(opened, context.ports.clock, place, (error) =>
      context.tell({ type: error instanceof BookError && error.code === 'no-storage' ? 'no-storage' : 'save-failed' }),
    );
    const markSkipped = (position: Position) => this.history.mark(position);
    const host = { playhead: this.playhead, sleep: context.sleep, tell: context.tell, markSkipped };
    this.sound = new Sound(context, host, (ending, stands) => {
      void this.command(() => (stands() ? this.end(ending) : undefined));
    });
  }

  get state(): PlayerState {
    return this.playhead.state;
  }

  get reading(): Reading {
    return this.playhead.reading;
  }

  get recentPlaces(): Position[] {
    return this.history.places;
  }

  setBookmarks(bookmarks: readonly Bookmark[]): void {
    this.playhead.bookmarks = bookmarks;
  }

  /** Looks up the saved place's heading, page and sentence. It makes no sound and saves nothing. */
  async load(): Promise<void> {
    await this.playhead.relocate();
  }

  async settledState(): Promise<PlayerState> {
    await this.inTurn(async () => {});
    return { ...this.state, ...(await this.playhead.relocate()) };
  }

  /** Runs after every earlier command, unless the book has been closed. It never rejects. */
  async command(run: () => unknown): Promise<void> {
    this.waiting++;
    await this.inTurn(async () => {
      try {
        if (!this.closed) await run();
      } catch (error) {
        report('A command of the player', error);
        this.outcome = READ_FAILED;
      }
    });
    if (--this.waiting === 0 && !this.closed) await this.settle();
  }

  // `play`, `pause`, `move`, `setMode` and `setSleepTimer` are for use inside a command.

  async play(): Promise<void> {
    const { reading } = this.playhead;
    const { position, playing } = this.state;
    if (playing) return;
    this.clearSleepIfDue();
    if (this.outcome?.pauses) this.outcome = null;
    if (!isAtEnd(reading, position)) return this.setPlaying(true);
    const notice = this.forVolume(await endNotice(reading, position), true);
    this.outcome = { notice: () => notice };
  }

  pause(): void {
    this.setPlaying(false);
  }

  async move(move: Move): Promise<void> {
    const { reading, options, state } = this.playhead;
    const { history, sound } = this;
    const result = await move({
      reading,
      history,
      position: state.position,
      audioSpeed: options.audioSpeed,
      soundedMs: sound.soundedMs,
    });
    if (result && 'to' in result) await this.jump(result);
    else if (result) this.outcome = { notice: () => result };
  }

  async setMode(mode: Mode): Promise<void> {
    if (mode === this.state.mode || !isDual(this.state.book)) return;
    this.sound.stop();
    this.playhead.change({ mode });
    const { reading, state } = this.playhead;
    this.history.forgetPrevious();
    // However short a gap is, playing on from it would pass something unheard.
    const missing = (await gapLeftMs(reading, state.position)) > 0 || (await isAudioMissing(reading, state.position));
    this.outcome = missing ? { pauses: true, notice: () => missingNotice(reading, 'stopped') } : null;
  }

  setSleepTimer(minutes: number | null): void {
    this.context.sleep.set(minutes);
    // A listener who nods off early can go back to here.
    if (minutes !== null) this.history.mark(this.state.position);
  }

  /** Falls silent at once. The sound starts again, if it should, when the commands have settled. */
  silence(): void {
    this.sound.stop();
  }

  configure(options: PlayerOptions): void {
    const before = this.playhead.options;
    this.playhead.options = options;
    const keys = Object.keys(options) as (keyof PlayerOptions)[];
    if (this.state.mode === 'audio') this.context.ports.audio.setRate(options.audioSpeed);
    else if (keys.some((key) => key !== 'audioSpeed' && options[key] !== before[key])) this.restartSound();
  }

  restartSound(): void {
    if (!this.state.playing) return;
    this.sound.stop();
    // The sound starts again when this empty command has settled.
    void this.command(() => {});
  }

  onAudio(event: AudioEvent): void {
    this.sound.onAudio(event);
    if (event.type !== 'tick' || !this.state.playing) return;
    this.history.noteTick(this.context.ports.clock.now());
    this.saver.onTick();
    this.fade();
  }

  async close(): Promise<void> {
    this.sound.stop();
    this.closed = true;
    await this.saver.close();
  }

  private setPlaying(playing: boolean): void {
    if (playing === this.state.playing) return;
    this.sound.stop();
    this.playhead.change({ playing });
  }

  private async jump(
    { to, kind, unit, label, previousAt, names, announced, notice }: Jump,
    wasPlaying = this.state.playing,
  ): Promise<void> {
    const { reading } = this.playhead;
    const { position, obstacle } = await findLanding(reading, to);
    const gap = kind === 'nudge' && unit && (await gapPassed(reading, this.state.position, position));
    this.sound.stop();
    this.history.noteJump(kind, this.state.position, position, previousAt);
    this.context.sleep.noteJump();
    this.playhead.land(position, names);
    if (gap) {
      this.history.mark(gap);
      this.gapNotice = missingNotice(reading, 'skipped');
    }
    const told =
      (obstacle && this.forVolume(obstacle, wasPlaying)) ??
      notice ??
      (to === 'start' ? { type: 'start-of-book' } : null);
    this.outcome = {
      pauses: obstacle !== null,
      // A playing book is its own feedback.
      notice: (at) =>
        told ?? (announced || !this.state.playing ? { type: 'landed', at, unit: unit ?? null, label } : null),
    };
  }

  private async end(ending: Ending | 'failed'): Promise<void> {
    if (this.context.sleep.isDue) return this.fallAsleep();
    this.pause();
    if (ending === 'failed') this.outcome = READ_FAILED;
    else await this.jump({ ...ending, kind: 'nudge' }, true);
  }

  /** The end of a volume is not the end of the book. A book that is fading out does not go on. */
  private forVolume(notice: Notice, wantsToPlay: boolean): Notice {
    const { volume } = this.state.book;
    if (notice.type !== 'end-of-book' || !volume || volume.number >= volume.of) return notice;
    return { type: 'end-of-volume', playsOn: wantsToPlay && !this.context.sleep.isDue };
  }

  private fade(): void {
    const { sleep, ports } = this.context;
    const { volume } = sleep;
    if (volume === 1) return;
    sleep.returnPlace(this.state.position);
    if (volume > 0) return ports.audio.setVolume(volume);
    this.sound.stop();
    // The listener may have set the timer anew before this has its turn.
    void this.command(() => sleep.isDue && this.fallAsleep());
  }

  private fallAsleep(): void {
    this.pause();
    this.playhead.land(this.context.sleep.returnPlace(this.state.position), {});
  }

  /** A timer that ends while the book is paused only clears. */
  private clearSleepIfDue(): void {
    if (!this.state.playing && this.context.sleep.isDue) this.context.sleep.set(null);
  }

  private async settle(): Promise<void> {
    const { sleep, ports, isHushed, tell } = this.context;
    const { outcome } = this;
    if (outcome?.pauses) this.pause();
    this.clearSleepIfDue();
    ports.audio.setVolume(sleep.volume);
    this.sound.start(this.state.position, this.state.playing && !isHushed());
    this.playhead.change({ sleepTimer: sleep.timer });

    const named = this.playhead.relocate().catch(reporting('Naming the place'));
    void this.saver.save();
    const at = await named;
    if (outcome !== this.outcome || this.closed) return;
    const notices = [outcome && (at ? outcome.notice(at) : ({ type: 'read-failed' } as const)), this.gapNotice];
    this.outcome = this.gapNotice = null;
    for (const notice of notices) if (notice) tell(notice);
  }
}
