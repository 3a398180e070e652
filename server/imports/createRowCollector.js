import { buildSheetRow } from '@qistwar/core/register/cells.js';
import { createTooManyRowsError, MAX_SHEET_ROWS } from '@qistwar/core/register/limits.js';
import { CompressedList } from './CompressedList.js';

class CompressedRow {
  #cellLists;
  #index;

  constructor(number, cellLists, index) {
    this.number = number;
    this.#cellLists = cellLists;
    this.#index = index;
  }

  get cells() {
    return this.#cellLists.get(this.#index);
  }
}

/** `addRow(values, number)` appends `{ number, cells }` to `rows`, unless all the values are blank. */
export function createRowCollector() {
  const rows = [];
  const cellLists = new CompressedList();

  function addRow(values, number) {
    const row = buildSheetRow(values, number);
    if (!row) return;
    if (rows.length === MAX_SHEET_ROWS) throw createTooManyRowsError();
    rows.push(new CompressedRow(number, cellLists, cellLists.length));
    cellLists.push(row.cells);
  }

  return { rows, addRow };
}
