import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sanitizeFileName } from './fileNames.js';

const MIME_TYPES_BY_EXTENSION = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  png: 'image/png',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

/**
 * Calls `writeFile(file)` to fill a cache file named `fileName`, then opens the share sheet. The
 * file of the previous share is deleted first, so that customers' documents do not accumulate.
 */
export async function shareFile({ fileName, writeFile }) {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, sanitizeFileName(fileName));
  await writeFile(file);
  await shareAsync(file.uri, { mimeType: MIME_TYPES_BY_EXTENSION[fileName.split('.').pop()] });
}

/** Shares a temporary file, which a native module named at random, as `fileName`. */
export function shareTemporaryFile({ uri, fileName }) {
  return shareFile({ fileName, writeFile: (file) => new File(uri).move(file) });
}
