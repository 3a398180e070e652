import { getMonthRange } from '@qistwar/core/days.js';
import { buildCalendarDay } from '@qistwar/core/rounds/calendar.js';
import { createParameters, queryRows } from '../database/query.js';
import { selectUnpaidInstallments } from './recoveryFilter.js';

const SELECT_SHOP_DAYS = `
  SELECT due_date AS date, sum(unpaid_count) AS count, sum(outstanding) AS amount FROM due_totals
  WHERE business_id = $1 AND due_date BETWEEN $2 AND $3
  GROUP BY due_date HAVING sum(unpaid_count) > 0 ORDER BY due_date`;

const selectFilteredDays = (query, lastDay, bind) => `
  SELECT due_date AS date, count(*), sum(outstanding) AS amount
  FROM (${selectUnpaidInstallments(query, lastDay, bind)}) i WHERE due_date BETWEEN $2 AND $3
  GROUP BY due_date ORDER BY due_date`;

export async function loadCalendar({ pool, businessId, today, query }) {
  const { from, to } = getMonthRange(query.month);
  const { values, bind } = createParameters(businessId, from, to);
  const statement =
    query.area || query.memberId ? selectFilteredDays(query, to, bind) : SELECT_SHOP_DAYS;
  const totals = await queryRows(pool, statement, values);
  return { month: query.month, days: totals.map((total) => buildCalendarDay(total, today)) };
}
