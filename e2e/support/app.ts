import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { isAbsolute, join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, chromium, expect } from '@playwright/test';
import { chromiumOptions } from '../../tools/browser';
import { bookFile } from './books';
import { startSoundSystem } from './sound';

export { expect };

/** Runs in the page. It notes what the status line shows and what the real speech engine starts to say. */
function watchPage() {
  Object.assign(window, { announced: [], spoken: [] });
  new MutationObserver((changes) => {
    for (const { target, addedNodes } of changes) {
      if (target.role === 'status' && addedNodes.length > 0) window.announced.push(addedNodes[0].textContent);
    }
  }).observe(document, { childList: true, subtree: true });
  const speak = speechSynthesis.speak.bind(speechSynthesis);
  speechSynthesis.speak = (utterance) => {
    const { text, voice, rate } = utterance;
    utterance.addEventListener('start', () => window.spoken.push({ text, voice: voice?.name, rate }));
    speak(utterance);
  };
}

/** The app in a browser of its own, used as a listener would. */
class App {
  profile = mkdtempSync(join(tmpdir(), 'daisy-profile-'));
  /** The origins that the app may ask for anything. */
  origins = [process.env.E2E_URL];
  faults = [];

  constructor(sound, options) {
    this.sound = sound;
    this.options = options;
  }

  async launch() {
    const { textScale = 1, ...options } = this.options;
    this.context = await chromium.launchPersistentContext(this.profile, {
      ...chromiumOptions('--enable-speech-dispatcher', `--blink-settings=defaultFontSize=${16 * textScale}`),
      ignoreDefaultArgs: ['--mute-audio'],
      env: this.sound.env,
      viewport: { width: 390, height: 844 },
      ...options,
    });
    this.context.setDefaultTimeout(20_000);
    this.context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && !this.origins.includes(origin)) this.faults.push(`A request to ${request.url()}`);
    });
    await this.context.addInitScript(watchPage);
    [this.page] = this.context.pages();
    this.page.on('pageerror', (error) => this.faults.push(error.stack));
    await this.page.goto(process.env.E2E_URL);
    await this.button('Settings').waitFor();
  }

  /** Ends every process of the browser at once, as a crash does, and starts it again. */
  async killAndRelaunch() {
    const closed = this.context.waitForEvent('close');
    execFileSync('pkill', ['-KILL', '-f', this.profile]);
    await closed;
    await this.launch();
  }

  /** By the start of its name, as voice control finds it. */
  button(name) {
    return this.page.getByRole('button', { name: new RegExp(`^${name.replace(/[()?.]/g, '\\$&')}(,|$)`) });
  }

  async press(...names) {
    const inFront = this.page.locator('[role=dialog], body:not(:has([role=dialog]))');
    for (const name of names) await inFront.locator(this.button(name)).first().click();
  }

  /** Holds a button down until `done` resolves. */
  async hold(name, done) {
    await this.button(name).hover();
    await this.page.mouse.down();
    await done();
    await this.page.mouse.up();
  }

  back() {
    return this.page.getByLabel(/back$/).filter({ visible: true }).first().click();
  }

  announced() {
    return this.page.evaluate(() => window.announced);
  }

  spoken() {
    return this.page.evaluate(() => window.spoken);
  }

  async hears(text) {
    await expect(this.page.getByRole('status')).toHaveText(text);
  }

  async choose(...files) {
    if (!(await this.button('Choose files').isVisible())) await this.press('Import');
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press('Choose files')]);
    await chooser.setFiles(files.map((file) => (isAbsolute(file) ? file : bookFile(file))));
  }

  async importBooks(...files) {
    await this.choose(...files);
    await this.hears(new RegExp(`^${files.length} added`));
  }

  async open(title) {
    await this.press(title);
    await expect(this.button('Play')).toBeFocused();
  }

  async importAndOpen(file, title) {
    await this.importBooks(file);
    await this.open(title);
  }

  async goTo(typed) {
    await this.press('More', 'Go to');
    await this.page.getByRole('textbox').fill(typed);
    await this.page.keyboard.press('Enter');
  }

  async find(words) {
    await this.press('More', 'Find');
    await this.page.getByRole('textbox', { name: 'Words' }).fill(words);
    await this.page.keyboard.press('Enter');
  }

  /** The time that the Player shows, in seconds. */
  async seconds() {
    const [time] = (await this.page.getByTestId('position').innerText()).split('\n');
    return time.split(':').reduce((sum, part) => 60 * sum + Number(part), 0);
  }

  async isAt(seconds) {
    await expect.poll(() => this.seconds()).toBe(seconds);
  }

  /** Presses Play, and gives a recording with at least that much sound in it. */
  async listen(soundMs) {
    const recording = this.sound.record();
    await this.press('Play');
    await expect
      .poll(() => recording().soundMs, { intervals: [100], timeout: soundMs + 20_000 })
      .toBeGreaterThanOrEqual(soundMs);
    return recording();
  }

  /** Presses Pause, and waits for the last sound to leave the speaker. */
  async pause() {
    await this.press('Pause');
    await expect(async () => {
      const recording = this.sound.record();
      await this.page.waitForTimeout(250);
      expect(recording().soundMs).toBe(0);
    }).toPass();
  }

  async expectAccessible() {
    for (const colorScheme of ['dark', 'light']) {
      await this.page.emulateMedia({ colorScheme });
      await expect(async () => {
        const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
        expect(violations.map(({ id, nodes }) => `${colorScheme}, ${id}: ${nodes[0].html}`)).toEqual([]);
      }).toPass({ timeout: 10_000 });
    }
  }
}

/** Every test that uses `app` also fails on an uncaught error, and on a request to any other address. */
export const test = base.extend({
  sound: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const sound = await startSoundSystem();
      await provide(sound);
      sound.stop();
    },
    { scope: 'worker' },
  ],
  device: [{}, { option: true }],
  app: async ({ sound, device }, provide, testInfo) => {
    const app = new App(sound, device);
    await app.launch();
    await provide(app);
    if (testInfo.status !== 'passed')
      await app.page.screenshot({ path: testInfo.outputPath('failure.png') }).catch(() => {});
    await app.context.close();
    rmSync(app.profile, { recursive: true, force: true, maxRetries: 5 });
    expect(app.faults).toEqual([]);
  },
});
