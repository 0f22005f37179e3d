import { verifyCopy } from '../../src/scan/verification';
import {
  COPY_SOURCE,
  describeResults,
  recordHashedPaths,
  scanWithCopy,
} from '../../test/verificationFixtures';

const FILES = { 'a.txt': 'alpha', 'Docs/b.txt': 'bravo!' };

const verify = fixture => verifyCopy({ ...fixture, source: COPY_SOURCE });
const describeCopy = async fixture => describeResults(await verify(fixture));

function moveCopyFile({ disk }, fromPath, toPath, content) {
  disk.removePath(`Copy/${fromPath}`);
  disk.writeFile(`Copy/${toPath}`, content);
}

describe.each([true, false])('with includeHashes %s', includeHashes => {
  test('an exact copy is successful', async () => {
    const report = await verify(await scanWithCopy(FILES, { includeHashes }));
    expect(report).toMatchObject({
      counts: {
        identical: 2,
        changed: 0,
        moved: 0,
        missing: 0,
        new: 0,
        unchecked: 0,
      },
      isComplete: true,
      isSuccessful: true,
      isOwnSource: false,
    });
  });

  test('each fault in a copy of 1,000 files is reported once', async () => {
    const getPath = index => `Set ${index % 10}/file ${index}.bin`;
    const getContent = index => `content ${1000 + index}`;
    const files = { 'Caf\u00e9/r\u00e9sum\u00e9.bin': getContent(999) };
    for (let index = 0; index < 999; index++) {
      files[getPath(index)] = getContent(index);
    }
    const fixture = await scanWithCopy(files, { includeHashes });
    const { disk } = fixture;
    disk.writeFile(`Copy/${getPath(1)}`, 'Content 1001');
    disk.writeFile(`Copy/${getPath(2)}`, 'content');
    moveCopyFile(fixture, getPath(3), 'Set 3/renamed.bin', getContent(3));
    moveCopyFile(fixture, getPath(4), 'Other/file 4.bin', getContent(4));
    disk.removePath(`Copy/${getPath(5)}`);
    disk.writeFile('Copy/Set 6/added.bin', 'content 9999');
    disk.failPath(`Copy/${getPath(7)}`);
    moveCopyFile(
      fixture,
      'Caf\u00e9',
      'Cafe\u0301/re\u0301sume\u0301.bin',
      getContent(999),
    );

    const report = await verify(fixture);

    expect(
      describeResults(report).filter(line => !line.endsWith('identical')),
    ).toEqual([
      'Set 1/file 1.bin: changed (contentDiffers)',
      'Set 2/file 2.bin: changed (sizeDiffers)',
      'Set 3/file 3.bin: moved',
      'Set 4/file 4.bin: moved',
      'Set 5/file 5.bin: missing',
      'Set 6/added.bin: new',
      'Set 7/file 7.bin: unchecked (copyUnreadable)',
    ]);
    expect(report).toMatchObject({
      counts: { identical: 994 },
      isComplete: false,
      isSuccessful: false,
    });
  });

  test('the check changes no row', async () => {
    const fixture = await scanWithCopy(FILES, { includeHashes });
    const entriesJson = JSON.stringify(fixture.content.entries);
    fixture.disk.writeFile('Copy/a.txt', 'ALPHA');
    await verify(fixture);
    expect(JSON.stringify(fixture.content.entries)).toBe(entriesJson);
  });
});

