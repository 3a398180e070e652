import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import filter from 'lodash/filter.js';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import { generateShop, GENERATED_SHOP_TODAY as TODAY } from '../support/generatedShop.js';
import { calculateExactMarkup, loadRawBooks } from '../support/rawBooks.js';
import { startTestServer } from '../support/testServer.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const ALL_TIME = { from: '1900-01-01', to: '2199-12-31' };
const RANGES = [
  ALL_TIME,
  { from: '2026-10-01', to: '2026-12-31' },
  { from: '2026-07-15', to: '2026-09-16' },
];

const server = await startTestServer();
after(server.stop);

const { shop } = await generateShop(server, 'reports');
const { plans, payments } = await loadRawBooks(server.pool, shop.business.id, TODAY);
const unpaidInstallments = filter(
  plans.flatMap((plan) => plan.installments),
  'unpaid',
);
const overdueInstallments = unpaidInstallments.filter(({ dueDate }) => dueDate < TODAY);

const reports = await Promise.all(
  RANGES.map((range) => shop.owner.get(`/reports?${new URLSearchParams(range)}`)),
);

/** Returns the nonzero sums of `getAmount`, keyed by `getKey`. */
function sumGroups(records, getKey, getAmount = 'amount') {
  return mapValues(groupBy(filter(records, getAmount), getKey), (group) => sumBy(group, getAmount));
}

test('the generated shop has an amount in every figure', () => {
  const [{ forgiven, arrears, upcoming, markup, refunds, defaultRate }] = reports;
  const parts = [...forgiven.byKind, ...arrears.byAge, ...upcoming.byMonth];
  const figures = [
    markup.unknownCollections,
    refunds,
    defaultRate,
    ...parts.map((part) => part.amount),
  ];
  assert.ok(
    figures.every((figure) => figure > 0),
    String(figures),
  );
});

for (const report of reports) {
  const isInRange = (day) => day >= report.from && day <= report.to;
  const collected = payments.filter((payment) => isInRange(payment.date));
  const soldPlans = plans.filter((plan) => isInRange(plan.saleDate));
  const closedPlans = plans.filter((plan) => plan.closure && isInRange(plan.closure.date));

  describe(`from ${report.from} to ${report.to}, the raw records give the same`, () => {
    test('collections', () => {
      const { total, count } = report.collections;
      assert.deepEqual([total, count], [sumBy(collected, 'amount'), collected.length]);
    });

    for (const [name, key] of Object.entries({
      byDay: 'date',
      byUser: 'memberId',
      byMethod: 'method',
    })) {
      test(`collections.${name}`, () => {
        assert.deepEqual(sumGroups(report.collections[name], key), sumGroups(collected, key));
      });
    }

    test('markup', () => {
      const unknownPayments = filter(plans, { cashPrice: null }).flatMap((plan) =>
        filter(collected, { planId: plan.id }),
      );
      assert.deepEqual(report.markup, {
        earned: calculateExactMarkup(plans, collected),
        unknownCollections: sumBy(unknownPayments, 'amount'),
      });
    });

    test('advances', () => assert.equal(report.advances, sumBy(soldPlans, 'advance')));

    test('refunds', () => {
      assert.equal(
        report.refunds,
        sumBy(closedPlans, (plan) => plan.closure.refund ?? 0),
      );
    });

    test('new plans', () => {
      const newPlans = filter(soldPlans, { isCancelled: false });
      assert.deepEqual(report.newPlans, {
        count: newPlans.length,
        amount: sumBy(newPlans, 'totalPayable'),
      });
    });

    test('default rate', () => {
      const countedPlans = plans.filter((plan) => plan.saleDate <= report.to && !plan.isCancelled);
      const expected = (100 * filter(countedPlans, 'isDefaulted').length) / countedPlans.length;
      assert.equal(report.defaultRate, Number(expected.toFixed(2)));
    });

    test('discounts and write-offs', () => {
      const forgivenPlans = filter(closedPlans, { isCancelled: false });
      assert.deepEqual(
        sumGroups(report.forgiven.byKind, 'kind'),
        sumGroups(forgivenPlans, 'closure.kind', (plan) => sumBy(plan.installments, 'forgiven')),
      );
    });

    test('collected against due', () => {
      const installments = filter(plans, { isCancelled: false })
        .flatMap((plan) => plan.installments)
        .filter((installment) => isInRange(installment.dueDate));
      for (const part of ['collected', 'unpaid', 'forgiven']) {
        assert.equal(report.due[part], sumBy(installments, part), part);
      }
    });
  });
}

describe('for today, the raw records give the same', () => {
  const [report] = reports;

  test('outstanding by category', () => {
    assert.deepEqual(
      sumGroups(report.outstanding.byCategory, 'category'),
      sumGroups(plans, 'category', 'balance'),
    );
  });

  test('arrears by age', () => {
    const getMinDays = ({ dueDate }) =>
      [91, 61, 31, 1].find(
        (minDays) => (Date.parse(TODAY) - Date.parse(dueDate)) / DAY_MS >= minDays,
      );
    assert.deepEqual(
      sumGroups(report.arrears.byAge, 'minDays'),
      sumGroups(overdueInstallments, getMinDays, 'unpaid'),
    );
  });

  test('amounts falling due', () => {
    const upcoming = unpaidInstallments.filter(
      ({ dueDate }) => dueDate >= TODAY && dueDate <= '2027-07-31',
    );
    assert.deepEqual(
      sumGroups(report.upcoming.byMonth, 'month'),
      sumGroups(upcoming, ({ dueDate }) => dueDate.slice(0, 7), 'unpaid'),
    );
  });

  test('ten top overdue customers', () => {
    const arrears = Object.entries(sumGroups(overdueInstallments, 'customerId', 'unpaid'));
    assert.deepEqual(
      report.topOverdue.map(({ customerId, amount }) => [customerId, amount]),
      arrears.sort(([, first], [, second]) => second - first).slice(0, 10),
    );
  });
});
