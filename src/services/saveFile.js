import { File } from 'expo-file-system';
import { apiClient, httpClient, requestApi } from './api.js';
import { ApiError } from './apiError.js';
import { shareFile } from './shareFile.js';

/** Streams to disk, because an archive with photos does not fit in a phone's JavaScript heap. */
async function downloadToFile({ path, params }, file) {
  // The native download cannot refresh an expired access token; this request does.
  await requestApi({ path: '/me' });
  const url = httpClient.getUri({ url: path, params });
  const headers = { Authorization: `Bearer ${apiClient.store.getState().accessToken}` };
  try {
    // A task's read timeout is 60 s. That of File.downloadFileAsync is 10 s, too short for mobile data.
    await File.createDownloadTask(url, file, { headers }).downloadAsync();
  } catch {
    const message =
      'The file could not be downloaded. Check your internet, or try again in a minute.';
    throw new ApiError({ code: 'download_failed', message });
  }
}

/** Downloads `GET /api<path>` as `fileName` and opens the share sheet. Throws ApiError. */
export function saveFile({ path, params, fileName }) {
  return shareFile({ fileName, writeFile: (file) => downloadToFile({ path, params }, file) });
}
