import { formatDay } from '../days.js';
import { html, joinParts, renderUserText } from '../documents/html.js';
import { renderPage } from '../documents/page.js';
import {
  renderFigures,
  renderSection,
  renderSignatureLines,
  renderTable,
} from '../documents/parts.js';
import { formatRupees } from '../money.js';
import { listSheetRows, listSheetTotals } from './daySheet.js';
import { describeCashEntry } from './entries.js';

const AMOUNT_COLUMN = { label: 'Amount', isNumeric: true };

function buildFigureRow({ label, amount, isTotal }) {
  return [label, formatRupees(amount)].map((cell) =>
    isTotal ? html`<strong>${cell}</strong>` : cell,
  );
}

function buildEntryRow(entry) {
  const details = joinParts([
    ...describeCashEntry(entry),
    renderUserText(entry.reference),
    entry.awaitsVerification && 'Not yet seen in the account',
  ]);
  return [
    html`${renderUserText(entry.customerName)}<small>${details}</small>`,
    formatRupees(entry.amount),
  ];
}

function renderMember(member) {
  return renderSection(renderUserText(member.name), [
    renderTable({
      columns: [{ label: 'The day' }, AMOUNT_COLUMN],
      rows: listSheetRows(member).map(buildFigureRow),
    }),
    member.flaggedEntries.length > 0 &&
      renderTable({
        columns: [{ label: 'To check (included above)' }, AMOUNT_COLUMN],
        rows: member.flaggedEntries.map(buildEntryRow),
      }),
  ]);
}

/** Returns the printable form of a GET /day-sheet response. */
export function renderDaySheet({ business, sheet }) {
  const totals = listSheetTotals(sheet.members).map((total) => ({
    ...total,
    value: formatRupees(total.amount),
  }));
  return renderPage({
    business,
    title: 'Day sheet',
    details: [formatDay(sheet.date)],
    footerText: `Day sheet ${formatDay(sheet.date)}`,
    body: [
      html`<section>
        ${renderFigures(totals)}
        ${sheet.isTruncated && html`<p>The totals are complete, but not every line to check fits this sheet.</p>`}
      </section>`,
      sheet.members.map(renderMember),
      renderSignatureLines(['Counted by', 'Owner']),
    ],
  });
}
