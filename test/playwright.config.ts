import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './browser/support/chromium';

export default defineConfig({
  testDir: './browser',
  testMatch: '*.test.ts',
  outputDir: './test-results',
  tsconfig: '../tsconfig.json',
  globalSetup: './browser/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'ru-RU',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
