import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  globalSetup: './support/setUp.ts',
  fullyParallel: true,
  // Sound is measured in real time, and each worker has a browser, a sound server and a speech server.
  workers: '50%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
});
