import { hasPermission } from '@qistwar/core/roles.js';
import { prepareStatement, queryRows } from '../database/query.js';

const SELECT_BALANCES = prepareStatement(`
  SELECT m.id AS member_id, m.name, m.role, m.active,
         (SELECT coalesce(sum(amount), 0) FROM cash_days
          WHERE business_id = $1 AND member_id = m.id) AS in_hand,
         (SELECT coalesce(sum(amount), 0) FROM handovers
          WHERE business_id = $1 AND member_id = m.id AND status = 'pending') AS pending_amount
  FROM members m WHERE m.business_id = $1 AND ($2::uuid IS NULL OR m.id = $2)
  ORDER BY m.name, m.id`);

/** Returns the one member whose cash `member` may see, or null for everyone's. */
export const getVisibleMemberId = (member) =>
  hasPermission(member.role, 'manageCash') ? null : member.id;

/** A present member other than an owner is listed even with no cash. */
export const isCollector = ({ active, role }) => active && role !== 'owner';

/** Returns the balance of `memberId`, or of every member if it is null. */
export function loadCashBalances(db, businessId, memberId) {
  return queryRows(db, SELECT_BALANCES, [businessId, memberId]);
}

export async function listCashBalances({ pool, businessId, member }) {
  const balances = await loadCashBalances(pool, businessId, getVisibleMemberId(member));
  return {
    items: balances.filter((balance) => isCollector(balance) || balance.inHand !== 0),
    nextCursor: null,
  };
}
