import DataLoader from 'dataloader';
import keyBy from 'lodash/keyBy.js';
import { prepareStatement, queryRows } from '../database/query.js';

const MAX_BATCH_SIZE = 100;

// The subquery hides the array's length, or PostgreSQL would plan the statement on every call.
const SELECT_IDENTITIES = prepareStatement(`
  SELECT s.id AS session_id, u.id, u.email, u.name, m.id AS member_id, m.business_id, m.role
  FROM sessions s
  JOIN users u ON u.id = s.user_id
  LEFT JOIN members m ON m.user_id = u.id AND m.active
  WHERE s.id = ANY((SELECT $1::uuid[])::uuid[])`);

function buildIdentity({ sessionId, id, email, name, memberId, businessId, role }) {
  return {
    user: { id, email, name },
    sessionId,
    member: memberId && { id: memberId, businessId, userId: id, name, role, active: true },
  };
}

/**
 * Returns `loadIdentity(sessionId)`, which resolves to undefined for an ended session. Requests that
 * arrive in one turn of the event loop share a query. Nothing is cached, so a sign-out or a change
 * of role applies to the next request.
 */
export function createIdentityLoader(pool) {
  async function loadIdentities(sessionIds) {
    const rowsById = keyBy(await queryRows(pool, SELECT_IDENTITIES, [sessionIds]), 'sessionId');
    return sessionIds.map((sessionId) => rowsById[sessionId] && buildIdentity(rowsById[sessionId]));
  }

  const loader = new DataLoader(loadIdentities, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (sessionId) => loader.load(sessionId);
}
