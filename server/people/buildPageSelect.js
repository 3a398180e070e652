import { getNamePrefix, parseSearchQuery } from '@qistwar/core/search.js';
import { decodeCursor } from '../database/paging.js';
import { buildTermCondition, listIndexConditions } from './searchConditions.js';

// Up to this many candidates are sorted. More are frequent enough to fill a page in name order.
export const MAX_SORTED_CANDIDATES = 1000;
// Higher, because a term that is rare in the first index may be far down the name order.
const MAX_SORTED_CANDIDATES_OF_BOTH_INDEXES = 5000;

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

const hasAtMost = (source, maxCount) => `(SELECT count(*) <= ${maxCount} FROM ${source})`;

/**
 * Returns the WITH `queries` that define `candidates`, and the condition `areFew`, without which
 * they are incomplete. The second index is read only if the first cannot fill the page.
 */
function buildCandidates({ table, alias, limit }, indexConditions, matchConditions) {
  const [first, second] = indexConditions.map(
    (condition) => `
      SELECT business_id, sort_name, id, search_text FROM ${table} ${alias}
      WHERE business_id = $1 AND ${condition}`,
  );
  const firstQuery = `(${first} LIMIT ${MAX_SORTED_CANDIDATES + 1})`;
  if (!second) {
    return {
      queries: `candidates AS ${firstQuery}`,
      areFew: hasAtMost('candidates', MAX_SORTED_CANDIDATES),
    };
  }
  return {
    queries: `
      first_candidates AS ${firstQuery},
      candidates AS (
        SELECT * FROM first_candidates
        UNION ALL
        ${second} AND NOT EXISTS (
          SELECT FROM first_candidates ${alias} WHERE ${matchConditions.join(' AND ')} OFFSET ${limit} - 1)
        LIMIT ${MAX_SORTED_CANDIDATES_OF_BOTH_INDEXES + 1})`,
    areFew: `(${hasAtMost('first_candidates', MAX_SORTED_CANDIDATES)}
              AND ${hasAtMost('candidates', MAX_SORTED_CANDIDATES_OF_BOTH_INDEXES)})`,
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
  const buildUnion = (...lastSelects) =>
    `SELECT * FROM (${[...earlierSelects, ...lastSelects].join(' UNION ALL ')}) ranked LIMIT ${limit}`;
  const indexConditions = search.subset ? [] : listIndexConditions(terms, bind);
  if (indexConditions.length === 0) return buildUnion(buildRankSelect(lastRank));
  const matchConditions = [...filters, ...lastRank.conditions];
  const candidates = buildCandidates({ table, alias, limit }, indexConditions, matchConditions);
  return `
    WITH ${candidates.queries}
    ${buildUnion(
      buildRankSelect(lastRank, 'candidates', candidates.areFew),
      buildRankSelect(lastRank, table, `NOT ${candidates.areFew}`),
    )}`;
}
