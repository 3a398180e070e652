import { getMonthRange } from '@qistwar/core/days.js';
import { buildCalendarDay } from '@qistwar/core/rounds/calendar.js';
import { sumOwedByDay } from '@qistwar/core/book/figures.js';
import { SCHEDULE_FIELDS } from '../accounts/accountFields.js';
import { createParameters, queryRows } from '../database/query.js';
import { selectFields } from '../database/rows.js';
import {
  buildOpenPlansSelect,
  buildUnpaidScan,
  hasFilter,
  selectsFewCustomers,
} from './recoveryFilter.js';

const SELECT_SHOP_DAYS = `
  SELECT due_date AS date, sum(unpaid_count) AS count, sum(outstanding) AS amount FROM due_totals
  WHERE business_id = $1 AND due_date BETWEEN $2 AND $3
  GROUP BY due_date HAVING sum(unpaid_count) > 0 ORDER BY due_date`;

function sumInstallmentRows({ pool, businessId, query }, { from, to }) {
  const { values, bind } = createParameters(businessId, from, to);
  return queryRows(
    pool,
    `SELECT due_date AS date, count(*), sum(outstanding) AS amount
     FROM (${buildUnpaidScan(query, bind)}) i
     WHERE due_date BETWEEN $2 AND $3 GROUP BY due_date ORDER BY due_date`,
    values,
  );
}

/** Deriving a plan's installments from its terms is quicker than looking them up. */
async function sumPlanSchedules({ pool, businessId, today, query }, range) {
  const { values, bind } = createParameters(businessId);
  const plans = await queryRows(
    pool,
    `SELECT ${selectFields('p', SCHEDULE_FIELDS)}, p.paid_amount
     FROM (${buildOpenPlansSelect(query, { lastDueDate: range.to, bind })}) p`,
    values,
  );
  return sumOwedByDay(plans, range, today);
}

async function loadDayTotals(context, range) {
  const { pool, businessId, query } = context;
  if (!hasFilter(query)) {
    return queryRows(pool, SELECT_SHOP_DAYS, [businessId, range.from, range.to]);
  }
  const isFewCustomers = await selectsFewCustomers(pool, context);
  return isFewCustomers ? sumPlanSchedules(context, range) : sumInstallmentRows(context, range);
}

export async function loadCalendar(context) {
  const { today, query } = context;
  const totals = await loadDayTotals(context, getMonthRange(query.month));
  return { month: query.month, days: totals.map((total) => buildCalendarDay(total, today)) };
}
