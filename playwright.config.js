import { defineConfig } from '@playwright/test';
import { findChromium } from './server/documents/launchChromium.js';

const DISABLED_CHROMIUM_FEATURES = [
  // Each browser context would preload two address bar popups, at a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium reads only the last --disable-features, so this repeats what Playwright relies on.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'PaintHolding',
];

const CHROMIUM_ARGUMENTS = [
  `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
  // Drawing in software is cheaper than emulating a GPU.
  '--disable-gpu',
  '--disable-software-rasterizer',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // `npm test` runs the journeys beside other work, on as few as two cores.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  // Node runs the server as it is, so Playwright need not compile it.
  build: { external: ['**/core/**', '**/server/**'] },
  use: {
    actionTimeout: 30_000,
    // Otherwise each journey's server would compress the whole portal again.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(process.env.CHROMIUM_PATH),
      args: CHROMIUM_ARGUMENTS,
    },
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
