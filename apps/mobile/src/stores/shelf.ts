import { fetchDetails, listShelf, type ServiceSession, type ShelfItem } from '@daisy-player/daisy-online';
import type { OnlineItem, OnlineService } from '@daisy-player/library';
import { reporting } from '@daisy-player/support';
import { announceFailure } from './announcer';
import { getLibrary } from './books';
import { create } from './create';
import { withService } from './onlineServices';

export interface ShelfRow extends ShelfItem, Pick<OnlineItem, 'author'> {
  /** Whether the library holds a copy. */
  downloaded: boolean;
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

export function changeRow(serviceId: string, contentId: string, changes: Partial<ShelfRow>): void {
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
    const details = await fetchDetails(session, row.contentId).catch(reporting('Fetching a loan’s details', null));
    if (isStale()) return;
    if (details)
      changeRow(serviceId, row.contentId, {
        title: details.title || row.title,
        author: details.author,
        returnable: details.requiresReturn,
      });
  }
  await getLibrary().online.replaceItems(
    serviceId,
    (useShelf.getState().rows ?? []).map((row) => ({ ...row, requiresReturn: row.returnable || null })),
  );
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
      const copied = await online.downloadedIds({ address: service.url, account: service.username });
      const rows = items.map((item): ShelfRow => {
        const { title, author = null } = { ...item, ...cached.get(item.contentId) };
        return { ...item, title, author, downloaded: copied.has(item.contentId), returnable: false };
      });
      if (isStale()) return false;
      useShelf.setState({ rows });
      // The cache only spares a wait, so a failure to write it is not worth a word.
      fillInDetails(session, service.id, rows, isStale).catch(reporting('Caching the shelf'));
      return true;
    });
  } catch (error) {
    if (isStale()) return false;
    useShelf.setState({ rows: null, failure: announceFailure(error) });
    return false;
  }
}
