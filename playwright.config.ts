import { defineConfig } from '@playwright/test';
import { APP_URL } from './test/browser/support/addresses';
import { launchOptions } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/setup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    launchOptions,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    // Otherwise every test would copy the whole app into its cache.
    serviceWorkers: 'block',
  },
});
