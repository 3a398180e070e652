const SELECT_BLOCKED_SESSIONS = `
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Tells whether a session in the database of `pool` is waiting for a lock. */
export async function hasBlockedSession(pool) {
  return (await pool.query(SELECT_BLOCKED_SESSIONS)).rowCount > 0;
}
