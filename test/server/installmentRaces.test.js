import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { listInstallments } from '../../server/recovery/listInstallments.js';
import { addAccount } from '../support/recoveryInputs.js';
import { startTestServer } from '../support/testServer.js';
import { createShopOnStartDay } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);

let shop;
let plan;
beforeEach(async () => {
  shop = await createShopOnStartDay(server);
  plan = await addAccount(shop, '2026-12-10');
});

/** Lists the overdue installments, and runs `write()` once their keys have been read. */
async function listOverdueDuring(write) {
  let pendingWrite;
  const pool = {
    connect: () => server.pool.connect(),
    async query(statement, values) {
      const result = await server.pool.query(statement, values);
      await (pendingWrite ??= write());
      return result;
    },
  };
  const { items } = await listInstallments({
    pool,
    businessId: shop.business.id,
    today: server.clock.getToday(),
    query: { status: 'overdue', oldestOnly: true, limit: 50 },
  });
  return items.map(({ dueDate, outstanding, customer }) => [
    dueDate,
    outstanding,
    customer.arrears,
  ]);
}

test('a part payment during the read shows in every figure of its row', async () => {
  const rows = await listOverdueDuring(() => shop.addPayment(plan, 4000));
  assert.deepEqual(rows, [['2026-12-10', 6000, 16_000]]);
});

test('an installment that is paid during the read gives way to the next one', async () => {
  const rows = await listOverdueDuring(() => shop.addPayment(plan, 10_000));
  assert.deepEqual(rows, [['2027-01-10', 10_000, 10_000]]);
});

test('a payment that is deleted during the read makes its installment the oldest again', async () => {
  const payment = await shop.addPayment(plan, 10_000);
  const rows = await listOverdueDuring(() =>
    shop.owner.delete(`/payments/${payment.id}`, { reason: 'Wrong customer' }),
  );
  assert.deepEqual(rows, [['2026-12-10', 10_000, 20_000]]);
});

test('a plan that is paid off during the read is not listed', async () => {
  assert.deepEqual(await listOverdueDuring(() => shop.addPayment(plan, 60_000)), []);
});

test('a plan that is rescheduled during the read is listed under its new date', async () => {
  const rows = await listOverdueDuring(() =>
    shop.owner.patch(`/plans/${plan.id}`, { firstDueDate: '2027-01-05' }),
  );
  assert.deepEqual(rows, [['2027-01-05', 10_000, 10_000]]);
});
