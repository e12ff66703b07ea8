import type { LibraryNotice } from '@daisy-player/library';
import { navigationHandle } from '@/navigation/handle';
import { attempt } from '@/stores/announcer';
import { getPlayer } from '@/stores/engine';
import { openInPlayer } from '@/stores/player';
import { showPlayerOf } from './navigation';

/** The books that were in use when a better index became ready for them. */
const outdated = new Set<string>();

/** Gives the player the book's present index. Screens that list its old positions are left. */
async function reopen(): Promise<void> {
  const player = getPlayer();
  const was = player.getState();
  if (!was) return;
  const { id } = was.book;
  await player.close(id, { reopens: true });
  showPlayerOf(id);
  await openInPlayer(id);
  if (was.playing) player.play();
}

/** A better index is not worth a break in the sound, so it waits until the book is paused behind the Library. */
export function takeIndexIfIdle(): void {
  const now = getPlayer().getState();
  const inLibrary = navigationHandle.isReady() && navigationHandle.getCurrentRoute()?.name === 'Library';
  if (now && !now.playing && !now.sleepTimer && inLibrary && outdated.delete(now.book.id)) attempt(reopen());
}

export function reopenIfAffected(notice: LibraryNotice): void {
  const openId = getPlayer().getState()?.book.id;
  if (notice.type === 'index-ready') outdated.add(notice.bookId);
  if (notice.type === 'indexes-lost' || (notice.type === 'replaced' && notice.bookId === openId)) attempt(reopen());
  takeIndexIfIdle();
}
