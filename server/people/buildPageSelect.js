import { getNamePrefix, parseSearchQuery } from '@qistwar/core/search.js';
import { decodeCursor } from '../database/paging.js';
import { buildTermCondition, listIndexConditions } from './searchConditions.js';

// Up to this many candidates are sorted. More are frequent enough to fill a page in name order.
export const MAX_SORTED_CANDIDATES = 1000;
// Higher, because a term that is rare in the first range of names may be far down a later one.
const MAX_SORTED_CANDIDATES_OF_LATER_RANGE = 5000;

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

/**
 * Returns the WITH query `name` for the rows that one search index finds, and the condition
 * `areFew`, without which they are incomplete.
 */
function buildCandidates(table, { nameRange, condition }, index) {
  const name = `candidates_${index}`;
  const maxCount = index === 0 ? MAX_SORTED_CANDIDATES : MAX_SORTED_CANDIDATES_OF_LATER_RANGE;
  return {
    name,
    nameRange,
    definition: `${name} AS (
      SELECT business_id, sort_name, id, search_text FROM ${table}
      WHERE business_id = $1 AND ${nameRange} AND ${condition} LIMIT ${maxCount + 1})`,
    areFew: `(SELECT count(*) <= ${maxCount} FROM ${name})`,
  };
}

/**
 * Returns SQL for the `rank`, `sort_name` and `id` of a page. PostgreSQL runs the parts of the union
 * in order, and stops once the page is full.
 */
export function buildPageSelect(query, search, bind) {
  const { alias, buildConditions, firstIds = [] } = search;
  const table = search.subset ?? search.table;
  const terms = parseSearchQuery(query.q ?? '');
  const limit = bind(query.limit + 1);
  const filters = [
    'business_id = $1',
    ...terms.map((term) => buildTermCondition(term, bind)),
    ...(buildConditions?.(bind) ?? []),
  ];
  const buildRankSelect = ({ rank, conditions }, source = table, sourceCondition = 'true') => `(
    SELECT ${rank} AS rank, sort_name, id FROM ${source} ${alias}
    WHERE ${[...filters, ...conditions, sourceCondition].join(' AND ')}
    ORDER BY sort_name, id LIMIT ${limit})`;

  const ranks = listRanks(query, firstIds, bind);
  const lastRank = ranks.pop();
  const earlierSelects = ranks.map((rank) => buildRankSelect(rank));
  const buildUnion = (lastSelects) =>
    `SELECT * FROM (${[...earlierSelects, ...lastSelects].join(' UNION ALL ')}) ranked LIMIT ${limit}`;
  const indexConditions = search.subset ? [] : listIndexConditions(terms, bind);
  if (indexConditions.length === 0) return buildUnion([buildRankSelect(lastRank)]);

  const candidateSets = indexConditions.map((condition, index) =>
    buildCandidates(table, condition, index),
  );
  const rangeSelects = candidateSets.flatMap(({ name, nameRange, areFew }) => [
    buildRankSelect(lastRank, name, areFew),
    buildRankSelect(lastRank, table, `${nameRange} AND NOT ${areFew}`),
  ]);
  return `WITH ${candidateSets.map(({ definition }) => definition)} ${buildUnion(rangeSelects)}`;
}
