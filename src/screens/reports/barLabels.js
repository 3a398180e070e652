import { getDayOfMonth } from '@qistwar/core/days.js';
import { formatRange } from '@qistwar/core/reports/ranges.js';
import { formatMonth, getMonthOfDay } from '@qistwar/core/rounds/calendar.js';

/** Returns the `title`, `label` and `caption` of the bar for a period. A week shows its first day. */
export function buildBarLabels(period, unit) {
  const title = formatRange(period);
  const year = period.from.slice(0, 4);
  const monthName = formatMonth(getMonthOfDay(period.from)).slice(0, 3);
  if (unit === 'year') return { title, label: year };
  if (unit === 'month') return { title, label: monthName, caption: year };
  return { title, label: getDayOfMonth(period.from), caption: monthName };
}
