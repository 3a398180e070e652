import { getNamePrefix, parseSearchQuery } from '@qistwar/core/search.js';
import { buildPage, decodeCursor } from '../database/paging.js';
import { createParameters, queryRows } from '../database/query.js';
import { selectObject } from '../database/rows.js';
import { buildCandidateCondition, buildTermCondition } from './searchConditions.js';

// Up to this many candidates are sorted. More are frequent enough to fill a page in name order.
export const MAX_SORTED_CANDIDATES = 1000;
const HAS_FEW_CANDIDATES = `(SELECT count(*) <= ${MAX_SORTED_CANDIDATES} FROM candidates)`;

/**
 * Returns `{ rank, conditions }` for each rank from the cursor on. A person has the first rank that
 * fits. Names that start with the query are one range of the name index, so a common first name
 * fills a page without a scan through the names before it.
 */
function listRanks({ q, cursor }, firstIds, bind) {
  const [cursorRank = 0, ...cursorKeys] = cursor
    ? decodeCursor(cursor, ['integer', 'text', 'uuid'])
    : [];
  const namePrefix = getNamePrefix(q);
  const ownConditions = [
    firstIds.length > 0 && `id = ANY(${bind(firstIds)})`,
    namePrefix && `starts_with(sort_name, ${bind(namePrefix)})`,
    'true',
  ];
  // The result always has the last rank, even for a forged cursor beyond it.
  const firstRank = Math.min(cursorRank, ownConditions.length - 1);
  return ownConditions.flatMap((ownCondition, rank) => {
    if (!ownCondition || rank < firstRank) return [];
    const earlierConditions = ownConditions.slice(0, rank).filter(Boolean);
    const conditions = [ownCondition, ...earlierConditions.map((condition) => `NOT ${condition}`)];
    if (cursor && rank === cursorRank) {
      conditions.push(`(sort_name, id) > (${cursorKeys.map(bind)})`);
    }
    return { rank, conditions };
  });
}

/** PostgreSQL runs the parts of the union in order, and stops once the page is full. */
function buildPageSelect(query, { table, alias, buildConditions, firstIds = [] }, bind) {
  const terms = parseSearchQuery(query.q ?? '');
  const limit = bind(query.limit + 1);
  const filters = [
    'business_id = $1',
    ...terms.map((term) => buildTermCondition(term, bind)),
    ...(buildConditions?.(bind) ?? []),
  ];
  const buildRankSelect = ({ rank, conditions }, source = table, sourceCondition = 'true') => `(
    SELECT ${rank} AS rank, * FROM ${source} ${alias}
    WHERE ${[...filters, ...conditions, sourceCondition].join(' AND ')}
    ORDER BY sort_name, id LIMIT ${limit})`;
  const buildUnion = (selects) =>
    `SELECT * FROM (${selects.join(' UNION ALL ')}) ranked LIMIT ${limit}`;

  const ranks = listRanks(query, firstIds, bind);
  const lastRank = ranks.pop();
  const earlierSelects = ranks.map((rank) => buildRankSelect(rank));
  const candidateCondition = buildCandidateCondition(terms, bind);
  if (!candidateCondition) return buildUnion([...earlierSelects, buildRankSelect(lastRank)]);
  return `
    WITH candidates AS (
      SELECT * FROM ${table} WHERE business_id = $1 AND ${candidateCondition}
      LIMIT ${MAX_SORTED_CANDIDATES + 1})
    ${buildUnion([
      ...earlierSelects,
      buildRankSelect(lastRank, 'candidates', HAS_FEW_CANDIDATES),
      buildRankSelect(lastRank, table, `NOT ${HAS_FEW_CANDIDATES}`),
    ])}`;
}

/**
 * Returns a page of the customers or guarantors who match `query.q`: those in `firstIds`, then those
 * whose name starts with it, then the rest, each by name.
 *
 * @param search `{ table, alias, columns, joins, presentRow, buildConditions?, firstIds? }`. `joins`
 *   apply to the page's rows only, and `buildConditions(bind)` returns further filters on `table`.
 */
export async function searchPeople({ pool, businessId, query }, search) {
  const { alias, columns, joins, presentRow } = search;
  const { values, bind } = createParameters(businessId);
  const rows = await queryRows(
    pool,
    `SELECT rank, sort_name, ${selectObject(columns)} AS person
     FROM (${buildPageSelect(query, search, bind)}) ${alias} ${joins}
     ORDER BY rank, sort_name, ${alias}.id`,
    values,
  );
  return buildPage(
    rows,
    query.limit,
    ({ rank, sortName, person }) => [rank, sortName, person.id],
    ({ person }) => presentRow(person),
  );
}
