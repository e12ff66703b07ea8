import {
  charsIn,
  passageFrom,
  utterancesOf,
  type Position,
  type TextSegment,
  type Utterance,
} from '@daisy-player/book';
import type { Voice } from './api';
import { Cursor, type ItemAt } from './cursor';
import { SILENCE, type AudioEvent, type Cued } from './ports';
import type { Ending, Output, Run } from './run';
import { Speaking } from './speaking';
import type { VoiceList } from './voiceList';
import type { VoiceChoice } from './voices';

/** After this long with no word of an utterance, the engine has failed, unless it can still be at work on it. */
const PATIENCE_MS = 10_000;
const SLOWEST_MS_PER_CHAR = 500;

/** The wait for a start while a screen reader has the engine. The book queues behind all that it says. */
const SHARED_PATIENCE_MS = 180_000;

/** An utterance keeps the volume that it starts with, so a fade is made of utterances of about this length. */
const FADE_PIECE_MS = 600;

/** A voice that does not know a script ends each sentence at once, and would race to the end of the book. */
const RUSH = { withinMs: 100, chars: 20, sentences: 5 };

type Outcome = 'done' | 'stopped' | 'failed' | 'fading';

const charCount = (utterances: Utterance[]) => utterances.reduce((sum, { text }) => sum + text.length, 0);

/** Speaks a book's sentences. Silence plays beside it, for its ticks and for the phone's handling of calls. */
export class Speaker implements Output {
  private choice: VoiceChoice | null = null;
  /** The languages whose voices have failed. The book's voice reads them for the rest of the run. */
  private readonly failed = new Set<string | null>();
  /** The next utterance. It waits in the engine's own queue, so that no silence comes before it. */
  private queued: Speaking | null = null;
  /** The utterance that is being said, and how much of the sentence was left as it began. */
  private sounding: { speaking: Speaking; charsLeft: number } | null = null;
  private sentenceChars = 1;
  private sentenceStartedAt: number | null = null;
  private hasSpoken = false;
  private hasTicked = false;

  constructor(
    private readonly run: Run,
    private readonly voices: VoiceList,
  ) {}

  get soundedMs(): number {
    return this.sentenceStartedAt === null ? 0 : this.run.ports.clock.now() - this.sentenceStartedAt;
  }

  prepare(): Promise<Cued> {
    this.run.ports.audio.setRate(1);
    return this.run.ports.audio.cue(SILENCE, 0);
  }

  async play(from: Position): Promise<Ending> {
    const { run } = this;
    if (!(await this.chooseVoice())) return { to: from, notice: { type: 'no-voice' } };
    if ((await this.prepare()).status !== 'ready') return { to: from, notice: { type: 'speech-failed' } };
    // During a call the phone refuses the audio, but would let the voice speak.
    if (!run.ports.audio.play()) await run.until(() => this.hasTicked);

    const cursor = new Cursor(run, from, this.sentenceAt);
    let rushed: Position[] = [];
    for (let sentence = await cursor.next(), next; sentence; sentence = next) {
      next = await cursor.next();
      if (sentence.gap) {
        run.host.tell({ type: 'text-missing', outcome: 'skipped' });
        run.host.markSkipped(sentence.gap);
      }
      run.playhead.enter(sentence.position);

      const askedAt = run.ports.clock.now();
      const spoken = await this.speakSentence(sentence.item, next?.item[0]);
      const doneAt = run.ports.clock.now();
      if (doneAt - askedAt >= RUSH.withinMs) rushed = [];
      else if (charCount(sentence.item) >= RUSH.chars) rushed.push(sentence.position);
      if (!spoken || rushed.length >= RUSH.sentences)
        return { to: rushed[0] ?? sentence.position, notice: { type: 'speech-failed' } };
      await run.until(() => Math.abs(run.ports.clock.now() - doneAt) >= run.playhead.options.sentencePauseMs);
    }
    return { to: 'end' };
  }

  stop(): void {
    // A run that only prepared leaves the engine alone, which may be saying a message of the app.
    if (this.hasSpoken) this.run.ports.speech.stop();
    this.run.ports.audio.pause();
  }

  onAudio({ type }: AudioEvent): void {
    this.hasTicked ||= type === 'tick';
    if (!this.sounding) return;
    const { speaking, charsLeft } = this.sounding;
    this.run.playhead.noteSpoken(1 - (charsLeft - speaking.guessOffset()) / this.sentenceChars);
  }

  /** Gives false if no voice can be used. */
  private async chooseVoice(): Promise<boolean> {
    const { state, options } = this.run.playhead;
    const choice = await this.voices.choose(state.book.language, options);
    const { host } = this.run;
    if (choice && this.voices.noteGone(choice.gone)) host.tell({ type: 'voice-gone' });
    this.choice = choice;
    return choice !== null;
  }

