/** The portal and the API share an origin, so requests use relative URLs. */
export const SERVER_URL = '';
