/** The device's clock. `schedule` returns the function that cancels the timer. */
export const systemClock = {
  now: () => new Date(),
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
