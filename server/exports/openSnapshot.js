import once from 'lodash/once.js';
import { BEGIN_SNAPSHOT } from '../database/runTransaction.js';

// An open snapshot keeps vacuum from removing the dead rows of every business.
const MAX_SNAPSHOT_AGE_MS = 30 * 60_000;

/**
 * Returns `{ query, close }`. Every query sees the same committed state, and fails after `close` or
 * MAX_SNAPSHOT_AGE_MS. `close` may be called repeatedly, also while a query runs.
 */
export async function openSnapshot(pool) {
  const client = await pool.connect();
  const close = once(() => {
    clearTimeout(expiryTimer);
    // Destroying the connection ends its transaction.
    client.release(true);
  });
  const expiryTimer = setTimeout(close, MAX_SNAPSHOT_AGE_MS);
  try {
    await client.query(BEGIN_SNAPSHOT);
  } catch (error) {
    close();
    throw error;
  }
  return { query: (statement) => client.query(statement), close };
}
