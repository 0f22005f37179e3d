import { scanSource } from '../../src/scan/scanSource';
import {
  createNumberedFiles,
  createScannedApp,
  getSortedPaths,
  getSourcePath,
  interceptCall,
  JPEG_BYTES,
  LATER_TIME,
  restartApp,
  SOURCE_PATH,
} from '../../test/appFixtures';
import { createDirectorySource } from '../../test/fakes/fakeServices';

const TREE = {
  'a.txt': 'abc',
  'b.txt': 'abc',
  'c.txt': 'abc',
  'photo.jpg': JPEG_BYTES,
  'Sub/d.txt': 'abc',
};
const TREE_PATHS = ['Sub', 'Sub/d.txt', 'a.txt', 'b.txt', 'c.txt', 'photo.jpg'];

const removeFiles = (app, relativePaths) =>
  relativePaths.map(getSourcePath).forEach(app.disk.removePath);

test('reports the added, changed and missing files', async () => {
  const app = await createScannedApp(TREE);
  app.disk.writeFile(getSourcePath('new.txt'), 'abc');
  app.disk.writeFile(getSourcePath('a.txt'), 'abcdef');
  app.disk.writeFile(getSourcePath('b.txt'), 'xyz', { modifiedAt: LATER_TIME });
  removeFiles(app, ['c.txt']);
  expect(await app.rescan()).toMatchObject({
    status: 'ready',
    addedCount: 1,
    changedCount: 2,
    missingCount: 1,
    missingPaths: ['c.txt'],
  });
  expect((await restartApp(app)).getPaths()).not.toContain('c.txt');
});

test('drops the descendants of a directory that is gone', async () => {
  const app = await createScannedApp(TREE);
  removeFiles(app, ['Sub']);
  expect((await app.rescan()).missingPaths).toEqual(['Sub', 'Sub/d.txt']);
});

test('does not count a removed row as missing', async () => {
  const app = await createScannedApp(TREE);
  app.actions.removeEntries(app.id, ['c.txt']);
  removeFiles(app, ['c.txt']);
  expect((await app.rescan()).missingCount).toBe(0);
});

test('applies a changed kind filter', async () => {
  const app = await createScannedApp(TREE, { kindFilter: 'image' });
  app.actions.updateCatalogue(app.id, { kindFilter: 'all' });
  await app.rescan();
  expect(app.getPaths()).toEqual(TREE_PATHS);
});

describe('unchanged files', () => {
  test('are not opened, and the entries are not saved again', async () => {
    const app = await createScannedApp(TREE);
    const { entries } = app.getContent();
    const storedValues = new Map(app.getStoredValues());
    const readRange = jest.spyOn(app.services.fileSystem, 'readRange');
    await app.rescan();
    expect(readRange).not.toHaveBeenCalled();
    expect(app.getContent().entries).toBe(entries);
    expect(app.getStoredValues()).toEqual(storedValues);
  });

  test('are read again if the provider gives no modification time', async () => {
    const app = await createScannedApp({});
    const writePhoto = bytes =>
      app.disk.writeFile(getSourcePath('a.jpg'), bytes, { modifiedAt: null });
    writePhoto(JPEG_BYTES);
    await app.rescan();
    writePhoto(JPEG_BYTES.with(10, 9));
    await app.rescan();
    expect(app.getCell('a.jpg', 'pixelWidth')).toBe(9);
  });
});

test('a changed file loses its old metadata', async () => {
  const app = await createScannedApp(TREE);
  app.disk.writeFile(getSourcePath('photo.jpg'), 'no longer a picture');
  await app.rescan();
  expect(app.getCell('photo.jpg', 'pixelWidth')).toBeNull();
});

test('an unreadable file is tried again', async () => {
  const app = await createScannedApp({});
  app.disk.writeFile(getSourcePath('a.txt'), 'abc');
  app.disk.failPath(getSourcePath('a.txt'));
  await app.rescan();
  app.disk.restorePath(getSourcePath('a.txt'));
  expect((await app.rescan()).warningCount).toBe(0);
  expect(app.getCell('a.txt', 'sizeBytes')).toBe(3);
});

