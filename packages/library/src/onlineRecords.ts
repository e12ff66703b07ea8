import type { OnlineItem, OnlineRecords, OnlineService } from './api';
import { detailsOf, selectBooks } from './bookRows';
import type { Run } from './context';
import { insertion, update, upsertion, type SqlValue, type Statement } from './store';

export function createOnlineRecords(run: Run): OnlineRecords {
  const select = <Row>(sql: string, ...values: SqlValue[]) => run(({ store }) => store.all<Row>(sql, ...values));
  const write = (statements: Statement[]) => run(({ store }) => store.writeTogether(statements));
  const changeServices = (statement: Statement) =>
    run(async ({ store, records }) => {
      await store.write(...statement);
      await records.writeServices();
    });

  return {
    services: () => select<OnlineService>('SELECT * FROM onlineServices ORDER BY rowid'),
    saveService: ({ id, name, url, username, passwordRef, lastStatus, lastCheckedAt }) =>
      changeServices(upsertion('onlineServices', { id, name, url, username, passwordRef, lastStatus, lastCheckedAt })),
    setStatus: (id, lastStatus) => write([update('onlineServices', id, { lastStatus, lastCheckedAt: Date.now() })]),
    removeService: (id) => changeServices(['DELETE FROM onlineServices WHERE id = ?', id]),
    items: (serviceId) => select<OnlineItem>('SELECT * FROM onlineItems WHERE serviceId = ? ORDER BY rowid', serviceId),
    replaceItems: (serviceId, items) =>
      write([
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
      return new Set((await select<{ id: string }>(sql, serviceId)).map(({ id }) => id));
    },
    copiesOf: (serviceId, contentId) =>
      run(async ({ store, ports }) => {
        const books = await selectBooks(
          store,
          'WHERE onlineServiceId = ? AND onlineContentId = ?',
          serviceId,
          contentId,
        );
        return Promise.all(books.map((book) => detailsOf(store, ports.files, book)));
      }),
  };
}
