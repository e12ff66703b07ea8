import { cueWord, type Cue } from './cues';
import { SAYABLE } from './pieces';

/** What one voice says in one go. */
export interface Utterance {
  text: string;
  /** BCP 47. */
  language: string | null;
}

/** Cues can make a sentence many times longer, and Android's engines take 4,000 characters. */
const FULL_UTTERANCE = 1200;

/** Gathers words into utterances, and sees to the spaces and pauses between them. */
export class UtteranceWriter {
  readonly utterances: Utterance[] = [];
  /** What must stand before the next words. */
  private gap: '' | ' ' | ', ' = '';

  constructor(public language: string | null) {}

  get said(): string {
    return this.utterances.at(-1)?.text ?? '';
  }

  space(): void {
    this.gap ||= ' ';
  }

  pause(): void {
    this.gap = ', ';
  }

  say(written: string): void {
    const text = written.trim().replace(/\s+/g, ' ');
    if (/^\s/.test(written)) this.space();
    if (text === '') return;
    const last = this.utterances.at(-1);
    const isFull = this.gap !== '' && this.said.length > FULL_UTTERANCE;
    if (!last || (SAYABLE.test(text) && (isFull || last.language !== this.language))) {
      // A stop, comma or closing mark belongs to the words before it. At the start, some voices would name it.
      const [stops = ''] = (last && /^[.,;:!?)\]”’]+\s+/.exec(text)) ?? [];
      if (last) last.text += stops.trim();
      this.utterances.push({ text: text.slice(stops.length), language: this.language });
    } else {
      const punctuated = /^([.,;:!?)](?!\d)|[。，、])/.test(text);
      last.text += (punctuated ? '' : this.gap && /[.,;:!?。，、]$/.test(last.text) ? ' ' : this.gap) + text;
    }
    this.gap = /\s$/.test(written) ? ' ' : '';
  }

  cue(cue: Cue, after = ''): void {
    const word = cueWord(cue, this.language);
    const startsSentence = /^$|[.!?]$/.test(this.said);
    this.say(` ${startsSentence ? word.charAt(0).toUpperCase() + word.slice(1) : word}${after} `);
  }
}
