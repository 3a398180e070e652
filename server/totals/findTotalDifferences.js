import { queryRows } from '../database/query.js';
import { TOTAL_TABLES } from './totalTables.js';

const MAX_DIFFERENCES_PER_TOTAL = 10_000;

function buildCompareStatement({ table, filter = 'true', keys, sums, recount }) {
  const selectSums = (condition) =>
    `jsonb_build_object(${sums.map(
      (column) => `'${column}', coalesce(sum(${column}) FILTER (WHERE ${condition}), 0)`,
    )})`;
  return `
    SELECT * FROM (
      SELECT '${table}' AS table, concat_ws(' ', ${keys}) AS key,
             ${selectSums('is_stored')} AS stored, ${selectSums('NOT is_stored')} AS expected
      FROM (
        SELECT true AS is_stored, ${keys}, ${sums} FROM ${table} WHERE business_id = $1 AND ${filter}
        UNION ALL
        SELECT false, * FROM (${recount}) recounted
      ) both_sources GROUP BY ${keys}
    ) totals WHERE stored <> expected ORDER BY key LIMIT ${MAX_DIFFERENCES_PER_TOTAL}`;
}

/** Returns `{ table, key, stored, expected }` for each stored total that differs from its records. */
export async function findTotalDifferences(db, businessId, totals = TOTAL_TABLES) {
  const differencesByTable = await Promise.all(
    totals.map((total) => queryRows(db, buildCompareStatement(total), [businessId])),
  );
  return differencesByTable.flat();
}
