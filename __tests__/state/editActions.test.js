import { ErrorCode } from '../../src/runtime/errors';
import {
  createScannedApp,
  getSourcePath,
  JPEG_BYTES,
  restartApp,
} from '../../test/appFixtures';
import { getMemoryUri } from '../../test/fakes/memoryFileSystem';
import { failStoreWrites } from '../../test/faultInjection';

let app;

const setEdit = (...parameters) => app.actions.setEdit(app.id, ...parameters);
const readSavedCell = async (...parameters) =>
  (await restartApp(app)).getCell(...parameters);

beforeEach(async () => {
  app = await createScannedApp({
    'a.txt': 'abc',
    'b.txt': 'abc',
    'photo.jpg': JPEG_BYTES,
  });
});

describe('an edit', () => {
  test('is saved as it is made', async () => {
    setEdit('a.txt', 'title', 'Draft');
    expect(await readSavedCell('a.txt', 'title')).toBe('Draft');
  });

  test('changes the list and not the file', () => {
    setEdit('a.txt', 'name', 'renamed.txt');
    expect(app.getCell('a.txt', 'name')).toBe('renamed.txt');
    expect(app.disk.readFile(getMemoryUri(getSourcePath('a.txt')))).toEqual(
      new TextEncoder().encode('abc'),
    );
  });

  test.each([null, ''])('of %j blanks the cell', async value => {
    setEdit('a.txt', 'name', value);
    expect(await readSavedCell('a.txt', 'name')).toBeNull();
  });

  test('keeps the type of its column', async () => {
    setEdit('a.txt', 'trackNumber', 0);
    expect(await readSavedCell('a.txt', 'trackNumber')).toBe(0);
  });

  test('of a hidden column shows that column', async () => {
    setEdit('a.txt', 'title', 'Draft');
    const { hiddenColumns } = (await restartApp(app)).getCatalogue();
    expect(hiddenColumns).not.toContain('title');
  });

  test('of an input updates the derived cells', () => {
    setEdit('photo.jpg', 'pixelWidth', 10);
    expect(app.getCell('photo.jpg', 'dimensions')).toBe('10 × 2');
    expect(app.getCell('photo.jpg', 'totalPixels')).toBe(20);
  });

  test('of a size updates the total size', () => {
    const { totalSizeBytes } = app.getCatalogue();
    setEdit('a.txt', 'sizeBytes', 1003);
    expect(app.getCatalogue().totalSizeBytes).toBe(totalSizeBytes + 1000);
  });

  test('of a kind updates the counts by kind', () => {
    setEdit('photo.jpg', 'kind', 'Video');
    expect(app.getCatalogue().kindCounts).toEqual({ document: 2, video: 1 });
  });

  test('of the size of a directory leaves the total size of the files', async () => {
    app.disk.createDirectory(getSourcePath('Sub'));
    await app.rescan();
    const { totalSizeBytes } = app.getCatalogue();
    setEdit('Sub', 'sizeBytes', 1000);
    expect(app.getCatalogue().totalSizeBytes).toBe(totalSizeBytes);
  });

  test('keeps the identity of the entries and of the edits of other rows', () => {
    setEdit('a.txt', 'title', 'Draft');
    const { entries, edits } = app.getContent();
    setEdit('b.txt', 'title', 'Final');
    expect(app.getContent().entries).toBe(entries);
    expect(app.getContent().edits.get('a.txt')).toBe(edits.get('a.txt'));
  });

  test('writes neither the entries nor the removals', async () => {
    const writtenKeys = [];
    failStoreWrites(app.services, key => writtenKeys.push(key) === 0);
    app = await restartApp(app);
    setEdit('a.txt', 'title', 'Draft');
    expect(writtenKeys).toEqual(['index', 'edits']);
  });

  test.each([
    ['md5', '00'],
    ['totalPixels', 5],
    ['unknownColumn', 'text'],
    ['pageCount', '12'],
    ['pageCount', NaN],
    ['title', undefined],
  ])('of column %s to %p is refused and not saved', (columnKey, value) => {
    expect(() => setEdit('a.txt', columnKey, value)).toThrow(columnKey);
    expect(app.getStoredValues().has('edits')).toBe(false);
  });

  test.each(['__proto__', 'constructor', '007'])(
    'of a file named %s stays with that file',
    async name => {
      app.disk.writeFile(getSourcePath(name), 'abc');
      await app.rescan();
      setEdit(name, 'title', 'Draft');
      expect([...(await restartApp(app)).getContent().edits]).toEqual([
        [name, { title: 'Draft' }],
      ]);
    },
  );
});

