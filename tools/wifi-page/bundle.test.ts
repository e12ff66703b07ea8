import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { bundleScript, SCRIPT_FILE } from './bundle.mjs';

test("the upload page's script is the bundle of its source", () => {
  expect(readFileSync(SCRIPT_FILE, 'utf8'), 'Run npm run wifi-page').toBe(bundleScript());
});
