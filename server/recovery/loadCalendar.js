import { getMonthRange } from '@qistwar/core/days.js';
import { buildCalendarDay } from '@qistwar/core/rounds/calendar.js';
import { sumOwedByDay } from '@qistwar/core/book/figures.js';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import { SCHEDULE_FIELDS } from '../accounts/accountFields.js';
import { createParameters, queryRows } from '../database/query.js';
import { selectFields } from '../database/rows.js';
import { readSnapshot } from '../database/runTransaction.js';
import { CUSTOMER_LOOKUP } from './installmentLookups.js';
import {
  buildCustomerCondition,
  buildCustomerIdSelect,
  buildDebtorIdSelect,
  buildExcludedIdSelect,
  countCustomers,
  hasFilter,
  MAX_CUSTOMERS_FOR_LOOKUPS,
} from './recoveryFilter.js';

// A scan of a shop's plans takes as long as key lookups for this share of its customers.
export const MAX_LOOKUP_SHARE = 0.1;

const SELECT_SHOP_DAYS = `
  SELECT due_date AS date, sum(unpaid_count) AS count, sum(outstanding) AS amount FROM due_totals
  WHERE business_id = $1 AND due_date BETWEEN $2 AND $3
  GROUP BY due_date HAVING sum(unpaid_count) > 0 ORDER BY due_date`;

const CUSTOMER_JOIN = `
  JOIN plans p ON p.business_id = $1 AND p.id = i.plan_id JOIN customers c ON c.id = p.customer_id`;

const loadShopDays = (db, { businessId }, { from, to }) =>
  queryRows(db, SELECT_SHOP_DAYS, [businessId, from, to]);

function sumInstallmentRows({ pool, businessId, query }, { from, to }, customerJoin) {
  const { values, bind } = createParameters(businessId, from, to);
  return queryRows(
    pool,
    `SELECT due_date AS date, count(*), sum(outstanding) AS amount FROM installments i ${customerJoin}
     WHERE i.business_id = $1 AND outstanding > 0 AND due_date BETWEEN $2 AND $3
       AND ${buildCustomerCondition(query, bind)}
     GROUP BY due_date ORDER BY due_date`,
    values,
  );
}

/** Deriving a plan's installments from its terms is quicker than looking them up. */
async function sumPlanSchedules(db, { businessId, today, query }, range, buildIdSelect) {
  const { values, bind } = createParameters(businessId, range.to);
  // An array is looked up in index order. Given a join, the planner may scan the whole shop instead.
  const plans = await queryRows(
    db,
    `SELECT ${selectFields('p', SCHEDULE_FIELDS)}, p.paid_amount FROM plans p
     WHERE business_id = $1 AND customer_id = ANY(ARRAY(${buildIdSelect(query, bind)}))
       AND balance > 0 AND first_due_date <= $2`,
    values,
  );
  return sumOwedByDay(plans, range, today);
}

function sumSelectedCustomers(context, range) {
  // Few customers still owe for a past month. For a later one, finding them costs more than it saves.
  const buildIdSelect =
    range.to < context.today
      ? (query, bind) => buildDebtorIdSelect(query, range.to, bind)
      : buildCustomerIdSelect;
  return sumPlanSchedules(context.pool, context, range, buildIdSelect);
}

async function subtractExcludedCustomers(context, range) {
  const [shopDays, excludedDays] = await readSnapshot(context.pool, (db) =>
    Promise.all([
      loadShopDays(db, context, range),
      sumPlanSchedules(db, context, range, buildExcludedIdSelect),
    ]),
  );
  const excludedByDate = keyBy(excludedDays, 'date');
  return shopDays
    .map(({ date, count, amount }) => {
      const excluded = excludedByDate[date] ?? { count: 0, amount: 0 };
      return { date, count: count - excluded.count, amount: amount - excluded.amount };
    })
    .filter(({ count }) => count > 0);
}

/**
 * Starts from the selected customers, the excluded ones or the month's unpaid installments, and
 * scans the shop only if all three are many.
 */
async function loadFilteredDays(context, range) {
  const { shopCount, selectedCount } = await countCustomers(context.pool, context);
  const maxLookupCount = MAX_LOOKUP_SHARE * shopCount;
  const maxCustomerCount = Math.max(maxLookupCount, MAX_CUSTOMERS_FOR_LOOKUPS);
  if (selectedCount <= maxCustomerCount) return sumSelectedCustomers(context, range);
  if (shopCount - selectedCount <= maxCustomerCount)
    return subtractExcludedCustomers(context, range);

  const unpaidCount = sumBy(await loadShopDays(context.pool, context, range), 'count');
  const customerJoin = unpaidCount <= maxLookupCount ? CUSTOMER_LOOKUP : CUSTOMER_JOIN;
  return sumInstallmentRows(context, range, customerJoin);
}

export async function loadCalendar(context) {
  const { pool, today, query } = context;
  const range = getMonthRange(query.month);
  const totals = hasFilter(query)
    ? await loadFilteredDays(context, range)
    : await loadShopDays(pool, context, range);
  return { month: query.month, days: totals.map((total) => buildCalendarDay(total, today)) };
}
