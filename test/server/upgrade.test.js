import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { hashPassword } from '../../server/auth/passwords.js';
import { migrateDatabase } from '../../server/database/migrateDatabase.js';
import { queryRow } from '../../server/database/query.js';
import { runTransaction } from '../../server/database/runTransaction.js';
import { createApiClient } from '../support/apiClient.js';
import { hasBlockedSession } from '../support/hasBlockedSession.js';
import { buildPaymentInput } from '../support/inputs.js';
import { runVerifyBooks } from '../support/runVerifyBooks.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { waitUntil } from '../support/waitUntil.js';

const RELEASE = {
  migrationCount: 13,
  dumpUrl: new URL('releases/1.0.0.sql', import.meta.url),
  ownerSyncCursor:
    'WyI1OWU0MWRmOS04Yjc3LTQ4N2YtODU2OS00MTE4ZDEwNzNiMTAiLCJvd25lciIsMTUsMTQ2MTczMTAzMl0',
  importedPlanId: '840f8f11-75da-4728-9e19-81a5d027d18f',
};
const MIGRATION_COUNT_OF_1_3_0 = 26;
const UNUSED_SMTP_URL = 'smtp://127.0.0.1:1';

const SET_OWNER_PASSWORD = `
  UPDATE users SET password_hash = $1 WHERE id = (SELECT user_id FROM members WHERE role = 'owner')
  RETURNING email`;

async function createReleaseDatabase() {
  const database = await createTestDatabase({ migrationCount: RELEASE.migrationCount });
  await database.pool.query(await readFile(RELEASE.dumpUrl, 'utf8'));
  return database;
}

const { pool, databaseUrl, drop } = await createReleaseDatabase();
let server;
let owner;

before(async () => {
  const password = randomUUID();
  const { email } = await queryRow(pool, SET_OWNER_PASSWORD, [await hashPassword(password)]);
  server = await startServerProcess({ DATABASE_URL: databaseUrl, SMTP_URL: UNUSED_SMTP_URL });
  const session = await createApiClient(server.apiUrl).post('/auth/signin', { email, password });
  owner = createApiClient(server.apiUrl, session);
});

after(async () => {
  await server?.stop();
  await drop();
});

test('every stored figure matches its records', async () => {
  const { exitCode, output } = await runVerifyBooks(databaseUrl);
  assert.equal(exitCode, 0, output);
});

test('the report is the same', async () => {
  const report = await owner.get('/reports?from=2025-01-01&to=2025-12-31');
  assert.deepEqual(
    [report.collections.total, report.advances, report.outstanding.total, report.newPlans.amount],
    [10_000, 13_000, 59_000, 82_000],
  );
});

test("the agent's cash in hand is the same", async () => {
  assert.equal((await owner.get('/cash')).items[0].inHand, 6000);
});

test("the blacklist has a renamed customer's current name", async () => {
  assert.equal((await owner.get('/blacklist')).items[0].name, 'Zahid Rana');
});

test("a search finds the release's customers", async () => {
  const { items } = await owner.get('/customers?q=ran');
  assert.deepEqual(
    items.map(({ name }) => name),
    ['Imran Yousaf', 'Zahid Rana'],
  );
});

test("a device with the release's cursor rebuilds its book", async () => {
  const page = await owner.get(`/sync/changes?since=${RELEASE.ownerSyncCursor}`);
  assert.deepEqual([page.rebuild, page.accounts.length], [true, 3]);
});

test('a new payment blocks the undo of an earlier import', async () => {
  const payment = { planId: RELEASE.importedPlanId, amount: 3000, date: '2025-04-12' };
  await owner.post('/payments', buildPaymentInput(payment));
  assert.equal((await owner.get('/imports')).items[0].canUndo, false);
});

test('new positions follow that of a write which commits during the migration', async (t) => {
  const database = await createReleaseDatabase();
  t.after(database.drop);
  let migration;

  await runTransaction(database.pool, async (db) => {
    await db.query('UPDATE activity_counters SET position = 100');
    migration = migrateDatabase(database.pool);
    await waitUntil(() => hasBlockedSession(database.pool));
  });
  await migration;

  const { nextval } = await queryRow(database.pool, "SELECT nextval('activity_positions')");
  assert.equal(nextval, 101);
});

// A payment reads plans and then waits for the migration's lock on payments, so a wait would deadlock.
test('the upgrade from 1.3.0 does not wait for a transaction that has read plans', async (t) => {
  const database = await createTestDatabase({ migrationCount: MIGRATION_COUNT_OF_1_3_0 });
  t.after(database.drop);
  let isMigrated = false;

  await runTransaction(database.pool, async (db) => {
    await db.query('SELECT FROM plans');
    migrateDatabase(database.pool).then(() => (isMigrated = true));
    await waitUntil(() => isMigrated || hasBlockedSession(database.pool));

    assert.equal(isMigrated, true);
  });
});
