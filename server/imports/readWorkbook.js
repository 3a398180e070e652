import { RuleError } from '@qistwar/core/errors.js';
import { buildSheetRow } from '@qistwar/core/register/cells.js';
import {
  BYTES_PER_MB,
  createTooLargeError,
  createTooManyRowsError,
  MAX_SHEET_ROWS,
} from '@qistwar/core/register/limits.js';
import readXlsxFile from 'read-excel-file/node';
import { Parse as createZipParser } from 'unzipper-esm';

export const MAX_UNPACKED_MB = 64;

/**
 * read-excel-file unpacks into buffers, which the worker's heap limit does not cover. This pass
 * uses the same ZIP parser, and counts the real bytes as well because a declared size can be false.
 */
function validateUnpackedSize(buffer) {
  return new Promise((resolve, reject) => {
    const parser = createZipParser();
    let declaredBytes = 0;
    let unpackedBytes = 0;
    function checkSize(entry) {
      if (Math.max(declaredBytes, unpackedBytes) <= MAX_UNPACKED_MB * BYTES_PER_MB) return;
      entry.pause();
      reject(createTooLargeError(`This workbook unpacks to more than ${MAX_UNPACKED_MB} MB`));
    }
    parser.on('entry', (entry) => {
      entry.on('error', reject).on('data', (chunk) => {
        unpackedBytes += chunk.length;
        checkSize(entry);
      });
      declaredBytes += entry.vars.uncompressedSize;
      checkSize(entry);
    });
    parser.on('error', reject).on('close', resolve).end(buffer);
  });
}

function convertSheet({ sheet, data }) {
  const rows = [];
  for (let index = 0; index < data.length; index += 1) {
    const row = buildSheetRow(data[index], index + 1);
    if (row && rows.push(row) > MAX_SHEET_ROWS) throw createTooManyRowsError();
  }
  return { name: sheet, rows };
}

/** Returns every sheet of an .xlsx file as `{ name, rows }`. */
export async function readWorkbook(buffer) {
  try {
    await validateUnpackedSize(buffer);
    return (await readXlsxFile(buffer)).map(convertSheet);
  } catch (error) {
    if (error instanceof RuleError) throw error;
    const message =
      'This file is damaged, or is not an Excel workbook. Open it in Excel and save it again as .xlsx.';
    throw new RuleError('damaged_workbook', message);
  }
}
