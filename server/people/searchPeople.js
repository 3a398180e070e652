import { buildPage } from '../database/paging.js';
import { createParameters, queryRows } from '../database/query.js';
import { buildPageSelect } from './buildPageSelect.js';

/**
 * Returns a page of the customers or guarantors who match `query.q`: those in `firstIds`, then those
 * whose name starts with it, then the rest, each by name.
 *
 * @param search `{ table, alias, columns, joins, presentRow, subset?, buildConditions?, firstIds? }`.
 *   `joins` apply to the page's rows only. `subset` is a small subquery, scanned in place of
 *   `table`, and `buildConditions(bind)` returns further filters on the `id` of `alias`.
 */
export async function searchPeople({ pool, businessId, query }, search) {
  const { table, alias, columns, joins, presentRow } = search;
  const { values, bind } = createParameters(businessId);
  const rows = await queryRows(
    pool,
    `SELECT rank, sort_name, (
       SELECT row_to_json(person) FROM (
         SELECT ${columns} FROM ${table} ${alias} ${joins}
         WHERE ${alias}.business_id = $1 AND ${alias}.id = page.id) person
     ) AS person
     FROM (${buildPageSelect(query, search, bind)}) page ORDER BY rank, sort_name, id`,
    values,
  );
  return buildPage(
    rows,
    query.limit,
    ({ rank, sortName, person }) => [rank, sortName, person.id],
    ({ person }) => presentRow(person),
  );
}
