import { UNASSIGNED } from '@qistwar/core/rounds/areas.js';

/** Returns the SQL condition on `customers c` for a query's `area` and `memberId`. */
export function buildCustomerCondition({ area, memberId }, bind) {
  const conditions = ['c.business_id = $1'];
  if (area) conditions.push(`c.area_key = get_area_key(${bind(area)})`);
  if (memberId === UNASSIGNED) conditions.push('c.assigned_member_id IS NULL');
  else if (memberId) conditions.push(`c.assigned_member_id = ${bind(memberId)}`);
  return conditions.join(' AND ');
}

const SELECT_UNPAID = `
  SELECT due_date, plan_id, seq, outstanding FROM installments
  WHERE business_id = $1 AND outstanding > 0`;

/**
 * Returns SQL for the unpaid installments of the customers that a query selects. It may leave out
 * those due after the optional `lastDueDate`.
 */
export function selectUnpaidInstallments(query, lastDueDate, bind) {
  if (!query.area && !query.memberId) return SELECT_UNPAID;
  // OFFSET 0 makes the planner start from these customers, and not from the shop's installments.
  return `
    SELECT unpaid.* FROM customers c,
      LATERAL (SELECT id FROM plans
               WHERE business_id = $1 AND customer_id = c.id AND balance > 0 OFFSET 0) p,
      LATERAL (${SELECT_UNPAID} AND plan_id = p.id OFFSET 0) unpaid
    WHERE ${buildCustomerCondition(query, bind)}
      AND (SELECT next_due_date FROM accounts WHERE business_id = $1 AND customer_id = c.id)
          <= ${bind(lastDueDate ?? 'infinity')}`;
}
