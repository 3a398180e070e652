import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import memoize from 'lodash/memoize.js';
import { addMilliseconds, MINUTE_MS } from '../durations.js';
import { computeDigest } from './secrets.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';
const MAX_CACHED_TOKENS = 10_000;

// jose verifies on the thread pool, where a request would queue behind password hashes and photos.
const getVerifiedClaims = memoize(() => new Map());

// Given raw bytes, jose would import the key again for every request.
const importSigningKey = memoize((config) =>
  subtle.importKey(
    'raw',
    computeDigest(config, 'signing-key', ALGORITHM),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  ),
);

/** The token names only the session: the business and the role are looked up on each request. */
export async function signAccessToken({ config, now }, sessionId) {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS))
    .sign(await importSigningKey(config));
}

async function verifyAndCacheClaims({ config, now }, token) {
  try {
    const options = { algorithms: [ALGORITHM], currentDate: now };
    const { payload } = await jwtVerify(token, await importSigningKey(config), options);
    const claimsByToken = getVerifiedClaims(config);
    if (claimsByToken.size >= MAX_CACHED_TOKENS) claimsByToken.clear();
    claimsByToken.set(token, payload);
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

/** Returns the session id in `token`, or null if the token is malformed, forged or expired. */
export async function verifyAccessToken(context, token) {
  const claims =
    getVerifiedClaims(context.config).get(token) ?? (await verifyAndCacheClaims(context, token));
  return claims && context.now.getTime() < claims.exp * 1000 ? claims.sid : null;
}
