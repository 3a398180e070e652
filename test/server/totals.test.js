import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findTotalDifferences } from '../../server/totals/findTotalDifferences.js';
import { mergeTotals } from '../../server/totals/mergeTotals.js';
import { dumpBusiness } from '../support/businessRows.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const FIGURE_PATHS = [
  '/dashboard',
  '/customers/count',
  '/areas',
  '/calendar?month=2027-02',
  '/reports?from=2026-07-01&to=2027-06-30',
];

const server = await startTestServer();
after(server.stop);

const readFigures = ({ owner }) => Promise.all(FIGURE_PATHS.map((path) => owner.get(path)));

test('merging changes no figure', async () => {
  const shop = await createShop(server);
  const plan = await shop.addPlan({ firstDueDate: '2026-11-15' });
  await shop.addPayment(plan, 15_000);
  const payment = await shop.addPayment(plan, 700, { date: '2027-01-10' });
  await shop.owner.delete(`/payments/${payment.id}`, { reason: 'Entered twice' });
  const expected = await readFigures(shop);

  await mergeTotals(server);

  assert.deepEqual(await readFigures(shop), expected);
});

test("merging leaves one row for a member's cash payments of a day", async () => {
  const shop = await createShop(server);
  const plan = await shop.addPlan();
  await shop.addPayment(plan, 1000);
  await mergeTotals(server);
  await shop.addPayment(plan, 2000);

  await mergeTotals(server);

  const rowsByTable = await dumpBusiness(server.pool, shop.business.id);
  assert.equal(rowsByTable.collection_totals.length, 1);
});

test('merges that run during payments and during each other lose no delta', async () => {
  const shop = await createShop(server);
  const plans = await Promise.all([shop.addPlan(), shop.addPlan(), shop.addPlan()]);

  async function payAndMerge(plan) {
    for (const amount of [4000, 16_000, 10_000, 30_000]) {
      await Promise.all([shop.addPayment(plan, amount), mergeTotals(server)]);
    }
  }
  await Promise.all(plans.map(payAndMerge));

  assert.deepEqual(await findTotalDifferences(server.pool, shop.business.id), []);
});
