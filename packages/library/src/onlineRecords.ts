import type { Borrower, OnlineItem, OnlineRecords, OnlineService } from './api';
import { detailsOf, filesAreGone, selectBooks } from './bookRows';
import type { Context, Run } from './context';
import { insertion, update, upsertion, type SqlValue, type Statement } from './store';

/** An address or account that is typed again may differ in case, or by a last slash. */
const isBorrower = (address: string, account: string) =>
  `lower(rtrim(${address}, '/')) = lower(rtrim(?, '/')) AND lower(${account}) = lower(?)`;

const OWN_RETURNS = `sentReturns WHERE ${isBorrower('address', 'account')}`;

const DROP_OTHERS_ITEMS = `
  DELETE FROM onlineItems WHERE serviceId IN (SELECT id FROM onlineServices WHERE id = ? AND (url != ? OR username != ?))`;

async function borrowedBooks({ store, hidden }: Context, { address, account }: Borrower) {
  const clause = `WHERE ${isBorrower("loan ->> 'address'", "loan ->> 'account'")}`;
  return (await selectBooks(store, clause, address, account)).filter(({ id }) => !hidden.has(id));
}

export function createOnlineRecords(run: Run): OnlineRecords {
  const select = <Row>(sql: string, ...values: SqlValue[]) => run(({ store }) => store.all<Row>(sql, ...values));
  const write = (statements: Statement[]) => run(({ store }) => store.writeTogether(statements));
  const changeServices = (...statements: Statement[]) =>
    run(async ({ store, records }) => {
      await store.writeTogether(statements);
      await records.writeServices();
    });

  return {
    services: () => select<OnlineService>('SELECT * FROM onlineServices ORDER BY rowid'),
    saveService: ({ id, name, url, username, passwordRef, lastStatus, lastCheckedAt }) =>
      changeServices(
        [DROP_OTHERS_ITEMS, id, url, username],
        upsertion('onlineServices', { id, name, url, username, passwordRef, lastStatus, lastCheckedAt }),
      ),
    setStatus: (id, lastStatus) => write([update('onlineServices', id, { lastStatus, lastCheckedAt: Date.now() })]),
    removeService: (id) => changeServices(['DELETE FROM onlineServices WHERE id = ?', id]),
    async items(serviceId) {
      const rows = await select<OnlineItem>('SELECT * FROM onlineItems WHERE serviceId = ? ORDER BY rowid', serviceId);
      return rows.map((row) => ({
        ...row,
        requiresReturn: row.requiresReturn === null ? null : Boolean(row.requiresReturn),
      }));
    },
    replaceItems: (serviceId, items) =>
      write([
        ['DELETE FROM onlineItems WHERE serviceId = ?', serviceId],
        ...items.map(({ contentId, title, author, requiresReturn: flag }) => {
          const row = { serviceId, contentId, title, author, requiresReturn: flag === null ? null : Number(flag) };
          return insertion('onlineItems', { ...row, fetchedAt: Date.now() }, 'ON CONFLICT DO NOTHING');
        }),
      ]),
    downloadedIds: (borrower) =>
      run(async (context) => {
        const ids = new Set<string>();
        for (const book of await borrowedBooks(context, borrower))
          if (book.loan && !(await filesAreGone(context.ports.files, book))) ids.add(book.loan.contentId);
        return ids;
      }),
    copiesOf: (loan) =>
      run(async (context) => {
        const books = (await borrowedBooks(context, loan)).filter((book) => book.loan?.contentId === loan.contentId);
        return Promise.all(books.map((book) => detailsOf(context.store, context.ports.files, book)));
      }),
    async sentReturns({ address, account }) {
      const rows = await select<{ contentId: string }>(`SELECT contentId FROM ${OWN_RETURNS}`, address, account);
      return new Set(rows.map(({ contentId }) => contentId));
    },
    noteReturn: ({ address, account, contentId }, state) =>
      write([
        state === 'sent'
          ? insertion('sentReturns', { address, account, contentId }, 'ON CONFLICT DO NOTHING')
          : [`DELETE FROM ${OWN_RETURNS} AND contentId = ?`, address, account, contentId],
      ]),
  };
}
