import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { createPool } from '../../server/database/createPool.js';
import { migrateDatabase } from '../../server/database/migrateDatabase.js';

const fileSettings = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};

export function buildDatabaseUrl(databaseName) {
  const url = new URL(
    process.env.DATABASE_URL ?? fileSettings.DATABASE_URL ?? 'postgres://127.0.0.1',
  );
  url.pathname = databaseName;
  return url.href;
}

export async function runAdminStatement(statement) {
  const pool = createPool(buildDatabaseUrl('postgres'));
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

// WITH (FORCE) fails for a role that is not a superuser while autovacuum works in the database.
async function dropDatabase(databaseName) {
  await runAdminStatement(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${databaseName}' AND usename = current_user`,
  );
  await runAdminStatement(`DROP DATABASE ${databaseName}`);
}

/** Creates a migrated database of its own on the server that DATABASE_URL names. */
export async function createTestDatabase(migrationCount) {
  const databaseName = `qistwar_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`CREATE DATABASE ${databaseName}`);
  // The data need not survive a crash, so a commit need not wait for the disk.
  await runAdminStatement(`ALTER DATABASE ${databaseName} SET synchronous_commit = off`);
  const databaseUrl = buildDatabaseUrl(databaseName);
  const pool = createPool(databaseUrl);

  async function drop() {
    await pool.end();
    await dropDatabase(databaseName);
  }

  try {
    await migrateDatabase(pool, migrationCount);
  } catch (error) {
    await drop();
    throw error;
  }
  return { databaseUrl, pool, drop };
}
