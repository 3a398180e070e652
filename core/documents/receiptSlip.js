import { formatRupees } from '../money.js';
import { formatPhone } from '../phone.js';
import { listReceiptLines } from '../receipt.js';
import { formatAmountInWords } from './amountInWords.js';
import { css, html, joinParts, renderUserText } from './html.js';
import { renderDocument } from './page.js';

// A thermal head prints 48 mm of a 58 mm roll and 72 mm of an 80 mm roll.
const STYLES_BY_PAPER_WIDTH_MM = {
  58: css`
    html {
      font-size: 8pt;
    }
    .sheet {
      width: 48mm;
    }
  `,
  80: css`
    html {
      font-size: 9.5pt;
    }
    .sheet {
      width: 72mm;
    }
  `,
};

export const RECEIPT_PAPER_WIDTHS_MM = Object.keys(STYLES_BY_PAPER_WIDTH_MM).map(Number);

// There is no page size, because the printer's driver supplies the roll's. There is no grey,
// because a thermal printer dithers it.
const SLIP_STYLES = css`
  @page {
    margin: 0;
  }
  html {
    color: #000;
  }
  .sheet {
    max-width: 100%;
    margin: auto;
    padding: 3mm 0 6mm;
    text-align: center;
    text-wrap: balance;
  }
  .brand-name {
    font-size: 1.4rem;
    font-weight: 700;
    line-height: 1.2;
  }
  h1 {
    font-size: 1rem;
    font-weight: 600;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  .amount {
    font-size: 2rem;
    font-weight: 700;
  }
  section,
  dl,
  footer {
    margin-top: 2mm;
    padding-top: 2mm;
    border-top: 1px dashed;
  }
  dl div {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 2mm;
    padding: 0.2mm 0;
  }
  dt {
    flex: none;
  }
  dd {
    font-weight: 600;
    text-align: right;
    overflow-wrap: anywhere;
  }
  .total {
    font-size: 1.2rem;
    font-weight: 700;
  }
`;

function renderLine({ label, value, isTotal }) {
  return html`<div class="${isTotal && 'total'}">
    <dt>${label}</dt>
    <dd>${renderUserText(value)}</dd>
  </div>`;
}

/** Returns the result of buildReceipt as HTML text for a roll of `paperWidthMm`, 58 or 80. */
export function renderReceiptSlip({ business, receipt, paperWidthMm }) {
  return renderDocument({
    title: `Receipt ${receipt.reference}`,
    styles: [SLIP_STYLES, STYLES_BY_PAPER_WIDTH_MM[paperWidthMm]],
    body: html`
      <header>
        <p class="brand-name">${renderUserText(business.name)}</p>
        <p>${joinParts([renderUserText(business.city), formatPhone(business.phone)])}</p>
      </header>
      <section>
        <h1>Payment received</h1>
        <p class="amount">${formatRupees(receipt.amount)}</p>
        <p>${formatAmountInWords(receipt.amount)}</p>
      </section>
      ${listReceiptLines(receipt).map((lines) => html`<dl>${lines.map(renderLine)}</dl>`)}
      <footer>Please keep this receipt.</footer>
    `,
  });
}
