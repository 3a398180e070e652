import { requestApi } from './api.js';
import { downloadUrl } from './downloadUrl.js';

const DOWNLOAD_TIMEOUT_MS = 30 * 60_000;
// Safari reads the blob after the click returns, so its URL cannot be revoked at once.
const BLOB_LIFETIME_MS = 60_000;

/** Downloads `GET /api<path>` as `fileName`. Throws ApiError. */
export async function saveFile({ path, params, fileName }) {
  const blob = await requestApi({
    path,
    params,
    responseType: 'blob',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const url = URL.createObjectURL(blob);
  downloadUrl(url, fileName);
  setTimeout(() => URL.revokeObjectURL(url), BLOB_LIFETIME_MS);
}
