import { verifyCopy } from '../../src/scan/verification';
import {
  createDirectorySource,
  createFilesSource,
} from '../../test/fakes/fakeServices';
import {
  COPY_SOURCE,
  describeResults,
  recordHashedPaths,
  scanWithCopy,
} from '../../test/verificationFixtures';

const describeCheck = async (fixture, source) =>
  describeResults(await verifyCopy({ ...fixture, source }));

describe.each([
  ['null', null],
  ['the same directory, picked', createDirectorySource('Source')],
])("against the list's own source, given as %s", (_, source) => {
  test('stored hashes reveal damage that kept the size and date', async () => {
    const fixture = await scanWithCopy({ a: 'alpha', b: 'bravo' });
    fixture.disk.writeFile('Source/b', 'brAvo');
    expect(await describeCheck(fixture, source)).toEqual([
      'a: identical',
      'b: changed (contentDiffers)',
    ]);
  });

  test('a file is never compared with itself', async () => {
    const fixture = await scanWithCopy(
      { a: 'alpha' },
      { includeHashes: false },
    );
    const getHashedPaths = recordHashedPaths(fixture);
    const report = await verifyCopy({ ...fixture, source });
    expect(describeResults(report)).toEqual(['a: unchecked (noStoredHash)']);
    expect(report).toMatchObject({ isOwnSource: true, isSuccessful: false });
    expect(getHashedPaths()).toEqual([]);
  });

  test('a change of size and a deletion need no stored hash', async () => {
    const fixture = await scanWithCopy(
      { a: 'alpha', b: 'bravo' },
      { includeHashes: false },
    );
    fixture.disk.writeFile('Source/a', 'al');
    fixture.disk.removePath('Source/b');
    expect(await describeCheck(fixture, source)).toEqual([
      'a: changed (sizeDiffers)',
      'b: missing',
    ]);
  });
});

test('a directory that contains the source does not count as a copy', async () => {
  const fixture = await scanWithCopy(
    { 'Docs/a': 'alpha' },
    { source: createDirectorySource('Source/Docs'), includeHashes: false },
  );
  expect(await describeCheck(fixture, createDirectorySource('Source'))).toEqual(
    ['a: unchecked (noStoredHash)', 'Docs/a: unchecked (undecided)'],
  );
});

describe('a list of picked files', () => {
  const FILES = { 'One/a.txt': 'first', 'Two/a.txt': 'other' };
  const PICKED_SOURCE = createFilesSource([
    'Source/One/a.txt',
    'Source/Two/a.txt',
  ]);
  const scanPickedFiles = options =>
    scanWithCopy(FILES, {
      source: PICKED_SOURCE,
      includeSubdirectories: false,
      ...options,
    });

  test('copies are found in subdirectories', async () => {
    const report = await verifyCopy({
      ...(await scanPickedFiles()),
      source: COPY_SOURCE,
    });
    expect(describeResults(report)).toEqual(['a.txt: moved', 'a.txt: moved']);
    expect(report.exclusions.subdirectories).toBe(false);
  });

  test('each file of a shared name is checked against itself', async () => {
    const fixture = await scanPickedFiles();
    fixture.disk.writeFile('Source/One/a.txt', 'other');
    expect(await describeCheck(fixture, null)).toEqual([
      'a.txt: changed (contentDiffers)',
      'a.txt: identical',
    ]);
  });

  test('a deleted file is missing, and one whose access lapsed is unchecked', async () => {
    const fixture = await scanPickedFiles();
    fixture.disk.removePath('Source/One');
    fixture.disk.failPath('Source/Two');
    expect(await describeCheck(fixture, null)).toEqual([
      'a.txt: missing',
      'a.txt: unchecked (copyUnreadable)',
    ]);
  });

  test('in a directory, files of a shared name are told apart by content', async () => {
    const fixture = await scanPickedFiles({ includeHashes: false });
    ['Copy/One', 'Copy/Two'].forEach(fixture.disk.removePath);
    fixture.disk.writeFiles({
      'Copy/a.txt': 'other',
      'Copy/a (1).txt': 'first',
    });
    expect(await describeCheck(fixture, COPY_SOURCE)).toEqual([
      'a.txt: moved',
      'a.txt: identical',
    ]);
  });

  test('the directory that holds the files is their own source', async () => {
    const fixture = await scanPickedFiles({ includeHashes: false });
    const source = createDirectorySource('Source/One');
    expect(await verifyCopy({ ...fixture, source })).toMatchObject({
      isOwnSource: true,
      counts: { identical: 0 },
    });
  });

  test('a file is recognised under another URI by its identity', async () => {
    const fixture = await scanPickedFiles({ includeHashes: false });
    fixture.services.fileSystem.getFileIdentity = async uri =>
      uri.replace('Copy', 'Source');
    const source = createDirectorySource('Copy/One');
    expect(await verifyCopy({ ...fixture, source })).toMatchObject({
      isOwnSource: true,
      counts: { identical: 0 },
    });
  });
});

test('an abort does not wait for a pending file identity', async () => {
  const fixture = await scanWithCopy({ a: 'alpha' });
  const controller = new AbortController();
  fixture.services.fileSystem.getFileIdentity = () => {
    controller.abort();
    return new Promise(() => {});
  };
  const report = await verifyCopy({
    ...fixture,
    source: COPY_SOURCE,
    signal: controller.signal,
  });
  expect(describeResults(report)).toEqual(['a: unchecked (cancelled)']);
});
