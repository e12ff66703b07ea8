import type { SpeechEvent, SpeechRequest, TextToSpeech, Voice } from '@daisy-player/playback';
import { report, reporting } from '@daisy-player/support';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { rankVoices } from './deviceVoices';

/** A browser with no engine never answers. Android does, but only once its engine has started or failed to. */
const VOICES_WAIT_MS = Platform.OS === 'web' ? 4000 : 30_000;

/** iOS's scale is far steeper above normal speed: its 2 is about four times as fast. */
function deviceRate(rate: number): number {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / 4 : rate;
}

export class ExpoTextToSpeech implements TextToSpeech {
  /** One token for each utterance that may still report. */
  private readonly unfinished = new Set<object>();

  readonly isBusy =
    Platform.OS === 'android'
      ? () => Speech.isSpeakingAsync().catch(reporting('Asking the speech engine', false))
      : undefined;

  async voices(): Promise<Voice[]> {
    const none = new Promise<[]>((resolve) => setTimeout(() => resolve([]), VOICES_WAIT_MS));
    // On Android this also replaces an engine that has died.
    const listed = await Promise.race([Speech.getAvailableVoicesAsync().catch(reporting('Listing voices', [])), none]);
    return rankVoices(listed, Intl.DateTimeFormat().resolvedOptions().locale);
  }

  speak({ text, voice, rate, volume }: SpeechRequest, listener: (event: SpeechEvent) => void): void {
    const token = {};
    this.unfinished.add(token);
    const tell = (event: SpeechEvent) => void (this.unfinished.has(token) && listener(event));
    const end = (event: SpeechEvent) => void (this.unfinished.delete(token) && listener(event));
    Speech.speak(text, {
      voice: voice?.id,
      // Android takes no region. With no voice no language is given, since the engine might pick a network voice for it.
      language: Platform.OS === 'android' ? voice?.language.split(/[-_]/)[0] : voice?.language,
      rate: deviceRate(rate),
      volume,
      onStart: () => tell({ type: 'started' }),
      onBoundary: ({ charIndex }: { charIndex: number }) => tell({ type: 'word', offset: charIndex }),
      onDone: () => end({ type: 'done' }),
      onStopped: () => end({ type: 'stopped' }),
      onError: (error) => {
        // A browser reports our own stop as an error.
        if (this.unfinished.has(token)) report('Speaking', error);
        end({ type: 'failed' });
      },
    });
  }

  stop(): void {
    if (this.unfinished.size > 0) Speech.stop().catch(reporting('Stopping speech'));
    this.unfinished.clear();
  }
}
