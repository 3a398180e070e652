import sumBy from 'lodash/sumBy.js';
import { formatDay } from '../days.js';
import { PAYMENT_METHOD_LABELS } from '../labels.js';
import { formatAmount, formatRupees } from '../money.js';
import { css, html, joinParts, renderUserText } from './html.js';
import { renderPage } from './page.js';
import { renderFields, renderFigures, renderSection, renderTable } from './parts.js';
import { listPersonFields } from './recordFields.js';

const ENTRY_LABELS = {
  sale: 'Purchase',
  advance: 'Advance',
  opening: 'Earlier payments, brought forward',
  payment: 'Payment',
  deleted_payment: 'Deleted payment',
  settled: 'Discount on settlement',
  written_off: 'Written off',
  repossessed: 'Product taken back',
  refund: 'Refund',
  cancelled: 'Sale cancelled',
};

const ENTRY_COLUMNS = [
  { label: 'Date' },
  { label: 'Details' },
  { label: 'Charged', isNumeric: true },
  { label: 'Credited', isNumeric: true },
  { label: 'Balance', isNumeric: true },
];

const OPEN_PLAN_COLUMNS = [
  { label: 'Product' },
  { label: 'Next due', isNumeric: true },
  { label: 'Balance', isNumeric: true },
];

const STATEMENT_STYLES = css`
  section {
    margin-top: 5mm;
  }
  .name {
    font-size: 1.3rem;
    font-weight: 600;
  }
  .entries td:first-child {
    width: 23mm;
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }
  .entries small {
    display: inline;
    margin-left: 1mm;
  }
  .reference {
    white-space: nowrap;
  }
  .numeric {
    width: 21mm;
  }
  /* Five columns do not fit a phone, so an entry's details take a line of their own. */
  @media screen and (max-width: 640px) {
    .entries tr {
      display: grid;
      grid-template-columns: repeat(4, 1fr);
      padding: 2mm 0;
      border-bottom: 1px solid var(--line);
    }
    .entries tr :is(th, td) {
      width: auto;
      padding: 0;
      border: 0;
      font-size: 0.92rem;
    }
    .entries td:nth-child(2) {
      grid-area: 1 / span 4;
    }
    .entries th:nth-child(2) {
      display: none;
    }
  }
`;

function listEntryCells(entry, hasSeveralPlans) {
  const namesProduct = hasSeveralPlans || entry.kind === 'sale';
  const details = joinParts([
    namesProduct && renderUserText(entry.productName),
    PAYMENT_METHOD_LABELS[entry.method],
    entry.reference && html`<span class="reference">${entry.reference}</span>`,
  ]);
  const credit = entry.credit > 0 && formatAmount(entry.credit);
  return [
    formatDay(entry.date),
    html`<strong>${ENTRY_LABELS[entry.kind]}</strong> <small>${details}</small>`,
    entry.charge > 0 && formatAmount(entry.charge),
    entry.deletedAmount ? html`<s class="muted">${formatAmount(entry.deletedAmount)}</s>` : credit,
    formatAmount(entry.balance),
  ];
}

function renderEntries({ entries, balance }, hasSeveralPlans) {
  if (entries.length === 0) return html`<p>Nothing has been bought on this account yet.</p>`;
  const totals = [sumBy(entries, 'charge'), sumBy(entries, 'credit'), balance].map(formatAmount);
  const table = renderTable({
    columns: ENTRY_COLUMNS,
    rows: entries.map((entry) => listEntryCells(entry, hasSeveralPlans)),
    totals: ['Total', null, ...totals],
  });
  return html`<div class="entries">${table}</div>`;
}

function renderOpenPlans(plans) {
  const rows = plans
    .filter((plan) => plan.balance > 0)
    .map((plan) => [
      renderUserText(plan.productName),
      html`${formatRupees(plan.nextDueAmount)} <small>on ${formatDay(plan.nextDueDate)}</small>`,
      formatRupees(plan.balance),
    ]);
  if (rows.length === 0) return null;
  return renderSection('Running plans', renderTable({ columns: OPEN_PLAN_COLUMNS, rows }));
}

/** Returns the result of buildStatement for `plans` on `date` as an A4 document in HTML text. */
export function renderStatement({ business, customer, plans, statement, date }) {
  const figures = renderFigures([
    { label: 'Purchases', value: formatRupees(statement.purchased) },
    { label: 'Paid', value: formatRupees(statement.paid) },
    statement.waived > 0 && { label: 'Adjustments', value: formatRupees(statement.waived) },
    { label: 'Balance', value: formatRupees(statement.balance), isTotal: true },
    { label: 'Of which overdue', value: formatRupees(statement.arrears) },
  ]);
  return renderPage({
    business,
    title: 'Statement of Account',
    details: [`Up to ${formatDay(date)}`],
    footerText: `Statement of ${customer.name}`,
    styles: STATEMENT_STYLES,
    body: html`
      <p class="name">${renderUserText(customer.name)}</p>
      ${renderFields(listPersonFields(customer))}
      <section>${figures}</section>
      ${renderOpenPlans(plans)}
      ${renderSection('Account history, in rupees', renderEntries(statement, plans.length > 1))}
    `,
  });
}
