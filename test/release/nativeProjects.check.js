const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const { loadConfigAsync } = require('@react-native-community/cli');
const packageJson = require('../../package.json');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

function listFileNames(relativePath, extension) {
  const fileNames = fs.readdirSync(path.join(PROJECT_ROOT, relativePath));
  return fileNames.filter((fileName) => fileName.endsWith(extension));
}

/** Includes transitive packages, which autolink only when package.json also lists them. */
function listNativePackageNames() {
  return Object.keys(JSON.parse(readProjectFile('package-lock.json')).packages)
    .filter((directory) => directory !== 'node_modules/react-native')
    .filter((directory) => fs.existsSync(path.join(PROJECT_ROOT, directory)))
    .filter((directory) => listFileNames(directory, '.podspec').length > 0)
    .map((directory) => directory.replace('node_modules/', ''));
}

for (const platform of ['android', 'ios']) {
  test(`every native package autolinks on ${platform}`, async () => {
    const { dependencies } = await loadConfigAsync({ projectRoot: PROJECT_ROOT });

    const linkedNames = Object.keys(dependencies).filter(
      (name) => dependencies[name].platforms[platform],
    );

    assert.deepEqual(linkedNames.sort(), listNativePackageNames().sort());
  });
}

for (const fontFileName of listFileNames('src/assets/fonts', '.ttf')) {
  test(`the iOS project bundles and registers ${fontFileName}`, () => {
    assert.ok(readProjectFile('ios/Volea.xcodeproj/project.pbxproj').includes(fontFileName));
    assert.ok(readProjectFile('ios/Volea/Info.plist').includes(fontFileName));
  });
}

test('both projects have the version of package.json', () => {
  const [, androidVersion] = readProjectFile('android/app/build.gradle').match(
    /versionName "(.+)"/,
  );
  const [, iosVersion] = readProjectFile('ios/Volea.xcodeproj/project.pbxproj').match(
    /MARKETING_VERSION = (.+);/,
  );

  assert.deepEqual([androidVersion, iosVersion], [packageJson.version, packageJson.version]);
});
