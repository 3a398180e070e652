import { prepareStatement } from './query.js';

// pg would send plain text without parameters at once, ahead of BatchingSocket's batch.
export const BEGIN = prepareStatement('BEGIN');
export const BEGIN_SNAPSHOT = 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY';
// A session lock that an opening statement took must not return to the pool.
const ROLLBACK = 'ROLLBACK; SELECT pg_advisory_unlock_all()';

/**
 * Runs `work(db)` in a transaction and returns its result.
 *
 * Statements run in the order in which they are issued. `db.defer(promise)` takes a statement
 * whose result is not needed: it then shares a round trip with the statements after it, and its
 * failure still fails the transaction. Defer only work that issues all its statements at once,
 * because one issued after an `await` could land behind the COMMIT.
 */
export async function runTransaction(pool, work, openingStatements = [{ statement: BEGIN }]) {
  const client = await pool.connect();
  const deferred = [];
  let isOpen = true;
  const db = {
    query(config, values) {
      if (!isOpen) throw new Error('A statement was issued after its transaction ended');
      return client.query(config, values);
    },
    defer(promise) {
      // The rejection is read below; this only keeps it from being reported as unhandled first.
      promise.catch(() => {});
      deferred.push(promise);
    },
  };
  try {
    for (const { statement, values } of openingStatements) db.defer(db.query(statement, values));
    const result = await work(db);
    db.defer(db.query('COMMIT'));
    isOpen = false;
    await Promise.all(deferred);
    client.release();
    return result;
  } catch (error) {
    isOpen = false;
    const [rollback, ...outcomes] = await Promise.allSettled([client.query(ROLLBACK), ...deferred]);
    // Releasing with an error discards a connection that could not roll back.
    client.release(rollback.reason);
    // After a deferred statement fails, later ones only say "current transaction is aborted".
    throw outcomes.find((outcome) => outcome.status === 'rejected')?.reason ?? error;
  }
}

/** Runs several reads against one snapshot, so that their figures agree with each other. */
export function readSnapshot(pool, work) {
  return runTransaction(pool, work, [{ statement: BEGIN_SNAPSHOT }]);
}
