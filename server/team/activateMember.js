import { RuleError } from '@qistwar/core/errors.js';
import { createNotSignedInError } from '../auth/authenticateRequest.js';
import { queryRow } from '../database/query.js';
import { MEMBER_COLUMNS } from './memberQueries.js';

/** Locks the user's row, to serialize joining a business and deleting the login. */
export async function lockUserWithoutBusiness(db, userId) {
  const user = await queryRow(db, 'SELECT name FROM users WHERE id = $1 FOR NO KEY UPDATE', [
    userId,
  ]);
  if (!user) throw createNotSignedInError();
  if (await queryRow(db, 'SELECT id FROM members WHERE user_id = $1 AND active', [userId])) {
    throw new RuleError('already_member', 'You already belong to a business. Leave it first.');
  }
  return user;
}

/** Inserts the member row `context.member.id` for `context.user`, or reactivates it. */
export async function activateMember(db, { businessId, member, user, now }, role) {
  const { name } = await lockUserWithoutBusiness(db, user.id);
  return queryRow(
    db,
    `INSERT INTO members AS m (business_id, id, user_id, name, role, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (business_id, id) DO UPDATE SET name = $4, role = $5, active = true
     RETURNING ${MEMBER_COLUMNS}`,
    [businessId, member.id, user.id, name, role, now],
  );
}
