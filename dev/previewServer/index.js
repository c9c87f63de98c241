const { once } = require('node:events');
const http = require('node:http');
const { setTimeout: sleep } = require('node:timers/promises');
const Metro = require('metro');
const { createPreviewApp } = require('./createPreviewApp');

const BUNDLE_URL = '/dev/preview.bundle?platform=web&dev=true';
const HEALTH_POLLING_INTERVAL_MS = 500;

async function readApiUrl() {
  const { loadLocalConfig, readEnvironment } = await import('../../server/src/config.js');
  return `http://localhost:${loadLocalConfig(readEnvironment()).port}`;
}

function checkServerHealth(serverUrl) {
  return fetch(`${serverUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

async function startPreviewServer() {
  const port = process.env.PREVIEW_PORT ?? '8080';
  const previewUrl = `http://localhost:${port}`;
  const apiUrl = await readApiUrl();
  const config = await Metro.loadConfig({ config: require.resolve('./metro.config'), port });
  await Metro.runServer(config, {
    host: '127.0.0.1',
    unstable_extraMiddleware: [createPreviewApp({ apiUrl, bundleUrl: BUNDLE_URL })],
  });

  console.log(`Building the preview and waiting for ${apiUrl}. The first start takes a minute.`);
  // Unlike fetch, http.get has no timeout that a slow first build could exceed.
  const [bundleResponse] = await once(http.get(`${previewUrl}${BUNDLE_URL}`), 'response');
  bundleResponse.resume();
  if (bundleResponse.statusCode !== 200) {
    console.log(`The preview did not build. Fix the error above, then open ${previewUrl}`);
    return;
  }
  while (!(await checkServerHealth(apiUrl))) {
    await sleep(HEALTH_POLLING_INTERVAL_MS);
  }
  console.log(`The preview is ready at ${previewUrl}`);
}

startPreviewServer();
