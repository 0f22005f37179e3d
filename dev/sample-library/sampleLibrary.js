const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { loadModule } = require('../loadModule');
const { BUILD_DIRECTORY } = require('../paths');

const CACHE_DIRECTORY = path.join(BUILD_DIRECTORY, 'sample-library');

function hashGeneratorSources() {
  const hash = createHash('sha256');
  for (const name of fs.readdirSync(__dirname, { recursive: true }).sort()) {
    const sourcePath = path.join(__dirname, name);
    if (fs.statSync(sourcePath).isFile()) {
      hash.update(fs.readFileSync(sourcePath));
    }
  }
  return hash.digest('hex').slice(0, 12);
}

/** Writes to a temporary directory first, so a concurrent run never sees a partial library. */
async function generateLibrary(outputDirectory) {
  const { writeLibrary } = await loadModule(require.resolve('./writeLibrary'));
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const temporaryDirectory = fs.mkdtempSync(`${outputDirectory}-`);
  try {
    await writeLibrary(temporaryDirectory, path.join(__dirname, 'media'));
    if (!fs.existsSync(outputDirectory)) {
      fs.renameSync(temporaryDirectory, outputDirectory);
    }
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

/** Generates the sample library into build/, unless this version of it is already there. */
async function prepareSampleLibrary() {
  const outputDirectory = path.join(CACHE_DIRECTORY, hashGeneratorSources());
  if (!fs.existsSync(outputDirectory)) {
    await generateLibrary(outputDirectory);
  }
  const manifestPath = path.join(outputDirectory, 'manifest.json');
  return {
    directory: path.join(outputDirectory, 'files'),
    manifestPath,
    filePaths: JSON.parse(fs.readFileSync(manifestPath, 'utf8'))
      .filter(record => record.type === 'file')
      .map(record => record.path),
  };
}

module.exports = { prepareSampleLibrary };
