import { hasPermission } from '@qistwar/core/roles.js';
import { updateRow } from '../database/rows.js';
import { parseFileUrl } from '../files/fileUrl.js';
import { createForbiddenError } from '../http/errors.js';
import { runWrite } from '../writes/runWrite.js';
import { presentAgreement } from './presentAgreement.js';
import { loadAgreement } from './readAgreements.js';

/** Marks an agreement as signed. On a signed one, the owner may replace only the photo. */
export async function signAgreement(context) {
  const { pool, businessId, member, params, body, now } = context;
  const signedPhotoFileId = parseFileUrl(body.signedPhotoUrl, 'signedPhotoUrl');
  const { id, planId, number } = await loadAgreement(pool, businessId, params.id);

  async function apply({ db, account }) {
    // Read again under the account's lock, which a plan edit also takes.
    const agreement = await loadAgreement(db, businessId, id);
    if (agreement.signedPhotoFileId === signedPhotoFileId) {
      return { record: presentAgreement(agreement) };
    }
    if (agreement.signedAt && !hasPermission(member.role, 'managePlans')) {
      throw createForbiddenError(
        'This agreement is already signed. Only the owner can replace its photo.',
      );
    }
    const changes = { signedAt: agreement.signedAt ?? now, signedPhotoFileId };
    await updateRow(db, 'agreements', { businessId, id }, changes);
    const subject = `agreement ${number} of ${account.customer.name}`;
    return {
      record: presentAgreement({ ...agreement, ...changes }),
      summary: agreement.signedAt
        ? `Replaced the photo of ${subject}`
        : `Marked ${subject} as signed`,
    };
  }

  return runWrite(context, { action: 'agreement.sign', lock: { planId }, apply });
}
