import { otherMode, type Direction } from '@daisy-player/book';
import { MINUTE_STEPS, SLEEP_MINUTES, type PlayerState } from '@daisy-player/playback';
import { t } from '@/i18n';
import { spokenTime } from '@/i18n/quantities';
import { announce, attempt } from '@/stores/announcer';
import { showDialog, type MenuItem } from '@/stores/dialogs';
import { getPlayer } from '@/stores/engine';

export function minuteJumpLabel(direction: Direction): string {
  return t(direction > 0 ? 'player.jumpForward' : 'player.jumpBack');
}

export function showMinuteJumps(direction: Direction): void {
  const items = MINUTE_STEPS.map((count) => ({
    label: t('common.minutes', { count }),
    hint: minuteJumpLabel(direction),
    onPress: () => attempt(getPlayer().jumpMinutes(direction * count)),
  }));
  showDialog({ title: minuteJumpLabel(direction), items });
}

export function showMinuteDirections(): void {
  const items = ([1, -1] as const).map((direction) => ({
    label: minuteJumpLabel(direction),
    hint: t('player.menu.minutesHint'),
    onPress: () => showMinuteJumps(direction),
  }));
  showDialog({ title: t('player.menu.minutes'), items });
}

export function showSleepTimer(): void {
  const timer = getPlayer().getState()?.sleepTimer;
  const items = [...SLEEP_MINUTES, null].map((count) => {
    const label = count === null ? t('common.off') : t('common.minutes', { count });
    return {
      label,
      hint: t('common.chooseHint'),
      selected: count === timer?.minutes,
      onPress() {
        getPlayer().setSleepTimer(count);
        announce(count === null ? t('player.sleepOff') : t('player.sleepSet', { time: label }));
      },
    };
  });
  const message = timer ? t('player.sleepLeft', { time: spokenTime(timer.endsAt - Date.now()) }) : undefined;
  showDialog({ title: t('player.menu.sleep'), message, items });
}

export function modeSwitch(from: PlayerState['mode']): MenuItem {
  const to = otherMode(from);
  return {
    label: t(`player.menu.switchTo.${to}`),
    hint: t('player.menu.switchHint'),
    icon: 'swap-horizontal',
    onPress() {
      announce(t(`player.modeNow.${to}`));
      attempt(getPlayer().setMode(to));
    },
  };
}
