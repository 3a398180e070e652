import { createPool } from '../../../server/database/createPool.js';
import { queryRow } from '../../../server/database/query.js';

const SELECT_TABLE_NAMES = `
  SELECT string_agg(quote_ident(tablename), ', ') AS table_names FROM pg_tables
  WHERE schemaname = 'public' AND tablename <> 'migrations'`;

/**
 * Empties a result of createTestDatabase, which is faster than creating another, and returns it with
 * a new pool. The returned `drop` closes that pool and keeps the database.
 */
export async function reuseTestDatabase({ databaseUrl }) {
  const pool = createPool(databaseUrl);
  const { tableNames } = await queryRow(pool, SELECT_TABLE_NAMES);
  await pool.query(`TRUNCATE ${tableNames} RESTART IDENTITY`);
  return { databaseUrl, pool, drop: () => pool.end() };
}
