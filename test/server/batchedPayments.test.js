import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { lockAccount } from '../../server/accounts/loadAccount.js';
import { queryRow, queryRows } from '../../server/database/query.js';
import { runTransaction } from '../../server/database/runTransaction.js';
import { verifyBooks } from '../../server/verify/verifyBooks.js';
import { createWriteBatcher, MAX_BATCH_SIZE } from '../../server/writes/createWriteBatcher.js';
import { callPaymentHandler } from '../support/paymentHandler.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const PLAN_BALANCE = 60_000;

const server = await startTestServer();
after(server.stop);
const shop = await createShop(server);
const otherShop = await createShop(server);

/** Returns a new plan with the `shop` that it belongs to. */
const addPlan = async (planShop = shop) => ({ shop: planShop, ...(await planShop.addPlan()) });
const addPlans = (count) => Promise.all(times(count, () => addPlan()));

/** Calls the route's handler, because HTTP requests may arrive in different turns of the event loop. */
function sendPayment(plan, fields, dependencies) {
  return callPaymentHandler(server, plan, fields, dependencies);
}

/** Returns 'created', 'repeat' or the error code of each payment. */
async function listOutcomeCodes(payments) {
  return (await Promise.allSettled(payments)).map(
    ({ value, reason }) => reason?.code ?? (value.isRepeat ? 'repeat' : 'created'),
  );
}

function loadBalances(plans) {
  return Promise.all(
    plans.map(async (plan) => (await plan.shop.owner.get(`/plans/${plan.id}`)).balance),
  );
}

async function countPaymentTransactions(plans) {
  const statement = 'SELECT count(DISTINCT xmin::text) FROM payments WHERE plan_id = ANY($1)';
  return (await queryRow(server.pool, statement, [plans.map(({ id }) => id)])).count;
}

function loadLogEntries(outcomes) {
  const statement = `
    SELECT business_id, member_id, record_id, customer_ids FROM activity
    WHERE record_id = ANY($1) ORDER BY position`;
  return queryRows(server.pool, statement, [outcomes.map(({ record }) => record.id)]);
}

test('simultaneous payments share a transaction', async () => {
  const plans = await addPlans(MAX_BATCH_SIZE);
  await Promise.all(plans.map((plan) => sendPayment(plan)));
  assert.equal(await countPaymentTransactions(plans), 1);
});

test('a payment beyond MAX_BATCH_SIZE gets another transaction', async () => {
  const plans = await addPlans(MAX_BATCH_SIZE + 1);
  await Promise.all(plans.map((plan) => sendPayment(plan)));
  assert.notEqual(await countPaymentTransactions(plans), 1);
});

test('payments of two shops each get their own record', async () => {
  const plans = [await addPlan(), await addPlan(otherShop), await addPlan()];
  const outcomes = await Promise.all(plans.map((plan) => sendPayment(plan)));
  assert.deepEqual(
    outcomes.map(({ record }) => [record.planId, record.receivedBy]),
    plans.map((plan) => [plan.id, plan.shop.owner.member.id]),
  );
});

test('a batch logs each payment under its own shop, member and customer', async () => {
  const plans = [await addPlan(), await addPlan(otherShop)];
  const outcomes = await Promise.all(plans.map((plan) => sendPayment(plan)));
  const expectedEntries = plans.map((plan, index) => ({
    businessId: plan.shop.business.id,
    memberId: plan.shop.owner.member.id,
    recordId: outcomes[index].record.id,
    customerIds: [plan.customerId],
  }));
  assert.deepEqual(new Set(await loadLogEntries(outcomes)), new Set(expectedEntries));
});

test("a batch locks the shops' logs in the order of their ids", async () => {
  const [firstShop, secondShop] = sortBy([shop, otherShop], 'business.id');
  const plans = [await addPlan(secondShop), await addPlan(firstShop)];
  const entries = await loadLogEntries(await Promise.all(plans.map((plan) => sendPayment(plan))));
  assert.deepEqual(
    entries.map(({ businessId }) => businessId),
    [firstShop.business.id, secondShop.business.id],
  );
});

test("a batch notifies each shop's devices", async (t) => {
  const plans = [await addPlan(), await addPlan(otherShop)];
  const publish = t.mock.method(server.dependencies.changeFeed, 'publish');
  await Promise.all(plans.map((plan) => sendPayment(plan)));
  assert.deepEqual(
    publish.mock.calls.map((call) => call.arguments[0]),
    [shop.business.id, otherShop.business.id],
  );
});

test('a refused payment does not fail the rest of its batch', async () => {
  const plans = await addPlans(2);
  const payments = [sendPayment(plans[0]), sendPayment(plans[1], { amount: PLAN_BALANCE + 1 })];
  assert.deepEqual(await listOutcomeCodes(payments), ['created', 'exceeds_balance']);
  assert.deepEqual(await loadBalances(plans), [59_000, 60_000]);
});

test('a failed statement does not fail the rest of its batch', async () => {
  const plans = await addPlans(2);
  const payments = [sendPayment(plans[0]), sendPayment(plans[1], { method: 'cheque' })];
  const invalidEnumCode = '22P02';
  assert.deepEqual(await listOutcomeCodes(payments), ['created', invalidEnumCode]);
  assert.deepEqual(await loadBalances(plans), [59_000, 60_000]);
});

