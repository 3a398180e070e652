import { removeSeparators } from './digits.js';

/** Returns the 13 digits of a typed CNIC, or null. A CNIC has no check digit. */
export function parseCnic(text) {
  const digits = removeSeparators(text);
  return /^\d{13}$/.test(digits) ? digits : null;
}

/** Formats 13 digits as `12345-1234567-1`. An unknown (null) CNIC gives empty text. */
export function formatCnic(cnic) {
  return cnic ? `${cnic.slice(0, 5)}-${cnic.slice(5, 12)}-${cnic.slice(12)}` : '';
}
