import sumBy from 'lodash/sumBy.js';
import { formatDay } from '../days.js';
import { css, html, joinParts, renderUserText } from '../documents/html.js';
import { renderPage } from '../documents/page.js';
import {
  renderFigures,
  renderSection,
  renderSignatureLines,
  renderTable,
} from '../documents/parts.js';
import { formatCount } from '../labels.js';
import { formatRupees } from '../money.js';
import { formatPhone } from '../phone.js';
import { PROMISE_STATUS_LABELS } from './promises.js';
import { groupRoundItems } from './round.js';
import { VISIT_OUTCOME_LABELS } from './visits.js';

const COLUMNS = [
  { label: 'Customer' },
  { label: 'Status' },
  { label: 'To collect', isNumeric: true },
  { label: 'Collected', isNumeric: true },
];

// Fixed widths line the areas' tables up, and leave the last column room for handwriting.
const STYLES = css`
  table {
    table-layout: fixed;
  }
  td {
    overflow-wrap: anywhere;
  }
  th:first-child {
    width: 40%;
  }
  th.numeric {
    width: 18%;
  }
  td:last-child {
    border-left: 0.5pt solid var(--line);
  }
  @media screen and (max-width: 640px) {
    table {
      zoom: 0.8;
    }
    th:first-child {
      width: 36%;
    }
    th.numeric {
      width: 21%;
    }
    .numeric {
      white-space: normal;
    }
  }
`;

const getRemainingAmount = (item) => (item.isDone ? 0 : item.amountToCollect);
const formatUnlessZero = (amount) => amount > 0 && formatRupees(amount);

function describeStatus({ isDone, paidToday, lastVisit, oldestUnpaid }) {
  if (isDone) return paidToday > 0 ? 'Collected' : VISIT_OUTCOME_LABELS[lastVisit.outcome];
  const { daysLate, dueDate } = oldestUnpaid;
  return daysLate > 0 ? `${formatCount(daysLate, 'day')} late` : `Due ${formatDay(dueDate)}`;
}

function describeUnpaidPromise(promise) {
  if (!promise?.remainingAmount) return null;
  const { status, promisedAmount, promisedDate } = promise;
  return `${PROMISE_STATUS_LABELS[status]}: ${formatRupees(promisedAmount)} by ${formatDay(promisedDate)}`;
}

function buildRow(item) {
  const { name, mobile, altPhone, address, area } = item.customer;
  const phones = joinParts([formatPhone(mobile), formatPhone(altPhone)]);
  const location = joinParts([
    item.reason === 'broken_promise' && renderUserText(area),
    renderUserText(address),
  ]);
  return [
    html`<strong>${renderUserText(name)}</strong><small>${phones}</small
      ><small>${location}</small>`,
    html`${describeStatus(item)}<small>${describeUnpaidPromise(item.promise)}</small>`,
    formatUnlessZero(getRemainingAmount(item)),
    formatUnlessZero(item.paidToday),
  ];
}

function renderGroup({ title, items }) {
  const totals = [
    formatCount(items.length, 'account'),
    '',
    formatRupees(sumBy(items, getRemainingAmount)),
    '',
  ];
  return renderSection(
    renderUserText(title),
    renderTable({ columns: COLUMNS, rows: items.map(buildRow), totals }),
  );
}

/** Returns the printable form of a GET /round response. `scope` names its member and area. */
export function renderRunSheet({ business, round, scope }) {
  return renderPage({
    business,
    title: 'Run sheet',
    details: [formatDay(round.date), ...scope.map(renderUserText)],
    footerText: `Run sheet ${formatDay(round.date)}`,
    styles: STYLES,
    body: [
      html`<section>
        ${renderFigures([
          { label: 'Accounts', value: round.items.length },
          { label: 'Done', value: round.doneCount },
          { label: 'Still to collect', value: formatRupees(round.remainingAmount), isTotal: true },
        ])}
        ${round.isTruncated && html`<p>More accounts are due than this sheet holds. Print one sheet for each area.</p>`}
      </section>`,
      groupRoundItems(round.items).map(renderGroup),
      renderSignatureLines(['Collected by', 'Checked by']),
    ],
  });
}
