import type { Direction } from '@daisy-player/book';
import type { AudioMetadata, AudioPlayer } from 'expo-audio';
import { silentWav } from './silence';
import { fileHandleAt } from '../storage/paths.web';

/** A browser reports the time only four times a second, so polling makes the ticks. */
export const POLL_MS = 25;

/** After a seek in an MP3, Chromium plays the first few frames as silence, which would clip a word. */
export const LEAD_MS = 35;

/** The only quality at which a browser keeps the pitch. */
export const PITCH_QUALITY = 'high';

export async function startAudioSession(): Promise<void> {}

export async function playableUri(path: string): Promise<string> {
  return URL.createObjectURL(await (await fileHandleAt(path)).getFile());
}

export async function silenceUri(): Promise<string> {
  return URL.createObjectURL(new Blob([silentWav()], { type: 'audio/wav' }));
}

export function releaseUri(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** The status calls a player paused while it seeks. */
export function isPaused(player: AudioPlayer): boolean {
  return player.paused;
}

/** expo-audio's own media keys would skip inside one file. */
export function showControls(
  _player: AudioPlayer,
  metadata: AudioMetadata,
  _shown: boolean,
  onSkip: (direction: Direction) => void,
): void {
  navigator.mediaSession.metadata = new MediaMetadata(metadata);
  for (const action of ['seekforward', 'nexttrack'] as const)
    navigator.mediaSession.setActionHandler(action, () => onSkip(1));
  for (const action of ['seekbackward', 'previoustrack'] as const)
    navigator.mediaSession.setActionHandler(action, () => onSkip(-1));
}
