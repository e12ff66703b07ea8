import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { textFile, wordFile } from './files';
import { test } from './fixtures';

const MB = 2 ** 20;
const PICTURE = { name: 'Photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('ffd8ffe000104a46494600', 'hex') };

const rows = (page) => page.getByRole('list', { name: 'Uploads' }).getByRole('listitem');
const choose = (page, files) => page.locator('input[type=file]').setInputFiles(files);
const answers = (address) => fetch(`${address}/favicon.ico`).then(Boolean, () => false);

/** Lets the first chunk of a file through, and holds back the rest until `page.unrouteAll`. */
async function stallUpload(page, phone) {
  await page.route('**/upload', (route) =>
    route.request().postDataJSON().offset > 0 ? route.abort() : route.continue(),
  );
  await choose(page, textFile('Long.txt', 'A sentence of a long book. '.repeat(30_000)));
  await expect.poll(() => phone.ask('uploads')).toMatchObject([{ state: 'receiving', percent: 60 }]);
  expect(phone.incoming()).toHaveLength(1);
}

for (const os of ['ios', 'android']) {
  test.describe(os, () => {
    test.use({ os });

    test('check 3: a .docx chosen with the keyboard becomes a docx book, and the list shows done', async ({
      page,
      phone,
    }) => {
      await page.goto(phone.address);
      const chooser = page.waitForEvent('filechooser');
      await page.keyboard.press('Tab');
      await expect(page.getByRole('button', { name: 'Choose files' })).toBeFocused();
      await page.keyboard.press('Enter');
      await (await chooser).setFiles(await wordFile('Färja 渡し船.docx'));

      await expect(rows(page)).toHaveText(['Färja 渡し船.docxDone. Added']);
      await expect(page.getByRole('status')).toContainText('Färja 渡し船.docx: Done. Added.');
      expect(await phone.ask('uploads')).toMatchObject([{ name: 'Färja 渡し船.docx', state: 'done' }]);
      expect(await phone.ask('books')).toMatchObject([{ title: 'Färja 渡し船', kind: 'docx', source: 'wifi' }]);
      expect(phone.incoming()).toEqual([]);
    });

    test('a request that does not come from the page stores nothing', async ({ phone }) => {
      const body = JSON.stringify({ action: 'begin', id: 'a', name: 'a.txt', size: 0 });
      for (const type of ['application/json', 'text/plain', 'multipart/form-data; boundary=x']) {
        const reply = await fetch(`${phone.address}/upload`, {
          method: 'POST',
          headers: { 'Content-Type': type },
          body,
        });
        expect(reply.status).toBe(403);
      }
      expect((await fetch(`${phone.address}/library.db`)).status).toBe(404);
      expect(await phone.ask('uploads')).toEqual([]);
    });
  });
}

test('dropped and pasted files arrive, and a name stays text', async ({ page, phone }) => {
  await page.goto(phone.address);
  await page.evaluate(() => {
    const holding = (name) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File(['A sentence.'], name));
      return transfer;
    };
    document.body.dispatchEvent(new DragEvent('drop', { bubbles: true, dataTransfer: holding('<b>Dropped.txt') }));
    document.body.dispatchEvent(new ClipboardEvent('paste', { bubbles: true, clipboardData: holding('Pasted.txt') }));
  });
  await expect(rows(page)).toHaveText(['<b>Dropped.txtDone. Added', 'Pasted.txtDone. Added']);
});

test('a wrong or empty file fails alone, and lost replies add no copy', async ({ page, phone }) => {
  await page.goto(phone.address);
  await phone.ask('loseReplies', 2);
  await choose(page, [textFile('Notes.txt'), PICTURE, textFile('Empty.txt', '')]);
  await expect(rows(page)).toHaveText([/Done/, /Failed\. Unsupported format/, /Failed\. \w+/], { timeout: 15_000 });
  expect(await phone.ask('books')).toMatchObject([{ title: 'Notes' }]);
  expect(phone.incoming()).toEqual([]);
});

test('a 500 MB upload arrives byte for byte, with flat memory', async ({ page, phone }) => {
  test.setTimeout(360_000);
  const recording = fs.readFileSync(join(__dirname, '../../apps/mobile/test/services/fixtures/tone.m4a'));
  const send = async (megabytes) => {
    // A real recording, with random bytes after it in a box that players skip.
    const box = Buffer.from('....free');
    box.writeUInt32BE(8 + megabytes * MB);
    const path = join(phone.folder, `${megabytes}.m4a`);
    fs.writeFileSync(path, Buffer.concat([recording, box]));
    for (let written = 0; written < megabytes; written += 10) fs.appendFileSync(path, randomBytes(10 * MB));
    await choose(page, path);
    await expect(rows(page).last()).toHaveText(`${megabytes}.m4aDone. Added`, { timeout: 300_000 });
    return { path, peak: await phone.ask('peakMegabytes') };
  };
  const digest = async (path) => {
    const hash = createHash('sha1');
    for await (const bytes of fs.createReadStream(path)) hash.update(bytes);
    return hash.digest('hex');
  };

  await page.goto(phone.address);
  const small = await send(50);
  const large = await send(500);

  const book = (await phone.ask('books')).find(({ title }) => title === '500');
  const [stored] = fs.globSync(join(phone.folder, book.folderPath, '**/*.m4a'));
  expect(await digest(stored)).toBe(await digest(large.path));
  expect(large.peak - small.peak).toBeLessThan(100);
});

