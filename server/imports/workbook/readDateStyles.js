import { isDateFormat, TOKEN_DATETIME, TOKEN_DURATION, tokenize } from 'numfmt';
import { decodeAttributes, parseXml } from './parseXml.js';

// Inclusive. numfmt's own table omits 71 and 81, and has dates at ids that are not built in.
const BUILT_IN_DATE_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
];
// Language, numeral and calendar modifiers, for which numfmt rejects the whole format.
const UNSUPPORTED_MODIFIER = /\[(ENG|NatNum\d+|~\w+)\]/gi;

const isBuiltInDateId = (formatId) =>
  BUILT_IN_DATE_ID_RANGES.some(([minId, maxId]) => formatId >= minId && formatId <= maxId);

/** Seconds do not count: numfmt finds them in the unquoted currency of `Rs.0`. */
const isDateToken = ({ type, value }) =>
  (type === TOKEN_DATETIME || type === TOKEN_DURATION) && !/^s+$/i.test(value);

function isDateFormatCode(formatCode) {
  const format = formatCode.replace(UNSUPPORTED_MODIFIER, '');
  return isDateFormat(format) && tokenize(format).some(isDateToken);
}

/**
 * Returns whether each cell style is a date's, by its index. A date cell holds a number, and only the
 * number format of its style makes it a date.
 */
export async function readDateStyles(chunks) {
  const isDateByFormatId = new Map();
  const isDateByNamedStyleIndex = [];
  const isDateByStyleIndex = [];
  let currentList = [];

  function isDateStyle({ numFmtId, xfId: namedStyleIndex }) {
    if (numFmtId === undefined) return isDateByNamedStyleIndex[namedStyleIndex] ?? false;
    const formatId = Number(numFmtId);
    return isDateByFormatId.get(formatId) ?? isBuiltInDateId(formatId);
  }

  await parseXml(chunks, {
    onOpenTag(name, getAttributes) {
      if (name === 'cellStyleXfs') {
        currentList = isDateByNamedStyleIndex;
      } else if (name === 'cellXfs') {
        currentList = isDateByStyleIndex;
      } else if (name === 'numFmt') {
        const { numFmtId, formatCode = '' } = decodeAttributes(getAttributes());
        isDateByFormatId.set(Number(numFmtId), isDateFormatCode(formatCode));
      } else if (name === 'xf') {
        currentList.push(isDateStyle(getAttributes()));
      }
    },
  });
  return isDateByStyleIndex;
}
