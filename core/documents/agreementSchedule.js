import chunk from 'lodash/chunk.js';
import { formatDay } from '../days.js';
import { formatAmount, formatRupees } from '../money.js';
import { buildSchedule, getInstallmentTotal } from '../schedule.js';
import { html } from './html.js';
import { renderSection, renderTable } from './parts.js';

const TABLE_COUNT = 4;
const COLUMNS = [{ label: 'No.' }, { label: 'Due date' }, { label: 'Rs', isNumeric: true }];

export function renderScheduleSummary(plan) {
  if (getInstallmentTotal(plan) === 0) return html`<p>The whole price was paid in advance.</p>`;
  const openingNote =
    plan.openingAmount > 0 &&
    `Of these installments, ${formatRupees(plan.openingAmount)} is already paid.`;
  return html`<p>
    The installments start on <strong>${formatDay(plan.firstDueDate)}</strong> and follow the
    schedule at the end of this agreement. ${openingNote}
  </p>`;
}

export function renderSchedule(plan) {
  if (getInstallmentTotal(plan) === 0) return null;
  const rows = buildSchedule(plan).map(({ seq, dueDate, amount }) => [
    seq,
    formatDay(dueDate),
    formatAmount(amount),
  ]);
  const tables = chunk(rows, Math.ceil(rows.length / TABLE_COUNT)).map((tableRows) =>
    renderTable({ columns: COLUMNS, rows: tableRows }),
  );
  return renderSection('Schedule of installments', html`<div class="schedule">${tables}</div>`);
}
