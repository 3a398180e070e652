import { RuleError } from '../errors.js';
import { getCellsByField, isBlankCell, shortenCell } from './cells.js';
import { classifyRow } from './classifyRow.js';
import { DATE_FIELDS, listMissingColumns } from './fields.js';
import { createTooManyRowsError, MAX_ACCOUNT_ROWS } from './limits.js';
import { findSuspectedDateOrder } from './parseRegisterDay.js';
import { readEntry } from './readEntry.js';
import { validateRepeatedHeader } from './readTable.js';

const MAX_SKIPPED_TEXT_LENGTH = 100;

function separateRows({ rows, columns }, createList) {
  const accountRows = [];
  const skippedRows = createList();
  for (const row of rows) {
    const { cells } = row;
    const kind = classifyRow(cells, getCellsByField(cells, columns));
    if (kind === 'header') validateRepeatedHeader(row, columns);
    if (kind === 'account') {
      accountRows.push(row);
    } else {
      const text = shortenCell(cells.filter(Boolean).join(' · '), MAX_SKIPPED_TEXT_LENGTH);
      skippedRows.push({ row: row.number, message: text });
    }
  }
  if (accountRows.length > MAX_ACCOUNT_ROWS) throw createTooManyRowsError();
  return { accountRows, skippedRows };
}

function listDateCells(rows, columns) {
  const dateCells = columns
    .filter(({ field }) => DATE_FIELDS.includes(field))
    .flatMap(({ index }) => rows.map(({ cells }) => cells[index] ?? ''));
  return [...new Set(dateCells)];
}

function validateRowWidth(cells, columns) {
  if (cells.slice(columns.length).every(isBlankCell)) return;
  const message =
    'This row has more cells than there are headings. A comma may have split an address or an amount.';
  throw new RuleError('invalid_row', message);
}

/**
 * Reads the rows of a table from readTable. Returns `entries` (see readEntry, plus `row`),
 * `problems` and `skippedRows` (each `{ row, message }`), the `dateOrders` tried, the
 * `suspectedDateOrder`, and `questions`: the options whose answer changes how this file is read.
 * The three lists come from `createList()`, with which the server keeps them out of memory.
 */
export function readRegister(table, options, today, createList = () => []) {
  const { columns, headerRow } = table;
  const { accountRows, skippedRows } = separateRows(table, createList);
  const entries = createList();
  const problems = createList();
  const missingColumns = listMissingColumns(columns);
  if (missingColumns.length > 0) {
    problems.push({ row: headerRow, message: `No column holds ${missingColumns.join('; ')}.` });
    return { entries, problems, skippedRows: createList(), questions: [] };
  }

  const suspectedDateOrder = findSuspectedDateOrder(listDateCells(accountRows, columns));
  const dateOrders = options.dateOrder
    ? [options.dateOrder]
    : ['day_first', suspectedDateOrder].filter(Boolean);
  const questions = new Set(suspectedDateOrder ? ['dateOrder'] : []);
  const addQuestion = (optionName) => questions.add(optionName);
  const settings = { ...options, dateOrders, today };
  for (const { number, cells } of accountRows) {
    try {
      validateRowWidth(cells, columns);
      const entry = readEntry(getCellsByField(cells, columns), settings, addQuestion);
      entries.push({ row: number, ...entry });
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      problems.push({ row: number, message: error.message });
    }
  }
  return {
    entries,
    problems,
    skippedRows,
    questions: [...questions],
    dateOrders,
    suspectedDateOrder,
  };
}
