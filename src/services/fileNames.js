// expo-file-system reads a name as part of a URI, so `%` and `#` are unsafe beside the usual ones.
const UNSAFE_CHARACTERS = /[^\w.\u0600-\u06ff]+/g;

/** Makes a name that may hold users' text safe as one file name on Android and Windows. */
export function sanitizeFileName(fileName) {
  return fileName.replace(UNSAFE_CHARACTERS, '-');
}
