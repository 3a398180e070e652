import { requestApi } from './api.js';
import { downloadBlob } from './downloadUrl.js';

const DOWNLOAD_TIMEOUT_MS = 30 * 60_000;

/** Downloads `GET /api<path>` as `fileName`. Throws ApiError. */
export async function saveFile({ path, params, fileName }) {
  const blob = await requestApi({
    path,
    params,
    responseType: 'blob',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  downloadBlob(blob, fileName);
}
