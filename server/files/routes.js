import { hasPermission } from '@qistwar/core/roles.js';
import { loadBusiness } from '../business/loadBusiness.js';
import { createForbiddenError, requireRecord } from '../http/errors.js';
import { createUploadReader, MEGABYTE } from './createUploadReader.js';
import { loadFile, saveFile } from './fileStore.js';
import { buildFileUrl } from './fileUrl.js';
import { sanitizeUpload } from './sanitizeUpload.js';

const MAX_UPLOAD_BYTES = 10 * MEGABYTE;

async function uploadFile(context) {
  const file = await sanitizeUpload(Buffer.concat(context.request.file.chunks));
  return { url: buildFileUrl(await saveFile(context.pool, context, file)) };
}

/** Every file but the logo is a CNIC photo or an agreement. */
async function canViewFile({ pool, businessId, member }, fileId) {
  if (hasPermission(member.role, 'viewSensitiveData')) return true;
  const { logoUrl } = await loadBusiness(pool, businessId);
  return logoUrl === buildFileUrl(fileId);
}

async function sendFile(context) {
  const { pool, businessId, params, response } = context;
  const file = requireRecord(await loadFile(pool, businessId, params.id), 'file');
  if (!(await canViewFile(context, params.id))) throw createForbiddenError();
  // A PDF is stored as it came, so no browser may render it in the portal's origin.
  response.attachment().type(file.contentType).send(file.content);
}

export const fileRoutes = [
  {
    method: 'post',
    path: '/files',
    access: 'editAccounts',
    status: 201,
    upload: createUploadReader({ maxFileBytes: MAX_UPLOAD_BYTES }),
    handle: uploadFile,
  },
  { method: 'get', path: '/files/:id', access: 'viewAccounts', handle: sendFile },
];
