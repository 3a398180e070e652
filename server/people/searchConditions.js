// The index reads a list of rows for each trigram of a pattern, and those that start a CNIC or a
// phone number occur in most rows. The end of a term is enough to find its few candidates.
const INDEXED_SUFFIX_LENGTH = 7;
const TRIGRAM_TERM = /.{3}/su;
// As listed by list_short_terms in the database.
const SHORT_TERM = /^\D{1,2}$/u;
// The conditions of the partial trigram indexes.
const TRIGRAM_NAME_RANGES = [
  "sort_name < 'g'",
  "sort_name >= 'g' AND sort_name < 'm'",
  "sort_name >= 'm'",
];

function buildLikeCondition(term, bind) {
  const suffix = [...term].slice(-INDEXED_SUFFIX_LENGTH).join('');
  return `search_text LIKE ${bind(`%${suffix.replace(/[\\%_]/g, '\\$&')}%`)}`;
}

/**
 * Returns the condition that `term` occurs in `search_text` as plain text. The planner misjudges
 * LIKE for a longer term and sorts every match. With `<> 0`, it reads a page in index order.
 */
export function buildTermCondition(term, bind) {
  if (!TRIGRAM_TERM.test(term)) return buildLikeCondition(term, bind);
  return `strpos(search_text, ${bind(term)}) <> 0`;
}

/**
 * Returns the SQL conditions `{ nameRange, condition }` for each search index that holds `terms`,
 * in name order. Every match meets exactly one pair, unless no index holds such terms.
 */
export function listIndexConditions(terms, bind) {
  if (terms.some((term) => TRIGRAM_TERM.test(term))) {
    const condition = terms.map((term) => buildLikeCondition(term, bind)).join(' AND ');
    return TRIGRAM_NAME_RANGES.map((nameRange) => ({ nameRange, condition }));
  }
  if (terms.length === 0 || !terms.every((term) => SHORT_TERM.test(term))) return [];
  // In a database with the SQL_ASCII encoding, an indexed term has two bytes, not two letters.
  const indexedTerms = terms.map((term) => `left(${bind(term)}, 2)`);
  const condition = `list_short_terms(search_text) COLLATE "C" @> ARRAY[${indexedTerms}]`;
  return [{ nameRange: 'true', condition }];
}
