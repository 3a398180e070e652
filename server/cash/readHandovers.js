import { buildPage, decodeCursor } from '../database/paging.js';
import { createParameters, queryRow, queryRows } from '../database/query.js';
import { requireRecord } from '../http/errors.js';
import { getVisibleMemberId } from './cashBalances.js';

const SELECT_HANDOVERS = `
  SELECT h.id, h.entry_number, h.client_id, h.member_id, m.name AS member_name, h.amount,
         h.is_return, h.status, h.reject_reason, h.decided_by, h.decided_at, h.created_at
  FROM handovers h JOIN members m ON m.business_id = $1 AND m.id = h.member_id`;

export async function readHandover(db, businessId, handoverId) {
  const statement = `${SELECT_HANDOVERS} WHERE h.business_id = $1 AND h.id = $2`;
  return requireRecord(await queryRow(db, statement, [businessId, handoverId]), 'hand-over');
}

/** Lists hand-overs, newest first. */
export async function listHandovers({ pool, businessId, member, query }) {
  const { values, bind } = createParameters(businessId);
  const memberId = getVisibleMemberId(member);
  const conditions = ['h.business_id = $1'];
  if (memberId) conditions.push(`h.member_id = ${bind(memberId)}`);
  if (query.status) conditions.push(`h.status = ${bind(query.status)}`);
  if (query.cursor)
    conditions.push(`h.entry_number < ${decodeCursor(query.cursor, ['integer']).map(bind)}`);
  const rows = await queryRows(
    pool,
    `${SELECT_HANDOVERS} WHERE ${conditions.join(' AND ')}
     ORDER BY h.entry_number DESC LIMIT ${bind(query.limit + 1)}`,
    values,
  );
  return buildPage(rows, query.limit, (row) => [row.entryNumber]);
}
