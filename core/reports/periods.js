import { addDays, addMonths, getMonthRange } from '../days.js';
import { getMonthOfDay } from '../rounds/calendar.js';

const UPCOMING_MONTH_COUNT = 6;

const ARREARS_BANDS = [
  { label: '1 to 30 days', minDays: 1, maxDays: 30 },
  { label: '31 to 60 days', minDays: 31, maxDays: 60 },
  { label: '61 to 90 days', minDays: 61, maxDays: 90 },
  { label: 'Over 90 days', minDays: 91, maxDays: null },
];

/** Returns the `yyyy-MM` month that is `monthOffset` months after the month of `day`. */
export const getMonth = (day, monthOffset) => getMonthOfDay(addMonths(day, monthOffset));

/** Returns the age bands with the due dates that they hold on `today`. The last has no `from`. */
export function listArrearsPeriods(today) {
  return ARREARS_BANDS.map((band) => ({
    ...band,
    from: band.maxDays === null ? null : addDays(today, -band.maxDays),
    to: addDays(today, -band.minDays),
  }));
}

/** Returns the rest of this month, `today` included, and the six months after it. */
export function listUpcomingPeriods(today) {
  return Array.from({ length: UPCOMING_MONTH_COUNT + 1 }, (_, monthOffset) => {
    const month = getMonth(today, monthOffset);
    const { from, to } = getMonthRange(month);
    return { month, from: monthOffset === 0 ? today : from, to };
  });
}
