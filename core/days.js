import { addDays as addDaysToDate } from 'date-fns/addDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';
import { normalizeDigits } from './digits.js';

// A day is `yyyy-MM-dd` text, so days compare with < and > and belong to no time zone.
const DAY_PATTERN = /^(19|20|21)\d{2}-\d{2}-\d{2}$/;
const TYPED_DAY_PATTERN = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4})$/;
const PAKISTAN_OFFSET_MS = 5 * 60 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;
const MONTHS_PER_YEAR = 12;
const MIN_DAYS_PER_MONTH = 28;

const padTwoDigits = (number) => String(number).padStart(2, '0');
const getYear = (day) => Number(day.slice(0, 4));
const getMonthIndex = (day) => Number(day.slice(5, 7)) - 1;
const getTotalMonths = (day) => getYear(day) * MONTHS_PER_YEAR + getMonthIndex(day);

export const getDayOfMonth = (day) => Number(day.slice(8, 10));

// Noon, so that a daylight-saving change in the device's zone cannot move the calendar day.
const createLocalDate = (year, monthIndex, dayOfMonth) =>
  new Date(year, monthIndex, dayOfMonth, 12);

/** Returns a Date whose local calendar day is `day`, for date-fns and the native date picker. */
export function convertDayToDate(day) {
  return createLocalDate(getYear(day), getMonthIndex(day), getDayOfMonth(day));
}

const formatYearAndMonth = (date) => `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}`;

/** Returns the local calendar day of `date`; the inverse of convertDayToDate. */
export function convertDateToDay(date) {
  return `${formatYearAndMonth(date)}-${padTwoDigits(date.getDate())}`;
}

function formatPakistanIso(instant) {
  return new Date(new Date(instant).getTime() + PAKISTAN_OFFSET_MS).toISOString();
}

/** Returns the calendar day in Pakistan at `instant` (a Date, ISO text or epoch milliseconds). */
export function getBusinessDay(instant) {
  return formatPakistanIso(instant).slice(0, 10);
}

/** Returns the instant at which `day` starts in Pakistan. */
export function getDayStart(day) {
  return new Date(Date.parse(day) - PAKISTAN_OFFSET_MS);
}

export function isDay(text) {
  return (
    DAY_PATTERN.test(text) && isExists(getYear(text), getMonthIndex(text), getDayOfMonth(text))
  );
}

/** Returns the day in `yyyy-MM-dd` or `dd/MM/yyyy` text, or null if there is no such day. */
export function parseDay(text) {
  const normalized = normalizeDigits(text).trim();
  const match = TYPED_DAY_PATTERN.exec(normalized);
  const day = match
    ? `${match[3]}-${padTwoDigits(match[2])}-${padTwoDigits(match[1])}`
    : normalized;
  return isDay(day) ? day : null;
}

export function addDays(day, dayCount) {
  return convertDateToDay(addDaysToDate(convertDayToDate(day), dayCount));
}

/** Returns `dayOfMonth` of the month `monthCount` after `day`, or a shorter month's last day. */
export function addMonths(day, monthCount, dayOfMonth = getDayOfMonth(day)) {
  const totalMonths = getTotalMonths(day) + monthCount;
  const year = Math.floor(totalMonths / MONTHS_PER_YEAR);
  const monthIndex = totalMonths % MONTHS_PER_YEAR;
  // A phone runs this for every installment in its book, so a Date is made only when it matters.
  const lastDayOfMonth =
    dayOfMonth > MIN_DAYS_PER_MONTH
      ? getDaysInMonth(createLocalDate(year, monthIndex, 1))
      : MIN_DAYS_PER_MONTH;
  return `${year}-${padTwoDigits(monthIndex + 1)}-${padTwoDigits(Math.min(dayOfMonth, lastDayOfMonth))}`;
}

export function compareDays(firstDay, secondDay) {
  if (firstDay === secondDay) return 0;
  return firstDay < secondDay ? -1 : 1;
}

/** Negative when `toDay` is before `fromDay`. */
export function countDaysBetween(fromDay, toDay) {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}

/** Counts calendar months: 31 January to 1 February is one. */
export const countMonthsBetween = (fromDay, toDay) =>
  getTotalMonths(toDay) - getTotalMonths(fromDay);

/** Returns the first and last day of a `yyyy-MM` month. */
export function getMonthRange(month) {
  const from = `${month}-01`;
  return { from, to: addMonths(from, 0, 31) };
}

/** Formats a day as `dd/MM/yyyy`. */
export function formatDay(day) {
  return day.split('-').reverse().join('/');
}

/** Formats an instant as `dd/MM/yyyy HH:mm` in Pakistan time. */
export function formatDateTime(instant) {
  const iso = formatPakistanIso(instant);
  return `${formatDay(iso.slice(0, 10))} ${iso.slice(11, 16)}`;
}