describe('Revert', () => {
  test('restores the scanned value of that cell only', async () => {
    setEdit('a.txt', 'sizeBytes', 10);
    setEdit('a.txt', 'title', 'Draft');
    app.actions.revertEdit(app.id, 'a.txt', 'sizeBytes');
    expect([...(await restartApp(app)).getContent().edits]).toEqual([
      ['a.txt', { title: 'Draft' }],
    ]);
  });

  test('happens when the scanned value is typed again', () => {
    setEdit('a.txt', 'sizeBytes', 10);
    setEdit('a.txt', 'sizeBytes', 3);
    expect(app.getContent().edits.has('a.txt')).toBe(false);
  });
});

describe('removed rows', () => {
  test('are not counted, also after a restart', async () => {
    app.actions.removeEntries(app.id, ['a.txt', 'photo.jpg']);
    const { rowCount, removedCount, totalSizeBytes, kindCounts, coverEntry } = (
      await restartApp(app)
    ).getCatalogue();
    expect([rowCount, removedCount, totalSizeBytes]).toEqual([1, 2, 3]);
    expect(kindCounts).toEqual({ document: 1 });
    expect(coverEntry).toBeNull();
  });

  test('leave the totals that opening the list computes', async () => {
    setEdit('a.txt', 'sizeBytes', 10);
    app.actions.removeEntries(app.id, [
      'a.txt',
      'a.txt',
      'photo.jpg',
      'unknown',
    ]);
    app.actions.removeEntries(app.id, ['photo.jpg']);
    setEdit('a.txt', 'kind', 'PDF');
    app.actions.restoreEntries(app.id, ['a.txt', 'b.txt']);
    expect(app.getCatalogue()).toEqual((await restartApp(app)).getCatalogue());
  });

  test('can be restored later, with their edits', async () => {
    setEdit('a.txt', 'title', 'Draft');
    app.actions.removeEntries(app.id, ['a.txt', 'b.txt']);
    app = await restartApp(app);
    app.actions.restoreEntries(app.id, ['a.txt']);
    expect([...app.getContent().removedKeys]).toEqual(['b.txt']);
    expect(app.getCell('a.txt', 'title')).toBe('Draft');
  });
});

describe.each(['index', 'edits'])('when writing %s fails', failingKey => {
  test('the edit throws DISK_FULL and changes nothing', async () => {
    const storedValues = structuredClone(app.device.valuesByStoreId);
    failStoreWrites(app.services, key => key === failingKey);
    app = await restartApp(app);
    const state = app.store.getState();
    expect(() => setEdit('a.txt', 'title', 'Draft')).toThrow(
      expect.objectContaining({ code: ErrorCode.DISK_FULL }),
    );
    expect(app.store.getState()).toBe(state);
    expect(structuredClone(app.device.valuesByStoreId)).toEqual(storedValues);
  });
});

test('an edit made during a rescan is kept', async () => {
  app.disk.writeFile(getSourcePath('b.txt'), 'changed');
  await app.rescan({
    onProgress: ({ phase }) =>
      phase === 'reading' && setEdit('a.txt', 'title', 'Draft'),
  });
  expect(app.getCell('a.txt', 'title')).toBe('Draft');
});
