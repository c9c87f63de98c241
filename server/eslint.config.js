import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

// Imports run one way: routes → workflows → services → queries.
const restrictedZones = [
  { target: ['./src', './bin', './migrations'], from: ['./dev', './scripts', './bench'] },
  { target: ['./src', './bin', './migrations', './dev', './scripts', './bench'], from: './test' },
  {
    target: ['./src/database', './src/problems', './src/utils'],
    from: ['./src/features', './src/workflows'],
  },
  {
    target: './src/features/*/*[qQ]ueries.js',
    from: ['./src/features/*/*[sS]ervice.js', './src/workflows/**'],
  },
  { target: './src/features/*/*[sS]ervice.js', from: './src/workflows/**' },
  {
    target: ['./src/features/*/!(feature).js', './src/workflows/**'],
    from: ['./src/features/*/*[rR]outes.js', './src/features/*/feature.js'],
  },
];

export default [
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module', globals: globals.nodeBuiltin },
    plugins: { import: importPlugin },
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: restrictedZones },
      ],
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
];