  private readonly sentenceAt: ItemAt<TextSegment, Utterance[]> = async (reading, row, isOff) => {
    const { rows, spans } = await passageFrom(reading, row, isOff);
    const { language } = this.run.playhead.state.book;
    const switchesTo = (other: string) => this.ownVoiceOf(other) !== undefined;
    const utterances = utterancesOf(rows, spans, { language, isOff, switchesTo });
    return { item: utterances.length > 0 ? utterances : null, last: rows.at(-1) ?? row };
  };

  private ownVoiceOf(language: string | null): Voice | undefined {
    return this.failed.has(language) ? undefined : this.choice?.forPassage(language);
  }

  /** `following` is the start of the next sentence. Gives false if the engine fails. */
  private async speakSentence(utterances: Utterance[], following: Utterance | undefined): Promise<boolean> {
    this.sentenceStartedAt = null;
    this.sentenceChars = charCount(utterances);
    for (const [index, utterance] of utterances.entries()) {
      const next = utterances[index + 1] ?? (this.run.playhead.options.sentencePauseMs === 0 ? following : undefined);
      if (!(await this.speak(utterance, next, charCount(utterances.slice(index + 1))))) return false;
    }
    return true;
  }

  /** Speaks one utterance to its end, however often it is stopped. Gives false if the engine fails at it twice. */
  private async speak(
    { text, language }: Utterance,
    next: Utterance | undefined,
    charsAfter: number,
  ): Promise<boolean> {
    const { run } = this;
    for (let rest = text, failures = 0; rest !== '';) {
      const { volume } = run.host.sleep;
      const piece = volume < 1 ? firstWords(rest, run.playhead.options.speechRate) : rest;
      const current = this.queued ?? this.enqueue({ text: piece, language });
      this.queued = null;

      this.sounding = { speaking: current, charsLeft: rest.length + charsAfter };
      const outcome = await this.outcomeOf(current, volume === 1 ? next : undefined);
      this.sounding = null;
      if (outcome === 'done') {
        rest = rest.slice(current.utterance.text.length).trim();
        continue;
      }
      run.ports.speech.stop();
      this.queued = null;
      // After a fade the place goes back to this sentence, so a guess can lose nothing.
      rest = rest.slice(outcome === 'fading' ? current.guessOffset() : (current.wordAt ?? 0));
      if (outcome !== 'failed') continue;
      if (language !== run.playhead.state.book.language) this.failed.add(language);
      this.voices.forget();
      if (++failures > 1 || !(await this.chooseVoice())) return false;
    }
    return true;
  }

  private enqueue({ text, language }: Utterance): Speaking {
    const { volume } = this.run.host.sleep;
    this.hasSpoken = true;
    const voice = this.ownVoiceOf(language) ?? this.choice?.voice ?? null;
    return new Speaking(this.run, { text, voice, rate: this.run.playhead.options.speechRate, volume });
  }

  private async outcomeOf(speaking: Speaking, following: Utterance | undefined): Promise<Outcome> {
    const { run } = this;
    const { text, rate } = speaking.utterance;
    const askedAt = run.ports.clock.now();
    for (;;) {
      const outcome = await this.watch(speaking, following);
      if (outcome !== 'quiet') return outcome;
      const busy = await run.ports.speech.isBusy?.();
      const { startedAt, end } = speaking;
      const allowedMs =
        startedAt === null ? (busy ? SHARED_PATIENCE_MS : 0) : (text.length * SLOWEST_MS_PER_CHAR) / rate;
      if (!end && (busy === false || run.ports.clock.now() > (startedAt ?? askedAt) + allowedMs)) return 'failed';
    }
  }

  /** Queues `following` once the utterance has started. Sooner, the work would delay that start in a browser. */
  private watch(speaking: Speaking, following: Utterance | undefined): Promise<Outcome | 'quiet'> {
    const { run } = this;
    const since = run.ports.clock.now();
    return run.until(() => {
      const { startedAt, end } = speaking;
      this.sentenceStartedAt ??= startedAt;
      if (end === 'done' && this.queued?.isImminent(speaking)) return null;
      if (end) return end;
      if (startedAt !== null && following) this.queued ??= this.enqueue(following);
      // The engine has gone on to the next without a word about this one.
      if (this.queued?.startedAt) return 'done';
      if (speaking.utterance.volume === 1 && run.host.sleep.volume < 1) return 'fading';
      return run.ports.clock.now() - Math.max(since, speaking.reportedAt) > PATIENCE_MS ? 'quiet' : null;
    });
  }
}

/** One piece of a fade. It ends with a word, unless the script has no spaces. */
function firstWords(text: string, rate: number): string {
  return new RegExp(`^[^]{1,${Math.ceil(charsIn(FADE_PIECE_MS, rate))}}\\S{0,12}`, 'u').exec(text)?.[0] ?? text;
}
