import { randomUUID } from 'node:crypto';
import { renderAgreement } from '@qistwar/core/documents/agreement.js';
import { findLogoFileId } from '@qistwar/core/documents/embedAssets.js';
import { loadBusiness } from '../business/loadBusiness.js';
import { prepareStatement, queryRow } from '../database/query.js';
import { insertRow, updateRow } from '../database/rows.js';

const TAKE_NEXT_NUMBER = prepareStatement(`
  INSERT INTO agreement_counters (business_id, year, last_number) VALUES ($1, $2, 1)
  ON CONFLICT (business_id, year) DO UPDATE SET last_number = agreement_counters.last_number + 1
  RETURNING last_number`);

function buildDocumentColumns(content, now) {
  const html = renderAgreement(content);
  return { html, logoFileId: findLogoFileId(html), pdfFileId: null, generatedAt: now };
}

/** `sale` is `{ customer, plan, guarantors }`, with the plan replayed. */
export async function createAgreement(db, { businessId, now, today }, sale) {
  const year = today.slice(0, 4);
  const [business, { lastNumber }] = await Promise.all([
    loadBusiness(db, businessId),
    queryRow(db, TAKE_NEXT_NUMBER, [businessId, year]),
  ]);
  const number = `AG-${year}-${String(lastNumber).padStart(4, '0')}`;
  const row = {
    businessId,
    id: randomUUID(),
    planId: sale.plan.id,
    number,
    ...buildDocumentColumns({ ...sale, business, number }, now),
  };
  db.defer(insertRow(db, 'agreements', row));
}

/** Brings an unsigned agreement in line with its edited sale, under the same number. */
export async function regenerateAgreement(db, { businessId, now }, { id, number }, sale) {
  const business = await loadBusiness(db, businessId);
  const columns = buildDocumentColumns({ ...sale, business, number }, now);
  db.defer(updateRow(db, 'agreements', { businessId, id }, columns));
}
