import { UNASSIGNED } from '@qistwar/core/rounds/areas.js';
import { NIL as NIL_UUID } from 'uuid';
import { prepareStatement, queryRow } from '../database/query.js';

// For more customers than this, reading the shop's installments by due date is quicker.
export const MAX_CUSTOMERS_FOR_LOOKUPS = 4000;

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

const COUNT_CUSTOMERS = prepareStatement(`
  SELECT coalesce(sum(count), 0) AS count FROM area_totals
  WHERE business_id = $1 AND ($2::uuid IS NULL OR member_id = $2)
    AND ($3::text IS NULL OR get_area_key(area) = get_area_key($3))`);

export const hasFilter = ({ area, memberId }) => Boolean(area || memberId);

/** True if `query` has a filter, and it selects few enough customers to look up each one's rows. */
export async function selectsFewCustomers(db, { businessId, query }) {
  if (!hasFilter(query)) return false;
  const memberId = query.memberId === UNASSIGNED ? NIL_UUID : query.memberId;
  const { count } = await queryRow(db, COUNT_CUSTOMERS, [businessId, memberId, query.area]);
  return count <= MAX_CUSTOMERS_FOR_LOOKUPS;
}

/** For many customers: SQL that reads the shop's unpaid installments and keeps those of `query`. */
export function buildUnpaidScan(query, bind) {
  return `${SELECT_UNPAID} AND plan_id IN (
    SELECT p.id FROM customers c JOIN plans p ON p.business_id = $1 AND p.customer_id = c.id
    WHERE ${buildCustomerCondition(query, bind)})`;
}

/** For few customers: SQL for the open plans of those who owe something by `lastDueDate`. */
export function buildOpenPlansSelect(query, { lastDueDate, bind }) {
  // OFFSET 0 makes the planner start from the customers and look up each one's rows.
  return `
    SELECT p.* FROM customers c,
      LATERAL (SELECT * FROM plans
               WHERE business_id = $1 AND customer_id = c.id AND balance > 0 OFFSET 0) p
    WHERE ${buildCustomerCondition(query, bind)}
      AND (SELECT next_due_date FROM accounts WHERE business_id = $1 AND customer_id = c.id)
          <= ${bind(lastDueDate ?? 'infinity')}`;
}

/**
 * Returns SQL for the unpaid installments of the customers that `context.query` selects. It may
 * leave out those due after the optional `lastDueDate`.
 */
export async function buildUnpaidSelect(db, context, { lastDueDate, bind }) {
  const { query } = context;
  if (!hasFilter(query)) return SELECT_UNPAID;
  if (!(await selectsFewCustomers(db, context))) return buildUnpaidScan(query, bind);
  return `
    SELECT unpaid.* FROM (${buildOpenPlansSelect(query, { lastDueDate, bind })}) p,
      LATERAL (${SELECT_UNPAID} AND plan_id = p.id OFFSET 0) unpaid`;
}
