import DataLoader from 'dataloader';
import { isConnectionError } from '../database/isConnectionError.js';
import { prepareStatement } from '../database/query.js';
import { BEGIN } from '../database/runTransaction.js';
import { runWrite, runWrites } from './runWrite.js';

// A batch runs on one core of the database, so a larger one would leave the others idle.
export const MAX_BATCH_SIZE = 5;

// The timeout keeps one locked account from delaying the other writes, and ends a deadlock.
const OPENING_STATEMENTS = [
  { statement: BEGIN },
  { statement: prepareStatement("SET LOCAL lock_timeout = '20ms'") },
];

/**
 * Returns a runWrite for the writes of one action. Those that arrive in one turn of the event loop
 * share a transaction. If any of them fails, it is rolled back and each runs alone. A batched write
 * must therefore have no effect outside its transaction, and read nothing that a write to another
 * account changes.
 */
export function createWriteBatcher({ pool, changeFeed }) {
  const runSeparately = (requests) =>
    requests.map(({ context, write }) => runWrite(context, write));

  async function runBatch(requests) {
    if (requests.length === 1) return runSeparately(requests);
    try {
      return await runWrites({ pool, changeFeed }, requests, OPENING_STATEMENTS);
    } catch (error) {
      // The commit may have succeeded, which each client's retry finds out through its clientId.
      if (isConnectionError(error)) throw error;
      return runSeparately(requests);
    }
  }

  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (context, write) => loader.load({ context, write });
}
