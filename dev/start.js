// `npm run dev`: the API, the sample shop, a mail listener and Expo, in one terminal.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { ROLE_LABELS } from '@qistwar/core/labels.js';
import { ConfigError } from '../server/config.js';
import { startBackend } from './runner/startBackend.js';
import { startExpo } from './runner/startExpo.js';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './sampleShop/team.js';

const POLL_INTERVAL_MS = 250;

if (existsSync('.env')) process.loadEnvFile();
const { DATABASE_URL = 'postgres://127.0.0.1/qistwar_dev', PORT = '8081' } = process.env;
const { values: flags } = parseArgs({ options: { lan: { type: 'boolean' } } });
const portalUrl = `http://localhost:${PORT}`;

/** Resolves once Metro answers. If Metro fails to start, the process exits with it. */
async function waitForPortal() {
  while (!(await fetch(`${portalUrl}/api/health`).catch(() => null))) await delay(POLL_INTERVAL_MS);
}

function printSampleLogins() {
  console.log(`\nQistwar: ${portalUrl}\nSample logins, all with the password ${SAMPLE_PASSWORD}`);
  for (const { role, email } of Object.values(SAMPLE_LOGINS)) {
    console.log(`  ${ROLE_LABELS[role].padEnd(16)}${email}`);
  }
  console.log('Mail is printed here instead of being sent.\n');
}

try {
  const backend = await startBackend({ databaseUrl: DATABASE_URL, portalUrl });
  const expo = startExpo({ port: PORT, backendUrl: backend.url, isOnLan: flags.lan });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
  waitForPortal().then(printSampleLogins);

  const [exitCode] = await once(expo, 'exit');
  await backend.stop();
  process.exit(exitCode ?? 0);
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exit(1);
}
