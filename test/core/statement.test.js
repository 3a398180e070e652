import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { replayAccount } from '@qistwar/core/account.js';
import { addDays } from '@qistwar/core/days.js';
import { buildStatement } from '@qistwar/core/statement.js';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { buildPlan, PROPERTY_OPTIONS } from '../support/planFixtures.js';

const SALE_DATE = '2027-01-10';
const TODAY = '2027-12-01';

// The limits keep the opening amount and payments within the smallest plan's 50,000.
const paymentArbitrary = fc.record({
  clientId: fc.uuid(),
  amount: fc.integer({ min: 1, max: 8_000 }),
  date: fc.nat(300).map((dayCount) => addDays(SALE_DATE, dayCount)),
  deletedAt: fc.constantFrom(null, null, TODAY),
});

const eventsArbitrary = fc
  .constantFrom(
    [],
    [{ kind: 'settled' }],
    [{ kind: 'written_off' }],
    [{ kind: 'repossessed' }],
    [{ kind: 'cancelled', refund: 0 }],
    [{ kind: 'cancelled', refund: 2_500 }],
    [{ kind: 'written_off' }, { kind: 'reopened' }],
  )
  .map((events) => events.map((event) => ({ ...event, date: TODAY })));

const planArbitrary = fc
  .record({
    cashPrice: fc.integer({ min: 60_000, max: 900_000 }),
    advance: fc.integer({ min: 2_500, max: 10_000 }),
    markupPct: fc.nat(200),
    months: fc.integer({ min: 1, max: 60 }),
    openingAmount: fc.oneof(fc.constant(0), fc.nat(10_000)),
    payments: fc.array(paymentArbitrary, { maxLength: 5 }),
    events: eventsArbitrary,
  })
  .map(buildPlan);

const replayPlans = (plans) => replayAccount({ plans, guarantorLinks: [] }, TODAY);

function assertForAnyAccount(assertProperty) {
  const property = fc.property(fc.array(planArbitrary, { minLength: 1, maxLength: 4 }), (plans) => {
    const account = replayPlans(plans);
    assertProperty(buildStatement(account.plans), account);
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

test("a statement's running balance ends at the account's balance", () => {
  assertForAnyAccount(({ entries }, account) =>
    assert.equal(entries.at(-1).balance, account.balance),
  );
});

test('purchases less payments and adjustments are the balance', () => {
  assertForAnyAccount(({ purchased, paid, waived, balance }) =>
    assert.equal(purchased - paid - waived, balance),
  );
});

test('the running balance is never negative', () => {
  assertForAnyAccount(({ entries }) => assert.ok(entries.every(({ balance }) => balance >= 0)));
});

test('the payment entries sum to the undeleted payments', () => {
  assertForAnyAccount(({ entries }, { plans }) => {
    const payments = plans.flatMap((plan) => plan.payments).filter(({ deletedAt }) => !deletedAt);
    const paymentEntries = entries.filter(({ kind }) => kind === 'payment');
    assert.equal(sumBy(paymentEntries, 'credit'), sumBy(payments, 'amount'));
  });
});

test('a cancelled plan lists its entries by date, with the refund before the cancellation', () => {
  const plan = buildPlan({
    payments: [
      { clientId: randomUUID(), date: '2027-03-10', amount: 9_000, deletedAt: TODAY },
      { clientId: randomUUID(), date: '2027-02-10', amount: 10_000 },
    ],
    events: [{ kind: 'cancelled', date: '2027-04-01', refund: 15_000 }],
  });
  const { entries } = buildStatement(replayPlans([plan]).plans);
  assert.deepEqual(
    entries.map(({ kind, charge, credit, balance }) => [kind, charge, credit, balance]),
    [
      ['sale', 70_000, 0, 70_000],
      ['advance', 0, 10_000, 60_000],
      ['payment', 0, 10_000, 50_000],
      ['deleted_payment', 0, 0, 50_000],
      ['refund', 15_000, 0, 65_000],
      ['cancelled', 0, 65_000, 0],
    ],
  );
});

test('a customer without plans has an empty statement', () => {
  assert.deepEqual(buildStatement([]), {
    entries: [],
    purchased: 0,
    paid: 0,
    waived: 0,
    balance: 0,
    arrears: 0,
  });
});
