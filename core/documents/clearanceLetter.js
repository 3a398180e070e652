import { formatDay } from '../days.js';
import { RuleError } from '../errors.js';
import { formatRupees } from '../money.js';
import { getReceivedAmount } from '../planLifecycle.js';
import { formatAmountInWords } from './amountInWords.js';
import { css, html, joinParts, renderUserText } from './html.js';
import { renderPage } from './page.js';
import { renderFields, renderFigures, renderSection, renderSignatureLines } from './parts.js';
import { listPersonFields, listProductNumbers } from './recordFields.js';

const LETTER_STYLES = css`
  html {
    font-size: 10.5pt;
  }
  section {
    margin-top: 8mm;
  }
  .salutation {
    margin-top: 12mm;
    font-size: 1.25rem;
    font-weight: 700;
  }
  .paragraph {
    margin-top: 3.5mm;
    line-height: 1.65;
  }
  .records {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(70mm, 1fr));
    column-gap: 8mm;
  }
  .signature-lines {
    padding-top: 32mm;
  }
  @media screen and (max-width: 640px) {
    .salutation {
      margin-top: 5mm;
    }
  }
`;

/** Returns the day on which a completed plan's balance reached 0. */
function getClearanceDate({ closure, payments, saleDate, openingAmount }) {
  if (closure) return closure.date;
  const paymentDates = payments.filter(({ deletedAt }) => !deletedAt).map(({ date }) => date);
  if (paymentDates.length > 0) return paymentDates.sort().at(-1);
  // An opening amount was paid on days that were never recorded.
  return openingAmount > 0 ? null : saleDate;
}

function renderGuarantorRelease(guarantors) {
  if (guarantors.length === 0) return null;
  const names = joinParts(
    guarantors.map(({ name }) => html`<strong>${renderUserText(name)}</strong>`),
    ' and ',
  );
  return html`<p class="paragraph">
    The guarantee given for this purchase by ${names} is released.
  </p>`;
}

/** Returns the A4 letter, as HTML text, for a replayed plan. Throws a RuleError unless it is completed. */
export function renderClearanceLetter({
  business,
  customer,
  guarantors,
  plan,
  agreementNumber,
  date,
}) {
  if (plan.status !== 'completed') {
    throw new RuleError(
      'plan_not_completed',
      'A clearance letter is given only for a completed plan.',
    );
  }
  const clearanceDate = getClearanceDate(plan);
  const figures = renderFigures([
    { label: 'Total price', value: formatRupees(plan.totalPayable) },
    plan.forgivenAmount > 0 && { label: 'Discount', value: formatRupees(plan.forgivenAmount) },
    { label: 'Paid', value: formatRupees(getReceivedAmount(plan)) },
    { label: 'Balance', value: formatRupees(plan.balance), isTotal: true },
    clearanceDate && { label: 'Cleared on', value: formatDay(clearanceDate) },
  ]);
  const buyerFields = [
    { label: 'Name', value: renderUserText(customer.name) },
    ...listPersonFields(customer),
  ];
  const purchaseFields = [
    { label: 'Product', value: renderUserText(plan.productName) },
    ...listProductNumbers(plan),
    { label: 'Agreement', value: agreementNumber },
  ];
  return renderPage({
    business,
    title: 'Clearance Letter',
    details: [formatDay(date)],
    styles: LETTER_STYLES,
    body: html`
      <p class="salutation">To whom it may concern</p>
      <p class="paragraph">
        This is to certify that <strong>${renderUserText(customer.name)}</strong> has cleared all
        dues for <strong>${renderUserText(plan.productName)}</strong>, bought from us on
        ${formatDay(plan.saleDate)}.
      </p>
      <p class="paragraph">
        We have no further claim on this product, and no objection to its sale or transfer. This
        letter covers this purchase only.
      </p>
      ${renderGuarantorRelease(guarantors)}
      <section>${figures}</section>
      <p class="paragraph">
        <span class="muted">Paid, in words:</span> ${formatAmountInWords(getReceivedAmount(plan))}
      </p>
      <div class="records">
        ${renderSection('Buyer', renderFields(buyerFields))}
        ${renderSection('Purchase', renderFields(purchaseFields))}
      </div>
      ${renderSignatureLines([html`<strong>For ${renderUserText(business.name)}</strong> <small>Signature and stamp</small>`])}
    `,
  });
}
