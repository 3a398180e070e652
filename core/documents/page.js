import { bindAmounts, isLoneAmount } from '../bindAmounts.js';
import { formatPhone } from '../phone.js';
import { css, html, joinParts, renderUserText } from './html.js';
import { A4_STYLES, BASE_STYLES } from './pageStyles.js';
import { PART_STYLES } from './partStyles.js';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src 'self' data:";

// An amount that overflows a cell of its own must break after "Rs", not between its digits.
const bindAmountsInSentences = (markup) =>
  markup.replace(/[^<>]+/g, (text) => (isLoneAmount(text.trim()) ? text : bindAmounts(text)));

/** Returns a whole HTML document as text. embedAssets adds its fonts and logo when it is shown. */
export function renderDocument({ title, styles, body }) {
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        <style>
          ${[BASE_STYLES, styles]}
        </style>
      </head>
      <body>
        <article class="sheet">${body}</article>
      </body>
    </html>`;
  return bindAmountsInSentences(document.toString());
}

function renderLetterhead({ business, title, details }) {
  return html`<header class="letterhead">
    <div class="brand">
      ${business.logoUrl && html`<img class="logo" alt="" src="${business.logoUrl}" />`}
      <div>
        <p class="brand-name">${renderUserText(business.name)}</p>
        <p class="muted">
          ${joinParts([renderUserText(business.city), formatPhone(business.phone)])}
        </p>
      </div>
    </div>
    <div class="document-title">
      <h1>${title}</h1>
      <p>${joinParts(details)}</p>
    </div>
  </header>`;
}

/**
 * Returns an A4 document, as text, under the letterhead of `business`. `details` (a number, a
 * date) appear under `title`. Each printed page ends with `footerText` and its page number.
 */
export function renderPage(page) {
  const { business, title, details, footerText = title, styles, body } = page;
  const footerStyles = css`
    @page {
      @bottom-left {
        content: ${footerText};
      }
    }
  `;
  return renderDocument({
    title: footerText,
    styles: [A4_STYLES, PART_STYLES, footerStyles, styles],
    body: [renderLetterhead({ business, title, details }), body],
  });
}
