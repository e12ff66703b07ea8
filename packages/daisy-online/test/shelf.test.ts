import { expect, test } from 'vitest';
import { browse, codeOf, eventually, GIFT, LOAN, visit } from './support';

const statesOf = ({ onChange }, id) =>
  onChange.mock.calls
    .map(([{ rows }]) => rows?.find(({ contentId }) => contentId === id)?.state)
    .filter((state, index, all) => state && state !== all[index - 1]);

async function withCopy() {
  const patron = await browse();
  await patron.shelf.download(LOAN);
  return patron;
}

test('loans come first, short pages lose no book, and authors follow', async () => {
  const { service, shelf, row, count } = await visit();
  service.lender.pageSize = 1;
  service.lender.issued.add(GIFT);
  await shelf.refresh();
  expect(shelf.view.rows.map(({ contentId, state }) => `${contentId} ${state}`)).toEqual([
    'gift onLoan',
    'loan&1 waiting',
    'locked waiting',
  ]);
  await eventually(() => expect(row('locked').author).toBe('Test Books'));
  expect([row(GIFT).canReturn, count('logOn')]).toEqual([false, 1]);
});

test('a row goes one way from waiting to downloaded, and further presses fetch nothing', async () => {
  const patron = await browse();
  const { shelf, loans, count } = patron;
  const importBook = loans.importBook.getMockImplementation();
  loans.importBook.mockImplementation((book) =>
    shelf
      .refresh()
      .then(() => shelf.download(LOAN))
      .then(() => importBook(book)),
  );
  const presses = [shelf.download(LOAN), shelf.download(LOAN), shelf.download(GIFT)];
  expect(await Promise.all(presses.map(codeOf))).toEqual(['none', 'none', 'busy']);
  expect(statesOf(patron, LOAN)).toEqual(['waiting', 'downloading', 'importing', 'downloaded']);
  expect(count('getContentResources')).toBe(1);
});

test.each([
  ['locked', null, 'protected', 'waiting'],
  [LOAN, 'refusedLoan', 'loanRefused', 'waiting'],
  [LOAN, 'lostLoanReply', 'unreachable', 'onLoan'],
])('borrowing %s with failure %s gives %s, and the row is %s', async (id, failure, code, state) => {
  const { service, shelf, row } = await browse();
  service.failure = failure;
  expect(await codeOf(shelf.download(id))).toBe(code);
  expect([state, 'checking']).toContain(row(id).state);
  await eventually(() => expect(row(id).state).toBe(state));
  expect(service.lender.issued.has(id)).toBe(state === 'onLoan');
});

test.each([
  ['getContentMetadata', 'waiting'],
  ['issueContent', 'onLoan'],
])('a cancel during %s ends at once, and the row is then %s', async (operation, state) => {
  const { service, shelf, hold, row } = await browse();
  const holding = hold(operation);
  const downloading = codeOf(shelf.download(LOAN));
  const letGo = await holding;
  shelf.cancelDownload();
  expect([await downloading, row(LOAN).state]).toEqual(['cancelled', 'checking']);
  letGo();
  await eventually(() => expect(row(LOAN).state).toBe(state));
  expect([service.lender.issued.has(LOAN), service.fetches]).toEqual([state === 'onLoan', []]);
});

test('a download can still be cancelled after a refresh has failed', async () => {
  const { service, shelf } = await browse();
  service.onFile = () => 'stalledFile';
  const downloading = codeOf(shelf.download(LOAN));
  await eventually(() => expect(service.fetches).toHaveLength(1));
  service.failure = 'outage';
  await shelf.refresh();
  expect(shelf.view).toMatchObject({ failure: { code: 'serviceError' }, rows: [{ state: 'downloading' }] });
  shelf.cancelDownload();
  expect(await downloading).toBe('cancelled');
});

test('Return is there from the first list of a visit, and a book to keep has none', async () => {
  const { service, shelf, restart, row } = await withCopy();
  await shelf.download(GIFT);
  service.failure = 'failedLookUp';
  await restart().refresh();
  expect([row(LOAN), row(GIFT)]).toMatchObject([{ canReturn: true, author: 'Test Books' }, { canReturn: false }]);
});

