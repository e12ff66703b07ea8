import { AppState } from 'react-native';
import { attempt } from '@/stores/announcer';
import { getLibrary } from '@/stores/books';
import { getPlayer } from '@/stores/engine';
import { takeIndexIfIdle } from './reopening';

async function writeRecords(): Promise<void> {
  await getPlayer().save();
  await getLibrary().writeRecords();
}

/** Saves the place and writes the books' records at each pause, and when the app leaves the foreground. */
export function saveAtStops(): void {
  AppState.addEventListener('change', (state) => state !== 'active' && attempt(writeRecords()));
  let playing = false;
  getPlayer().subscribe((now) => {
    if (playing && !now?.playing) attempt(writeRecords().then(takeIndexIfIdle));
    playing = now?.playing ?? false;
  });
}
