import { prepareStatement, queryRow } from '../database/query.js';

// A checkpoint is `{ position, checksum }` in a business's activity log. After a dump is restored,
// positions are used again, and the checksum tells a device's old log from the new one.

// Entries commit out of order, so a dump can hold one entry and lack another shortly before it.
const CHECKSUM_ENTRY_COUNT = 100;
// Further behind than this, a device gets its book sooner by a rebuild.
export const MAX_ENTRIES_BEHIND = 20_000;

const SELECT_CHECKPOINT = prepareStatement(`
  SELECT coalesce(max(position), 0) AS position, coalesce(sum(nonce), 0) AS checksum FROM (
    SELECT position, nonce FROM activity WHERE business_id = $1 AND position <= $2
    ORDER BY position DESC LIMIT ${CHECKSUM_ENTRY_COUNT}
  ) last_entries`);

const SELECT_DISTANT_ENTRY = prepareStatement(`
  SELECT FROM activity WHERE business_id = $1 AND position > $2
  ORDER BY position OFFSET ${MAX_ENTRIES_BEHIND} LIMIT 1`);

/** Returns the checkpoint of the last entry up to `maxPosition`; by default, of the log's head. */
export function loadCheckpoint(db, businessId, maxPosition = Number.MAX_SAFE_INTEGER) {
  return queryRow(db, SELECT_CHECKPOINT, [businessId, maxPosition]);
}

/** Tells whether a device can continue from its checkpoint, given the log's `head`. */
export async function isCheckpointUsable(db, businessId, { position, checksum }, head) {
  if (position === head.position) return checksum === head.checksum;
  const [stored, distantEntry] = await Promise.all([
    loadCheckpoint(db, businessId, position),
    queryRow(db, SELECT_DISTANT_ENTRY, [businessId, position]),
  ]);
  return stored.position === position && stored.checksum === checksum && !distantEntry;
}
