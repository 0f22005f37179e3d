const { execFile } = require('node:child_process');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

const COMPLETION_PREFIX = 'HERMES_COMPLETION ';
const DEFAULT_TIMEOUT_MS = 9 * 60 * 1000;
const MAX_OUTPUT_BYTES = 500 * 1024 * 1024;
const VM_PATH = path.join(
  path.dirname(require.resolve('hermes-engine-cli/package.json')),
  {
    darwin: 'osx-bin/hermes',
    linux: 'linux64-bin/hermes',
    win32: 'win64-bin/hermes.exe',
  }[process.platform],
);
// An optimised, fully compiled script, as in a release build.
const VM_FLAGS = ['-w', '-O', '-eager', '-Xmicrotask-queue'];

const runProcess = promisify(execFile);
const bundlesByEntryPath = new Map();

async function withWorkDirectory(operation) {
  const workDirectory = await fs.realpath(
    await fs.mkdtemp(path.join(os.tmpdir(), 'filetally-hermes-')),
  );
  try {
    return await operation(workDirectory);
  } finally {
    await fs.rm(workDirectory, { recursive: true });
  }
}

function buildBundle(entryPath) {
  return withWorkDirectory(async workDirectory => {
    await runProcess(
      process.execPath,
      [require.resolve('./bundleEntry'), entryPath, workDirectory],
      { env: { ...process.env, NODE_ENV: 'production' } },
    );
    return fs.readFile(path.join(workDirectory, 'bundle.js'), 'utf8');
  });
}

function getBundle(entryPath) {
  if (!bundlesByEntryPath.has(entryPath)) {
    bundlesByEntryPath.set(entryPath, buildBundle(entryPath));
  }
  return bundlesByEntryPath.get(entryPath);
}

function createInvocationScript(input, files) {
  const encodedFiles = Object.entries(files).map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString('base64'),
  ]);
  const invocationJson = JSON.stringify({
    completionPrefix: COMPLETION_PREFIX,
    input,
    files: Object.fromEntries(encodedFiles),
  });
  return `globalThis.invocationJson = ${JSON.stringify(invocationJson)};\n`;
}

function decodeBytes(_key, value) {
  return value?.bytesAsBase64 === undefined
    ? value
    : new Uint8Array(Buffer.from(value.bytesAsBase64, 'base64'));
}

/** The VM exits with status 0 after an unhandled rejection, so only the completion line proves success. */
function parseOutput(entryPath, output) {
  const lines = output.split(/\r?\n/);
  const isCompletionLine = line => line.startsWith(COMPLETION_PREFIX);
  const completionLine = lines.find(isCompletionLine);
  const log = lines.filter(line => !isCompletionLine(line)).join('\n');
  if (completionLine === undefined) {
    throw new Error(`${entryPath} printed no completion line\n${log}`);
  }
  const { result, error } = JSON.parse(
    completionLine.slice(COMPLETION_PREFIX.length),
    decodeBytes,
  );
  if (error !== undefined) {
    throw new Error(`${entryPath} rejected on Hermes: ${error}\n${log}`);
  }
  process.stderr.write(log);
  return result;
}

/**
 * Bundles the module at the absolute `entryPath` with Metro and calls its default
 * export as `entry({ input, files })` on a Hermes VM.
 *
 * `input` is a JSON value and `files` maps names to `Uint8Array`s. Resolves to the
 * entry's result, which may hold JSON values and `Uint8Array`s.
 */
async function runOnHermes({
  entryPath,
  input,
  files = {},
  timeZone = 'UTC',
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  const bundle = await getBundle(entryPath);
  return withWorkDirectory(async workDirectory => {
    const scriptPath = path.join(workDirectory, 'script.js');
    await fs.writeFile(scriptPath, [
      createInvocationScript(input, files),
      bundle,
    ]);
    const { stdout } = await runProcess(VM_PATH, [...VM_FLAGS, scriptPath], {
      env: { ...process.env, TZ: timeZone },
      maxBuffer: MAX_OUTPUT_BYTES,
      timeout: timeoutMs,
    });
    return parseOutput(entryPath, stdout);
  });
}

module.exports = { runOnHermes };
