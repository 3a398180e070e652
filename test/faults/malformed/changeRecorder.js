import uniq from 'lodash/uniq.js';

const CREATE_RECORDER = `
  CREATE SCHEMA recorder;
  CREATE UNLOGGED TABLE recorder.changes (table_name text);
  CREATE FUNCTION recorder.record_change() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO recorder.changes VALUES (TG_TABLE_NAME);
    RETURN NULL;
  END $$`;

// A wrong password or code is refused and is meant to be counted.
const SELECT_RECORDED_TABLES = `
  SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'`;

/**
 * Adds a trigger to every table of the database. Returns a function that lists the tables with a
 * committed change since its previous call.
 */
export async function installChangeRecorder(pool) {
  await pool.query(CREATE_RECORDER);
  for (const { tablename } of (await pool.query(SELECT_RECORDED_TABLES)).rows) {
    await pool.query(`
      CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON ${tablename}
      FOR EACH ROW EXECUTE FUNCTION recorder.record_change()`);
  }
  return async () => {
    const { rows } = await pool.query('DELETE FROM recorder.changes RETURNING table_name');
    return uniq(rows.map((row) => row.table_name));
  };
}
