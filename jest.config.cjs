const androidPreset = require('jest-expo/android/jest-preset');

const [, babelOptions] = androidPreset.transform['\\.[jt]sx?$'];
const configFile = require.resolve('./test/app/support/babel.config.cjs');

module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  // With a cold cache, a second worker would compile the same libraries again.
  maxWorkers: 1,
  workerIdleMemoryLimit: '2GB',
  // With a cold cache, the first test compiles most of the app.
  testTimeout: 180_000,
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { ...babelOptions, configFile }],
  },
};
