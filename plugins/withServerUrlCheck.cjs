const { withAndroidManifest } = require('expo/config-plugins');

/** Config plugin that stops `expo prebuild` when the app would have no server to talk to. */
module.exports = function withServerUrlCheck(config) {
  return withAndroidManifest(config, (modConfig) => {
    if (!config.extra.serverUrl?.startsWith('https://')) {
      throw new Error("Set PUBLIC_URL in .env to the server's https:// address.");
    }
    return modConfig;
  });
};
