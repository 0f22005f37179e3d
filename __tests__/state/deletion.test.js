import { loadThumbnail } from '../../src/catalogue/thumbnails';
import {
  createUnscannedApp,
  createScannedApp,
  JPEG_BYTES,
  pickFiles,
  SOURCE_PATH,
  startApp,
} from '../../test/appFixtures';
import { createDirectorySource } from '../../test/fakes/fakeServices';
import { failStoreWrites } from '../../test/faultInjection';

const FILES = { 'a.jpg': JPEG_BYTES, 'b.txt': 'abc' };
const DIRECTORY_SOURCE = createDirectorySource(SOURCE_PATH);

const getUris = source => source.files.map(file => file.uri);

test('deleting a list frees its store, thumbnails and grant', async () => {
  const app = await createScannedApp(FILES);
  await loadThumbnail(app.services, app.id, app.getEntry('a.jpg'));
  await app.actions.deleteCatalogue(app.id);
  expect(app.store.getState()).toMatchObject({ catalogues: [] });
  expect(app.getContent()).toBeUndefined();
  expect([...app.device.valuesByStoreId.keys()]).toEqual(['app']);
  expect(app.disk.hasPath(`.thumbnails/${app.id}`)).toBe(false);
  expect(app.device.releasedUris).toEqual([DIRECTORY_SOURCE.uri]);
});

test('a list can be deleted when the disk is full', async () => {
  const { fakes, id, getStoredValues } = await createScannedApp(FILES);
  failStoreWrites(fakes.services, () => getStoredValues() !== undefined);
  await startApp(fakes, id).actions.deleteCatalogue(id);
  expect(startApp(fakes, id).store.getState().catalogues).toEqual([]);
  expect(getStoredValues()).toBeUndefined();
});

test('a directory grant stays while another list uses it', async () => {
  const app = await createScannedApp(FILES);
  app.actions.createCatalogue({ source: DIRECTORY_SOURCE, name: 'Other' });
  await app.actions.deleteCatalogue(app.id);
  expect(app.device.releasedUris).toEqual([]);
});

test('only the file grants that no other list uses are released', async () => {
  const source = pickFiles(['a.jpg', 'b.txt']);
  const { fakes, id, actions } = await createScannedApp(FILES, { source });
  actions.createCatalogue({ source: pickFiles(['a.jpg']), name: 'Other' });
  await startApp(fakes, id).actions.deleteCatalogue(id);
  expect(fakes.device.releasedUris).toEqual(getUris(pickFiles(['b.txt'])));
});

test('discarding a pick releases the grants that no list uses', async () => {
  const app = createUnscannedApp(FILES, { source: pickFiles(['a.jpg']) });
  await app.actions.discardSource(pickFiles(['a.jpg', 'b.txt']));
  expect(app.device.releasedUris).toEqual(getUris(pickFiles(['b.txt'])));
});

test('discarding a pick keeps the grants of its replacement', async () => {
  const app = createUnscannedApp(FILES);
  await app.actions.discardSource(pickFiles(['a.jpg', 'b.txt']), {
    replacement: pickFiles(['a.jpg']),
  });
  expect(app.device.releasedUris).toEqual(getUris(pickFiles(['b.txt'])));
});

test('deleting a list cancels its scan and leaves nothing behind', async () => {
  const app = createUnscannedApp(FILES);
  let scan;
  await new Promise(resolve => {
    app.services.fileSystem.readRange = () => new Promise(() => resolve());
    scan = app.scan();
  });
  await app.actions.deleteCatalogue(app.id);
  expect((await scan).partialReason).toBe('cancelled');
  expect([...app.device.valuesByStoreId.keys()]).toEqual(['app']);
});

test('a double tap deletes once', async () => {
  const { actions, id, device } = await createScannedApp(FILES);
  await Promise.all([actions.deleteCatalogue(id), actions.deleteCatalogue(id)]);
  expect(device.releasedUris).toEqual([DIRECTORY_SOURCE.uri]);
});
