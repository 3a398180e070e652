const merge = require('lodash/merge');
const minifyWithTerser = require('metro-minify-terser');

// Metro wraps a module in a call of `__d`, and a polyfill in a function of `global`.
const WRAPPER_PATTERN = /^(__d\(|\(function \(global\))/;
const LETTERS = 'etnrisoaculfdphmgvybwxkjqzETNRISOACULFDPHMGVYBWXKJQZ';

function getVariableName(index) {
  const prefixIndex = Math.floor(index / LETTERS.length) - 1;
  return (prefixIndex < 0 ? '' : getVariableName(prefixIndex)) + LETTERS[index % LETTERS.length];
}

// By default, Terser orders the letters anew for each module. One order for all compresses better.
const TERSER_OPTIONS = { mangle: { nth_identifier: { get: getVariableName } } };

/**
 * Metro's minifier, applied only to code that goes into a bundle. With tree shaking, Expo also
 * passes each module here before it is shaken and wrapped, and then discards that result.
 */
module.exports = function minifyFinalModule(options) {
  if (!WRAPPER_PATTERN.test(options.code)) return { code: options.code };
  return minifyWithTerser({ ...options, config: merge({}, options.config, TERSER_OPTIONS) });
};
