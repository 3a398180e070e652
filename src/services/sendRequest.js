import { ApiError, createCanceledError, createOfflineError } from './apiError.js';

const DEFAULT_TIMEOUT_MS = 10_000;
const TOO_LARGE_ERROR = { code: 'too_large', message: 'This is too large to send.' };

const hasContentType = (response, type) => response.headers?.['content-type']?.includes(type);

async function readErrorBody(response, responseType) {
  if (responseType !== 'blob') return response.data?.error;
  return hasContentType(response, 'json') ? JSON.parse(await response.data.text()).error : null;
}

/**
 * Sends one request through the axios instance `http` and returns the response body, or throws an
 * ApiError. A response that is not the API's own (a gateway's error page, a Wi-Fi login page)
 * counts as no response, so it is never mistaken for a save or for a refusal.
 */
export async function sendRequest(http, { method = 'get', path, body, ...axiosOptions }) {
  let response;
  try {
    response = await http.request({
      method,
      url: path,
      data: body,
      timeout: DEFAULT_TIMEOUT_MS,
      validateStatus: null,
      ...axiosOptions,
    });
  } catch {
    throw axiosOptions.signal?.aborted ? createCanceledError() : createOfflineError();
  }

  const { status } = response;
  if (status < 300) {
    if (hasContentType(response, 'text/html') && !axiosOptions.responseType) {
      throw createOfflineError();
    }
    return response.data;
  }
  const errorBody = await readErrorBody(response, axiosOptions.responseType);
  if (errorBody?.code) throw new ApiError({ ...errorBody, status });
  // A proxy applies its own body limit before the API sees the request.
  throw status === 413 ? new ApiError({ ...TOO_LARGE_ERROR, status }) : createOfflineError();
}
