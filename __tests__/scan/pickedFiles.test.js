import { ErrorCode } from '../../src/runtime/errors';
import {
  createUnscannedApp,
  createNumberedFiles,
  createScannedApp,
  getSourcePath,
  interceptCall,
  JPEG_BYTES,
  LATER_TIME,
  pickFiles,
  restartApp,
  SOURCE_PATH,
} from '../../test/appFixtures';
import { createFilesSource } from '../../test/fakes/fakeServices';
import { getMemoryUri } from '../../test/fakes/memoryFileSystem';

const FILES = { 'One/a.txt': 'abc', 'One/b.txt': 'abc', 'Two/c.txt': 'abc' };

const getKey = relativePath => getMemoryUri(getSourcePath(relativePath));

function createPickedFilesApp(files = FILES, pickOptions, options) {
  const source = pickFiles(Object.keys(files), pickOptions);
  return createScannedApp(files, { source, ...options });
}

test('the path of a picked file is its name', async () => {
  const app = await createPickedFilesApp();
  expect(app.getPaths()).toEqual(['a.txt', 'b.txt', 'c.txt']);
});

test('files with the same name are separate rows with separate edits', async () => {
  const app = await createPickedFilesApp({
    'One/a.txt': '1',
    'Two/a.txt': '2',
  });
  app.actions.setEdit(app.id, getKey('Two/a.txt'), 'title', 'Second');
  await app.rescan();
  const { entries, edits } = (await restartApp(app)).getContent();
  expect(entries.map(entry => edits.get(entry.key)?.title)).toEqual([
    undefined,
    'Second',
  ]);
});

test('the kind filter applies', async () => {
  const files = { ...FILES, 'photo.jpg': JPEG_BYTES };
  const app = await createPickedFilesApp(files, {}, { kindFilter: 'image' });
  expect(app.getPaths()).toEqual(['photo.jpg']);
});

test('a file that cannot be found right after the pick is an unreadable row', async () => {
  const app = await createScannedApp(FILES, {
    source: pickFiles(['One/a.txt', 'Two/a.txt']),
  });
  expect(app.getCatalogue()).toMatchObject({ rowCount: 2, warningCount: 1 });
});

test('losing all the files while reading marks none unreadable', async () => {
  const files = createNumberedFiles(30);
  const app = createUnscannedApp(files, {
    source: pickFiles(Object.keys(files)),
  });
  interceptCall(app.services.fileSystem, 'readRange', 10, () =>
    app.disk.failPath(SOURCE_PATH),
  );
  expect(await app.scan()).toMatchObject({
    partialReason: 'sourceLost',
    warningCount: 0,
  });
});

describe('Add files', () => {
  test('adds the new files once and keeps them for later rescans', async () => {
    const app = await createPickedFilesApp();
    app.disk.writeFile(getSourcePath('d.txt'), 'abc');
    const source = pickFiles(['One/a.txt', 'd.txt']);
    expect((await app.scan({ mode: 'add', source })).addedCount).toBe(1);
    const restartedApp = await restartApp(app);
    await restartedApp.rescan();
    expect(restartedApp.getPaths()).toEqual([
      'a.txt',
      'b.txt',
      'c.txt',
      'd.txt',
    ]);
  });

  test('keeps a file of equal name and size as a separate row', async () => {
    const app = await createPickedFilesApp();
    app.disk.writeFile(getSourcePath('Two/a.txt'), 'xyz');
    await app.scan({ mode: 'add', source: pickFiles(['Two/a.txt']) });
    expect(app.getPaths()).toEqual(['a.txt', 'a.txt', 'b.txt', 'c.txt']);
  });

  test('leaves the rows whose access has lapsed without a warning', async () => {
    const app = await createPickedFilesApp(FILES, { isAccessTemporary: true });
    app.disk.failPath(SOURCE_PATH);
    app.disk.writeFile('New/d.txt', 'abc');
    const source = createFilesSource(['New/d.txt']);
    expect(await app.scan({ mode: 'add', source })).toMatchObject({
      status: 'ready',
      addedCount: 1,
      warningCount: 0,
    });
  });

  test('drops no row', async () => {
    const app = await createPickedFilesApp();
    app.disk.removePath(getSourcePath('Two'));
    await app.scan({ mode: 'add', source: pickFiles(['One/a.txt']) });
    expect(app.getPaths()).toContain('c.txt');
  });
});

describe('Rescan', () => {
  test('drops a file that is known to be gone, and only once', async () => {
    const app = await createPickedFilesApp();
    app.disk.removePath(getSourcePath('Two/c.txt'));
    expect((await app.rescan()).missingPaths).toEqual(['c.txt']);
    expect(await app.rescan()).toMatchObject({
      missingCount: 0,
      addedCount: 0,
    });
  });

  test('brings a file back with its edit', async () => {
    const app = await createPickedFilesApp();
    app.actions.setEdit(app.id, getKey('Two/c.txt'), 'title', 'Draft');
    app.disk.removePath(getSourcePath('Two/c.txt'));
    await app.rescan();
    app.disk.writeFile(getSourcePath('Two/c.txt'), 'abc');
    await app.rescan();
    expect(app.getCell('c.txt', 'title')).toBe('Draft');
  });

  test('keeps the values of a file whose access has lapsed, as a warning', async () => {
    const app = await createPickedFilesApp();
    app.disk.failPath(getSourcePath('Two'));
    expect(await app.rescan()).toMatchObject({
      status: 'ready',
      warningCount: 1,
    });
    expect(app.getEntry('c.txt')).toMatchObject({
      sizeBytes: 3,
      errorCode: ErrorCode.ACCESS_DENIED,
    });
  });

  test('gives status "error" when access to every file has lapsed', async () => {
    const app = await createPickedFilesApp();
    app.disk.failPath(SOURCE_PATH);
    expect((await app.rescan()).status).toBe('error');
    expect(app.getCatalogue().rowCount).toBe(3);
  });
});

