import { normalizeDigits } from './digits.js';

export const MAX_AMOUNT = 500_000_000;

const CURRENCY_PREFIX = /^(rs\.?|pkr|₨\.?|روپے)\s*/i;
const CURRENCY_SUFFIX = /(rs\.?|pkr|rupees|روپے)$/i;
const CLOSING_MARK = /\/[-=]?$/;
// Accepts Western (150,000) and South Asian (1,50,000) grouping. `150,50` and `15.000` do not
// match, because each reads as two different amounts.
const WHOLE_RUPEES = /^(\d{1,15}|[1-9]\d{0,2}(?:,\d{2,3}){0,3},\d{3})(?:\.0{1,2})?$/;

/** Returns the whole rupees in a number or in typed text, or null if it holds no such amount. */
export function parseAmount(value) {
  const text = normalizeDigits(String(value))
    .trim()
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '')
    .trim()
    .replace(CLOSING_MARK, '')
    .trim()
    .replace(/[\s\u060c\u066c]/g, ',')
    .replace('\u066b', '.');
  const match = WHOLE_RUPEES.exec(text);
  return match ? Number(match[1].replaceAll(',', '')) : null;
}

/** Formats 125000 as `125,000`. */
export function formatAmount(amount) {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats 125000 as `Rs 125,000`. */
export function formatRupees(amount) {
  return `${amount < 0 ? '-' : ''}Rs ${formatAmount(Math.abs(amount))}`;
}

/** Divides two non-negative integers and rounds halves up, with no floating-point error. */
export function divideRoundingHalfUp(dividend, divisor) {
  const remainder = dividend % divisor;
  const quotient = (dividend - remainder) / divisor;
  return remainder * 2 >= divisor ? quotient + 1 : quotient;
}
