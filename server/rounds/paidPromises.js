import { queryRows } from '../database/query.js';
import { runTransaction } from '../database/runTransaction.js';
import { buildVisitDay } from '../recovery/followUps.js';

/**
 * Returns SQL for what a customer of business $1 paid after the day of a visit. Payments on that day
 * are left to core, which knows whether they count.
 */
export const buildPaidSinceSelect = (customerId, visitDay) => `
  SELECT coalesce(sum(amount) FILTER (WHERE date > ${visitDay}), 0) FROM payments
  WHERE business_id = $1 AND deleted_at IS NULL AND plan_id = ANY(ARRAY(
    SELECT id FROM plans WHERE business_id = $1 AND customer_id = ${customerId}))`;

const PAID_SINCE_VISIT = buildPaidSinceSelect('v.customer_id', buildVisitDay('v.visited_at'));
const IS_PAID = `promised_amount <= (${PAID_SINCE_VISIT})`;

const LOCK_NEWLY_PAID = `
  SELECT id FROM visits v
  WHERE business_id = $1 AND promised_date IS NOT NULL AND NOT is_marked_paid AND ${IS_PAID}
  FOR NO KEY UPDATE SKIP LOCKED`;

// It checks again, because a payment's deletion may have committed before the lock was taken.
const MARK_PAID = `
  UPDATE visits v SET is_marked_paid = true WHERE business_id = $1 AND id = ANY($2) AND ${IS_PAID}`;

/** The marked promises in the format of TOTAL_TABLES: each must be paid in full. */
export const PAID_PROMISE_TOTAL = {
  name: 'paid_promises',
  table: 'visits',
  filter: 'is_marked_paid',
  keys: ['id'],
  sums: ['promised_amount'],
  recount: `
    SELECT id, least(promised_amount, (${PAID_SINCE_VISIT})) FROM visits v
    WHERE business_id = $1 AND is_marked_paid`,
};

/** Marks the promises that have been paid, so that a round does not add up their payments again. */
export async function markPaidPromises({ pool }) {
  for (const { id: businessId } of await queryRows(pool, 'SELECT id FROM businesses')) {
    await runTransaction(pool, async (db) => {
      const visits = await queryRows(db, LOCK_NEWLY_PAID, [businessId]);
      await db.query(MARK_PAID, [businessId, visits.map(({ id }) => id)]);
    });
  }
}
