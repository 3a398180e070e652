import { RuleError } from '@qistwar/core/errors.js';
import { MAX_SHEET_ROWS } from '@qistwar/core/register/limits.js';
import { openPackage } from './openPackage.js';
import { readSheetRows } from './readSheetRows.js';
import { readWorkbookParts } from './readWorkbookParts.js';

async function readWorksheets(buffer) {
  const { hasPart, readPart } = await openPackage(buffer);
  const workbook = await readWorkbookParts({ hasPart, readPart });
  const sheets = [];
  let remainingRowCount = MAX_SHEET_ROWS;
  for (const { name, path } of workbook.sheets) {
    const rows = await readSheetRows(readPart(path), workbook, remainingRowCount);
    remainingRowCount -= rows.length;
    sheets.push({ name, rows });
  }
  return sheets;
}

/** Returns every sheet of an .xlsx file as `{ name, rows }`, without holding its XML in memory. */
export async function readWorkbook(buffer) {
  try {
    return await readWorksheets(buffer);
  } catch (error) {
    // A failed system call, such as a write to a full disk, is no fault of the workbook.
    if (error.code === 'too_large' || error.syscall) throw error;
    const message =
      'This file is damaged, or is not an Excel workbook. Open it in Excel and save it again as .xlsx.';
    throw new RuleError('damaged_workbook', message);
  }
}
