const path = require('node:path');

const DEVELOPMENT_DIRECTORIES = [
  '__tests__',
  'benchmarks',
  'dev',
  'e2e',
  'test',
];

/** Throws if a bundle's `sourcePaths`, from its source map, include development code. */
function assertReleaseSources(sourcePaths, projectDirectory) {
  const relativePaths = sourcePaths.map(sourcePath =>
    path.relative(projectDirectory, path.resolve(projectDirectory, sourcePath)),
  );
  // If the paths had another base, the check below would pass for any bundle.
  if (!relativePaths.includes('index.js')) {
    throw new Error(`sourcePaths has no index.js in ${projectDirectory}`);
  }
  const developmentPaths = relativePaths.filter(relativePath =>
    DEVELOPMENT_DIRECTORIES.includes(relativePath.split(path.sep)[0]),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `the release bundle contains development code: ${developmentPaths.join(', ')}`,
    );
  }
}

module.exports = { assertReleaseSources };
