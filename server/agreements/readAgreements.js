import { buildPage, decodeCursor } from '../database/paging.js';
import { createParameters, prepareStatement, queryRow, queryRows } from '../database/query.js';
import { requireRecord } from '../http/errors.js';
import { presentAgreement } from './presentAgreement.js';

const COLUMNS = 'a.id, a.plan_id, a.number, a.signed_at, a.signed_photo_file_id, a.generated_at';

const FIND_AGREEMENT = prepareStatement(`
  SELECT ${COLUMNS}, a.html, a.pdf_file_id
  FROM agreements a WHERE a.business_id = $1 AND a.id = $2`);

export async function loadAgreement(db, businessId, agreementId) {
  return requireRecord(await queryRow(db, FIND_AGREEMENT, [businessId, agreementId]), 'agreement');
}

export async function readAgreement({ pool, businessId, params }) {
  return presentAgreement(await loadAgreement(pool, businessId, params.id));
}

/** The HTML travels inside JSON, so that no browser renders it in the portal's origin. */
export async function readAgreementHtml({ pool, businessId, params }) {
  const { html } = await loadAgreement(pool, businessId, params.id);
  return { html };
}

/** Lists agreements, the newest sale first. */
export async function listAgreements({ pool, businessId, query }) {
  const { values, bind } = createParameters(businessId);
  const conditions = ['p.business_id = $1'];
  if (query.planId) conditions.push(`p.id = ${bind(query.planId)}`);
  if (query.customerId) conditions.push(`p.customer_id = ${bind(query.customerId)}`);
  if (query.cursor) {
    const [saleDate, entryNumber] = decodeCursor(query.cursor, ['day', 'integer']);
    conditions.push(`(p.sale_date, p.entry_number) < (${bind(saleDate)}, ${bind(entryNumber)})`);
  }
  const statement = `
    SELECT ${COLUMNS}, p.sale_date, p.entry_number
    FROM plans p JOIN agreements a ON a.business_id = p.business_id AND a.plan_id = p.id
    WHERE ${conditions.join(' AND ')}
    ORDER BY p.sale_date DESC, p.entry_number DESC LIMIT ${bind(query.limit + 1)}`;
  const rows = await queryRows(pool, statement, values);
  return buildPage(rows, query.limit, (row) => [row.saleDate, row.entryNumber], presentAgreement);
}
