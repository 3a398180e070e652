import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@qistwar/core/days.js';
import { describePromise } from '@qistwar/core/rounds/promises.js';
import { validateVisit } from '@qistwar/core/rounds/visits.js';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../support/planFixtures.js';

const VISIT_DAY = '2027-02-15';
const PROMISED_DAY = '2027-02-18';
const NEXT_DAY = '2027-02-19';
const VISIT_TIME = `${VISIT_DAY}T12:00:00+05:00`;
const promise = {
  promisedDate: PROMISED_DAY,
  promisedAmount: 8000,
  visitedAt: VISIT_TIME,
  createdAt: VISIT_TIME,
};

const buildPayment = (amount, date, time = '15:00') => ({
  amount,
  date,
  createdAt: `${date}T${time}:00+05:00`,
});
const getStatus = (payments, today) => describePromise(promise, payments, today).status;

test('an unpaid promise is open through its day and broken from the next', () => {
  assert.equal(getStatus([], PROMISED_DAY), 'open');
  assert.equal(getStatus([], NEXT_DAY), 'broken');
});

test('several payments up to the promised day keep a promise', () => {
  const payments = [buildPayment(3000, VISIT_DAY), buildPayment(5000, PROMISED_DAY)];
  assert.equal(getStatus(payments, NEXT_DAY), 'kept');
});

test('a promise that is one rupee short is broken', () => {
  const { status, remainingAmount } = describePromise(
    promise,
    [buildPayment(7999, PROMISED_DAY)],
    NEXT_DAY,
  );
  assert.deepEqual([status, remainingAmount], ['broken', 1]);
});

test('a payment entered before the promise on the same day does not count', () => {
  assert.equal(getStatus([buildPayment(8000, VISIT_DAY, '11:59')], NEXT_DAY), 'broken');
});

test('a late payment leaves the promise broken with nothing remaining', () => {
  const { status, remainingAmount } = describePromise(
    promise,
    [buildPayment(8000, NEXT_DAY)],
    NEXT_DAY,
  );
  assert.deepEqual([status, remainingAmount], ['broken', 0]);
});

test('a payment entered late but dated in time keeps the promise', () => {
  const payment = { ...buildPayment(8000, NEXT_DAY), date: PROMISED_DAY };
  assert.equal(getStatus([payment], NEXT_DAY), 'kept');
});

test('a deleted payment does not count', () => {
  const payment = { ...buildPayment(8000, PROMISED_DAY), deletedAt: `${NEXT_DAY}T10:00:00Z` };
  assert.equal(getStatus([payment], NEXT_DAY), 'broken');
});

test('a promise is kept exactly when the payments from its visit to its day reach its amount', () => {
  const entries = fc.array(
    fc.record({
      amount: fc.integer({ min: 1, max: 6000 }),
      offset: fc.integer({ min: -2, max: 6 }),
    }),
  );
  const property = fc.property(entries, (paymentEntries) => {
    let paidInWindow = 0;
    for (const { amount, offset } of paymentEntries) {
      if (offset >= 0 && offset <= 3) paidInWindow += amount;
    }
    const payments = paymentEntries.map(({ amount, offset }) =>
      buildPayment(amount, addDays(VISIT_DAY, offset)),
    );
    assert.equal(getStatus(payments, '2027-02-28'), paidInWindow >= 8000 ? 'kept' : 'broken');
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

const visitContext = { visitDay: VISIT_DAY, balance: 60_000 };

for (const [fieldName, value] of [
  ['promisedDate', null],
  ['promisedDate', addDays(VISIT_DAY, -1)],
  ['promisedDate', addDays(VISIT_DAY, 61)],
  ['promisedAmount', null],
  ['promisedAmount', 60_001],
]) {
  test(`a promise with ${fieldName} ${value} is refused at that field`, () => {
    assert.throws(
      () => validateVisit({ ...promise, outcome: 'promised', [fieldName]: value }, visitContext),
      ({ fields }) => fieldName in fields,
    );
  });
}

test('an outcome other than a promise keeps no day or amount', () => {
  assert.deepEqual(validateVisit({ ...promise, outcome: 'refused' }, visitContext), {
    outcome: 'refused',
    note: null,
    promisedDate: null,
    promisedAmount: null,
  });
});
