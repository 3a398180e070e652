/** The server names a browser from its User-Agent. */
export const DEVICE_HEADERS = {};
