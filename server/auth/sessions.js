import { randomBytes, randomUUID } from 'node:crypto';
import { queryRow } from '../database/query.js';
import { insertRow } from '../database/rows.js';
import { runTransaction } from '../database/runTransaction.js';
import { addMilliseconds, DAY_MS } from '../durations.js';
import { signAccessToken } from './accessTokens.js';
import { createNotSignedInError } from './authenticateRequest.js';
import { describeDevice } from './describeDevice.js';
import { loadProfile } from './loadProfile.js';
import { computeDigest } from './secrets.js';

// A browser forgets its tokens when the tab closes, so its idle session is abandoned.
const BROWSER_IDLE_TIMEOUT_MS = 7 * DAY_MS;
const APP_IDLE_TIMEOUT_MS = 365 * DAY_MS;

const calculateExpiry = (now, isBrowser) =>
  addMilliseconds(now, isBrowser ? BROWSER_IDLE_TIMEOUT_MS : APP_IDLE_TIMEOUT_MS);

const hashRefreshToken = (config, token) => computeDigest(config, 'refresh-token', token);

// Derived and not random, so that a repeated refresh gets the successor whose reply was lost.
const deriveSuccessor = (config, token) =>
  computeDigest(config, 'refresh-successor', token).toString('base64url');

function insertRefreshToken(db, { config, now }, { sessionId, generation, refreshToken }) {
  const tokenHash = hashRefreshToken(config, refreshToken);
  return insertRow(db, 'refresh_tokens', { tokenHash, sessionId, generation, createdAt: now });
}

async function presentSession(db, context, { sessionId, userId, refreshToken }) {
  return {
    accessToken: await signAccessToken(context, sessionId),
    refreshToken,
    ...(await loadProfile(db, userId)),
  };
}

/** Signs the requesting device in, inside the transaction `db`. Returns its tokens and profile. */
export async function startSession(db, context, userId) {
  const { now, request } = context;
  const device = describeDevice(request.headers);
  const sessionId = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await insertRow(db, 'sessions', {
    id: sessionId,
    userId,
    ...device,
    generation: 1,
    createdAt: now,
    lastUsedAt: now,
    expiresAt: calculateExpiry(now, device.isBrowser),
  });
  await insertRefreshToken(db, context, { sessionId, generation: 1, refreshToken });
  return presentSession(db, context, { sessionId, userId, refreshToken });
}

/** `rotationCount` is how many times the session has rotated since it issued `refreshToken`. */
function lockSession(db, { config, now }, refreshToken) {
  return queryRow(
    db,
    `SELECT s.id AS session_id, s.user_id, s.is_browser, s.generation,
            s.generation - t.generation AS rotation_count
     FROM refresh_tokens t JOIN sessions s ON s.id = t.session_id
     WHERE t.token_hash = $1 AND s.expires_at > $2
     FOR UPDATE OF s`,
    [hashRefreshToken(config, refreshToken), now],
  );
}

async function rotateSession(db, context, session, refreshToken) {
  const { sessionId, isBrowser } = session;
  const generation = session.generation + 1;
  await insertRefreshToken(db, context, { sessionId, generation, refreshToken });
  await db.query(
    'UPDATE sessions SET generation = $2, last_used_at = $3, expires_at = $4 WHERE id = $1',
    [sessionId, generation, context.now, calculateExpiry(context.now, isBrowser)],
  );
}

/**
 * Exchanges a refresh token for its successor. A token works until its successor is used. After
 * that it can only be a stolen copy, so presenting it ends the session.
 */
export async function refreshSession(context) {
  const { pool, config, body } = context;
  const result = await runTransaction(pool, async (db) => {
    const session = await lockSession(db, context, body.refreshToken);
    if (!session) return null;
    if (session.rotationCount > 1) {
      await db.query('DELETE FROM sessions WHERE id = $1', [session.sessionId]);
      return null;
    }
    const refreshToken = deriveSuccessor(config, body.refreshToken);
    if (session.rotationCount === 0) await rotateSession(db, context, session, refreshToken);
    return presentSession(db, context, { ...session, refreshToken });
  });
  // Thrown outside the transaction, which has to commit the deletion.
  if (!result) throw createNotSignedInError();
  return result;
}

export async function endSession({ pool, config, body }) {
  await pool.query(
    'DELETE FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)',
    [hashRefreshToken(config, body.refreshToken)],
  );
}
