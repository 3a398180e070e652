import { RuleError } from '@qistwar/core/errors.js';
import { buildSheetRow } from '@qistwar/core/register/cells.js';
import { findHeader } from '@qistwar/core/register/findHeader.js';
import { createTooManyRowsError, MAX_SHEET_ROWS } from '@qistwar/core/register/limits.js';
import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|', '،'];
const DELIMITER_SAMPLE_LENGTH = 20_000;
const MAX_SAMPLE_COLUMNS = 100;
// Excel obeys this first line and does not show it as a row.
const SEPARATOR_HINT = /^"?sep=."?\n/i;

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const message =
      'This file is neither an .xlsx workbook nor UTF-8 text. In Excel, choose Save As, then “Excel Workbook” or “CSV UTF-8”.';
    throw new RuleError('not_utf8', message);
  }
}

/** Papa's own guess is misled by title rows and by commas in amounts; the header is not. */
function findDelimiter(text) {
  return maxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse(text.slice(0, DELIMITER_SAMPLE_LENGTH), { delimiter });
    const rows = data.map((values) => buildSheetRow(values.slice(0, MAX_SAMPLE_COLUMNS)));
    return findHeader(rows.filter(Boolean))?.knownCount ?? -1;
  });
}

/** Returns the file as one unnamed sheet. Rows are numbered as a spreadsheet shows them. */
export function readCsv(bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').replace(SEPARATOR_HINT, '');
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter: findDelimiter(text),
    newline: '\n',
    // Fast mode splits the whole text into lines before the row limit can stop it.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        // An unclosed quotation mark merges the rows after it, so none of them can be trusted.
        const message = `Row ${rowNumber} has a quotation mark (") that is not closed properly. Remove it, or save the file as .xlsx.`;
        throw new RuleError('unclosed_quote', message);
      }
      const row = buildSheetRow(data, rowNumber);
      if (row && rows.push(row) > MAX_SHEET_ROWS) throw createTooManyRowsError();
    },
  });
  return [{ name: null, rows }];
}
