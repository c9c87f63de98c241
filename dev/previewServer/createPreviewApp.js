const fs = require('node:fs');
const path = require('node:path');
const express = require('express');

const FONT_DIRECTORIES = [
  '../../src/assets/fonts',
  '../../node_modules/@react-native-vector-icons/material-design-icons/fonts',
].map((directory) => path.join(__dirname, directory));

// As on the phone, a font's family is its file name.
function renderFontFaces() {
  return FONT_DIRECTORIES.flatMap((directory) => fs.readdirSync(directory))
    .map((fileName) => path.parse(fileName))
    .filter(({ ext }) => ext === '.ttf')
    .map(({ name, base }) => `@font-face { font-family: '${name}'; src: url('/fonts/${base}'); }`)
    .join('\n');
}

function renderPage({ apiUrl, bundleUrl }) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Volea</title>
    <link rel="icon" href="data:," />
    <style>
      ${renderFontFaces()}
      html, body, #root { height: 100%; margin: 0; overflow: hidden; }
      body { background: dimgray; }
      #root { display: flex; max-width: 430px; margin: 0 auto; }
      input, textarea, select { outline: none; }
      * { scrollbar-width: none; }
    </style>
    <script>document.fonts.forEach((font) => font.load());</script>
  </head>
  <body>
    <div id="root" data-api-url="${apiUrl}"></div>
    <script src="${bundleUrl}"></script>
  </body>
</html>`;
}

/** Serves the fonts, and the preview page at every path so that deep links open. */
function createPreviewApp({ apiUrl, bundleUrl }) {
  const app = express();
  app.use('/fonts', ...FONT_DIRECTORIES.map((directory) => express.static(directory)));
  // NetInfo's browser implementation polls this route to detect connectivity.
  app.head('/', (request, response) => response.end());
  app.get('/{*path}', (request, response, next) => {
    if (!request.get('Accept')?.includes('text/html')) {
      return next();
    }
    response.send(renderPage({ apiUrl, bundleUrl }));
  });
  return app;
}

module.exports = { createPreviewApp };
