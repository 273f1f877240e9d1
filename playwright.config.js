import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  // A shared CI machine can stall a browser. A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions(),
    viewport: { width: 375, height: 780 },
    locale: 'en-GB',
    timezoneId: 'Pacific/Efate',
    // A service worker would hide requests from `page.route`. The offline tests turn it on.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
