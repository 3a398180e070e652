import { createForbiddenError } from '../http/errors.js';
import { loadMember } from './memberQueries.js';

/** Serializes changes to a business's team. The lock mode lets foreign key checks through. */
export function lockBusiness(db, businessId) {
  return db.query('SELECT FROM businesses WHERE id = $1 FOR NO KEY UPDATE', [businessId]);
}

/** Takes the team lock, and refuses a member who was removed or changed role while waiting for it. */
export async function lockTeam(db, { businessId, member }) {
  await lockBusiness(db, businessId);
  const currentMember = await loadMember(db, businessId, member.id);
  if (!currentMember.active || currentMember.role !== member.role) throw createForbiddenError();
}
