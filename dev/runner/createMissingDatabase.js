import pg from 'pg';
import { ConfigError } from '../../server/config.js';
import { createPool } from '../../server/database/createPool.js';

const UNKNOWN_DATABASE_CODE = '3D000';
const URL_EXAMPLE = 'postgres://user:password@127.0.0.1/qistwar_dev';

async function runStatement(databaseUrl, statement) {
  const pool = createPool(databaseUrl);
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

function createDatabase(databaseUrl) {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  return runStatement(url.href, `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
}

/** Creates the database of `databaseUrl` unless it exists, or throws a one-line ConfigError. */
export async function createMissingDatabase(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1').catch((error) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      return createDatabase(databaseUrl);
    });
  } catch (error) {
    throw new ConfigError([
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL in .env, like ${URL_EXAMPLE}`,
    ]);
  }
}
