import { sanitizeFileName } from './fileNames.js';

/** Makes the browser save a blob or data URL as `fileName`. Only web modules import this. */
export function downloadUrl(url, fileName) {
  const link = document.createElement('a');
  link.href = url;
  link.download = sanitizeFileName(fileName);
  link.click();
}
