import { getVisibleColumns } from '../../src/catalogue/columnLayout';
import { createAppState } from '../../src/state/createAppState';
import {
  createUnscannedApp,
  createScannedApp,
  createSourceFakes,
  interceptCall,
  pickFiles,
  restartApp,
  SOURCE_PATH,
  startApp,
} from '../../test/appFixtures';
import {
  createDirectorySource,
  FAKE_REGION,
} from '../../test/fakes/fakeServices';

const FILES = { 'a.txt': 'abc', 'b.txt': 'abc' };
const DIRECTORY_SOURCE = createDirectorySource(SOURCE_PATH);

const getVisibleKeys = catalogue =>
  getVisibleColumns(catalogue).map(column => column.key);
const getNames = ({ store }) =>
  store.getState().catalogues.map(catalogue => catalogue.name);

describe('start-up', () => {
  test('opens no catalogue store', async () => {
    const { services } = await createScannedApp(FILES);
    const openStore = jest.spyOn(services, 'openStore');
    createAppState(services);
    expect(openStore.mock.calls).toEqual([['app']]);
  });

  test('removes old output files', async () => {
    const { services, disk } = createSourceFakes();
    await services.fileSystem.createOutputFile('old.csv');
    createAppState(services);
    expect(disk.getOutputPaths()).toEqual([]);
  });
});

describe('settings', () => {
  test.each([
    ['.', ','],
    [',', ';'],
  ])(
    'decimal separator %j gives delimiter %j',
    (decimalSeparator, expected) => {
      const region = { ...FAKE_REGION, decimalSeparator };
      const { store } = createAppState({
        ...createSourceFakes().services,
        region,
      });
      expect(store.getState().settings.csvDelimiter).toBe(expected);
    },
  );

  test('a change survives a restart and keeps the other values', () => {
    const { services } = createSourceFakes();
    createAppState(services).actions.updateSettings({
      sizeUnit: 'bytes',
      exportOptions: { format: 'csv' },
    });
    expect(createAppState(services).store.getState().settings).toEqual({
      dateFormat: 'D MMM YYYY',
      sizeUnit: 'bytes',
      csvDelimiter: ',',
      exportOptions: {
        format: 'csv',
        includeThumbnails: false,
        thumbnailSize: 128,
        scope: 'shown',
      },
    });
  });
});

describe('the name', () => {
  test.each([
    ['  Trip ', 'Trip'],
    ['x'.repeat(80), 'x'.repeat(80)],
    ['📷'.repeat(80), '📷'.repeat(80)],
  ])('%j is accepted', (name, expected) => {
    const app = createUnscannedApp();
    app.actions.updateCatalogue(app.id, { name });
    expect(getNames(startApp(app.fakes))).toEqual([expected]);
  });

  test.each(['', '   ', 'x'.repeat(81)])('%j is refused', name => {
    const { actions, id } = createUnscannedApp();
    expect(() => actions.updateCatalogue(id, { name })).toThrow(RangeError);
    expect(() =>
      actions.createCatalogue({ source: DIRECTORY_SOURCE, name }),
    ).toThrow(RangeError);
  });
});

describe('turning hashes on shows MD5 and SHA-256', () => {
  const HASH_KEYS = expect.arrayContaining(['md5', 'sha256']);

  test('in a new list', () => {
    const app = createUnscannedApp({}, { includeHashes: true });
    expect(getVisibleKeys(app.getCatalogue())).toEqual(HASH_KEYS);
  });

  test('in an existing list', () => {
    const app = createUnscannedApp();
    app.actions.updateCatalogue(app.id, { includeHashes: true });
    expect(getVisibleKeys(app.getCatalogue())).toEqual(HASH_KEYS);
  });
});

describe('the order of lists', () => {
  async function createTwoCatalogues() {
    const app = await createScannedApp(FILES);
    app.actions.createCatalogue({ source: DIRECTORY_SOURCE, name: 'Newer' });
    return app;
  }

  test('puts the last edited one first', async () => {
    const app = await createTwoCatalogues();
    app.actions.setEdit(app.id, 'a.txt', 'title', 'Draft');
    expect(getNames(startApp(app.fakes))).toEqual(['Holiday', 'Newer']);
  });

  test('ignores a change of view', async () => {
    const app = await createTwoCatalogues();
    app.actions.updateCatalogue(app.id, { viewMode: 'tiles' });
    expect(getNames(app)).toEqual(['Newer', 'Holiday']);
  });
});

describe('opening', () => {
  test('twice at once loads one content', async () => {
    const { fakes, id } = await createScannedApp(FILES);
    const { openCatalogue } = startApp(fakes, id).actions;
    const contents = await Promise.all([openCatalogue(id), openCatalogue(id)]);
    expect(contents[1]).toBe(contents[0]);
  });

  test('closing frees the content', async () => {
    const app = await createScannedApp(FILES);
    app.actions.closeCatalogue(app.id);
    expect(app.store.getState().contentById).toEqual({});
  });

  test('closing does not disturb a running scan', async () => {
    const app = createUnscannedApp(FILES);
    interceptCall(app.services.fileSystem, 'readRange', 1, () =>
      app.actions.closeCatalogue(app.id),
    );
    await app.scan();
    expect(app.getPaths()).toEqual(['a.txt', 'b.txt']);
  });
});

describe('checking access', () => {
  const checkAccess = app => app.actions.checkSourceAccess(app.id);

  test('a lost source sets "error" and keeps the rows viewable', async () => {
    const app = await createScannedApp(FILES);
    app.disk.failPath(SOURCE_PATH);
    expect(await checkAccess(app)).toBe(false);
    const restartedApp = await restartApp(app);
    expect(restartedApp.getCatalogue().status).toBe('error');
    expect(restartedApp.getPaths()).toEqual(['a.txt', 'b.txt']);
  });

  test.each([
    ['ready', undefined],
    ['partial', AbortSignal.abort()],
  ])('a source that returns is %s again', async (status, signal) => {
    const app = createUnscannedApp(FILES);
    await app.scan({ signal });
    app.disk.failPath(SOURCE_PATH);
    await checkAccess(app);
    app.disk.restorePath(SOURCE_PATH);
    expect(await checkAccess(app)).toBe(true);
    expect(app.getCatalogue().status).toBe(status);
  });

  test('restores access to each picked file after a restart', async () => {
    const source = pickFiles(Object.keys(FILES));
    const app = await restartApp(await createScannedApp(FILES, { source }));
    const spy = jest.spyOn(app.services.sourcePicker, 'restoreAccess');
    await checkAccess(app);
    expect(spy.mock.calls).toEqual(source.files.map(file => [file.uri]));
  });

  test('the end of temporary access is not an error', async () => {
    const source = pickFiles(Object.keys(FILES), { isAccessTemporary: true });
    const app = await createScannedApp(FILES, { source });
    app.disk.failPath(SOURCE_PATH);
    expect(await checkAccess(app)).toBe(false);
    expect(app.getCatalogue().status).toBe('ready');
  });
});
