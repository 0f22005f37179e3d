const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const { pipeline } = require('node:stream/promises');
const { stripVTControlCharacters } = require('node:util');
const Metro = require('metro');
const { PROJECT_DIRECTORY } = require('../paths');
const { prepareSampleLibrary } = require('../sample-library/sampleLibrary');
const metroConfig = require('./metroConfig');

const HOST = '127.0.0.1';
const PUBLIC_DIRECTORY = path.join(__dirname, 'public');
const ICON_FONT_PATH =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
const ENTRY_FILES = {
  '/app.js': 'dev/preview/appEntry',
  '/frame.js': 'dev/preview/frame/frameEntry',
};
const CONTENT_TYPES = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

function listDirectoryRoutes(urlPrefix, directory) {
  return fs
    .readdirSync(directory)
    .map(name => [urlPrefix + name, path.join(directory, name)]);
}

/** Maps each URL path to a file. Requests never name a file system path directly. */
function createFileRoutes(sampleLibrary) {
  return new Map([
    ['/', path.join(PUBLIC_DIRECTORY, 'frame.html')],
    ['/app', path.join(PUBLIC_DIRECTORY, 'app.html')],
    ['/fonts/MaterialDesignIcons.ttf', ICON_FONT_PATH],
    ['/sample-library.json', sampleLibrary.manifestPath],
    ...listDirectoryRoutes('/', PUBLIC_DIRECTORY),
    ...listDirectoryRoutes('/fonts/', path.join(PROJECT_DIRECTORY, 'fonts')),
    ...sampleLibrary.filePaths.map(filePath => [
      `/sample-library/${filePath}`,
      path.join(sampleLibrary.directory, filePath),
    ]),
  ]);
}

function getBundleUrl(entryFile, mode) {
  const query = new URLSearchParams({
    platform: 'web',
    dev: mode === 'development',
    minify: false,
    unstable_transformProfile: 'hermes-stable',
  });
  return `/${entryFile}.bundle?${query}`;
}

async function sendFile(response, filePath) {
  response.writeHead(200, {
    'Content-Type':
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    'Cache-Control': 'no-cache',
  });
  await pipeline(fs.createReadStream(filePath), response);
}

function createRequestHandler({ fileRoutes, metro, mode }) {
  return async (request, response) => {
    const { pathname } = new URL(request.url, `http://${HOST}`);
    const filePath = fileRoutes.get(decodeURIComponent(pathname));
    const sendNotFound = () =>
      response.writeHead(404).end(`path ${pathname} has no route`);

    if (filePath) {
      await sendFile(response, filePath);
    } else if (pathname in ENTRY_FILES) {
      const location = getBundleUrl(ENTRY_FILES[pathname], mode);
      response.writeHead(302, { Location: location }).end();
    } else if (/^\/assets\/|\.(bundle|map)$/.test(pathname)) {
      metro.middleware(request, response, sendNotFound);
    } else {
      sendNotFound();
    }
  };
}

async function buildBundle(bundleUrl) {
  const response = await fetch(bundleUrl);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(stripVTControlCharacters(JSON.parse(body).message));
  }
}

/**
 * Serves the frame page at `/` and the app alone at `/app`, on loopback.
 * `mode` is `development` or `production`, and `port` 0 selects a free port.
 * With `isWatching`, each page load includes the latest source changes.
 */
async function startPreviewServer({ port, mode, isWatching }) {
  const [sampleLibrary, metro] = await Promise.all([
    prepareSampleLibrary(),
    Metro.createConnectMiddleware(metroConfig, { watch: isWatching }),
  ]);
  const fileRoutes = createFileRoutes(sampleLibrary);
  const handleRequest = createRequestHandler({ fileRoutes, metro, mode });
  const server = http.createServer((request, response) =>
    handleRequest(request, response).catch(error => response.destroy(error)),
  );
  await once(server.listen(port, HOST), 'listening');
  const url = `http://${HOST}:${server.address().port}`;

  return {
    url,
    buildBundles: () =>
      Promise.all(
        Object.keys(ENTRY_FILES).map(urlPath => buildBundle(url + urlPath)),
      ),
    async stop() {
      server.close();
      server.closeAllConnections();
      await metro.end();
    },
  };
}

module.exports = { startPreviewServer };
