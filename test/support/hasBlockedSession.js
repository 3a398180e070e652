const SELECT_BLOCKED_SESSIONS = `
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Tells whether at least `minCount` sessions in the database of `pool` are waiting for a lock. */
export async function hasBlockedSession(pool, minCount = 1) {
  return (await pool.query(SELECT_BLOCKED_SESSIONS)).rowCount >= minCount;
}
