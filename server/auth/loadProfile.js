import { loadBusiness } from '../business/loadBusiness.js';
import { queryRow } from '../database/query.js';
import { MEMBER_COLUMNS } from '../team/memberQueries.js';

/** Returns `{ user, member, business }`; the last two are null until the user joins a business. */
export async function loadProfile(db, userId) {
  const [user, member = null] = await Promise.all([
    queryRow(db, 'SELECT id, email, name FROM users WHERE id = $1', [userId]),
    queryRow(db, `SELECT ${MEMBER_COLUMNS} FROM members m WHERE user_id = $1 AND active`, [userId]),
  ]);
  return { user, member, business: member && (await loadBusiness(db, member.businessId)) };
}
