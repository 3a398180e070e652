import { NIL as NIL_UUID } from 'uuid';
import { NAME_RANGES, quoteBoundary } from './nameRanges.js';

// Up to this many candidates in a range of names are always sorted.
const FEW_CANDIDATES = 300;
// Sorting more than this takes longer than reading the whole range from the name index.
export const MAX_SORTED_CANDIDATES = 1500;
// More matches than this among a range's first names suggest that a scan will soon fill the page.
const FEW_SAMPLE_MATCHES = 2;
const SAMPLE_SIZE = 200;

// The conditions of the two partial name indexes, of which the first includes search_text.
const HAS_SHORT_TEXT = 'octet_length(search_text) <= 1500';
const HAS_LONG_TEXT = 'octet_length(search_text) > 1500';
// strpos rejects a row in about half the time of LIKE.
const HAS_ALL_TERMS = `strpos(search_text, search.longest_term) > 0
  AND search_text LIKE ALL (search.patterns)`;

const RANGE_START = 'name_range.start_name';
const RANGE_END = 'coalesce(name_range.end_name, search.after_all_names) COLLATE "C"';

// A person has the first rank that fits.
const IS_NOT_FIRST = 'id <> ALL (search.first_ids)';
const FIRST_RANK = { number: 0, condition: 'true' };
const PREFIX_RANK = { number: 1, condition: IS_NOT_FIRST };
const LAST_RANK = {
  number: 2,
  condition: `${IS_NOT_FIRST} AND starts_with(sort_name, search.name_prefix) IS NOT TRUE`,
};

/** Returns SQL for the name `start`, or for the cursor's name if that is further on in `rank`. */
const selectStartName = (rank, start) => `greatest(
  ${start} COLLATE "C", CASE WHEN search.cursor_rank = ${rank.number} THEN search.cursor_name END)`;

// With two plain bounds, the planner expects one row and sees no gain in an index-only scan.
const buildStartCondition = (rank, start) => `business_id = search.business_id
  AND (sort_name, id) >= (${selectStartName(rank, start)}, '${NIL_UUID}')`;

/**
 * Returns SQL for the first matches of `rank` after the cursor. `start` and `scope` are SQL for the
 * first name to read and a condition that narrows the scan. Inside coalesce, the planner takes the
 * filters to match every second row, so it reads in index order and stops at the limit.
 */
function selectMatches(rank, source, filter, { start = "''", scope = 'true' } = {}) {
  const isAfterCursor = `(${rank.number}, sort_name, id)
    > (search.cursor_rank, search.cursor_name, search.cursor_id)`;
  return `(
    SELECT ${rank.number} AS rank, sort_name, id FROM ${source} person
    WHERE search.cursor_rank <= ${rank.number} AND ${buildStartCondition(rank, start)} AND ${scope}
      AND coalesce(${HAS_ALL_TERMS} AND ${rank.condition} AND ${isAfterCursor} AND ${filter}, false)
    ORDER BY sort_name, id LIMIT search.row_limit)`;
}

/** Returns SQL for the rows that the search index of the row `name_range` finds. */
function selectCandidates(table) {
  // A partial index serves only a query that has its condition in constants. No B-tree serves ALL:
  // given plain bounds, PostgreSQL 18 may skip-scan the name index and compute every row's keys.
  const rangeSelects = NAME_RANGES.map(({ start, end }, index) => {
    const bounds = [
      start && `sort_name >= ALL (ARRAY[${quoteBoundary(start)}])`,
      end && `sort_name < ALL (ARRAY[${quoteBoundary(end)}])`,
    ];
    return `
      SELECT business_id, sort_name, id, search_text FROM ${table}
      WHERE name_range.index = ${index} AND ${bounds.filter(Boolean).join(' AND ')}
        AND list_search_keys(search_text) || uuid_hash(business_id) @> search.index_keys`;
  });
  return rangeSelects.join(' UNION ALL ');
}

/**
 * Returns SQL that chooses between sorting `candidates` and scanning their range, which give the
 * same rows. PostgreSQL reads `candidates` only as far as each test needs. With a constant LIMIT
 * above the average business's size, the planner would sort the whole business for the sample.
 */
const selectShouldSort = (table) => `
  SELECT CASE
    WHEN NOT EXISTS (SELECT FROM candidates OFFSET ${FEW_CANDIDATES}) THEN true
    WHEN EXISTS (
      SELECT FROM (
        SELECT search_text FROM ${table}
        WHERE ${buildStartCondition(LAST_RANK, RANGE_START)} AND ${HAS_SHORT_TEXT}
        ORDER BY sort_name, id LIMIT (SELECT ${SAMPLE_SIZE})) sample
      WHERE ${HAS_ALL_TERMS} OFFSET ${FEW_SAMPLE_MATCHES}) THEN false
    ELSE NOT EXISTS (SELECT FROM candidates OFFSET ${MAX_SORTED_CANDIDATES})
  END`;

// OFFSET 0 keeps the filters, which look up other tables, from running on rows beyond the page.
const SORTED_CANDIDATES = `(
  SELECT * FROM candidates WHERE ${HAS_ALL_TERMS} ORDER BY sort_name, id OFFSET 0)`;

/** Returns SQL for the matches of the last rank, read one range of names after another. */
function selectMatchesByRange(table, filter) {
  const rangeRows = NAME_RANGES.map(
    ({ start, end }, index) =>
      `(${index}, ${quoteBoundary(start)}, ${end ? quoteBoundary(end) : 'NULL'})`,
  );
  const scanRange = (lengthCondition) =>
    selectMatches(LAST_RANK, table, filter, {
      start: RANGE_START,
      scope: `NOT (TABLE should_sort) AND sort_name < ${RANGE_END} AND ${lengthCondition}`,
    });
  return `(
    SELECT matches.* FROM (VALUES ${rangeRows}) name_range (index, start_name, end_name),
      LATERAL (
        WITH candidates AS (${selectCandidates(table)}), should_sort AS (${selectShouldSort(table)})
        ${selectMatches(LAST_RANK, SORTED_CANDIDATES, filter, { scope: '(TABLE should_sort)' })}
        UNION ALL ${scanRange(HAS_SHORT_TEXT)}
        UNION ALL ${scanRange(HAS_LONG_TEXT)}
        ORDER BY sort_name, id) matches
    WHERE ${selectStartName(LAST_RANK, RANGE_START)} < ${RANGE_END})`;
}

// LIMIT 1 makes it a lookup by key.
const selectFirstPeople = (source) => `(
  SELECT person.* FROM unnest(search.first_ids) first_id, LATERAL (
    SELECT business_id, sort_name, id, search_text FROM ${source}
    WHERE business_id = search.business_id AND id = first_id LIMIT 1) person)`;

/**
 * Returns SQL for the `rank`, `sort_name` and `id` of a page of `source`, which must be a table if
 * `usesSearchIndexes`. PostgreSQL runs the parts of the union in order, and stops at a full page.
 */
export function buildPageSelect({ source, filter, usesSearchIndexes }) {
  const prefixRange = {
    start: 'search.name_prefix',
    scope: 'sort_name < search.name_prefix || search.after_all_names',
  };
  const lastRankSelect = usesSearchIndexes
    ? selectMatchesByRange(source, filter)
    : selectMatches(LAST_RANK, source, filter);
  return `
    ${selectMatches(FIRST_RANK, selectFirstPeople(source), filter)}
    UNION ALL ${selectMatches(PREFIX_RANK, source, filter, prefixRange)}
    UNION ALL ${lastRankSelect}
    LIMIT search.row_limit`;
}
