import { hasPermission } from '@qistwar/core/roles.js';
import { loadBusiness } from '../business/loadBusiness.js';
import { createBusinessQueue } from '../http/createBusinessQueue.js';
import { createForbiddenError, HttpError, requireRecord } from '../http/errors.js';
import { createUploadReader, MEGABYTE } from './createUploadReader.js';
import { loadFile, saveFile } from './fileStore.js';
import { buildFileUrl } from './fileUrl.js';
import { sanitizeUpload } from './sanitizeUpload.js';

const MAX_UPLOAD_BYTES = 10 * MEGABYTE;
const MAX_QUEUED_UPLOADS = 100;
export const MAX_QUEUED_UPLOADS_PER_BUSINESS = 20;

// One at a time, because decoding a camera's photo takes tens of megabytes.
const enqueueUpload = createBusinessQueue({
  maxCount: MAX_QUEUED_UPLOADS,
  maxCountPerBusiness: MAX_QUEUED_UPLOADS_PER_BUSINESS,
  createBusyError: () =>
    new HttpError(429, 'upload_busy', 'Many photos are being saved. Try again in a moment.'),
});

async function saveUpload(context) {
  const file = await sanitizeUpload(Buffer.concat(context.request.file.chunks));
  return { url: buildFileUrl(await saveFile(context.pool, context, file)) };
}

const uploadFile = (context) => enqueueUpload(context.businessId, () => saveUpload(context));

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
