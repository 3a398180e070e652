import { removeSeparators } from './digits.js';

/** Returns the 15 digits of a serial that has the form of an IMEI, or null. */
export function parseImei(serial) {
  const digits = removeSeparators(serial).replaceAll('/', '');
  return /^\d{15}$/.test(digits) ? digits : null;
}

/** Applies the Luhn check to a 15-digit IMEI. */
export function hasValidCheckDigit(imei) {
  let checksum = 0;
  for (const [index, digit] of [...imei].entries()) {
    const weighted = Number(digit) * (index % 2 === 1 ? 2 : 1);
    checksum += weighted > 9 ? weighted - 9 : weighted;
  }
  return checksum % 10 === 0;
}
