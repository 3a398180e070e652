import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import https from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { startMailListener } from '../../dev/runner/startMailListener.js';
import { createLogger, logError } from '../../server/createLogger.js';
import { runTransaction } from '../../server/database/runTransaction.js';
import { hasBlockedSession } from '../support/hasBlockedSession.js';
import { spawnServer, startServerProcess } from '../support/serverProcess.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { createShop } from '../support/testShop.js';
import { waitUntil } from '../support/waitUntil.js';

const database = await createTestDatabase();
after(database.drop);
const stoppedMailListener = await startMailListener(() => {});
await stoppedMailListener.stop();
const SETTINGS = { DATABASE_URL: database.databaseUrl, SMTP_URL: stoppedMailListener.url };

test('it refuses to start with a short secret, and names the setting', async () => {
  const serverProcess = spawnServer({ ...SETTINGS, AUTH_SECRET: 'short' });
  assert.equal(await serverProcess.exitCode, 1);
  assert.ok(serverProcess.outputLines.includes('AUTH_SECRET must have at least 32 characters'));
});

test('it exits when the reader of its log stops with it', { timeout: 60_000 }, async (t) => {
  const server = await startServerProcess(SETTINGS);
  t.after(() => server.stop('SIGKILL'));
  server.closeLogPipe();
  assert.equal(await server.stop(), 0);
});

test('it serves HTTPS with TLS_CERT and TLS_KEY', async (t) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'qistwar-tls-'));
  t.after(() => rm(directory, { recursive: true }));
  const opensslArguments =
    'req -x509 -newkey ed25519 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', opensslArguments.split(' '), { cwd: directory, stdio: 'ignore' });
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map((name) => path.join(directory, name));
  const server = await startServerProcess({
    ...SETTINGS,
    PUBLIC_URL: 'https://127.0.0.1',
    TLS_CERT,
    TLS_KEY,
  });
  t.after(() => server.stop());

  const [response] = await once(
    https.get(`${server.apiUrl}/health`, { ca: await readFile(TLS_CERT) }),
    'response',
  );
  assert.equal(response.resume().statusCode, 200);
});

describe('on SIGTERM', () => {
  let server, shop, customer, payment, poll, exitCode;

  before(async () => {
    server = await startServerProcess(SETTINGS);
    shop = await createShop(server);
    customer = await shop.addCustomer();
    await shop.owner.get(`/customers?q=${customer.cnic}`);
    await shop.owner.request('get', `/customers/${customer.mobile}`);
    const plan = await shop.addPlan();
    // Another business's poll, so that the payment is not what ends it.
    const otherShop = (await createShop(server)).owner;
    const { cursor } = await otherShop.get('/sync/changes');
    poll = otherShop.request('get', `/sync/changes?since=${cursor}&wait=25`);

    await runTransaction(database.pool, async (db) => {
      await db.query('SELECT FROM accounts WHERE customer_id = $1 FOR UPDATE', [plan.customerId]);
      payment = shop.addPayment(plan, 500);
      await waitUntil(() => hasBlockedSession(database.pool));
      server.stop();
      await server.waitForLog('Finishing open requests');
    });
    exitCode = await server.exitCode;
  });

  after(() => server.stop('SIGKILL'));

  test('a payment in progress completes', async () => {
    assert.equal((await payment).balanceAfter, 59_500);
  });

  test('a long poll completes', async () => {
    assert.equal((await poll).status, 200);
  });

  test('the process exits with 0', () => {
    assert.equal(exitCode, 0);
  });

  test('the log has the requests, but no CNIC, phone, e-mail address or token', () => {
    const log = server.outputLines.join('\n');
    const { email, password, session } = shop.owner;
    const secrets = [
      customer.cnic,
      customer.mobile.slice(-10),
      email,
      password,
      session.accessToken,
    ];
    assert.match(log, /"route":"\/payments","status":201/);
    assert.deepEqual(
      secrets.filter((secret) => log.includes(secret)),
      [],
    );
  });
});

test("personal data in an error's message is masked in the log", () => {
  const lines = [];
  const logger = createLogger({ write: (line) => lines.push(line) });
  logError(logger, new Error('35202-1234567-1, 0300 1234567, <ali@example.test>'), 'Failed');
  assert.match(JSON.parse(lines[0]).stack, /^Error: \[masked\], \[masked\], <\[masked\]>\n/);
});
