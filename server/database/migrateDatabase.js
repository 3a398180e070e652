import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies the first `count` pending migrations. A lock serializes processes that start together. */
export async function migrateDatabase(pool, count = Infinity) {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      count,
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      checkOrder: false,
      singleTransaction: true,
      log: () => {},
    });
  } finally {
    client.release();
  }
}
