import { RuleError } from '@qistwar/core/errors.js';
import {
  BYTES_PER_MB,
  createTooLargeError,
  createTooManyRowsError,
  MAX_SHEET_ROWS,
} from '@qistwar/core/register/limits.js';
import { Parse as createZipParser } from 'unzipper-esm';

const MAX_UNPACKED_MB = 64;
// read-excel-file allocates every cell from A1 to the last filled row and column.
const MAX_GRID_CELLS = 5_000_000;
const MAX_EXCEL_ROW_NUMBER = 1_048_576;
// Excel allows 32,767 characters in a cell.
const MAX_TEXT_BYTES = 256 * 1024;
const MAX_CARRIED_LENGTH = 16 * 1024;
const LETTER_COUNT = 26;
const CELL_VALUE = /<v>[^<]|<is>/;
const DISTANT_ROW_OR_ERROR_CELL = /<row r="\d{6}| t="e"/;
const CELL_ADDRESS = /\sr="([A-Z]+)(\d+)"/;

const parseColumnLetters = (letters) =>
  [...letters].reduce((number, letter) => number * LETTER_COUNT + parseInt(letter, 36) - 9, 0);

function createDistantCellError(address) {
  const message = `Cell ${address} of this workbook is filled, far from the other cells. Delete it and save the file again.`;
  return new RuleError('too_large', message);
}

/** Widens `grid` to the last filled cell of a row's XML. Throws if the grid gets too large. */
function extendGrid(grid, rowXml) {
  const cellXml = rowXml.slice(rowXml.lastIndexOf('<c ', rowXml.lastIndexOf('</c>')));
  const [, letters = 'A', rowNumber = 1] = CELL_ADDRESS.exec(cellXml) ?? [];
  const columnNumber = parseColumnLetters(letters);
  if (columnNumber > grid.columnCount) {
    Object.assign(grid, { columnCount: columnNumber, widestAddress: letters + rowNumber });
  }
  if (rowNumber > MAX_EXCEL_ROW_NUMBER || rowNumber * grid.columnCount > MAX_GRID_CELLS) {
    throw createDistantCellError(
      rowNumber > MAX_SHEET_ROWS ? letters + rowNumber : grid.widestAddress,
    );
  }
}

function validateUnpackedSize(byteCount) {
  if (byteCount > MAX_UNPACKED_MB * BYTES_PER_MB) {
    throw createTooLargeError(`This workbook unpacks to more than ${MAX_UNPACKED_MB} MB`);
  }
}

async function measureEntry(entry, totals) {
  totals.declaredBytes += entry.vars.uncompressedSize;
  validateUnpackedSize(totals.declaredBytes);
  const grid = { columnCount: 0 };
  let unfinishedRow = '';
  let textByteCount = 0;
  for await (const chunk of entry) {
    totals.unpackedBytes += chunk.length;
    validateUnpackedSize(totals.unpackedBytes);
    if (!entry.path.endsWith('.xml')) continue;
    textByteCount = chunk.includes('<') ? 0 : textByteCount + chunk.length;
    if (textByteCount > MAX_TEXT_BYTES)
      throw new Error(`Text node exceeds ${MAX_TEXT_BYTES} bytes`);

    const xml = unfinishedRow + chunk.toString('latin1');
    totals.needsCleaning ||= DISTANT_ROW_OR_ERROR_CELL.test(xml);
    const rows = xml.split('</row>');
    unfinishedRow = rows.pop().slice(-MAX_CARRIED_LENGTH);
    const filledRows = rows.filter((rowXml) => CELL_VALUE.test(rowXml));
    totals.rowCount += filledRows.length;
    if (totals.rowCount > MAX_SHEET_ROWS) throw createTooManyRowsError();
    for (const rowXml of filledRows) extendGrid(grid, rowXml);
  }
}

/**
 * Rejects an oversized workbook before read-excel-file unpacks it into buffers, which the process's
 * heap limit does not cover. This pass streams through the same ZIP parser, and counts the real
 * bytes as well because a declared size can be false. It recognizes the XML that spreadsheets
 * write; any other is bounded by the process's heap limit and read timeout.
 *
 * Resolves with `{ needsCleaning }`: whether the workbook must go through cleanWorkbook.
 */
export function inspectWorkbook(buffer) {
  return new Promise((resolve, reject) => {
    const totals = { declaredBytes: 0, unpackedBytes: 0, rowCount: 0, needsCleaning: false };
    const measurements = [];
    createZipParser()
      .on('entry', (entry) => {
        measurements.push(measureEntry(entry.on('error', reject), totals).catch(reject));
      })
      .on('error', reject)
      .on('close', () => Promise.all(measurements).then(() => resolve(totals)))
      .end(buffer);
  });
}
