import { getNamePrefix } from '@qistwar/core/search.js';
import { buildPage, decodeCursor } from '../database/paging.js';
import { createParameters, queryRows } from '../database/query.js';
import { buildSearchConditions } from '../database/searchConditions.js';

/**
 * Returns a function that builds the SQL condition of each rank. A person has the first rank that
 * fits. Names that start with the query are one range of the name index, so a common first name
 * fills a page without a scan through the names before it.
 */
function listRankConditions(query, { alias, firstIds = [] }) {
  const namePrefix = getNamePrefix(query.q);
  return [
    firstIds.length > 0 && ((bind) => `${alias}.id = ANY(${bind(firstIds)})`),
    namePrefix && ((bind) => `starts_with(${alias}.sort_name, ${bind(namePrefix)})`),
    () => 'true',
  ];
}

function selectRows({ pool, businessId, query }, search, { rankConditions, rank, afterKeys }) {
  const { table, alias, columns, joins, buildConditions } = search;
  const { values, bind } = createParameters(businessId);
  const earlierRankConditions = rankConditions.slice(0, rank).filter(Boolean);
  const conditions = [
    `${alias}.business_id = $1`,
    ...buildSearchConditions(`${alias}.search_text`, query.q, bind),
    ...(buildConditions?.(bind) ?? []),
    ...earlierRankConditions.map((buildCondition) => `NOT ${buildCondition(bind)}`),
    rankConditions[rank](bind),
  ];
  if (afterKeys) conditions.push(`(${alias}.sort_name, ${alias}.id) > (${afterKeys.map(bind)})`);
  return queryRows(
    pool,
    `SELECT ${columns}, ${alias}.sort_name, ${rank} AS rank FROM (
       SELECT * FROM ${table} ${alias} WHERE ${conditions.join(' AND ')}
       ORDER BY sort_name, id LIMIT ${bind(query.limit + 1)}
     ) ${alias} ${joins} ORDER BY ${alias}.sort_name, ${alias}.id`,
    values,
  );
}

/**
 * Returns a page of the customers or guarantors who match `query.q`: those in `firstIds`, then those
 * whose name starts with it, then the rest, each by name.
 *
 * @param search `{ table, alias, columns, joins, presentRow, buildConditions?, firstIds? }`. `joins`
 *   apply to the page's rows only, and `buildConditions(bind)` returns further filters on `table`.
 */
export async function searchPeople(context, search) {
  const { cursor, limit } = context.query;
  const [cursorRank, ...cursorKeys] = cursor
    ? decodeCursor(cursor, ['integer', 'text', 'uuid'])
    : [];
  const rankConditions = listRankConditions(context.query, search);
  const rows = [];
  for (let rank = 0; rank < rankConditions.length && rows.length <= limit; rank += 1) {
    if (!rankConditions[rank] || rank < cursorRank) continue;
    const afterKeys = rank === cursorRank ? cursorKeys : null;
    rows.push(...(await selectRows(context, search, { rankConditions, rank, afterKeys })));
  }
  return buildPage(
    rows,
    limit,
    (row) => [row.rank, row.sortName, row.id],
    ({ rank: _rank, sortName: _sortName, ...row }) => search.presentRow(row),
  );
}
