import { countDaysBetween } from '@qistwar/core/days.js';
import { CATEGORY_LABELS, CLOSE_KIND_LABELS } from '@qistwar/core/labels.js';
import { calculatePercentage } from '@qistwar/core/reports/percentage.js';
import { listArrearsPeriods, listUpcomingPeriods } from '@qistwar/core/reports/periods.js';
import { splitInstallment } from '@qistwar/core/reports/splitInstallment.js';
import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import { calculateExactMarkup } from '../support/rawBooks.js';
import { isInRange } from './records.js';

const sumRecords = (records, amountName) => ({
  count: records.length,
  amount: sumBy(records, amountName),
});

/** Returns `{ [keyName], count, amount }` for each of `keys`. */
export function listSubtotals(records, keyName, keys, amountName = 'amount') {
  const groups = groupBy(records, keyName);
  return keys.map((key) => ({ [keyName]: key, ...sumRecords(groups[key] ?? [], amountName) }));
}

function listTopOverdue(installments, today) {
  const rows = Object.values(groupBy(installments, 'customer.id')).map((group) => {
    const { customer, dueDate: oldestDueDate } = minBy(group, 'dueDate');
    const { id: customerId, name, cnic, mobile } = customer;
    const daysLate = countDaysBetween(oldestDueDate, today);
    return {
      customerId,
      name,
      cnic,
      mobile,
      oldestDueDate,
      daysLate,
      ...sumRecords(group, 'outstanding'),
    };
  });
  return orderBy(rows, 'amount', 'desc').slice(0, 10);
}

function buildDue(installments) {
  const [collected, unpaid, forgiven] = ['collected', 'outstanding', 'forgiven'].map((name) =>
    sumBy(installments, name),
  );
  const total = collected + unpaid + forgiven;
  return {
    total,
    collected,
    unpaid,
    forgiven,
    collectedPct: calculatePercentage(collected, total),
  };
}

function buildInstallmentFigures(plans, { query, today }) {
  const installments = plans.flatMap((plan) =>
    plan.installments.map((row) => ({
      ...row,
      ...splitInstallment(plan, row),
      customer: plan.customer,
    })),
  );
  const unpaid = installments.filter((row) => row.outstanding > 0);
  const overdue = unpaid.filter((row) => row.dueDate < today);
  const selectDue = (rows, range) => rows.filter((row) => isInRange(row.dueDate, range));
  const sumPeriod = (period) => ({
    ...period,
    ...sumRecords(selectDue(unpaid, period), 'outstanding'),
  });
  const byAge = listArrearsPeriods(today).map(sumPeriod);
  const byMonth = listUpcomingPeriods(today).map(sumPeriod);
  return {
    due: buildDue(selectDue(installments, query)),
    arrears: { total: sumBy(byAge, 'amount'), count: overdue.length, byAge },
    upcoming: { total: sumBy(byMonth, 'amount'), byMonth },
    topOverdue: listTopOverdue(overdue, today),
  };
}

/** The fields of GET /reports that only an owner gets. The fake has no imported plans. */
export function buildBusinessFigures(plans, payments, context) {
  const { query } = context;
  const openPlans = plans.filter((plan) => plan.balance > 0);
  const soldPlans = plans.filter(
    (plan) => plan.saleDate <= query.to && plan.status !== 'cancelled',
  );
  const newPlans = soldPlans.filter((plan) => plan.saleDate >= query.from);
  const defaultedCount = soldPlans.filter((plan) => plan.status === 'defaulted').length;
  const closures = plans
    .filter((plan) => plan.closure && isInRange(plan.closure.date, query))
    .map((plan) => ({ kind: plan.closure.kind, amount: plan.forgivenAmount }));
  const byKind = listSubtotals(closures, 'kind', Object.keys(CLOSE_KIND_LABELS));
  const byCategory = listSubtotals(openPlans, 'category', Object.keys(CATEGORY_LABELS), 'balance');
  return {
    markup: { earned: calculateExactMarkup(plans, payments), unknownCollections: 0 },
    outstanding: { total: sumBy(openPlans, 'balance'), count: openPlans.length, byCategory },
    newPlans: sumRecords(newPlans, 'totalPayable'),
    defaultRate: calculatePercentage(defaultedCount, soldPlans.length),
    defaults: { defaultedCount, soldCount: soldPlans.length },
    forgiven: { total: sumBy(byKind, 'amount'), byKind },
    ...buildInstallmentFigures(plans, context),
  };
}