test('two payments in a batch cannot overpay one plan', async () => {
  const plan = await addPlan();
  const payments = times(2, () => sendPayment(plan, { amount: 40_000 }));
  assert.deepEqual((await listOutcomeCodes(payments)).sort(), ['created', 'exceeds_balance']);
  assert.deepEqual(await loadBalances([plan]), [20_000]);
});

test("payments to two plans of one customer both reach the customer's stored balance", async () => {
  const plan = await addPlan();
  const secondPlan = { shop, ...(await shop.addPlan({ customerId: plan.customerId })) };
  await Promise.all([sendPayment(plan), sendPayment(secondPlan)]);
  const statement = 'SELECT balance FROM accounts WHERE customer_id = $1';
  assert.deepEqual(await queryRow(server.pool, statement, [plan.customerId]), { balance: 118_000 });
});

test('a payment and its retry in one batch are recorded once', async () => {
  const plan = await addPlan();
  const clientId = randomUUID();
  const payments = times(2, () => sendPayment(plan, { clientId }));
  assert.deepEqual((await listOutcomeCodes(payments)).sort(), ['created', 'repeat']);
  assert.deepEqual(await loadBalances([plan]), [59_000]);
});

test('a retry that shares a batch with a new payment gets its first record', async () => {
  const [paidPlan, otherPlan] = await addPlans(2);
  const clientId = randomUUID();
  const { record } = await sendPayment(paidPlan, { clientId });
  const payments = [sendPayment(otherPlan), sendPayment(paidPlan, { clientId })];
  assert.deepEqual(await listOutcomeCodes(payments), ['created', 'repeat']);
  assert.equal((await payments[1]).record.id, record.id);
  assert.deepEqual(await loadBalances([paidPlan, otherPlan]), [59_000, 59_000]);
});

test('one clientId for two customers in a batch is a conflict', async () => {
  const clientId = randomUUID();
  const payments = (await addPlans(2)).map((plan) => sendPayment(plan, { clientId }));
  assert.deepEqual((await listOutcomeCodes(payments)).sort(), ['client_id_conflict', 'created']);
});

test('a locked account holds up only its own payment', { timeout: 30_000 }, async () => {
  const [lockedPlan, otherPlan] = await addPlans(2);
  let waitingPayment;

  await runTransaction(server.pool, async (db) => {
    await lockAccount(db, shop.business.id, { planId: lockedPlan.id });
    waitingPayment = sendPayment(lockedPlan);
    await sendPayment(otherPlan);
    assert.deepEqual(await loadBalances([lockedPlan, otherPlan]), [60_000, 59_000]);
  });

  assert.equal((await waitingPayment).record.balanceAfter, 59_000);
});

test("a batch's lock_timeout does not stay on its connection", async () => {
  await Promise.all((await addPlans(2)).map((plan) => sendPayment(plan)));
  const rows = await Promise.all(
    times(server.pool.totalCount, () => queryRow(server.pool, 'SHOW lock_timeout')),
  );
  assert.deepEqual(new Set(rows.map(({ lockTimeout }) => lockTimeout)), new Set(['0']));
});

test('a batch that cannot reach the database is not run again', async (t) => {
  const error = Object.assign(new Error('connect ECONNREFUSED'), { code: 'ECONNREFUSED' });
  const pool = { connect: t.mock.fn(() => Promise.reject(error)) };
  const dependencies = { pool, runPaymentWrite: createWriteBatcher({ pool }) };
  const payments = (await addPlans(2)).map((plan) => sendPayment(plan, {}, dependencies));
  assert.deepEqual(await listOutcomeCodes(payments), ['ECONNREFUSED', 'ECONNREFUSED']);
  assert.equal(pool.connect.mock.callCount(), 1);
});

test('any simultaneous payments lower each balance by exactly those that were created', async () => {
  const planShops = [shop, shop, shop, otherShop, otherShop, otherShop];
  const inputArbitrary = fc.record({
    planIndex: fc.nat(planShops.length - 1),
    amount: fc.integer({ min: 1, max: 70_000 }),
  });
  const inputsArbitrary = fc.array(inputArbitrary, { minLength: 2, maxLength: 12 });

  const property = fc.asyncProperty(inputsArbitrary, async (inputs) => {
    const plans = await Promise.all(planShops.map((planShop) => addPlan(planShop)));
    const codes = await listOutcomeCodes(
      inputs.map(({ planIndex, amount }) => sendPayment(plans[planIndex], { amount })),
    );
    const createdInputs = inputs.filter((_, index) => codes[index] === 'created');
    const sumCreatedAmounts = (planIndex) =>
      sumBy(createdInputs, (input) => (input.planIndex === planIndex ? input.amount : 0));
    assert.deepEqual(
      await loadBalances(plans),
      plans.map((_, planIndex) => PLAN_BALANCE - sumCreatedAmounts(planIndex)),
    );
  });
  await fc.assert(property, { seed: 9, numRuns: 15 });
});

test('batched payments leave every stored figure correct', async () => {
  const plans = [await addPlan(), await addPlan(otherShop)];
  await Promise.all(plans.map((plan) => sendPayment(plan, { amount: 25_000 })));
  const differences = [];
  await verifyBooks({ ...server, onDifference: (difference) => differences.push(difference) });
  assert.deepEqual(differences, []);
});
