import { css } from './html.js';

/** The styles of parts.js. */
export const PART_STYLES = css`
  section {
    margin-top: 4mm;
  }
  h2 {
    margin-bottom: 1.5mm;
    color: var(--accent);
    font-size: 0.85rem;
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
    break-after: avoid;
  }
  [lang='ur'] {
    letter-spacing: 0;
  }
  .muted,
  dt,
  small {
    color: var(--muted);
  }
  small {
    display: block;
    font-size: 0.88rem;
  }
  dd {
    overflow-wrap: anywhere;
  }
  /* In a box of its own, a wrapped Urdu address starts each of its lines at the right. */
  dd [lang='ur'] {
    display: inline-flex;
  }
  .fields {
    display: grid;
    grid-template-columns: auto 1fr;
    align-items: baseline;
    gap: 0.4mm 3mm;
  }
  .fields dt,
  .figures dt {
    font-size: 0.88rem;
  }
  .figures {
    display: flex;
    flex-wrap: wrap;
    align-items: end;
    gap: 2mm 4mm;
    padding: 2.5mm 3.5mm;
    border-radius: 1.5mm;
    background: var(--fill);
    break-inside: avoid;
  }
  .figures div {
    flex: auto;
  }
  .figures dd {
    font-size: 1.2rem;
    font-weight: 600;
  }
  .figures .total dd {
    color: var(--accent);
    font-weight: 700;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 1.4mm 1.5mm;
    border-bottom: 0.5pt solid var(--line);
    text-align: left;
    vertical-align: baseline;
  }
  tr > :first-child {
    padding-left: 0;
  }
  tr > :last-child {
    padding-right: 0;
  }
  tr {
    break-inside: avoid;
  }
  th {
    border-color: var(--ink);
    font-size: 0.88rem;
    font-weight: 600;
  }
  .totals {
    break-before: avoid;
    font-weight: 700;
  }
  .totals td {
    border-block: 1.5pt solid var(--ink);
    border-bottom: 0;
  }
  .numeric {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .signature-lines {
    display: flex;
    justify-content: end;
    gap: 10mm;
    padding-top: 20mm;
    break-inside: avoid;
  }
  .signature-lines p {
    flex: 0 1 62mm;
    padding-top: 1mm;
    border-top: 0.5pt solid var(--ink);
  }
  @media screen {
    .table-frame {
      overflow: auto hidden;
    }
  }
  @media screen and (max-width: 640px) {
    section {
      margin-top: 6mm;
    }
    .figures div {
      flex-basis: 40%;
    }
  }
`;
