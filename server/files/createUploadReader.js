import { callbackify, promisify } from 'node:util';
import { createFieldError } from '@qistwar/core/errors.js';
import sumBy from 'lodash/sumBy.js';
import multer from 'multer';
import { HttpError } from '../http/errors.js';

export const MEGABYTE = 1024 * 1024;
const MAX_TEXT_FIELDS = 10;
const MAX_TEXT_FIELD_BYTES = 100 * 1024;

// A storage engine. multer's own joins the chunks and keeps them too, so it holds a file twice.
const chunkStorage = {
  _handleFile: callbackify(async (_request, file) => {
    const chunks = await file.stream.toArray();
    return { chunks, size: sumBy(chunks, 'length') };
  }),
  _removeFile: (_request, _file, callback) => callback(null),
};

/**
 * Returns a route's `upload` function. It leaves the multipart part named `file` in `request.file`
 * (`{ chunks, size, originalname }`) and the text parts in `request.body`.
 */
export function createUploadReader({ maxFileBytes }) {
  const limits = {
    fileSize: maxFileBytes,
    files: 1,
    fields: MAX_TEXT_FIELDS,
    fieldSize: MAX_TEXT_FIELD_BYTES,
  };
  const upload = multer({ storage: chunkStorage, limits, defParamCharset: 'utf8' });
  const readMultipartBody = promisify(upload.single('file'));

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
