import type { LibraryNotice } from '@daisy-player/library';
import { describeLibraryNotice } from '@/i18n/describe';
import { announce, attempt, noteSceneChange } from '@/stores/announcer';
import { getLibrary, refreshBooks } from '@/stores/books';
import { useUpkeep } from '@/stores/upkeep';
import { reopenIfAffected } from './reopening';

const unsaid: string[] = [];

/** Notices that come at once make one message, since the status line and a browser would give only the last. */
function announceTogether(text: string): void {
  if (unsaid.push(text) === 1) void Promise.resolve().then(() => announce(unsaid.splice(0).join(' ')));
}

function onNotice(notice: LibraryNotice): void {
  reopenIfAffected(notice);
  attempt(refreshBooks());
  const text = describeLibraryNotice(notice);
  if (text) announceTogether(text);
}

/** Tells the listener what the library does by itself. */
export function watchUpkeep(): void {
  const { upkeep } = getLibrary();
  // What is said at the start waits for the first screen's focus.
  noteSceneChange();
  upkeep.onNotice(onNotice);
  upkeep.onWork((work) => useUpkeep.setState({ work }));
}
