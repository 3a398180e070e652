import { UNASSIGNED } from '@qistwar/core/rounds/areas.js';
import { NIL as NIL_UUID } from 'uuid';
import { INDEXED_DUE_DATE } from '../accounts/accountQuery.js';
import { prepareStatement, queryRow } from '../database/query.js';

// For more customers than this, reading the shop's rows by due date is quicker.
export const MAX_CUSTOMERS_FOR_LOOKUPS = 4000;

const COUNT_CUSTOMERS = prepareStatement(`
  SELECT coalesce(sum(count), 0) AS shop_count, coalesce(sum(count) FILTER (
    WHERE ($2::uuid IS NULL OR member_id = $2)
      AND ($3::text IS NULL OR get_area_key(area) = get_area_key($3))), 0) AS selected_count
  FROM area_totals WHERE business_id = $1`);

export const hasFilter = ({ area, memberId }) => Boolean(area || memberId);

/** Returns the SQL condition on `customers c` for a query's `area` and `memberId`. */
export function buildCustomerCondition({ area, memberId }, bind) {
  const conditions = ['c.business_id = $1'];
  if (area) conditions.push(`c.area_key = get_area_key(${bind(area)})`);
  if (memberId === UNASSIGNED) conditions.push('c.assigned_member_id IS NULL');
  else if (memberId) conditions.push(`c.assigned_member_id = ${bind(memberId)}`);
  return conditions.join(' AND ');
}

/** Returns SQL for the ids of the customers that `query` selects. */
export const buildCustomerIdSelect = (query, bind) =>
  `SELECT c.id FROM customers c WHERE ${buildCustomerCondition(query, bind)}`;

// Each is one range of an index. Given IS DISTINCT FROM or OR, the planner scans the whole shop.
const listOtherRanges = (column, value) => [
  `${column} < ${value}`,
  `${column} > ${value}`,
  `${column} IS NULL`,
];

/** Returns SQL for the ids of the customers that a query's filter excludes. */
export function buildExcludedIdSelect({ area, memberId }, bind) {
  const conditions = area ? listOtherRanges('area_key', `get_area_key(${bind(area)})`) : [];
  if (memberId === UNASSIGNED) conditions.push('assigned_member_id IS NOT NULL');
  else if (memberId) conditions.push(...listOtherRanges('assigned_member_id', bind(memberId)));
  return conditions
    .map((condition) => `SELECT id FROM customers WHERE business_id = $1 AND ${condition}`)
    .join(' UNION ');
}

/**
 * Returns SQL for the ids of those customers of `query` who owe something by `lastDueDate`. A join
 * takes quadratic time for a business that the statistics lack. LIMIT forces key lookups for an
 * area's customers, and IS TRUE forces a hash of a member's, who are usually many more.
 */
export function buildDebtorIdSelect(query, lastDueDate, bind) {
  const customerIds = buildCustomerIdSelect(query, bind);
  const isDue = `${INDEXED_DUE_DATE} <= ${bind(lastDueDate)}`;
  if (query.area) {
    return `
      SELECT customer_id FROM (${customerIds}) c,
        LATERAL (SELECT * FROM accounts WHERE business_id = $1 AND customer_id = c.id LIMIT 1) a
      WHERE ${isDue}`;
  }
  return `
    SELECT customer_id FROM accounts a
    WHERE business_id = $1 AND ${isDue} AND (customer_id IN (${customerIds})) IS TRUE`;
}

/** Returns `{ shopCount, selectedCount }`: all the customers, and those that `query` selects. */
export function countCustomers(db, { businessId, query }) {
  const memberId = query.memberId === UNASSIGNED ? NIL_UUID : query.memberId;
  return queryRow(db, COUNT_CUSTOMERS, [businessId, memberId, query.area]);
}

/** True if the query has a filter, and it selects few enough customers to look up each one's rows. */
export async function selectsFewCustomers(db, context) {
  if (!hasFilter(context.query)) return false;
  const { selectedCount } = await countCustomers(db, context);
  return selectedCount <= MAX_CUSTOMERS_FOR_LOOKUPS;
}
