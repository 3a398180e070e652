import { PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import orderBy from 'lodash/orderBy.js';
import pick from 'lodash/pick.js';
import { queryRows } from '../database/query.js';

// One scan of the payments gives every grouping and the markup. A payment's share of its plan's
// markup is split into whole rupees, which add up in integers, and a fraction below 1: numeric
// division would triple the time. Rounding the fractions' sum to 6 decimals first removes its
// floating-point error, so that 1/3 + 1/6 counts as a half. The share is null without a cash price.
const SELECT_COLLECTIONS = `
  WITH collections AS (
    SELECT y.date, y.received_by, y.method, y.amount, p.cash_price,
           y.amount::bigint * (p.total_payable - p.cash_price) AS dividend,
           p.total_payable - p.advance AS divisor
    FROM payments y JOIN plans p ON p.business_id = $1 AND p.id = y.plan_id
    WHERE y.business_id = $1 AND y.date BETWEEN $2 AND $3 AND y.deleted_at IS NULL
      AND ($4::uuid IS NULL OR y.received_by = $4)
  ), subtotals AS (
    SELECT date, received_by, method, count(*), sum(amount) AS amount,
           sum(dividend / divisor) AS markup_rupees,
           sum((dividend % divisor)::float8 / divisor)::numeric AS markup_fractions,
           sum(amount) FILTER (WHERE cash_price IS NULL) AS unknown_amount
    FROM collections GROUP BY date, received_by, method
  )
  SELECT date, received_by AS member_id, method,
         (SELECT name FROM members WHERE business_id = $1 AND id = received_by),
         coalesce(sum(count), 0) AS count, coalesce(sum(amount), 0) AS amount,
         coalesce(sum(markup_rupees) + round(round(sum(markup_fractions), 6)), 0) AS markup,
         coalesce(sum(unknown_amount), 0) AS unknown_amount
  FROM subtotals GROUP BY GROUPING SETS (date, received_by, method, ()) ORDER BY date`;

function listMethodTotals(rows) {
  return Object.keys(PAYMENT_METHOD_LABELS).map((method) => {
    const { count = 0, amount = 0 } = rows.find((row) => row.method === method) ?? {};
    return { method, count, amount };
  });
}

/** Returns `{ collections, markup }` for a range. A null `collectorId` stands for everyone. */
export async function loadCollections(db, { businessId, from, to, collectorId }) {
  const rows = await queryRows(db, SELECT_COLLECTIONS, [businessId, from, to, collectorId]);
  const total = rows.find((row) => !row.date && !row.memberId && !row.method);
  const dayRows = rows.filter((row) => row.date);
  const memberRows = orderBy(
    rows.filter((row) => row.memberId),
    ['amount', 'name'],
    ['desc', 'asc'],
  );
  return {
    collections: {
      total: total.amount,
      count: total.count,
      byDay: dayRows.map((row) => pick(row, 'date', 'count', 'amount')),
      byUser: memberRows.map((row) => pick(row, 'memberId', 'name', 'count', 'amount')),
      byMethod: listMethodTotals(rows),
    },
    markup: { earned: total.markup, unknownCollections: total.unknownAmount },
  };
}
