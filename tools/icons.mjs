// Draws the app's icon and splash mark: a daisy around a play sign. It needs `chromium` on the PATH.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const PETALS = 12;

function drawing(background, scale) {
  const petals = Array.from(
    { length: PETALS },
    (_, index) => `<ellipse cy="-290" rx="58" ry="112" transform="rotate(${(360 * index) / PETALS})"/>`,
  );
  return `<body style="margin:0;background:${background}"><svg viewBox="-512 -512 1024 1024" display="block">
    <g fill="#fff" transform="scale(${scale})">${petals.join('')}
    <path d="M-58-92 104 0-58 92Z" stroke="#fff" stroke-width="28" stroke-linejoin="round"/></g></svg>`;
}

const browser = await chromium.launch({
  executablePath: execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-background-networking', '--disable-component-update'],
});
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
// Android crops an adaptive icon to its middle, so the mark is smaller.
for (const [name, background, scale] of [
  ['icon', '#1B5394', 1],
  ['mark', 'transparent', 0.72],
]) {
  await page.setContent(drawing(background, scale));
  const path = fileURLToPath(new URL(`../apps/mobile/assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
