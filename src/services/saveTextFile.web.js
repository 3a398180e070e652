import { downloadBlob } from './downloadUrl.js';

/** Downloads `text` as a UTF-8 file named `fileName`. */
export async function saveTextFile(text, fileName) {
  downloadBlob(new Blob([text]), fileName);
}
