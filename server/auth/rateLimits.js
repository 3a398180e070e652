import { formatCount } from '@qistwar/core/labels.js';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { MINUTE_MS } from '../durations.js';
import { HttpError } from '../http/errors.js';
import { computeDigest } from './secrets.js';

/** One IPv6 subscriber holds a whole /64, so its addresses count together. */
function getAddress({ request }) {
  if (!ipaddr.isValid(request.ip)) return 'unknown';
  return ipaddr.process(request.ip).toByteArray().slice(0, 8).join('.');
}
const getEmail = ({ body }) => body.email;
const getEmailAndAddress = (context) => `${getEmail(context)} ${getAddress(context)}`;
const getUserId = ({ user }) => user.id;
const getBusinessId = ({ businessId }) => businessId;

// A whole shop, or a whole mobile network, can share one address, so its limits are the widest.
const ADDRESS_LIMIT = { getKey: getAddress, maxCount: 100, windowMinutes: 15 };
const EMAIL_AND_ADDRESS_LIMIT = { getKey: getEmailAndAddress, maxCount: 10, windowMinutes: 15 };
const KNOWN_ADDRESS_MINUTES = 30 * 24 * 60;

const LIMITS_BY_ACTION = {
  signIn: [
    EMAIL_AND_ADDRESS_LIMIT,
    // One address cannot reach this, so it cannot lock someone else out.
    { getKey: getEmail, maxCount: 60, windowMinutes: 60 },
    ADDRESS_LIMIT,
  ],
  confirmPassword: [{ getKey: getUserId, maxCount: 10, windowMinutes: 15 }],
  // A code is one of about 8.5e11, so the e-mail's limit can be too high for a third party to reach.
  resetPassword: [
    EMAIL_AND_ADDRESS_LIMIT,
    { getKey: getEmail, maxCount: 1000, windowMinutes: 60 },
    ADDRESS_LIMIT,
  ],
  acceptInvite: [{ getKey: getUserId, maxCount: 10, windowMinutes: 15 }, ADDRESS_LIMIT],
  signUp: [{ getKey: getAddress, maxCount: 1000, windowMinutes: 60 }],
  sendResetCode: [{ getKey: getEmail, maxCount: 5, windowMinutes: 30 }, ADDRESS_LIMIT],
  sendInvite: [{ getKey: getBusinessId, maxCount: 30, windowMinutes: 60 }, ADDRESS_LIMIT],
  // Not a limit: an unexpired counter records that the user has signed in from this address.
  knownAddress: [{ getKey: getEmailAndAddress, maxCount: 1, windowMinutes: KNOWN_ADDRESS_MINUTES }],
};

function listCounters(context, action) {
  return LIMITS_BY_ACTION[action].map(({ getKey, maxCount, windowMinutes }) => ({
    // Hashed, so that the table holds no e-mail address or IP address.
    key: computeDigest(context.config, 'rate-limit', getKey(context)).toString('base64url'),
    limiter: new RateLimiterPostgres({
      storeClient: context.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: action,
      points: maxCount,
      duration: windowMinutes * 60,
    }),
  }));
}

function createTooOftenError({ response }, { msBeforeNext }) {
  response.setHeader('Retry-After', Math.ceil(msBeforeNext / 1000));
  const waitTime = formatCount(Math.ceil(msBeforeNext / MINUTE_MS), 'minute');
  return new HttpError(429, 'too_often', `Too many tries. Try again in ${waitTime}.`);
}

async function checkCounters(context, counters) {
  for (const { limiter, key } of counters) {
    const state = await limiter.get(key);
    if (state?.remainingPoints === 0) throw createTooOftenError(context, state);
  }
}

/** Stops at the first exceeded limit, so that one blocked user does not use up the address's. */
async function incrementCounters(context, counters) {
  for (const { limiter, key } of counters) {
    const state = await limiter.penalty(key);
    if (state.consumedPoints > limiter.points) throw createTooOftenError(context, state);
  }
}

/** Counts this request against the limits of `action`, and throws a 429 if it exceeds one. */
export function limitRequests(context, action) {
  return incrementCounters(context, listCounters(context, action));
}

/** Records that the user with `body.email` has authenticated from the request's address. */
export async function recordKnownAddress(context) {
  const [{ limiter, key }] = listCounters(context, 'knownAddress');
  await limiter.set(key, 1, limiter.duration);
}

export async function isKnownAddress(context) {
  const [{ limiter, key }] = listCounters(context, 'knownAddress');
  return (await limiter.get(key)) !== null;
}

/**
 * Returns the result of `checkGuess()`. Only a falsy result counts against the limits of `action`.
 * With `skipsSharedLimits`, only the narrowest applies, so other people's failures have no effect.
 */
export async function limitFailures(context, action, checkGuess, { skipsSharedLimits } = {}) {
  const allCounters = listCounters(context, action);
  const counters = skipsSharedLimits ? allCounters.slice(0, 1) : allCounters;
  await checkCounters(context, counters);
  const result = await checkGuess();
  // Guesses sent in parallel all pass the first check, so a correct one is checked again.
  if (result) await checkCounters(context, counters);
  else await incrementCounters(context, counters);
  return result;
}

/** Resets the failures that the narrowest limit of `action` has counted. */
export async function clearFailures(context, action) {
  const [{ limiter, key }] = listCounters(context, action);
  await limiter.delete(key);
}
