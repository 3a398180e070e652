import partition from 'lodash/partition.js';
import { addDays, isDay, parseDay } from '../days.js';
import { normalizeDigits } from '../digits.js';

const MONTH_NAMES = [
  ['January', 'جنوری'],
  ['February', 'فروری'],
  ['March', 'مارچ'],
  ['April', 'اپریل'],
  ['May', 'مئی'],
  ['June', 'جون'],
  ['July', 'جولائی'],
  ['August', 'اگست'],
  ['September', 'ستمبر'],
  ['October', 'اکتوبر'],
  ['November', 'نومبر'],
  ['December', 'دسمبر'],
];
const SHORT_MONTH_LENGTH = 3;
const EXCEL_EPOCH_DAY = '1899-12-30';
// 01/12/1999 to 31/12/2099, the days that a plan can have.
const MIN_EXCEL_SERIAL = 36_495;
const MAX_EXCEL_SERIAL = 73_050;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME_SUFFIX = /[ t]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?([ap]m|z|\+\d{2}:?\d{2})?$/;

function findMonthNumber(word) {
  if (word.length < SHORT_MONTH_LENGTH) return 0;
  const isMonth = (names) => names.some((name) => name.toLowerCase().startsWith(word));
  return MONTH_NAMES.findIndex(isMonth) + 1;
}

function buildDay(dayOfMonth, month, year) {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return parseDay(`${dayOfMonth}/${findMonthNumber(month) || month}/${fullYear}`);
}

function parseExcelSerial(text) {
  const serial = Math.floor(Number(text));
  const isInRange = serial >= MIN_EXCEL_SERIAL && serial <= MAX_EXCEL_SERIAL;
  return isInRange ? addDays(EXCEL_EPOCH_DAY, serial) : null;
}

/**
 * Returns the day in a register's cell, or null. It reads numeric dates in `dateOrder`, year-first
 * dates, English and Urdu month names, and Excel serials.
 */
export function parseRegisterDay(cell, dateOrder = 'day_first') {
  const text = normalizeDigits(cell)
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(/^(20\d{2})([01]\d)(\d{2})$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th|ء)/g, '$1');
  if (/^\d{5}(\.\d+)?$/.test(text)) return parseExcelSerial(text);

  const parts = text.match(/\d+|[^\d\s/\\.,'،۔-]+/g) ?? [];
  if (parts.length !== 3) return null;
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) {
    return dateOrder === 'swapped'
      ? buildDay(second, third, first)
      : buildDay(third, second, first);
  }
  const isMonthFirst =
    findMonthNumber(first) > 0 || (dateOrder === 'month_first' && findMonthNumber(second) === 0);
  return isMonthFirst ? buildDay(second, first, third) : buildDay(first, second, third);
}

/**
 * Returns the date order other than day first that a column's `cells` point to, or null.
 *
 * 'month_first': some date exists only that way (05/18/2026), and none exists only day first.
 * 'swapped': Excel with US settings stores a typed 05/03/2026 as 3 May, and leaves 25/03/2026 as
 * text. So every stored date has a day up to 12, and every text one a day over 12.
 */
export function findSuspectedDateOrder(cells) {
  const createExclusiveOrderTest = (dateOrder, otherOrder) => (cell) =>
    !parseRegisterDay(cell, otherOrder) && parseRegisterDay(cell, dateOrder);
  const isOnlyDayFirst = createExclusiveOrderTest('day_first', 'month_first');
  if (!cells.some(isOnlyDayFirst)) {
    return cells.some(createExclusiveOrderTest('month_first', 'day_first')) ? 'month_first' : null;
  }
  const [storedDays, textDays] = partition(
    cells.filter((cell) => parseRegisterDay(cell)),
    isDay,
  );
  const isSwappable = (day) => parseRegisterDay(day, 'swapped');
  const isSwapped =
    storedDays.length > 0 && storedDays.every(isSwappable) && textDays.every(isOnlyDayFirst);
  return isSwapped ? 'swapped' : null;
}

/** Formats a day as `05-Mar-2026`, which a spreadsheet of any locale reads and saves unchanged. */
export function formatDayWithMonthName(day) {
  const [year, month, dayOfMonth] = day.split('-');
  return `${dayOfMonth}-${MONTH_NAMES[month - 1][0].slice(0, SHORT_MONTH_LENGTH)}-${year}`;
}
