import { parseSearchQuery } from '@qistwar/core/search.js';

// The index reads a list of rows for each trigram of a pattern, and those that start a CNIC or a
// phone number occur in most rows. The end of a term is enough to find its few candidates.
const INDEXED_SUFFIX_LENGTH = 7;

function buildTermCondition(column, term, bind) {
  const suffix = [...term].slice(-INDEXED_SUFFIX_LENGTH).join('');
  const condition = `${column} LIKE ${bind(`%${suffix.replace(/[\\%_]/g, '\\$&')}%`)}`;
  // Unlike `> 0`, `<> 0` leaves the planner's estimate of the matches as it is.
  return suffix === term ? condition : `${condition} AND strpos(${column}, ${bind(term)}) <> 0`;
}

/** Returns a condition for each term of `query`: that it occurs in `column` as plain text. */
export function buildSearchConditions(column, query, bind) {
  return parseSearchQuery(query ?? '').map((term) => buildTermCondition(column, term, bind));
}
