import { addMilliseconds, DAY_MS } from '../durations.js';

const ROTATED_TOKEN_RETENTION_MS = 30 * DAY_MS;

export async function purgeExpiredCredentials({ pool, clock }) {
  const now = clock.now();
  await pool.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await pool.query('DELETE FROM password_reset_codes WHERE expires_at <= $1', [now]);
  await pool.query('DELETE FROM invites WHERE expires_at <= $1 AND used_by IS NULL', [now]);
  await pool.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
  // The newest two generations still refresh the session, however old they are.
  await pool.query(
    `DELETE FROM refresh_tokens t USING sessions s
     WHERE s.id = t.session_id AND t.generation < s.generation - 1 AND t.created_at <= $1`,
    [addMilliseconds(now, -ROTATED_TOKEN_RETENTION_MS)],
  );
}
