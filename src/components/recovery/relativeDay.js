import { countDaysBetween, formatDay, getBusinessDay } from '@qistwar/core/days.js';

const WORDS_BY_DAY_OFFSET = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Formats a day as `yesterday`, `today`, `tomorrow` or `dd/MM/yyyy`. */
export function formatRelativeDay(day, today) {
  return WORDS_BY_DAY_OFFSET[countDaysBetween(today, day)] ?? formatDay(day);
}

export function formatRelativeInstant(instant, today) {
  return formatRelativeDay(getBusinessDay(instant), today);
}
