// The child process of previewProcess.js. It ends when its parent does.
const { startPreviewServer } = require('../../dev/preview/previewServer');

async function servePreview(mode) {
  const server = await startPreviewServer({ port: 0, mode, isWatching: false });
  process.once('disconnect', server.stop);
  await server.buildBundles();
  process.send(server.url);
}

servePreview(process.argv[2]).catch(error => {
  console.error(error.message);
  process.exit(1);
});
