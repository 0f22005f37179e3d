// The fixture is what release 1.0 stored. Every later release must open it
// whole, so it is never regenerated.
import { getVisibleColumns } from '../../src/catalogue/columnLayout';
import {
  ABC_MD5,
  ABC_SHA256,
  createSourceFakes,
  restartApp,
  startApp,
} from '../../test/appFixtures';
import storedValues from '../../test/fixtures/storage/version1.json';

function createVersion1Fakes() {
  const fakes = createSourceFakes();
  for (const [storeId, values] of Object.entries(storedValues)) {
    fakes.device.valuesByStoreId.set(storeId, new Map(Object.entries(values)));
  }
  return fakes;
}

function openList(name) {
  const fakes = createVersion1Fakes();
  const { catalogues } = startApp(fakes).store.getState();
  const { id } = catalogues.find(catalogue => catalogue.name === name);
  return restartApp({ fakes, id });
}

test('the settings open', () => {
  expect(startApp(createVersion1Fakes()).store.getState()).toMatchObject({
    loadError: null,
    settings: {
      dateFormat: 'YYYY-MM-DD',
      sizeUnit: 'bytes',
      csvDelimiter: ';',
      exportOptions: { format: 'csv', thumbnailSize: 64 },
    },
  });
});

describe('a finished list', () => {
  let app;

  beforeAll(async () => {
    app = await openList('Archive');
  });

  test('has its record', () => {
    expect(app.getCatalogue()).toMatchObject({
      sourceType: 'directory',
      sourceUri: 'memory://Source',
      includeSubdirectories: true,
      includeHashes: true,
      status: 'ready',
      scannedAt: Date.UTC(2027, 0, 10, 12),
      viewMode: 'tiles',
      sort: { columnKey: 'sizeBytes', isDescending: true },
      rowCount: 6,
      removedCount: 1,
      warningCount: 1,
    });
  });

  test('has its columns', () => {
    const columns = getVisibleColumns(app.getCatalogue());
    expect(columns.map(column => column.key).join()).toBe(
      'name,relativePath,sizeBytes,modifiedAt,md5,sha256,title',
    );
  });

  test.each([
    [
      'notes.txt',
      {
        sizeBytes: 3,
        modifiedAt: Date.UTC(2026, 8, 12, 12, 3, 9),
        createdAt: Date.UTC(2026, 0, 2),
        md5: ABC_MD5,
        sha256: ABC_SHA256,
      },
    ],
    [
      'Café/photo 📷.jpg',
      {
        name: 'photo 📷.jpg',
        uri: 'memory://Source%2FCaf%C3%A9%2Fphoto%20%F0%9F%93%B7.jpg',
        kind: 'image',
        metadata: { pixelWidth: 3, pixelHeight: 2, colorSpace: 'RGB' },
      },
    ],
    ['Café', { isDirectory: true, sizeBytes: null }],
    ['link', { isSymbolicLink: true }],
    ['locked.txt', { readStatus: 'unreadable', errorCode: 'accessDenied' }],
  ])('has the row %s', (relativePath, expected) => {
    expect(app.getEntry(relativePath)).toMatchObject(expected);
  });

  test('has its edits, removals and hash conflicts', () => {
    const { edits, removedKeys, hashConflicts } = app.getContent();
    expect([...edits]).toEqual([
      ['notes.txt', { title: 'Draft', sizeBytes: 2500000, modifiedAt: null }],
    ]);
    expect([...removedKeys]).toEqual(['old.txt']);
    expect([...hashConflicts.keys()]).toEqual(['damaged.txt']);
  });
});

describe('an interrupted list of picked files', () => {
  test('opens as partial, with its checkpoint and its edit', async () => {
    const app = await openList('Interrupted');
    const { entries, edits } = app.getContent();
    expect(app.getCatalogue().status).toBe('partial');
    expect(entries.map(entry => entry.md5)).toEqual([ABC_MD5, null]);
    expect(edits.get(entries[1].key)).toEqual({ comments: 'Second' });
  });

  test('can be continued', async () => {
    const app = await openList('Interrupted');
    app.disk.writeFiles({
      'Source/One/a.txt': 'abc',
      'Source/Two/a.txt': 'abcdef',
    });
    expect((await app.scan()).status).toBe('ready');
    expect(app.getContent().entries[1].md5).toBe(
      'e80b5017098950fc58aad83c8c14978e',
    );
  });
});
