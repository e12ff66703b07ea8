import { seededRandom } from '../tools/daisy/synthetic';
import { expect, test } from './support/app';

test('check 5: holding Next until 5 is spoken jumps five minutes', async ({ app }) => {
  await app.importAndOpen('tones.zip', 'Tones');
  await app.hold('Next', () => app.page.waitForFunction(() => window.announced.includes('5 minutes')));
  await expect(app.page.getByTestId('position')).toContainText('05:00');
  expect((await app.spoken()).map(({ text }) => text)).toEqual(['1 minute', '2 minutes', '5 minutes']);

  // A key does the same, and letting go before the first number cancels.
  await app.button('Previous').focus();
  await app.page.keyboard.down('Enter');
  await app.hears('1 minute');
  await app.page.keyboard.up('Enter');
  await app.isAt(240);
  await app.hold('Previous', () => app.page.waitForTimeout(700));
  await app.press('Next');
  await app.isAt(270);
});

test('check 11: a bookmark outlives a killed browser, and jumps to its place', async ({ app }) => {
  await app.importAndOpen('tones.zip', 'Tones');
  await app.press('More', 'Bookmarks');
  await expect(app.page.getByText('No bookmarks')).toBeVisible();
  await app.back();
  await app.press('Next', 'Next', 'Bookmark');
  await app.hears('Bookmark added');
  await app.press('Next');
  await app.hears('1 minute 30 seconds');
  // The place is saved while it is announced.
  await app.page.waitForTimeout(250);
  await app.killAndRelaunch();

  await expect(app.button('Tones')).toHaveAccessibleName(/22 percent$/);
  await app.open('Tones');
  await app.isAt(90);
  await app.press('More', 'Bookmarks');
  await expect(app.button('Part 2')).toHaveAccessibleName('Part 2, Page 2, 1 minute');
  await app.press('Part 2');
  await app.isAt(60);
});

test('bookmarks are labelled, renamed and deleted, and a label stays text', async ({ app }) => {
  const label = '<b>{{count}} $t(common.off) & co</b>';
  await app.importAndOpen('text.zip', 'Words');
  await app.press('More', 'Bookmarks', 'Add bookmark');
  await app.page.getByRole('textbox', { name: 'Label' }).fill('Mine');
  await app.press('Save', 'Actions for Mine', 'Rename');
  await app.page.getByRole('textbox', { name: 'Label' }).fill(label);
  await app.press('Save');
  await app.hears(`Renamed to ${label}`);
  await app.page.getByRole('button', { name: /^Actions for/ }).click();
  await app.press('Delete', 'Delete');
  await expect(app.page.getByText('No bookmarks')).toBeVisible();
});

test('Go to refuses a page that the book lacks, and Where am I and Go back follow it', async ({ app }) => {
  await app.importAndOpen('tones.zip', 'Tones');
  await app.goTo('412');
  await expect(app.page.getByRole('alert')).toHaveText('There is no page 412');
  await app.page.getByRole('textbox', { name: 'Page' }).fill('07');
  await app.press('Go');
  await app.hears('Page 7, Part 4, 2 minutes 28 seconds');
  await app.press('More', 'Where am I');
  await app.hears('Chapter 4, Part 4. Page 7, 2 minutes 28 seconds of 6 minutes 40 seconds. 4 minutes 12 seconds left');
  await app.killAndRelaunch();
  await app.open('Tones');
  await app.press('More', 'Go back');
  await app.isAt(0);
});

test('a table of 5,000 headings opens at the current one, and draws only what is near', async ({ app }) => {
  await app.importAndOpen('contents.zip', 'Many headings');
  await app.press('More', 'Jump by minutes', 'Jump forward by minutes', '60 minutes');
  await expect(app.page.getByRole('status')).toHaveText(/^Heading \d{4}/);
  const [current] = (await app.page.getByRole('status').innerText()).split(',');
  await app.press('More', 'Table of contents');
  await expect(app.button(current)).toBeFocused();
  await expect(app.button(current)).toBeInViewport();
  await expect(app.button(current)).toHaveAccessibleName(/, level [123]$/);
  expect(await app.page.getByRole('button', { name: /^Heading/ }).count()).toBeLessThan(200);
});

const random = seededRandom(11);
const KILLS = Array.from({ length: 20 }, () => ({
  last: ['play', 'pause', 'jump'][Math.floor(3 * random())],
  waitMs: 8000 * random(),
}));

for (const half of [0, 1]) {
  test(`a browser killed at random moments keeps its bookmarks and its place (${10 * half + 1} to ${10 * half + 10})`, async ({
    app,
  }) => {
    test.setTimeout(300_000);
    await app.importAndOpen('tones.zip', 'Tones');
    for (const [round, { last, waitMs }] of KILLS.slice(10 * half, 10 * half + 10).entries()) {
      // A kill while playing can put the place back at the last bookmark.
      await app.goTo(`${round * 9}%`);
      await app.press('Play', 'Bookmark');
      await app.hears('Bookmark added');
      await app.page.waitForTimeout(last === 'play' ? waitMs : waitMs / 5);
      if (last !== 'play') await app.press('Pause');
      if (last === 'jump') await app.press('Next');
      // No listener can close the app within a quarter of a second of a press.
      if (last !== 'play') await app.page.waitForTimeout(250);
      const before = await app.seconds();
      await app.killAndRelaunch();

      await app.open('Tones');
      const behind = before - (await app.seconds());
      expect(behind).toBeLessThanOrEqual(last === 'play' ? 6 : 0);
      expect(behind).toBeGreaterThanOrEqual(last === 'play' ? -1 : 0);
      await app.press('More', 'Bookmarks');
      await expect(app.page.getByRole('button', { name: /^Actions for/ })).toHaveCount(round + 1);
      await app.back();
    }
  });
}
