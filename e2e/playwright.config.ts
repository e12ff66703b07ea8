import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  globalSetup: './support/setUp.ts',
  fullyParallel: true,
  // Sound is measured in real time, and each worker has a browser, a sound server and a speech server.
  workers: '50%',
  forbidOnly: Boolean(process.env.CI),
  // A stall of a shared machine is heard as a gap. A test that needed its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
});
