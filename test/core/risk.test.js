import assert from 'node:assert/strict';
import { test } from 'node:test';
import { replayAccount } from '@qistwar/core/account.js';
import { addDays } from '@qistwar/core/days.js';
import { getRiskBand } from '@qistwar/core/risk.js';
import fc from 'fast-check';
import { buildPlan, PROPERTY_OPTIONS } from '../support/planFixtures.js';

const replayOn = (today, fields) =>
  replayAccount({ plans: [buildPlan(fields)], guarantorLinks: [] }, today);
const getScore = (today, fields) => replayOn(today, fields).riskScore;

test('a new customer scores 60', () =>
  assert.equal(replayAccount({ plans: [], guarantorLinks: [] }, '2027-01-10').riskScore, 60));
test("a plan's guarantor brings the score to 50", () => assert.equal(getScore('2027-01-10'), 50));
test('one day late adds 3', () => assert.equal(getScore('2027-02-11'), 53));
test('one installment adds at most 30', () => assert.equal(getScore('2027-03-10'), 80));
test('the score is capped at 100', () => assert.equal(getScore('2027-08-01'), 100));
test('an on-time installment takes off 5', () =>
  assert.equal(getScore('2027-02-11', { payments: [{ amount: 10_000, date: '2027-02-10' }] }), 45));
test('days late stop when the installment is paid', () =>
  assert.equal(getScore('2027-03-01', { payments: [{ amount: 10_000, date: '2027-02-12' }] }), 56));
test('days late stop when the plan closes', () =>
  assert.equal(getScore('2027-09-01', { events: [{ kind: 'settled', date: '2027-02-12' }] }), 56));
test('a written-off plan adds 25', () =>
  assert.equal(
    getScore('2027-09-01', { events: [{ kind: 'written_off', date: '2027-02-01' }] }),
    75,
  ));
test('a cancelled plan counts neither way', () =>
  assert.equal(
    getScore('2027-09-01', { events: [{ kind: 'cancelled', date: '2027-06-01' }] }),
    50,
  ));
test('an opening amount counts neither way', () =>
  assert.equal(getScore('2027-04-01', { openingAmount: 20_000 }), 50));

test('on-time installments cannot offset later lateness beyond the starting score', () => {
  const payments = [{ amount: 55_000, date: '2027-01-10' }];
  assert.equal(getScore('2028-01-11', { months: 12, payments }), 3);
});

test('the bands change after 30 and 60', () => {
  assert.deepEqual([0, 30, 31, 60, 61, 100].map(getRiskBand), [
    'low',
    'low',
    'medium',
    'medium',
    'high',
    'high',
  ]);
});

test('no stored figure changes before the review day', () => {
  const getFigures = ({ riskScore, arrears, plans }) => [riskScore, arrears, plans[0].status];
  const property = fc.property(fc.nat(220), fc.nat(60_000), (dayCount, openingAmount) => {
    const state = replayOn(addDays('2027-01-10', dayCount), { openingAmount });
    const lastValidDay = addDays(state.reviewOn ?? '2035-01-01', -1);
    assert.deepEqual(getFigures(replayOn(lastValidDay, { openingAmount })), getFigures(state));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
