import { queryRows } from '../database/query.js';
import { runTransaction } from '../database/runTransaction.js';
import { TOTAL_TABLES } from './totalTables.js';

// Without it, a merge could put back totals that the deletion of their business has not seen.
const LOCK_TOTALS = "SELECT pg_advisory_xact_lock(hashtextextended('totals ' || $1, 0))";

const SELECT_BUSINESSES_WITH_DELTAS = TOTAL_TABLES.map(
  ({ table }) => `SELECT business_id FROM ${table} WHERE is_delta`,
).join(' UNION ');

const MERGE_STATEMENTS = TOTAL_TABLES.map(({ table, keys, sums }) => {
  const keyConditions = keys.map(
    (key) =>
      `${key} = ANY(ARRAY(SELECT DISTINCT ${key} FROM ${table} WHERE business_id = $1 AND is_delta))`,
  );
  return `
    WITH removed AS (
      DELETE FROM ${table} WHERE business_id = $1 AND ${keyConditions.join(' AND ')}
      RETURNING *
    )
    INSERT INTO ${table} (business_id, ${keys}, ${sums}, is_delta)
    SELECT $1, ${keys}, ${sums.map((column) => `sum(${column})`)}, false FROM removed
    GROUP BY ${keys} HAVING ${sums.map((column) => `sum(${column}) <> 0`).join(' OR ')}
    ORDER BY ${keys}`;
});

function runLockedStatements(db, businessId, statements) {
  return Promise.all([LOCK_TOTALS, ...statements].map((text) => db.query(text, [businessId])));
}

/** Replaces the rows of each total that has deltas with their sum. No figure changes. */
export async function mergeTotals({ pool }) {
  for (const { businessId } of await queryRows(pool, SELECT_BUSINESSES_WITH_DELTAS)) {
    await runTransaction(pool, (db) => runLockedStatements(db, businessId, MERGE_STATEMENTS));
  }
}

/**
 * Call it after deleting the business. The totals cannot cascade from it, because deleting its
 * records appends deltas.
 */
export function deleteTotals(db, businessId) {
  const statements = TOTAL_TABLES.map(({ table }) => `DELETE FROM ${table} WHERE business_id = $1`);
  return runLockedStatements(db, businessId, statements);
}
