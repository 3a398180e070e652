import { prepareStatement, queryRow } from '../database/query.js';
import { HttpError } from '../http/errors.js';
import { verifyAccessToken } from './accessTokens.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

const FIND_IDENTITY = prepareStatement(`
  SELECT u.id, u.email, u.name, m.id AS member_id, m.business_id, m.role
  FROM sessions s
  JOIN users u ON u.id = s.user_id
  LEFT JOIN members m ON m.user_id = u.id AND m.active
  WHERE s.id = $1`);

export function createNotSignedInError() {
  return new HttpError(401, 'not_signed_in', 'Please sign in again.');
}

/** Returns `{ user, sessionId, member }` for the bearer token; `member` is null until joined. */
export async function authenticateRequest(request, { pool, config, clock }) {
  const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
  const sessionId = token && (await verifyAccessToken({ config, now: clock.now() }, token));
  const row = sessionId && (await queryRow(pool, FIND_IDENTITY, [sessionId]));
  if (!row) throw createNotSignedInError();

  const { id, email, name, memberId, businessId, role } = row;
  return {
    user: { id, email, name },
    sessionId,
    member: memberId && { id: memberId, businessId, userId: id, name, role, active: true },
  };
}
