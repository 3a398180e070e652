const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Config plugin that raises AsyncStorage's 6 MB limit on Android to `sizeMb`. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return modConfig;
  });
};
