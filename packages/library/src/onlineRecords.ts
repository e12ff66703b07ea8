import type { BookDetails, OnlineItem, OnlineRecords, OnlineService } from './api';
import { selectBooks, type StoredBook } from './bookRows';
import { insertion, update, upsertion, type Store } from './store';

export function createOnlineRecords(
  store: Store,
  detailsOf: (book: StoredBook) => Promise<BookDetails>,
): OnlineRecords {
  return {
    services: () => store.all<OnlineService>('SELECT * FROM onlineServices ORDER BY rowid'),
    async saveService({ id, name, url, username, passwordRef, lastStatus, lastCheckedAt }) {
      await store.write(
        ...upsertion('onlineServices', { id, name, url, username, passwordRef, lastStatus, lastCheckedAt }),
      );
    },
    async setStatus(id, lastStatus) {
      await store.write(...update('onlineServices', id, { lastStatus, lastCheckedAt: Date.now() }));
    },
    async removeService(id) {
      await store.write('DELETE FROM onlineServices WHERE id = ?', id);
    },
    items: (serviceId) =>
      store.all<OnlineItem>('SELECT * FROM onlineItems WHERE serviceId = ? ORDER BY rowid', serviceId),
    replaceItems: (serviceId, items) =>
      store.writeTogether([
        ['DELETE FROM onlineItems WHERE serviceId = ?', serviceId],
        ...items.map(({ contentId, title, author }) =>
          insertion(
            'onlineItems',
            { serviceId, contentId, title, author, fetchedAt: Date.now() },
            'ON CONFLICT DO NOTHING',
          ),
        ),
      ]),
    async downloadedIds(serviceId) {
      const sql = 'SELECT onlineContentId AS id FROM books WHERE onlineServiceId = ?';
      return new Set((await store.all<{ id: string }>(sql, serviceId)).map(({ id }) => id));
    },
    async copiesOf(serviceId, contentId) {
      const books = await selectBooks(store, 'WHERE onlineServiceId = ? AND onlineContentId = ?', serviceId, contentId);
      return Promise.all(books.map(detailsOf));
    },
  };
}
