/** On web, Expo's modules return a blob URL in place of a file. */
export function deleteTemporaryFile(uri) {
  URL.revokeObjectURL(uri);
}
