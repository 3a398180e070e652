import { getCollectorId, SELECT_COLLECTED_AMOUNT } from '../dashboard/collections.js';
import { createParameters, queryRow } from '../database/query.js';
import { buildCustomerIdSelect, hasFilter } from '../recovery/recoveryFilter.js';

const buildPlanIdSelect = (customerIds) =>
  `SELECT id FROM plans WHERE business_id = $1 AND customer_id = ANY(${customerIds})`;

// With the date in WHERE, the planner may read the whole shop's day.
const SUM_CUSTOMER_PAYMENTS = `
  SELECT coalesce(sum(amount) FILTER (WHERE date = $2), 0) AS amount FROM payments
  WHERE business_id = $1 AND deleted_at IS NULL AND plan_id = ANY(ARRAY(${buildPlanIdSelect('$3')}))`;

const queryAmount = async (db, statement, values) => (await queryRow(db, statement, values)).amount;

/** Returns what anyone took today from `customerIds`. */
export function sumCustomerPayments(db, { businessId, today }, customerIds) {
  return queryAmount(db, SUM_CUSTOMER_PAYMENTS, [businessId, today, customerIds]);
}

/**
 * For a broad filter, the shop's payments of the day are fewer than all the payments of the filter's
 * payers. IS TRUE makes their plans a hash lookup, which keeps the planner off the index by plan.
 */
function sumFilteredPayments(db, { businessId, today, query }) {
  const { values, bind } = createParameters(businessId, today);
  const payerIds = `ARRAY(
    SELECT customer_id FROM accounts WHERE business_id = $1 AND last_paid_on = $2
    INTERSECT ${buildCustomerIdSelect(query, bind)})`;
  const statement = `
    SELECT coalesce(sum(amount), 0) AS amount FROM payments
    WHERE business_id = $1 AND date = $2 AND deleted_at IS NULL
      AND (plan_id IN (${buildPlanIdSelect(payerIds)})) IS TRUE`;
  return queryAmount(db, statement, values);
}

/**
 * Returns a round's collected total: what the member took today or, for an owner, what anyone took
 * from the customers of `context.query`. It includes the accounts that a truncated round omits.
 */
export function loadCollectedAmount(db, context) {
  const { businessId, member, today, query } = context;
  const collectorId = getCollectorId(member);
  return hasFilter(query) && !collectorId
    ? sumFilteredPayments(db, context)
    : queryAmount(db, SELECT_COLLECTED_AMOUNT, [businessId, today, collectorId]);
}
