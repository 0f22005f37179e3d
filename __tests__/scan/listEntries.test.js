import { ErrorCode } from '../../src/runtime/errors';
import { listEntries } from '../../src/scan/listEntries';
import {
  createNumberedFiles,
  createSourceFakes,
  getSortedPaths,
  getSourcePath,
  interceptCall,
  SOURCE_PATH,
} from '../../test/appFixtures';
import { getMemoryUri } from '../../test/fakes/memoryFileSystem';

const TREE = {
  'a.txt': 'a',
  'b.pdf': 'b',
  '.hidden': 'c',
  'Sub/d.pdf': 'd',
  'Sub/e.mp3': 'e',
};

function listSource({ services }, options) {
  return listEntries({
    fileSystem: services.fileSystem,
    uri: getMemoryUri(SOURCE_PATH),
    includeSubdirectories: true,
    ...options,
  });
}

const findEntry = ({ entries }, key) =>
  entries.find(entry => entry.key === key);

test('without subdirectories, lists the direct children, hidden ones included', async () => {
  const { entries } = await listSource(createSourceFakes(TREE), {
    includeSubdirectories: false,
  });
  expect(getSortedPaths(entries)).toEqual(['.hidden', 'Sub', 'a.txt', 'b.pdf']);
});

test('with subdirectories, paths are relative to the source', async () => {
  const listing = await listSource(createSourceFakes(TREE));
  expect(listing.entries).toHaveLength(6);
  expect(findEntry(listing, 'Sub/d.pdf')).toMatchObject({
    name: 'd.pdf',
    relativePath: 'Sub/d.pdf',
  });
});

test('a directory has kind "directory" and no size', async () => {
  expect(findEntry(await listSource(createSourceFakes(TREE)), 'Sub')).toEqual(
    expect.objectContaining({ kind: 'directory', sizeBytes: null }),
  );
});

test('a kind filter omits directory rows but still descends', async () => {
  const { entries } = await listSource(createSourceFakes(TREE), {
    kindFilter: 'pdf',
  });
  expect(getSortedPaths(entries)).toEqual(['Sub/d.pdf', 'b.pdf']);
});

test.each([
  ['SCAN.PDF', 'application/octet-stream', 'pdf'],
  ['Photo.JpG', null, 'image'],
  ['recording', 'audio/mpeg', 'audio'],
])('%s with MIME type %s has kind %s', async (name, mimeType, kind) => {
  const fakes = createSourceFakes();
  fakes.disk.writeFile(getSourcePath(name), 'abc', { mimeType });
  expect(findEntry(await listSource(fakes), name).kind).toBe(kind);
});

test('lists a tree 200 levels deep', async () => {
  const path = `${'d/'.repeat(200)}leaf.txt`;
  const listing = await listSource(createSourceFakes({ [path]: 'abc' }));
  expect(listing.entries).toHaveLength(201);
  expect(findEntry(listing, path).name).toBe('leaf.txt');
});

test('equal names in one directory get distinct keys', async () => {
  const fakes = createSourceFakes({ 'a.txt': 'a' });
  const { fileSystem } = fakes.services;
  const [stat] = await fileSystem.listDirectory(getMemoryUri(SOURCE_PATH));
  fileSystem.listDirectory = async () =>
    ['drive://1', 'drive://2', 'drive://3'].map(uri => ({ ...stat, uri }));
  const { entries } = await listSource(fakes);
  expect(getSortedPaths(entries)).toEqual(['a.txt', 'a.txt', 'a.txt']);
  expect(new Set(entries.map(entry => entry.key)).size).toBe(3);
});

describe('failures', () => {
  test('rejects if the source itself cannot be listed', async () => {
    const fakes = createSourceFakes(TREE);
    fakes.disk.failPath(SOURCE_PATH);
    await expect(listSource(fakes)).rejects.toMatchObject({
      code: ErrorCode.ACCESS_DENIED,
    });
  });

  test.each(['all', 'pdf'])(
    'an unlistable subdirectory is an unreadable row under kind filter %s',
    async kindFilter => {
      const fakes = createSourceFakes(TREE);
      fakes.disk.failPath(getSourcePath('Sub'));
      const listing = await listSource(fakes, { kindFilter });
      expect(listing.failedPaths).toEqual(['Sub']);
      expect(listing.entries.filter(entry => entry.isDirectory)).toMatchObject([
        { readStatus: 'unreadable', errorCode: ErrorCode.ACCESS_DENIED },
      ]);
    },
  );

  test('losing the source leaves its subdirectories unfinished, not failed', async () => {
    const fakes = createSourceFakes(TREE);
    interceptCall(fakes.services.fileSystem, 'listDirectory', 2, () =>
      fakes.disk.failPath(SOURCE_PATH),
    );
    expect(await listSource(fakes)).toMatchObject({
      stopReason: 'sourceLost',
      failedPaths: [],
      unfinishedPaths: ['Sub'],
    });
  });

  test('an abort does not wait for a listing that never completes', async () => {
    const fakes = createSourceFakes(TREE);
    const controller = new AbortController();
    fakes.services.fileSystem.listDirectory = () =>
      new Promise(() => controller.abort());
    expect(
      await listSource(fakes, { signal: controller.signal }),
    ).toMatchObject({ stopReason: 'cancelled', unfinishedPaths: [''] });
  });
});

describe('the entry limit', () => {
  test('counts only the rows that pass the kind filter', async () => {
    const fakes = createSourceFakes({ ...createNumberedFiles(9), ...TREE });
    const listing = await listSource(fakes, {
      kindFilter: 'pdf',
      entryLimit: 2,
    });
    expect(listing.stopReason).toBeNull();
  });

  test('names the unfinished directories', async () => {
    const fakes = createSourceFakes({
      'A/1.txt': '1',
      'B/1.txt': '1',
      'B/2.txt': '2',
      'C/1.txt': '1',
    });
    const listing = await listSource(fakes, { entryLimit: 5 });
    expect(listing.stopReason).toBe('limit');
    expect(listing.unfinishedPaths.sort()).toEqual(['B', 'C']);
  });

  test('cuts at the same entry in whatever order the provider lists', async () => {
    const fakes = createSourceFakes({ c: '', a: '', d: '', b: '' });
    const { entries } = await listSource(fakes, { entryLimit: 2 });
    expect(getSortedPaths(entries)).toEqual(['a', 'b']);
  });
});
