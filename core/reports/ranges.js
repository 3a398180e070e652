import { getISODay } from 'date-fns/getISODay';
import { addDays, convertDayToDate, formatDay, getMonthRange, isDay } from '../days.js';
import { getMonth } from './periods.js';

const DEFAULT_PRESET = 'this-month';

export const CUSTOM_RANGE = 'custom';

/** Returns the Monday of the week of `day`. */
export const getWeekStart = (day) => addDays(day, 1 - getISODay(convertDayToDate(day)));

export function listPresetRanges(today) {
  const getMonthStart = (monthOffset) => getMonthRange(getMonth(today, monthOffset)).from;
  return [
    { preset: 'today', label: 'Today', from: today, to: today },
    { preset: 'this-week', label: 'This week', from: getWeekStart(today), to: today },
    { preset: 'this-month', label: 'This month', from: getMonthStart(0), to: today },
    { preset: 'last-month', label: 'Last month', ...getMonthRange(getMonth(today, -1)) },
    { preset: '12-months', label: '12 months', from: getMonthStart(-11), to: today },
  ];
}

/**
 * Returns the `{ preset, from, to }` that a link's parameters select: their days if those are a
 * valid range, or else their preset, or else this month.
 */
export function resolveRange({ preset, from, to }, today) {
  const ranges = listPresetRanges(today);
  if (isDay(from) && isDay(to) && from <= to) {
    const presetRange = ranges.find((range) => range.from === from && range.to === to);
    return presetRange ?? { preset: CUSTOM_RANGE, from, to };
  }
  const findRange = (name) => ranges.find((range) => range.preset === name);
  return findRange(preset) ?? findRange(DEFAULT_PRESET);
}

export function formatRange({ from, to }) {
  return from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;
}
