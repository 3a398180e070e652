import { RuleError } from '@qistwar/core/errors.js';
import { MAX_SHEET_ROWS } from '@qistwar/core/register/limits.js';
import { createRowCollector } from '../createRowCollector.js';
import { parseCellValue } from './parseCellValue.js';
import { parseXml } from './parseXml.js';

// Every row is padded to the last filled column, so the work grows with the whole grid.
const MAX_GRID_CELLS = 5_000_000;
const MAX_EXCEL_ROW_NUMBER = 1_048_576;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns 1 for A7, and 27 for AA7. */
function parseColumnNumber(address) {
  let columnNumber = 0;
  for (const character of address) {
    const letterIndex = LETTERS.indexOf(character);
    if (letterIndex === -1) break;
    columnNumber = columnNumber * LETTERS.length + letterIndex + 1;
  }
  return columnNumber;
}

const parseRowNumber = (address) => Number(address.replace(/^[A-Z]+/, ''));

/** A row or cell without an address follows the one before it. */
function resolvePosition(address, parseAddress, previousNumber) {
  const number = address ? parseAddress(address) : previousNumber + 1;
  if (number > previousNumber) return number;
  throw new Error(`Address ${address} is out of order`);
}

function createDistantCellError(address) {
  const message = `Cell ${address} of this workbook is filled, far from the other cells. Delete it and save the file again.`;
  return new RuleError('too_large', message);
}

/** Returns the non-blank rows of a worksheet's XML. `workbook` comes from readWorkbookParts. */
export async function readSheetRows(chunks, workbook, maxRowCount) {
  const { rows, addRow, padRows } = createRowCollector(maxRowCount);
  let rightmostCell = { columnNumber: 0 };
  let rowNumber = 0;
  let columnNumber = 0;
  let hasRowAddress;
  let cellAttributes;
  let values;

  function addCell(value) {
    const address = cellAttributes.r ?? `R${rowNumber}C${columnNumber}`;
    if (columnNumber > rightmostCell.columnNumber) rightmostCell = { columnNumber, address };
    const gridCellCount = rowNumber * rightmostCell.columnNumber;
    if (rowNumber > MAX_EXCEL_ROW_NUMBER || gridCellCount > MAX_GRID_CELLS) {
      throw createDistantCellError(rowNumber > MAX_SHEET_ROWS ? address : rightmostCell.address);
    }
    while (values.length < columnNumber - 1) values.push('');
    values.push(value);
  }

  await parseXml(chunks, {
    onOpenTag(name, getAttributes) {
      if (name === 'row') {
        rowNumber = resolvePosition(getAttributes().r, Number, rowNumber);
        hasRowAddress = Boolean(getAttributes().r);
        columnNumber = 0;
        values = [];
      } else if (name === 'c') {
        cellAttributes = getAttributes();
        if (!hasRowAddress) {
          rowNumber = resolvePosition(cellAttributes.r, parseRowNumber, rowNumber - 1);
        }
        columnNumber = resolvePosition(cellAttributes.r, parseColumnNumber, columnNumber);
      }
    },
    onCloseTag(name, takeText) {
      if (name === 'row') {
        addRow(values, rowNumber);
      } else if (name === 'c') {
        const value = parseCellValue(takeText(), cellAttributes, workbook);
        if (value !== '') addCell(value);
      }
    },
  });
  // A column of notes may have no heading, and must not look like a row shifted by a comma.
  padRows(rightmostCell.columnNumber);
  return rows;
}
