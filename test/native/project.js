const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');

const getPath = relativePath => path.resolve(ROOT_DIRECTORY, relativePath);
const readText = relativePath => fs.readFileSync(getPath(relativePath), 'utf8');

/** Returns the paths of the files under `directory` that match `pattern`, each prefixed with `directory`. */
function findFiles(directory, pattern) {
  return fs
    .readdirSync(getPath(directory), { recursive: true })
    .filter(relativePath => pattern.test(relativePath))
    .map(relativePath => path.join(directory, relativePath));
}

function runReactNative(...commandArguments) {
  return execFileSync(
    process.execPath,
    [getPath('node_modules/react-native/cli.js'), ...commandArguments],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8', stdio: 'pipe' },
  );
}

const loadAutolinkingConfig = () => JSON.parse(runReactNative('config'));

function getLinkedLibraries(config, platform) {
  return Object.values(config.dependencies).filter(
    library => library.platforms[platform],
  );
}

module.exports = {
  findFiles,
  getLinkedLibraries,
  getPath,
  loadAutolinkingConfig,
  readText,
  runReactNative,
};
