import { queryRow } from '../database/query.js';

/** With this many rows in a table, the planner looks a row up by its primary key. */
export const MIN_ROWS_FOR_KEY_LOOKUP = 200;
const MIN_ROWS_FOR_STABLE_PLANS = 1000;
const MIN_ACCOUNTS_FOR_ANALYZE = 100;

const SELECT_SMALLEST_ESTIMATE = `
  SELECT min(reltuples) AS row_count FROM pg_class
  WHERE oid IN ('customers'::regclass, 'guarantors'::regclass, 'plans'::regclass)`;

// ANALYZE holds its table locks until the commit. Both lists start alike, to rule out a deadlock.
const ANALYZE_REFERENCED_TABLES = 'ANALYZE customers, guarantors, plans';
// Only the business's share of each table is urgent. Autovacuum analyzes the other columns.
// A sample of 7,500 rows, a quarter of the default, finds that share in a third of the time.
const REDUCE_SAMPLE_SIZE = 'SET LOCAL default_statistics_target = 25';
const ANALYZE_ALL_TABLES = `
  ANALYZE customers (business_id), accounts (business_id), guarantors (business_id),
          plans (business_id), plan_guarantors (business_id), installments (business_id)`;

/**
 * PostgreSQL plans a foreign key check once for each connection. While its statistics say that the
 * referenced table is nearly empty, that plan scans all the business's rows, and an import takes
 * quadratic time. Analyzing the first saved rows replaces the plan.
 */
export async function replanForeignKeyChecks(db) {
  const { rowCount } = await queryRow(db, SELECT_SMALLEST_ESTIMATE);
  if (rowCount < MIN_ROWS_FOR_STABLE_PLANS) await db.query(ANALYZE_REFERENCED_TABLES);
}

/** Runs inside the transaction, so that no query plans for the new rows with the old statistics. */
export async function analyzeImportedRows(db, accountCount) {
  if (accountCount < MIN_ACCOUNTS_FOR_ANALYZE) return;
  await db.query(REDUCE_SAMPLE_SIZE);
  await db.query(ANALYZE_ALL_TABLES);
}
