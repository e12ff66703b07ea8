import { expect, test } from './support/app';

/** Visits every screen and dialog of the local library. */
async function tour(app, visit) {
  await visit('empty library');
  await app.choose('dual.zip', 'text.zip', 'photo.jpg');
  await app.hears(/^2 added/);
  await visit('import');
  await app.press('Wi-Fi transfer');
  await visit('wifi import');
  await app.back();
  await app.back();
  await app.open('Dual');
  await app.press('Next', 'Bookmark');
  await app.hears('Bookmark added');
  await visit('player');
  await app.press('More');
  await visit('more');
  await app.press('Go to', 'Go');
  await visit('go to');
  await app.press('Cancel');
  await app.find('phrase');
  await expect(app.page.getByRole('heading', { name: '18 results' })).toBeVisible();
  await visit('find');
  await app.back();
  for (const screen of ['Table of contents', 'Bookmarks', 'Voice settings', 'Book details']) {
    await app.press('More', screen);
    await expect(app.button('More')).toBeHidden();
    await app.page.waitForTimeout(300);
    await visit(screen.toLowerCase());
    await app.back();
  }
  await app.back();
  await visit('library');
  await app.press('Actions for Dual', 'Delete');
  await expect(app.page.getByRole('dialog')).toContainText('Delete Dual?');
  await visit('delete');
  await app.press('Cancel', 'Settings');
  await visit('settings');
}

test('axe finds nothing on any screen, light or dark', async ({ app }) => {
  await tour(app, () => app.expectAccessible());
});

/** Runs in the page: the controls that are too small, and the words that are cut off or run out of the window. */
function layoutFaults() {
  const shown = (element) =>
    element.checkVisibility({ opacityProperty: true }) && element.getBoundingClientRect().width > 0;
  const small = [...document.querySelectorAll('button, [role=switch], input')].filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return shown(control) && Math.min(width, height) < 47.5;
  });
  const cut = [...document.querySelectorAll('[dir=auto]')].filter(
    (words) =>
      shown(words) &&
      (words.scrollWidth > words.clientWidth + 1 || words.getBoundingClientRect().right > innerWidth + 1),
  );
  return [...small, ...cut].map((element) => element.ariaLabel ?? element.textContent);
}

for (const [name, device] of Object.entries({
  '320 wide': { viewport: { width: 320, height: 568 } },
  '430 wide, dark': { viewport: { width: 430, height: 932 }, colorScheme: 'dark' },
  '320 wide with text at 200 %': { viewport: { width: 320, height: 640 }, textScale: 2 },
})) {
  test.describe(() => {
    test.use({ device });
    test(`targets are 48 points and no words are cut off at ${name}`, async ({ app }, testInfo) => {
      await tour(app, async (screen) => {
        await app.page.screenshot({ path: testInfo.outputPath(`${screen}.png`) });
        expect.soft(await app.page.evaluate(layoutFaults), screen).toEqual([]);
      });
    });
  });
}

test('the controls are in the same order and places in every book', async ({ app }) => {
  const controls = ['Previous', 'Play', 'Next', 'Navigation unit', 'Speed', 'Bookmark', 'More'];
  const boxes = () => Promise.all(controls.map((name) => app.button(name).boundingBox()));
  await app.importBooks('tones.zip', 'story.epub');
  await app.open('Tones');
  const first = await boxes();
  await app.button('Previous').focus();
  for (const name of controls) {
    await expect(app.button(name)).toBeFocused();
    await app.page.keyboard.press('Tab');
  }
  await app.back();
  await app.open('A story');
  await app.press('Bookmark');
  await app.hears('Bookmark added');
  expect(await boxes()).toEqual(first);
});

test('the core job can be done with the keyboard alone', async ({ app }) => {
  const keys = async (...names) => {
    for (const name of names) await app.page.keyboard.press(name);
  };
  await app.importBooks('tones.zip');
  await expect(app.button('Tones')).toBeFocused();
  await keys('Enter');
  await expect(app.button('Play')).toBeFocused();
  await keys('Tab', 'Tab', 'ArrowUp');
  await app.hears('Heading level 1');
  await keys('Shift+Tab', 'Enter');
  await app.hears('Chapter 2');
  await keys('Tab', 'Tab', 'ArrowUp');
  await app.hears('1.25 times');
  await keys('Tab', 'Space');
  await app.hears('Bookmark added');
  await keys('Tab', 'Enter');
  await expect(app.button('Where am I')).toBeFocused();
  await keys('Escape');
  await expect(app.button('More')).toBeFocused();
  await keys('Enter');
  await expect(app.button('Where am I')).toBeFocused();
  await keys('Tab', 'Tab', 'Enter');
  await expect(app.button('Chapter 2')).toBeFocused();
  await keys('Tab', 'Enter');
  await app.isAt(60);
  await expect(app.button('Play')).toBeFocused();
  await keys('w');
  await app.hears(/^Chapter 2, Part 2\. Page 2, 1 minute of/);
  await keys('b');
  await app.isAt(40);
  await keys('Escape');
  await expect(app.button('Tones')).toBeFocused();
});

test('a minute of play announces nothing, and changes the spoken text of no control', async ({ app }) => {
  await app.importAndOpen('dual.zip', 'Dual');
  await app.hears('Chapter 1, 0 percent');
  await app.listen(200);
  const before = await app.announced();
  await app.page.evaluate(() => {
    window.renamed = [];
    const note = (changes) => window.renamed.push(...changes.map(({ target }) => target.ariaLabel));
    new MutationObserver(note).observe(document, {
      subtree: true,
      attributeFilter: ['aria-label', 'aria-description'],
    });
  });
  await expect.poll(() => app.seconds(), { timeout: 80_000 }).toBeGreaterThan(60);
  expect(await app.page.evaluate(() => window.renamed)).toEqual([]);
  expect(await app.announced()).toEqual(before);
});

test('settings persist, and unreadable ones fall back without touching books', async ({ app }) => {
  await app.importBooks('text.zip');
  const readNotes = app.page.getByRole('switch', { name: /^Read notes/ });
  await app.press('Settings', 'Speech rate', '1.5 times');
  await readNotes.press('Space');
  await app.page.reload();
  await app.press('Settings');
  await expect(readNotes).not.toBeChecked();
  await expect(app.button('Speech rate')).toHaveAccessibleName('Speech rate, 1.5 times');

  await app.page.evaluate(() => localStorage.setItem('settings', '{"state":{"speech'));
  await app.page.reload();
  await expect(app.button('Words')).toBeVisible();
  await app.press('Settings');
  await expect(readNotes).toBeChecked();
});
