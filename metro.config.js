const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const UNBUNDLED_DIRECTORIES = ['server', 'build', 'screenshots', 'test-results'];
const envFilePath = path.join(__dirname, '.env');

function createDirectoryPattern(directoryName) {
  const directoryPath = path.join(__dirname, directoryName).replace(/\W/g, '\\$&');
  return new RegExp(`^${directoryPath}([/\\\\]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the values of .env, so cached transforms are valid only for the same file.
  cacheVersion: fs.existsSync(envFilePath) ? fs.readFileSync(envFilePath, 'utf8') : '',
  resolver: { blockList: UNBUNDLED_DIRECTORIES.map(createDirectoryPattern) },
});
