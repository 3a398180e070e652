import { File } from 'expo-file-system';

/** Deletes a file that a native module wrote to the app's cache. */
export function deleteTemporaryFile(uri) {
  new File(uri).delete();
}
