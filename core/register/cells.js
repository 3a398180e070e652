import truncate from 'lodash/truncate.js';
import { createTooLargeError, MAX_COLUMNS } from './limits.js';

const MAX_EXCERPT_LENGTH = 40;
const PLACEHOLDER = /^([-–—_.*?\u200b-\u200f]|-{2,}|x+|n\/?a|n\.a\.?|none|null|nahi|نہیں|ندارد)?$/i;
// Spreadsheets, and our own problem-rows file, mark a cell as text with a leading apostrophe.
const TEXT_MARKER = /^'(?=[-=+@\d])/;
// Exporters write ="0300…" to keep a leading zero.
const TEXT_FORMULA = /^="([^"]*)"$/;
export const SPREADSHEET_ERROR = /^#(#+|[a-z/0]+[!?]|n\/a)$/i;

/** True for an empty cell and for marks such as `-` and `N/A`. */
export const isBlankCell = (cell) => PLACEHOLDER.test(cell);

export const shortenCell = (cell, length = MAX_EXCERPT_LENGTH) =>
  truncate(cell, { length, omission: '…' });

function convertToText(value) {
  // A workbook's dates have no zone and arrive as UTC. toJSON gives null for an invalid one.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#####';
  return String(value ?? '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim()
    .replace(TEXT_MARKER, '')
    .replace(TEXT_FORMULA, '$1');
}

/** Returns `{ number, cells }` with every value as trimmed text, or null for a blank row. */
export function buildSheetRow(values, number) {
  const cells = values.map(convertToText);
  if (cells.every(isBlankCell)) return null;
  if (!cells.slice(MAX_COLUMNS).every(isBlankCell)) {
    throw createTooLargeError(`Row ${number} of this file has more than ${MAX_COLUMNS} columns`);
  }
  return { number, cells: cells.slice(0, MAX_COLUMNS) };
}

/** Returns a row's non-blank cells by the field of their column. */
export function getCellsByField(cells, columns) {
  const cellsByField = {};
  for (const { index, field } of columns) {
    if (field && !isBlankCell(cells[index] ?? '')) cellsByField[field] = cells[index];
  }
  return cellsByField;
}
