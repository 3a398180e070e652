import {
  createTooLargeError,
  MAX_REGISTER_BYTES,
  MAX_REGISTER_MB,
} from '@qistwar/core/register/limits.js';
import { getDocumentAsync } from 'expo-document-picker';
import { requestApi } from './api.js';
import { createDocumentPart } from './documentPart';
import { saveFile } from './saveFile';
import { saveTextFile } from './saveTextFile';

export const REGISTER_TIMEOUT_MS = 10 * 60_000;

/** Opens the system's file picker. Returns a multipart file with `name`, or null if it is closed. */
export async function pickRegisterFile() {
  // No type filter: Android's providers give a CSV file any of several MIME types.
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  if (assets[0].size > MAX_REGISTER_BYTES) {
    throw createTooLargeError(`This file is larger than ${MAX_REGISTER_MB} MB`);
  }
  return createDocumentPart(assets[0]);
}

/** Returns the argument of requestApi or saveChange that uploads a register to `path`. */
export function buildRegisterRequest(path, { file, options, clientId }) {
  const body = new FormData();
  body.append('clientId', clientId);
  body.append('options', JSON.stringify(options));
  body.append('file', file);
  // Without it, axios labels the body as URL-encoded on Android.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return { method: 'post', path, body, headers, timeout: REGISTER_TIMEOUT_MS };
}

export async function saveProblemRows(upload) {
  const csv = await requestApi(buildRegisterRequest('/imports/problems', upload));
  // Decoding the response drops the byte order mark that Excel needs.
  await saveTextFile(csv.replace(/^\ufeff?/, '\ufeff'), 'rows-to-mend.csv');
}

export function saveRegisterTemplate() {
  return saveFile({ path: '/imports/template', fileName: 'qistwar-register.csv' });
}
