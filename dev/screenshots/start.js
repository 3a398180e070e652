// `npm run screenshots`: retakes docs/images/ from dist/ and a sample shop in a temporary database.
import { chromium } from '@playwright/test';
import playwrightConfig from '../../playwright.config.js';
import { createTestDatabase } from '../../test/support/testDatabase.js';
import { startBackend } from '../runner/startBackend.js';
import { createRecorder } from './createRecorder.js';
import { saveImage } from './saveImage.js';
import { SCENES } from './scenes.js';

async function captureScenes(baseUrl) {
  const browser = await chromium.launch(playwrightConfig.use.launchOptions);
  try {
    for (const [imageName, captureScene] of Object.entries(SCENES)) {
      const recorder = createRecorder(browser, baseUrl);
      await captureScene(recorder);
      await recorder.closePage();
      const byteCount = await saveImage(browser, imageName, recorder.screenshots);
      console.log(`docs/images/${imageName}.png ${Math.round(byteCount / 1000)} kB`);
    }
  } finally {
    await browser.close();
  }
}

const { databaseUrl, drop } = await createTestDatabase();
try {
  const backend = await startBackend({ databaseUrl, portalUrl: 'http://127.0.0.1' });
  await captureScenes(backend.url).finally(backend.stop);
} finally {
  await drop();
}
