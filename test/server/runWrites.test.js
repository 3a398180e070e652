import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import { queryRow } from '../../server/database/query.js';
import { runTransaction } from '../../server/database/runTransaction.js';
import { verifyBooks } from '../../server/verify/verifyBooks.js';
import { runWrite, runWrites } from '../../server/writes/runWrite.js';
import { hasBlockedSession } from '../support/hasBlockedSession.js';
import { callPaymentHandler } from '../support/paymentHandler.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.stop);
const shop = await createShop(server);
const otherShop = await createShop(server);

/** Returns a new plan with the `shop` that it belongs to. */
const addPlan = async (planShop = shop) => ({ shop: planShop, ...(await planShop.addPlan()) });
const addPlans = (count) => Promise.all(times(count, () => addPlan()));

/** Returns the `{ context, write }` that the route hands to the batcher. */
function buildRequest(plan, fields, member = plan.shop.owner.member) {
  const runPaymentWrite = (context, write) => ({ context, write });
  return callPaymentHandler(server, plan, fields, { member, runPaymentWrite });
}

/** Unlike the batcher, it has no lock timeout and no fallback that could hide a failure. */
const runBatch = (requests) => runWrites(server.dependencies, requests);

async function waitUntilBlockedOrSettled(batch) {
  let isSettled = false;
  Promise.allSettled([batch]).then(() => (isSettled = true));
  await waitUntil(() => isSettled || hasBlockedSession(server.pool));
}

/** Starts the batch of `requests` after another payment is written, and before that one commits. */
async function runBatchDuringPayment({ context, write }, requests) {
  let batch;
  await runWrite(context, {
    ...write,
    isCombined: false,
    async apply({ db, account }) {
      const result = write.apply({ db, account });
      // The reply follows those of the deferred writes.
      await db.query('SELECT');
      batch = runBatch(requests);
      await waitUntilBlockedOrSettled(batch);
      return result;
    },
  });
  return batch;
}

for (const index of [0, 1]) {
  test(`a batch waits for the account of payment ${index} and sees its holder's commit`, async () => {
    const plans = await addPlans(2);
    const requests = plans.map((plan) => buildRequest(plan));
    const outcomes = await runBatchDuringPayment(buildRequest(plans[index]), requests);
    assert.equal(outcomes[index].record.balanceAfter, 58_000);
  });

  test(`a batch waits for the clientId of payment ${index} and sees its holder's commit`, async () => {
    const requests = (await addPlans(2)).map((plan) => buildRequest(plan));
    const holder = buildRequest(await addPlan(), { clientId: requests[index].write.clientId });
    await assert.rejects(runBatchDuringPayment(holder, requests), { code: 'client_id_conflict' });
  });

  test(`a batch draws the log position of shop ${index} only under that log's lock`, async () => {
    const plans = sortBy([await addPlan(), await addPlan(otherShop)], 'shop.business.id');
    let batch;

    const { nextval: positionDuringSync } = await runTransaction(server.pool, async (db) => {
      const lockName = `activity ${plans[index].shop.business.id}`;
      await db.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [lockName]);
      batch = runBatch(plans.map((plan) => buildRequest(plan)));
      await waitUntilBlockedOrSettled(batch);
      return queryRow(db, "SELECT nextval('activity_positions')");
    });

    const statement = 'SELECT position FROM activity WHERE record_id = $1';
    const { position } = await queryRow(server.pool, statement, [(await batch)[index].record.id]);
    assert.ok(position > positionDuringSync);
  });
}

test("a batch does not find another shop's plan", async () => {
  const plans = [await addPlan(otherShop), { ...(await addPlan(otherShop)), shop }];
  await assert.rejects(runBatch(plans.map((plan) => buildRequest(plan))), { code: 'not_found' });
});

test('a batch finds a retry between two new payments', async () => {
  const requests = (await addPlans(3)).map((plan) => buildRequest(plan));
  await runBatch([requests[1]]);
  assert.deepEqual(
    (await runBatch(requests)).map(({ isRepeat }) => isRepeat),
    [false, true, false],
  );
});

test('a batch that mixes methods and roles leaves every stored figure correct', async () => {
  const agent = await shop.addMember('recovery');
  const requests = [];
  for (const { member } of [shop.owner, agent, agent]) {
    for (const method of ['bank_transfer', 'cash']) {
      requests.push(buildRequest(await addPlan(), { method }, member));
    }
  }
  await runBatch(requests);
  const differences = [];
  await verifyBooks({ ...server, onDifference: (difference) => differences.push(difference) });
  assert.deepEqual(differences, []);
});
