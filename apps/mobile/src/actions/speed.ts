import { toggleFavouriteSpeed } from '@daisy/playback';
import { t } from '@/i18n';
import { describeSpeed } from '@/i18n/describePlace';
import { announce } from '@/stores/announcer';
import { changeBookSettings, currentOptions, selectBookSettings, usePlayer } from '@/stores/player';
import { changeSettings, useSettings } from '@/stores/settings';

// The Speed control sets the book's audio speed or, in text mode, the speech rate.

export function useSpeed(): number {
  const inText = usePlayer((live) => live.now?.mode === 'text');
  const bookSpeed = usePlayer((live) => selectBookSettings(live).audioSpeed);
  return useSettings((app) => (inText ? app.speechRate : (bookSpeed ?? app.defaultAudioSpeed)));
}

/** A speed that the listener sets leaves nothing to go back to, unless `previousSpeed` says so. */
export function setSpeed(speed: number, previousSpeed = speed): void {
  if (usePlayer.getState().now?.mode === 'text') return changeSettings({ speechRate: speed, previousSpeed });
  changeBookSettings({ audioSpeed: speed });
  changeSettings({ previousSpeed });
}

export function announceSpeed(speed: number): void {
  announce(t('player.speedNow', { speed: describeSpeed(speed).spoken }));
}

export function toggleFavourite(): void {
  const mode = usePlayer.getState().now?.mode ?? 'audio';
  const { audioSpeed, speechRate } = currentOptions();
  const { favouriteSpeed: favourite, previousSpeed: previous } = useSettings.getState();
  const next = toggleFavouriteSpeed({ current: mode === 'text' ? speechRate : audioSpeed, favourite, previous, mode });
  if (!next) return announce(t('player.alreadyFavourite'));
  setSpeed(next.speed, next.previous);
  announceSpeed(next.speed);
}
