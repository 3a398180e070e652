import { hasPermission } from '@qistwar/core/roles.js';
import { listMissingProfileFields } from '@qistwar/core/saleEligibility.js';
import { buildFileUrl, parseFileUrl } from '../files/fileUrl.js';

/** Converts the photo URLs in a customer or guarantor input to the file ids that are stored. */
export function convertPersonInput({ cnicFrontUrl, cnicBackUrl, ...fields }) {
  if (cnicFrontUrl !== undefined)
    fields.cnicFrontFileId = parseFileUrl(cnicFrontUrl, 'cnicFrontUrl');
  if (cnicBackUrl !== undefined) fields.cnicBackFileId = parseFileUrl(cnicBackUrl, 'cnicBackUrl');
  return fields;
}

/** Returns a customer or guarantor row as `member` may see it. */
export function presentPerson(person, member) {
  const { monthlyIncome, cnicFrontFileId, cnicBackFileId, ...presented } = person;
  presented.isIncomplete = listMissingProfileFields(person).length > 0;
  presented.createdAt = new Date(person.createdAt);
  presented.updatedAt = new Date(person.updatedAt);
  if (hasPermission(member.role, 'viewSensitiveData')) {
    presented.monthlyIncome = monthlyIncome;
    presented.cnicFrontUrl = buildFileUrl(cnicFrontFileId);
    presented.cnicBackUrl = buildFileUrl(cnicBackFileId);
  }
  return presented;
}
