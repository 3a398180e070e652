const { withNativeWind } = require('nativewind/metro');

/** Adds nativewind to a Metro config. Paths are relative to the repository root. */
function withStyles(metroConfig) {
  return withNativeWind(metroConfig, {
    input: './src/styles/global.css',
    configPath: './tailwind.config.cjs',
    // nativewind's default of 14 would make Android smaller than web.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { withStyles };
