import type { LocalLoans } from '@daisy-player/daisy-online';
import { INCOMING_FOLDER, newId, type IncomingFile, type Library, type OnlineService } from '@daisy-player/library';

const borrowerAt = ({ url, username }: OnlineService) => ({ address: url, account: username });

export const loanAt = (service: OnlineService, contentId: string) => ({ ...borrowerAt(service), contentId });

/** What the rest of the app does for a loan. */
interface AppPorts {
  importFile(file: IncomingFile): Promise<unknown>;
  /** Saves the place in a book, and stops it. */
  closeBook(bookId: string): Promise<void>;
  onBooksChanged(): void;
  onStatusChanged(): void;
}

/** The library, as one service's shelf sees it. */
export function localLoans(library: Library, service: OnlineService, app: AppPorts): LocalLoans {
  const { online } = library;
  const serviceId = service.id;
  return {
    descriptions: () => online.items(serviceId),
    saveDescriptions: (descriptions) => online.replaceItems(serviceId, descriptions),
    downloadedIds: () => online.downloadedIds(borrowerAt(service)),
    newFolder: () => `${INCOMING_FOLDER}/${newId()}`,
    async importBook({ contentId, name, path }) {
      const loan = loanAt(service, contentId);
      await app.importFile({ name, source: 'online', location: { path }, online: { serviceId, loan } });
    },
    async removeCopies(contentId, giveBack) {
      const ids = (await online.copiesOf(loanAt(service, contentId))).map(({ id }) => id);
      // A book plays on until it is sure to go.
      const thenClose = async () => {
        await giveBack();
        for (const id of ids) await app.closeBook(id);
      };
      await library.returnBooks(ids, thenClose).finally(app.onBooksChanged);
    },
    sentReturns: () => online.sentReturns(borrowerAt(service)),
    noteReturn: (contentId, state) => online.noteReturn(loanAt(service, contentId), state),
    noteStatus: (status) => online.setStatus(serviceId, status).then(app.onStatusChanged),
  };
}
