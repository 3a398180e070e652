// A library's imports load on first use, so Jest neither compiles nor runs the unused ones.
const LAZY_PRESET_OPTIONS = { jsxImportSource: 'nativewind', lazyImports: () => true };

module.exports = {
  extends: '../../../babel.config.cjs',
  // Jest runs the app as CommonJS, where the routes' `import()` calls need a transform.
  plugins: ['dynamic-import-node'],
  overrides: [{ test: /node_modules/, presets: [['babel-preset-expo', LAZY_PRESET_OPTIONS]] }],
};
