import { css, html } from '@qistwar/core/documents/html.js';

const STYLES = css`
  body {
    margin: 0;
    padding: 20px;
    background: #f9fafb;
    color: #1c1c1e;
    font:
      16px/1.6 Inter,
      system-ui,
      sans-serif;
  }
  header,
  main,
  footer {
    box-sizing: border-box;
    max-width: 760px;
    margin: 0 auto 16px;
  }
  header a {
    font-size: 24px;
    font-weight: 700;
    text-decoration: none;
  }
  main {
    padding: 8px 24px 16px;
    border: 1px solid #e5e7eb;
    border-radius: 12px;
    background: #fff;
    overflow-wrap: anywhere;
  }
  footer {
    display: flex;
    gap: 24px;
  }
  h1 {
    font-size: 24px;
    line-height: 1.3;
  }
  h2 {
    margin: 28px 0 0;
    font-size: 18px;
  }
  p,
  ul,
  ol {
    margin: 8px 0;
  }
  ul,
  ol {
    padding-left: 20px;
  }
  a {
    color: #2563eb;
  }
  .button {
    display: inline-block;
    padding: 12px 20px;
    border-radius: 12px;
    background: #2563eb;
    color: #fff;
    font-weight: 600;
    text-decoration: none;
  }
`;

/** Renders a page that needs neither sign-in nor scripts, as an app store's reviewers expect. */
export function renderPublicPage({ title, body, contactAddress }) {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Qistwar</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        <header><a href="/">Qistwar</a></header>
        <main>
          <h1>${title}</h1>
          ${body}
          <h2>Questions</h2>
          <p>Write to ${contactAddress}.</p>
        </main>
        <footer>
          <a href="/privacy">Privacy policy</a>
          <a href="/account-deletion">Delete your account</a>
        </footer>
      </body>
    </html>`;
  return String(page);
}
