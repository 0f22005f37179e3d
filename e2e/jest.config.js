const { transformIgnorePatterns } = require('../test/jestTransform');

// React Native's preset would add helper calls to the functions that
// `page.evaluate` sends to the browser, where those helpers do not exist.
const BABEL_OPTIONS = {
  configFile: false,
  presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
};

module.exports = {
  rootDir: '..',
  testMatch: ['<rootDir>/e2e/**/*.test.js'],
  transform: { '\\.[cm]?js$': ['babel-jest', BABEL_OPTIONS] },
  transformIgnorePatterns,
  globalSetup: '<rootDir>/e2e/support/globalSetup.js',
  globalTeardown: '<rootDir>/e2e/support/globalTeardown.js',
  testTimeout: 120000,
  maxWorkers: 2,
};
