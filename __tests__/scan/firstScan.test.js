import sharp from 'sharp';
import { ErrorCode } from '../../src/runtime/errors';
import {
  ABC_MD5,
  ABC_SHA256,
  createUnscannedApp,
  createNumberedFiles,
  createScannedApp,
  getSourcePath,
  interceptCalls,
  JPEG_BYTES,
  restartApp,
  SOURCE_PATH,
} from '../../test/appFixtures';
import { getMemoryUri } from '../../test/fakes/memoryFileSystem';

afterEach(() => jest.restoreAllMocks());

test('lists everything, then reads everything, then hashes', async () => {
  const app = createUnscannedApp(
    { 'a.txt': 'abc', 'Sub/b.txt': 'abc', 'Sub/Deep/c.txt': 'abc' },
    { includeHashes: true },
  );
  const operations = [];
  for (const name of ['listDirectory', 'readRange', 'computeHashes']) {
    interceptCalls(app.services.fileSystem, name, () => operations.push(name));
  }
  await app.scan();
  expect(
    operations.filter((name, index) => name !== operations[index - 1]),
  ).toEqual(['listDirectory', 'readRange', 'computeHashes']);
});

test('reads the metadata of columns that are hidden', async () => {
  const app = await createScannedApp({ 'a.jpg': JPEG_BYTES });
  expect(app.getCatalogue().hiddenColumns).toContain('pixelWidth');
  expect(app.getCell('a.jpg', 'pixelWidth')).toBe(3);
});

test('reads a PNG file that is named .JPG', async () => {
  const pngBytes = await sharp({
    create: { width: 5, height: 4, channels: 3, background: 'red' },
  })
    .png()
    .toBuffer();
  const app = await createScannedApp({ 'a.JPG': pngBytes });
  expect(app.getCell('a.JPG', 'dimensions')).toBe('5 × 4');
});

test('leaves the source as it was', async () => {
  const app = createUnscannedApp({ 'a.txt': 'abc' }, { includeHashes: true });
  const listSource = () =>
    app.services.fileSystem.listDirectory(getMemoryUri(SOURCE_PATH));
  const expectedStats = await listSource();
  await app.scan();
  expect(await listSource()).toEqual(expectedStats);
});

test('computes no hash by default', async () => {
  const app = await createScannedApp({ 'a.txt': 'abc' });
  expect(app.getEntry('a.txt')).toMatchObject({ md5: null, sha256: null });
});

test('the Checksums preset computes both hashes', async () => {
  const app = await createScannedApp(
    { 'a.txt': 'abc' },
    { preset: 'checksums' },
  );
  expect(app.getEntry('a.txt')).toMatchObject({
    md5: ABC_MD5,
    sha256: ABC_SHA256,
  });
});

test('hashes turned on later are computed without reading metadata again', async () => {
  const app = await createScannedApp({ 'a.txt': 'abc' });
  const readRange = jest.spyOn(app.services.fileSystem, 'readRange');
  app.actions.updateCatalogue(app.id, { includeHashes: true });
  await app.scan();
  expect(app.getEntry('a.txt').md5).toBe(ABC_MD5);
  expect(readRange).not.toHaveBeenCalled();
});

test('a symbolic link is listed, and neither opened nor followed', async () => {
  const app = createUnscannedApp({}, { includeHashes: true });
  app.disk.writeFile(getSourcePath('link'), 'target', { type: 'symlink' });
  const readRange = jest.spyOn(app.services.fileSystem, 'readRange');
  await app.scan();
  expect(app.getContent().entries).toMatchObject([
    { name: 'link', isSymbolicLink: true, md5: null, errorCode: null },
  ]);
  expect(readRange).not.toHaveBeenCalled();
});

