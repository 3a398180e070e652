import { CATEGORY_LABELS, CLOSE_KIND_LABELS } from '@qistwar/core/labels.js';
import { calculatePercentage } from '@qistwar/core/reports/percentage.js';
import filter from 'lodash/filter.js';
import sumBy from 'lodash/sumBy.js';
import { queryRows } from '../database/query.js';

// One scan of the plans gives a few hundred groups at most, from which each figure selects its own.
const SELECT_PLAN_GROUPS = `
  SELECT category, status, balance > 0 AS is_open,
         sale_date >= $2 AS is_sold_since_start, sale_date <= $3 AS is_sold_by_end,
         CASE WHEN closed_on BETWEEN $2 AND $3 THEN closure_kind END AS closure_in_range,
         count(*), sum(total_payable) AS total_payable, sum(balance) AS balance,
         sum(forgiven_amount) AS forgiven_amount
  FROM plans WHERE business_id = $1 GROUP BY 1, 2, 3, 4, 5, 6`;

function sumGroups(groups, amountName) {
  return { count: sumBy(groups, 'count'), amount: sumBy(groups, amountName) };
}

function buildOutstanding(groups) {
  const openGroups = filter(groups, 'isOpen');
  return {
    total: sumBy(openGroups, 'balance'),
    count: sumBy(openGroups, 'count'),
    byCategory: Object.keys(CATEGORY_LABELS).map((category) => ({
      category,
      ...sumGroups(filter(openGroups, { category }), 'balance'),
    })),
  };
}

function buildForgiven(groups) {
  const byKind = Object.keys(CLOSE_KIND_LABELS).map((kind) => ({
    kind,
    ...sumGroups(filter(groups, { closureInRange: kind }), 'forgivenAmount'),
  }));
  return { total: sumBy(byKind, 'amount'), byKind };
}

/** Returns `{ outstanding, newPlans, defaultRate, defaults, forgiven }`. */
export async function loadPlanFigures(db, { businessId, from, to }) {
  const groups = await queryRows(db, SELECT_PLAN_GROUPS, [businessId, from, to]);
  const soldGroups = groups.filter((group) => group.isSoldByEnd && group.status !== 'cancelled');
  const soldCount = sumBy(soldGroups, 'count');
  const defaultedCount = sumBy(filter(soldGroups, { status: 'defaulted' }), 'count');
  return {
    outstanding: buildOutstanding(groups),
    newPlans: sumGroups(filter(soldGroups, 'isSoldSinceStart'), 'totalPayable'),
    defaultRate: calculatePercentage(defaultedCount, soldCount),
    defaults: { defaultedCount, soldCount },
    forgiven: buildForgiven(groups),
  };
}
