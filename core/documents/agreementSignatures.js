import { html, renderUserText } from './html.js';
import { renderFields, renderSection } from './parts.js';

const WITNESS_ROLES = ['Witness 1', 'Witness 2'];

function renderSignatory(role, identity) {
  return html`<div class="signatory">
    <div class="signature"><strong>${role}</strong></div>
    <div class="thumbprint">Thumbprint</div>
    <div class="identity">${identity}</div>
  </div>`;
}

/** `parties` is `[{ role, person }]` for the buyer and the guarantors. */
export function renderSignatures(business, parties) {
  const witnessFields = renderFields(
    ['Name', 'CNIC'].map((label) => ({ label, value: html`<span class="blank"></span>` })),
  );
  const content = html`
    <p>We have read this agreement, or heard it read in a language we understand, and accept it.</p>
    <div class="signatories">
      ${parties.map(({ role, person }) => renderSignatory(role, renderUserText(person.name)))}
      ${renderSignatory('Seller', renderUserText(business.name))}
      ${WITNESS_ROLES.map((role) => renderSignatory(role, witnessFields))}
    </div>
  `;
  return html`<div class="signatures">${renderSection('Signatures', content)}</div>`;
}
