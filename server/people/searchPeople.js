import { buildPage } from '../database/paging.js';
import { prepareStatement } from '../database/query.js';
import { buildPageSelect } from './buildPageSelect.js';
import { queryWithGenericPlan } from './queryWithGenericPlan.js';
import { listIndexedTerms, listSearchValues, SEARCH_COLUMNS } from './searchParameters.js';

/**
 * Returns the statements for searchPeople. Planning one takes longer than running it, so they are
 * written for one plan to serve all values. Each option is SQL, and may refer to the row `search`.
 *
 * @param table `customers` or `guarantors`.
 * @param selectPerson Selects the fields of the person `page.id`.
 * @param searchColumns Further columns of `search`, from $10 on. One must be `first_ids`.
 * @param subset The definition of a small WITH query, which is scanned in place of `table`.
 * @param filter A further condition on `person.id`.
 */
export function prepareSearch({
  table,
  selectPerson,
  searchColumns = "'{}'::uuid[] AS first_ids",
  subset,
  filter = 'true',
}) {
  // OFFSET 0 makes PostgreSQL compute the columns of `search` once.
  const prepare = (pageSelect) =>
    prepareStatement(`
      SELECT rank, sort_name, (SELECT row_to_json(person) FROM (${selectPerson}) person) AS person
      FROM (SELECT ${SEARCH_COLUMNS}, ${searchColumns} OFFSET 0) search, LATERAL (${pageSelect}) page
      ORDER BY rank, sort_name, id`);

  if (subset) {
    const pageSelect = buildPageSelect({ source: 'subset', filter });
    const statement = prepare(`WITH subset AS ${subset} ${pageSelect}`);
    return { byName: statement, bySearchIndexes: statement };
  }
  return {
    byName: prepare(buildPageSelect({ source: table, filter })),
    bySearchIndexes: prepare(buildPageSelect({ source: table, filter, usesSearchIndexes: true })),
  };
}

/**
 * Returns a page of the customers or guarantors who match `query.q`: those in `first_ids`, then
 * those whose name starts with it, then the rest, each by name. `statements` come from
 * prepareSearch, and `values` are those of its `searchColumns`.
 */
export async function searchPeople(context, { statements, values = [], presentRow }) {
  const { pool, businessId, query } = context;
  const hasIndexedTerms = listIndexedTerms(query).length > 0;
  const statement = hasIndexedTerms ? statements.bySearchIndexes : statements.byName;
  const rows = await queryWithGenericPlan(pool, statement, [
    ...listSearchValues(businessId, query),
    ...values,
  ]);
  return buildPage(
    rows,
    query.limit,
    ({ rank, sortName, person }) => [rank, sortName, person.id],
    ({ person }) => presentRow(person),
  );
}
