import { expect, test } from './support/app';

/** The moment at which the first sound began. */
function landingOf(heard, speed) {
  const probeMs = 30;
  return heard.momentAt(heard.sounds[0].start + probeMs) - probeMs * speed;
}

test('narration plays every clip once and in order, and crosses files in under 250 ms', async ({ app }) => {
  await app.importAndOpen('jumps.zip', 'Jumps');
  const recording = app.sound.record();
  await app.press('Play');
  await app.hears('End of book');
  await app.page.waitForTimeout(500);

  const heard = recording();
  const seconds = [];
  for (const { start, end } of heard.sounds) {
    for (let ms = start + 30; ms < end - 30; ms += 20) seconds.push(Math.floor(heard.momentAt(ms) / 1000));
  }
  // A clip may overrun by a tick, so only a second that lasts counts.
  const lasting = seconds.filter(
    (second, index) => seconds.slice(index, index + 12).filter((each) => each === second).length === 12,
  );
  expect(lasting.filter((second, index) => second !== lasting[index - 1])).toEqual([10, 11, 30, 12, 39, 40]);
  expect(heard.sounds[0].end - heard.sounds[0].start, 'touching clips have no break').toBeGreaterThan(1900);
  const silences = heard.sounds.slice(1).map(({ start }, index) => start - heard.sounds[index].end);
  console.log(`silences between clips: ${silences.join(', ')} ms`);
  expect(Math.max(0, ...silences)).toBeLessThan(250);
});

for (const speed of [1, 3]) {
  test(`each kind of jump lands within 100 ms at ${speed}×`, async ({ app }) => {
    await app.importAndOpen('dual.zip', 'Dual');
    await app.press('Speed', `${speed} times`);
    const toChapter = (number) => app.press('More', 'Table of contents', `Chapter ${number}`);
    const by = (unit, direction) => app.press('Navigation unit', unit, direction);
    const jumps = {
      contents: [40, () => toChapter(2).then(() => app.press('Bookmark'))],
      'heading in the same file': [60, () => by('Heading level 2', 'Next')],
      'heading in the next file': [80, () => by('Heading level 1', 'Next')],
      'previous heading': [60, () => toChapter(3).then(() => by('Heading level 2', 'Previous'))],
      page: [68, () => by('Page', 'Next')],
      phrase: [44, () => toChapter(2).then(() => by('Phrase', 'Next'))],
      'typed page': [8, () => app.goTo('XII')],
      bookmark: [40, () => app.press('More', 'Bookmarks', 'Chapter 2')],
      '30 seconds': [50, () => toChapter(3).then(() => by('30 seconds', 'Previous'))],
      minutes: [
        100,
        () => toChapter(2).then(() => app.press('More', 'Jump by minutes', 'Jump forward by minutes', '1 minute')),
      ],
      'go back': [40, () => app.press('More', 'Go back')],
    };
    const errors = {};
    for (const [kind, [seconds, jump]] of Object.entries(jumps)) {
      await jump();
      await app.isAt(seconds);
      errors[kind] = Math.round(landingOf(await app.listen(150), speed) - 1000 * seconds);
      await app.pause();
    }
    console.log(`landing errors at ${speed}×, in ms: ${JSON.stringify(errors)}`);
    expect(Object.entries(errors).filter(([, error]) => !(Math.abs(error) <= 100))).toEqual([]);
  });
}

test('check 6: holding Speed goes to the favourite and back, with the pitch kept', async ({ app }) => {
  await app.press('Settings', 'Favourite fast speed', '2.5 times');
  await app.back();
  await app.importAndOpen('tones.zip', 'Tones');
  await app.listen(200);
  await app.hold('Speed', () => app.hears('Speed 2.5 times'));
  await expect(app.button('Speed')).toHaveAccessibleName('Speed, 2.5 times');

  await app.page.waitForTimeout(500);
  const recording = app.sound.record();
  await expect.poll(() => recording().soundMs).toBeGreaterThan(2200);
  const heard = recording();
  // Were the pitch raised too, it would climb 6.25 times as fast.
  expect((heard.momentAt(2100) - heard.momentAt(100)) / 2000).toBeCloseTo(2.5, 0.5);

  await app.hold('Speed', () => app.hears('Speed 1 times'));
  await expect(app.button('Speed')).toHaveAccessibleName('Speed, 1 times');
});

