import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { summarizeAccount } from '@qistwar/core/book/figures.js';
import { getBusinessDay } from '@qistwar/core/days.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import { queryRow, queryRows } from '../../server/database/query.js';
import { createApiClient } from '../support/apiClient.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { runCleanups } from '../support/cleanups.js';
import { hasBlockedSession } from '../support/hasBlockedSession.js';
import { inspectPdf } from '../support/pdf.js';
import { runVerifyBooks } from '../support/runVerifyBooks.js';
import { signInDevice } from '../support/testDevice.js';
import { createShop } from '../support/testShop.js';
import { waitUntil } from '../support/waitUntil.js';
import { startPaymentStream } from './deployment/paymentStream.js';
import { createSharedCommitTrigger, interruptSharedCommit } from './deployment/sharedCommits.js';
import { startDeployment } from './deployment/startDeployment.js';

const TEST_OPTIONS = { timeout: 90_000 };
const PLAN_COUNT = 12;
const PAYMENTS_PER_PHASE = 10;

const SELECT_LAST_ENTRY = 'SELECT coalesce(max(entry_number), 0) AS entry_number FROM payments';
const SELECT_PAYMENTS_AFTER =
  'SELECT id, client_id, plan_id, amount FROM payments WHERE entry_number > $1';

let deployment, servers, shop, plans, agentClients;

after(runCleanups);
before(async () => {
  deployment = await startDeployment();
  servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  await createSharedCommitTrigger(deployment.pool);
  shop = await createShop(servers[0]);
  plans = await Promise.all(times(PLAN_COUNT, () => shop.addPlan({ months: 60 })));
  const { session } = await shop.addMember('recovery');
  agentClients = servers.map(({ apiUrl }) => createApiClient(apiUrl, session));
}, TEST_OPTIONS);

/**
 * Runs `runFault(stream)` under a stream of payments. Both servers must then take payments again,
 * the stored payments must be exactly the acknowledged ones, and verify-books must pass. Returns
 * the number of payments that a retry found already saved.
 */
async function assertRecovery(t, runFault) {
  const { pool, databaseUrl } = deployment;
  const { entryNumber } = await queryRow(pool, SELECT_LAST_ENTRY);
  const stream = startPaymentStream(agentClients, plans);
  t.after(stream.stop);
  await stream.waitForEachServer(PAYMENTS_PER_PHASE);
  await runFault(stream);
  await stream.waitForEachServer(PAYMENTS_PER_PHASE);
  const payments = await stream.stop();

  assert.deepEqual(
    sortBy(await queryRows(pool, SELECT_PAYMENTS_AFTER, [entryNumber]), 'id'),
    sortBy(payments, 'id').map((payment) => pick(payment, ['id', 'clientId', 'planId', 'amount'])),
  );
  const { exitCode, output } = await runVerifyBooks(databaseUrl);
  assert.equal(exitCode, 0, output);

  const retriedCount = payments.filter(({ retryCount }) => retryCount > 0).length;
  const repeatCount = payments.filter(({ isRepeat }) => isRepeat).length;
  t.diagnostic(
    `${payments.length} payments, ${retriedCount} retried, ${repeatCount} already saved`,
  );
  return repeatCount;
}

/** Blocks writes at their last statement, so that `injectFault` hits payments in mid-transaction. */
async function interruptPayments(stream, injectFault) {
  const { pool } = deployment;
  const lockHolder = await pool.connect();
  try {
    await lockHolder.query('BEGIN; LOCK TABLE activity IN SHARE MODE');
    await waitUntil(() => stream.isEverySenderWaiting() && hasBlockedSession(pool));
    await injectFault();
  } finally {
    // Destroying the connection releases the lock, whether or not PostgreSQL still runs.
    lockHolder.release(true);
  }
}

async function assertDatabaseUnavailable() {
  for (const client of agentClients) {
    assertRefusal(await client.request('get', '/health'), 503, 'database_unavailable');
    assertRefusal(await client.request('get', '/customers'), 503, 'database_unavailable');
  }
}

test('a server is killed with SIGKILL', TEST_OPTIONS, (t) =>
  assertRecovery(t, async (stream) => {
    await interruptPayments(stream, () => servers[1].stop('SIGKILL'));
    servers[1] = await deployment.restartServer(servers[1]);
  }),
);

