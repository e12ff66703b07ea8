import { Shelf } from '@daisy-player/daisy-online';
import type { OnlineService } from '@daisy-player/library';
import { t } from '@/i18n';
import { downloader } from '@/services/online/downloader';
import { HTTP } from '@/services/online/http';
import { localLoans } from '@/services/online/localLoans';
import { passwords } from '@/services/online/passwords';
import { APP_VERSION } from '@/services/system/launch';
import { announce, attempt } from '@/stores/announcer';
import { getLibrary, refreshBooks } from '@/stores/books';
import { getPlayer } from '@/stores/engine';
import { loadServices } from '@/stores/onlineServices';
import { useShelves } from '@/stores/shelf';
import { importFiles } from '../imports';
import { leavePlayerOf } from '../navigation';

/** By service id. Each goes on with its work while another is shown. */
const shelves = new Map<string, Shelf>();
let lastUsed: Shelf | undefined;

function createShelf(service: OnlineService): Shelf {
  const { id, url, username, passwordRef } = service;
  return new Shelf({
    account: { url, username, password: () => passwords.get(passwordRef) },
    device: { appVersion: APP_VERSION, http: HTTP },
    downloader,
    loans: localLoans(getLibrary(), service, {
      importFile: (file) => importFiles([file]),
      closeBook(bookId) {
        leavePlayerOf(bookId);
        return getPlayer().close(bookId);
      },
      onBooksChanged: () => attempt(refreshBooks()),
      onStatusChanged: () => attempt(loadServices()),
    }),
    onChange: (view) => useShelves.setState({ [id]: view }),
    onReturned: (title) => announce(t('online.shelf.returned', { title })),
  });
}

export function shelfOf(service: OnlineService): Shelf {
  const shelf = shelves.get(service.id) ?? createShelf(service);
  shelves.set(service.id, shelf);
  // Two accounts on one host share a browser's cookies.
  if (shelf !== lastUsed) shelf.forgetSession();
  return (lastUsed = shelf);
}

export function closeShelf(serviceId: string): void {
  shelves.get(serviceId)?.close();
  shelves.delete(serviceId);
  useShelves.setState({ [serviceId]: undefined });
}
