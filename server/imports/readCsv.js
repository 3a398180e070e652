import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { RuleError } from '@qistwar/core/errors.js';
import { buildSheetRow } from '@qistwar/core/register/cells.js';
import { findHeader } from '@qistwar/core/register/findHeader.js';
import { BYTES_PER_MB, createTooLargeError } from '@qistwar/core/register/limits.js';
import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import { createRowCollector } from './createRowCollector.js';

const DELIMITERS = [',', ';', '\t', '|', '،'];
const DELIMITER_SAMPLE_LENGTH = 20_000;
const MAX_SAMPLE_COLUMNS = 100;
// Enough for the delimiter sample, at up to three bytes for each UTF-16 code unit.
const MIN_CHUNK_BYTES = 64 * 1024;
// Papa parses an unfinished row again with each chunk, which takes quadratic time in a long one.
const MAX_CHUNKS_PER_ROW = 32;
const MAX_LINE_MB = 1;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const BYTE_ORDER_MARKS = /^\ufeff+/;
// Excel obeys this first line and does not show it as a row.
const SEPARATOR_HINT = /^"?sep=."?\n/i;

function validateEncoding(buffer) {
  if (isUtf8(buffer)) return;
  const message =
    'This file is neither an .xlsx workbook nor UTF-8 text. In Excel, choose Save As, then “Excel Workbook” or “CSV UTF-8”.';
  throw new RuleError('not_utf8', message);
}

/** An unclosed quotation mark merges the rows after it, so none of them can be trusted. */
function createQuoteError(rowNumber) {
  const message = `Row ${rowNumber} has a quotation mark (") that is not closed properly. Remove it, or save the file as .xlsx.`;
  return new RuleError('unclosed_quote', message);
}

/** Returns the offset after the first line break at or after `offset`, or the buffer's length. */
function findLineEnd(buffer, offset) {
  for (let index = offset; index < buffer.length; index += 1) {
    const isLoneReturn = buffer[index] === CARRIAGE_RETURN && buffer[index + 1] !== LINE_FEED;
    if (buffer[index] === LINE_FEED || isLoneReturn) return index + 1;
    if (index - offset > MAX_LINE_MB * BYTES_PER_MB) {
      throw createTooLargeError(`This file has a line of more than ${MAX_LINE_MB} MB`);
    }
  }
  return buffer.length;
}

/** Yields the text in chunks that end at a line break, so that no character or CRLF is split. */
function* decodeChunks(buffer) {
  for (let start = 0; start < buffer.length;) {
    const end = findLineEnd(buffer, start + MIN_CHUNK_BYTES);
    const text = buffer.toString('utf8', start, end).replace(/\r\n?/g, '\n');
    yield start === 0 ? text.replace(BYTE_ORDER_MARKS, '').replace(SEPARATOR_HINT, '') : text;
    start = end;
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
export async function readCsv(buffer) {
  validateEncoding(buffer);
  const [firstChunk = ''] = decodeChunks(buffer);
  const { rows, addRow } = createRowCollector();
  let rowNumber = 0;
  let rowChunkCount = 0;

  function* readChunks() {
    for (const chunk of decodeChunks(buffer)) {
      rowChunkCount += 1;
      if (rowChunkCount > MAX_CHUNKS_PER_ROW) throw createQuoteError(rowNumber + 1);
      yield chunk;
    }
  }

  await new Promise((resolve, reject) => {
    Papa.parse(Readable.from(readChunks(), { highWaterMark: 1 }), {
      delimiter: findDelimiter(firstChunk),
      newline: '\n',
      // Fast mode splits a whole chunk into lines before the row limit can stop it.
      fastMode: false,
      step({ data, errors }) {
        rowNumber += 1;
        rowChunkCount = 0;
        if (errors.length > 0) throw createQuoteError(rowNumber);
        addRow(data, rowNumber);
      },
      complete: resolve,
      error: reject,
    });
  });
  return [{ name: null, rows }];
}
