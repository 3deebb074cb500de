import { defineConfig } from '@playwright/test';

import type { ContractOptions } from './e2e/contract/fixtures';
import { findChromium } from './e2e/support/chromium';

export default defineConfig<ContractOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  // A server has one clock, so each worker has a server of its own. E2E_API_URL names only one.
  workers: process.env.E2E_API_URL ? 1 : 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testIgnore: ['**/benchmarks/**', '**/contract/**', '**/screenshots/**'] },
    { name: 'contract-real', testDir: 'e2e/contract' },
    { name: 'contract-in-memory', testDir: 'e2e/contract', use: { isInMemory: true } },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 240_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
