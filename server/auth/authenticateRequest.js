import { HttpError } from '../http/errors.js';
import { verifyAccessToken } from './accessTokens.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

export function createNotSignedInError() {
  return new HttpError(401, 'not_signed_in', 'Please sign in again.');
}

/** Returns `{ user, sessionId, member }` for the bearer token; `member` is null until joined. */
export async function authenticateRequest(request, { loadIdentity, config, clock }) {
  const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
  const sessionId = token && (await verifyAccessToken({ config, now: clock.now() }, token));
  const identity = sessionId && (await loadIdentity(sessionId));
  if (!identity) throw createNotSignedInError();
  return identity;
}
