const minifyWithTerser = require('metro-minify-terser');

// Metro wraps a module in a call of `__d`, and a polyfill in a function of `global`.
const WRAPPER_PATTERN = /^(__d\(|\(function \(global\))/;

/**
 * Metro's minifier, applied only to code that goes into a bundle. With tree shaking, Expo also
 * passes each module here before it is shaken and wrapped, and then discards that result.
 */
module.exports = function minifyFinalModule(options) {
  return WRAPPER_PATTERN.test(options.code) ? minifyWithTerser(options) : { code: options.code };
};
