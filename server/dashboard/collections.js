import { hasPermission } from '@qistwar/core/roles.js';

/** The collections of business $1 on day $2, by member $3 or, if that is null, by everyone. */
export const SELECT_COLLECTED_AMOUNT = `
  SELECT coalesce(sum(amount), 0) AS amount FROM collection_totals
  WHERE business_id = $1 AND date = $2 AND ($3::uuid IS NULL OR received_by = $3)`;

/** Returns the member whose collections `member` may see, or null for everyone's. */
export function getCollectorId(member) {
  return hasPermission(member.role, 'viewAllReports') ? null : member.id;
}
