import pino from 'pino';
import { readConfig } from '../../server/config.js';
import { startServer } from '../../server/startServer.js';
import { seedSampleShop } from '../sampleShop/seedSampleShop.js';
import { createMissingDatabase } from './createMissingDatabase.js';
import { startMailListener } from './startMailListener.js';

/** The system clock, except that it is fixed at the Date last passed to `set`, if any. */
function createSettableClock() {
  let fixedTime = null;
  return {
    now: () => fixedTime ?? new Date(),
    set(time) {
      fixedTime = time;
    },
  };
}

function printMail({ to, subject, text }) {
  console.log(`\n--- Mail to ${to}: ${subject} ---\n${text}`);
}

async function seedEmptyDatabase({ url, dependencies: { pool, clock } }) {
  const { rowCount } = await pool.query('SELECT FROM users LIMIT 1');
  if (rowCount > 0) return;
  console.log('Creating the sample shop…');
  await seedSampleShop({ apiUrl: `${url}/api`, clock });
}

/** Starts the real server on loopback, with the sample shop. Returns `{ url, stop }`. */
export async function startBackend({ databaseUrl, portalUrl, port = 0 }) {
  await createMissingDatabase(databaseUrl);
  const mailListener = await startMailListener(printMail);
  const config = readConfig({
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: 'a secret for development only, never for production',
    PUBLIC_URL: portalUrl,
    SMTP_URL: mailListener.url,
    MAIL_FROM: 'Qistwar <qistwar@example.com>',
    PORT: String(port),
    CHROMIUM_PATH: process.env.CHROMIUM_PATH,
  });
  const server = await startServer({
    config,
    logger: pino({ level: 'warn' }),
    clock: createSettableClock(),
  });
  await seedEmptyDatabase(server);

  async function stop() {
    await server.stop();
    await mailListener.stop();
  }

  return { url: server.url, stop };
}
