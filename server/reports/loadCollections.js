import { PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import orderBy from 'lodash/orderBy.js';
import pick from 'lodash/pick.js';
import { queryRows } from '../database/query.js';

// Each share of markup is stored to 16 decimals. Rounding their sum to 6 first removes that error,
// so that 1/3 + 1/6 counts as a half.
const SELECT_COLLECTIONS = `
  SELECT date, received_by AS member_id, method,
         (SELECT name FROM members WHERE business_id = $1 AND id = received_by),
         coalesce(sum(count), 0) AS count, coalesce(sum(amount), 0) AS amount,
         coalesce(round(round(sum(markup), 6)), 0) AS markup,
         coalesce(sum(unknown_markup_amount), 0) AS unknown_amount
  FROM collection_totals
  WHERE business_id = $1 AND date BETWEEN $2 AND $3 AND ($4::uuid IS NULL OR received_by = $4)
  GROUP BY GROUPING SETS (date, received_by, method, ()) ORDER BY date`;

function listMethodTotals(rows) {
  return Object.keys(PAYMENT_METHOD_LABELS).map((method) => {
    const { count = 0, amount = 0 } = rows.find((row) => row.method === method) ?? {};
    return { method, count, amount };
  });
}

/** Returns `{ collections, markup }` for a range. A null `collectorId` selects all members. */
export async function loadCollections(db, { businessId, from, to, collectorId }) {
  const rows = await queryRows(db, SELECT_COLLECTIONS, [businessId, from, to, collectorId]);
  const total = rows.find((row) => !row.date && !row.memberId && !row.method);
  // A group whose payments were all deleted sums to 0 until its deltas are merged.
  const dayRows = rows.filter((row) => row.date && row.count > 0);
  const memberRows = orderBy(
    rows.filter((row) => row.memberId && row.count > 0),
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
