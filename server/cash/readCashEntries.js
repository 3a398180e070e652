import { buildPage, decodeCursor } from '../database/paging.js';
import { createParameters, queryRows } from '../database/query.js';
import { getVisibleMemberId } from './cashBalances.js';

export const ENTRY_COLUMNS = `
  e.id, e.entry_number, e.member_id, m.name AS member_name, e.kind, e.method, e.amount, e.entered_on,
  e.date, p.id AS plan_id, c.name AS customer_name, e.reference, e.awaits_verification, e.created_at`;

export const ENTRY_JOINS = `
  JOIN members m ON m.business_id = $1 AND m.id = e.member_id
  LEFT JOIN plans p ON p.business_id = $1 AND p.id = e.plan_id
  LEFT JOIN customers c ON c.business_id = $1 AND c.id = p.customer_id`;

export const ENTRY_TABLES = `cash_entries e ${ENTRY_JOINS}`;

// What is left of an unverified entry after a part was returned or its advance was lowered. A cut
// starts with the latest raise, so an advance entry keeps the lowest running sum from itself on.
export const UNVERIFIED_AMOUNT = `
  CASE
    WHEN NOT e.awaits_verification THEN 0
    WHEN e.kind = 'held' THEN e.amount - (
      SELECT returned_amount FROM held_payments WHERE business_id = $1 AND client_id = e.id)
    WHEN e.kind IN ('advance', 'advance_changed') THEN (
      SELECT greatest(0, min(running_amount)) FROM (
        SELECT sum(amount) OVER (ORDER BY entry_number) AS running_amount FROM cash_entries
        WHERE business_id = $1 AND plan_id = e.plan_id AND kind IN ('advance', 'advance_changed')
          AND member_id = e.member_id AND is_owed AND entry_number >= e.entry_number) later_entries)
    ELSE e.amount
  END`;

export const UNVERIFIED_AMOUNT_COLUMN = `${UNVERIFIED_AMOUNT} AS unverified_amount`;

/** Lists one day's entries or, with `unverified`, those of any day. Newest first. */
export async function listCashEntries({ pool, businessId, member, today, query }) {
  const { values, bind } = createParameters(businessId);
  const memberId = getVisibleMemberId(member) ?? query.memberId;
  const conditions = [
    'e.business_id = $1',
    query.unverified ? 'e.awaits_verification' : `e.entered_on = ${bind(query.date ?? today)}`,
  ];
  if (memberId) conditions.push(`e.member_id = ${bind(memberId)}`);
  if (query.cursor)
    conditions.push(`e.entry_number < ${decodeCursor(query.cursor, ['integer']).map(bind)}`);
  const rows = await queryRows(
    pool,
    `SELECT ${ENTRY_COLUMNS}, ${UNVERIFIED_AMOUNT_COLUMN}
     FROM ${ENTRY_TABLES} WHERE ${conditions.join(' AND ')}
     ORDER BY e.entry_number DESC LIMIT ${bind(query.limit + 1)}`,
    values,
  );
  return buildPage(rows, query.limit, (row) => [row.entryNumber]);
}
