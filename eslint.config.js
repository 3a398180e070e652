import { readdirSync } from 'node:fs';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_CODE = ['./index.js', './App.js', './src'];
const UI_CODE = ['./src/navigation', './src/screens', './src/components', './src/hooks'];

const SCREEN_AREAS = readdirSync(new URL('src/screens', import.meta.url));

// Code in `target` may not import from `from`.
const FORBIDDEN_IMPORTS = [
  {
    target: [...APP_CODE, './core', './server', './plugins'],
    from: ['./dev', './test', './bench'],
  },
  { target: './core', from: ['./src', './server'] },
  { target: './server', from: './src' },
  { target: APP_CODE, from: './server' },
  { target: './src/services', from: [...UI_CODE, './src/stores'] },
  { target: './src/stores', from: UI_CODE },
  { target: ['./src/components', './src/hooks'], from: ['./src/screens', './src/navigation'] },
  { target: './src/screens', from: './src/navigation' },
  ...SCREEN_AREAS.map((area) => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [`./${area}`],
  })),
];

export default defineConfig([
  globalIgnores([
    'android/',
    'build/',
    'dist/',
    '**/.expo/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': ['error', { zones: FORBIDDEN_IMPORTS }],
      // `fc.assert` and `pg.Pool` are how those libraries document their use.
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 250],
    },
  },
  {
    files: ['core/**', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        {
          name: 'Intl',
          message: 'Its output differs on Hermes. Use core/money.js or core/days.js.',
        },
      ],
    },
  },
  {
    files: ['{server,dev,test,bench}/**', '**/*.cjs', '*.config.js'],
    languageOptions: { globals: globals.node },
    // This rule concerns variables that Metro inlines into the app.
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  // Playwright's fixtures call a parameter named `use`, which is not React's.
  { files: ['test/e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
