const Metro = require('metro');
const { createPreviewApp } = require('./createPreviewApp');

const BUNDLE_URL = '/dev/preview.bundle?platform=web&dev=true';

async function startPreviewServer() {
  const { PORT = '3000', PREVIEW_PORT = '8080' } = process.env;
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
    port: PREVIEW_PORT,
  });
  await Metro.runServer(config, {
    host: 'localhost',
    unstable_extraMiddleware: [
      createPreviewApp({ apiUrl: `http://localhost:${PORT}`, bundleUrl: BUNDLE_URL }),
    ],
  });

  console.log('Building the preview. The first build takes about a minute.');
  const bundleResponse = await fetch(`${previewUrl}${BUNDLE_URL}`);
  await bundleResponse.arrayBuffer();
  console.log(
    bundleResponse.ok
      ? `The preview is ready at ${previewUrl}`
      : `The preview did not build. Fix the error above, then open ${previewUrl}`,
  );
}

startPreviewServer();
