import flatMap from 'lodash/flatMap.js';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import noop from 'lodash/noop.js';
import { prepareStatement } from './query.js';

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

function buildRow(columns, values) {
  const row = {};
  for (let index = 0; index < columns.length; index += 1) row[columns[index]] = values[index];
  return row;
}

/** Returns one write for all of `writes`, which have the same statement. */
function mergeWrites(writes) {
  if (writes.length === 1) return writes[0];
  const { columns, bulkStatement } = writes[0].statement;
  const rows = writes.map(({ values }) => buildRow(columns, values));
  return { statement: bulkStatement, values: [JSON.stringify(rows)] };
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
