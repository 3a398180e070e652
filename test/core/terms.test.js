import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_AMOUNT } from '@qistwar/core/money.js';
import { resolveEditedTerms } from '@qistwar/core/planEdit.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { buildSchedule } from '@qistwar/core/schedule.js';
import fc from 'fast-check';
import sum from 'lodash/sum.js';
import { buildPlan, PROPERTY_OPTIONS } from '../support/planFixtures.js';

const listAmounts = (plan) => buildSchedule(plan).map(({ amount }) => amount);

test('60,000 with 10,000 down at 20% is 70,000 in six installments of 10,000', () => {
  const plan = buildPlan();
  assert.equal(plan.totalPayable, 70_000);
  assert.deepEqual(listAmounts(plan), Array(6).fill(10_000));
});

test('markup rounds a half up', () => {
  assert.equal(buildPlan({ cashPrice: 20_550, advance: 0, markupPct: 15 }).totalPayable, 23_633);
});

test('the last installment takes the remainder', () => {
  const plan = buildPlan({ cashPrice: 50_000, advance: 0, markupPct: 0 });
  assert.deepEqual(listAmounts(plan), [...Array(5).fill(8334), 8330]);
});

for (const cashPrice of [1000, 3481]) {
  test(`${cashPrice} is too small for 60 months`, () => {
    assert.throws(() => buildPlan({ cashPrice, advance: 0, markupPct: 0, months: 60 }), {
      code: 'amount_too_small',
    });
  });
}

test('an advance above the cash price is refused', () => {
  assert.throws(() => buildPlan({ advance: 60_001 }), { code: 'advance_exceeds_price' });
});

test('an advance equal to the cash price makes a completed plan with no installments', () => {
  const { status, installments } = replayPlan(buildPlan({ advance: 60_000 }), '2027-01-10');
  assert.deepEqual({ status, installments }, { status: 'completed', installments: [] });
});

describe('an agreed monthly amount', () => {
  const buildAgreedPlan = (installmentAmount) =>
    buildPlan({ markupPct: undefined, months: 12, installmentAmount });

  test('sets the total and derives the markup', () => {
    const { totalPayable, markupPct } = buildAgreedPlan(5500);
    assert.deepEqual({ totalPayable, markupPct }, { totalPayable: 76_000, markupPct: 32 });
  });
  test('cannot give a negative markup', () =>
    assert.throws(() => buildAgreedPlan(4166), /at least Rs 4,167/));
  test('cannot give a markup above 200%', () =>
    assert.throws(() => buildAgreedPlan(12_501), /more than 200%/));
  test('cannot come with a markup', () =>
    assert.throws(() => buildPlan({ installmentAmount: 10_000 }), { code: 'invalid_pricing' }));

  test('is not recomputed from the markup when another term is edited', () => {
    const terms = resolveEditedTerms(
      buildAgreedPlan(5501),
      { firstDueDate: '2027-03-01' },
      '2027-01-10',
    );
    assert.equal(terms.totalPayable, 76_012);
  });
});

test('installments are positive and sum to the exact marked-up amount', () => {
  const termsArbitrary = fc.record({
    cashPrice: fc.integer({ min: 3600, max: MAX_AMOUNT }),
    basisPoints: fc.nat(20_000),
    months: fc.integer({ min: 1, max: 60 }),
  });
  const property = fc.property(termsArbitrary, ({ cashPrice, basisPoints, months }) => {
    const amounts = listAmounts(
      buildPlan({ cashPrice, advance: 0, markupPct: basisPoints / 100, months }),
    );
    const expectedTotal = (BigInt(cashPrice) * BigInt(10_000 + basisPoints) + 5000n) / 10_000n;
    assert.equal(amounts.length, months);
    assert.ok(amounts.every((amount) => Number.isInteger(amount) && amount > 0));
    assert.equal(sum(amounts), Number(expectedTotal));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
