import { silentMp3 } from '../tools/documents';
import { PATRON } from '../tools/fake-library/protocol';
import { startFakeLibrary } from '../tools/fake-library/server';
import { test as base, expect } from './support/app';

const test = base.extend({
  service: async ({ app }, provide) => {
    const service = await startFakeLibrary();
    app.origins.push(new URL(service.url).origin);
    await provide(service);
    service.stop();
  },
});

async function fillIn(app, fields) {
  for (const [label, value] of Object.entries(fields)) await app.page.getByLabel(label, { exact: true }).fill(value);
}

async function addService(app, { url }, password = PATRON.password) {
  await app.press('Switch to DAISY Online', 'Add service');
  await fillIn(app, { Name: 'Town library', 'Service URL': url, Username: PATRON.username, Password: password });
  await app.press('Save');
}

test('check 12: offline, the shelf says so and the local library is one button away', async ({ app, service }) => {
  await app.importBooks('text.zip');
  await addService(app, service);
  await app.hears('Connected');
  await app.press('Switch to local library');
  await app.context.setOffline(true);
  await app.press('Switch to DAISY Online');
  await app.hears('No connection; local books remain available');
  await app.expectAccessible();
  await app.press('Switch to local library');
  await app.open('Words');
});

test('a patron adds a service, downloads a book, plays it and returns it', async ({ app, service }, testInfo) => {
  await addService(app, service);
  await expect(app.button('Words on loan')).toHaveAccessibleName('Words on loan, Test Books, Waiting for you');
  await app.press('Under lock');
  await app.hears('This book is protected and cannot be played');

  service.failure = 'expiry';
  await app.press('Words on loan');
  await app.hears('1 added');
  await app.press('Silence to keep');
  await expect(app.button('Silence to keep')).toHaveAccessibleName(/Downloaded$/);
  await expect(app.button('Actions for Silence to keep')).toBeHidden();
  await app.expectAccessible();
  await app.page.screenshot({ path: testInfo.outputPath('shelf.png') });

  await app.open('Words on loan');
  await app.listen(600);
  await app.press('Bookmark');
  await app.back();

  service.failure = 'failedReturn';
  await app.press('Actions for Words on loan', 'Return');
  await expect(app.page.getByRole('dialog')).toContainText(
    'Your copy, Words on loan, is deleted. Your place and 1 bookmark are kept in case you borrow it again.',
  );
  await app.press('Return');
  await app.hears('The service has a problem. Try again later.');
  service.failure = null;
  await app.press('Actions for Words on loan', 'Return');
  await expect(app.page.getByRole('dialog')).toContainText('1 bookmark');
  await app.press('Return');
  await app.hears('Returned Words on loan');
  expect([...service.lender.issued]).toEqual(['gift']);

  await app.press('Switch to local library');
  await expect(app.button('Silence to keep')).toHaveAccessibleName(/DAISY audio and text/);
  await expect(app.button('Words on loan')).toBeHidden();
});

for (const textScale of [1, 2]) {
  test.describe(`with text ${textScale} times the size`, () => {
    test.use({ device: { textScale } });

    test('double taps download a book once, over a connection that breaks', async ({ app, service }, testInfo) => {
      service.lender.books[1].files.set('long.mp3', silentMp3(15 * 60_000));
      await addService(app, service);
      await app.hears('Connected');
      service.onFile = (name) => (name === 'long.mp3' ? 'stalledFile' : undefined);
      await app.button('Silence to keep').dblclick({ delay: 60 });
      await expect.poll(() => service.fetches.at(-1)?.name).toBe('long.mp3');
      await app.button('Cancel download').scrollIntoViewIfNeeded();
      await app.expectAccessible();
      await app.page.screenshot({ path: testInfo.outputPath('downloading.png') });
      await app.button('Cancel download').dblclick({ delay: 60 });
      await app.hears('Download cancelled');
      await expect(app.button('Silence to keep')).toHaveAccessibleName(/Not downloaded$/);

      const faults = [undefined, 'brokenFile', 'shortFile', 'loginPage'];
      service.onFile = (name) => (name === 'long.mp3' ? faults.shift() : undefined);
      await app.button('Silence to keep').dblclick({ delay: 60 });
      await app.hears('1 added');
      expect(service.calls.filter(({ body }) => /issueContent.*(loan|locked)/.test(body))).toEqual([]);
      expect((await app.announced()).filter((words) => /added|protected/.test(words))).toEqual(['1 added']);

      service.failure = 'refusal';
      service.expireSessions();
      await app.button('Refresh').dblclick();
      await app.hears('Wrong username or password');
      await app.button('Edit service').scrollIntoViewIfNeeded();
      await app.page.screenshot({ path: testInfo.outputPath('refused.png') });
      await app.press('Edit service');
      await expect(app.page.getByLabel('Username', { exact: true })).toHaveValue(PATRON.username);
    });
  });
}

test('the form says what is wrong, keeps what was typed, and stores no password', async ({
  app,
  service,
}, testInfo) => {
  await addService(app, service, 'wrong');
  await app.hears(/^Saved, but not connected. Wrong username or password/);
  await fillIn(app, { 'Service URL': 'http://library.invalid/service', Name: ' ' });
  await app.press('Save');
  await expect(app.page.getByRole('alert')).toHaveText(['Type a name', /must start with https/]);
  await app.expectAccessible();
  await app.page.screenshot({ path: testInfo.outputPath('form.png') });
  await app.back();
  await expect(app.page.getByRole('dialog')).toContainText('Discard your changes?');
  await app.press('Cancel');

  await fillIn(app, { 'Service URL': service.url, Name: 'Town library', Password: PATRON.password });
  await app.press('Save');
  await app.hears('Connected');
  await app.press('Settings', 'Online Services');
  await expect(app.page.getByText(/preliminary and covers protocol version 1.0 only/)).toBeVisible();
  await expect(app.button('Town library')).toHaveAccessibleName('Town library, Connected');
  await app.expectAccessible();
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('shut');
  await app.press('Actions for Town library', 'Delete', 'Delete');
  await app.hears('Deleted Town library');
});
