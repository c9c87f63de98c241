// These packages publish ES modules or JSX, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  '@rnmapbox',
  '@sentry',
  '@shopify',
  'immer',
  'react-redux',
  'yaml',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.js'],
  testTimeout: 30_000,
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};
