const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter spreads out the devices that one outage disconnected. */
export function getBackoffDelayMs(failureCount) {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (1 - Math.random() / 4);
}
