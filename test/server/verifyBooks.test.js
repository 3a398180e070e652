import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { addDays, addMonths, getBusinessDay } from '@qistwar/core/days.js';
import uniq from 'lodash/uniq.js';
import { verifyBooks } from '../../server/verify/verifyBooks.js';
import { buildPaymentInput } from '../support/inputs.js';
import { buildPromiseInput } from '../support/recoveryInputs.js';
import { buildRegisterCsv, importRegister } from '../support/registers.js';
import { runVerifyBooks } from '../support/runVerifyBooks.js';
import { createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

// The command reads the system clock, so the shop's records are dated by it too.
const today = getBusinessDay(new Date());
const server = await startTestServer({ clock: createTestClock(today) });
after(server.stop);

let shop, overduePlan;

// One record of every kind that the cash ledger has an entry for, or must have none for.
before(async () => {
  shop = await createShop(server);
  const { owner, business } = shop;
  const staff = await shop.addMember('staff');
  overduePlan = await shop.addPlan({ firstDueDate: addDays(today, -3) }, staff);
  await owner.patch(`/plans/${overduePlan.id}`, { advance: 12_000 });
  await shop.addPayment(overduePlan, 4000, {}, staff);
  const payment = await shop.addPayment(overduePlan, 700, {}, staff);
  await owner.delete(`/payments/${payment.id}`, { reason: 'Entered twice' });
  const heldPayment = await staff.post('/held-payments', {
    ...buildPaymentInput({ planId: overduePlan.id, amount: 900, date: today }),
    businessId: business.id,
    reason: 'Exceeds balance',
  });
  await owner.post(`/held-payments/${heldPayment.id}/resolve`, {
    planId: overduePlan.id,
    appliedAmount: 600,
  });
  await owner.post('/handovers', {
    clientId: randomUUID(),
    amount: 5000,
    memberId: staff.member.id,
  });
  await staff.post('/handovers', { clientId: randomUUID(), amount: 1000 });
  const cancelledPlan = await shop.addPlan();
  await owner.post(`/plans/${cancelledPlan.id}/cancel`, { reason: 'Returned', refund: 8000 });
  await shop.addPlan({ firstDueDate: addMonths(today, -1), openingAmount: 20_000 });
  await importRegister(shop, buildRegisterCsv({}));
  await owner.post('/visits', buildPromiseInput(overduePlan, addDays(today, 1), 1000));
});

async function listDifferences(options) {
  const differences = [];
  const onDifference = (difference) => differences.push(difference);
  await verifyBooks({
    pool: server.pool,
    clock: server.clock,
    batchSize: 3,
    onDifference,
    ...options,
  });
  return differences;
}

/** Runs `statement` in a transaction that the test rolls back, and returns a pool that reads in it. */
async function createCorruptedPool(t, statement) {
  const client = await server.pool.connect();
  t.after(async () => {
    await client.query('ROLLBACK');
    client.release();
  });
  await client.query(`BEGIN; ${statement}`);
  // The verifier's own BEGIN and COMMIT would end this transaction.
  const query = (config, values) =>
    client.query(/^(BEGIN|COMMIT)/.test(config) ? 'SELECT' : config, values);
  return {
    query,
    connect: async () => Object.assign(Object.create(client), { query, release() {} }),
  };
}

test('books that the server wrote have no difference', async () => {
  assert.deepEqual(await listDifferences(), []);
});

test('an account that awaits its overdue review is not a difference', async () => {
  for (const dayCount of [1, 20, 200]) {
    assert.deepEqual(
      await listDifferences({ clock: createTestClock(addDays(today, dayCount)) }),
      [],
    );
  }
});

test('wrong arrears are noticed on an account that awaits its overdue review', async (t) => {
  const pool = await createCorruptedPool(
    t,
    `UPDATE accounts SET arrears = 1 WHERE customer_id = '${overduePlan.customerId}'`,
  );
  assert.deepEqual(await listDifferences({ pool, clock: createTestClock(addDays(today, 40)) }), [
    {
      businessId: shop.business.id,
      record: `account ${overduePlan.customerId}`,
      figure: 'arrears',
      stored: 1,
      expected: 5000,
    },
  ]);
});

describe('it notices', () => {
  const CORRUPTIONS = [
    ['account balance', 'UPDATE accounts SET balance = balance + 1'],
    ['account riskScore', 'UPDATE accounts SET risk_score = 1'],
    ['account nextDueDate', 'UPDATE accounts SET next_due_date = next_due_date + 1'],
    ['account reviewOn', 'UPDATE accounts SET review_on = NULL'],
    ['account lastPaidOn', 'UPDATE accounts SET last_paid_on = NULL'],
    ['account row', 'DELETE FROM accounts'],
    ['plan status', "UPDATE plans SET status = 'completed'"],
    ['plan paidAmount', 'UPDATE plans SET paid_amount = paid_amount + balance, balance = 0'],
    [
      'plan forgivenAmount',
      'UPDATE plans SET forgiven_amount = forgiven_amount + balance, balance = 0',
    ],
    ['plan closedOn', 'UPDATE plans SET closed_on = closed_on - 1'],
    [
      'installment paid',
      'UPDATE installments SET paid = 0, outstanding = 0, collected = 0, forgiven = 0',
    ],
    ['installment collected', 'UPDATE installments SET collected = 0'],
    ['installment outstanding', 'UPDATE installments SET outstanding = 0'],
    ['installment dueDate', 'UPDATE installments SET due_date = due_date + 1'],
    ['installment row', 'DELETE FROM installments WHERE seq = 6'],
    ['installment row', 'UPDATE plans SET months = 5'],
    ['plan paidAmount', 'DELETE FROM payments WHERE amount = 4000'],
    ['ledger_receipts amount', "DELETE FROM cash_entries WHERE kind = 'payment'"],
    ['ledger_receipts amount', "UPDATE held_payments SET method = 'bank_transfer'"],
    ['ledger_deletions amount', "DELETE FROM cash_entries WHERE kind = 'payment_deleted'"],
    ['ledger_returns amount', "DELETE FROM cash_entries WHERE kind = 'held_returned'"],
    ['ledger_advances amount', "DELETE FROM cash_entries WHERE kind = 'advance_changed'"],
    ['ledger_refunds amount', 'UPDATE plan_events SET refund = refund + 1'],
    [
      'ledger_handovers amount',
      "UPDATE handovers SET status = 'rejected' WHERE status = 'confirmed'",
    ],
    ['plan_totals balance', 'UPDATE plan_totals SET balance = balance + 1'],
    ['cash_days amount', 'UPDATE cash_days SET amount = amount + 1'],
    ['cash_days amount', 'UPDATE cash_days SET day = day - 1'],
    ['due_totals outstanding', 'UPDATE due_totals SET outstanding = 0'],
    ['collection_totals markup', 'UPDATE collection_totals SET markup = 0'],
    ['area_totals count', 'DELETE FROM area_totals'],
    ['record_counts count', 'DELETE FROM record_counts'],
    ['paid_promises promised_amount', 'UPDATE visits SET is_marked_paid = true'],
  ];

  for (const [expectedFigure, statement] of CORRUPTIONS) {
    test(`${expectedFigure} after ${statement}`, async (t) => {
      const differences = await listDifferences({ pool: await createCorruptedPool(t, statement) });
      const figures = uniq(
        differences.map(({ record, figure }) => `${record.split(' ')[0]} ${figure}`),
      );
      assert.ok(figures.includes(expectedFigure), `Reported figures: ${figures}`);
    });
  }
});

describe('the command', () => {
  test('exits with 0 and counts what it checked', async () => {
    assert.deepEqual(await runVerifyBooks(server.databaseUrl), {
      exitCode: 0,
      output: 'Found 0 differences (businesses: 1, accounts: 4, plans: 4)\n',
    });
  });

  test('exits with 1 and names the record and both values of a difference', async (t) => {
    const { id } = await shop.addCustomer();
    t.after(() => shop.owner.delete(`/customers/${id}`));
    await server.pool.query('UPDATE accounts SET balance = 7 WHERE customer_id = $1', [id]);

    const { exitCode, output } = await runVerifyBooks(server.databaseUrl);

    assert.equal(exitCode, 1);
    assert.ok(
      output.includes(`business ${shop.business.id} account ${id}: balance is 7, expected 0`),
      output,
    );
  });

  test('exits with 2 if it cannot run', async () => {
    assert.deepEqual(await runVerifyBooks(''), {
      exitCode: 2,
      output: 'The books could not be verified: DATABASE_URL is required\n',
    });
  });
});
