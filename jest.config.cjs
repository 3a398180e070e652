const androidPreset = require('jest-expo/android/jest-preset');

const [, babelOptions] = androidPreset.transform['\\.[jt]sx?$'];

module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: 2,
  testTimeout: 60_000,
  transform: {
    // Jest runs the app as CommonJS, where the routes' `import()` calls need a transform.
    '\\.[jt]sx?$': ['babel-jest', { ...babelOptions, plugins: ['dynamic-import-node'] }],
  },
};