test('an upload goes on after the phone has been locked for half an hour', async ({ page, phone }) => {
  await page.goto(phone.address);
  await stallUpload(page, phone);
  await phone.ask('moveTo', 'background');
  await phone.ask('skipMinutes', 30);
  await page.clock.setSystemTime(Date.now() + 30 * 60_000);
  await expect(page.getByRole('status')).toContainText('Waiting for the phone');
  await phone.ask('moveTo', 'active');
  await page.unrouteAll();
  await expect(rows(page)).toHaveText([/Done/], { timeout: 15_000 });
});

test('after an hour of silence the page says why, for every file at once', async ({ page, phone }) => {
  await page.goto(phone.address);
  await stallUpload(page, phone);
  await choose(page, textFile('Next.txt'));
  await page.clock.setSystemTime(Date.now() + 61 * 60_000);
  await expect(rows(page)).toHaveText(Array(2).fill(/Failed\. The phone has been locked or out of reach for an hour/));
});

test('closing the page discards a half-sent file', async ({ page, phone }) => {
  await page.goto(phone.address);
  await page.evaluate(() => {
    const { fetch } = window;
    window.fetch = (path, init) => (JSON.parse(init.body).offset > 0 ? new Promise(() => {}) : fetch(path, init));
  });
  await choose(page, textFile('Long.txt', 'x'.repeat(MB)));
  await expect.poll(() => phone.ask('uploads')).toMatchObject([{ percent: 50 }]);
  await page.goto('about:blank');
  await expect.poll(() => phone.ask('uploads')).toMatchObject([{ state: 'failed' }]);
  expect(phone.incoming()).toEqual([]);
});

test('leaving the screen stops the server and discards a half-sent file', async ({ page, phone }) => {
  await page.goto(phone.address);
  await stallUpload(page, phone);
  await phone.ask('leave');
  expect(await answers(phone.address)).toBe(false);
  expect(phone.incoming()).toEqual([]);

  // The page that was left open works again without a reload.
  await phone.ask('enter', phone.port);
  await page.unrouteAll();
  await choose(page, textFile('Notes.txt'));
  await expect(rows(page)).toHaveText([/Failed\. Wi-Fi Import was closed on the phone/, /Done/]);
});

test('a question about a copy holds up no other file, and its file is not called failed when the listener leaves', async ({
  page,
  phone,
}) => {
  await page.goto(phone.address);
  await choose(page, [textFile('Notes.txt'), textFile('Notes.txt'), textFile('Next.txt')]);
  await expect(rows(page)).toHaveText([/Done/, /Importing/, /Done/]);
  await phone.ask('leave');
  await expect(rows(page).nth(1)).toContainText('Sent. The result is on the phone.');
  expect(phone.incoming()).toHaveLength(1);

  const answered = page.waitForResponse('**/upload');
  await phone.ask('enter', phone.port);
  await answered;
  await choose(page, textFile('Other.txt'));
  await expect(rows(page)).toHaveText([/Done/, /Sent/, /Done/, /Done/]);
});

test('the server stops after 10 idle minutes, with the page still open', async ({ page, phone }) => {
  await page.goto(phone.address);
  await choose(page, textFile('Notes.txt'));
  await expect(rows(page)).toHaveText([/Done/]);
  await phone.ask('skipMinutes', 9);
  expect(await answers(phone.address)).toBe(true);
  expect(await phone.ask('state')).toBe('serving');
  await phone.ask('skipMinutes', 1);
  await expect.poll(() => phone.ask('state')).toBe('idle');
  expect(await answers(phone.address)).toBe(false);
});

test('a port in use is reported', async ({ phone }) => {
  await phone.ask('leave');
  const other = createServer().listen(phone.port, '127.0.0.1');
  await once(other, 'listening');
  expect(await phone.ask('enter', phone.port).finally(() => other.close())).toBe('portInUse');
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on the ${colorScheme} page, which loads nothing else`, async ({ page, phone }, testInfo) => {
    const paths = new Set();
    page.on('request', (request) => paths.add(request.url().replace(phone.address, '')));
    const violations = async () => (await new AxeBuilder({ page }).analyze()).violations;
    await page.emulateMedia({ colorScheme });
    await page.goto(phone.address);
    expect(await violations()).toEqual([]);

    await choose(page, [textFile('Notes.txt'), PICTURE]);
    await expect(rows(page)).toHaveText([/Done/, /Failed/]);
    await page.route('**/upload', (route) => route.request().postDataJSON().offset > 0 || route.continue());
    await choose(page, [textFile('Long.txt', 'x'.repeat(MB)), textFile('Next.txt')]);
    await expect(rows(page)).toHaveText([/Done/, /Failed/, /Sending, 50%/, /Waiting/]);
    expect(await violations()).toEqual([]);
    expect([...paths]).toEqual(['/', '/upload']);
    await page.screenshot({ path: testInfo.outputPath('page.png'), fullPage: true });
  });
}
