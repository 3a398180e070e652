import { prepareStatement, queryRow } from '../database/query.js';
import { buildFileUrl } from '../files/fileUrl.js';
import { requireRecord } from '../http/errors.js';

const FIND_BUSINESS = prepareStatement(`
  SELECT id, name, city, phone, logo_file_id, default_markup_pct, agreement_terms,
         reminder_template, overdue_template, guarantor_template, receipt_template,
         delete_at, created_at
  FROM businesses WHERE id = $1`);

/** Returns the business as the API shows it. */
export async function loadBusiness(db, businessId) {
  const row = await queryRow(db, FIND_BUSINESS, [businessId]);
  const { logoFileId, ...business } = requireRecord(row, 'business');
  return { ...business, logoUrl: buildFileUrl(logoFileId) };
}
