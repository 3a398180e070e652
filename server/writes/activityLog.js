import { prepareStatement, queryRow } from '../database/query.js';

/** A write that changes more accounts than this tells devices to rebuild their offline book. */
const MAX_CUSTOMERS_PER_ENTRY = 500;

const FIND_BY_CLIENT_ID = prepareStatement(`
  SELECT action, record_id FROM activity WHERE business_id = $1 AND client_id = $2`);

const APPEND_ENTRY = prepareStatement(`
  WITH counter AS (
    INSERT INTO activity_counters (business_id, position) VALUES ($1, 1)
    ON CONFLICT (business_id) DO UPDATE SET position = activity_counters.position + 1
    RETURNING position
  )
  INSERT INTO activity (business_id, position, member_id, action, summary, record_id, client_id,
                        customer_ids, rebuilds_book, created_at)
  SELECT $1, position, $2, $3, $4, $5, $6, $7, $8, $9 FROM counter`);

/** Returns `{ action, recordId }` of the write that used `clientId`, or undefined. */
export function findEntryByClientId(db, businessId, clientId) {
  return queryRow(db, FIND_BY_CLIENT_ID, [businessId, clientId]);
}

/** Must be a transaction's last statement: every write in the business waits on its row lock. */
export function appendEntry(db, { businessId, member, now }, entry) {
  const { action, summary, recordId, clientId, customerIds } = entry;
  const rebuildsBook = Boolean(entry.rebuildsBook) || customerIds.length > MAX_CUSTOMERS_PER_ENTRY;
  const storedCustomerIds = rebuildsBook ? [] : customerIds;
  const values = [
    businessId,
    member?.id,
    action,
    summary,
    recordId,
    clientId,
    storedCustomerIds,
    rebuildsBook,
    now,
  ];
  return db.query({ ...APPEND_ENTRY, values });
}
