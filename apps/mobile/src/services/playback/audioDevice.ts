import type { Direction } from '@daisy-player/book';
import { setAudioModeAsync, type AudioMetadata, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { silentWav } from './silence';
import { fileAt } from '../storage/paths';

// What the audio service does differently on a phone and in a browser.

/** Phones send their own ticks. Polling only catches a report that went astray. */
export const POLL_MS: number = 500;

/** How far before its target a seek starts. The phones' decoders are given the target itself. */
export const LEAD_MS: number = 0;

/** iOS's algorithm for speech. */
export const PITCH_QUALITY: 'medium' | 'high' = 'medium';

export async function startAudioSession(): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMixPersistent',
  });
  // By the time that a book is first spoken, the phone may be full.
  await silenceUri();
}

export async function playableUri(path: string): Promise<string> {
  return fileAt(path).uri;
}

/** The file is kept out of the cache, which a full phone clears. */
export async function silenceUri(): Promise<string> {
  const file = fileAt('silence.wav');
  const wav = silentWav();
  if (!file.exists || file.size !== wav.length) await file.write(wav);
  return file.uri;
}

export function releaseUri(_uri: string): void {}

/** A player that is waiting for data is not paused. */
export function isPaused(_player: AudioPlayer, status: AudioStatus): boolean {
  return status.timeControlStatus === 'paused';
}

/** Skips come back as status reports, by this project's patch of expo-audio. */
export function showControls(
  player: AudioPlayer,
  metadata: AudioMetadata,
  shown: boolean,
  _onSkip: (direction: Direction) => void,
): void {
  // Activating again would rebuild Android's media session.
  if (shown) return player.updateLockScreenMetadata(metadata);
  player.setActiveForLockScreen(true, metadata, {
    showSeekForward: true,
    showSeekBackward: true,
    seekForwardIntervalSeconds: 30,
    seekBackwardIntervalSeconds: 30,
    // This turns off the scrubber, which would show one file and not the book.
    isLiveStream: true,
  });
}
