// A clock sample is `{ serverMs, offsetMs }`: the server's time at the last sync, and what then had
// to be added to the device's clock to reach it.

const TOLERANCE_MS = 10 * 60 * 1000;

/** `sentMs` and `receivedMs` are the device's times around the request that returned `serverTime`. */
export function buildClockSample({ serverTime, sentMs, receivedMs }) {
  const serverMs = Date.parse(serverTime);
  const isAccurate = serverMs >= sentMs - TOLERANCE_MS && serverMs <= receivedMs + TOLERANCE_MS;
  return { serverMs, offsetMs: isAccurate ? 0 : serverMs - receivedMs };
}

/**
 * Estimates the true time. The device's clock may have been corrected or reset since `sample`, so
 * this takes the earliest reading that is not before the sample: the server accepts a payment that
 * is dated too early, and refuses one that is dated in the future.
 */
export function correctDeviceTime(deviceMs, sample) {
  if (!sample) return deviceMs;
  const readings = [deviceMs, deviceMs + sample.offsetMs].filter(
    (readingMs) => readingMs >= sample.serverMs - TOLERANCE_MS,
  );
  return readings.length > 0 ? Math.min(...readings) : sample.serverMs;
}
