import { charsIn } from '@daisy-player/book';
import type { SpeechEvent, SpeechRequest } from './ports';
import type { Run } from './run';

/** An engine goes from one queued utterance to the next within this time, unless something else speaks between. */
const HANDOVER_MS = 300;

/** An utterance that the speech engine has been given, and what the engine has reported of it. */
export class Speaking {
  startedAt: number | null = null;
  end: Exclude<SpeechEvent['type'], 'started' | 'word'> | null = null;
  reportedAt = 0;
  /** Where in the text the last word that was begun starts. Null with an engine that does not say. */
  wordAt: number | null = null;

  constructor(
    private readonly run: Run,
    readonly utterance: SpeechRequest,
  ) {
    run.ports.speech.speak(utterance, (event) => this.onEvent(event));
  }

  /** Whether it is about to follow one that has ended. Work done just then would delay it in a browser. */
  isImminent({ reportedAt }: Speaking): boolean {
    return this.startedAt === null && this.end === null && this.run.ports.clock.now() - reportedAt < HANDOVER_MS;
  }

  /** Where in the text the voice probably is. */
  guessOffset(): number {
    const { text, rate } = this.utterance;
    const spokenMs = this.startedAt === null ? 0 : this.run.ports.clock.now() - this.startedAt;
    const guess = Math.min(text.length - 1, Math.floor(charsIn(spokenMs, rate)));
    return this.wordAt ?? (text.includes(' ') ? text.lastIndexOf(' ', guess) + 1 : guess);
  }

  private onEvent(event: SpeechEvent): void {
    if (this.run.cancelled) return;
    const { audio, clock } = this.run.ports;
    this.reportedAt = clock.now();
    if (event.type === 'started') this.startedAt = this.reportedAt;
    else if (event.type === 'word') this.wordAt = event.offset;
    else {
      this.end = event.type;
      // A call can end an utterance as if it were done, before the audio player has told of its own pause.
      audio.refresh();
    }
    this.run.wake();
  }
}
