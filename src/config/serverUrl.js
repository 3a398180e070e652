import Constants from 'expo-constants';

/** The server's origin: PUBLIC_URL at the time the app was built (see app.config.cjs). */
export const SERVER_URL = Constants.expoConfig.extra.serverUrl;

/** The portal's absolute URL, for links that leave the app. */
export const PORTAL_URL = SERVER_URL;
