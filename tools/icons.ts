// Draws the app's icon and splash mark: a daisy around a play sign. It needs `chromium` on the PATH.
import { chromium } from '@playwright/test';
import { chromiumOptions } from './browser';

const PETALS = 12;

function drawing(background: string, scale: number): string {
  const petals = Array.from(
    { length: PETALS },
    (_, index) => `<ellipse cy="-290" rx="58" ry="112" transform="rotate(${(360 * index) / PETALS})"/>`,
  );
  return `<body style="margin:0;background:${background}"><svg viewBox="-512 -512 1024 1024" display="block">
    <g fill="#fff" transform="scale(${scale})">${petals.join('')}
    <path d="M-58-92 104 0-58 92Z" stroke="#fff" stroke-width="28" stroke-linejoin="round"/></g></svg>`;
}

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
// Android crops an adaptive icon to its middle, so the mark is smaller.
for (const [name, background, scale] of [
  ['icon', '#1B5394', 1],
  ['mark', 'transparent', 0.72],
] as const) {
  await page.setContent(drawing(background, scale));
  await page.screenshot({ path: `apps/mobile/assets/${name}.png`, omitBackground: true });
}
await browser.close();
