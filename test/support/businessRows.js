/** Returns the names of the tables that have a business_id column. */
async function listBusinessTables(pool) {
  const { rows } = await pool.query(
    `SELECT c.relname FROM pg_attribute a JOIN pg_class c ON c.oid = a.attrelid
     WHERE a.attname = 'business_id' AND c.relkind = 'r'`,
  );
  return rows.map((row) => row.relname);
}

/** Returns every stored row of a business as sorted text, by table name. */
export async function dumpBusiness(pool, businessId) {
  const selectRows = (table, keyColumn) =>
    `ARRAY(SELECT t::text FROM ${table} t WHERE ${keyColumn} = $1 ORDER BY 1) AS ${table}`;
  const columns = (await listBusinessTables(pool)).map((table) => selectRows(table, 'business_id'));
  const { rows } = await pool.query(`SELECT ${selectRows('businesses', 'id')}, ${columns}`, [
    businessId,
  ]);
  return rows[0];
}

/** Returns the tables, in any schema of the application, in which some row contains `text`. */
export async function findTablesContaining(pool, text) {
  const { rows: tables } = await pool.query(
    'SELECT relid::regclass::text AS name FROM pg_stat_user_tables',
  );
  const selects = tables.map(
    ({ name }) => `SELECT '${name}' AS name FROM ${name} t WHERE strpos(t::text, $1) > 0`,
  );
  const { rows } = await pool.query(selects.join(' UNION '), [text]);
  return rows.map((row) => row.name);
}
