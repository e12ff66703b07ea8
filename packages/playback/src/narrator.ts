import { movedTo, type Clip, type Position } from '@daisy/book';
import { skipper, type Output, type Run, type Stage } from './output';
import type { AudioEvent } from './ports';

/** Clips this close in one file touch. Producers round their times, and a seek would be heard. */
const TOUCH_MS = 30;

/** A file that ends this long before its clips do has lost words, and the listener is told. */
const SHORTFALL_MS = 5000;

/** How far a book's estimated length is put back when playback outruns it. */
const OVERRUN_MS = 30_000;

type Trouble = 'audio-missing' | 'audio-undecodable';

const fileEndOf = (clip: Clip) => clip.beginMs + clip.durationMs;

/** Plays a book's clips, each once and in order. */
export class Narrator implements Output {
  private run: Run | null = null;
  /** The clip that is sounding, and where in the book it began to. */
  private current: { clip: Clip; fromMs: number } | null = null;
  private file = { atMs: 0, state: 'playing' as 'playing' | 'ended' | 'failed' };
  private readonly undecodable = new Set<string>();

  constructor(private readonly stage: Stage) {}

  async prepare(run: Run, at: Position): Promise<void> {
    const clip = await run.after(this.stage.reading().clips.rowAt(at.bookMs));
    if (clip?.file) await this.cue(run, clip, at.bookMs);
  }

  async play(run: Run, from: Position): Promise<void> {
    const { stage } = this;
    const clipAt = (bookMs: number) => run.after(stage.reading().clips.rowAt(bookMs));
    this.run = run;
    // A file gets another try at each Play, and is announced once in a run.
    this.undecodable.clear();
    let clip = await clipAt(from.bookMs);
    const skips = skipper(stage, clip?.skippable ?? null);
    let previous: Clip | null = null;
    /** What has kept playback silent since it last sounded. */
    let trouble: Trouble | null = null;
    const announced = new Set<string | null>();
    const noteTrouble = (type: Trouble, file: string | null) => {
      const isNew = type === 'audio-missing' ? trouble === null : !announced.has(file);
      announced.add(file);
      trouble = isNew || trouble ? type : null;
    };

    for (; clip; clip = await clipAt(stage.reading().clips.endOf(clip))) {
      if (skips(clip.skippable)) continue;
      const fromMs = Math.max(from.bookMs, clip.bookMs);
      const touches = previous?.file === clip.file && Math.abs(clip.beginMs - fileEndOf(previous)) <= TOUCH_MS;
      if (!clip.file || this.undecodable.has(clip.file) || !(touches || (await this.cue(run, clip, fromMs)))) {
        stage.ports.audio.pause();
        noteTrouble(clip.file ? 'audio-undecodable' : 'audio-missing', clip.file);
        previous = null;
        continue;
      }

      if (this.file.state === 'playing') {
        if (trouble)
          stage.tell(trouble === 'audio-missing' ? { type: trouble, outcome: 'skipped' } : { type: trouble });
        trouble = null;
        // The place moves only when there is sound to be had, so a book that will not play keeps it.
        if (fromMs > from.bookMs) stage.move(movedTo(clip, {}), true);
        clip = await this.sound(run, clip, fromMs, !touches);
      }
      if (this.file.state === 'failed' && clip.file) {
        this.undecodable.add(clip.file);
        noteTrouble('audio-undecodable', clip.file);
      } else if (fileEndOf(clip) - this.file.atMs > SHORTFALL_MS) noteTrouble('audio-missing', clip.file);
      previous = clip;
    }

    if (trouble) stage.halt(trouble === 'audio-missing' ? { type: trouble, outcome: 'stopped' } : { type: trouble });
    else await stage.reachEnd();
  }

  stop(): void {
    this.stage.ports.audio.pause();
    this.current = null;
  }

  onAudio(event: AudioEvent): void {
    if (event.type === 'tick' || event.type === 'ended') this.file.atMs = event.fileMs;
    if (event.type === 'ended' || event.type === 'failed') this.file.state = event.type;
    if (this.current) {
      const { clip, fromMs } = this.current;
      const intoClip = Math.min(Math.round(this.file.atMs) - clip.beginMs, clip.durationMs - 1);
      if (clip.bookMs + intoClip > fromMs) this.stage.move(movedTo(clip, { bookMs: clip.bookMs + intoClip }), false);
    }
    this.run?.wake();
  }

  soundedMs(): number {
    return 0;
  }

  /** Gives false if the file will not decode. */
  private async cue(run: Run, clip: Clip, bookMs: number): Promise<boolean> {
    const { stage } = this;
    const fileMs = clip.beginMs + bookMs - clip.bookMs;
    stage.ports.audio.setRate(stage.options().audioSpeed);
    const cued = await run.after(stage.ports.audio.cue(`${stage.book().folderPath}/${clip.file}`, fileMs));
    if (cued.status !== 'ready') {
      if (clip.file) this.undecodable.add(clip.file);
      return false;
    }
    const { durationMs } = cued;
    const pastEnd = durationMs > 0 && fileMs >= durationMs;
    this.file = pastEnd ? { atMs: durationMs, state: 'ended' } : { atMs: fileMs, state: 'playing' };
    if (stage.book().durationIsEstimate && durationMs > fileMs) await run.after(stage.correctDuration(durationMs));
    return true;
  }

  /** Resolves at the end of the clip or of its file, with the clip as it then is. */
  private async sound(run: Run, planned: Clip, fromMs: number, start: boolean): Promise<Clip> {
    const { stage } = this;
    const estimated = stage.book().durationIsEstimate;
    const asCorrected = () => (estimated ? { ...planned, durationMs: stage.reading().clips.length } : planned);
    if (start) stage.ports.audio.play();
    for (;;) {
      const clip = asCorrected();
      this.current = { clip, fromMs };
      await run.until(() => this.file.state !== 'playing' || this.file.atMs >= fileEndOf(clip));
      this.current = null;
      if (!estimated || this.file.state === 'failed') return clip;
      const ended = this.file.state === 'ended';
      await run.after(stage.correctDuration(this.file.atMs + (ended ? 0 : OVERRUN_MS)));
      if (ended) return asCorrected();
    }
  }
}
