import { File } from 'expo-file-system';

/** Returns a spy on File.createDownloadTask. The library's own mock of the task writes no file. */
export function mockDownloads() {
  return jest
    .spyOn(File, 'createDownloadTask')
    .mockImplementation((url, file) => ({ downloadAsync: async () => file.write(url) }));
}
