import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results/production',
  globalSetup: './support/global-setup.ts',
  globalTeardown: undefined,
  fullyParallel: false,
  workers: 1,
  timeout: 300_000,
  use: { ...baseConfig.use, serviceWorkers: 'allow' },
});
