// Excel drops a leading zero, rounds an IMEI to 3.57E+14, and reads 12E3 and 12/3 as values.
const CONVERTED_BY_EXCEL = /^(0\d+|\d{12,}|\d+e[+-]?\d+|\d+\.\d*0|\d{1,4}([/:-]\d{1,4}){1,2})$/i;

/** For khata numbers, serials and references: an apostrophe keeps Excel from converting them. */
export const formatIdentifierCell = (text) => (CONVERTED_BY_EXCEL.test(text) ? `'${text}` : text);

export const formatFlagCell = (flag) => (flag ? 'Yes' : 'No');

export const createLabelFormatter = (labels) => (value) => labels[value];
