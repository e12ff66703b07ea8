import type { Heading, Position } from '@daisy-player/book';
import type { Notice } from '@daisy-player/playback';
import { describeNotice } from '@/i18n/describePlace';
import { announce, attempt, clearAnnouncement, noteSceneChange } from '@/stores/announcer';
import { getPlayer } from '@/stores/engine';
import { currentOptions, usePlayer } from '@/stores/player';
import { useSettings } from '@/stores/settings';
import { endVolume } from './volumes';

/** For a row of a list that the Player opened. */
export function jumpAndReturn(row: Position | Heading, navigation: { goBack(): void }): void {
  noteSceneChange();
  navigation.goBack();
  attempt(getPlayer().jumpTo(row));
}

export function togglePlaying(): void {
  const player = getPlayer();
  if (!player.getState()?.playing) clearAnnouncement();
  player.toggle();
}

function tell(notice: Notice): void {
  const now = getPlayer().getState();
  if (now && notice.type === 'end-of-volume') attempt(endVolume(now, notice.playsOn));
  const text = describeNotice(notice, now);
  // After quick presses only the last landing is worth hearing.
  if (text) announce(text, { interrupt: notice.type === 'landed' && notice.unit !== null });
}

/** Ties the player to the stores. */
export function watchPlayer(): void {
  const player = getPlayer();
  player.subscribe((now) => usePlayer.setState({ now }));
  player.onNotice(tell);
  useSettings.subscribe(() => player.configure(currentOptions()));
}
