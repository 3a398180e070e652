import { getMonthRange } from '@qistwar/core/days.js';
import { buildCalendarDay } from '@qistwar/core/rounds/calendar.js';
import { sumOwedByDay } from '@qistwar/core/book/figures.js';
import { SCHEDULE_FIELDS } from '../accounts/accountFields.js';
import { createParameters, queryRows } from '../database/query.js';
import { selectFields } from '../database/rows.js';
import {
  buildCustomerIdSelect,
  buildDebtorIdSelect,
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
     FROM installments i JOIN plans p ON p.business_id = $1 AND p.id = i.plan_id
     WHERE i.business_id = $1 AND outstanding > 0 AND due_date BETWEEN $2 AND $3
       AND p.customer_id IN (${buildCustomerIdSelect(query, bind)})
     GROUP BY due_date ORDER BY due_date`,
    values,
  );
}

/** Deriving a plan's installments from its terms is quicker than looking them up. */
async function sumPlanSchedules({ pool, businessId, today, query }, range) {
  const { values, bind } = createParameters(businessId, range.to);
  // Few customers still owe for a past month. For a later one, finding them costs more than it saves.
  const customerIds =
    range.to < today
      ? buildDebtorIdSelect(query, range.to, bind)
      : buildCustomerIdSelect(query, bind);
  // An array is looked up in index order. Given a join, the planner may scan the whole shop instead.
  const plans = await queryRows(
    pool,
    `SELECT ${selectFields('p', SCHEDULE_FIELDS)}, p.paid_amount FROM plans p
     WHERE business_id = $1 AND customer_id = ANY(ARRAY(${customerIds}))
       AND balance > 0 AND first_due_date <= $2`,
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
