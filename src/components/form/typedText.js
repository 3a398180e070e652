import { normalizeDigits, removeSeparators } from '@qistwar/core/digits.js';
import { formatAmount, parseAmount } from '@qistwar/core/money.js';
import { formatPhone, parsePhone } from '@qistwar/core/phone.js';

// These functions only move separators. Any other text is returned as typed, for the schema to
// accept or refuse: dropping the dot of `150.50` would turn it into 15,050.

/** Groups the digits of an amount on each keystroke. */
export function formatTypedAmount(text, previousText = text) {
  const normalized = normalizeDigits(text);
  if (!/^[\d,]*$/.test(normalized)) return normalized;

  // `150,50` may hold a decimal comma, unless it is `150,500` after a Backspace.
  const isBackspace = text.length === previousText.length - 1;
  if (/,\d{1,2}$/.test(normalized) && !isBackspace) return normalized;

  // A leading zero stays ungrouped while the user replaces the digit before it.
  const digits = normalized.replaceAll(',', '');
  return digits.startsWith('0') ? digits : formatAmount(digits);
}

/** Inserts the dashes of a CNIC on each keystroke. */
export function formatTypedCnic(text) {
  const digits = removeSeparators(text);
  if (!/^\d*$/.test(digits)) return text;
  return [digits.slice(0, 5), digits.slice(5, 12), digits.slice(12)].filter(Boolean).join('-');
}

/** Inserts the slashes of dd/MM/yyyy on each keystroke. */
export function formatTypedDay(text) {
  return normalizeDigits(text)
    .replace(/^(\d{2})(\d+)$/, '$1/$2')
    .replace(/^(\d{1,2}\/\d{2})(\d+)$/, '$1/$2');
}

/** Rewrites a valid amount, such as `Rs. 15,000/-`, as `15,000`. */
export function normalizeAmountText(text) {
  const amount = parseAmount(text);
  return amount === null ? text : formatAmount(amount);
}

/** Rewrites a valid number, such as `+92 300 1234567`, as `0300-1234567`. */
export function normalizePhoneText(text) {
  return formatPhone(parsePhone(text)) || text;
}
