// Needs the output of `npm run bundle:android` and `npm run bundle:ios`.
const assert = require('node:assert/strict');
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const MAX_BUNDLE_BYTES = 7_000_000;
const BUNDLE_PATHS = ['build/android/index.android.bundle', 'build/ios/main.jsbundle'];
const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[process.platform],
  'hermesc',
);
const isHermescMissing = process.platform === 'linux' && process.arch !== 'x64';

/** Returns the names under the project root from which the bundle takes modules. */
function listSourceRoots(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const roots = sources
    .filter((source) => path.isAbsolute(source))
    .map((source) => path.relative(PROJECT_ROOT, source).split(path.sep)[0]);
  return [...new Set(roots)].filter((root) => !root.endsWith('.json')).sort();
}

for (const relativePath of BUNDLE_PATHS) {
  const bundlePath = path.join(PROJECT_ROOT, relativePath);

  describe(relativePath, () => {
    test('contains product code only, and nothing from dev/', () => {
      assert.deepEqual(listSourceRoots(bundlePath), ['index.js', 'node_modules', 'src']);
    });

    test(`has at most ${MAX_BUNDLE_BYTES} bytes`, () => {
      const { size } = fs.statSync(bundlePath);

      assert.ok(size <= MAX_BUNDLE_BYTES, `${relativePath} has ${size} bytes`);
    });

    test('compiles with hermesc', { skip: isHermescMissing && 'no hermesc for Arm Linux' }, () => {
      const hermescArguments = ['-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath];

      const { status, stderr } = spawnSync(HERMESC_PATH, hermescArguments, { encoding: 'utf8' });

      assert.equal(status, 0, stderr);
    });
  });
}
