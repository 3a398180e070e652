import { File, Paths } from 'expo-file-system';

/** Writes `text` to the mock file system, as a native module would, and returns the file's URI. */
export function createCacheFile(fileName, text) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}
