import { formatCnic } from '../cnic.js';
import { formatPhone, parseMobile } from '../phone.js';
import { DATE_FIELDS, FIELD_LABELS, UNUSED_COLUMN_LABEL } from './fields.js';
import { formatDayWithMonthName } from './parseRegisterDay.js';
import { readCell } from './readCell.js';

const NOTE_HEADINGS = ['Problem to mend', 'Row in the register'];
// After a guarantor's name, these bare labels would be read as the guarantor's.
const SHARED_PERSON_FIELDS = ['fatherName', 'cnic', 'mobile', 'address'];

export const TEMPLATE_HEADINGS = [
  'khataNumber',
  'name',
  'fatherName',
  'cnic',
  'mobile',
  'address',
  'area',
  'agentName',
  'productName',
  'category',
  'serial',
  'saleDate',
  'firstDueDate',
  'cashPrice',
  'totalPayable',
  'advance',
  'months',
  'installmentAmount',
  'balance',
  'guarantor1Name',
  'guarantor1Cnic',
  'guarantor1Mobile',
].map((field) => FIELD_LABELS[field]);

/** Names a column so that the next import reads it as this one did, corrections included. */
function buildHeading({ field, heading }) {
  if (SHARED_PERSON_FIELDS.includes(field)) return `${FIELD_LABELS[field]} of customer`;
  if (field) return FIELD_LABELS[field];
  const isMarked = heading === '' || heading.startsWith(UNUSED_COLUMN_LABEL);
  return isMarked ? heading : `${UNUSED_COLUMN_LABEL}: ${heading}`;
}

/** Rewrites what a spreadsheet would damage on opening a CSV file: long numbers and dates. */
function protectCell(cell, field, dateOrders) {
  if (DATE_FIELDS.includes(field)) {
    const { value } = readCell(field, cell, dateOrders);
    return value ? formatDayWithMonthName(value) : cell;
  }
  if (!/^\+?\d+$/.test(cell)) return cell;
  if (/mobile|phone/i.test(field)) return formatPhone(parseMobile(cell)) || cell;
  if (/cnic/i.test(field) && cell.length === 13) return formatCnic(cell);
  return field === 'serial' ? cell.replace(/^(\d{8})(\d{4,})$/, '$1 $2') : cell;
}

/** Yields the heading row and the rows of `table` that have a problem, each with its message. */
export function* iterateProblemRows(table, sortedProblems, dateOrders) {
  // A file that was corrected once already has the note columns.
  const isKept = (_, index) => !NOTE_HEADINGS.includes(table.columns[index]?.heading);
  yield [...NOTE_HEADINGS, ...table.columns.map(buildHeading).filter(isKept)];
  const rowByNumber = new Map(table.rows.map((row) => [row.number, row]));
  for (const { row: rowNumber, message } of sortedProblems) {
    // A missing column is a problem of the header, which is not among the rows.
    if (!rowByNumber.has(rowNumber)) continue;
    const cells = rowByNumber
      .get(rowNumber)
      .cells.map((cell, index) => protectCell(cell, table.columns[index]?.field ?? '', dateOrders));
    yield [message, rowNumber, ...cells.filter(isKept)];
  }
}
