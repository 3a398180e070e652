import { formatCnic, parseCnic } from '@qistwar/core/cnic.js';
import { normalizeDigits } from '@qistwar/core/digits.js';
import { formatAmount } from '@qistwar/core/money.js';
import { formatPhone, parseMobile } from '@qistwar/core/phone.js';
import mapValues from 'lodash/mapValues.js';

const FORMATTERS = {
  cnic: formatCnic,
  mobile: formatPhone,
  altPhone: formatPhone,
  monthlyIncome: formatAmount,
};

/** Returns the text that a form shows for each of the schema `entries` of a stored `person`. */
export function convertPersonToValues(entries, person) {
  return mapValues(entries, (_field, name) => {
    const value = person[name] ?? null;
    return value === null ? '' : (FORMATTERS[name] ?? String)(value);
  });
}

/** Returns the profile field that a search term is a whole value of, to prefill a new person. */
export function inferProfileFromSearch(searchTerm) {
  const mobile = parseMobile(searchTerm);
  if (mobile) return { mobile };
  const cnic = parseCnic(searchTerm);
  if (cnic) return { cnic };
  return /\d/.test(normalizeDigits(searchTerm)) ? {} : { name: searchTerm };
}
