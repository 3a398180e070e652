import { getNamePrefix, parseSearchQuery } from '@qistwar/core/search.js';
import maxBy from 'lodash/maxBy.js';
import { decodeCursor } from '../database/paging.js';

const TRIGRAM_LENGTH = 3;
const NUMBER_SUFFIX_LENGTH = 7;
// list_search_keys in the database leaves these out.
const UNINDEXED_TERM = /^\d{1,2}$/;
// The highest character of the database's encoding, repeated beyond the length of any name.
const AFTER_ALL_NAMES = `
  repeat(chr(CASE getdatabaseencoding() WHEN 'UTF8' THEN ${0x10ffff} ELSE ${0xff} END), 101)`;
const KEYS_BEFORE_ALL_ROWS = [-1, null, null];

/** The columns of the row `search`, for the values of listSearchValues. */
export const SEARCH_COLUMNS = `
  $1::uuid AS business_id, $2::integer AS row_limit, $3::text AS name_prefix,
  $4::text AS longest_term, $5::text[] AS patterns,
  list_term_keys($6) || uuid_hash($1) AS index_keys,
  $7::bigint AS cursor_rank, $8::text AS cursor_name, $9::uuid AS cursor_id,
  ${AFTER_ALL_NAMES} AS after_all_names`;

const buildLikePattern = (term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

/**
 * The index reads a list of rows for each trigram, so it gets only those that narrow the search:
 * the ends of a word, and the end of a number, whose start occurs in most rows.
 */
function listIndexedParts(term) {
  const characters = [...term];
  if (/\d/.test(term)) return [characters.slice(-NUMBER_SUFFIX_LENGTH).join('')];
  return [characters.slice(0, TRIGRAM_LENGTH).join(''), characters.slice(-TRIGRAM_LENGTH).join('')];
}

/** Returns the parts of `query.q` that are looked up in the search indexes. */
export function listIndexedTerms(query) {
  return parseSearchQuery(query.q ?? '')
    .filter((term) => !UNINDEXED_TERM.test(term))
    .flatMap(listIndexedParts);
}

export function listSearchValues(businessId, query) {
  const cursorKeys = query.cursor
    ? decodeCursor(query.cursor, ['integer', 'text', 'uuid'])
    : KEYS_BEFORE_ALL_ROWS;
  const terms = parseSearchQuery(query.q ?? '');
  return [
    businessId,
    query.limit + 1,
    getNamePrefix(query.q) || null,
    maxBy(terms, 'length') ?? '',
    terms.map(buildLikePattern),
    listIndexedTerms(query),
    ...cursorKeys,
  ];
}
