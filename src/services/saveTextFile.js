import { shareFile } from './shareFile.js';

/** Writes `text` as UTF-8 to a file named `fileName` and opens the share sheet. */
export function saveTextFile(text, fileName) {
  return shareFile({ fileName, writeFile: (file) => file.write(text) });
}
