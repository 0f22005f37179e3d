import { findDuplicates } from '../../src/scan/duplicates';
import { ABC_SHA256, interceptCalls } from '../../test/appFixtures';
import { getPaths } from '../../test/catalogueFixtures';
import { createFilesSource } from '../../test/fakes/fakeServices';
import {
  recordHashedPaths,
  scanWithCopy,
} from '../../test/verificationFixtures';

const FILES = { a: 'abc', 'Docs/b': 'abc', sameSize: 'xyz', unique: 'longer' };

const scanWithoutHashes = (files, options) =>
  scanWithCopy(files, { includeHashes: false, ...options });
const findGroupPaths = async fixture =>
  (await findDuplicates(fixture)).groups.map(group => getPaths(group.entries));

test('groups files of identical content with the space that they waste', async () => {
  expect(await findDuplicates(await scanWithoutHashes(FILES))).toMatchObject({
    groups: [
      {
        sha256: ABC_SHA256,
        sizeBytes: 3,
        entries: [{ key: 'a' }, { key: 'Docs/b' }],
      },
    ],
    wastedBytes: 3,
    uncheckedCount: 0,
  });
});

test('orders groups by wasted space and their files by path', async () => {
  const files = { x: 'large', y: 'large', f10: 'abc', f2: 'abc', f1: 'abc' };
  expect(await findGroupPaths(await scanWithoutHashes(files))).toEqual([
    ['f1', 'f2', 'f10'],
    ['x', 'y'],
  ]);
});

test('hashes only files that share a size', async () => {
  const fixture = await scanWithoutHashes(FILES);
  const getHashedPaths = recordHashedPaths(fixture);
  await findDuplicates(fixture);
  expect(getHashedPaths()).toEqual([
    'Source/Docs/b',
    'Source/a',
    'Source/sameSize',
  ]);
});

test('stored hashes need no access to the source', async () => {
  const fixture = await scanWithCopy(FILES);
  fixture.disk.failPath('Source');
  expect(await findGroupPaths(fixture)).toEqual([['a', 'Docs/b']]);
});

test('stores no hash', async () => {
  const fixture = await scanWithoutHashes(FILES);
  await findDuplicates(fixture);
  expect(
    fixture.content.entries.filter(entry => entry.sha256 !== null),
  ).toEqual([]);
});

test('leaves out empty files, directories and links', async () => {
  const fixture = await scanWithoutHashes(
    { 'One/empty': '', 'Two/empty': '', a: 'abc' },
    {
      setUp: disk => disk.writeFile('Source/link', 'abc', { type: 'symlink' }),
    },
  );
  expect(await findDuplicates(fixture)).toEqual({
    groups: [],
    wastedBytes: 0,
    uncheckedCount: 0,
  });
});

test('leaves out removed rows', async () => {
  const fixture = await scanWithCopy(FILES);
  fixture.content.removedKeys.add('a');
  expect(await findGroupPaths(fixture)).toEqual([]);
});

test('ignores an edited size', async () => {
  const fixture = await scanWithCopy(FILES);
  fixture.content.edits.set('a', { sizeBytes: 99 });
  expect(await findGroupPaths(fixture)).toEqual([['a', 'Docs/b']]);
});

test('a file that a rescan found damaged is no duplicate of its intact twin', async () => {
  const fixture = await scanWithCopy({ a: 'abc', b: 'abc' });
  fixture.content.entries[0].conflictingHashes = { md5: '00', sha256: '00' };
  expect(await findGroupPaths(fixture)).toEqual([]);
});

test('finds duplicates among picked files', async () => {
  const source = createFilesSource(['Source/a', 'Copy/a']);
  const fixture = await scanWithoutHashes(FILES, { source });
  expect(await findGroupPaths(fixture)).toEqual([['a', 'a']]);
});

test.each([
  ['is unreadable', disk => disk.failPath('Source/a')],
  ['has changed since the scan', disk => disk.writeFile('Source/a', 'longer')],
])('counts a file that %s as unchecked', async (_, changeDisk) => {
  const fixture = await scanWithoutHashes(FILES);
  changeDisk(fixture.disk);
  expect(await findDuplicates(fixture)).toMatchObject({
    groups: [],
    uncheckedCount: 1,
  });
});

test('counts a file of unknown size as unchecked', async () => {
  const fixture = await scanWithoutHashes(FILES, {
    setUp: disk => disk.failPath('Source/unique'),
  });
  expect((await findDuplicates(fixture)).uncheckedCount).toBe(1);
});

test('does not hash photos that would be read without their location', async () => {
  const fixture = await scanWithoutHashes({ 'a.jpg': 'abc', 'b.jpg': 'abc' });
  fixture.services.photoPermission.isRequiredForMediaFiles = true;
  fixture.device.photoStatus = 'refused';
  expect(await findDuplicates(fixture)).toMatchObject({
    groups: [],
    uncheckedCount: 2,
  });
});

test('reports the totals of the hashing', async () => {
  const onProgress = jest.fn();
  await findDuplicates({ ...(await scanWithoutHashes(FILES)), onProgress });
  expect(onProgress).toHaveBeenCalledWith(
    expect.objectContaining({ phase: 'hashing', totalCount: 3, totalBytes: 9 }),
  );
});

test('rejects when it is cancelled', async () => {
  const fixture = await scanWithoutHashes(FILES);
  const controller = new AbortController();
  interceptCalls(fixture.services.fileSystem, 'computeHashes', () =>
    controller.abort(),
  );
  await expect(
    findDuplicates({ ...fixture, signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'cancelled' });
});
