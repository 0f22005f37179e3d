const jestTransform = require('../jestTransform');

module.exports = {
  ...jestTransform,
  rootDir: '../..',
  testEnvironmentOptions: { customExportConditions: ['react-native', 'node'] },
  testMatch: ['<rootDir>/test/hermes/**/*.test.js'],
  testTimeout: 600000,
};
