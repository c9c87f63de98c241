// Usage: node dev/previewServer/buildBundle.js <output file>
const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');

async function buildBundle(outputPath) {
  const config = await Metro.loadConfig({ config: require.resolve('./metro.config') });
  const { code } = await Metro.runBuild(config, {
    entry: 'dev/preview.js',
    platform: 'web',
    dev: false,
    minify: false,
  });
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  fs.writeFileSync(outputPath, code);
}

buildBundle(process.argv[2]);
