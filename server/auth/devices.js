import { buildPage, decodeCursor } from '../database/paging.js';
import { queryRow, queryRows } from '../database/query.js';
import { requireRecord } from '../http/errors.js';

/** Lists the user's signed-in devices, the latest sign-in first. */
export async function listDevices({ pool, user, sessionId, query, now }) {
  const [beforeTimeMs, beforeId] = query.cursor
    ? decodeCursor(query.cursor, ['integer', 'uuid'])
    : [];
  const rows = await queryRows(
    pool,
    `SELECT id, device_name, is_browser, id = $2 AS is_current, created_at, last_used_at
     FROM sessions
     WHERE user_id = $1 AND expires_at > $3
       AND ($4::bigint IS NULL OR (extract(epoch FROM created_at) * 1000, id) < ($4, $5))
     ORDER BY created_at DESC, id DESC LIMIT $6`,
    [user.id, sessionId, now, beforeTimeMs, beforeId, query.limit + 1],
  );
  return buildPage(rows, query.limit, (row) => [row.createdAt.getTime(), row.id]);
}

export async function signOutDevice({ pool, user, params }) {
  const session = await queryRow(
    pool,
    'DELETE FROM sessions WHERE user_id = $1 AND id = $2 RETURNING id',
    [user.id, params.id],
  );
  requireRecord(session, 'device');
}

export async function deleteOtherSessions(db, userId, sessionId) {
  await db.query('DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [
    userId,
    sessionId,
  ]);
}
