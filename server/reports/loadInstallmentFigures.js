import { countDaysBetween } from '@qistwar/core/days.js';
import { calculatePercentage } from '@qistwar/core/reports/percentage.js';
import { listArrearsPeriods, listUpcomingPeriods } from '@qistwar/core/reports/periods.js';
import sumBy from 'lodash/sumBy.js';
import { queryRow, queryRows } from '../database/query.js';

const TOP_OVERDUE_COUNT = 10;

const SELECT_UNPAID_BY_DAY = `
  SELECT due_date, sum(unpaid_count) AS count, sum(outstanding) AS amount FROM due_totals
  WHERE business_id = $1 AND due_date <= $2 GROUP BY due_date`;

const SELECT_DUE_IN_RANGE = `
  SELECT coalesce(sum(collected), 0) AS collected, coalesce(sum(outstanding), 0) AS unpaid,
         coalesce(sum(forgiven), 0) AS forgiven
  FROM due_totals WHERE business_id = $1 AND due_date BETWEEN $2 AND $3`;

// accounts.arrears holds only until review_on, so every account that awaits review is a candidate.
const SELECT_TOP_OVERDUE = `
  WITH candidates AS (
    (SELECT customer_id FROM accounts WHERE business_id = $1 AND arrears > 0
     ORDER BY arrears DESC, next_due_date, customer_id LIMIT ${TOP_OVERDUE_COUNT})
    UNION
    SELECT customer_id FROM accounts WHERE business_id = $1 AND review_on <= $2
  )
  SELECT overdue.*, c.name, c.cnic, c.mobile FROM (
    SELECT * FROM candidates, LATERAL (
      SELECT count(*), sum(i.outstanding) AS amount, min(i.due_date) AS oldest_due_date
      FROM plans p JOIN installments i ON i.business_id = $1 AND i.plan_id = p.id
      WHERE p.business_id = $1 AND p.customer_id = candidates.customer_id
        AND i.outstanding > 0 AND i.due_date < $2
    ) arrears
    WHERE count > 0 ORDER BY amount DESC, oldest_due_date, customer_id LIMIT ${TOP_OVERDUE_COUNT}
  ) overdue JOIN customers c ON c.business_id = $1 AND c.id = overdue.customer_id
  ORDER BY amount DESC, oldest_due_date, customer_id`;

function sumPeriods(periods, days) {
  return periods.map((period) => {
    const periodDays = days.filter(
      ({ dueDate }) => (period.from === null || dueDate >= period.from) && dueDate <= period.to,
    );
    return { ...period, count: sumBy(periodDays, 'count'), amount: sumBy(periodDays, 'amount') };
  });
}

/** Returns `{ arrears, upcoming }`: what is unpaid on open plans before `today`, and from it on. */
export async function loadUnpaidFigures(db, { businessId, today }) {
  const upcomingPeriods = listUpcomingPeriods(today);
  const days = await queryRows(db, SELECT_UNPAID_BY_DAY, [businessId, upcomingPeriods.at(-1).to]);
  const byAge = sumPeriods(listArrearsPeriods(today), days);
  const byMonth = sumPeriods(upcomingPeriods, days);
  return {
    arrears: { total: sumBy(byAge, 'amount'), count: sumBy(byAge, 'count'), byAge },
    upcoming: { total: sumBy(byMonth, 'amount'), byMonth },
  };
}

/** Splits the installments due in a range into what has been collected, forgiven or left unpaid. */
export async function loadDueFigures(db, { businessId, from, to }) {
  const parts = await queryRow(db, SELECT_DUE_IN_RANGE, [businessId, from, to]);
  const total = parts.collected + parts.unpaid + parts.forgiven;
  return { due: { total, ...parts, collectedPct: calculatePercentage(parts.collected, total) } };
}

export async function loadTopOverdue(db, { businessId, today }) {
  const rows = await queryRows(db, SELECT_TOP_OVERDUE, [businessId, today]);
  return {
    topOverdue: rows.map((row) => ({
      ...row,
      daysLate: countDaysBetween(row.oldestDueDate, today),
    })),
  };
}
