import { buildPage, decodeCursor } from '../database/paging.js';
import { queryRow, queryRows } from '../database/query.js';
import { requireRecord } from '../http/errors.js';

/** The API's Member, selected from `members m`. */
export const MEMBER_COLUMNS = 'm.id, m.business_id, m.user_id, m.name, m.role, m.active';

// A removed member's e-mail address is no longer the business's to see.
const SELECT_MEMBERS = `
  SELECT ${MEMBER_COLUMNS}, u.email, m.created_at
  FROM members m LEFT JOIN users u ON u.id = m.user_id AND m.active
  WHERE m.business_id = $1`;

export async function loadMember(db, businessId, memberId) {
  const member = await queryRow(db, `${SELECT_MEMBERS} AND m.id = $2`, [businessId, memberId]);
  return requireRecord(member, 'member');
}

export function listOwners(db, businessId) {
  return queryRows(db, `${SELECT_MEMBERS} AND m.active AND m.role = 'owner'`, [businessId]);
}

export async function listMembers({ pool, businessId, query }) {
  const [afterName, afterId] = query.cursor ? decodeCursor(query.cursor, ['text', 'uuid']) : [];
  const rows = await queryRows(
    pool,
    `${SELECT_MEMBERS} AND (m.active OR $2) AND ($3::text IS NULL OR (m.name, m.id) > ($3, $4))
     ORDER BY m.name, m.id LIMIT $5`,
    [businessId, Boolean(query.includeRemoved), afterName, afterId, query.limit + 1],
  );
  return buildPage(rows, query.limit, (row) => [row.name, row.id]);
}
