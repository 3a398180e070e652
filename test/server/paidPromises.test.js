import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { queryRow } from '../../server/database/query.js';
import { runTransaction } from '../../server/database/runTransaction.js';
import { markPaidPromises } from '../../server/rounds/paidPromises.js';
import { addAccount, buildPromiseInput } from '../support/recoveryInputs.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const VISIT_DAY = '2027-01-15';
const PROMISED_DAY = '2027-01-16';
const PROMISED_AMOUNT = 5000;

const server = await startTestServer();
after(server.stop);

let shop, plan, visit;
beforeEach(async () => {
  server.clock.setDay(VISIT_DAY);
  shop = await createShop(server);
  plan = await addAccount(shop, '2027-01-10');
  visit = await shop.owner.post('/visits', buildPromiseInput(plan, PROMISED_DAY, PROMISED_AMOUNT));
  server.clock.setDay(PROMISED_DAY);
});

async function isMarkedPaid() {
  const statement = 'SELECT is_marked_paid FROM visits WHERE id = $1';
  return (await queryRow(server.pool, statement, [visit.id])).isMarkedPaid;
}

test("a promise is marked once the payments on the customer's plans add up to it", async () => {
  await shop.addPayment(plan, PROMISED_AMOUNT - 1000);
  await shop.addPayment(await shop.addPlan({ customerId: plan.customerId }), 1000);

  await markPaidPromises(server);

  assert.equal(await isMarkedPaid(), true);
});

test('a promise that is a rupee short is not marked', async () => {
  await shop.addPayment(plan, PROMISED_AMOUNT - 1);

  await markPaidPromises(server);

  assert.equal(await isMarkedPaid(), false);
});

test('a payment on the day of the visit does not mark the promise', async () => {
  await shop.addPayment(plan, PROMISED_AMOUNT, { date: VISIT_DAY });

  await markPaidPromises(server);

  assert.equal(await isMarkedPaid(), false);
});

test('a deleted payment does not mark the promise', async () => {
  const payment = await shop.addPayment(plan, PROMISED_AMOUNT);
  await shop.owner.delete(`/payments/${payment.id}`, { reason: 'Entered twice' });

  await markPaidPromises(server);

  assert.equal(await isMarkedPaid(), false);
});

test('a payment whose deletion commits after the job does not mark the promise', async () => {
  const payment = await shop.addPayment(plan, PROMISED_AMOUNT);

  await runTransaction(server.pool, async (db) => {
    await db.query('UPDATE payments SET deleted_at = now() WHERE id = $1', [payment.id]);
    await markPaidPromises(server);
  });

  assert.equal(await isMarkedPaid(), false);
});

test('a payment that is deleted after the job selects the promise does not mark it', async (t) => {
  const payment = await shop.addPayment(plan, PROMISED_AMOUNT);
  const client = await server.pool.connect();
  t.after(() => client.release());
  // The deletion shares the job's connection, because by then another would wait for its lock.
  async function query(statement, values) {
    const result = await client.query(statement, values);
    if (result.rows.flat().includes(visit.id)) {
      await client.query('UPDATE payments SET deleted_at = now() WHERE id = $1', [payment.id]);
    }
    return result;
  }

  await markPaidPromises({ pool: { query, connect: () => ({ query, release() {} }) } });

  assert.equal(await isMarkedPaid(), false);
});
