import { css } from './html.js';

export const AGREEMENT_STYLES = css`
  @page {
    margin-top: 11mm;
    @bottom-center {
      content: 'Buyer’s initials ____________';
    }
  }
  section {
    margin-top: 3mm;
  }
  h2 {
    margin-bottom: 1mm;
  }
  .parties h2 bdi {
    color: var(--muted);
    font-weight: 400;
    letter-spacing: 0;
    line-height: 1;
    text-transform: none;
  }
  .name {
    font-size: 1.15rem;
    font-weight: 600;
  }
  .product {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    column-gap: 3mm;
  }
  .number {
    display: inline-block;
  }
  .blank {
    display: inline-block;
    width: 100%;
    border-bottom: 0.5pt solid var(--muted);
  }
  .parties {
    display: grid;
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    gap: 6mm;
  }
  .figures {
    margin: 2mm 0 1.5mm;
  }
  .schedule {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    column-gap: 5mm;
    font-size: 0.9rem;
  }
  .signatories {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    column-gap: 6mm;
  }
  .schedule,
  .signatures,
  .terms li {
    break-inside: avoid;
  }
  .schedule th,
  .schedule td {
    padding: 0.3mm 0.5mm;
    font-variant-numeric: tabular-nums;
  }
  .schedule td:first-child {
    color: var(--muted);
  }

  .terms {
    columns: 2;
    column-gap: 6mm;
    font-size: 0.9rem;
    line-height: 1.35;
  }
  .terms li {
    margin-inline-start: 5mm;
    padding-bottom: 0.8mm;
  }
  .terms li::marker {
    font-weight: 600;
  }
  .terms [lang='ur'] {
    font-size: 1rem;
  }
  .signatory {
    display: grid;
    grid-template: 18mm auto / minmax(0, 1fr) 20mm;
    gap: 0.8mm 2mm;
    margin-top: 2.5mm;
  }
  .signature {
    border-bottom: 0.5pt solid var(--ink);
  }
  .thumbprint {
    display: grid;
    place-content: end center;
    border: 0.5pt dashed var(--muted);
    border-radius: 1.5mm;
    color: var(--muted);
    font-size: 0.7rem;
  }
  .identity {
    grid-column: span 2;
  }
  .identity .fields {
    margin-top: 2mm;
    row-gap: 2mm;
  }
  @media screen and (max-width: 640px) {
    section {
      margin-top: 6mm;
    }
    .parties {
      grid-auto-flow: row;
    }
    .schedule,
    .signatories {
      display: block;
    }
    .schedule .table-frame + .table-frame thead {
      display: none;
    }
    .schedule table {
      font-size: 1rem;
      table-layout: fixed;
    }
    .schedule td {
      padding-block: 1.2mm;
    }
    .terms {
      columns: 1;
      font-size: 1rem;
    }
    .terms li {
      margin-inline-start: 7mm;
    }
  }
`;
