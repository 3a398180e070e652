import { DAY_MS } from '../../durations.js';

// The serial of 1 January 1970 in each of Excel's two date systems.
const UNIX_EPOCH_SERIAL_1900 = 25_569;
const UNIX_EPOCH_SERIAL_1904 = 24_107;

function getSharedString(text, { sharedStrings }) {
  const index = Number(text);
  if (index >= 0 && index < sharedStrings.length) return sharedStrings.get(index);
  throw new Error(`Shared string ${text} is missing`);
}

function parseNumberOrDate(text, styleIndex, { isDateByStyleIndex, uses1904Dates }) {
  const number = Number(text);
  if (Number.isNaN(number)) throw new Error(`Number cell holds "${text}"`);
  if (!isDateByStyleIndex[styleIndex]) return number;
  const epochSerial = uses1904Dates ? UNIX_EPOCH_SERIAL_1904 : UNIX_EPOCH_SERIAL_1900;
  return new Date(Math.floor((number - epochSerial) * DAY_MS));
}

/** Returns the string, number, boolean or Date of a `c` element with this text and attributes. */
export function parseCellValue(text, { t: type = 'n', s: styleIndex }, workbook) {
  if (text.trim() === '') return '';
  switch (type) {
    case 'n':
      return parseNumberOrDate(text, styleIndex, workbook);
    case 's':
      return getSharedString(text, workbook).trim();
    case 'b':
      return text === '1';
    // ISO 8601 text. Date would read its time of day in the server's zone.
    case 'd':
      return new Date(text.slice(0, 'yyyy-MM-dd'.length));
    // An inline string, the result of a formula, or an error such as #REF!.
    default:
      return text.trim();
  }
}
