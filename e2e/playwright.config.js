import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium.js';

/** A zone in which it is now about noon, so that no test sees the date change. */
function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  if (hoursBehindUtc === 0) return 'UTC';
  return `Etc/GMT${hoursBehindUtc > 0 ? '+' : ''}${hoursBehindUtc}`;
}

export default defineConfig({
  testMatch: '*.spec.js',
  globalSetup: './support/exportWebApp.js',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: getMiddayTimeZone(),
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
});
