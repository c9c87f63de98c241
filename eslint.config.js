const fs = require('node:fs');
const path = require('node:path');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const SHARED_DIRECTORIES = [
  'api',
  'components',
  'hooks',
  'i18n',
  'realtime',
  'services',
  'store',
  'theme',
  'utils',
].map((name) => `./src/${name}`);

const featureNames = fs
  .readdirSync(path.join(__dirname, 'src/features'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const importZones = [
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test', './e2e', './server'],
    message: 'Product code imports no dev, test or server code.',
  },
  {
    target: SHARED_DIRECTORIES,
    from: ['./src/features', './src/navigation'],
    message: 'Imports run from navigation to features to shared code.',
  },
  { target: './src/features', from: './src/navigation', message: 'Navigate by route name.' },
  ...featureNames.map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`, ...featureNames.map((otherName) => `./${otherName}/index.js`)],
    message: 'Import another feature through its index.js.',
  })),
];

module.exports = [
  { ignores: ['android/', 'build/', 'ios/', 'server/', 'vendor/', '**/*.d.ts'] },
  // The code is plain JavaScript, which ESLint's own parser reads much faster than Babel's.
  ...reactNativeConfig.filter(({ languageOptions }) => !languageOptions?.parser),
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { import: importPlugin },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    // The rule walks the whole import graph again for each file that nothing imports.
    files: ['**/*.{test,spec,screens}.js'],
    rules: { 'import/no-cycle': 'off' },
  },
  {
    files: ['src/**/*.js', 'index.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window'],
    },
  },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['dev/**/*.js', 'e2e/**/*.js', 'scripts/**/*.js', 'test/**/*.js', '**/*.test.js'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    files: ['e2e/**/*.js'],
    // Playwright's fixtures take a `use` callback, and its API resembles Jest's only in name.
    rules: { 'react-hooks/rules-of-hooks': 'off', 'jest/valid-expect': 'off' },
  },
];
