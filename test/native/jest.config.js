// Checks of the native projects that need no SDK. None of them compiles native code.
module.exports = {
  displayName: 'native',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/native/*.test.js'],
  testTimeout: 300000,
  transform: {},
};
