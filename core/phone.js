import { removeSeparators } from './digits.js';

const MOBILE_PATTERN = /^(?:(?:\+|00)?92)?0?(3\d{9})$/;
// A landline needs its 0 or country code: without one, its area code cannot be told apart.
const LANDLINE_PATTERN = /^(?:(?:\+|00)?920?|0)([24-9]\d{8,9})$/;
// A mobile prefix, the area code of a large city, of Gilgit-Baltistan or Azad Kashmir, or of a town.
const DIALLING_CODE_PATTERN =
  /^0(3\d\d|2[125]|4[0-246-9]|5[1-35-7]|6[1-8]|7[14]|8[16]|91|58\d\d|\d{3})/;

function parseWithPattern(pattern, text) {
  const match = pattern.exec(removeSeparators(text).replace(/[().]/g, ''));
  return match ? `+92${match[1]}` : null;
}

/** Returns a typed mobile number as `+923XXXXXXXXX`, or null. */
export function parseMobile(text) {
  return parseWithPattern(MOBILE_PATTERN, text);
}

/** Returns a typed mobile or landline number in E.164 form, or null. */
export function parsePhone(text) {
  return parseMobile(text) ?? parseWithPattern(LANDLINE_PATTERN, text);
}

/** Formats a stored number as it is dialled in Pakistan: `0300-1234567`, `042-35761234`. */
export function formatPhone(phone) {
  return phone ? phone.replace(/^\+92/, '0').replace(DIALLING_CODE_PATTERN, '$&-') : '';
}
