import {
  getThumbnailName,
  hasThumbnail,
  loadThumbnail,
} from '../../src/catalogue/thumbnails';
import {
  createScannedApp,
  getSourcePath,
  JPEG_BYTES,
  LATER_TIME,
} from '../../test/appFixtures';
import { getMemoryPath } from '../../test/fakes/memoryFileSystem';

const IMAGE = {
  key: 'Trips/📷 100%.jpg',
  kind: 'image',
  sizeBytes: 5,
  modifiedAt: 1000,
  readStatus: 'read',
  isSymbolicLink: false,
};

test.each([
  [{}, true],
  [{ kind: 'video' }, true],
  [{ kind: 'pdf' }, false],
  [{ readStatus: 'unreadable' }, false],
  [{ isSymbolicLink: true }, false],
])('an image with %j has a thumbnail: %s', (fields, expected) => {
  expect(hasThumbnail({ ...IMAGE, ...fields })).toBe(expected);
});

test('the name is safe for any file system', () => {
  expect(getThumbnailName(IMAGE)).toMatch(/^[0-9a-f]{32}\.jpg$/);
});

test.each([{ key: 'b.jpg' }, { sizeBytes: 6 }, { modifiedAt: 2000 }])(
  'the name changes with %j',
  fields => {
    expect(getThumbnailName({ ...IMAGE, ...fields })).not.toBe(
      getThumbnailName(IMAGE),
    );
  },
);

test('the row and the cover on Home share one stored thumbnail', async () => {
  const app = await createScannedApp({ 'a.jpg': JPEG_BYTES });
  const spy = jest.spyOn(app.services.thumbnailGenerator, 'createThumbnail');
  const uri = await loadThumbnail(app.services, app.id, app.getEntry('a.jpg'));
  const { coverEntry } = app.getCatalogue();
  expect(await loadThumbnail(app.services, app.id, coverEntry)).toBe(uri);
  expect(spy.mock.calls).toMatchObject([[{ maxSize: 256, groupId: app.id }]]);
});

test('a rescan removes the thumbnails of changed and dropped files only', async () => {
  const names = ['changed.jpg', 'dropped.jpg', 'kept.jpg'];
  const app = await createScannedApp(
    Object.fromEntries(names.map(name => [name, JPEG_BYTES])),
  );
  const uris = await Promise.all(
    names.map(name => loadThumbnail(app.services, app.id, app.getEntry(name))),
  );
  app.disk.writeFile(getSourcePath('changed.jpg'), JPEG_BYTES, {
    modifiedAt: LATER_TIME,
  });
  app.disk.removePath(getSourcePath('dropped.jpg'));
  await app.rescan();
  expect(uris.map(getMemoryPath).map(app.disk.hasPath)).toEqual([
    false,
    false,
    true,
  ]);
});
