import { queryRow } from '../database/query.js';
import { runTransaction } from '../database/runTransaction.js';
import { deleteTotals } from '../totals/mergeTotals.js';

// The lock makes a concurrent withdrawal either win outright or find its member removed. Its mode
// lets the foreign key checks of unfinished writes through.
const LOCK_DUE_BUSINESS = `
  SELECT id, delete_requested_by FROM businesses WHERE delete_at <= $1 LIMIT 1 FOR NO KEY UPDATE`;

const LOCK_ALL_ACCOUNTS = `
  SELECT count(*)
  FROM (SELECT FROM accounts WHERE business_id = $1 ORDER BY customer_id FOR UPDATE) locked`;

/** Ends all access to a business that is due, and returns its id, or undefined if none is. */
async function closeNextBusiness(db, now) {
  const business = await queryRow(db, LOCK_DUE_BUSINESS, [now]);
  if (!business) return undefined;

  await db.query(
    'DELETE FROM users WHERE id IN (SELECT user_id FROM members WHERE business_id = $1 AND user_id = $2 AND active)',
    [business.id, business.deleteRequestedBy],
  );
  await db.query('UPDATE members SET active = false, user_id = NULL WHERE business_id = $1', [
    business.id,
  ]);
  await db.query('DELETE FROM invites WHERE business_id = $1', [business.id]);
  return business.id;
}

async function deleteBusiness(db, businessId) {
  // A write locks its account before the business's row, so the opposite order would deadlock.
  await db.query(LOCK_ALL_ACCOUNTS, [businessId]);
  await db.query('SET CONSTRAINTS ALL DEFERRED');
  // Every business table but the totals cascades from this row.
  await db.query('DELETE FROM businesses WHERE id = $1', [businessId]);
  await deleteTotals(db, businessId);
}

/** Deletes each business whose countdown has ended, with the login of the owner who asked. */
export async function purgeDueBusinesses({ pool, clock, changeFeed, logger }) {
  for (;;) {
    // This commits first, or the members' writes would hold connections for the whole deletion.
    const businessId = await runTransaction(pool, (db) => closeNextBusiness(db, clock.now()));
    if (!businessId) return;
    changeFeed.publish(businessId);
    await runTransaction(pool, (db) => deleteBusiness(db, businessId));
    logger.info({ businessId }, 'Deleted a business');
  }
}
