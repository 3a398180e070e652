import { MAX_AMOUNT } from '@qistwar/core/money.js';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

// A value is JSON text, which can hold what JSON.stringify cannot write: 1e999 or deep nesting.

export const UNKNOWN_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const NESTING_DEPTH = 10_000;
const GENERATED_VALUE_COUNT = 20;

export const WRONG_TYPES = [
  ...['null', 'true', '0', '"text"', '[]', '[null]', '["1","2"]', '{}'],
  ...['{"toString":1}', '{"length":1e9}', '{"__proto__":{"role":"owner"}}'],
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
];

const NUMBERS = [
  ...['-0', '1e21', '1e999', '-1e999', '5e-324', '9'.repeat(400)],
  ...[-1, 0.5, 1, 31, 60, 200, 2 ** 15, MAX_AMOUNT, MAX_AMOUNT + 1, 2 ** 31, 2 ** 53].map(String),
];

const DATES = [
  ...['2027-02-29', '2027-13-01', '31/04/2027', '0000-00-00', '0000-01-01', '9999-12-31'],
  ...['1900-01-01', '2000-01-01', '2100-02-29', '2199-12-31', '1900-01', '2199-12', '2027-00'],
  ...['1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59-23:59', '2027-02-30T25:61:00Z', 'infinity'],
];

export const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\r\nb: c', '\u202e\u200b', '\uffff', '😀'.repeat(20)],
  ...['%_\\', '\'"<&>', '{$1}$&', 'constructor', '__proto__', 'NaN', '۰۱۲', 'x'.repeat(9000)],
  ...[UNKNOWN_ID, `${UNKNOWN_ID}\0`, `${UNKNOWN_ID}_99`, `${UNKNOWN_ID}_99999`],
  ...[`/api/files/${UNKNOWN_ID}`, 'data:image/\0'],
];

const FIXED_VALUES = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...[...DATES, ...TEXTS].map((text) => JSON.stringify(text)),
];

const generatedValue = fc.oneof(
  fc.json({ stringUnit: 'binary', maxDepth: 3 }),
  fc.string({ unit: 'binary' }).map((text) => JSON.stringify(text)),
  fc.date({ noInvalidDate: true }).map((date) => JSON.stringify(date)),
  fc.maxSafeInteger().map(String),
);

/** Returns up to `count` of `items`. */
export function sampleItems(random, items, count) {
  return sortBy(items, () => random.drawInteger(2 ** 32)).slice(0, count);
}

/** Returns the fixed values and some generated ones. */
export function generateValues(random) {
  const parameters = { seed: random.drawInteger(2 ** 31), numRuns: GENERATED_VALUE_COUNT };
  return uniq([...FIXED_VALUES, ...fc.sample(generatedValue, parameters)]);
}

/** Returns what a value looks like where only text can be sent, as in a query string. */
export function convertToText(value) {
  return value.startsWith('"') ? JSON.parse(value) : value;
}
