import type { SpeechEvent, TextToSpeech, Utterance, Voice } from '@daisy/playback';
import { reporting } from '@daisy/support';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

/** With no engine, Android and browsers never answer. */
const VOICES_WAIT_MS = 4000;

/** Apple's joke and retro voices, and eSpeak's variants: nobody should get one unasked. */
const NOVELTY = /^com\.apple\.(speech\.synthesis|eloquence)\.|\+/;

/** iOS's scale is far steeper above normal speed: its 2 is about four times as fast. */
function deviceRate(rate: number): number {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / 4 : rate;
}

function toVoice(voice: Speech.Voice & { localService?: boolean }): Voice {
  const { identifier, name, language, localService } = voice;
  // Android does not pass on its flag for this, but Google's engine says it in the name.
  return { id: identifier, name, language, needsNetwork: localService === false || /network/i.test(identifier) };
}

export class ExpoTextToSpeech implements TextToSpeech {
  /** Stands for the utterance that may still report. */
  private current: object | null = null;

  async voices(): Promise<Voice[]> {
    const none = new Promise<[]>((resolve) => setTimeout(() => resolve([]), VOICES_WAIT_MS));
    const voices = (
      await Promise.race([Speech.getAvailableVoicesAsync().catch(reporting('Listing voices', [])), none])
    ).map(toVoice);
    return [false, true].flatMap((novelty) => voices.filter(({ id }) => NOVELTY.test(id) === novelty));
  }

  speak({ text, voice, rate, volume }: Utterance, listener: (event: SpeechEvent) => void): void {
    this.stop();
    const token = (this.current = {});
    const report = (event: SpeechEvent) => () => {
      if (this.current !== token) return;
      if (event !== 'started') this.current = null;
      listener(event);
    };
    Speech.speak(text, {
      voice: voice?.id,
      // Android takes no region. With no voice no language is given, since the engine might pick a network voice for it.
      language: Platform.OS === 'android' ? voice?.language.split(/[-_]/)[0] : voice?.language,
      rate: deviceRate(rate),
      volume,
      onStart: report('started'),
      onDone: report('done'),
      onStopped: report('interrupted'),
      onError: report('interrupted'),
    });
  }

  stop(): void {
    if (this.current) Speech.stop().catch(reporting('Stopping speech'));
    this.current = null;
  }
}
