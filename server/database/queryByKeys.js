import memoize from 'lodash/memoize.js';
import unzip from 'lodash/unzip.js';
import { prepareStatement, queryRow, queryRows } from './query.js';

const replaceParametersWithKeys = (text) =>
  text.replace(/\$(\d+)/g, (_, number) => `key_${number}`);

// The subqueries hide the arrays' length, or PostgreSQL would plan the statement on every call.
// LIMIT keeps the planner from turning the lookups into a join.
const prepareRepeatedLookup = memoize((statement) =>
  prepareStatement(`
    SELECT key_number, found.*
    FROM unnest((SELECT $1::uuid[]), (SELECT $2::uuid[])) WITH ORDINALITY keys (key_1, key_2, key_number),
      LATERAL (${replaceParametersWithKeys(statement.text)} LIMIT 1) found`),
);

/**
 * Runs the prepared `statement`, whose parameters are two UUIDs, for each pair in `keys`, all in one
 * query. Returns the row of each pair, or undefined.
 */
export async function queryByKeys(db, statement, keys) {
  if (keys.length === 1) return [await queryRow(db, statement, keys[0])];
  const rows = await queryRows(db, prepareRepeatedLookup(statement), unzip(keys));
  return keys.map((_, index) => rows.find(({ keyNumber }) => keyNumber === index + 1));
}
