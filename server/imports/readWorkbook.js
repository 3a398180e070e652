import { setImmediate } from 'node:timers/promises';
import { RuleError } from '@qistwar/core/errors.js';
import readXlsxFile from 'read-excel-file/node';
import { cleanWorkbook } from './cleanWorkbook.js';
import { createRowCollector } from './createRowCollector.js';
import { inspectWorkbook } from './inspectWorkbook.js';

function convertSheet({ sheet, data }) {
  const { rows, addRow } = createRowCollector();
  for (const [index, values] of data.entries()) addRow(values, index + 1);
  return { name: sheet, rows };
}

/** Returns every sheet of an .xlsx file as `{ name, rows }`. */
export async function readWorkbook(buffer) {
  try {
    const { needsCleaning } = await inspectWorkbook(buffer);
    const sheets = await readXlsxFile(needsCleaning ? await cleanWorkbook(buffer) : buffer);
    // The library's streams hold the unpacked XML until the event loop turns.
    await setImmediate();
    return sheets.map(convertSheet);
  } catch (error) {
    if (error instanceof RuleError) throw error;
    const message =
      'This file is damaged, or is not an Excel workbook. Open it in Excel and save it again as .xlsx.';
    throw new RuleError('damaged_workbook', message);
  }
}
