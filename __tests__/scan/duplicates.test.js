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
const findGroupPaths = async list =>
  (await findDuplicates(list)).groups.map(group => getPaths(group.entries));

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
  const list = await scanWithoutHashes(FILES);
  const getHashedPaths = recordHashedPaths(list);
  await findDuplicates(list);
  expect(getHashedPaths()).toEqual([
    'Source/Docs/b',
    'Source/a',
    'Source/sameSize',
  ]);
});

test('stored hashes need no access to the source', async () => {
  const list = await scanWithCopy(FILES);
  list.disk.failPath('Source');
  expect(await findGroupPaths(list)).toEqual([['a', 'Docs/b']]);
});

test('stores no hash', async () => {
  const list = await scanWithoutHashes(FILES);
  await findDuplicates(list);
  expect(list.content.entries.filter(entry => entry.sha256 !== null)).toEqual(
    [],
  );
});

test('leaves out empty files, directories and links', async () => {
  const list = await scanWithoutHashes(
    { 'One/empty': '', 'Two/empty': '', a: 'abc' },
    {
      setUp: disk => disk.writeFile('Source/link', 'abc', { type: 'symlink' }),
    },
  );
  expect(await findDuplicates(list)).toEqual({
    groups: [],
    wastedBytes: 0,
    uncheckedCount: 0,
  });
});

test('leaves out removed rows', async () => {
  const list = await scanWithCopy(FILES);
  list.content.removedKeys.add('a');
  expect(await findGroupPaths(list)).toEqual([]);
});

test('ignores an edited size', async () => {
  const list = await scanWithCopy(FILES);
  list.content.edits.set('a', { sizeBytes: 99 });
  expect(await findGroupPaths(list)).toEqual([['a', 'Docs/b']]);
});

test('a file that a rescan found damaged is no duplicate of its intact twin', async () => {
  const list = await scanWithCopy({ a: 'abc', b: 'abc' });
  list.content.entries[0].conflictingHashes = { md5: '00', sha256: '00' };
  expect(await findGroupPaths(list)).toEqual([]);
});

test('finds duplicates among picked files', async () => {
  const source = createFilesSource(['Source/a', 'Copy/a']);
  const list = await scanWithoutHashes(FILES, { source });
  expect(await findGroupPaths(list)).toEqual([['a', 'a']]);
});

test.each([
  ['is unreadable', disk => disk.failPath('Source/a')],
  ['has changed since the scan', disk => disk.writeFile('Source/a', 'longer')],
])('counts a file that %s as unchecked', async (_, changeDisk) => {
  const list = await scanWithoutHashes(FILES);
  changeDisk(list.disk);
  expect(await findDuplicates(list)).toMatchObject({
    groups: [],
    uncheckedCount: 1,
  });
});

test('counts a file of unknown size as unchecked', async () => {
  const list = await scanWithoutHashes(FILES, {
    setUp: disk => disk.failPath('Source/unique'),
  });
  expect((await findDuplicates(list)).uncheckedCount).toBe(1);
});

test('does not hash photos that would be read without their location', async () => {
  const list = await scanWithoutHashes({ 'a.jpg': 'abc', 'b.jpg': 'abc' });
  list.services.photoPermission.isRequiredForMediaFiles = true;
  list.device.photoStatus = 'refused';
  expect(await findDuplicates(list)).toMatchObject({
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
  const list = await scanWithoutHashes(FILES);
  const controller = new AbortController();
  interceptCalls(list.services.fileSystem, 'computeHashes', () =>
    controller.abort(),
  );
  await expect(
    findDuplicates({ ...list, signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'cancelled' });
});
