import { join } from 'node:path';
import { expect, test } from './support/app';

const shows = (app, text) => expect(app.page.getByTestId('sentence')).toContainText(text);

async function study(app, file, mode) {
  await app.importBooks(file);
  await expect(app.page.getByRole('button', { name: /percent$/ })).toBeFocused();
  await app.page.keyboard.press('Enter');
  await app.hears(/0 percent$/);
  if (mode === 'Text') await app.press('More', 'Switch to Text mode');
}

for (const mode of ['Audio', 'Text']) {
  test(`in ${mode} mode a student finds words, leaves a table, reads a note and comes back`, async ({ app }) => {
    await study(app, 'textbook.zip', mode);
    await app.find('cafe');
    await expect(app.page.getByRole('button', { name: /, Page / })).toHaveText([/^The tide turns/, /^Another CAFE/]);
    await expect.poll(() => app.announced()).toContain('2 results');
    await app.press('Another CAFE stands by the sea.');
    await shows(app, 'Another CAFE');
    await app.press('More', 'Find');
    await expect(app.button('Another CAFE stands by the sea.')).toBeFocused();
    await app.back();

    await app.find('dover');
    await app.page.getByRole('button', { name: /^Port: Dover/ }).click();
    await shows(app, 'Dover');
    await app.press('More', 'Skip this table');
    await shows(app, 'after the table');
    await app.press('Bookmark', 'Bookmark');
    await app.hears('There is a bookmark here already');

    await app.goTo('0:24');
    await shows(app, 'Nothing here');
    // The dialog keeps the keys until it has closed.
    await expect(app.button('More')).toBeFocused();
    await app.button('Next').press('n');
    await shows(app, 'It was in 1912.');
    await app.button('Play').press('w');
    await app.hears(/^One, Winds\. Page 50%/);
    await app.button('Play').press('b');
    await shows(app, 'Nothing here');

    await app.press('Navigation unit', 'Bookmark', 'Next');
    await app.hears(/^One, Page 1/);
    await app.press('More', 'Bookmarks', 'Winds, It was in 1912.');
    await shows(app, 'It was in 1912.');
  });

  test(`in ${mode} mode what leads nowhere gets its reason, and the place stays`, async ({ app }) => {
    await study(app, 'dual.zip', mode);
    await app.goTo('40%');
    await app.hears(/^Page \d, Chapter 2, (48 seconds|40 percent)$/);
    const place = await app.page.getByTestId('position').innerText();
    await app.press('Position');
    for (const [typed, reason] of [
      ['99', 'There is no page 99'],
      ['150%', 'A percent is from 0 to 100'],
      ['2:30', 'That is past the end. The book is 2 minutes long.'],
    ]) {
      await app.page.getByRole('textbox').fill(typed);
      await app.page.keyboard.press('Enter');
      await expect(app.page.getByRole('alert')).toHaveText(reason);
    }
    await app.press('Cancel');
    await app.find('<b>100%_');
    await expect(app.page.getByRole('heading', { name: 'Not found: <b>100%_' })).toBeVisible();
    await app.back();
    await expect.poll(() => app.page.getByTestId('position').innerText()).toBe(place);
  });
}

test('the second tap of a double tap on a row presses nothing in the Player', async ({ app }) => {
  await study(app, 'tones.zip');
  const { x, y } = await app.button('Next').boundingBox();
  await app.press('More', 'Table of contents');
  await expect(app.button('Chapter 1')).toBeFocused();
  await expect(app.page.getByTestId('touch-shield')).toBeHidden();
  // The page's own clock stands still, so that the two taps are close together on any machine.
  await app.page.clock.install();
  await app.page.clock.pauseAt(Date.now() + 60_000);
  await app.page.mouse.click(x + 36, y + 36);
  await expect(app.button('Next')).toBeVisible();
  await app.page.mouse.click(x + 36, y + 36);
  await app.page.clock.resume();
  await app.hears(/(Chapter|Part) \d/);
  await expect(app.button('Play')).toBeFocused();
  expect((await app.seconds()) % 20).toBe(0);
});

