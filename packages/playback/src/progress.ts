import { charsIn, lengthOf } from '@daisy-player/book';
import type { PlayerOptions, PlayerState } from './api';

/** Listening time at the present speed. In text mode it is an estimate. */
export function timeLeftMs({ book, mode, position }: PlayerState, { audioSpeed, speechRate }: PlayerOptions): number {
  if (mode === 'audio') return (lengthOf(book, mode) - position.bookMs) / audioSpeed;
  return (lengthOf(book, mode) - position.bookChar) / charsIn(1, speechRate);
}

/** How much of the shown sentence has been heard, from 0 to 1. */
export function heardShare({ narration, position, spokenShare }: PlayerState): number {
  if (!narration) return spokenShare;
  const { fromMs, toMs } = narration;
  return toMs > fromMs ? Math.min(1, Math.max(0, (position.bookMs - fromMs) / (toMs - fromMs))) : 0;
}
