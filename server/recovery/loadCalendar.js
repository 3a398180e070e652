import { getMonthRange } from '@qistwar/core/days.js';
import { buildCalendarDay } from '@qistwar/core/rounds/calendar.js';
import { createParameters, queryRows } from '../database/query.js';
import { buildUnpaidSelect } from './recoveryFilter.js';

const SELECT_SHOP_DAYS = `
  SELECT due_date AS date, sum(unpaid_count) AS count, sum(outstanding) AS amount FROM due_totals
  WHERE business_id = $1 AND due_date BETWEEN $2 AND $3
  GROUP BY due_date HAVING sum(unpaid_count) > 0 ORDER BY due_date`;

async function selectFilteredDays(context, { from, to }) {
  const { pool, businessId } = context;
  const { values, bind } = createParameters(businessId, from, to);
  const unpaidSelect = await buildUnpaidSelect(pool, context, { lastDueDate: to, bind });
  return queryRows(
    pool,
    `SELECT due_date AS date, count(*), sum(outstanding) AS amount FROM (${unpaidSelect}) i
     WHERE due_date BETWEEN $2 AND $3 GROUP BY due_date ORDER BY due_date`,
    values,
  );
}

export async function loadCalendar(context) {
  const { pool, businessId, today, query } = context;
  const range = getMonthRange(query.month);
  const totals =
    query.area || query.memberId
      ? await selectFilteredDays(context, range)
      : await queryRows(pool, SELECT_SHOP_DAYS, [businessId, range.from, range.to]);
  return { month: query.month, days: totals.map((total) => buildCalendarDay(total, today)) };
}
