import { startOf } from '@daisy-player/book';
import type { PlayerState } from '@daisy-player/playback';
import { t } from '@/i18n';
import { announce } from '@/stores/announcer';
import { getLibrary, refreshBooks } from '@/stores/books';
import { getPlayer } from '@/stores/engine';
import { changeBookSettings, openInPlayer, selectBookSettings, usePlayer } from '@/stores/player';
import { showPlayerOf } from './navigation';

/** Says that a volume has ended. With `playsOn`, the next one starts from its beginning if the library has it. */
export async function endVolume({ book, mode }: PlayerState, playsOn: boolean): Promise<void> {
  if (!book.volume) return;
  const player = getPlayer();
  const { number } = book.volume;
  const next = await getLibrary().findVolume(book.id, number + 1);
  announce(t(next ? 'book.volume.ended' : 'book.volume.endedAlone', { number, next: number + 1 }));
  if (!next || !playsOn || player.getState()?.book.id !== book.id) return;

  const { audioSpeed, heldSpeed, voiceId } = selectBookSettings(usePlayer.getState());
  await openInPlayer(next.id);
  const opened = player.getState()?.book;
  if (opened?.id !== next.id) return;
  showPlayerOf(next.id);
  changeBookSettings({ audioSpeed, heldSpeed, voiceId: selectBookSettings(usePlayer.getState()).voiceId ?? voiceId });
  // Given together, so that no sound comes from the volume's earlier place. The jump makes that a recent place.
  await Promise.all([player.setMode(mode), player.jumpTo(startOf(opened)), player.play()]);
  await refreshBooks();
}
