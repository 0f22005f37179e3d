// Usage: node bundleEntry.js <entryPath> <workDirectory>
//
// Writes <workDirectory>/bundle.js: the shims, then the entry module, resolved
// and transformed with the app's Metro configuration. It runs in its own process
// so that Jest's module registry and NODE_ENV do not reach Metro.
const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const Metro = require('metro');
const appConfig = require('../../metro.config');

const toLiteral = JSON.stringify;

async function bundleEntry(entryPath, workDirectory) {
  const mainPath = path.join(workDirectory, 'main.js');
  fs.writeFileSync(
    mainPath,
    `require(${toLiteral(require.resolve('./shims'))});
     require(${toLiteral(require.resolve('./invokeEntry'))}).invokeEntry(
       () => require(${toLiteral(entryPath)}).default,
     );`,
  );
  const config = mergeConfig(appConfig, {
    maxWorkers: 1,
    reporter: { update() {} },
    watchFolders: [appConfig.projectRoot, workDirectory],
    resolver: { useWatchman: false },
    // React Native's start-up code needs native modules that a bare VM lacks.
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
  });
  const { code } = await Metro.runBuild(config, {
    entry: mainPath,
    platform: 'android',
    dev: false,
    minify: false,
    // Unlike the phone's profile, this one also lowers classes.
    unstable_transformProfile: 'default',
  });
  fs.writeFileSync(path.join(workDirectory, 'bundle.js'), code);
}

bundleEntry(...process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
