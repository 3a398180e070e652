import { activityQuerySchema } from '@qistwar/core/schemas/team.js';
import { buildPage, decodeCursor } from '../database/paging.js';
import { createParameters, queryRows } from '../database/query.js';

/** Lists who did what, newest first. `customerId` is set where an entry concerns one customer. */
async function listActivity({ pool, businessId, query }) {
  const { values, bind } = createParameters(businessId, query.limit + 1);
  const conditions = ['a.business_id = $1'];
  if (query.memberId) conditions.push(`a.member_id = ${bind(query.memberId)}`);
  if (query.cursor) {
    const [beforePosition] = decodeCursor(query.cursor, ['integer']);
    conditions.push(`a.position < ${bind(beforePosition)}`);
  }
  const rows = await queryRows(
    pool,
    `SELECT a.position AS id, a.action, a.summary, a.member_id, a.created_at,
            (SELECT name FROM members WHERE business_id = $1 AND id = a.member_id) AS member_name,
            (SELECT id FROM customers
             WHERE business_id = $1 AND id = a.customer_ids[1] AND cardinality(a.customer_ids) = 1
            ) AS customer_id
     FROM activity a
     WHERE ${conditions.join(' AND ')}
     ORDER BY a.position DESC LIMIT $2`,
    values,
  );
  return buildPage(rows, query.limit, (row) => [row.id]);
}

export const activityRoutes = [
  {
    method: 'get',
    path: '/activity',
    access: 'manageBusiness',
    query: activityQuerySchema,
    handle: listActivity,
  },
];