describe('nothing is dropped', () => {
  test('when the rescan is cancelled while reading', async () => {
    const app = await createScannedApp(TREE);
    removeFiles(app, ['c.txt']);
    app.disk.writeFile(getSourcePath('a.txt'), 'changed');
    const controller = new AbortController();
    interceptCall(app.services.fileSystem, 'readRange', 1, () =>
      controller.abort(),
    );
    const result = await app.rescan({ signal: controller.signal });
    expect(result).toMatchObject({ status: 'partial', missingCount: 0 });
    expect(app.getPaths()).toEqual(TREE_PATHS);
  });

  test('below a subdirectory that cannot be listed', async () => {
    const app = await createScannedApp(TREE);
    app.disk.failPath(getSourcePath('Sub'));
    expect((await app.rescan()).warningCount).toBe(1);
    expect(app.getCell('Sub/d.txt', 'sizeBytes')).toBe(3);
  });

  test('when the drive is unplugged', async () => {
    const app = await createScannedApp(TREE);
    app.disk.removePath(SOURCE_PATH);
    expect((await app.rescan()).status).toBe('error');
    expect((await restartApp(app)).getPaths()).toEqual(TREE_PATHS);
  });

  test('when the drive is unplugged during the listing', async () => {
    const app = await createScannedApp(TREE);
    removeFiles(app, ['c.txt']);
    interceptCall(app.services.fileSystem, 'listDirectory', 2, () =>
      app.disk.failPath(SOURCE_PATH),
    );
    expect((await app.rescan()).partialReason).toBe('sourceLost');
    expect(app.getPaths()).toEqual(TREE_PATHS);
  });
});

test('the warning row of a filtered list goes without being reported missing', async () => {
  const app = await createScannedApp(TREE, { kindFilter: 'image' });
  app.disk.failPath(getSourcePath('Sub'));
  await app.rescan();
  app.disk.restorePath(getSourcePath('Sub'));
  expect(await app.rescan()).toMatchObject({
    missingCount: 0,
    warningCount: 0,
  });
  expect(app.getPaths()).toEqual(['photo.jpg']);
});

describe('the question before dropping rows', () => {
  async function rescanWithout(relativePaths, isConfirmed) {
    const app = await createScannedApp(TREE);
    removeFiles(app, relativePaths);
    const confirmDrop = jest.fn(async () => isConfirmed);
    return { app, confirmDrop, result: await app.rescan({ confirmDrop }) };
  }

  test('is not asked for exactly half', async () => {
    const { confirmDrop, result } = await rescanWithout(['Sub', 'a.txt']);
    expect(confirmDrop).not.toHaveBeenCalled();
    expect(result.missingCount).toBe(3);
  });

  test('is asked for more than half', async () => {
    const { app, confirmDrop } = await rescanWithout(
      ['Sub', 'a.txt', 'b.txt'],
      true,
    );
    expect(confirmDrop.mock.calls).toEqual([
      [{ missingCount: 4, totalCount: 6 }],
    ]);
    expect(app.getPaths()).toEqual(['c.txt', 'photo.jpg']);
  });

  test('keeps the rows when declined', async () => {
    const { app, result } = await rescanWithout(
      ['Sub', 'a.txt', 'b.txt'],
      false,
    );
    expect(result).toMatchObject({ isDropDeclined: true, missingCount: 0 });
    expect(app.getPaths()).toEqual(TREE_PATHS);
  });
});

test('at the limit, new files do not displace rows or exceed it', async () => {
  const app = await createScannedApp(createNumberedFiles(3));
  app.disk.writeFile(getSourcePath('a.txt'), 'sorts first');
  const result = await scanSource({
    services: app.services,
    source: createDirectorySource(SOURCE_PATH),
    previous: app.getContent(),
    mode: 'rescan',
    entryLimit: 3,
  });
  expect(result.partialReason).toBe('limit');
  expect(getSortedPaths(result.entries)).toEqual(app.getPaths());
});

describe('picking the directory again', () => {
  async function loseSource() {
    const app = await createScannedApp(TREE);
    app.actions.setEdit(app.id, 'a.txt', 'title', 'Draft');
    app.disk.failPath(SOURCE_PATH);
    await app.rescan();
    return app;
  }

  const reconnect = (app, path) =>
    app.scan({ mode: 'reconnect', source: createDirectorySource(path) });

  test('keeps the edits and moves the grant', async () => {
    const app = await loseSource();
    for (const [path, content] of Object.entries(TREE)) {
      app.disk.writeFile(`Moved/${path}`, content);
    }
    expect((await reconnect(app, 'Moved')).status).toBe('ready');
    const restartedApp = await restartApp(app);
    expect(restartedApp.getCell('a.txt', 'title')).toBe('Draft');
    expect(restartedApp.getEntry('a.txt').uri).toContain('Moved');
    expect(restartedApp.getCatalogue().sourceLabel).toBe('Moved');
    expect(app.device.releasedUris).toEqual([
      createDirectorySource(SOURCE_PATH).uri,
    ]);
  });

  test('changes nothing if the user declines a different directory', async () => {
    const app = await loseSource();
    const catalogue = app.getCatalogue();
    app.disk.writeFile('Other/x.txt', 'abc');
    expect((await reconnect(app, 'Other')).isApplied).toBe(false);
    expect(app.getCatalogue()).toEqual(catalogue);
    expect(app.getPaths()).toEqual(TREE_PATHS);
    expect(app.device.releasedUris).toEqual([
      createDirectorySource('Other').uri,
    ]);
  });
});
