import type { SleepTimer } from './api';

export const SLEEP_MINUTES = [15, 30, 45, 60] as const;

const FADE_MS = 5000;

/** 1 until the timer ends, and then down to 0. */
export function fadeVolume(timer: SleepTimer | null, now: number): number {
  return timer && now > timer.endsAt ? Math.max(0, 1 - (now - timer.endsAt) / FADE_MS) : 1;
}
