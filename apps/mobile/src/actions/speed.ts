import { toggleFavouriteSpeed } from '@daisy-player/playback';
import { t } from '@/i18n';
import { describeSpeed } from '@/i18n/quantities';
import { announce } from '@/stores/announcer';
import { changeBookSettings, currentOptions, selectBookSettings, usePlayer } from '@/stores/player';
import { changeSettings, useSettings } from '@/stores/settings';

// The Speed control sets the book's audio speed or, in text mode, the speech rate.

/** A speed that the listener sets leaves nothing to go back to. */
export function setSpeed(speed: number): void {
  if (usePlayer.getState().now?.mode === 'text') changeSettings({ speechRate: speed, previousSpeed: speed });
  else changeBookSettings({ audioSpeed: speed, heldSpeed: null });
}

export function announceSpeed(speed: number): void {
  announce(t('player.speedNow', { speed: describeSpeed(speed).spoken }));
}

/** In audio the favourite lies over the book's own speed, so a book that follows the default still does afterwards. */
export function toggleFavourite(): void {
  const mode = usePlayer.getState().now?.mode ?? 'audio';
  const { favouriteSpeed: favourite, previousSpeed, speechRate, defaultAudioSpeed } = useSettings.getState();
  const ownSpeed = selectBookSettings(usePlayer.getState()).audioSpeed ?? defaultAudioSpeed;
  const [current, previous] = mode === 'text' ? [speechRate, previousSpeed] : [currentOptions().audioSpeed, ownSpeed];
  const next = toggleFavouriteSpeed({ current, favourite, previous, mode });
  if (!next) return announce(t('player.alreadyFavourite'));
  if (mode === 'text') changeSettings({ speechRate: next.speed, previousSpeed: next.previous });
  else changeBookSettings({ heldSpeed: next.speed === ownSpeed ? null : next.speed });
  announceSpeed(next.speed);
}
