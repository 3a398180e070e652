import assert from 'node:assert/strict';
import { test } from 'node:test';
import { packAccount, unpackAccount } from '@qistwar/core/book/accountFormat.js';
import { decodeColumns, encodeColumns } from '@qistwar/core/book/columns.js';
import { listOwedInstallments } from '@qistwar/core/book/figures.js';
import { addLocalPayment } from '@qistwar/core/book/localChanges.js';
import { addDays } from '@qistwar/core/days.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { getInstallmentTotal, summarizePlan } from '@qistwar/core/schedule.js';
import * as fc from 'fast-check';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import { buildPlan, PROPERTY_OPTIONS } from '../support/planFixtures.js';

const VERSION_1_ACCOUNT = JSON.parse(`{
  "customer": { "id": "customer", "name": "Asif Butt", "mobile": "+923001234567", "riskScore": 0 },
  "guarantors": [],
  "plans": [["plan", [["Tariq", null, "+923211234567", "guarantor"]], "active", "cash", "markup",
    "mobile", "Galaxy A15", 60000, 10000, 20, 70000, 6, 10000, 15000, 0, "2027-01-10", "2027-02-10",
    10, "AG-2027-0001"]]
}`);

const dayArbitrary = fc
  .integer({ min: 0, max: 900 })
  .map((dayCount) => addDays('2027-01-10', dayCount));

/** A replayed plan with any share of it paid, including exactly none and all. */
const planStateArbitrary = fc
  .record({
    cashPrice: fc.integer({ min: 20_000, max: 900_000 }),
    months: fc.integer({ min: 1, max: 24 }),
    firstDueDate: fc.constantFrom('2027-01-31', '2027-02-10', '2027-02-28'),
    dueDay: fc.constantFrom(undefined, 1, 31),
    // An imported plan's last installment may be larger than the others.
    extraAmount: fc.constantFrom(0, 1, 250_000),
    paidPct: fc.integer({ min: 0, max: 100 }),
    today: dayArbitrary,
  })
  .map(({ extraAmount, paidPct, today, ...terms }) => {
    const plan = buildPlan(terms);
    plan.totalPayable += extraAmount;
    const openingAmount = Math.round((getInstallmentTotal(plan) * paidPct) / 100);
    return { plan: replayPlan({ ...plan, openingAmount }, today), today };
  });

const listDaysAroundDueDates = ({ installments }) =>
  installments.flatMap(({ dueDate }) => [-1, 0, 1].map((dayCount) => addDays(dueDate, dayCount)));

test('an account stored in format version 1 is read and written back unchanged', () => {
  const account = unpackAccount(VERSION_1_ACCOUNT);

  const { balance, nextDueDate } = summarizePlan(account.plans[0], '2027-02-01');
  assert.deepEqual([balance, nextDueDate], [45_000, '2027-03-10']);
  assert.deepEqual(packAccount(account), VERSION_1_ACCOUNT);
});

test('any list of records survives the column layout and JSON', () => {
  const keyArbitrary = fc.constantFrom('id', 'plans', 'value', 'shapes', 'columns', 'length');
  const valueArbitrary = fc.anything({
    key: keyArbitrary,
    values: [fc.string(), fc.integer(), fc.boolean(), fc.constant(null)],
    maxDepth: 4,
  });
  const cloneAsJson = (value) => JSON.parse(JSON.stringify(value));
  const property = fc.property(fc.array(valueArbitrary), (values) => {
    assert.deepEqual(decodeColumns(cloneAsJson(encodeColumns(values))), cloneAsJson(values));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a plan's summary equals the sums of its installments", () => {
  const property = fc.property(planStateArbitrary, ({ plan, today }) => {
    const owed = plan.installments.filter(({ outstanding }) => outstanding > 0);
    const sumOwed = (isCounted) => sumBy(owed.filter(isCounted), 'outstanding');
    for (const day of [today, ...listDaysAroundDueDates(plan)]) {
      assert.deepEqual(summarizePlan(plan, day), {
        balance: sumBy(owed, 'outstanding'),
        arrears: sumOwed(({ dueDate }) => dueDate < day),
        amountDue: sumOwed(({ dueDate }) => dueDate <= day),
        nextDueDate: owed[0]?.dueDate ?? null,
        nextDueAmount: owed[0]?.outstanding ?? 0,
      });
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("the book's owed installments in a range equal those of a full replay", () => {
  const describeOwed = ({ seq, outstanding }) => [seq, outstanding];
  const property = fc.property(planStateArbitrary, fc.gen(), ({ plan, today }, generate) => {
    const days = [today, ...listDaysAroundDueDates(plan)];
    const firstDay = generate(fc.constantFrom, undefined, ...days);
    const lastDay = generate(fc.constantFrom, ...days);
    const expected = plan.installments.filter(
      ({ outstanding, dueDate }) =>
        outstanding > 0 && dueDate >= (firstDay ?? '') && dueDate <= lastDay,
    );
    assert.deepEqual(
      listOwedInstallments(plan, today, lastDay, firstDay).map(describeOwed),
      expected.map(describeOwed),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a local payment gets the allocation that the server will give it', () => {
  const property = fc.property(planStateArbitrary, fc.nat(), ({ plan, today }, amountSeed) => {
    fc.pre(plan.balance > 0);
    const payment = { amount: 1 + (amountSeed % plan.balance), date: today };
    const [expected] = replayPlan({ ...plan, payments: [payment] }, today).payments;
    const [actual] = addLocalPayment(plan, payment).localPayments;
    assert.deepEqual(pick(actual, Object.keys(expected)), expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a local payment above the balance leaves a balance of zero', () => {
  const [plan] = unpackAccount(VERSION_1_ACCOUNT).plans;

  const paidPlan = addLocalPayment(plan, { amount: 50_000, date: '2027-02-01', isPending: true });

  assert.deepEqual(
    [summarizePlan(paidPlan, '2027-02-01').balance, paidPlan.pendingAmount],
    [0, 50_000],
  );
});
