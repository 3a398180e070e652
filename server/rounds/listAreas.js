import { NIL as NIL_UUID } from 'uuid';
import { queryRow, queryRows } from '../database/query.js';

const MAX_AREAS = 500;

// Steps through the index from one area to the next, so it reads one row for each area.
const SELECT_AREA_NAMES = `
  WITH RECURSIVE areas AS (
    (SELECT area_key, area FROM customers
     WHERE business_id = $1 AND area_key IS NOT NULL ORDER BY area_key LIMIT 1)
    UNION ALL
    SELECT next.area_key, next.area FROM areas, LATERAL (
      SELECT area_key, area FROM customers
      WHERE business_id = $1 AND area_key > areas.area_key ORDER BY area_key LIMIT 1
    ) next
  )
  SELECT area FROM areas LIMIT ${MAX_AREAS}`;

const SELECT_MEMBERS = `
  SELECT m.id, m.name, m.role, assigned.id IS NOT NULL AS has_customers
  FROM members m LEFT JOIN LATERAL (
    SELECT c.id FROM customers c WHERE c.business_id = $1 AND c.assigned_member_id = m.id
    ORDER BY c.area_key LIMIT 1
  ) assigned ON true
  WHERE m.business_id = $1 AND m.active
  ORDER BY m.name, m.id`;

const SELECT_AREA_TOTALS = `
  WITH spellings AS (
    SELECT area COLLATE "C", get_area_key(area) COLLATE "C" AS area_key,
           nullif(member_id, '${NIL_UUID}') AS assigned_member_id, sum(count) AS count
    FROM area_totals WHERE business_id = $1 AND area <> ''
    GROUP BY area_totals.area, member_id HAVING sum(count) > 0
  ), groups AS (
    SELECT area_key, assigned_member_id, min(area) AS name, sum(count) AS customer_count
    FROM spellings GROUP BY area_key, assigned_member_id
  )
  SELECT area_key AS id, min(name) AS name, sum(customer_count) AS customer_count,
         json_agg(json_build_object('memberId', assigned_member_id, 'customerCount', customer_count)
                  ORDER BY customer_count DESC, assigned_member_id) AS assignments
  FROM groups GROUP BY area_key ORDER BY area_key LIMIT ${MAX_AREAS}`;

const COUNT_CUSTOMERS_WITHOUT_AREA = `
  SELECT coalesce(sum(count), 0) AS count FROM area_totals WHERE business_id = $1 AND area = ''`;

/** Returns the areas and members by which the recovery lists can be filtered. */
export async function loadRoundFilters({ pool, businessId }) {
  const [areas, members] = await Promise.all([
    queryRows(pool, SELECT_AREA_NAMES, [businessId]),
    queryRows(pool, SELECT_MEMBERS, [businessId]),
  ]);
  return { areas: areas.map((row) => row.area), members };
}

export async function listAreas({ pool, businessId }) {
  const [items, members, withoutArea] = await Promise.all([
    queryRows(pool, SELECT_AREA_TOTALS, [businessId]),
    queryRows(pool, SELECT_MEMBERS, [businessId]),
    queryRow(pool, COUNT_CUSTOMERS_WITHOUT_AREA, [businessId]),
  ]);
  return { items, members, withoutAreaCount: withoutArea.count };
}
