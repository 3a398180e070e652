import { createParameters } from '../database/query.js';
import { BYTE_ORDER_MARK, formatCsvRows } from './csv.js';
import { prefetchBatches } from './prefetchBatches.js';

// Small enough that formatting one batch does not hold up other requests.
const DEFAULT_BATCH_SIZE = 200;

/**
 * Yields the rows of `table` as batches of arrays: the values of its columns, then of its sort keys.
 * Each batch is a query that continues after the last sort keys, so `db` must be a snapshot if those
 * keys can change. A table has:
 * - `source`: the FROM clause, with a WHERE clause in which $1 is the business;
 * - `columns`: `[heading, SQL expression, formatCell?]`, where `formatCell` never receives null;
 * - `sortKeys`: indexed columns that are unique together;
 * - optionally `buildConditions(bind)` and `batchSize`.
 */
export async function* readBatches(db, businessId, table) {
  const { source, columns, sortKeys, buildConditions, batchSize = DEFAULT_BATCH_SIZE } = table;
  const expressions = [...columns.map(([, expression]) => expression), ...sortKeys];
  let lastKeys = null;
  while (true) {
    const { values, bind } = createParameters(businessId);
    const clauses = [source, ...(buildConditions?.(bind) ?? [])];
    if (lastKeys) clauses.push(`(${sortKeys}) > (${lastKeys.map(bind)})`);
    const { rows } = await db.query({
      text: `SELECT ${expressions} FROM ${clauses.join(' AND ')}
             ORDER BY ${sortKeys} LIMIT ${batchSize}`,
      values,
      rowMode: 'array',
    });
    yield rows;
    if (rows.length < batchSize) return;
    lastKeys = rows.at(-1).slice(columns.length);
  }
}

function formatRow(row, columns) {
  return columns.map(([, , formatCell], index) =>
    formatCell && row[index] !== null ? formatCell(row[index]) : row[index],
  );
}

/** Yields `table` as the text of a CSV file, a batch at a time. */
export async function* readCsvChunks(db, businessId, table) {
  yield BYTE_ORDER_MARK + formatCsvRows([table.columns.map(([heading]) => heading)]);
  for await (const rows of prefetchBatches(readBatches(db, businessId, table))) {
    yield formatCsvRows(rows.map((row) => formatRow(row, table.columns)));
  }
}
