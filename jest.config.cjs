const androidPreset = require('jest-expo/android/jest-preset');

const [, babelOptions] = androidPreset.transform['\\.[jt]sx?$'];
const configFile = require.resolve('./test/app/support/babel.config.cjs');
// Metro names the engine too. Without it, Babel also compiles the syntax that Hermes supports.
const caller = { ...babelOptions.caller, engine: 'hermes' };

module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/test/app'],
  setupFilesAfterEnv: [
    '<rootDir>/test/app/support/reduceRenderCost.js',
    '<rootDir>/test/app/support/setup.js',
  ],
  // With a cold cache, a second worker would compile the same libraries again.
  maxWorkers: 1,
  workerIdleMemoryLimit: '2GB',
  // With a cold cache, the first test compiles most of the app.
  testTimeout: 180_000,
  // Looking up a global is slow in Jest's sandbox. Symbol is absent: react-native-svg declares one.
  sandboxInjectedGlobals: [
    'Array',
    'Boolean',
    'Date',
    'Error',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Reflect',
    'Set',
    'String',
  ],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { ...babelOptions, caller, configFile }],
  },
  transformIgnorePatterns: [
    ...androidPreset.transformIgnorePatterns,
    // These are published as plain CommonJS.
    '/node_modules/.+/lib/commonjs/.+\\.js$',
    '/node_modules/react-native/Libraries/Renderer/implementations/',
  ],
};
