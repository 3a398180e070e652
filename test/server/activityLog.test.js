import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { queryRow } from '../../server/database/query.js';
import { runTransaction } from '../../server/database/runTransaction.js';
import { MAX_ENTRIES_BEHIND } from '../../server/sync/logCheckpoints.js';
import { appendEntry, readLogSnapshot } from '../../server/writes/activityLog.js';
import { hasBlockedSession } from '../support/hasBlockedSession.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';
import { waitUntil } from '../support/waitUntil.js';

const INSERT_ENTRIES = `
  INSERT INTO activity (business_id, position, action, summary, customer_ids, rebuilds_book, created_at)
  SELECT $1, nextval('activity_positions'), 'handover.create', 'Handed over', '{}', false, now()
  FROM generate_series(1, $2)`;

const COUNT_ADVISORY_LOCKS = `
  SELECT count(*) FROM pg_locks JOIN pg_database d ON d.oid = database
  WHERE locktype = 'advisory' AND datname = current_database()`;

const server = await startTestServer();
after(server.stop);

/** Logs a write to `customer` and leaves its transaction open. Returns the function that commits. */
async function beginWrite(testContext, shop, customer) {
  const client = await server.pool.connect();
  testContext.after(() => client.release(true));
  await client.query('BEGIN');
  await appendEntry(
    client,
    { businessId: shop.business.id, now: server.clock.now() },
    { action: 'customer.update', summary: 'Edited', customerIds: [customer.id] },
  );
  return () => client.query('COMMIT');
}

test("a payment does not wait for the commit of the shop's other write", async (testContext) => {
  const shop = await createShop(server);
  const plan = await shop.addPlan();
  await beginWrite(testContext, shop, await shop.addCustomer());

  const payment = await shop.addPayment(plan, 1000);

  assert.equal(payment.balanceAfter, plan.balance - 1000);
});

test('sync includes a write that commits after one with a higher position', async (testContext) => {
  const shop = await createShop(server);
  const slowCustomer = await shop.addCustomer({ name: 'Slow' });
  const { cursor } = await shop.owner.get('/sync/changes');
  const commitSlowWrite = await beginWrite(testContext, shop, slowCustomer);
  await shop.addCustomer({ name: 'Fast' });

  const pendingPage = shop.owner.get(`/sync/changes?since=${cursor}`);
  await waitUntil(() => hasBlockedSession(server.pool));
  await commitSlowWrite();

  const names = (await pendingPage).accounts.map((account) => account.customer.name);
  assert.deepEqual(names.sort(), ['Fast', 'Slow']);
});

test("sync does not wait for another shop's write", async (testContext) => {
  const [shop, otherShop] = [await createShop(server), await createShop(server)];
  await shop.addCustomer();
  await beginWrite(testContext, otherShop, await otherShop.addCustomer());

  const page = await shop.owner.get('/sync/changes');

  assert.equal(page.accounts.length, 1);
});

test('a write commits during a log snapshot, which does not see it', async () => {
  const shop = await createShop(server);

  const visibleCustomer = await readLogSnapshot(server.pool, shop.business.id, async (db) => {
    await db.query('SELECT');
    const { id } = await shop.addCustomer();
    return queryRow(db, 'SELECT FROM customers WHERE id = $1', [id]);
  });

  assert.equal(visibleCustomer, undefined);
});

test('a session lock is released if a later opening statement fails', async () => {
  const openingStatements = [
    { statement: 'SELECT pg_advisory_lock(1)' },
    { statement: 'BEGIN' },
    { statement: 'SELECT 1 / 0' },
  ];

  await assert.rejects(
    runTransaction(server.pool, () => {}, openingStatements),
    /division by zero/,
  );

  assert.deepEqual(await queryRow(server.pool, COUNT_ADVISORY_LOCKS), { count: 0 });
});

test("only a shop's own entries put its devices far enough behind for a rebuild", async () => {
  const [busyShop, idleShop] = [await createShop(server), await createShop(server)];
  const busyCursor = (await busyShop.owner.get('/sync/changes')).cursor;
  const idleCursor = (await idleShop.owner.get('/sync/changes')).cursor;
  await server.pool.query(INSERT_ENTRIES, [busyShop.business.id, MAX_ENTRIES_BEHIND + 1]);
  await idleShop.addCustomer();

  const busyPage = await busyShop.owner.get(`/sync/changes?since=${busyCursor}`);
  const idlePage = await idleShop.owner.get(`/sync/changes?since=${idleCursor}`);

  assert.deepEqual([busyPage.rebuild, idlePage.rebuild], [true, false]);
});

test('a device that is more than a page behind continues without a rebuild', async () => {
  const shop = await createShop(server);
  const { cursor } = await shop.owner.get('/sync/changes');
  await server.pool.query(INSERT_ENTRIES, [shop.business.id, 1000]);
  await shop.addCustomer();

  const firstPage = await shop.owner.get(`/sync/changes?since=${cursor}`);
  const secondPage = await shop.owner.get(`/sync/changes?since=${firstPage.cursor}`);

  assert.deepEqual(
    [firstPage.more, secondPage.rebuild, secondPage.accounts.length],
    [true, false, 1],
  );
});
