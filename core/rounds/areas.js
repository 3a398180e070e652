/** The `memberId` filter that selects the customers who have no member. */
export const UNASSIGNED = 'unassigned';

/** Areas that differ only in case or spacing share a key. Mirrors get_area_key in the database. */
export function getAreaKey(area) {
  return area ? area.replaceAll(' ', '').toLowerCase() : null;
}

export function matchesRecoveryFilter(customer, { area, memberId }) {
  if (area && getAreaKey(area) !== getAreaKey(customer.area)) return false;
  return !memberId || memberId === (customer.assignedMemberId ?? UNASSIGNED);
}
