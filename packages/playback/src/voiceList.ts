import type { PlayerOptions, Voice } from './api';
import type { TextToSpeech } from './ports';
import { chooseVoice, type VoiceChoice } from './voices';

/** The device's voices. They are kept between books, since listing them is slow. */
export class VoiceList {
  private installed: Voice[] = [];
  /** The ids of chosen voices that the listener has been told are gone. */
  private readonly knownGone = new Set<string>();

  constructor(private readonly speech: TextToSpeech) {}

  async refresh(): Promise<Voice[]> {
    return (this.installed = await this.speech.voices());
  }

  /** The next choice lists the voices again. */
  forget(): void {
    this.installed = [];
  }

  async choose(language: string | null, options: PlayerOptions): Promise<VoiceChoice | null> {
    return chooseVoice(this.installed.length > 0 ? this.installed : await this.refresh(), language, options);
  }

  /** Gives whether any of them is news. */
  noteGone(ids: string[]): boolean {
    const before = this.knownGone.size;
    for (const id of ids) this.knownGone.add(id);
    return this.knownGone.size > before;
  }
}