describe('picking the files again', () => {
  async function reconnect(app, contentByPath) {
    app.disk.writeFiles(contentByPath);
    const source = createFilesSource(Object.keys(contentByPath));
    return app.scan({ mode: 'reconnect', source });
  }

  async function createEditedApp(pickOptions) {
    const app = await createPickedFilesApp(FILES, pickOptions);
    app.actions.setEdit(app.id, getKey('One/a.txt'), 'title', 'Draft');
    return app;
  }

  test('matches by name and size, and keeps the edit', async () => {
    const app = await createEditedApp();
    app.disk.failPath(SOURCE_PATH);
    expect(await reconnect(app, { 'New/a.txt': 'abc' })).toMatchObject({
      status: 'ready',
      addedCount: 0,
      warningCount: 2,
    });
    expect((await restartApp(app)).getCell('a.txt', 'title')).toBe('Draft');
    expect(app.device.releasedUris).toEqual([getKey('One/a.txt')]);
  });

  test('replaces temporary access that has not yet lapsed', async () => {
    const app = await createEditedApp({ isAccessTemporary: true });
    await reconnect(app, {
      'New/a.txt': 'abc',
      'New/b.txt': 'abc',
      'New/c.txt': 'abc',
    });
    expect(app.getCatalogue()).toMatchObject({
      rowCount: 3,
      hasTemporaryAccess: false,
    });
  });

  test.each([
    ['another size', { 'New/a.txt': 'abcdef' }],
    ['two candidates', { 'New/a.txt': 'abc', 'Newer/a.txt': 'abc' }],
  ])('leaves the edit with its row given %s', async (_, contentByPath) => {
    const app = await createEditedApp();
    app.disk.failPath(SOURCE_PATH);
    await reconnect(app, contentByPath);
    expect([...app.getContent().edits.keys()]).toEqual([getKey('One/a.txt')]);
    expect(app.getContent().entriesByKey.has(getKey('One/a.txt'))).toBe(true);
  });

  describe('with two files of equal name and size', () => {
    const createTwoFileApp = () =>
      createPickedFilesApp({ 'One/a.txt': 'abc', 'Two/a.txt': 'xyz' });
    const getEditedKeys = app => [...app.getContent().edits.keys()];

    test('adds no row', async () => {
      const app = await createTwoFileApp();
      await reconnect(app, { 'New/a.txt': 'abc', 'Newer/a.txt': 'xyz' });
      expect(app.getPaths()).toEqual(['a.txt', 'a.txt']);
    });

    test('moves an edit to the only file of equal modification time', async () => {
      const app = await createTwoFileApp();
      const attributes = { modifiedAt: LATER_TIME };
      app.disk.writeFile(getSourcePath('One/a.txt'), 'abc', attributes);
      await app.rescan();
      app.actions.setEdit(app.id, getKey('One/a.txt'), 'title', 'Draft');
      app.disk.writeFile('New/a.txt', 'xyz');
      app.disk.writeFile('Newer/a.txt', 'abc', attributes);
      const source = createFilesSource(['New/a.txt', 'Newer/a.txt']);
      await app.scan({ mode: 'reconnect', source });
      expect(getEditedKeys(app)).toEqual([getMemoryUri('Newer/a.txt')]);
    });

    test('leaves an edit with its row if the times are equal too', async () => {
      const app = await createTwoFileApp();
      app.actions.setEdit(app.id, getKey('One/a.txt'), 'title', 'Draft');
      await reconnect(app, { 'New/a.txt': 'abc', 'Newer/a.txt': 'xyz' });
      expect(getEditedKeys(app)).toEqual([getKey('One/a.txt')]);
    });
  });

  test('gives the edit of a dropped row to the file at its new location', async () => {
    const app = await createEditedApp();
    app.disk.removePath(getSourcePath('One/a.txt'));
    await app.rescan();
    await reconnect(app, { 'New/a.txt': 'abc' });
    expect(app.getCell('a.txt', 'title')).toBe('Draft');
  });
});

describe('temporary access', () => {
  async function scanPhotos(isAccessTemporary) {
    const files = { 'a.jpg': JPEG_BYTES, 'damaged.jpg': 'abc', 'b.txt': 'abc' };
    const source = pickFiles(Object.keys(files), { isAccessTemporary });
    const app = createUnscannedApp(files, { source });
    const createThumbnail = jest.spyOn(
      app.services.thumbnailGenerator,
      'createThumbnail',
    );
    return { app, createThumbnail, result: await app.scan() };
  }

  test('stores the thumbnails outside the cache during the scan', async () => {
    const { createThumbnail } = await scanPhotos(true);
    expect(createThumbnail).toHaveBeenCalledWith(
      expect.objectContaining({ uri: getKey('a.jpg'), isPersistent: true }),
    );
  });

  test('scans every file, also one that gives no thumbnail', async () => {
    const { app } = await scanPhotos(true);
    expect(app.getCatalogue()).toMatchObject({
      status: 'ready',
      rowCount: 3,
      warningCount: 0,
      hasTemporaryAccess: true,
    });
  });

  test('lasting access makes no thumbnail during the scan', async () => {
    const { createThumbnail } = await scanPhotos(false);
    expect(createThumbnail).not.toHaveBeenCalled();
  });
});
