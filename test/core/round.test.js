import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@qistwar/core/days.js';
import { listMonthWeeks } from '@qistwar/core/rounds/calendar.js';
import { addPayment, addVisit } from '@qistwar/core/rounds/followUp.js';
import { describeRecoveryAccount } from '@qistwar/core/rounds/installmentRows.js';
import { buildRound, groupRoundItems, MAX_ROUND_ACCOUNTS } from '@qistwar/core/rounds/round.js';
import { renderRunSheet } from '@qistwar/core/rounds/runSheet.js';
import times from 'lodash/times.js';
import { buildPlan } from '../support/planFixtures.js';

// Two installments of 10,000 are overdue on this day.
const TODAY = '2027-03-15';

function buildAccount({ name = 'Imran', area = null, paidAmount = 0, followUp, otherPlans = [] }) {
  const customer = { id: name, name, area, mobile: '+923001234567', riskScore: 50 };
  const plans = [{ ...buildPlan(), paidAmount }, ...otherPlans];
  return describeRecoveryAccount({ customer, guarantors: [], plans, followUp }, TODAY);
}

function buildVisitFollowUp(visitOffset, fields) {
  const visitedAt = `${addDays(TODAY, visitOffset)}T10:00:00+05:00`;
  return addVisit(undefined, { visitedAt, createdAt: visitedAt, ...fields });
}

const buildPromiseFollowUp = (visitOffset, promisedOffset) =>
  buildVisitFollowUp(visitOffset, {
    outcome: 'promised',
    promisedDate: addDays(TODAY, promisedOffset),
    promisedAmount: 5000,
  });

const addPaymentToday = (followUp, amount) =>
  addPayment(followUp, { amount, date: TODAY, createdAt: `${TODAY}T15:00:00+05:00` });

const buildTestRound = (...accountFields) => buildRound(accountFields.map(buildAccount), TODAY);
const buildItem = (accountFields) => buildTestRound(accountFields).items[0];

test('an account in arrears is on the round for all that is due', () => {
  const { reason, amountToCollect, isDone } = buildItem({});
  assert.deepEqual([reason, amountToCollect, isDone], ['due', 20_000, false]);
});

test('an account with nothing due is not on the round', () => {
  assert.equal(buildItem({ paidAmount: 20_000 }), undefined);
});

test('a promise for a later day keeps the account off the round', () => {
  assert.equal(buildItem({ followUp: buildPromiseFollowUp(-1, 1) }), undefined);
});

test('a promise returns on its day, for the promised amount', () => {
  const { reason, amountToCollect } = buildItem({ followUp: buildPromiseFollowUp(-3, 0) });
  assert.deepEqual([reason, amountToCollect], ['promised_today', 5000]);
});

test('a broken promise asks for all that is due', () => {
  const { reason, amountToCollect } = buildItem({ followUp: buildPromiseFollowUp(-3, -1) });
  assert.deepEqual([reason, amountToCollect], ['broken_promise', 20_000]);
});

test('a broken promise stops heading the round once it is paid late', () => {
  const followUp = addPaymentToday(buildPromiseFollowUp(-3, -1), 5000);
  assert.equal(buildItem({ paidAmount: 5000, followUp }).reason, 'due');
});

test('a promise made today for today leaves the account to do', () => {
  assert.equal(buildItem({ followUp: buildPromiseFollowUp(0, 0) }).isDone, false);
});

test("today's payments and visits count as progress, and yesterday's visit does not", () => {
  const { items, doneCount, collectedAmount, remainingAmount } = buildTestRound(
    { name: 'Paid', paidAmount: 20_000, followUp: addPaymentToday(undefined, 20_000) },
    { name: 'Promised', followUp: buildPromiseFollowUp(0, 2) },
    { name: 'Not home', followUp: buildVisitFollowUp(0, { outcome: 'not_home' }) },
    { name: 'Yesterday', followUp: buildVisitFollowUp(-1, { outcome: 'not_home' }) },
  );
  assert.deepEqual(
    [items.length, doneCount, collectedAmount, remainingAmount],
    [4, 3, 20_000, 20_000],
  );
});

test('an account with two plans is one item whose payment fits the older plan', () => {
  const secondPlan = { ...buildPlan({ firstDueDate: TODAY }), id: 'second', paidAmount: 0 };
  const { amountToCollect, paymentAmount, oldestUnpaid } = buildItem({ otherPlans: [secondPlan] });
  assert.deepEqual([amountToCollect, paymentAmount, oldestUnpaid.planId], [30_000, 20_000, 'plan']);
});

test('broken promises come first, then areas regardless of case and spacing, then no area', () => {
  const { items } = buildTestRound(
    { name: 'A' },
    { name: 'B', area: 'Model Town' },
    { name: 'C', area: 'modeltown' },
    { name: 'D', area: 'Township', followUp: buildPromiseFollowUp(-3, -1) },
    { name: 'E', area: 'Ichhra' },
  );
  const groups = groupRoundItems(items).map((group) => [
    group.title,
    group.items.map(({ id }) => id),
  ]);
  assert.deepEqual(groups, [
    ['Broken promises', ['D']],
    ['Ichhra', ['E']],
    ['Model Town', ['B', 'C']],
    ['No area', ['A']],
  ]);
});

test('a round over the limit is truncated and says so', () => {
  const round = buildTestRound(...times(MAX_ROUND_ACCOUNTS + 1, (index) => ({ name: `${index}` })));
  assert.deepEqual([round.items.length, round.isTruncated], [MAX_ROUND_ACCOUNTS, true]);
});

test('the run sheet shows each account with its text escaped', () => {
  const round = buildTestRound({ name: '<b>Imran</b>', area: 'A & B Block' });
  const business = { name: 'Ali & Sons #2', city: 'Lahore', phone: '+923001112233' };
  const sheet = renderRunSheet({ business, round, scope: ['Waqas', 'All areas'] });
  for (const expected of [
    '&lt;b&gt;Imran&lt;/b&gt;',
    'A &amp; B Block',
    '0300-1234567',
    '33 days late',
    'Rs 20,000',
  ]) {
    assert.ok(sheet.includes(expected), expected);
  }
});

test('the grid of February 2028 runs from Tuesday the 1st to Tuesday the 29th', () => {
  const weeks = listMonthWeeks('2028-02');
  assert.deepEqual(weeks[0].slice(0, 2), [null, '2028-02-01']);
  assert.deepEqual(weeks.at(-1), ['2028-02-28', '2028-02-29', null, null, null, null, null]);
});
