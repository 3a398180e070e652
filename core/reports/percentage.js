import round from 'lodash/round.js';

/** Returns `part` as a percentage of `whole` with two decimals, or 0 if `whole` is 0. */
export function calculatePercentage(part, whole) {
  return whole === 0 ? 0 : round((part * 100) / whole, 2);
}
