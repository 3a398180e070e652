import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { createServer } from '../../server/createServer.js';
import { createPool } from '../../server/database/createPool.js';
import { createApiClient } from '../support/apiClient.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';
import { waitUntil } from '../support/waitUntil.js';

// Shorter than the poll, so that a poll that is never woken fails the test.
const TEST_OPTIONS = { timeout: 20_000 };
const LISTENING_BACKENDS = `pg_stat_activity
  WHERE datname = current_database() AND query = 'LISTEN activity' AND state = 'idle'`;

const server = await startTestServer();
after(server.stop);

/** Starts a server that shares only the database with the first, and a long poll of `client` on it. */
async function startPollOnSecondServer(testContext, client) {
  const { cursor } = await client.get('/sync/changes');
  const pool = createPool(server.databaseUrl);
  const { app, close } = createServer({ ...server.dependencies, pool });
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  testContext.after(async () => {
    listener.close();
    listener.closeAllConnections();
    await close();
    await pool.end();
  });

  const secondClient = createApiClient(
    `http://127.0.0.1:${listener.address().port}/api`,
    client.session,
  );
  const response = secondClient.request('get', `/sync/changes?wait=25&since=${cursor}`);
  // A waiting poll holds no connection, so only the listening one is checked out.
  await waitUntil(async () => {
    const { rowCount } = await server.pool.query(`SELECT FROM ${LISTENING_BACKENDS}`);
    return rowCount === 1 && pool.totalCount - pool.idleCount === 1 && pool.idleCount > 0;
  });
  return { response, close };
}

test('a write on one server ends a poll on another', TEST_OPTIONS, async (testContext) => {
  const shop = await createShop(server);
  const poll = await startPollOnSecondServer(testContext, shop.owner);

  const customer = await shop.addCustomer();

  assert.equal((await poll.response).body.accounts[0].customer.id, customer.id);
});

test(
  'a write made while the listening connection is down still wakes the poll',
  TEST_OPTIONS,
  async (testContext) => {
    const shop = await createShop(server);
    const poll = await startPollOnSecondServer(testContext, shop.owner);
    await server.pool.query(`SELECT pg_terminate_backend(pid, 5000) FROM ${LISTENING_BACKENDS}`);

    const customer = await shop.addCustomer();

    assert.equal((await poll.response).body.accounts[0].customer.id, customer.id);
  },
);

test('a member removed during the poll gets a 403', TEST_OPTIONS, async (testContext) => {
  const shop = await createShop(server);
  const agent = await shop.addMember('recovery');
  const poll = await startPollOnSecondServer(testContext, agent);

  await shop.owner.delete(`/members/${agent.member.id}`);

  assertRefusal(await poll.response, 403, 'no_business');
});

test('closing the server ends a waiting poll', TEST_OPTIONS, async (testContext) => {
  const shop = await createShop(server);
  const poll = await startPollOnSecondServer(testContext, shop.owner);

  await poll.close();

  assert.deepEqual((await poll.response).body.accounts, []);
});

test('a poll that sees no change ends with the same cursor', TEST_OPTIONS, async () => {
  const shop = await createShop(server);
  const { cursor } = await shop.owner.get('/sync/changes');

  const page = await shop.owner.get(`/sync/changes?wait=1&since=${cursor}`);

  assert.deepEqual([page.cursor, page.accounts], [cursor, []]);
});
