import type { Heading, Position } from '@daisy/book';
import type { Notice } from '@daisy/playback';
import { AppState } from 'react-native';
import { describeNotice } from '@/i18n/describePlace';
import { announce, attempt, clearAnnouncement, noteSceneChange } from '@/stores/announcer';
import { getPlayer } from '@/stores/engine';
import { currentOptions, usePlayer } from '@/stores/player';
import { useSettings } from '@/stores/settings';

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
  const text = describeNotice(notice, getPlayer().getState());
  // After quick presses only the last landing is worth hearing.
  if (text) announce(text, { interrupt: notice.type === 'landed' && notice.unit !== null });
}

/** Ties the player to the stores and to the app's life. */
export function watchPlayer(): void {
  const player = getPlayer();
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') attempt(player.save());
  });
  player.subscribe((now) => usePlayer.setState({ now }));
  player.onNotice(tell);
  useSettings.subscribe(() => player.configure(currentOptions()));
}
