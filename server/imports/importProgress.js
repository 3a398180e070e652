import { queryRow } from '../database/query.js';

const UPSERT_PROGRESS = `
  INSERT INTO import_progress (business_id, client_id, saved_count, total_count)
  VALUES ($1, $2, $3, $4)
  ON CONFLICT (business_id) DO UPDATE SET client_id = $2, saved_count = $3, total_count = $4`;

const SELECT_PROGRESS = `
  SELECT saved_count, total_count FROM import_progress WHERE business_id = $1 AND client_id = $2`;

export async function saveProgress({ pool, businessId, clientId }, savedCount, totalCount) {
  if (clientId) await pool.query(UPSERT_PROGRESS, [businessId, clientId, savedCount, totalCount]);
}

/** `totalCount` is null until the file has been read and saving has begun. */
export async function readProgress({ pool, businessId, params }) {
  const progress = await queryRow(pool, SELECT_PROGRESS, [businessId, params.clientId]);
  return progress ?? { savedCount: 0, totalCount: null };
}
