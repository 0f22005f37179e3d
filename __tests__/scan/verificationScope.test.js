import { ENTRY_LIMIT } from '../../src/scan/listEntries';
import { verifyCopy } from '../../src/scan/verification';
import {
  COPY_SOURCE,
  describeResults,
  recordHashedPaths,
  scanWithCopy,
} from '../../test/verificationFixtures';

const FILES = { 'a.pdf': 'alpha', 'b.txt': 'bravo!', 'Docs/c.pdf': 'charlie' };

const verify = (fixture, signal) =>
  verifyCopy({ ...fixture, source: COPY_SOURCE, signal });
const describeCopy = async fixture => describeResults(await verify(fixture));

describe("the list's scope", () => {
  test('a full list excludes nothing', async () => {
    expect((await verify(await scanWithCopy(FILES))).exclusions).toEqual({
      subdirectories: false,
      kindFilter: 'all',
      removedCount: 0,
      isPartialList: false,
      isCancelled: false,
      isLimitReached: false,
    });
  });

  test('subdirectories are left out and named', async () => {
    const fixture = await scanWithCopy(FILES, { includeSubdirectories: false });
    const report = await verify(fixture);
    expect(describeResults(report)).toEqual([
      'a.pdf: identical',
      'b.txt: identical',
    ]);
    expect(report.exclusions.subdirectories).toBe(true);
  });

  test('subdirectories are not named when there are none', async () => {
    const fixture = await scanWithCopy(
      { a: 'alpha' },
      { includeSubdirectories: false },
    );
    expect((await verify(fixture)).exclusions.subdirectories).toBe(false);
  });

  test('other kinds are left out and named', async () => {
    const report = await verify(
      await scanWithCopy(FILES, { kindFilter: 'pdf' }),
    );
    expect(describeResults(report)).toEqual([
      'a.pdf: identical',
      'Docs/c.pdf: identical',
    ]);
    expect(report.exclusions.kindFilter).toBe('pdf');
  });

  test('removed rows are counted, and neither hashed nor reported', async () => {
    const fixture = await scanWithCopy(FILES);
    fixture.content.removedKeys = new Set(['a.pdf', 'b.txt']);
    fixture.disk.removePath('Copy/a.pdf');
    const getHashedPaths = recordHashedPaths(fixture);
    const report = await verify(fixture);
    expect(describeResults(report)).toEqual(['Docs/c.pdf: identical']);
    expect(report.exclusions.removedCount).toBe(2);
    expect(getHashedPaths()).toEqual(['Copy/Docs/c.pdf']);
  });

  test('a removed row does not take the match of a remaining one', async () => {
    const fixture = await scanWithCopy({ a: 'same', b: 'same' });
    fixture.content.removedKeys.add('a');
    fixture.disk.removePath('Copy');
    fixture.disk.writeFile('Copy/c', 'same');
    expect(await describeCopy(fixture)).toEqual(['b: moved']);
  });

  test('an empty list is not a success', async () => {
    expect((await verify(await scanWithCopy({}))).isSuccessful).toBe(false);
  });
});

describe('an incomplete check', () => {
  test.each(['partial', 'error'])(
    'a partial fixture with status %s never succeeds',
    async status => {
      const fixture = await scanWithCopy(FILES);
      Object.assign(fixture.catalogue, { status, partialReason: 'cancelled' });
      expect(await verify(fixture)).toMatchObject({
        isComplete: false,
        isSuccessful: false,
        exclusions: { isPartialList: true },
      });
    },
  );

  test('a file that a partial list lacks is not called new', async () => {
    const fixture = await scanWithCopy(
      { a: 'alpha', b: 'bravo!' },
      { entryLimit: 1 },
    );
    expect(await describeCopy(fixture)).toEqual([
      'a: identical',
      'b: unchecked (partialList)',
    ]);
  });

  test('files below an unreadable directory of the copy are not called missing', async () => {
    const fixture = await scanWithCopy({ 'Docs/c': 'charlie' });
    fixture.disk.failPath('Copy/Docs');
    expect(await describeCopy(fixture)).toEqual([
      'Docs: unchecked (copyUnreadable)',
      'Docs/c: unchecked (copyUnreadable)',
    ]);
  });

  test('files below a directory that the scan could not read are not called new', async () => {
    const fixture = await scanWithCopy(
      { 'Docs/c': 'charlie' },
      { setUp: disk => disk.failPath('Source/Docs') },
    );
    expect(await describeCopy(fixture)).toEqual([
      'Docs: unchecked (sourceUnreadable)',
      'Docs/c: unchecked (sourceUnreadable)',
    ]);
  });

  test('a symbolic link is not followed', async () => {
    const fixture = await scanWithCopy({ a: 'alpha' });
    fixture.disk.writeFile('Copy/a', 'alpha', { type: 'symlink' });
    expect(await describeCopy(fixture)).toEqual([
      'a: unchecked (symbolicLink)',
    ]);
  });

  test('a row past the limit of the listing is not called missing', async () => {
    const fixture = await scanWithCopy({ z: 'zulu' });
    for (let index = 0; index < ENTRY_LIMIT; index++) {
      fixture.disk.writeFile(`Copy/${index}`, new Uint8Array(0));
    }
    const report = await verify(fixture);
    expect(describeResults(report).pop()).toBe('z: unchecked (limitReached)');
    expect(report.exclusions.isLimitReached).toBe(true);
  });

  test('cancelling the listing leaves every row unchecked', async () => {
    const fixture = await scanWithCopy({ a: 'alpha' });
    const report = await verify(fixture, AbortSignal.abort());
    expect(describeResults(report)).toEqual(['a: unchecked (cancelled)']);
    expect(report.exclusions.isCancelled).toBe(true);
  });

  test('cancelling a hash that never ends keeps the finished results', async () => {
    const fixture = await scanWithCopy({ a: 'alpha', b: 'bravo' });
    const controller = new AbortController();
    const { fileSystem } = fixture.services;
    const { computeHashes } = fileSystem;
    fileSystem.computeHashes = (uri, options) =>
      uri.endsWith('b')
        ? new Promise(() => setTimeout(() => controller.abort(), 0))
        : computeHashes(uri, options);
    const report = await verify(fixture, controller.signal);
    expect(describeResults(report)).toEqual([
      'a: identical',
      'b: unchecked (cancelled)',
    ]);
    expect(report).toMatchObject({
      isSuccessful: false,
      exclusions: { isCancelled: true },
    });
  });
});

test.each([
  [true, 'photo.jpg: identical'],
  [false, 'photo.jpg: unchecked (mediaAccessRefused)'],
])(
  'where photos need a permission, the answer %s gives %s',
  async (isConfirmed, expectedLine) => {
    const fixture = await scanWithCopy({
      'a.txt': 'alpha',
      'photo.jpg': 'pixels',
    });
    fixture.services.photoPermission.isRequiredForMediaFiles = true;
    fixture.device.photoStatus = 'undetermined';
    fixture.confirmMediaAccess = async () => isConfirmed;
    expect(await describeCopy(fixture)).toEqual([
      'a.txt: identical',
      expectedLine,
    ]);
  },
);
