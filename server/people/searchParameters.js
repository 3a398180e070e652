import { getNamePrefix, parseSearchQuery } from '@qistwar/core/search.js';
import { decodeCursor } from '../database/paging.js';

// The index reads a list of rows for each trigram of a term, and those that start a CNIC or a phone
// number occur in most rows. The end of a term is enough to find its few candidates.
const INDEXED_SUFFIX_LENGTH = 7;
// list_search_keys in the database leaves these out.
const UNINDEXED_TERM = /^\d{1,2}$/;
// The highest character of the database's encoding, repeated beyond the length of any name.
const AFTER_ALL_NAMES = `
  repeat(chr(CASE getdatabaseencoding() WHEN 'UTF8' THEN ${0x10ffff} ELSE ${0xff} END), 101)`;
const KEYS_BEFORE_ALL_ROWS = [-1, null, null];

/** The columns of the row `search`, for the values of listSearchValues. */
export const SEARCH_COLUMNS = `
  $1::uuid AS business_id, $2::integer AS row_limit, $3::text AS name_prefix,
  $4::text[] AS patterns, list_term_keys($5) || uuid_hash($1) AS index_keys,
  $6::bigint AS cursor_rank, $7::text AS cursor_name, $8::uuid AS cursor_id,
  ${AFTER_ALL_NAMES} AS after_all_names`;

const buildLikePattern = (term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

/** Returns the parts of `query.q` that are looked up in the search indexes. */
export function listIndexedTerms(query) {
  return parseSearchQuery(query.q ?? '')
    .filter((term) => !UNINDEXED_TERM.test(term))
    .map((term) => [...term].slice(-INDEXED_SUFFIX_LENGTH).join(''));
}

export function listSearchValues(businessId, query) {
  const cursorKeys = query.cursor
    ? decodeCursor(query.cursor, ['integer', 'text', 'uuid'])
    : KEYS_BEFORE_ALL_ROWS;
  return [
    businessId,
    query.limit + 1,
    getNamePrefix(query.q) || null,
    parseSearchQuery(query.q ?? '').map(buildLikePattern),
    listIndexedTerms(query),
    ...cursorKeys,
  ];
}
