import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, PHONE_VIEWPORT } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: ['./test/e2e/build-app.ts', './test/support/global-setup.ts'],
  globalTeardown: './test/support/global-teardown.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 8),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      ...chromiumLaunchOptions,
      // For ContextPool.
      args: [...chromiumLaunchOptions.args, '--process-per-site'],
    },
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    // Installing the worker costs each page a second of CPU time. A test that needs it allows it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