test('a loan that was never described can be returned, unless it then turns out to be a gift', async () => {
  const { service, shelf, loans, count } = await visit();
  service.lender.issued.add(LOAN).add(GIFT);
  service.failure = 'failedLookUp';
  await shelf.refresh();
  await shelf.giveBack(LOAN);
  await eventually(() => expect(loans.saveDescriptions).toHaveBeenCalledTimes(2));
  service.failure = null;
  expect(await codeOf(shelf.giveBack(GIFT))).toBe('notALoan');
  expect([[...service.lender.issued], count('returnContent')]).toEqual([[GIFT], 1]);
});

test('an overdue loan is listed as such, and can be returned', async () => {
  const patron = await withCopy();
  const { service, shelf, row, copies, onReturned } = patron;
  service.failure = 'overdue';
  await shelf.refresh();
  expect(row(LOAN)).toMatchObject({ state: 'downloaded', overdue: true });
  await Promise.all([shelf.giveBack(LOAN), shelf.giveBack(LOAN), shelf.refresh()]);
  await eventually(() => expect(statesOf(patron, LOAN).slice(-3)).toEqual(['returning', 'checking', 'waiting']));
  expect([service.lender.issued.size, copies.size, onReturned.mock.calls]).toEqual([0, 0, [['Words on loan']]]);
});

test.each([
  ['internalServerError', 'serviceError'],
  ['invalidParameter', 'returnRefused'],
  ['lostRequest', 'unreachable'],
])('a return that meets %s gives %s, and the copy stays even when the loan ends later', async (fault, code) => {
  const { service, shelf, row, copies } = await withCopy();
  service.onCall = (operation) => (operation === 'returnContent' ? fault : undefined);
  expect(await codeOf(shelf.giveBack(LOAN))).toBe(code);
  await eventually(() => expect(row(LOAN)).toMatchObject({ state: 'downloaded', canReturn: true }));
  service.lender.issued.clear();
  await shelf.refresh();
  expect(copies.has(LOAN)).toBe(true);
});

test('a return whose reply is lost is settled by the next full list, also after a restart', async () => {
  const { service, shelf, restart, row, copies, onReturned } = await withCopy();
  service.onCall = (operation) => (operation === 'returnContent' ? 'lostReply' : 'lostRequest');
  expect(await codeOf(shelf.giveBack(LOAN))).toBe('unreachable');
  await eventually(() => expect(shelf.view.failure).not.toBeNull());

  service.onCall = (_, { id }) => (id === 'expired' ? 'internalServerError' : undefined);
  await restart().refresh();
  expect(row(LOAN).state).toBe('downloaded');

  service.onCall = () => undefined;
  await restart().refresh();
  expect([row(LOAN).state, copies.size, onReturned.mock.calls]).toEqual(['waiting', 0, [['Words on loan']]]);
});

test('a failed return keeps its copy when the list of loans stops short of that book', async () => {
  const { service, shelf, copies } = await browse();
  await shelf.download(LOAN);
  const { lender } = service;
  lender.issued.add(GIFT);
  lender.books.reverse();
  // It sends the first page, whichever is asked for.
  const list = lender.list.bind(lender);
  Object.assign(lender, { pageSize: 1, list: (id, _, ...rest) => list(id, 0, ...rest) });
  service.failure = 'failedReturn';
  expect(await codeOf(shelf.giveBack(LOAN))).toBe('serviceError');
  await shelf.refresh();
  expect([shelf.view.failure, copies.has(LOAN)]).toEqual([null, true]);
});

test('a service that gives an empty reply for overdue loans still has a shelf', async () => {
  const { service, shelf } = await visit();
  const list = service.lender.list.bind(service.lender);
  service.lender.list = (id, ...rest) => (id === 'expired' ? '' : list(id, ...rest));
  await shelf.refresh();
  expect([shelf.view.failure, shelf.view.rows.length]).toEqual([null, 3]);
});

test('a return that was never settled does not take the copy of a later loan', async () => {
  const { service, shelf, row, copies } = await browse();
  service.lender.issued.add(LOAN);
  service.failure = 'lostReturnReply';
  service.onCall = (_, { id }) => (id === 'expired' ? 'internalServerError' : undefined);
  await shelf.refresh();
  expect(await codeOf(shelf.giveBack(LOAN))).toBe('unreachable');
  await eventually(() => expect(row(LOAN).state).toBe('waiting'));
  await shelf.download(LOAN);

  service.onCall = () => undefined;
  service.lender.issued.clear();
  await shelf.refresh();
  expect(copies.has(LOAN)).toBe(true);
});
