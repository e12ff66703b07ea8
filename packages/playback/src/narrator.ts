import { isSwitchedOff, movedTo, SHORTFALL_MS, type Clip, type Position } from '@daisy-player/book';
import { Cursor, type Upcoming } from './cursor';
import { Holes, type HoleCause } from './holes';
import type { AudioEvent } from './ports';
import type { Ending, Output, Run } from './run';

/** Clips this close in one file are played without a seek. Producers round their times, and a seek would be heard. */
const TOUCH_MS = 30;

/** How much is added to a book's estimated length each time that playback outruns it. */
const OVERRUN_MS = 30_000;

/** A clip that is sounding, and the position that it has reached. */
interface Sounding {
  clip: Clip;
  position: Position;
}

const fileEndOf = (clip: Clip) => clip.beginMs + clip.durationMs;

/** Plays a book's clips, each once and in order. */
export class Narrator implements Output {
  readonly soundedMs = 0;

  private readonly holes: Holes;
  /** The files that would not play. Each gets another try in the next run. */
  private readonly unplayable = new Map<string, HoleCause>();
  private file = { atMs: 0, state: 'playing' as 'playing' | 'ended' | 'failed' };
  private sounding: Sounding | null = null;
  /** The last clip that was played, if the audio player is still at its end. */
  private previous: Clip | null = null;

  constructor(private readonly run: Run) {
    this.holes = new Holes(run);
  }

  async prepare(at: Position): Promise<void> {
    const clip = await this.run.playhead.reading.clips.rowAt(at.bookMs);
    if (clip) await this.cue(clip, at);
  }

  async play(from: Position): Promise<Ending> {
    const cursor = new Cursor<Clip, Clip>(this.run, from, async (reading, clip, isOff) => ({
      item: (await isSwitchedOff(reading, clip, isOff)) ? null : clip,
      last: clip,
    }));
    for (let next = await cursor.next(); next; next = await cursor.next()) {
      if (next.gap) this.holes.note('audio-missing', next.gap);
      await this.playClip(next);
      // Such a book is one clip, however its length has changed meanwhile.
      if (this.hasEstimatedLength) break;
    }
    return this.holes.ending();
  }

  stop(): void {
    const fileMs = this.run.ports.audio.pause();
    if (fileMs !== null) this.reach(fileMs);
  }

  onAudio(event: AudioEvent): void {
    if (event.type === 'ended' || event.type === 'failed') this.file.state = event.type;
    if (event.type === 'tick' || event.type === 'ended') this.reach(event.fileMs);
  }

  private reach(fileMs: number): void {
    this.file.atMs = fileMs;
    if (!this.sounding) return;
    const { clip, position } = this.sounding;
    const bookMs = clip.bookMs + Math.min(Math.round(fileMs) - clip.beginMs, clip.durationMs - 1);
    if (bookMs > position.bookMs) this.run.playhead.advance((this.sounding.position = movedTo(position, { bookMs })));
  }

  private async playClip({ item: row, position }: Upcoming<Clip>): Promise<void> {
    const { previous, run } = this;
    this.previous = null;
    const touches = previous?.file === row.file && Math.abs(row.beginMs - fileEndOf(previous)) <= TOUCH_MS;
    const refusal = touches ? null : await this.cue(row, position);
    if (refusal) return this.holes.note(refusal, position);

    let played = { clip: row, position };
    if (this.file.state === 'playing') {
      this.holes.close();
      // The place moves only when there is sound to be had, so a book that will not play keeps it.
      run.playhead.enter(position);
      if (!touches) run.ports.audio.play();
      played = await this.sound(row, position);
    }

    if (this.file.state === 'failed' && row.file) {
      // Loading it again shows whether the file has gone.
      const cause = (await this.cue(row, played.position)) ?? 'audio-undecodable';
      this.unplayable.set(row.file, cause);
      return this.holes.note(cause, played.position);
    }
    if (fileEndOf(played.clip) - this.file.atMs > SHORTFALL_MS) this.holes.note('audio-missing', played.position);
    this.previous = row;
  }

  /** Pauses, and seeks to a position in a clip. Gives the reason if its file cannot be played. */
  private async cue({ file, beginMs, bookMs }: Clip, at: Position): Promise<HoleCause | null> {
    const { run } = this;
    if (file === null || this.unplayable.has(file)) {
      run.ports.audio.pause();
      return this.unplayable.get(file ?? '') ?? 'audio-missing';
    }
    const fileMs = beginMs + at.bookMs - bookMs;
    run.ports.audio.setRate(run.playhead.options.audioSpeed);
    const cued = await run.ports.audio.cue(`${run.playhead.state.book.folderPath}/${file}`, fileMs);
    if (cued.status !== 'ready') {
      const cause = cued.status === 'missing' ? 'audio-missing' : 'audio-undecodable';
      this.unplayable.set(file, cause);
      return cause;
    }
    const { durationMs } = cued;
    const pastEnd = durationMs > 0 && fileMs >= durationMs;
    this.file = pastEnd ? { atMs: durationMs, state: 'ended' } : { atMs: fileMs, state: 'playing' };
    if (this.hasEstimatedLength && durationMs > fileMs) run.playhead.correctDuration(durationMs);
    return null;
  }

  /** Resolves at the end of the clip or of its file, with the clip as it then is and the position reached. */
  private async sound(clip: Clip, position: Position): Promise<Sounding> {
    const sounding = (this.sounding = { clip, position });
    await (this.hasEstimatedLength ? this.soundToFileEnd(sounding) : this.untilEndOf(clip));
    this.sounding = null;
    return sounding;
  }

  /** Only the end of the file tells the true length, so the clip and the book grow until it comes. */
  private async soundToFileEnd(sounding: Sounding): Promise<void> {
    const { run } = this;
    for (;;) {
      sounding.clip = { ...sounding.clip, durationMs: run.playhead.reading.clips.length };
      if (this.file.state !== 'playing') return;
      await this.untilEndOf(sounding.clip);
      const { state, atMs } = this.file as Narrator['file'];
      if (state !== 'failed') run.playhead.correctDuration(atMs + (state === 'ended' ? 0 : OVERRUN_MS));
    }
  }

  private untilEndOf(clip: Clip): Promise<boolean> {
    return this.run.until(() => this.file.state !== 'playing' || this.file.atMs >= fileEndOf(clip));
  }

  private get hasEstimatedLength(): boolean {
    return this.run.playhead.state.book.durationIsEstimate;
  }
}