describe('hashing', () => {
  test('stored hashes need no access to the source', async () => {
    const fixture = await scanWithCopy(FILES);
    fixture.disk.failPath('Source');
    fixture.catalogue.status = 'error';
    expect((await verify(fixture)).isSuccessful).toBe(true);
  });

  test('nothing is hashed where sizes decide', async () => {
    const fixture = await scanWithCopy(FILES, { includeHashes: false });
    fixture.disk.writeFile('Copy/a.txt', 'al');
    moveCopyFile(fixture, 'Docs/b.txt', 'c.txt', 'charlie');
    const getHashedPaths = recordHashedPaths(fixture);
    expect(await describeCopy(fixture)).toEqual([
      'a.txt: changed (sizeDiffers)',
      'c.txt: new',
      'Docs/b.txt: missing',
    ]);
    expect(getHashedPaths()).toEqual([]);
  });

  test('the copy is not hashed when its original cannot be read', async () => {
    const fixture = await scanWithCopy(
      { a: 'alpha' },
      { includeHashes: false },
    );
    fixture.disk.failPath('Source');
    const getHashedPaths = recordHashedPaths(fixture);
    expect(await describeCopy(fixture)).toEqual([
      'a: unchecked (sourceUnreadable)',
    ]);
    expect(getHashedPaths()).toEqual([]);
  });

  test('an original that changed after the scan does not supply the hash', async () => {
    const fixture = await scanWithCopy(
      { a: 'alpha' },
      { includeHashes: false },
    );
    fixture.disk.writeFile('Source/a', 'ALPHA', { modifiedAt: 5000 });
    expect(await describeCopy(fixture)).toEqual([
      'a: unchecked (sourceChanged)',
    ]);
  });

  test('a file of unknown size is compared by hash', async () => {
    const fixture = await scanWithCopy({ a: 'alpha' });
    fixture.content.entries[0].sizeBytes = null;
    moveCopyFile(fixture, 'a', 'b', 'alpha');
    expect(await describeCopy(fixture)).toEqual(['a: moved']);
  });

  test('edits are ignored', async () => {
    const fixture = await scanWithCopy(FILES);
    fixture.content.edits.set('a.txt', { relativePath: 'z.txt', sizeBytes: 1 });
    expect((await verify(fixture)).isSuccessful).toBe(true);
  });
});

describe('moves', () => {
  test('a moved file has both paths and both hashes', async () => {
    const fixture = await scanWithCopy({ a: 'alpha' });
    moveCopyFile(fixture, 'a', 'b', 'alpha');
    const [entry] = fixture.content.entries;
    expect((await verify(fixture)).results).toMatchObject([
      {
        entry,
        copyEntry: { relativePath: 'b' },
        sha256: entry.sha256,
        copySha256: entry.sha256,
      },
    ]);
  });

  test('one file in the copy accounts for one row, preferring its name', async () => {
    const fixture = await scanWithCopy({ a: 'same', b: 'same' });
    fixture.disk.removePath('Copy/a');
    moveCopyFile(fixture, 'b', 'Docs/b', 'same');
    expect(await describeCopy(fixture)).toEqual(['a: missing', 'b: moved']);
  });

  test('a further copy of an identical file is new', async () => {
    const fixture = await scanWithCopy({ a: 'alpha' });
    fixture.disk.writeFile('Copy/b', 'alpha');
    const report = await verify(fixture);
    expect(describeResults(report)).toEqual(['a: identical', 'b: new']);
    expect(report).toMatchObject({ isComplete: true, isSuccessful: false });
  });

  test('a move to an unreadable file is neither missing nor new', async () => {
    const fixture = await scanWithCopy({ a: 'alpha' });
    moveCopyFile(fixture, 'a', 'b', 'alpha');
    fixture.disk.failPath('Copy/b');
    expect(await describeCopy(fixture)).toEqual([
      'a: unchecked (undecided)',
      'b: unchecked (copyUnreadable)',
    ]);
  });

  test('two names that differ only in normalisation stay two files', async () => {
    const fixture = await scanWithCopy({ '\u00e9': 'one', 'e\u0301': 'two' });
    fixture.disk.removePath('Copy/\u00e9');
    expect((await describeCopy(fixture)).sort()).toEqual([
      'e\u0301: identical',
      '\u00e9: missing',
    ]);
  });
});

test('progress goes from listing to hashing, with totals', async () => {
  const fixture = await scanWithCopy(FILES, { includeHashes: false });
  const onProgress = jest.fn();
  await verify({ ...fixture, onProgress });
  expect(onProgress.mock.calls[0][0].phase).toBe('listing');
  expect(onProgress.mock.lastCall[0]).toMatchObject({
    phase: 'hashing',
    foundCount: 3,
    totalCount: 4,
    totalBytes: 22,
  });
});

test('a copy that cannot be listed rejects with its error code', async () => {
  const fixture = await scanWithCopy(FILES);
  fixture.disk.failPath('Copy');
  await expect(verify(fixture)).rejects.toMatchObject({ code: 'accessDenied' });
});
