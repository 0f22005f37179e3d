const { fork } = require('node:child_process');
const { once } = require('node:events');

/**
 * Builds and serves the preview on a free loopback port, in a child process so
 * that Jest's NODE_ENV and module hooks do not reach Metro. With PREVIEW_URL
 * set, uses that running preview instead.
 */
async function startPreview({
  mode = process.env.PREVIEW_MODE ?? 'production',
} = {}) {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, async stop() {} };
  }
  const child = fork(require.resolve('./servePreview'), [mode], {
    env: { ...process.env, NODE_ENV: mode },
  });
  const exitPromise = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    exitPromise.then(([exitCode]) =>
      reject(new Error(`the preview server exited with code ${exitCode}`)),
    );
  });
  return {
    url,
    async stop() {
      child.disconnect();
      await exitPromise;
    },
  };
}

module.exports = { startPreview };
