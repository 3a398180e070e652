import { buildPage, decodeCursor } from '../database/paging.js';
import { createParameters, queryRows } from '../database/query.js';

/** Lists the entries by name, including those whose customer was deleted. */
export async function listBlacklist({ pool, businessId, query }) {
  const { values, bind } = createParameters(businessId);
  const conditions = ['b.business_id = $1'];
  if (query.cursor) {
    const keys = decodeCursor(query.cursor, ['text', 'uuid']);
    conditions.push(`(b.name, b.customer_id) > (${keys.map(bind)})`);
  }
  const rows = await queryRows(
    pool,
    `SELECT b.customer_id, b.name, b.cnic, c.mobile, b.reason,
            coalesce(a.balance, 0) AS balance, c.id IS NULL AS is_deleted,
            m.name AS created_by_name, b.created_at
     FROM blacklist_entries b
     JOIN members m ON m.business_id = b.business_id AND m.id = b.created_by
     LEFT JOIN customers c ON c.business_id = b.business_id AND c.id = b.customer_id
     LEFT JOIN accounts a ON a.business_id = b.business_id AND a.customer_id = b.customer_id
     WHERE ${conditions.join(' AND ')}
     ORDER BY b.name, b.customer_id LIMIT ${bind(query.limit + 1)}`,
    values,
  );
  return buildPage(rows, query.limit, (row) => [row.name, row.customerId]);
}
