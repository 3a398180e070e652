import { sanitizeFileName } from './fileNames.js';

// Safari reads the blob after the click returns, so its URL cannot be revoked at once.
const BLOB_LIFETIME_MS = 60_000;

/** Makes the browser save a blob or data URL as `fileName`. Only web modules import this. */
export function downloadUrl(url, fileName) {
  const link = document.createElement('a');
  link.href = url;
  link.download = sanitizeFileName(fileName);
  link.click();
}

export function downloadBlob(blob, fileName) {
  const url = URL.createObjectURL(blob);
  downloadUrl(url, fileName);
  setTimeout(() => URL.revokeObjectURL(url), BLOB_LIFETIME_MS);
}
