import { UNASSIGNED } from '@qistwar/core/rounds/areas.js';

/** Returns the SQL condition on `customers c` for a query's `area` and `memberId`. */
export function buildCustomerCondition({ area, memberId }, bind) {
  const conditions = ['c.business_id = $1'];
  if (area) conditions.push(`c.area_key = get_area_key(${bind(area)})`);
  if (memberId === UNASSIGNED) conditions.push('c.assigned_member_id IS NULL');
  else if (memberId) conditions.push(`c.assigned_member_id = ${bind(memberId)}`);
  return conditions.join(' AND ');
}

/** Returns the SQL condition for the unpaid `installments i` of the customers that a query selects. */
export function buildUnpaidCondition(query, bind) {
  const condition = 'i.business_id = $1 AND i.outstanding > 0';
  if (!query.area && !query.memberId) return condition;
  return `${condition} AND i.plan_id IN (
    SELECT p.id FROM customers c JOIN plans p ON p.business_id = $1 AND p.customer_id = c.id
    WHERE ${buildCustomerCondition(query, bind)})`;
}
