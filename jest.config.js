const jestTransform = require('./test/jestTransform');

const PLATFORM_TEST_DIRECTORIES = ['screens', 'common', 'device'];
const PLATFORM_TEST_PATTERN = `<rootDir>/__tests__/(${PLATFORM_TEST_DIRECTORIES.join('|')})/`;

/** Runs the tests that need React Native. `*.ios.test.js` and `*.android.test.js` run on one platform. */
function createPlatformProject(platform, otherPlatform) {
  return {
    ...jestTransform,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setupPlatform.js'],
    testMatch: PLATFORM_TEST_DIRECTORIES.map(
      directory => `<rootDir>/__tests__/${directory}/**/*.test.js`,
    ),
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.js$`],
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...jestTransform,
      displayName: 'node',
      testEnvironmentOptions: {
        customExportConditions: ['react-native', 'node'],
      },
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: [PLATFORM_TEST_PATTERN],
    },
    createPlatformProject('ios', 'android'),
    createPlatformProject('android', 'ios'),
  ],
};
