const OFFLINE_MESSAGE = 'No connection. Check your internet and try again.';
const UNKNOWN_MESSAGE = 'Something went wrong. Please try again.';

/** A failed request. `isOffline` means that the API itself gave no response. */
export class ApiError extends Error {
  constructor({ status = 0, code, message = UNKNOWN_MESSAGE, fields, isOffline = false }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.isOffline = isOffline;
  }
}

export function createOfflineError() {
  return new ApiError({ code: 'offline', message: OFFLINE_MESSAGE, isOffline: true });
}

export function createCanceledError() {
  return new ApiError({ code: 'canceled', message: 'The request was canceled.' });
}

const RETRIED_STATUSES = [401, 408, 429];

/** True if the server refused the request itself, so that repeating it would not help. */
export function isRefusal({ status }) {
  return status >= 400 && status < 500 && !RETRIED_STATUSES.includes(status);
}
