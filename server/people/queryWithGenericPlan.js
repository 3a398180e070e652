import { prepareStatement, queryRows } from '../database/query.js';
import { runTransaction } from '../database/runTransaction.js';

const USE_GENERIC_PLANS = prepareStatement('SELECT use_generic_plans()');

/**
 * Returns the rows of a prepared statement, from the connection's cached plan. By default,
 * PostgreSQL plans the first five executions, and hundreds more after a table has grown.
 */
export async function queryWithGenericPlan(pool, statement, values) {
  let rowsPromise;
  await runTransaction(pool, (db) => {
    db.defer(db.query(USE_GENERIC_PLANS));
    rowsPromise = queryRows(db, statement, values);
    // Deferred, so that the whole transaction takes one round trip.
    db.defer(rowsPromise);
  });
  return rowsPromise;
}
