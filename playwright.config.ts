import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/browser';

export default defineConfig({
  // All tests share the server's one test clock.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  reportSlowTests: null,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions,
    actionTimeout: 10_000,
    navigationTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screens', testDir: 'test/screens', timeout: 240_000, use: { deviceScaleFactor: 1.5 } },
  ],
});
