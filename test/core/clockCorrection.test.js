import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildClockSample, correctDeviceTime } from '@qistwar/core/clockCorrection.js';

const HOUR_MS = 60 * 60 * 1000;
const SERVER_TIME = '2027-01-15T09:00:00+05:00';

const getInstantMs = (hourCount) => Date.parse(SERVER_TIME) + hourCount * HOUR_MS;

// Times are hours after SERVER_TIME: the device's around the sync, the device's now, and the result.
for (const [description, sent, received, current, expected] of [
  ['an accurate clock is used as it is', 0, 0, 30, 30],
  ['a clock that is a day ahead is corrected', 24, 24, 32, 8],
  ['a clock that is a month behind is corrected', -720, -720, -712, 8],
  ['a fast clock that was then set right is used as it is', 24, 24, 8, 8],
  ['a slow clock that was then set right is used as it is', -720, -720, 8, 8],
  ['a clock that was reset gives the time of the last sync', 0, 0, -60_000, 0],
  ['sleeping during the sync request causes no correction', 0, 20, 21, 21],
]) {
  test(description, () => {
    const sample = buildClockSample({
      serverTime: SERVER_TIME,
      sentMs: getInstantMs(sent),
      receivedMs: getInstantMs(received),
    });
    assert.equal(correctDeviceTime(getInstantMs(current), sample), getInstantMs(expected));
  });
}
