import { prepareStatement } from '../database/query.js';
import { queryByKeys } from '../database/queryByKeys.js';
import { prepareRowWrite } from '../database/rowWrites.js';
import { BEGIN_SNAPSHOT, runTransaction } from '../database/runTransaction.js';

// A position is drawn before its commit, so entries can become visible out of order. A writer
// therefore shares the log's lock from the draw until the commit, and a reader who keeps a cursor
// takes its snapshot under the exclusive lock.
const buildLogLockKey = (businessId) => `hashtextextended('activity ' || ${businessId}::uuid, 0)`;
const LOG_LOCK_KEY = buildLogLockKey('$1');

/** A write that changes more accounts than this tells devices to rebuild their offline book. */
const MAX_CUSTOMERS_PER_ENTRY = 500;

const LOCK_CLIENT_IDS = prepareStatement(`
  SELECT pg_advisory_xact_lock(hashtextextended(client_id, 0))
  FROM unnest((SELECT $1::text[])) client_id`);

const FIND_BY_CLIENT_ID = prepareStatement(`
  SELECT action, record_id FROM activity WHERE business_id = $1 AND client_id = $2`);

const ENTRY_COLUMNS = [
  'business_id',
  'member_id',
  'action',
  'summary',
  'record_id',
  'client_id',
  'customer_ids',
  'rebuilds_book',
  'created_at',
];

const APPEND_ENTRY = prepareRowWrite(
  `INSERT INTO activity (position, ${ENTRY_COLUMNS})
   SELECT nextval('activity_positions'), $1, $2, $3, $4, $5, $6, $7, $8, $9
   FROM pg_advisory_xact_lock_shared(${LOG_LOCK_KEY})`,
  `INSERT INTO activity (position, ${ENTRY_COLUMNS})
   SELECT nextval('activity_positions'), ${ENTRY_COLUMNS}
   FROM json_populate_recordset(NULL::activity, $1),
     pg_advisory_xact_lock_shared(${buildLogLockKey('business_id')})`,
  ENTRY_COLUMNS,
);

const LOCK_LOG = prepareStatement(`SELECT pg_advisory_lock(${LOG_LOCK_KEY})`);
const UNLOCK_LOG = prepareStatement(`SELECT pg_advisory_unlock(${LOG_LOCK_KEY})`);

/** Runs `work(db)` in a snapshot after which every new entry of the business has a higher position. */
export function readLogSnapshot(pool, businessId, work) {
  const values = [businessId];
  // PostgreSQL takes the snapshot as the first statement after BEGIN starts, before it unlocks.
  return runTransaction(pool, work, [
    { statement: LOCK_LOG, values },
    { statement: BEGIN_SNAPSHOT },
    { statement: UNLOCK_LOG, values },
  ]);
}

/**
 * Returns `{ action, recordId }` of the write that used each `[businessId, clientId]`, or undefined.
 * It waits for any other request with that clientId, so that a retry sees the first one's result.
 */
export function lockClientIds(db, keys) {
  db.defer(db.query(LOCK_CLIENT_IDS, [keys.map(([, clientId]) => clientId)]));
  return queryByKeys(db, FIND_BY_CLIENT_ID, keys);
}

/** Must be a transaction's last statement: the business's sync waits from here until the commit. */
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
  return db.query(APPEND_ENTRY, values);
}
