import { randomBytes } from 'node:crypto';
import { copyFileSync, writeFileSync } from 'node:fs';
import { zipFiles } from '../tools/daisy/zip';
import { epubFiles } from '../tools/documents';
import { expect, test } from './support/app';
import { bookFile } from './support/books';

/** The files in the app's storage, less the database. */
const storedPaths = (app) =>
  app.page.evaluate(async () => {
    const under = async (folder, prefix) => {
      const paths = [];
      for await (const [name, entry] of folder)
        paths.push(...(entry.kind === 'file' ? [prefix + name] : await under(entry, `${prefix}${name}/`)));
      return paths;
    };
    return (await under(await navigator.storage.getDirectory(), '')).filter((path) => !path.includes('sqlite'));
  });

async function centreOf(locator) {
  await locator.waitFor();
  await expect(locator.page().getByTestId('touch-shield')).toHaveCount(0);
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

async function markTones(app) {
  await app.importAndOpen('tones.zip', 'Tones');
  await app.press('Next', 'Bookmark');
  await app.hears('Bookmark added');
  await app.press('Next', 'Next');
  await app.isAt(90);
}

async function expectTonesMarked(app) {
  await app.open('Tones');
  await app.isAt(90);
  await app.press('More', 'Bookmarks', 'Part 1');
  await app.isAt(30);
}

test.describe('by touch', () => {
  test.use({ device: { hasTouch: true } });

  test('the second tap of a double tap never reaches what the first uncovered', async ({ app }) => {
    await app.importBooks('text.zip');
    const dialog = app.page.getByRole('dialog');
    await app.press('Actions for Words', 'Delete');
    await expect(dialog).toContainText('Delete Words?');
    const confirmation = await centreOf(dialog.locator(app.button('Delete')));
    await app.press('Cancel');
    const row = await centreOf(app.button('Words'));

    // The second tap is aimed at the very button, which is worse than any real one.
    for (const tap of [(at) => app.page.touchscreen.tap(...at), (at) => app.page.mouse.click(...at)]) {
      await app.press('Actions for Words');
      await tap(await centreOf(dialog.locator(app.button('Delete'))));
      await app.page.waitForTimeout(50);
      await tap(confirmation);
      await expect(dialog).toContainText('Delete Words?');
      await tap(await centreOf(app.button('Cancel')));
      await tap(row);
      await app.page.waitForTimeout(600);
      await expect(app.button('Words')).toBeVisible();
    }
  });
});

test('a book that comes again under another name is replaced, also while it is open', async ({ app }, info) => {
  await markTones(app);
  await app.back();
  copyFileSync(bookFile('tones.zip'), info.outputPath('new download.zip'));
  await app.choose(info.outputPath('new download.zip'));
  await expect(app.page.getByRole('dialog')).toContainText('Replace keeps your place, at 22 percent, and 1 bookmark.');
  await app.press('Replace');
  await app.hears('1 added, with your place and 1 bookmark');
  await expectTonesMarked(app);
  await app.listen(300);
});

for (const isFull of [false, true]) {
  test(`a damaged database is rebuilt ${isFull ? 'in memory' : 'on disk'}, and the listener is told`, async ({
    app,
  }) => {
    await markTones(app);
    await app.press('Play', 'Pause', 'Previous', 'Next');
    await app.page.waitForTimeout(3000);
    const before = await app.seconds();
    // Another page of the same origin can reach the database's file once the app has let go of it.
    await app.page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await app.page.goto(`${process.env.E2E_URL}/blank`);
    await expect(() =>
      app.page.evaluate(async () => {
        const halve = async (folder) => {
          for await (const entry of folder.values()) {
            if (entry.kind === 'directory') await halve(entry);
            else if ((await entry.getFile()).size > 50_000) {
              const writer = await entry.createWritable({ keepExistingData: true });
              await writer.truncate((await entry.getFile()).size >> 1);
              await writer.close();
            }
          }
        };
        await halve(await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite'));
      }),
    ).toPass();
    if (isFull) await app.page.addInitScript(() => (navigator.storage.estimate = async () => ({ quota: 1, usage: 1 })));
    await app.page.goto(process.env.E2E_URL);
    await expect
      .poll(async () => String(await app.announced()))
      .toContain('The library was damaged. 1 book is being restored. Your places and bookmarks are safe.');
    expect(String(await app.announced()).includes('Delete a book to make room')).toBe(isFull);
    await app.open('Tones');
    await app.isAt(before);
    await app.press('More', 'Bookmarks', 'Part 1');
    await app.isAt(30);
  });
}

test('one volume plays on into the next, at the same speed, and names a page that lies there', async ({ app }) => {
  await app.importBooks('volume1.zip', 'volume2.zip');
  await expect(app.page.getByRole('button', { name: /^Set,/ }).first()).toHaveAccessibleName(/volume 1 of 2/);
  await app.open('Set, volume 2 of 2');
  await app.press('Next');
  await app.back();
  await app.open('Set, volume 1 of 2');
  await app.goTo('3');
  await expect(app.page.getByRole('dialog')).toContainText('Page 3 is in volume 2');
  await app.press('Cancel');
  await app.hold('Speed', () => app.hears(/2 times/));
  await app.press('Next', 'Play');
  await expect.poll(() => app.announced()).toContain('End of volume 1');
  await expect(app.page.getByText('Set, volume 2 of 2').filter({ visible: true })).toBeVisible();
  await expect.poll(() => app.seconds()).toBeGreaterThan(0);
  await app.press('Pause');
  expect(await app.seconds()).toBeLessThan(25);
  await expect(app.button('Speed')).toContainText('2×');
  await app.press('More', 'Go back');
  await app.isAt(30);

  await app.press('More', 'Book details');
  for (const fact of ['English', 'Test Press', '2004-04-13', 'volume2.zip'])
    await expect(app.page.getByText(fact, { exact: true })).toBeVisible();
});

test('a cancel while a file is unpacked leaves no files', async ({ app }, info) => {
  const pictures = Array.from({ length: 12 }, (_, number) => [`${number}.jpg`, randomBytes(12 * 2 ** 20)]);
  writeFileSync(
    info.outputPath('large.epub'),
    await zipFiles(new Map([...epubFiles('Large', [['Words.']]), ...pictures])),
  );
  await app.choose(info.outputPath('large.epub'));
  await expect
    .poll(async () => (await storedPaths(app)).some((path) => path.includes('.jpg')), { intervals: [20] })
    .toBe(true);
  await app.button('Cancel import').dispatchEvent('click');
  await app.hears('0 added, 1 cancelled');
  expect(await app.announced()).toContain('Cancelling');
  expect(await storedPaths(app)).toEqual([]);
});

test('the list stays where it was when a book is deleted', async ({ app }, info) => {
  const paths = Array.from({ length: 20 }, (_, number) => info.outputPath(`Note ${number}.txt`));
  for (const path of paths) writeFileSync(path, 'Some words.');
  for (let from = 0; from < paths.length; from += 5) {
    await app.importBooks(...paths.slice(from, from + 5));
    await expect(app.button(`Note ${from + 4}`)).toBeVisible();
  }
  await app.button('Note 10').hover();
  await app.press('Actions for Note 6', 'Delete');
  await expect(app.page.getByRole('dialog')).toContainText('Delete Note 6?');
  const { y } = await app.page.getByText('Note 7', { exact: true }).boundingBox();
  await app.press('Delete');
  await expect(app.button('Note 5')).toBeFocused();
  expect((await app.page.getByText('Note 7', { exact: true }).boundingBox()).y).toBeCloseTo(y, -1);
});
