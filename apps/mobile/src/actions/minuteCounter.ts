import type { Direction } from '@daisy-player/book';
import { MINUTE_STEPS } from '@daisy-player/playback';
import { t } from '@/i18n';
import { announceAloud, attempt } from '@/stores/announcer';
import { getPlayer } from '@/stores/engine';

const FIRST_STEP_MS = 500;
const STEP_MS = 1000;

/** Counts minutes aloud over a silent book. What it gives ends the count and, on a release, jumps by the last one. */
export function startMinuteCounter(direction: Direction): (released: boolean) => void {
  const player = getPlayer();
  const resume = player.hush();
  let minutes = 0;

  const timers = MINUTE_STEPS.map((count, index) =>
    setTimeout(
      () => {
        minutes = count;
        announceAloud(t('common.minutes', { count }), { interrupt: true });
      },
      FIRST_STEP_MS + index * STEP_MS,
    ),
  );

  return (released) => {
    timers.forEach(clearTimeout);
    if (released && minutes > 0) attempt(player.jumpMinutes(direction * minutes).finally(resume));
    else resume();
  };
}
