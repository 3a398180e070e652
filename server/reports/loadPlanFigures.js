import { CATEGORY_LABELS, CLOSE_KIND_LABELS } from '@qistwar/core/labels.js';
import { calculatePercentage } from '@qistwar/core/reports/percentage.js';
import filter from 'lodash/filter.js';
import sumBy from 'lodash/sumBy.js';
import { queryRows } from '../database/query.js';

const CLOSE_KINDS = Object.keys(CLOSE_KIND_LABELS);

// A few dozen groups at most, from which each figure selects its own.
const SELECT_PLAN_GROUPS = `
  SELECT category, status, sale_date >= $2 AS is_sold_since_start, sale_date <= $3 AS is_sold_by_end,
         sum(count) AS count, sum(open_count) AS open_count, sum(total_payable) AS total_payable,
         sum(balance) AS balance
  FROM plan_totals WHERE business_id = $1 GROUP BY 1, 2, 3, 4`;

const SELECT_FORGIVEN_BY_KIND = `
  SELECT closure_kind AS kind, count(*), sum(forgiven_amount) AS amount FROM plans
  WHERE business_id = $1 AND closed_on BETWEEN $2 AND $3 AND closure_kind = ANY($4) GROUP BY 1`;

function sumGroups(groups, countName, amountName) {
  return { count: sumBy(groups, countName), amount: sumBy(groups, amountName) };
}

function buildOutstanding(groups) {
  return {
    total: sumBy(groups, 'balance'),
    count: sumBy(groups, 'openCount'),
    byCategory: Object.keys(CATEGORY_LABELS).map((category) => ({
      category,
      ...sumGroups(filter(groups, { category }), 'openCount', 'balance'),
    })),
  };
}

/** Returns `{ outstanding, newPlans, defaultRate, defaults }`. */
export async function loadPlanFigures(db, { businessId, from, to }) {
  const groups = await queryRows(db, SELECT_PLAN_GROUPS, [businessId, from, to]);
  const soldGroups = groups.filter((group) => group.isSoldByEnd && group.status !== 'cancelled');
  const soldCount = sumBy(soldGroups, 'count');
  const defaultedCount = sumBy(filter(soldGroups, { status: 'defaulted' }), 'count');
  return {
    outstanding: buildOutstanding(groups),
    newPlans: sumGroups(filter(soldGroups, 'isSoldSinceStart'), 'count', 'totalPayable'),
    defaultRate: calculatePercentage(defaultedCount, soldCount),
    defaults: { defaultedCount, soldCount },
  };
}

/** Returns `{ forgiven }`: what was given up on the plans that were closed in a range. */
export async function loadForgivenFigures(db, { businessId, from, to }) {
  const groups = await queryRows(db, SELECT_FORGIVEN_BY_KIND, [businessId, from, to, CLOSE_KINDS]);
  const byKind = CLOSE_KINDS.map((kind) => ({
    kind,
    ...sumGroups(filter(groups, { kind }), 'count', 'amount'),
  }));
  return { forgiven: { total: sumBy(byKind, 'amount'), byKind } };
}
