import { RuleError } from '@qistwar/core/errors.js';
import { readCsv } from './readCsv.js';

const SIGNATURE_BYTES = 4;
const ZIP_SIGNATURE = '504b0304';
// The container of both .xls files and password-protected .xlsx files.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Returns `[{ name, rows }]`. The format comes from the bytes, not from the file's name. */
export async function readSheets(bytes) {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const signature = buffer.toString('hex', 0, SIGNATURE_BYTES);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    const message =
      'This is an old Excel file (.xls), or it has a password. In Excel, choose Save As, then “Excel Workbook (.xlsx)”, without a password.';
    throw new RuleError('old_workbook', message);
  }
  if (signature !== ZIP_SIGNATURE) return readCsv(buffer);
  // Imported here, so that a CSV file does not hold the workbook libraries in memory.
  const { readWorkbook } = await import('./workbook/readWorkbook.js');
  return readWorkbook(buffer);
}
