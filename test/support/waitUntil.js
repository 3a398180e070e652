import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 60_000;

/** Resolves once `isConditionMet()`, which may be async, returns true. */
export async function waitUntil(isConditionMet) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isConditionMet())) await delay(POLL_INTERVAL_MS, undefined, { signal });
}
