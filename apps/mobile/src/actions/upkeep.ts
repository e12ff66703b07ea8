import type { LibraryNotice } from '@daisy-player/library';
import { AppState } from 'react-native';
import { describeLibraryNotice } from '@/i18n/describe';
import { navigationHandle } from '@/navigation/handle';
import { announce, attempt, noteSceneChange } from '@/stores/announcer';
import { getLibrary, refreshBooks } from '@/stores/books';
import { getPlayer } from '@/stores/engine';
import { openInPlayer } from '@/stores/player';
import { useUpkeep } from '@/stores/upkeep';
import { showPlayerOf } from './navigation';

/** The books that were in use when a better index became ready for them. */
const outdated = new Set<string>();

/** Gives the player the book's present index. Screens that list its old positions are left. */
async function reopen(): Promise<void> {
  const player = getPlayer();
  const was = player.getState();
  if (!was) return;
  const { id } = was.book;
  await player.close(id);
  showPlayerOf(id);
  await openInPlayer(id);
  if (was.sleepTimer) player.setSleepTimer(Math.max(0, was.sleepTimer.endsAt - Date.now()) / 60_000);
  if (was.playing) player.play();
}

/** A better index is not worth a break in the sound, so it waits until the book is paused behind the Library. */
export function takeIndexIfIdle(): void {
  const now = getPlayer().getState();
  const inLibrary = navigationHandle.isReady() && navigationHandle.getCurrentRoute()?.name === 'Library';
  if (now && !now.playing && !now.sleepTimer && inLibrary && outdated.delete(now.book.id)) attempt(reopen());
}

const unsaid: string[] = [];

/** Notices that come at once make one message, since the status line and a browser would give only the last. */
function announceTogether(text: string): void {
  if (unsaid.push(text) === 1) void Promise.resolve().then(() => announce(unsaid.splice(0).join(' ')));
}

function onNotice(notice: LibraryNotice): void {
  const openId = getPlayer().getState()?.book.id;
  if (notice.type === 'index-ready') outdated.add(notice.bookId);
  if (notice.type === 'indexes-lost' || (notice.type === 'replaced' && notice.bookId === openId)) attempt(reopen());
  takeIndexIfIdle();
  attempt(refreshBooks());
  const text = describeLibraryNotice(notice);
  if (text) announceTogether(text);
}

async function writeRecords(): Promise<void> {
  await getPlayer().save();
  await getLibrary().writeRecords();
}

/** Tells the listener what the library does by itself, and tells the library when a place is worth recording. */
export function watchUpkeep(): void {
  const { upkeep } = getLibrary();
  // What is said at the start waits for the first screen's focus.
  noteSceneChange();
  upkeep.onNotice(onNotice);
  upkeep.onWork((work) => useUpkeep.setState({ work }));
  AppState.addEventListener('change', (state) => state !== 'active' && attempt(writeRecords()));
  let playing = false;
  getPlayer().subscribe((now) => {
    if (playing && !now?.playing) attempt(writeRecords().then(takeIndexIfIdle));
    playing = now?.playing ?? false;
  });
}
