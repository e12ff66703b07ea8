import { axisOf, type Heading, type Position } from '@daisy-player/book';
import type { Notice, PlayerState } from '@daisy-player/playback';
import { describeNotice } from '@/i18n/describeNotice';
import { describeOpening } from '@/i18n/describePlace';
import {
  announce,
  attempt,
  clearAnnouncement,
  expireAnnouncement,
  noteSceneChange,
  outdateAnnouncement,
} from '@/stores/announcer';
import { getPlayer } from '@/stores/engine';
import { currentOptions, openInPlayer, usePlayer } from '@/stores/player';
import { useSettings } from '@/stores/settings';
import { returnFromList, type ListScreen } from './navigation';
import { endVolume } from './volumes';

/** For a row of a list that the Player opened. */
export function jumpAndReturn(row: Position | Heading, navigation: ListScreen): void {
  returnFromList(navigation, () => attempt(getPlayer().jumpTo(row)));
}

export function togglePlaying(): void {
  const player = getPlayer();
  if (!player.getState()?.playing) clearAnnouncement();
  player.toggle();
}

/** A message may hold only the start of a long heading. */
const TELLTALE_LENGTH = 40;

/** Whether a message would put the sentence on the screen a second time. */
const repeats = (text: string, sentence: string | null) =>
  Boolean(sentence && text.includes(sentence.slice(0, TELLTALE_LENGTH)));

function tell(notice: Notice): void {
  const now = getPlayer().getState();
  if (now && notice.type === 'end-of-volume') attempt(endVolume(now, notice.playsOn));
  const text = describeNotice(notice, now);
  // After quick presses only the last landing is worth hearing.
  const interrupt = notice.type === 'landed' && notice.unit !== null;
  if (text) announce(text, { interrupt, unseen: notice.type === 'landed' && repeats(text, notice.at.sentence) });
}

/** More than playing covers between two changes of state. */
const STEP = { bookMs: 5000, bookChar: 700 };

/** Takes a message off the status line when what it said of the book may no longer be true. */
function checkStatusLine(before: PlayerState | null, now: PlayerState | null): void {
  if (!before || !now) return;
  const axis = axisOf(now.mode);
  const moved = now.position[axis] - before.position[axis];
  const timerEnded = before.sleepTimer !== null && now.sleepTimer === null;
  if ((now.playing && !before.playing) || timerEnded || moved < 0 || moved > STEP[axis]) outdateAnnouncement();
  else if (now.playing) expireAnnouncement();
}

/** Says where a book that has just been opened stands. */
export async function openAndAnnounce(bookId: string): Promise<void> {
  const opened = await openInPlayer(bookId);
  const now = getPlayer().getState();
  if (!opened || !now || now.playing) return;
  noteSceneChange();
  const text = describeOpening(now);
  announce(text, { unseen: repeats(text, now.sentence) });
}

/** Ties the player to the stores. */
export function watchPlayer(): void {
  const player = getPlayer();
  player.subscribe((now) => {
    checkStatusLine(usePlayer.getState().now, now);
    usePlayer.setState({ now });
  });
  player.onNotice(tell);
  useSettings.subscribe(() => player.configure(currentOptions()));
}