test('an unreadable file keeps only its name and path, and is a warning', async () => {
  const app = createUnscannedApp({ 'a.txt': 'abc', 'b.txt': 'abc' });
  app.disk.failPath(getSourcePath('a.txt'), ErrorCode.NOT_DOWNLOADED);
  expect(await app.scan()).toMatchObject({ status: 'ready', warningCount: 1 });
  expect(app.getEntry('a.txt')).toMatchObject({
    name: 'a.txt',
    sizeBytes: null,
    modifiedAt: null,
    errorCode: ErrorCode.NOT_DOWNLOADED,
  });
});

test('an unlistable subdirectory is a warning', async () => {
  const app = createUnscannedApp({ 'Sub/a.txt': 'abc' });
  app.disk.failPath(getSourcePath('Sub'));
  expect(await app.scan()).toMatchObject({ status: 'ready', warningCount: 1 });
});

test('a file with damaged metadata keeps its size, date and hashes', async () => {
  const app = await createScannedApp(
    { 'a.jpg': JPEG_BYTES.slice(0, 5) },
    { includeHashes: true },
  );
  expect(app.getEntry('a.jpg')).toMatchObject({
    sizeBytes: 5,
    modifiedAt: expect.any(Number),
    md5: expect.stringMatching(/^[0-9a-f]{32}$/),
    errorCode: null,
  });
});

test('an empty source gives a ready list without rows', async () => {
  const app = await restartApp(await createScannedApp({}));
  expect(app.getCatalogue()).toMatchObject({ status: 'ready', rowCount: 0 });
});

test('a source that cannot be listed gives status "error"', async () => {
  const app = createUnscannedApp({ 'a.txt': 'abc' });
  app.disk.failPath(SOURCE_PATH);
  expect((await app.scan()).status).toBe('error');
});

test('the record holds the totals that Home shows', async () => {
  const app = await createScannedApp({
    'z.jpg': JPEG_BYTES,
    'b.jpg': JPEG_BYTES,
    'Sub/c.txt': 'abc',
  });
  expect(app.getCatalogue()).toMatchObject({
    rowCount: 4,
    totalSizeBytes: 2 * JPEG_BYTES.length + 3,
    kindCounts: { image: 2, directory: 1, document: 1 },
    coverEntry: { key: 'b.jpg' },
  });
});

test('a double tap starts one scan', async () => {
  const app = createUnscannedApp({ 'a.txt': 'abc' });
  const listDirectory = jest.spyOn(app.services.fileSystem, 'listDirectory');
  const results = await Promise.all([app.scan(), app.scan()]);
  expect(results[1]).toBe(results[0]);
  expect(listDirectory).toHaveBeenCalledTimes(1);
});

describe('progress', () => {
  async function recordProgress(clockStepMs) {
    const app = createUnscannedApp(createNumberedFiles(20), {
      includeHashes: true,
    });
    let currentTime = 0;
    jest
      .spyOn(Date, 'now')
      .mockImplementation(() => (currentTime += clockStepMs));
    const reports = [];
    await app.scan({ onProgress: report => reports.push(report) });
    return reports;
  }

  test('is reported once per phase while no time passes', async () => {
    expect((await recordProgress(0)).map(report => report.phase)).toEqual([
      'listing',
      'reading',
      'hashing',
      'saving',
    ]);
  });

  test('counts files and bytes up to their totals', async () => {
    const reports = await recordProgress(100);
    expect(reports.findLast(({ phase }) => phase === 'hashing')).toMatchObject({
      foundCount: 20,
      readCount: 20,
      completedCount: 20,
      totalCount: 20,
      completedBytes: 60,
      totalBytes: 60,
    });
  });
});

describe('the limit of 50,000 rows', () => {
  test.each([
    [50000, 'ready', null, []],
    [50001, 'partial', 'limit', ['']],
  ])(
    '%d files give status %s',
    async (fileCount, status, partialReason, unfinishedPaths) => {
      const app = await createScannedApp(createNumberedFiles(fileCount));
      expect(app.getCatalogue()).toMatchObject({
        rowCount: 50000,
        status,
        partialReason,
        unfinishedPaths,
      });
    },
  );
});
