import { queryRow } from '../database/query.js';
import { runTransaction } from '../database/runTransaction.js';
import { deleteTotals } from '../totals/mergeTotals.js';

/** Returns the id of the deleted business, or undefined if none is due. */
async function purgeNextBusiness(db, now) {
  // The lock makes a concurrent withdrawal either win outright or find the business gone.
  const business = await queryRow(
    db,
    'SELECT id, delete_requested_by FROM businesses WHERE delete_at <= $1 LIMIT 1 FOR UPDATE',
    [now],
  );
  if (!business) return undefined;

  await db.query('SET CONSTRAINTS ALL DEFERRED');
  await db.query(
    'DELETE FROM users WHERE id IN (SELECT user_id FROM members WHERE business_id = $1 AND user_id = $2 AND active)',
    [business.id, business.deleteRequestedBy],
  );
  // Every business table but the totals cascades from this row.
  await db.query('DELETE FROM businesses WHERE id = $1', [business.id]);
  await deleteTotals(db, business.id);
  return business.id;
}

/** Deletes each business whose countdown has ended, with the login of the owner who asked. */
export async function purgeDueBusinesses({ pool, clock, changeFeed, logger }) {
  for (;;) {
    const businessId = await runTransaction(pool, (db) => purgeNextBusiness(db, clock.now()));
    if (!businessId) return;
    logger.info({ businessId }, 'Deleted a business');
    changeFeed.publish(businessId);
  }
}
