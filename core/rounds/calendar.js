import { getISODay } from 'date-fns/getISODay';
import chunk from 'lodash/chunk.js';
import { addDays, convertDayToDate, getDayOfMonth, getMonthRange } from '../days.js';

const DAYS_PER_WEEK = 7;
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** Returns the `yyyy-MM` month of a day. */
export const getMonthOfDay = (day) => day.slice(0, 7);

/** Formats `2027-03` as `March 2027`. */
export function formatMonth(month) {
  const [year, monthNumber] = month.split('-');
  return `${MONTH_NAMES[monthNumber - 1]} ${year}`;
}

/** A day's unpaid installments count as due or as overdue, never as both. */
export function buildCalendarDay({ date, count, amount }, today) {
  const isOverdue = date < today;
  return { date, due: isOverdue ? 0 : count, overdue: isOverdue ? count : 0, amount };
}

/** Returns a month's weeks from Monday to Sunday, with null for the days of other months. */
export function listMonthWeeks(month) {
  const { from, to } = getMonthRange(month);
  const leadingCount = getISODay(convertDayToDate(from)) - 1;
  const trailingCount = DAYS_PER_WEEK - getISODay(convertDayToDate(to));
  const days = Array.from({ length: getDayOfMonth(to) }, (_, index) => addDays(from, index));
  return chunk(
    [...Array(leadingCount).fill(null), ...days, ...Array(trailingCount).fill(null)],
    DAYS_PER_WEEK,
  );
}
