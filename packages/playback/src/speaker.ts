import { positionOf, type Position, type TextSegment } from '@daisy/book';
import type { Voice } from './api';
import { skipper, type Output, type Run, type Stage } from './output';
import { SILENCE, type AudioEvent, type SpeechEvent } from './ports';
import { chooseVoice } from './voices';

/** An engine gets this long to start, and this long again plus the slowest reading of the text to finish. */
const PATIENCE_MS = 8000;
const SLOWEST_MS_PER_CHAR = 500;

/** A voice that does not know a script ends each sentence at once, and would race to the end of the book. */
const RUSH = { withinMs: 100, chars: 20, sentences: 5 };

/** What outlasts one book. */
export interface VoiceMemory {
  installed: Voice[] | null;
  /** The ids that the listener has been told are gone. */
  mourned: Set<string>;
}

/** Speaks a book's sentences. Silence plays beside it, for its ticks and for the phone's handling of calls. */
export class Speaker implements Output {
  private run: Run | null = null;
  private startedAt: number | null = null;
  private speaking = false;

  constructor(
    private readonly stage: Stage,
    private readonly voices: VoiceMemory,
  ) {}

  async prepare(run: Run): Promise<void> {
    this.stage.ports.audio.setRate(1);
    await run.after(this.stage.ports.audio.cue(SILENCE, 0));
  }

  async play(run: Run, from: Position): Promise<void> {
    const { stage } = this;
    const { audio, clock } = stage.ports;
    const { sentences } = stage.reading();
    this.run = run;
    let voice = await this.findVoice(run);
    if (voice === undefined) return stage.halt({ type: 'no-voice' });
    await this.prepare(run);
    audio.play();

    let segment = await run.after(sentences.rowAt(from.bookChar));
    const skips = skipper(stage, segment?.skippable ?? null);
    let rushed: Position[] = [];
    for (; segment; segment = await run.after(sentences.neighbour(segment, 1))) {
      // Some engines never answer when there is nothing to say.
      if (skips(segment.skippable) || !/[\p{L}\p{N}\p{S}]/u.test(segment.sentenceText)) continue;
      const position = segment.bookChar > from.bookChar ? positionOf(segment) : from;
      stage.move(position, true);

      const askedAt = clock.now();
      if (!(await this.utter(run, segment, voice))) {
        this.voices.installed = null;
        voice = await this.findVoice(run);
        if (voice === undefined || !(await this.utter(run, segment, voice)))
          return stage.halt({ type: 'speech-failed' });
      }
      const doneAt = clock.now();
      if (doneAt - askedAt >= RUSH.withinMs) rushed = [];
      else if (segment.sentenceText.length >= RUSH.chars && rushed.push(position) >= RUSH.sentences) {
        stage.move(rushed[0] ?? position, true);
        return stage.halt({ type: 'speech-failed' });
      }
      await run.until(() => Math.abs(clock.now() - doneAt) >= stage.options().sentencePauseMs);
    }
    await stage.reachEnd();
  }

  stop(): void {
    if (this.speaking) this.stage.ports.speech.stop();
    this.speaking = false;
    this.startedAt = null;
    this.stage.ports.audio.pause();
  }

  onAudio(_event: AudioEvent): void {
    this.run?.wake();
  }

  soundedMs(): number {
    return this.startedAt === null ? 0 : this.stage.ports.clock.now() - this.startedAt;
  }

  /** Null is the system's voice, and undefined is none. */
  private async findVoice(run: Run): Promise<Voice | null | undefined> {
    const { stage, voices } = this;
    if (!voices.installed?.length) voices.installed = await run.after(stage.ports.speech.voices());
    const choice = chooseVoice(voices.installed, stage.book().language, stage.options());
    if (choice?.gone.some((id) => !voices.mourned.has(id))) stage.tell({ type: 'voice-gone' });
    choice?.gone.forEach((id) => voices.mourned.add(id));
    return choice?.voice;
  }

  /** Gives whether the sentence was spoken to its end. */
  private async utter(run: Run, { sentenceText }: TextSegment, voice: Voice | null): Promise<boolean> {
    const { audio, speech, clock } = this.stage.ports;
    const rate = this.stage.options().speechRate;
    let deadline = clock.now() + PATIENCE_MS;
    let last: SpeechEvent | undefined;
    this.startedAt = null;
    this.speaking = true;
    speech.speak({ text: sentenceText.trim(), voice, rate, volume: this.stage.volume() }, (event) => {
      last = event;
      if (event === 'started') {
        this.startedAt = clock.now();
        deadline = clock.now() + PATIENCE_MS + (sentenceText.length * SLOWEST_MS_PER_CHAR) / rate;
      } else {
        // A call can end an utterance as if it were done, before the player has told of its own pause.
        audio.refresh();
      }
      run.wake();
    });
    await run.until(() => last === 'done' || last === 'interrupted' || clock.now() > deadline);
    return last === 'done';
  }
}
