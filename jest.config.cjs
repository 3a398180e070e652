const androidPreset = require('jest-expo/android/jest-preset');

const [, babelOptions] = androidPreset.transform['\\.[jt]sx?$'];

module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  testTimeout: 60_000,
  transform: {
    // Jest runs the app as CommonJS, where the routes' `import()` calls need a transform.
    '\\.[jt]sx?$': ['babel-jest', { ...babelOptions, plugins: ['dynamic-import-node'] }],
  },
};
