import { fileURLToPath } from 'node:url';
import { test as baseTest, expect } from '@playwright/test';
import { startMailListener } from '../../../dev/runner/startMailListener.js';
import { createMailer } from '../../../server/mail/createMailer.js';
import { startTestServer } from '../../support/testServer.js';
import { createShop } from '../../support/testShop.js';
import { collectConsoleErrors } from './consoleErrors.js';

export { expect };

export const test = baseTest.extend({
  /** The production web build that `npm run build:test` writes. */
  portalDirectory: [
    fileURLToPath(new URL('../../../build/web', import.meta.url)),
    { option: true },
  ],

  /** The real server with its own database. `sentMail` holds what its SMTP listener received. */
  async server({ portalDirectory }, use) {
    const sentMail = [];
    const mailListener = await startMailListener((mail) => sentMail.push(mail));
    const server = await startTestServer({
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
  async prepareContext({ server }, use) {
    const consoleErrors = [];
    await use(async (context) => {
      collectConsoleErrors(context, consoleErrors);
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
