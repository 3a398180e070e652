import { queryRows } from '../database/query.js';
import { addMilliseconds, DAY_MS } from '../durations.js';

// A phone may upload a photo, lose its signal, and send the record that uses it days later.
const UNUSED_FILE_RETENTION_MS = 30 * DAY_MS;

/** Reads the catalog, so that a file in a column that is added later is not taken for unused. */
export function listFileColumns(db) {
  return queryRows(
    db,
    `SELECT c.conrelid::regclass::text AS table_name, quote_ident(a.attname) AS column_name
     FROM pg_constraint c JOIN pg_attribute a ON a.attrelid = c.conrelid AND a.attnum = c.conkey[2]
     WHERE c.confrelid = 'files'::regclass`,
  );
}

/** Deletes uploads that were never attached, and photos that were replaced or whose record is gone. */
export async function purgeUnusedFiles({ pool, clock }) {
  const isUnusedConditions = (await listFileColumns(pool)).map(
    ({ tableName, columnName }) =>
      `NOT EXISTS (SELECT FROM ${tableName} WHERE ${columnName} = f.id)`,
  );
  await pool.query(
    `DELETE FROM files f WHERE f.created_at <= $1 AND ${isUnusedConditions.join(' AND ')}`,
    [addMilliseconds(clock.now(), -UNUSED_FILE_RETENTION_MS)],
  );
}
