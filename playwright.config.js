import { defineConfig } from '@playwright/test';
import { findChromium } from './server/documents/launchChromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(process.env.CHROMIUM_PATH) },
  },
  // A journey runs at phone width, unless it is tagged @desktop, or @responsive for both widths.
  projects: [
    { name: 'phone', grepInvert: /@desktop/, use: { viewport: { width: 360, height: 640 } } },
    {
      name: 'desktop',
      grep: /@desktop|@responsive/,
      use: { viewport: { width: 1440, height: 900 } },
    },
  ],
});
