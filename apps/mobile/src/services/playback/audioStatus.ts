import type { AudioEvent } from '@daisy-player/playback';
import type { AudioStatus } from 'expo-audio';

/** A player that stops this near the end of its file has finished it. */
const END_MS = 100;

/** What each event of this project's patch of expo-audio means to the engine. */
export const REMOTE_EVENTS = {
  // A player at rest between two files shows no other sign of a Pause key or of headphones coming out.
  pause: { type: 'pause' },
  skipForward: { type: 'skip', direction: 1 },
  skipBackward: { type: 'skip', direction: -1 },
  interruptionBegan: { type: 'interruption-began' },
  interruptionEnded: { type: 'interruption-ended', shouldResume: true },
  interruptionEndedWithoutResume: { type: 'interruption-ended', shouldResume: false },
} satisfies Record<string, AudioEvent>;

/** The two extra fields come from the patch. */
export type Status = AudioStatus & {
  remoteEvent?: keyof typeof REMOTE_EVENTS;
  /** The file has failed, or Android has no decoder for it and would play it as silence. */
  undecodable?: boolean;
};

/** After a Stop key or an error, Android's player makes no sound until it is given its file again. */
export function hasLetGo(status: Status): boolean {
  return status.playbackState === 'idle';
}

/** For a player that is not playing. */
export function hasFinished({ playbackState, duration, currentTime }: Status): boolean {
  return playbackState === 'ended' || (duration > 0 && (duration - currentTime) * 1000 <= END_MS);
}
