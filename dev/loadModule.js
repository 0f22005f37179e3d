const { createRequire } = require('node:module');
const vm = require('node:vm');
const esbuild = require('esbuild');

/**
 * Returns the exports of an ES module written like those in src/, which Node
 * cannot load directly. Only the project's own files are bundled, in memory,
 * which is much faster than Babel.
 */
async function loadModule(entryPath) {
  const { outputFiles } = await esbuild.build({
    entryPoints: [entryPath],
    bundle: true,
    packages: 'external',
    platform: 'node',
    supported: { 'dynamic-import': false },
    write: false,
    logLevel: 'silent',
  });
  const loadedModule = { exports: {} };
  vm.compileFunction(outputFiles[0].text, ['module', 'require'], {
    filename: `${entryPath} (bundled)`,
  })(loadedModule, createRequire(entryPath));
  return loadedModule.exports;
}

module.exports = { loadModule };
