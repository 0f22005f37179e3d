import { ErrorCode } from '../../src/runtime/errors';
import {
  createScannedApp,
  pickFiles,
  SOURCE_PATH,
  startApp,
} from '../../test/appFixtures';
import { createDirectorySource } from '../../test/fakes/fakeServices';

const DAMAGES = [
  [ErrorCode.DATA_CORRUPT, value => value.slice(0, -5)],
  [
    ErrorCode.UNSUPPORTED_VERSION,
    value => value.replace('"version":1', '"version":2'),
  ],
];
const NEW_LIST = { source: createDirectorySource(SOURCE_PATH), name: 'Other' };

const copyStores = ({ device }) => structuredClone(device.valuesByStoreId);

async function createEditedApp() {
  const app = await createScannedApp({ 'a.txt': 'abc', 'b.txt': 'abc' });
  app.actions.setEdit(app.id, 'a.txt', 'title', 'Draft');
  app.actions.removeEntries(app.id, ['b.txt']);
  app.actions.updateSettings({ sizeUnit: 'bytes' });
  return app;
}

function restartWithDamage(app, values, key, damage) {
  values.set(key, damage(values.get(key)));
  return startApp(app.fakes, app.id);
}

describe.each(DAMAGES)('%s', (code, damage) => {
  test.each(['entries', 'edits', 'removedKeys'])(
    'in the %s of a catalogue is reported and not overwritten',
    async name => {
      const originalApp = await createEditedApp();
      const key = name === 'entries' ? `entries:${originalApp.id}` : name;
      const values = originalApp.getStoredValues();
      const app = restartWithDamage(originalApp, values, key, damage);
      const expectedStores = copyStores(app);
      await expect(app.actions.openCatalogue(app.id)).rejects.toMatchObject({
        code,
      });
      await expect(app.rescan()).rejects.toMatchObject({ code });
      expect(copyStores(app)).toEqual(expectedStores);
    },
  );

  test('in one catalogue does not stop another from opening', async () => {
    const originalApp = await createEditedApp();
    const other = originalApp.actions.createCatalogue(NEW_LIST);
    await originalApp.actions.scanCatalogue(other.id);
    const values = originalApp.getStoredValues();
    const app = restartWithDamage(originalApp, values, 'edits', damage);
    expect((await app.actions.openCatalogue(other.id)).entries).toHaveLength(2);
  });

  test('in the index sets loadError and makes the app read-only', async () => {
    const originalApp = await createEditedApp();
    const values = originalApp.device.valuesByStoreId.get('app');
    const app = restartWithDamage(originalApp, values, 'index', damage);
    const expectedStores = copyStores(app);
    const expectedError = expect.objectContaining({ code });
    expect(app.store.getState().loadError).toBe(code);
    expect(() => app.actions.createCatalogue(NEW_LIST)).toThrow(expectedError);
    expect(() => app.actions.updateSettings({})).toThrow(expectedError);
    await app.actions.discardSource(NEW_LIST.source);
    expect(app.device.releasedUris).toEqual([]);
    expect(copyStores(app)).toEqual(expectedStores);
  });
});

test('a catalogue whose store was emptied is corrupt, not an empty list', async () => {
  const { fakes, id, getStoredValues } = await createEditedApp();
  getStoredValues().clear();
  await expect(
    startApp(fakes, id).actions.openCatalogue(id),
  ).rejects.toMatchObject({ code: ErrorCode.DATA_CORRUPT });
});

test('a damaged catalogue can be deleted', async () => {
  const originalApp = await createScannedApp(
    { 'a.txt': 'abc' },
    { source: pickFiles(['a.txt']) },
  );
  const values = originalApp.getStoredValues();
  const app = restartWithDamage(originalApp, values, 'pickedFiles', () => '{');
  await app.actions.deleteCatalogue(app.id);
  expect(app.getStoredValues()).toBeUndefined();
});

test('damaged settings fall back to the defaults and keep the lists', async () => {
  const originalApp = await createEditedApp();
  const values = originalApp.device.valuesByStoreId.get('app');
  const app = restartWithDamage(originalApp, values, 'settings', () => '{');
  expect(app.store.getState()).toMatchObject({
    loadError: null,
    settings: { sizeUnit: 'human' },
    catalogues: [{ name: 'Holiday' }],
  });
});

test('a column that a stored list does not know is appended as hidden', async () => {
  const originalApp = await createEditedApp();
  const values = originalApp.device.valuesByStoreId.get('app');
  const app = restartWithDamage(originalApp, values, 'index', value =>
    value.replaceAll('"album",', ''),
  );
  expect(app.getCatalogue().columnOrder.at(-1)).toBe('album');
  expect(app.getCatalogue().hiddenColumns).toContain('album');
});