test('deep in a long table of contents its levels are one key away, and the focus stays near', async ({ app }) => {
  await study(app, 'contents.zip');
  await app.find('Heading 3002');
  await app.press('Heading 3002');
  await app.hears(/^Heading 3002/);
  await app.press('More', 'Table of contents');
  await expect(app.button('Heading 3002')).toBeFocused();
  await app.page.keyboard.press('l');
  await app.press('Level 1 only');
  await expect(app.button('Heading 3001')).toBeFocused();
  await expect(app.button('Heading 3002')).toBeHidden();
});

test('the status line repeats neither the sentence nor the message of a screen that was left', async ({ app }) => {
  const height = async () => (await app.page.getByRole('status').boundingBox()).height;
  await study(app, 'dual.zip');
  expect(await height()).toBe(0);
  await app.goTo('0:40');
  await app.hears('Page 1, Chapter 2, 40 seconds');
  expect(await height()).toBe(0);
  await app.goTo('0:44');
  await app.hears('Page 1, Chapter 2, 44 seconds');
  expect(await height()).toBeGreaterThan(0);

  await app.find('atlantis');
  await app.hears('Not found: atlantis');
  // A fresher message counts as being about the change of screen.
  await app.page.waitForTimeout(400);
  await app.back();
  await expect(app.button('Play')).toBeFocused();
  expect((await app.announced()).filter((text) => text.startsWith('Not found'))).toHaveLength(1);
});

test.describe(() => {
  test.use({ device: { viewport: { width: 375, height: 667 }, textScale: 2 } });
  test('with text at 200 % three lines of the sentence are seen, and they follow the voice', async ({ app }) => {
    await app.importAndOpen('long.zip', 'Book');
    await app.press('Navigation unit', 'Sentence', 'Next', 'Bookmark');
    await app.hears('Bookmark added');
    const view = () =>
      app.page.getByTestId('sentence').evaluate((box) => {
        const line = parseFloat(getComputedStyle(box.querySelector('[dir=auto]')).lineHeight);
        const covered =
          box.getBoundingClientRect().bottom -
          [...document.querySelectorAll('[role=status]')].at(-1).getBoundingClientRect().top;
        const [lines, linesBelow] = [box.clientHeight, box.scrollHeight - box.scrollTop - box.clientHeight];
        return { lines: lines / line, linesBelow: linesBelow / line, covered };
      });
    const { lines, linesBelow, covered } = await view();
    expect([lines >= 3, linesBelow > 5, covered < 1]).toEqual([true, true, true]);
    await app.press('Play');
    await expect(app.page.getByRole('status')).toHaveText('');
    await expect.poll(async () => (await view()).linesBelow, { intervals: [100] }).toBeLessThan(linesBelow / 2);
  });
});

test.describe('in real books', () => {
  test.skip(!process.env.TEST_BOOKS, 'TEST_BOOKS names no folder of books');
  const real = (name) => join(process.env.TEST_BOOKS, name);

  for (const mode of ['Audio', 'Text']) {
    test(`a note is read and left in ${mode} mode`, async ({ app }) => {
      await study(app, real('d3-narrator-dontworry.zip'), mode);
      await app.find('RENT IS LATE');
      await app.page.getByRole('button', { name: /^The land lord/ }).click();
      await app.hears(/^Versa media/);
      await shows(app, /[2²]/);
      await app.press('More', 'Read note');
      await shows(app, 'This was initially expressed');
      await app.press('More', 'Go back', 'Navigation unit', 'Heading level 1', 'Next');
      await app.hears('Concludio');
    });
  }

  test('a table of over 150 rows is left with one press', async ({ app }) => {
    await study(app, real('d3-tobi-unicef-text.zip'));
    await app.find('afghanistan');
    await expect(app.page.getByRole('heading', { name: /results$/ })).toBeVisible();
    await app.button('Afghanistan').last().click();
    await shows(app, 'Afghanistan');
    await expect(app.button('Play')).toBeFocused();
    await app.button('Next').press('s');
    await shows(app, /^23$/);
    await app.press('More');
    await expect(app.button('Skip this table')).toBeHidden();
    await app.press('Table of contents', 'Levels shown', 'Level 1 only');
    await expect(app.page.getByRole('button', { name: /level \d$/ })).toHaveCount(8);
  });

  test('an audio-only book is searched by its headings', async ({ app }) => {
    await study(app, real('d202-skippable-mountains.zip'));
    await app.find('galdhopiggen');
    await app.press('1.3 The «Galdhøpiggen»');
    await app.isAt(164);
  });
});
