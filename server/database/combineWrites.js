import flatMap from 'lodash/flatMap.js';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import noop from 'lodash/noop.js';
import { prepareStatement } from './query.js';
import { buildBulkWrite } from './rowWrites.js';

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

/** Returns one write for all of `writes`, which have the same statement. */
function mergeWrites(writes) {
  if (writes.length === 1) return writes[0];
  const valueLists = writes.map(({ values }) => values);
  return buildBulkWrite(writes[0].statement, valueLists);
}

/**
 * Runs the synchronous `work(db)` and returns its result. The statements of rowWrites.js that it
 * defers are sent as one. PostgreSQL runs those in any order on one snapshot, so none may read or
 * change a row that another one writes.
 */
export function combineWrites(db, work) {
  const writes = [];
  let isOpen = true;
  function addWrite(statement, values) {
    // The write would never be sent, and the transaction would commit without it.
    if (!isOpen) throw new Error('A statement was issued after combineWrites returned');
    if (!statement.bulkStatement)
      throw new Error('combineWrites takes only statements from rowWrites.js');
    writes.push({ statement, values });
  }
  const result = work({ query: addWrite, defer: noop });
  isOpen = false;

  if (writes.length > 0) {
    const mergedWrites = Object.values(groupBy(writes, (write) => write.statement.name)).map(
      mergeWrites,
    );
    db.defer(db.query(getCombinedStatement(mergedWrites), flatMap(mergedWrites, 'values')));
  }
  return result;
}
