import { queryRow } from '../database/query.js';
import { updateRow } from '../database/rows.js';
import { runTransaction } from '../database/runTransaction.js';
import { renderDocumentPdf, sendPdf } from '../documents/documentPdf.js';
import { loadFile, saveFile } from '../files/fileStore.js';
import { loadAgreement } from './readAgreements.js';

const LOCK_IF_UNCHANGED = `
  SELECT id FROM agreements
  WHERE business_id = $1 AND id = $2 AND html = $3 AND pdf_file_id IS NULL FOR UPDATE`;

/** No lock is held during a render, so its PDF is kept only if no edit or other render came first. */
function storePdf(context, { id, html }, content) {
  const { pool, businessId } = context;
  return runTransaction(pool, async (db) => {
    if (!(await queryRow(db, LOCK_IF_UNCHANGED, [businessId, id, html]))) return;
    const pdfFileId = await saveFile(db, context, { contentType: 'application/pdf', content });
    await updateRow(db, 'agreements', { businessId, id }, { pdfFileId });
  });
}

async function loadOrRenderPdf(context, agreement) {
  const storedFile = await loadFile(context.pool, context.businessId, agreement.pdfFileId);
  if (storedFile) return storedFile.content;
  const content = await renderDocumentPdf(context, agreement.html);
  await storePdf(context, agreement, content);
  return content;
}

export async function sendAgreementPdf(context) {
  const { pool, businessId, params, response } = context;
  const agreement = await loadAgreement(pool, businessId, params.id);
  sendPdf(response, agreement.number, await loadOrRenderPdf(context, agreement));
}
