// Builds the Android and iOS release bundles as the native builds do, with
// `react-native bundle` and then hermesc. Neither SDK is needed.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { BUILD_DIRECTORY, PROJECT_DIRECTORY } = require('./paths');
const { assertReleaseSources } = require('./releaseSources');

const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const getPackageDirectory = name =>
  path.dirname(require.resolve(`${name}/package.json`));

const formatFileSize = filePath =>
  `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;

function runProgram(executablePath, programArguments) {
  execFileSync(executablePath, programArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildPlatform(platform) {
  const outputDirectory = path.join(BUILD_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  runProgram(process.execPath, [
    path.join(getPackageDirectory('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const { sections } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sections.flatMap(section => section.map.sources);
  assertReleaseSources(sourcePaths, PROJECT_DIRECTORY);

  runProgram(
    path.join(
      getPackageDirectory('hermes-compiler'),
      'hermesc',
      HERMESC_PATHS_BY_HOST[process.platform],
    ),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
}

try {
  PLATFORMS.forEach(buildPlatform);
} catch (error) {
  console.error(`bundle: ${error.message}`);
  process.exitCode = 1;
}
