// Each scenario runs once per store write and device call that it makes, with
// that call failing or terminating the app. The app is then started again.
import { loadThumbnail } from '../../src/catalogue/thumbnails';
import { exportCatalogue } from '../../src/export/exportCatalogue';
import {
  ABC_MD5,
  createUnscannedApp,
  createNumberedFiles,
  createScannedApp,
  getSourcePath,
  JPEG_BYTES,
  pickFiles,
  SOURCE_PATH,
} from '../../test/appFixtures';
import {
  createDirectorySource,
  createFilesSource,
} from '../../test/fakes/fakeServices';
import { describeEntries, runFaultPoints } from '../../test/faultPoints';

const COMPOSED_NAME = 'caf\u00e9.txt';
const DECOMPOSED_NAME = 'cafe\u0301.txt';
const FILES = {
  ...createNumberedFiles(3),
  [COMPOSED_NAME]: 'abc',
  'removed.txt': 'abc',
  'photo.jpg': JPEG_BYTES,
  'Sub/kept.txt': 'abc',
};
const PICKED_SOURCE = pickFiles(Object.keys(FILES), {
  isAccessTemporary: true,
});

afterEach(() => jest.restoreAllMocks());

const describeCountedEntries = app =>
  describeEntries(app).filter(row => !row.isRemoved);

async function createAnnotatedApp(options) {
  const app = await createScannedApp(FILES, {
    includeHashes: true,
    ...options,
  });
  const { key } = app.getEntry(COMPOSED_NAME);
  app.actions.setEdit(app.id, key, 'title', 'Draft');
  app.actions.removeEntries(app.id, [app.getEntry('removed.txt').key]);
  await loadThumbnail(app.services, app.id, app.getEntry('photo.jpg'));
  return app;
}

function expectSavedAnnotations(app) {
  expect(describeEntries(app)).toEqual(
    expect.arrayContaining(
      [
        { name: COMPOSED_NAME, edits: { title: 'Draft' }, md5: ABC_MD5 },
        { name: 'removed.txt', isRemoved: true },
        { name: 'kept.txt', md5: ABC_MD5 },
        { name: 'photo.jpg' },
      ].map(expect.objectContaining),
    ),
  );
}

/** A scan that reports no problem is complete, and repeating any other completes it. */
function createScanScenario({ setUp, act, isRescan }) {
  return {
    setUp,
    act,
    async verify({ app, reference, result }) {
      if (isRescan) {
        expectSavedAnnotations(app);
      }
      if (result?.status === 'ready' && result.warningCount === 0) {
        expect(describeCountedEntries(app)).toEqual(
          describeCountedEntries(reference),
        );
      }
      expect((await act(app)).status).toBe('ready');
      expect(describeEntries(app)).toEqual(describeEntries(reference));
    },
  };
}

/** The change is either saved whole or, with an error, not at all. */
function createEditScenario(act, setUp = createAnnotatedApp) {
  return {
    setUp,
    act,
    async verify({ app, reference, ...outcome }) {
      const expectedApp = 'result' in outcome ? reference : await setUp();
      expect(describeEntries(app)).toEqual(describeEntries(expectedApp));
      expect(app.getCatalogue().rowCount).toBe(
        expectedApp.getCatalogue().rowCount,
      );
    },
  };
}

function createExportScenario(options) {
  return {
    setUp: createAnnotatedApp,
    act: app =>
      exportCatalogue({
        services: app.services,
        catalogue: app.getCatalogue(),
        ...app.getContent(),
        settings: app.store.getState().settings,
        options,
      }),
    verify({ app, reference, result }) {
      expectSavedAnnotations(app);
      expect(app.disk.getOutputPaths()).toEqual([]);
      if (result?.state !== 'done') {
        expect(app.device.savedFiles).toEqual([]);
      } else if (result.failedThumbnailCount === 0) {
        // A workbook's bytes vary with the time, and its length barely does.
        expect(app.device.savedFiles[0].bytes.length).toBeCloseTo(
          reference.device.savedFiles[0].bytes.length,
          -2,
        );
      }
    },
  };
}

async function createAppWithMovedFiles(options) {
  const app = await createAnnotatedApp(options);
  app.disk.failPath(SOURCE_PATH);
  for (const [path, content] of Object.entries(FILES)) {
    app.disk.writeFile(`Moved/${path}`, content);
  }
  return app;
}

