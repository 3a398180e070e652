const { withAppBuildGradle } = require('expo/config-plugins');

// Gradle merges a second `android` block into the first, so the template's text needs no editing.
// Without the properties a release build fails; it never falls back to the public debug key.
const RELEASE_SIGNING_BLOCK = `
android {
    signingConfigs {
        release {
            if (project.hasProperty('QISTWAR_KEYSTORE_FILE')) {
                storeFile file(QISTWAR_KEYSTORE_FILE)
                storePassword QISTWAR_KEYSTORE_PASSWORD
                keyAlias QISTWAR_KEY_ALIAS
                keyPassword QISTWAR_KEY_PASSWORD
            }
        }
    }
    buildTypes.release.signingConfig signingConfigs.release
}
`;

/** Config plugin that signs release builds with the key named in the user's gradle.properties. */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(RELEASE_SIGNING_BLOCK)) {
      modConfig.modResults.contents += RELEASE_SIGNING_BLOCK;
    }
    return modConfig;
  });
};
