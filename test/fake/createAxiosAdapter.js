import { AxiosError, CanceledError } from 'axios';

function rejectOnAbort(config) {
  return new Promise((_resolve, reject) => {
    config.signal?.addEventListener('abort', () => reject(new CanceledError(undefined, config)));
  });
}

const createNetworkError = (config) =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

/** An axios adapter over `sendRequest`. It fails while `isOffline()`, and if a response `isLost`. */
export function createAxiosAdapter({ sendRequest, isOffline }) {
  return async (config) => {
    if (isOffline()) throw createNetworkError(config);
    const request = {
      method: config.method,
      path: config.url,
      params: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      accessToken: config.headers.get('Authorization')?.replace('Bearer ', ''),
    };
    const { status, body, isLost } = await Promise.race([
      sendRequest(request),
      rejectOnAbort(config),
    ]);
    if (isLost) throw createNetworkError(config);
    const headers = body === undefined ? {} : { 'content-type': 'application/json' };
    const response = { status, headers, data: body, config };
    if (!config.validateStatus || config.validateStatus(status)) return response;
    const message = `Request failed with status code ${status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  };
}
