import { assertReleaseSources } from '../../dev/releaseSources';

const checkSources = sourcePaths => () =>
  assertReleaseSources(sourcePaths, '/dev/project');

test('accepts the app and a package that has a test directory', () => {
  expect(
    checkSources([
      '__prelude__',
      '/dev/project/index.js',
      '/dev/project/src/device/store.js',
      '/dev/project/node_modules/library/test/index.js',
    ]),
  ).not.toThrow();
});

test.each(['dev/fakes/volume.js', 'test/fakes/memoryStore.js'])(
  'rejects %s',
  relativePath => {
    expect(
      checkSources(['/dev/project/index.js', `/dev/project/${relativePath}`]),
    ).toThrow(`contains development code: ${relativePath}`);
  },
);

test('rejects paths with another base directory', () => {
  expect(checkSources(['/other/index.js'])).toThrow('has no index.js');
});
