import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { addDays, countDaysBetween, getMonthRange } from '../days.js';
import { getMonthOfDay } from '../rounds/calendar.js';
import { getWeekStart } from './ranges.js';

const MAX_DAILY_SPAN_DAYS = 62;
const MAX_WEEKLY_SPAN_DAYS = 400;

const PERIOD_END_GETTERS = {
  day: (day) => day,
  week: (day) => addDays(getWeekStart(day), 6),
  month: (day) => getMonthRange(getMonthOfDay(day)).to,
  year: (day) => `${day.slice(0, 4)}-12-31`,
};

const SHORT_SCALES = [
  { divisor: 1, suffix: '' },
  { divisor: 1e3, suffix: 'k' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e9, suffix: 'B' },
];

const getEarlierDay = (first, second) => (first < second ? first : second);

/**
 * Returns the part of a report's range that is worth charting. It leaves out the days after today
 * and, in a range too long for weekly bars, those before the first collection.
 */
export function getChartRange({ from, to, today, collections }) {
  const lastDay = from > today ? from : getEarlierDay(to, today);
  if (countDaysBetween(from, lastDay) < MAX_WEEKLY_SPAN_DAYS) return { from, to: lastDay };
  return { from: collections.byDay[0]?.date ?? lastDay, to: lastDay };
}

/** Returns the two `units` that give a readable number of bars, and the `defaultUnit` of them. */
export function chooseChartUnits({ from, to }) {
  const spanDays = countDaysBetween(from, to);
  if (spanDays < MAX_DAILY_SPAN_DAYS) return { units: ['day', 'week'], defaultUnit: 'day' };
  const units = spanDays < MAX_WEEKLY_SPAN_DAYS ? ['week', 'month'] : ['month', 'year'];
  return { units, defaultUnit: 'month' };
}

/** Sums `byDay` into a `{ from, to, amount }` for every `unit` of `range`, empty ones included. */
export function buildSeries(byDay, range, unit) {
  const periods = [];
  for (let from = range.from; from <= range.to; from = addDays(periods.at(-1).to, 1)) {
    periods.push({ from, to: getEarlierDay(PERIOD_END_GETTERS[unit](from), range.to) });
  }
  return periods.map(({ from, to }) => {
    const periodDays = byDay.filter(({ date }) => date >= from && date <= to);
    return { from, to, amount: sumBy(periodDays, 'amount') };
  });
}

/** Formats an amount in at most four characters, for the top of a bar: `950`, `9.5k`, `125k`, `1.3M`. */
export function formatShortAmount(amount) {
  const { divisor, suffix } =
    SHORT_SCALES.find((scale) => round(amount / scale.divisor) < 1000) ?? SHORT_SCALES.at(-1);
  const scaled = amount / divisor;
  return `${round(scaled, scaled < 10 ? 1 : 0)}${suffix}`;
}
