/** Inserts `copyCount` customers without accounts, with the area and member of `customerId`. */
export function copyCustomer(pool, customerId, copyCount) {
  return pool.query(
    `INSERT INTO customers (business_id, id, name, mobile, area, assigned_member_id, search_text,
                            created_by, created_at, updated_at)
     SELECT business_id, gen_random_uuid(), name, mobile, area, assigned_member_id, '',
            created_by, created_at, updated_at
     FROM customers, generate_series(1, $2) WHERE id = $1`,
    [customerId, copyCount],
  );
}
