import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RuleError } from '@qistwar/core/errors.js';
import { deriveTerms } from '@qistwar/core/register/deriveTerms.js';
import { buildSchedule } from '@qistwar/core/schedule.js';
import fc from 'fast-check';
import omit from 'lodash/omit.js';
import sumBy from 'lodash/sumBy.js';
import { PROPERTY_OPTIONS } from '../support/planFixtures.js';

const TERMS = { totalPayable: 70_000, advance: 10_000, months: 6, installmentAmount: 10_000 };

test('any three terms of an evenly divided sale give back the fourth', () => {
  const sales = fc.record({
    advance: fc.nat(500).map((hundreds) => hundreds * 100),
    months: fc.integer({ min: 1, max: 60 }),
    installmentAmount: fc.integer({ min: 100, max: 90_000 }),
  });
  const property = fc.property(
    sales,
    fc.constantFrom(...Object.keys(TERMS)),
    (sale, unknownTerm) => {
      const terms = { ...sale, totalPayable: sale.advance + sale.months * sale.installmentAmount };
      assert.deepEqual(deriveTerms(omit(terms, unknownTerm)), {
        ...terms,
        cashPrice: null,
        markupPct: null,
      });
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any figures are refused, or give positive installments that sum to the price less the advance', () => {
  const amounts = fc.oneof(
    fc.integer({ min: 1, max: 70 }),
    fc.integer({ min: 1, max: 60 }).map((count) => count * 500),
  );
  const figures = fc.record(
    {
      totalPayable: amounts,
      cashPrice: amounts,
      advance: amounts,
      installmentAmount: amounts,
      months: fc.integer({ min: 1, max: 60 }),
    },
    { requiredKeys: [] },
  );
  const property = fc.property(figures, (row) => {
    let terms;
    try {
      terms = deriveTerms(row);
    } catch (error) {
      return error instanceof RuleError;
    }
    const schedule = buildSchedule({ ...terms, firstDueDate: '2026-01-10', dueDay: 10 });
    assert.ok(terms.months >= 1 && schedule.every(({ amount }) => amount > 0));
    return sumBy(schedule, 'amount') === terms.totalPayable - terms.advance;
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 3000 });
});

test('accepts an installment that the shop rounded', () => {
  for (const installmentAmount of [8333, 8334, 8300, 8500, 8000, 9000]) {
    const terms = deriveTerms({ ...TERMS, totalPayable: 60_000, installmentAmount });
    assert.equal(terms.installmentAmount, installmentAmount);
  }
});

test('refuses four terms that disagree, and shows the sum', () => {
  const expected =
    /Advance Rs 10,000 plus 6 × Rs 9,000 makes Rs 64,000, but the total price is Rs 70,000/;
  assert.throws(() => deriveTerms({ ...TERMS, installmentAmount: 9000 }), expected);
});

test('refuses installments that exceed the total price when the advance is unknown', () => {
  assert.throws(
    () => deriveTerms({ totalPayable: 50_000, months: 6, installmentAmount: 10_000 }),
    /makes Rs 60,000/,
  );
});

test('does not turn a rounding remainder into an advance', () => {
  assert.equal(
    deriveTerms({ totalPayable: 50_000, months: 6, installmentAmount: 8333 }).advance,
    0,
  );
});

test('does not turn a rounding remainder into a month', () => {
  assert.equal(
    deriveTerms({ totalPayable: 50_000, advance: 0, installmentAmount: 8333 }).months,
    6,
  );
});

test('gives a real remainder a last, shorter month', () => {
  assert.equal(
    deriveTerms({ totalPayable: 50_000, advance: 0, installmentAmount: 4000 }).months,
    13,
  );
});

test('refuses more than 60 derived months', () => {
  assert.throws(
    () => deriveTerms({ totalPayable: 61_000, advance: 0, installmentAmount: 1000 }),
    /takes 61 months/,
  );
});

test('derives the markup where both prices are given', () => {
  assert.equal(deriveTerms({ ...TERMS, cashPrice: 60_000 }).markupPct, 20);
});

test('derives the total price from a cash price and a markup', () => {
  const terms = deriveTerms({ cashPrice: 60_000, markupPct: 20, advance: 10_000, months: 6 });
  assert.deepEqual(terms, { ...TERMS, cashPrice: 60_000, markupPct: 20 });
});

test('takes a lone price as the total and leaves the markup unknown', () => {
  const terms = deriveTerms({ cashPrice: 70_000, advance: 10_000, months: 6 });
  assert.deepEqual(terms, { ...TERMS, cashPrice: null, markupPct: null });
});

test('keeps the marked-up price where the installments only round it', () => {
  const figures = { cashPrice: 50_000, markupPct: 25, advance: 10_000, months: 6 };
  assert.equal(deriveTerms({ ...figures, installmentAmount: 8334 }).totalPayable, 60_000);
});

test('does not turn rounded installments into a markup on a lone price', () => {
  const terms = deriveTerms({ cashPrice: 50_000, advance: 0, months: 6, installmentAmount: 8334 });
  assert.deepEqual([terms.totalPayable, terms.markupPct], [50_000, null]);
});
