import { getCollectorId, SELECT_COLLECTED_AMOUNT } from '../dashboard/collections.js';
import { createParameters, queryRow } from '../database/query.js';
import { buildCustomerCondition, hasFilter } from '../recovery/recoveryFilter.js';

// With the date in WHERE, the planner may read the whole shop's day.
const SUM_CUSTOMER_PAYMENTS = `
  SELECT coalesce(sum(amount) FILTER (WHERE date = $2), 0) AS amount FROM payments
  WHERE business_id = $1 AND deleted_at IS NULL
    AND plan_id = ANY(ARRAY(SELECT id FROM plans WHERE business_id = $1 AND customer_id = ANY($3)))`;

/** Returns what anyone took today from `customerIds`. */
export async function sumCustomerPayments(db, { businessId, today }, customerIds) {
  const { amount } = await queryRow(db, SUM_CUSTOMER_PAYMENTS, [businessId, today, customerIds]);
  return amount;
}

function sumFilteredPayments(db, { businessId, today, query }) {
  const { values, bind } = createParameters(businessId, today);
  // LIMIT keeps these key lookups: given a join, the planner may scan the whole shop instead.
  return queryRow(
    db,
    `SELECT coalesce(sum(y.amount), 0) AS amount FROM payments y,
       LATERAL (SELECT * FROM plans WHERE business_id = $1 AND id = y.plan_id LIMIT 1) p,
       LATERAL (SELECT * FROM customers WHERE business_id = $1 AND id = p.customer_id LIMIT 1) c
     WHERE y.business_id = $1 AND y.date = $2 AND y.deleted_at IS NULL
       AND ${buildCustomerCondition(query, bind)}`,
    values,
  );
}

/**
 * Returns a round's collected total: what the member took today or, for an owner, what anyone took
 * from the customers of `context.query`. It includes the accounts that a truncated round omits.
 */
export async function loadCollectedAmount(db, context) {
  const { businessId, member, today, query } = context;
  const collectorId = getCollectorId(member);
  const { amount } =
    hasFilter(query) && !collectorId
      ? await sumFilteredPayments(db, context)
      : await queryRow(db, SELECT_COLLECTED_AMOUNT, [businessId, today, collectorId]);
  return amount;
}
