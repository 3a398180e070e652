/** The portal and the API share an origin, so requests use relative URLs. */
export const SERVER_URL = '';

export const PORTAL_URL = window.location.origin;
