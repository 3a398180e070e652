import { getMonthRange } from '@qistwar/core/days.js';
import { buildCalendarDay } from '@qistwar/core/rounds/calendar.js';
import { createParameters, queryRows } from '../database/query.js';
import { buildUnpaidCondition } from './recoveryFilter.js';

export async function loadCalendar({ pool, businessId, today, query }) {
  const { from, to } = getMonthRange(query.month);
  const { values, bind } = createParameters(businessId, from, to);
  const totals = await queryRows(
    pool,
    `SELECT i.due_date AS date, count(*), sum(i.outstanding) AS amount FROM installments i
     WHERE ${buildUnpaidCondition(query, bind)} AND i.due_date BETWEEN $2 AND $3
     GROUP BY i.due_date ORDER BY i.due_date`,
    values,
  );
  return { month: query.month, days: totals.map((total) => buildCalendarDay(total, today)) };
}
