import { getBusinessDay } from '@qistwar/core/days.js';

/** A clock that is frozen until a test moves it. `setDay` moves it to noon in Pakistan. */
export function createTestClock(startDay = '2027-01-15') {
  let instant;
  const clock = {
    now: () => new Date(instant),
    getToday: () => getBusinessDay(instant),
    setTime(time) {
      instant = new Date(time).getTime();
    },
    setDay: (nextDay) => clock.setTime(`${nextDay}T12:00:00+05:00`),
    advance: (durationMs) => clock.setTime(instant + durationMs),
    reset: () => clock.setDay(startDay),
  };
  clock.reset();
  return clock;
}
