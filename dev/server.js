const { startPreviewServer } = require('./preview/previewServer');

const DEFAULT_PORT = 5180;
const MAX_PORT = 65535;

function parsePort(text = String(DEFAULT_PORT)) {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new Error(`PORT "${text}" is not an integer from 0 to ${MAX_PORT}`);
  }
  return Number(text);
}

async function runPreview() {
  const port = parsePort(process.env.PORT);
  console.log('Building the preview. The first build takes about a minute.');
  const { url, buildBundles } = await startPreviewServer({
    port,
    mode: 'development',
    isWatching: true,
  });
  // A build error leaves the server running: the next page load builds again.
  await buildBundles().catch(error => console.error(error.message));
  console.log(`FileTally preview: ${url}`);
}

runPreview().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Set PORT to a free port.`
      : error.message,
  );
  process.exit(1);
});
