import { createPlayer, type Player } from '@daisy-player/playback';
import { ExpoAudioOutput } from './audio';
import { ExpoTextToSpeech } from './speech';

export function createDevicePlayer(): Player {
  return createPlayer({
    audio: new ExpoAudioOutput(),
    speech: new ExpoTextToSpeech(),
    clock: { now: () => Date.now(), remind: (ms, callback) => void setTimeout(callback, ms) },
  });
}
