// The index reads a list of rows for each trigram of a pattern, and those that start a CNIC or a
// phone number occur in most rows. The end of a term is enough to find its few candidates.
const INDEXED_SUFFIX_LENGTH = 7;
// As listed by list_short_terms in the database.
const SHORT_TERM = /^\D{1,2}$/u;
const NUMBER_TERM = /^\d{4,}$/;

/** Returns the condition that `term` occurs in `search_text` as plain text. */
export function buildTermCondition(term, bind) {
  const suffix = [...term].slice(-INDEXED_SUFFIX_LENGTH).join('');
  const condition = `search_text LIKE ${bind(`%${suffix.replace(/[\\%_]/g, '\\$&')}%`)}`;
  // Unlike `> 0`, `<> 0` leaves the planner's estimate of the matches as it is.
  return suffix === term ? condition : `${condition} AND strpos(search_text, ${bind(term)}) <> 0`;
}

/**
 * For terms whose matches the planner misjudges, returns an indexed condition that every match
 * meets. Returns null for any other terms.
 */
export function buildCandidateCondition(terms, bind) {
  if (terms.length === 0) return null;
  if (terms.every((term) => SHORT_TERM.test(term))) {
    // In a database with the SQL_ASCII encoding, an indexed term has two bytes, not two letters.
    const indexedTerms = terms.map((term) => `left(${bind(term)}, 2)`);
    return `list_short_terms(search_text) COLLATE "C" @> ARRAY[${indexedTerms}]`;
  }
  const numberTerm = terms.find((term) => NUMBER_TERM.test(term));
  return numberTerm ? buildTermCondition(numberTerm, bind) : null;
}
