const LOCK_IMPORTS = `SELECT pg_advisory_xact_lock(hashtextextended('imports ' || $1, 0))`;

const LOCK_ACCOUNTS = `
  SELECT FROM accounts WHERE business_id = $1 AND customer_id = ANY($2)
  ORDER BY customer_id FOR UPDATE`;

/** Serializes a business's imports and undos, so that each sees what the last one saved. */
export function lockImports(db, businessId) {
  return db.query(LOCK_IMPORTS, [businessId]);
}

/** Locks in customer_id order, as the overdue review does. Returns how many accounts exist. */
export async function lockAccounts(db, businessId, customerIds) {
  const { rowCount } = await db.query(LOCK_ACCOUNTS, [businessId, customerIds]);
  return rowCount;
}
