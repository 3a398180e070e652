import { formatDay } from '../days.js';
import { CATEGORY_LABELS, formatCount } from '../labels.js';
import { formatAmount, formatRupees } from '../money.js';
import { getInstallmentTotal } from '../schedule.js';
import { renderSchedule, renderScheduleSummary } from './agreementSchedule.js';
import { renderSignatures } from './agreementSignatures.js';
import { AGREEMENT_STYLES } from './agreementStyles.js';
import { formatAmountInWords } from './amountInWords.js';
import { getTextDirection, html, joinParts, renderUserText } from './html.js';
import { renderPage } from './page.js';
import { renderFields, renderFigures, renderSection } from './parts.js';
import { listPersonFields, listProductNumbers } from './recordFields.js';

// The list numbers the clauses itself, so a number that the owner typed would appear twice.
const TYPED_CLAUSE_NUMBER = /^\(?[\d۰-۹]{1,2}[.)۔](?![\d۰-۹])\s*/;

function renderParty(role, person) {
  // An imported profile may lack a field; a ruled blank lets the shop write it in.
  const fields = listPersonFields(person).map(({ label, value }) => ({
    label,
    value: value || html`<span class="blank"></span>`,
  }));
  return html`<div>
    <h2>${joinParts([role, renderUserText(person.relation)])}</h2>
    <p class="name">${renderUserText(person.name)}</p>
    ${renderFields(fields)}
  </div>`;
}

function renderProduct(plan) {
  const numbers = listProductNumbers(plan).map(
    ({ label, value }) =>
      html`<span class="number"><span class="muted">${label}</span> ${value}</span>`,
  );
  return html`<div class="product">
    <p class="name">${renderUserText(plan.productName)}</p>
    <p>${joinParts([plan.category !== 'other' && CATEGORY_LABELS[plan.category], ...numbers])}</p>
  </div>`;
}

function renderPrice(plan) {
  const installmentTotal = getInstallmentTotal(plan);
  const figures = renderFigures([
    { label: 'Cash price', value: formatRupees(plan.cashPrice) },
    installmentTotal > 0 && {
      label: `Markup, ${plan.markupPct}% of ${formatAmount(plan.cashPrice - plan.advance)}`,
      value: formatRupees(plan.totalPayable - plan.cashPrice),
    },
    { label: 'Total price', value: formatRupees(plan.totalPayable), isTotal: true },
    { label: 'Advance paid', value: formatRupees(plan.advance) },
    installmentTotal > 0 && {
      label: `To pay in ${formatCount(plan.months, 'month')}`,
      value: formatRupees(installmentTotal),
    },
  ]);
  return html`${figures}
    <p>
      <span class="muted">Total price in words:</span>
      <strong>${formatAmountInWords(plan.totalPayable)}</strong>
    </p>`;
}

function renderTerms(agreementTerms) {
  const clauses = agreementTerms
    .split('\n')
    .map((line) => line.trim().replace(TYPED_CLAUSE_NUMBER, ''))
    .filter(Boolean);
  if (clauses.length === 0) return null;
  const renderClause = (clause) =>
    html`<li dir="${getTextDirection(clause)}">${renderUserText(clause)}</li>`;
  return renderSection(
    'Terms',
    html`<ol class="terms" dir="${getTextDirection(agreementTerms)}">
      ${clauses.map(renderClause)}
    </ol>`,
  );
}

/**
 * Returns the A4 sale agreement as HTML text. Each guarantor's `relation` is to this buyer. The
 * schedule is last, so that a long one takes a second page and the signatures stay with the terms.
 */
export function renderAgreement({ business, customer, guarantors, plan, number }) {
  const parties = [
    { role: 'Buyer', person: customer },
    ...guarantors.map((person, index) => ({
      role: guarantors.length === 1 ? 'Guarantor' : `Guarantor ${index + 1}`,
      person,
    })),
  ];
  return renderPage({
    business,
    title: 'Installment Sale Agreement',
    details: [html`<strong>${number}</strong>`, formatDay(plan.saleDate)],
    footerText: `Agreement ${number}`,
    styles: AGREEMENT_STYLES,
    body: html`
      <p>
        <strong>${renderUserText(business.name)}</strong> (the Seller) sells this product to the
        Buyer at the price and on the terms below.
      </p>
      <section class="parties">
        ${parties.map(({ role, person }) => renderParty(role, person))}
      </section>
      ${renderSection('Product and price', [renderProduct(plan), renderPrice(plan), renderScheduleSummary(plan)])}
      ${renderTerms(business.agreementTerms)} ${renderSignatures(business, parties)}
      ${renderSchedule(plan)}
    `,
  });
}
