import Constants from 'expo-constants';

/** The server's origin: PUBLIC_URL at the time the app was built (see app.config.cjs). */
export const SERVER_URL = Constants.expoConfig.extra.serverUrl;
