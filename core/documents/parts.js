import { html } from './html.js';

// Every label, value and cell below is text, which is escaped, or the result of the html tag.

export function renderSection(title, content) {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** Renders `[{ label, value }]` as two columns. A field without a value is left out. */
export function renderFields(fields) {
  const renderField = ({ label, value }) =>
    value &&
    html`<dt>${label}</dt>
      <dd>${value}</dd>`;
  return html`<dl class="fields">${fields.map(renderField)}</dl>`;
}

/** Renders `[{ label, value, isTotal? }]` as a band of large figures. Falsy entries are left out. */
export function renderFigures(figures) {
  const renderFigure = ({ label, value, isTotal }) =>
    html`<div class="${isTotal && 'total'}">
      <dt>${label}</dt>
      <dd>${value}</dd>
    </div>`;
  return html`<dl class="figures">${figures.filter(Boolean).map(renderFigure)}</dl>`;
}

/**
 * Renders a table whose header repeats on every printed page. `columns` is
 * `[{ label, isNumeric? }]`; each of `rows`, and the optional `totals`, is an array of cells.
 */
export function renderTable({ columns, rows, totals }) {
  const getClassName = (index) => columns[index].isNumeric && 'numeric';
  const renderHeading = ({ label }, index) =>
    html`<th class="${getClassName(index)}">${label}</th>`;
  const renderCell = (cell, index) => html`<td class="${getClassName(index)}">${cell}</td>`;
  // The totals are not a <tfoot>, which would repeat on every page.
  return html`<div class="table-frame">
    <table>
      <thead>
        <tr>
          ${columns.map(renderHeading)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (cells) =>
            html`<tr>
              ${cells.map(renderCell)}
            </tr>`,
        )}
        ${
          totals &&
          html`<tr class="totals">
            ${totals.map(renderCell)}
          </tr>`
        }
      </tbody>
    </table>
  </div>`;
}

/** Renders one ruled line to sign on above each label. */
export function renderSignatureLines(labels) {
  return html`<div class="signature-lines">${labels.map((label) => html`<p>${label}</p>`)}</div>`;
}
