import { createFieldError } from '@qistwar/core/errors.js';
import pickBy from 'lodash/pickBy.js';
import snakeCase from 'lodash/snakeCase.js';
import { createParameters } from '../database/query.js';
import { loadFile } from '../files/fileStore.js';
import { parseFileUrl } from '../files/fileUrl.js';
import { runWrite } from '../writes/runWrite.js';
import { loadBusiness } from './loadBusiness.js';

const SETTING_LABELS = {
  name: 'business name',
  city: 'city',
  phone: 'phone',
  logoUrl: 'logo',
  defaultMarkupPct: 'default markup',
  agreementTerms: 'agreement terms',
  reminderTemplate: 'reminder message',
  overdueTemplate: 'overdue message',
  guarantorTemplate: 'guarantor message',
  receiptTemplate: 'receipt message',
};

/** Every role may download the logo, and documents show it, so it cannot be an agreement's PDF. */
async function validateLogo(db, businessId, logoUrl) {
  const file = await loadFile(db, businessId, parseFileUrl(logoUrl, 'logoUrl'));
  if (file && !file.contentType.startsWith('image/')) {
    throw createFieldError('invalid_input', 'logoUrl', 'The logo must be a picture.');
  }
}

function saveChanges(db, businessId, { logoUrl, ...columns }) {
  const { values, bind } = createParameters(businessId);
  const assignments = Object.entries(columns).map(
    ([key, value]) => `${snakeCase(key)} = ${bind(value)}`,
  );
  if (logoUrl !== undefined) {
    assignments.push(`logo_file_id = ${bind(parseFileUrl(logoUrl, 'logoUrl'))}`);
  }
  return db.query(`UPDATE businesses SET ${assignments} WHERE id = $1`, values);
}

export function updateBusiness(context) {
  const { businessId, body } = context;

  async function apply({ db }) {
    const business = await loadBusiness(db, businessId);
    const changes = pickBy(body, (value, key) => value !== business[key]);
    const labels = Object.keys(changes).map((key) => SETTING_LABELS[key]);
    if (labels.length === 0) return { record: business };
    if (changes.logoUrl) await validateLogo(db, businessId, changes.logoUrl);
    await saveChanges(db, businessId, changes);
    return {
      record: await loadBusiness(db, businessId),
      summary: `Changed the ${labels.join(', ')}`,
    };
  }

  return runWrite(context, { action: 'business.update', apply });
}
