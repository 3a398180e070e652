import { buildSheetRow } from '@qistwar/core/register/cells.js';
import {
  createTooManyRowsError,
  MAX_COLUMNS,
  MAX_SHEET_ROWS,
} from '@qistwar/core/register/limits.js';
import { FileBackedList } from './FileBackedList.js';

class FileBackedRow {
  #readCells;
  #index;

  constructor(number, readCells, index) {
    this.number = number;
    this.#readCells = readCells;
    this.#index = index;
  }

  get cells() {
    return this.#readCells(this.#index);
  }
}

/**
 * `addRow(values, number)` appends `{ number, cells }` to `rows`, unless all the values are blank.
 * `padRows(columnCount)` extends the shorter rows with empty cells.
 */
export function createRowCollector(maxRowCount = MAX_SHEET_ROWS) {
  const rows = [];
  const cellLists = new FileBackedList();
  let minColumnCount = 0;

  function readCells(index) {
    const cells = cellLists.get(index);
    while (cells.length < minColumnCount) cells.push('');
    return cells;
  }

  function addRow(values, number) {
    const row = buildSheetRow(values, number);
    if (!row) return;
    if (rows.length === maxRowCount) throw createTooManyRowsError();
    rows.push(new FileBackedRow(number, readCells, cellLists.length));
    cellLists.push(row.cells);
  }

  function padRows(columnCount) {
    minColumnCount = Math.min(columnCount, MAX_COLUMNS);
  }

  return { rows, addRow, padRows };
}
