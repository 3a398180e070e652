import chunk from 'lodash/chunk.js';
import { formatDay } from '../days.js';
import { formatAmount, formatRupees } from '../money.js';
import { buildSchedule, getInstallmentTotal } from '../schedule.js';
import { html } from './html.js';
import { renderSection, renderTable } from './parts.js';

// Three tables side by side hold the longest schedule, 60 months, on the first page.
const TABLE_COUNT = 3;
const COLUMNS = [
  { label: 'No.' },
  { label: 'Due date' },
  { label: 'Amount (Rs)', isNumeric: true },
];

export function renderSchedule(plan) {
  if (getInstallmentTotal(plan) === 0) {
    return renderSection('Installments', html`<p>None. The whole price was paid in advance.</p>`);
  }
  const rows = buildSchedule(plan).map(({ seq, dueDate, amount }) => [
    seq,
    formatDay(dueDate),
    formatAmount(amount),
  ]);
  const tables = chunk(rows, Math.ceil(rows.length / TABLE_COUNT)).map((tableRows) =>
    renderTable({ columns: COLUMNS, rows: tableRows }),
  );
  const openingNote =
    plan.openingAmount > 0 &&
    html`<p class="opening-note">
      Of these installments, ${formatRupees(plan.openingAmount)} is already paid.
    </p>`;
  return renderSection(
    'Installments',
    html`<div class="schedule">${tables}</div>
      ${openingNote}`,
  );
}
