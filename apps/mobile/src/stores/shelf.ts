import {
  downloadBook,
  fetchDetails,
  listShelf,
  returnBook,
  type ServiceSession,
  type ShelfItem,
} from '@daisy/daisy-online';
import { INCOMING_FOLDER, newId, type OnlineItem, type OnlineService } from '@daisy/library';
import { create } from 'zustand';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { wholePercent } from '@/i18n/quantities';
import { files } from '@/services/storage/files';
import { fetchFile } from '@/services/online/http';
import { announce } from './announcer';
import { getLibrary, refreshBooks } from './books';
import { confirm } from './dialogs';
import { importFiles } from './imports';
import { withService } from './onlineServices';
import { closeIfOpen } from './player';

export interface ShelfRow extends ShelfItem, Pick<OnlineItem, 'author' | 'downloaded'> {
  /** False until the service has said that the book is a loan. */
  returnable: boolean;
}

interface Shelf {
  serviceId: string | null;
  /** Null while they load, and after a failure. */
  rows: ShelfRow[] | null;
  failure?: string;
  download: { contentId: string; title: string; percent: number; cancel(): void } | null;
}

export const useShelf = create<Shelf>(() => ({ serviceId: null, rows: null, download: null }));

let refreshes = 0;

function changeRow(serviceId: string, contentId: string, changes: Partial<ShelfRow>): void {
  const { rows, serviceId: shown } = useShelf.getState();
  if (shown === serviceId)
    useShelf.setState({ rows: rows?.map((row) => (row.contentId === contentId ? { ...row, ...changes } : row)) });
}

/** The list has no authors, and each costs a call, so they are filled in once it is shown. */
async function fillInDetails(
  session: ServiceSession,
  serviceId: string,
  rows: ShelfRow[],
  isStale: () => boolean,
): Promise<void> {
  for (const row of rows) {
    const details = await fetchDetails(session, row.contentId).catch(() => null);
    if (isStale()) return;
    if (details)
      changeRow(serviceId, row.contentId, {
        title: details.title || row.title,
        author: details.author,
        returnable: details.requiresReturn,
      });
  }
  await getLibrary().online.replaceItems(serviceId, useShelf.getState().rows ?? []);
}

/** Resolves with whether the list has been shown. A failure is announced. */
export async function refreshShelf(service: OnlineService): Promise<boolean> {
  const turn = ++refreshes;
  const isStale = () => turn !== refreshes;
  const { online } = getLibrary();
  useShelf.setState(({ serviceId, rows }) => ({
    serviceId: service.id,
    rows: serviceId === service.id ? rows : null,
    failure: undefined,
  }));
  try {
    return await withService(service, async (session) => {
      const items = await listShelf(session);
      const cached = new Map((await online.items(service.id)).map((item) => [item.contentId, item]));
      const rows: ShelfRow[] = [];
      for (const item of items) {
        const { title, author = null } = { ...item, ...cached.get(item.contentId) };
        const downloaded = (await online.copiesOf(service.id, item.contentId)).length > 0;
        rows.push({ ...item, title, author, downloaded, returnable: false });
      }
      if (isStale()) return false;
      useShelf.setState({ rows });
      // The cache only spares a wait, so a failure to write it is not worth a word.
      fillInDetails(session, service.id, rows, isStale).catch(() => {});
      return true;
    });
  } catch (error) {
    if (isStale()) return false;
    useShelf.setState({ rows: null, failure: describeError(error) });
    announce(describeError(error));
    return false;
  }
}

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
  const [job] = await importFiles([{ name, source: 'online', location, online: { serviceId: service.id, contentId } }]);
  await files.remove(folder);
  changeRow(service.id, contentId, { issued: true, downloaded: job?.state === 'done' });
}

export async function askToReturn(service: OnlineService, { contentId, title }: ShelfRow): Promise<void> {
  const library = getLibrary();
  const copies = await library.online.copiesOf(service.id, contentId);
  const losses = copies.map((copy) => t('online.shelf.returnCopy', { title: copy.title, count: copy.bookmarkCount }));
  const agreed = await confirm({
    title: t('online.shelf.returnTitle', { title }),
    message: [t('online.shelf.returnMessage'), ...losses].join(' '),
    action: { label: t('online.shelf.return'), hint: t('online.shelf.returnHint'), destructive: true },
  });
  if (!agreed) return;
  const ids = copies.map(({ id }) => id);
  for (const id of ids) await closeIfOpen(id);
  await library
    .deleteBooksAfter(ids, () => withService(service, (session) => returnBook(session, contentId)))
    .finally(refreshBooks);
  announce(t('online.shelf.returned', { title }));
  await refreshShelf(service);
}
