import { getCollectorId, SELECT_COLLECTED_AMOUNT } from '../dashboard/collections.js';
import { createParameters, queryRow } from '../database/query.js';
import { buildCustomerCondition } from '../recovery/recoveryFilter.js';

function sumFilteredPayments(db, { businessId, today, query }) {
  const { values, bind } = createParameters(businessId, today);
  // OFFSET 0 makes the planner start from the customers, not from the whole shop's payments.
  return queryRow(
    db,
    `SELECT coalesce(sum(y.amount), 0) AS amount FROM customers c,
       LATERAL (SELECT id FROM plans WHERE business_id = $1 AND customer_id = c.id OFFSET 0) p,
       LATERAL (SELECT amount, date FROM payments
                WHERE business_id = $1 AND plan_id = p.id AND deleted_at IS NULL OFFSET 0) y
     WHERE ${buildCustomerCondition(query, bind)} AND y.date = $2
       AND (SELECT last_paid_on FROM accounts WHERE business_id = $1 AND customer_id = c.id) >= $2`,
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
  const isFiltered = Boolean(query.area || query.memberId);
  const { amount } =
    isFiltered && !collectorId
      ? await sumFilteredPayments(db, context)
      : await queryRow(db, SELECT_COLLECTED_AMOUNT, [businessId, today, collectorId]);
  return amount;
}