const SCENARIOS = {
  'first scan of a directory': createScanScenario({
    setUp: () => createUnscannedApp(FILES, { includeHashes: true }),
    act: app => app.scan(),
  }),
  'first scan of dropped files': createScanScenario({
    setUp: () => createUnscannedApp(FILES, { source: PICKED_SOURCE }),
    act: app => app.scan(),
  }),
  'rescan with added, changed, renamed and missing files': createScanScenario({
    isRescan: true,
    async setUp() {
      const app = await createAnnotatedApp();
      ['file-0.txt', COMPOSED_NAME]
        .map(getSourcePath)
        .forEach(app.disk.removePath);
      ['file-1.txt', 'new.txt'].forEach(name =>
        app.disk.writeFile(getSourcePath(name), 'changed'),
      );
      app.disk.writeFile(getSourcePath(DECOMPOSED_NAME), 'abc');
      return app;
    },
    act: app => app.rescan(),
  }),
  'rescan of picked files': createScanScenario({
    isRescan: true,
    async setUp() {
      const app = await createAnnotatedApp({ source: PICKED_SOURCE });
      app.disk.removePath(getSourcePath('file-0.txt'));
      return app;
    },
    act: app => app.rescan(),
  }),
  'picking a directory again': createScanScenario({
    isRescan: true,
    setUp: createAppWithMovedFiles,
    act: app =>
      app.scan({ mode: 'reconnect', source: createDirectorySource('Moved') }),
  }),
  'picking files again': createScanScenario({
    isRescan: true,
    setUp: () => createAppWithMovedFiles({ source: PICKED_SOURCE }),
    act: app =>
      app.scan({
        mode: 'reconnect',
        source: createFilesSource(
          Object.keys(FILES).map(path => `Moved/${path}`),
        ),
      }),
  }),
  edit: createEditScenario(({ actions, id }) =>
    actions.setEdit(id, 'photo.jpg', 'album', 'Summer'),
  ),
  revert: createEditScenario(({ actions, id }) =>
    actions.revertEdit(id, COMPOSED_NAME, 'title'),
  ),
  'row removal': createEditScenario(({ actions, id }) =>
    actions.removeEntries(id, ['photo.jpg']),
  ),
  'row restoration': createEditScenario(({ actions, id }) =>
    actions.restoreEntries(id, ['removed.txt']),
  ),
  'accepting a changed hash': createEditScenario(
    ({ actions, id }) => actions.acceptChangedHashes(id),
    async () => {
      const app = await createAnnotatedApp();
      app.disk.writeFile(getSourcePath('file-0.txt'), 'xyz');
      await app.rescan();
      return app;
    },
  ),
  creation: {
    setUp: createAnnotatedApp,
    act: ({ actions }) =>
      actions.createCatalogue({ source: PICKED_SOURCE, name: 'Picked' }),
    verify({ app }) {
      expectSavedAnnotations(app);
      expect(app.store.getState().catalogues).toHaveLength(1);
      expect(app.device.valuesByStoreId.size).toBe(2);
    },
  },
  deletion: {
    setUp: createAnnotatedApp,
    act: ({ actions, id }) => actions.deleteCatalogue(id),
    verify({ app, ...outcome }) {
      if (app.getCatalogue() !== undefined) {
        expect(outcome).not.toHaveProperty('result');
        expectSavedAnnotations(app);
        expect(app.device.releasedUris).toEqual([]);
        return;
      }
      expect(app.getStoredValues()).toBeUndefined();
      expect(app.disk.hasPath(`.thumbnails/${app.id}`)).toBe(false);
      expect(app.device.releasedUris).not.toEqual([]);
    },
  },
  'CSV export': createExportScenario({ format: 'csv' }),
  'Excel export': createExportScenario({
    format: 'xlsx',
    includeThumbnails: true,
    thumbnailSize: 64,
  }),
};

describe.each(['failure', 'termination'])('%s', faultType => {
  test.each(Object.keys(SCENARIOS))('during %s loses nothing', async name => {
    const faultPointCount = await runFaultPoints(faultType, SCENARIOS[name]);
    expect(faultPointCount).toBeGreaterThan(1);
  });
});
