import { createFieldError } from '@qistwar/core/errors.js';

const FILE_URL_PREFIX = '/api/files/';

export const buildFileUrl = (fileId) => (fileId ? FILE_URL_PREFIX + fileId : null);

/** Returns the file id in a value that core's photoField accepted, or null for no photo. */
export function parseFileUrl(url, fieldName) {
  if (!url) return null;
  if (!url.startsWith(FILE_URL_PREFIX)) {
    throw createFieldError('photo_not_uploaded', fieldName, 'Upload the photo before saving.');
  }
  return url.slice(FILE_URL_PREFIX.length);
}
