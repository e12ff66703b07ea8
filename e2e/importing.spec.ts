import { expect, test } from './support/app';

const storedFiles = (app) =>
  app.page.evaluate(async () => {
    const names = [];
    const root = await navigator.storage.getDirectory();
    for (const name of ['books', 'incoming']) {
      for await (const entry of (await root.getDirectoryHandle(name, { create: true })).keys())
        names.push(`${name}/${entry}`);
    }
    return names;
  });

test('check 1: a DAISY 2.02 audio ZIP imports into an empty library', async ({ app }) => {
  await expect(app.page.getByText('No books yet')).toBeVisible();
  await app.choose('tones.zip');
  await app.hears('1 added');
  await expect(app.button('Tones')).toHaveAccessibleName('Tones, Test Books, DAISY audio, 0 percent');
  await expect(app.button('Tones')).toBeFocused();
});

test('check 2: a batch says what was added and what failed', async ({ app }) => {
  await app.choose('notes.txt', 'tone0.mp3', 'photo.jpg');
  await app.hears('2 added, 1 failed: unsupported format');
  await app.back();
  await expect(app.button('notes')).toContainText('Text file');
  await app.open('tone0');
  const heard = await app.listen(400);
  expect(heard.momentAt(heard.sounds[0].start + 100)).toBeLessThan(300);
});

test('a broken ZIP is refused with its reason, and leaves nothing behind', async ({ app }) => {
  await app.choose('broken.zip');
  await app.hears('0 added, 1 failed: damaged or incomplete file');
  expect(await storedFiles(app)).toEqual([]);
});

test('the same file again asks about a copy', async ({ app }) => {
  await app.importBooks('text.zip');
  await app.choose('text.zip');
  await expect(app.page.getByRole('dialog')).toContainText('Import again as a copy?');
  await app.press('Cancel');
  await app.hears('0 added, 1 skipped: already in the library');
  await app.choose('text.zip');
  await app.press('Import a copy');
  await expect(app.button('Words (2)')).toBeVisible();
});

test('deleting a book asks first, removes its files, and leaves the focus on the next', async ({ app }) => {
  await app.importBooks('text.zip', 'dual.zip');
  await app.open('Dual');
  await app.press('Next', 'Bookmark');
  await app.hears('Bookmark added');
  await app.press('More', 'Book details', 'Delete book');
  await expect(app.page.getByRole('dialog')).toContainText('You are 25 percent through it and have 1 bookmark.');
  await app.press('Delete');
  await app.hears('Deleted Dual');
  await expect(app.button('Words')).toBeFocused();
  await expect.poll(() => storedFiles(app)).toHaveLength(1);

  await app.press('Actions for Words', 'Delete', 'Delete');
  await expect(app.page.getByRole('heading', { name: /^No books yet/ })).toBeFocused();
});

test('the sample book plays', async ({ app }) => {
  await app.press('Add sample book');
  await app.hears('1 added');
  await app.open('Daisy Player guide');
  await app.listen(1500);
  await expect.poll(() => app.seconds()).toBeGreaterThan(0);
});

test('a second tab says that the app is open elsewhere', async ({ app }) => {
  const second = await app.context.newPage();
  await second.goto(process.env.E2E_URL);
  await expect(second.getByText('The app is open in another tab.')).toBeVisible();
});