test('PostgreSQL is stopped in immediate mode', TEST_OPTIONS, (t) =>
  assertRecovery(t, async (stream) => {
    await interruptPayments(stream, deployment.cluster.stopImmediately);
    await assertDatabaseUnavailable().finally(deployment.cluster.start);
  }),
);

test('a device that synced just before a crash misses no payment', TEST_OPTIONS, async (t) => {
  const device = await signInDevice(servers[0], shop.owner);
  await assertRecovery(t, async (stream) => {
    await device.pullChanges();
    await interruptPayments(stream, deployment.cluster.stopImmediately);
    await deployment.cluster.start();
  });

  await device.pullChanges();

  const today = getBusinessDay(new Date());
  for (const { id, customerId } of plans) {
    const { balance } = summarizeAccount(device.getBook().accounts.get(customerId), today);
    assert.equal(balance, (await shop.owner.get(`/plans/${id}`)).balance);
  }
});

test('the network to PostgreSQL is cut', TEST_OPTIONS, (t) =>
  assertRecovery(t, async (stream) => {
    await interruptPayments(stream, deployment.databaseProxy.stop);
    await assertDatabaseUnavailable().finally(deployment.databaseProxy.restart);
  }),
);

test('PostgreSQL terminates every session', TEST_OPTIONS, (t) => {
  const statement =
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = 'qistwar'";
  const terminateSessions = () => deployment.cluster.runCommand(`psql --command "${statement}"`);
  return assertRecovery(t, (stream) => interruptPayments(stream, terminateSessions));
});

test('the servers are killed during a shared commit', TEST_OPTIONS, async (t) => {
  // They restart before the commit ends, so that the retries can overlap it.
  async function replaceServers() {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    servers = await Promise.all(servers.map((server) => deployment.restartServer(server)));
  }
  const repeatCount = await assertRecovery(t, (stream) =>
    interruptSharedCommit({ pool: deployment.pool, servers, stream }, replaceServers),
  );
  assert.ok(repeatCount > 1, `repeatCount is ${repeatCount}`);
});

test('the network is cut during a shared commit', TEST_OPTIONS, async (t) => {
  const { pool, databaseProxy } = deployment;
  const repeatCount = await assertRecovery(t, async (stream) => {
    await interruptSharedCommit({ pool, servers, stream }, databaseProxy.stop);
    await databaseProxy.restart();
  });
  assert.ok(repeatCount > 1, `repeatCount is ${repeatCount}`);
});

test('PostgreSQL is stopped during a shared commit', TEST_OPTIONS, (t) => {
  const { pool, cluster } = deployment;
  return assertRecovery(t, async (stream) => {
    await interruptSharedCommit({ pool, servers, stream }, cluster.stopImmediately);
    await cluster.start();
  });
});

test("a server's Chromium is killed", TEST_OPTIONS, async (t) => {
  const pdfPath = `/customers/${(await shop.addPlan()).customerId}/statement/pdf`;
  await shop.owner.get(pdfPath);
  const [chromiumPid] = await deployment.chromium.readPids();

  await assertRecovery(t, async () => {
    process.kill(chromiumPid, 'SIGKILL');
    // This download fails if it arrives before the server has noticed the exit.
    const response = await shop.owner.request('get', pdfPath);
    if (response.status !== 200) assertRefusal(response, 503, 'pdf_failed');
    assert.equal(inspectPdf(await shop.owner.get(pdfPath)).pageCount, 1);
  });
});

test('the mail server stops', TEST_OPTIONS, (t) => {
  const sendInvite = () =>
    shop.owner.post('/invites', { role: 'staff', email: 'sana@example.test' });
  return assertRecovery(t, async (stream) => {
    await deployment.mailProxy.stop();
    assert.equal((await sendInvite()).emailStatus, 'failed');
    await stream.waitForEachServer(PAYMENTS_PER_PHASE);
    await deployment.mailProxy.restart();
    assert.equal((await sendInvite()).emailStatus, 'sent');
  });
});

test('PostgreSQL probes silent connections, so that a lost server machine frees its locks', async () => {
  const { tcpKeepalivesIdle } = await queryRow(deployment.pool, 'SHOW tcp_keepalives_idle');
  assert.equal(tcpKeepalivesIdle, '10');
});
