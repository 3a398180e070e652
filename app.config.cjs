/** Adds the server's address to app.json. The Android app reads it through expo-constants. */
module.exports = function createAppConfig({ config }) {
  return { ...config, extra: { serverUrl: process.env.PUBLIC_URL?.replace(/\/$/, '') } };
};
