import { promisify } from 'node:util';
import { createFieldError } from '@qistwar/core/errors.js';
import multer from 'multer';
import { HttpError } from '../http/errors.js';

export const MEGABYTE = 1024 * 1024;
const MAX_TEXT_FIELDS = 10;
const MAX_TEXT_FIELD_BYTES = 100 * 1024;

/**
 * Returns a route's `upload` function. It leaves the multipart part named `file` in `request.file`
 * (`{ buffer, originalname }`) and the text parts in `request.body`.
 */
export function createUploadReader({ maxFileBytes }) {
  const limits = {
    fileSize: maxFileBytes,
    files: 1,
    fields: MAX_TEXT_FIELDS,
    fieldSize: MAX_TEXT_FIELD_BYTES,
  };
  const readMultipartBody = promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'));

  return async (request, response) => {
    try {
      await readMultipartBody(request, response);
    } catch (error) {
      if (error.code !== 'LIMIT_FILE_SIZE') {
        throw new HttpError(400, 'unreadable', 'This upload could not be read.');
      }
      const message = `This file is larger than ${maxFileBytes / MEGABYTE} MB.`;
      throw new HttpError(413, 'too_large', message, { file: message });
    }
    if (!request.file) throw createFieldError('invalid_input', 'file', 'Choose a file to upload.');
  };
}
