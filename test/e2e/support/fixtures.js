import { fileURLToPath } from 'node:url';
import { test as baseTest, expect } from '@playwright/test';
import { startMailListener } from '../../../dev/runner/startMailListener.js';
import { createMailer } from '../../../server/mail/createMailer.js';
import { createTestDatabase } from '../../support/testDatabase.js';
import { startTestServer } from '../../support/testServer.js';
import { createShop } from '../../support/testShop.js';
import { collectConsoleErrors } from './consoleErrors.js';
import { trackAssetRequests } from './offline.js';
import { reuseTestDatabase } from './reuseTestDatabase.js';

export { expect };

export const test = baseTest.extend({
  /** The production web build that `npm run build:test` writes. */
  portalDirectory: [
    fileURLToPath(new URL('../../../build/web', import.meta.url)),
    { option: true },
  ],

  /** Matches the URL of an asset whose download the journey breaks on purpose. */
  failingAssetPattern: [null, { option: true }],

  workerDatabase: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const database = await createTestDatabase();
      await use(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],

  /** The real server on an empty database. `sentMail` holds what its SMTP listener received. */
  async server({ portalDirectory, workerDatabase }, use) {
    const sentMail = [];
    const mailListener = await startMailListener((mail) => sentMail.push(mail));
    const server = await startTestServer({
      database: await reuseTestDatabase(workerDatabase),
      mailer: createMailer({ smtpUrl: mailListener.url, mailFrom: 'qistwar@example.test' }),
      config: { portalDirectory, chromiumPath: process.env.CHROMIUM_PATH },
    });
    await use({ ...server, sentMail });
    await server.stop();
    await mailListener.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  shop: async ({ server }, use) => use(await createShop(server)),

  /** Gives a browser context the server's time, and fails the test on its console errors. */
  async prepareContext({ server, failingAssetPattern }, use) {
    const consoleErrors = [];
    await use(async (context) => {
      collectConsoleErrors(context, consoleErrors, failingAssetPattern);
      trackAssetRequests(context);
      await context.clock.setSystemTime(server.clock.now());
    });
    expect(consoleErrors).toEqual([]);
  },

  async context({ context, prepareContext }, use) {
    await prepareContext(context);
    await use(context);
  },

  /** A page on another device: it shares no storage with `page`. */
  async secondPage({ browser, baseURL, prepareContext }, use) {
    const context = await browser.newContext({ baseURL });
    await prepareContext(context);
    await use(await context.newPage());
    await context.close();
  },
});
