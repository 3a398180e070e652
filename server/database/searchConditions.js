import { parseSearchQuery } from '@qistwar/core/search.js';

/** Returns one LIKE condition on `column` for each term of `query`, with wildcards escaped. */
export function buildSearchConditions(column, query, bind) {
  return parseSearchQuery(query ?? '').map(
    (term) => `${column} LIKE ${bind(`%${term.replace(/[\\%_]/g, '\\$&')}%`)}`,
  );
}
