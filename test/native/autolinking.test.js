const fs = require('node:fs');
const { dependencies } = require('../../package.json');
const {
  getLinkedLibraries,
  getPath,
  loadAutolinkingConfig,
} = require('./project');

const config = loadAutolinkingConfig();

const hasPodspec = name =>
  fs
    .readdirSync(getPath(`node_modules/${name}`))
    .some(fileName => fileName.endsWith('.podspec'));

const nativeLibraryNames = Object.keys(dependencies).filter(
  name => name !== 'react-native' && hasPodspec(name),
);

test.each([
  [
    'android',
    ['@react-native-camera-roll/camera-roll', 'react-native-image-picker'],
  ],
  ['ios', ['react-native-system-navigation-bar']],
])('%s links every native library except %j', (platform, expectedNames) => {
  const linkedNames = getLinkedLibraries(config, platform).map(
    ({ name }) => name,
  );
  expect(
    nativeLibraryNames.filter(name => !linkedNames.includes(name)),
  ).toEqual(expectedNames);
});

test('the command line finds both projects', () => {
  expect(config.project).toMatchObject({
    android: { applicationId: 'app.filetally', mainActivity: '.MainActivity' },
    ios: { xcodeProject: { name: 'FileTally.xcodeproj' } },
  });
});
