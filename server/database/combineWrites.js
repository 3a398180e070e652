import flatMap from 'lodash/flatMap.js';
import memoize from 'lodash/memoize.js';
import noop from 'lodash/noop.js';
import { prepareStatement } from './query.js';

// Each combination stays prepared on every connection, so the number of combinations is limited.
export const MAX_COMBINED_WRITES = 10;

function shiftPlaceholders(text, offset) {
  return text.replace(/\$(\d+)/g, (_, number) => `$${Number(number) + offset}`);
}

/** Returns `WITH write_0 AS (…), write_1 AS (…) SELECT`. */
function buildCombinedStatement(writes) {
  let valueCount = 0;
  const queries = writes.map(({ statement, values }, index) => {
    const text = shiftPlaceholders(statement.text, valueCount);
    valueCount += values.length;
    return `write_${index} AS (${text})`;
  });
  return prepareStatement(`WITH ${queries} SELECT`);
}

const getCombinedStatement = memoize(buildCombinedStatement, (writes) =>
  writes.map(({ statement }) => statement.name).join(),
);

/**
 * Runs the synchronous `work(db)` and returns its result. The prepared INSERTs and UPDATEs that it
 * defers are sent as one statement. PostgreSQL runs those in any order on one snapshot, so none may
 * read or change a row that another one writes.
 */
export function combineWrites(db, work) {
  const writes = [];
  let isOpen = true;
  function addWrite(statement, values) {
    // The write would never be sent, and the transaction would commit without it.
    if (!isOpen) throw new Error('A statement was issued after combineWrites returned');
    if (!statement.name) throw new Error('combineWrites takes only prepared statements');
    writes.push({ statement, values });
  }
  const result = work({ query: addWrite, defer: noop });
  isOpen = false;

  if (writes.length > 1 && writes.length <= MAX_COMBINED_WRITES) {
    const values = flatMap(writes, 'values');
    db.defer(db.query(getCombinedStatement(writes), values));
  } else {
    for (const { statement, values } of writes) db.defer(db.query(statement, values));
  }
  return result;
}
