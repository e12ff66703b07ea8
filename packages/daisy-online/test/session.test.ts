import { expect, test } from 'vitest';
import { browse, codeOf, eventually, GIFT, LOAN, serve, visit } from './support';

test.each([
  ['refusal', 'authFailed'],
  ['timeout', 'unreachable'],
  ['malformed', 'unsupported'],
  ['version2', 'unsupported'],
  ['outage', 'serviceError'],
  ['errorPage', 'serviceError'],
  ['refusedLists', 'listRefused', 'serviceError'],
])('%s gives %s, and the session works again afterwards', async (failure, code, noted = code) => {
  const { service, shelf, status, device } = await visit();
  const { timeout } = device.http;
  if (failure === 'timeout') device.http.timeout = 50;
  service.failure = failure;
  await shelf.refresh();
  expect([shelf.view.failure.code, status(), shelf.view.rows]).toEqual([code, noted, []]);
  service.failure = null;
  device.http.timeout = timeout;
  await shelf.refresh();
  expect([shelf.view.failure, status(), shelf.view.rows.length]).toEqual([null, 'ok', 3]);
});

test('with no saved password nothing is sent, and the password is not called wrong', async () => {
  const { shelf, status, operations } = await visit({ password: async () => null });
  expect([await codeOf(shelf.testLogOn()), status(), operations()]).toEqual(['noPassword', 'noPassword', []]);
});

test('an expired session logs on once more in silence', async () => {
  const { service, shelf, count } = await browse();
  service.expireSessions();
  await shelf.refresh();
  expect([count('logOn'), shelf.view.failure]).toEqual([2, null]);
});

test('all that waits behind a hung logon fails with it', async () => {
  const { shelf, hold, count } = await visit();
  const holding = hold('logOn');
  const waiting = [codeOf(shelf.testLogOn()), shelf.refresh(), shelf.refresh(), shelf.refresh()];
  (await holding)('lostRequest');
  await Promise.all(waiting);
  expect([count('logOn'), shelf.view.failure.code]).toEqual([1, 'unreachable']);
});

test('no look-up or logon comes between the calls of a borrow', async () => {
  const { service, shelf, flawsIn, operations } = await visit();
  service.onCall = (operation, { contentID }) =>
    operation === 'getContentMetadata' && contentID === LOAN ? 'internalServerError' : undefined;
  await shelf.refresh();
  await shelf.download(GIFT);
  expect(flawsIn(GIFT)).toEqual([]);
  expect(operations().join()).toContain('getContentMetadata,issueContent,getContentResources');
});

test("a redirect within the service's origin is followed", async () => {
  const { service, shelf, flawsIn } = await visit();
  service.failure = 'redirect';
  await shelf.refresh();
  await shelf.download(GIFT);
  expect(flawsIn(GIFT)).toEqual([]);
});

test('a logon is not sent on to another origin, nor round in circles', async () => {
  let requests = 0;
  let location = await serve((_, response) => response.end(String(++requests)));
  const url = await serve((_, response) => response.writeHead(307, { Location: location }).end());
  const { shelf } = await visit({ url });
  expect([await codeOf(shelf.testLogOn()), requests]).toEqual(['moved', 0]);
  location = '/again';
  expect(await codeOf(shelf.testLogOn())).toBe('unsupported');
});

test('a closed shelf sends no password that was saved after it', async () => {
  const { promise, resolve } = Promise.withResolvers();
  let asked = false;
  const { shelf, operations } = await visit({ password: () => ((asked = true), promise) });
  const testing = codeOf(shelf.testLogOn());
  await eventually(() => expect(asked).toBe(true));
  shelf.close();
  resolve('for another library');
  expect([await testing, operations()]).toEqual(['cancelled', []]);
});
