import { css } from './html.js';

export const BASE_STYLES = css`
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    --ink: #1c1c1e;
    --muted: #4b5563;
    --line: #d1d5db;
    --fill: #f3f4f6;
    --accent: #1d4ed8;
    color: var(--ink);
    color-scheme: only light;
    font:
      9pt/1.4 Inter,
      'Noto Nastaliq Urdu',
      sans-serif;
    overflow-wrap: break-word;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  strong {
    font-weight: 600;
  }
  /* A Nastaliq word climbs from left to right, so its line needs about twice the height. */
  [lang='ur'] {
    line-height: 2.1;
  }
  /* Tall letters overflow their line, and at the top of a page they would be cut off. */
  .brand-name [lang='ur'] {
    display: inline-block;
    margin-block: 0.35em -0.25em;
  }
`;

export const A4_STYLES = css`
  @page {
    size: A4;
    margin: 13mm 14mm 16mm;
    color: #4b5563;
    font:
      7.5pt Inter,
      'Noto Nastaliq Urdu',
      sans-serif;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
    }
  }
  .letterhead {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 3mm 8mm;
    margin-bottom: 3.5mm;
    padding-bottom: 3mm;
    border-bottom: 1.5pt solid var(--ink);
  }
  .brand {
    display: flex;
    align-items: center;
    gap: 3.5mm;
    overflow-wrap: anywhere;
  }
  .logo {
    max-width: 28mm;
    max-height: 15mm;
  }
  .brand-name {
    font-size: 16pt;
    font-weight: 700;
    line-height: 1.2;
  }
  .document-title {
    flex: none;
    max-width: 60%;
    text-align: right;
  }
  h1 {
    color: var(--accent);
    font-size: 12.5pt;
    font-weight: 700;
  }
  @media screen {
    body {
      padding: 20px;
      background: var(--fill);
    }
    .sheet {
      max-width: 210mm;
      margin: auto;
      padding: 13mm 14mm 16mm;
      background: #fff;
      box-shadow: 0 1px 4px rgb(0 0 0 / 18%);
    }
  }
  /* A phone reflows the page, because A4 scaled to its width is too small to read. */
  @media screen and (max-width: 640px) {
    html {
      font-size: 13px;
    }
    body {
      padding: 10px;
    }
    .sheet {
      padding: 16px 14px 24px;
    }
    .letterhead {
      flex-direction: column;
      align-items: start;
    }
    .document-title {
      max-width: none;
      text-align: left;
    }
  }
`;
