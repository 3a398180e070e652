import maxBy from 'lodash/maxBy.js';
import { RuleError } from '../errors.js';
import { isBlankCell, shortenCell } from './cells.js';
import { correctColumns, listMissingColumns } from './fields.js';
import { findHeader, isHeaderRow } from './findHeader.js';
import { guessColumns } from './guessColumns.js';
import { matchHeading } from './matchHeading.js';

const SAMPLE_ROW_COUNT = 100;
const MIN_CELLS_IN_SAMPLE_ROW = 5;
const SHOWN_SAMPLE_COUNT = 3;
const MAX_SHOWN_HEADING_LENGTH = 100;

function buildColumns(headings, rows) {
  const sampleRows = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => cells)
    .filter((cells) => cells.filter(Boolean).length >= MIN_CELLS_IN_SAMPLE_ROW)
    .filter((cells) => !isHeaderRow(cells));
  const columns = headings.map((heading, index) => ({
    heading,
    samples: sampleRows.map((cells) => cells[index] ?? '').filter((cell) => !isBlankCell(cell)),
  }));
  const fields = guessColumns(columns);
  return columns.map(({ heading, samples }, index) => ({
    index,
    heading: shortenCell(heading, MAX_SHOWN_HEADING_LENGTH),
    field: fields[index],
    samples: samples.slice(0, SHOWN_SAMPLE_COUNT).map((sample) => shortenCell(sample)),
  }));
}

function findTable({ name, rows: sheetRows }) {
  const header = findHeader(sheetRows);
  if (!header) return null;
  const rows = sheetRows.slice(header.rowIndex + 1);
  return {
    sheet: name,
    headerRow: sheetRows[header.rowIndex].number,
    columns: buildColumns(header.headings, rows),
    rows,
  };
}

const isComplete = (table) => listMissingColumns(table.columns).length === 0;
const countAssignedColumns = (table) => table.columns.filter(({ field }) => field).length;

function chooseTable(tables, sheetName) {
  const table = sheetName
    ? tables.find(({ sheet }) => sheet === sheetName)
    : (tables.find(isComplete) ?? maxBy(tables, countAssignedColumns));
  if (table) return table;
  throw new RuleError(
    'no_header',
    `No row of headings was found${sheetName ? ` in a sheet called “${sheetName}”` : ''}. Put one above the accounts, with Name, Mobile, Date, Total, Advance, Months and Balance.`,
  );
}

/**
 * Finds the register in `sheets` (`{ name, rows }`) and assigns its columns, with the owner's
 * `options.sheet` and `options.columns` applied. Returns `{ sheet, sheets, headerRow, columns,
 * rows }`, where `sheets` names every sheet that has a header.
 */
export function readTable(sheets, options) {
  if (sheets.every(({ rows }) => rows.length === 0)) {
    throw new RuleError('empty_file', 'This file is empty.');
  }
  const tables = sheets.map(findTable).filter(Boolean);
  const table = chooseTable(tables, options.sheet);
  const corrections = options.columns ?? [];
  const unknownColumn = corrections.find(({ index }) => index >= table.columns.length);
  if (unknownColumn) {
    throw new RuleError('unknown_column', `This file has no column ${unknownColumn.index + 1}.`);
  }
  return {
    ...table,
    sheets: tables.map(({ sheet }) => sheet).filter(Boolean),
    columns: correctColumns(table.columns, corrections),
  };
}

/** Throws unless a header row further down repeats the table's own columns in the same order. */
export function validateRepeatedHeader({ number, cells }, columns) {
  const hasMoved = ({ index, heading }) => {
    const meanings = [heading, cells[index] ?? ''].map((text) => matchHeading(text)?.meaning);
    return meanings.every(Boolean) && meanings[0] !== meanings[1];
  };
  // Moving a column changes at least two; one difference is another wording or a stacked heading.
  if (columns.filter(hasMoved).length < 2) return;
  throw new RuleError(
    'second_table',
    `Row ${number} starts another table with its columns in a different order. Move that table to a sheet or file of its own.`,
  );
}
