const jestTransform = require('../jestTransform');

// Needs soffice (LibreOffice Calc), pdftoppm, xmllint, unzip and sha256sum 9 or later.
module.exports = {
  ...jestTransform,
  rootDir: '../..',
  testEnvironmentOptions: { customExportConditions: ['react-native', 'node'] },
  testMatch: ['<rootDir>/test/interop/**/*.test.js'],
  testTimeout: 300000,
};
