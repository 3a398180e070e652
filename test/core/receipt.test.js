import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { fillTemplate } from '@qistwar/core/messages/fillTemplate.js';
import { buildReceipt, formatReceiptReference, listReceiptLines } from '@qistwar/core/receipt.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { buildPlan } from '../support/planFixtures.js';

const buildPayment = (amount, date = '2027-02-10') => ({
  clientId: randomUUID(),
  method: 'cash',
  amount,
  date,
});

function buildReceipts(payments, events) {
  const plan = {
    ...replayPlan(buildPlan({ payments, events }), '2027-08-01'),
    customer: { name: 'Imran' },
  };
  return plan.payments.map((payment) => buildReceipt(plan, payment));
}

test('the reference is the start of the clientId', () => {
  assert.equal(formatReceiptReference('3f2a9c41-b7d0-4c55-9a10-0123456789ab'), 'R-3F2A-9C41-B7D0');
});

test('a receipt gives the balance and what falls due next', () => {
  const [{ balance, nextDueDate, nextDueAmount }] = buildReceipts([buildPayment(15_000)]);
  assert.deepEqual([balance, nextDueDate, nextDueAmount], [45_000, '2027-03-10', 5_000]);
});

test('a receipt for a plan that is still behind gives all that is overdue', () => {
  const [receipt] = buildReceipts([buildPayment(500, '2027-04-15')]);
  const [, balanceLines] = listReceiptLines(receipt);
  assert.deepEqual(balanceLines.slice(1), [
    { label: 'Still overdue', value: 'Rs 29,500' },
    { label: 'Overdue since', value: '10/02/2027' },
  ]);
});

test('a receipt message has the overdue line or the next due line, never both', () => {
  const template = 'Overdue {overdue}\nNext {nextDueAmount}';
  const [lateReceipt] = buildReceipts([buildPayment(500, '2027-04-15')]);
  const [onTimeReceipt] = buildReceipts([buildPayment(10_000)]);
  assert.equal(fillTemplate(template, lateReceipt), 'Overdue Rs 29,500');
  assert.equal(fillTemplate(template, onTimeReceipt), 'Next Rs 10,000');
});

for (const [amount, expectedText] of [
  [4_000, 'Part of installment 1'],
  [10_000, 'Installment 1'],
  [15_000, 'Installment 1, part of 2'],
  [20_000, 'Installments 1 and 2'],
  [35_000, 'Installments 1 to 3, part of 4'],
]) {
  test(`a first payment of ${amount} pays for "${expectedText}"`, () => {
    assert.equal(buildReceipts([buildPayment(amount)])[0].paidFor, expectedText);
  });
}

test('a reprint matches the original after a back-dated payment', () => {
  const payment = buildPayment(10_000);
  const [original] = buildReceipts([payment]);
  const [reprint] = buildReceipts([payment, buildPayment(7_000, '2027-01-20')]);
  assert.deepEqual(reprint, original);
});

test('the last receipt has no next due date', () => {
  const [, balanceLines] = listReceiptLines(buildReceipts([buildPayment(60_000)])[0]);
  assert.deepEqual(balanceLines, [{ label: 'Balance', value: 'Rs 0', isTotal: true }]);
});

test("only a settlement's own payment shows the discount", () => {
  const payments = [buildPayment(10_000), buildPayment(45_000)];
  const receipts = buildReceipts(payments, [{ kind: 'settled', date: '2027-02-10' }]);
  assert.deepEqual(
    receipts.map(({ discount, balance }) => ({ discount, balance })),
    [
      { discount: 0, balance: 50_000 },
      { discount: 5_000, balance: 0 },
    ],
  );
});
