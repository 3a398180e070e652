import Papa from 'papaparse';

/** Without it, Excel reads a CSV file in the system code page and garbles Urdu. */
export const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
// Papa's default pattern misses a formula that contains a line break or follows a space.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/**
 * Formats rows (arrays of values) as complete CSV lines. Text that a spreadsheet would run as a
 * formula gets a leading apostrophe, so pass negative amounts as numbers.
 */
export function formatCsvRows(rows) {
  if (rows.length === 0) return '';
  return Papa.unparse(rows, { escapeFormulae: FORMULA_START, newline: LINE_END }) + LINE_END;
}

export const buildCsvFile = (rows) => BYTE_ORDER_MARK + formatCsvRows(rows);
