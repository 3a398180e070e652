const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const ATTRIBUTES = {
  // Android 8 and older allow plain HTTP by default.
  'android:usesCleartextTraffic': 'false',
  // The interface is in English, and must not be mirrored on a phone that is set to Urdu.
  'android:supportsRtl': 'false',
};

/** Config plugin that sets the attributes of `<application>` that app.json has no key for. */
module.exports = function withApplicationAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    Object.assign(application.$, ATTRIBUTES);
    return modConfig;
  });
};
