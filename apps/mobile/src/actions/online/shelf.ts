import type { ShelfRow } from '@daisy-player/daisy-online';
import type { OnlineService } from '@daisy-player/library';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { loanAt } from '@/services/online/localLoans';
import { announce } from '@/stores/announcer';
import { getLibrary } from '@/stores/books';
import { confirm, pauseTouches } from '@/stores/dialogs';
import { shelfOf } from './shelves';

/** A refresh that takes longer than this says what it waits for. */
const QUIET_MS = 1500;

let refreshes = 0;

/** Only the last one speaks. `asked` is for a press of Refresh, which also says how many books there are. */
export async function refreshShelf(service: OnlineService, { asked = false } = {}): Promise<void> {
  const shelf = shelfOf(service);
  const turn = ++refreshes;
  const say = (words: string) => turn === refreshes && announce(words);
  const slow = setTimeout(() => say(t('online.shelf.slow', { name: service.name })), QUIET_MS);
  await shelf.refresh();
  clearTimeout(slow);
  const { failure, rows } = shelf.view;
  if (failure) say(describeError(failure));
  else if (asked) say(t('online.shelf.count', { count: rows?.length ?? 0 }));
}

/** For when the listener leaves the shelf. */
export function silenceRefresh(): void {
  refreshes += 1;
}

export async function downloadRow(service: OnlineService, { contentId, title }: ShelfRow): Promise<void> {
  await shelfOf(service).download(contentId, () => announce(t('online.shelf.started', { title })));
}

export function cancelDownload(service: OnlineService): void {
  pauseTouches();
  shelfOf(service).cancelDownload();
}

export function copiesOf(service: OnlineService, { contentId }: ShelfRow) {
  return getLibrary().online.copiesOf(loanAt(service, contentId));
}

export async function askToReturn(service: OnlineService, row: ShelfRow): Promise<void> {
  const { contentId, title } = row;
  const copies = await copiesOf(service, row);
  const losses = copies.map((copy) => t('online.shelf.returnCopy', { title: copy.title, count: copy.bookmarkCount }));
  const agreed = await confirm({
    title: t('online.shelf.returnTitle', { title }),
    message: [t('online.shelf.returnMessage'), ...losses].join(' '),
    action: { label: t('online.shelf.return'), hint: t('online.shelf.returnHint'), destructive: true },
  });
  if (agreed) await shelfOf(service).giveBack(contentId, () => announce(t('online.shelf.returnStarted', { title })));
}
