import { defineConfig } from '@playwright/test';
import { launchOptions, VIEWPORTS } from './test/browser/chromium.ts';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/globalSetup.ts',
  outputDir: '.build/browser-results',
  reporter: 'list',
  fullyParallel: true,
  workers: process.env.CI ? 3 : 1,
  // A test that needs its second try is listed as flaky, and is to be mended at its cause.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  // These only bound a failure. No test passes or fails on speed.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  // With no region, a new install starts in metric units.
  use: {
    launchOptions,
    locale: 'en',
    viewport: VIEWPORTS.upright,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
