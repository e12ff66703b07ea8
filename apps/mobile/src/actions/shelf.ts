import { downloadBook, returnBook } from '@daisy-player/daisy-online';
import { INCOMING_FOLDER, newId, type OnlineService } from '@daisy-player/library';
import { t } from '@/i18n';
import { wholePercent } from '@/i18n/quantities';
import { fetchFile } from '@/services/online/http';
import { files } from '@/services/storage/files';
import { announce } from '@/stores/announcer';
import { getLibrary, refreshBooks } from '@/stores/books';
import { confirm } from '@/stores/dialogs';
import { getPlayer } from '@/stores/engine';
import { withService } from '@/stores/onlineServices';
import { changeRow, refreshShelf, useShelf, type ShelfRow } from '@/stores/shelf';
import { importFiles } from './imports';

export async function downloadRow(service: OnlineService, row: ShelfRow): Promise<void> {
  if (useShelf.getState().download) return announce(t('online.shelf.busy'));
  const { contentId, title } = row;
  const controller = new AbortController();
  const folder = `${INCOMING_FOLDER}/${newId()}`;
  const onProgress = (fraction: number) => {
    const percent = wholePercent(100 * fraction);
    if (percent === useShelf.getState().download?.percent) return;
    useShelf.setState({ download: { contentId, title, percent, cancel: () => controller.abort() } });
  };
  onProgress(0);
  announce(t('online.shelf.started', { title }));

  const downloader = { fetchFile, freeBytes: files.freeBytes, remove: files.remove };
  const names = await withService(service, (session) =>
    downloadBook(session, downloader, { item: row, folder, signal: controller.signal, onProgress }),
  ).finally(() => useShelf.setState({ download: null }));

  // A service may deliver one ZIP or audio file in place of a book's own files.
  const lone = names.length === 1 ? names[0] : undefined;
  const location = { path: lone ? `${folder}/${lone}` : folder };
  const name = title + (/\.\w+$/.exec(lone ?? '')?.[0] ?? '');
  const [job] = await importFiles([
    {
      name,
      source: 'online',
      location,
      online: { serviceId: service.id, loan: { address: service.url, account: service.username, contentId } },
    },
  ]);
  await files.remove(folder);
  changeRow(service.id, contentId, { issued: true, downloaded: job?.state === 'done' });
}

export async function askToReturn(service: OnlineService, { contentId, title }: ShelfRow): Promise<void> {
  const library = getLibrary();
  const copies = await library.online.copiesOf({ address: service.url, account: service.username, contentId });
  const losses = copies.map((copy) => t('online.shelf.returnCopy', { title: copy.title, count: copy.bookmarkCount }));
  const agreed = await confirm({
    title: t('online.shelf.returnTitle', { title }),
    message: [t('online.shelf.returnMessage'), ...losses].join(' '),
    action: { label: t('online.shelf.return'), hint: t('online.shelf.returnHint'), destructive: true },
  });
  if (!agreed) return;
  const ids = copies.map(({ id }) => id);
  for (const id of ids) await getPlayer().close(id);
  await library
    .returnBooks(ids, () => withService(service, (session) => returnBook(session, contentId)))
    .finally(refreshBooks);
  announce(t('online.shelf.returned', { title }));
  await refreshShelf(service);
}
