import type { Mode } from '@daisy-player/book';

export const SPEED_LIMITS = { audio: { min: 0.75, max: 3 }, text: { min: 0.5, max: 2 } };
const SPEED_STEP = 0.25;

export function speedSteps(mode: Mode): number[] {
  const { min, max } = SPEED_LIMITS[mode];
  return Array.from({ length: (max - min) / SPEED_STEP + 1 }, (_, index) => min + index * SPEED_STEP);
}

/** Goes to the favourite speed, or back from it. Null when there is no other speed to go back to. */
export function toggleFavouriteSpeed(speeds: { current: number; favourite: number; previous: number; mode: Mode }) {
  const { min, max } = SPEED_LIMITS[speeds.mode];
  const allowed = (speed: number) => Math.min(max, Math.max(min, speed));
  const [favourite, previous] = [allowed(speeds.favourite), allowed(speeds.previous)];
  if (speeds.current !== favourite) return { speed: favourite, previous: speeds.current };
  return previous === favourite ? null : { speed: previous, previous };
}
