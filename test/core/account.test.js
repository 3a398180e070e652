import assert from 'node:assert/strict';
import { test } from 'node:test';
import { replayAccount } from '@qistwar/core/account.js';
import { buildPlan } from '../support/planFixtures.js';

function getLastPaidOn(...paymentLists) {
  const plans = paymentLists.map((payments) => buildPlan({ payments }));
  return replayAccount({ plans, guarantorLinks: [] }, '2027-04-01').lastPaidOn;
}

const buildPayment = (date, fields) => ({ amount: 1000, date, ...fields });

test('lastPaidOn is the latest payment date of any plan, whatever the entry order', () => {
  const lastPaidOn = getLastPaidOn(
    [buildPayment('2027-03-05'), buildPayment('2027-02-01')],
    [buildPayment('2027-02-20')],
  );
  assert.equal(lastPaidOn, '2027-03-05');
});

test('lastPaidOn is null once the only payment is deleted', () => {
  const payment = buildPayment('2027-03-05', { deletedAt: '2027-03-06T07:00:00Z' });
  assert.equal(getLastPaidOn([payment]), null);
});
