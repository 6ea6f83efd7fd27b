import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/stack/programs';

export default defineConfig({
  testDir: 'test/e2e',
  // The tests share one Firestore, and each sets the stations that it needs.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // Far from Bangkok, so that a time in the device's zone shows up as a failure.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
