import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { createPool } from '../../server/database/createPool.js';
import { migrateDatabase } from '../../server/database/migrateDatabase.js';
import { addCleanup } from './cleanups.js';

const fileSettings = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};

export function buildDatabaseUrl(databaseName) {
  const url = new URL(
    process.env.DATABASE_URL ?? fileSettings.DATABASE_URL ?? 'postgres://127.0.0.1',
  );
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statements` in order, each in a transaction of its own. */
async function runAdminStatements(...statements) {
  const pool = createPool(buildDatabaseUrl('postgres'));
  try {
    for (const statement of statements) await pool.query(statement);
  } finally {
    await pool.end();
  }
}

export const runAdminStatement = (statement) => runAdminStatements(statement);

function createDatabase(databaseName, encoding) {
  const options = encoding ? `TEMPLATE template0 LOCALE 'C' ENCODING '${encoding}'` : '';
  return runAdminStatements(
    `CREATE DATABASE ${databaseName} ${options}`,
    // The data need not survive a crash, so a commit need not wait for the disk.
    `ALTER DATABASE ${databaseName} SET synchronous_commit = off`,
  );
}

// WITH (FORCE) fails for a role that is not a superuser while autovacuum works in the database.
function dropDatabase(databaseName) {
  return runAdminStatements(
    `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${databaseName}' AND usename = current_user`,
    `DROP DATABASE ${databaseName}`,
  );
}

/** Creates a migrated database of its own on the server that DATABASE_URL names. */
export async function createTestDatabase({ migrationCount, encoding } = {}) {
  const databaseName = `qistwar_test_${randomBytes(6).toString('hex')}`;
  const creation = createDatabase(databaseName, encoding);
  const runCleanup = addCleanup(() => creation.then(() => dropDatabase(databaseName)));
  await creation;
  const databaseUrl = buildDatabaseUrl(databaseName);
  const pool = createPool(databaseUrl);

  async function drop() {
    await pool.end();
    await runCleanup();
  }

  try {
    await migrateDatabase(pool, migrationCount);
  } catch (error) {
    await drop();
    throw error;
  }
  return { databaseUrl, pool, drop };
}