test('check 7: the sleep timer fades out, pauses, and goes back to where the fade began', async ({ app }) => {
  await app.importAndOpen('tones.zip', 'Tones');
  await app.listen(1200);
  await app.hold('Pause', () => app.page.getByRole('dialog').waitFor());
  await app.press('15 minutes');
  await app.hears('Sleep timer set for 15 minutes');

  const recording = app.sound.record();
  await app.page.evaluate(() => {
    const now = Date.now;
    Date.now = () => now() + 15 * 60_000 - 2500;
  });
  await expect(app.button('Play')).toBeVisible();
  await app.page.waitForTimeout(400);
  const heard = recording();
  const { end } = heard.sounds.at(-1);
  const full = heard.levelAt(100, 100);
  const levels = [4000, 2500, 1000].map((before) => heard.levelAt(end - before, 100) / full);
  [0.8, 0.5, 0.2].forEach((expected, index) => expect(Math.abs(levels[index] - expected)).toBeLessThan(0.12));
  expect((await app.announced()).at(-1)).toBe('Sleep timer set for 15 minutes');

  const again = await app.listen(400);
  expect(again.levelAt(again.sounds[0].start + 200, 100) / full).toBeGreaterThan(0.9);
  expect(Math.abs(landingOf(again, 1) - (heard.momentAt(end - 4000) - 1000))).toBeLessThan(500);
});

test('check 8: Next by sentence restarts speech at the following sentence of an EPUB', async ({ app }) => {
  await app.importAndOpen('story.epub', 'A story');
  await app.press('Navigation unit', 'Sentence', 'Next');
  await app.hears('The first sentence is here.');
  await app.listen(200);
  await app.press('Next');
  await app.hears('End of book');
  expect((await app.spoken()).map(({ text }) => text)).toEqual([
    'The first sentence is here.',
    'The second one follows it.',
    'The third one ends it.',
  ]);
});

test('a DAISY text book is spoken by the real voice, and Next by sentence restarts it', async ({ app }) => {
  await app.importAndOpen('text.zip', 'Words');
  await app.press('Navigation unit', 'Sentence');
  await app.listen(1200);
  await expect.poll(async () => (await app.spoken()).at(-1).text).toMatch(/^This is phrase 1 /);
  await app.press('Next');
  await expect
    .poll(async () => (await app.spoken()).map(({ text }) => text).slice(0, 4))
    .toEqual([
      'Chapter 1',
      'This is phrase 1 of chapter 1, read slowly and with care.',
      'Page xii',
      'This is phrase 3 of chapter 1, read slowly and with care.',
    ]);
});

test('English, French and German passages get three voices, and Reading options turns a sidebar off', async ({
  app,
}) => {
  await app.importAndOpen('mixed.zip', 'Book');
  await app.press('More', 'Reading options');
  await expect(app.page.getByRole('switch')).toHaveCount(1);
  await app.expectAccessible();
  await app.page.getByRole('switch', { name: 'Read sidebars' }).click();
  await app.press('Done', 'Play');
  await expect
    .poll(async () => (await app.spoken()).map(({ text, voice }) => `${/^\w+/.exec(voice)}: ${text}`), {
      timeout: 30_000,
    })
    .toEqual([
      'English: One',
      'English: She said',
      'French: bonne nuit',
      'English: twice.',
      'German: Guten Morgen.',
      'English: Take 10 superscript 3 units.',
    ]);
  await expect(app.page.getByText('Take 10³ units.')).toBeVisible();
});

test('check 9: a voice chosen for one book is not used for another', async ({ app }) => {
  await app.importBooks('text.zip', 'text2.zip');
  await app.open('Words');
  await app.press('More', 'Voice settings');
  const row = app.page.getByRole('button', { name: /espeak/ }).nth(4);
  const [name] = (await row.innerText()).split('\n');
  await row.click();
  await app.listen(200);
  expect((await app.spoken()).at(-1).voice).toBe(name);

  await app.back();
  await app.open('More words');
  await app.listen(200);
  const { voice } = (await app.spoken()).at(-1);
  expect(voice).toMatch(/^English/);
  expect(voice).not.toBe(name);
});

test('check 10: switching a dual book to text goes on from the matching place', async ({ app }) => {
  await app.importAndOpen('dual.zip', 'Dual');
  await app.press('Next', 'Next', 'Next', 'Next', 'Previous');
  await app.isAt(90);
  await app.press('More', 'Switch to Text mode', 'More', 'Switch to Audio mode');
  await app.isAt(90);

  await app.press('Next', 'Previous', 'Previous');
  await app.press('Navigation unit', 'Phrase', 'Next');
  await app.isAt(64);
  await app.listen(200);
  await app.press('More', 'Switch to Text mode');
  await expect
    .poll(async () => (await app.spoken())[0]?.text)
    .toBe('This is phrase 6 of chapter 2, read slowly and with care.');
  const recording = app.sound.record();
  await expect.poll(() => recording().soundMs).toBeGreaterThan(800);
});

test('missing audio is announced: a jump stays in it and offers text, and playback goes on after it', async ({
  app,
}) => {
  await app.choose('gap.zip');
  await app.hears('1 added. Gap: 1 audio file is missing or damaged');
  await app.open('Gap');
  await app.goTo('2');
  await app.hears(/^The audio of this part is missing/);
  await expect(app.button('Switch to Text mode')).toBeVisible();
  expect(Math.abs(landingOf(await app.listen(200), 1) - 80_000)).toBeLessThan(100);
  await app.hears('Some audio is missing and is skipped');
});
