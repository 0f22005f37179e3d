import sharp from 'sharp';
import {
  ABC_MD5,
  createUnscannedApp,
  JPEG_BYTES,
  restartApp,
} from '../../test/appFixtures';

const MD5_PATTERN = /^[0-9a-f]{32}$/;

function createAndroidApp(photoStatus, files) {
  const app = createUnscannedApp(
    files ?? { 'a.jpg': JPEG_BYTES, 'b.txt': 'abc' },
    {
      includeHashes: true,
    },
  );
  app.services.photoPermission.isRequiredForMediaFiles = true;
  app.device.photoStatus = photoStatus;
  return app;
}

function createPhotoWithLocation() {
  return sharp({
    create: { width: 2, height: 2, channels: 3, background: 'red' },
  })
    .withExif({
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '51/1 30/1 0/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '7/1 15/1 0/1',
      },
    })
    .jpeg()
    .toBuffer();
}

test('explains and requests the permission before reading any file', async () => {
  const app = createAndroidApp('undetermined');
  const readRange = jest.spyOn(app.services.fileSystem, 'readRange');
  const confirmMediaAccess = jest.fn(
    async () => readRange.mock.calls.length === 0,
  );
  await app.scan({ confirmMediaAccess });
  expect(confirmMediaAccess).toHaveBeenCalledTimes(1);
  expect(app.getEntry('a.jpg').md5).toMatch(MD5_PATTERN);
  expect(app.getCatalogue().isLocationRedacted).toBe(false);
});

test.each([
  ['a list without photos or videos', 'undetermined', { 'b.txt': 'abc' }],
  ['a permission that was refused', 'refused', undefined],
  ['a permission that was granted', 'granted', undefined],
])('does not ask for %s', async (_, photoStatus, files) => {
  const confirmMediaAccess = jest.fn();
  await createAndroidApp(photoStatus, files).scan({ confirmMediaAccess });
  expect(confirmMediaAccess).not.toHaveBeenCalled();
});

test('declining the explanation shows no system dialog', async () => {
  const app = createAndroidApp('undetermined');
  await app.scan({ confirmMediaAccess: async () => false });
  expect(app.device.photoStatus).toBe('undetermined');
  expect(app.getCatalogue().isLocationRedacted).toBe(true);
});

test('after a refusal, photos and videos get no hash and other files do', async () => {
  const app = createAndroidApp('undetermined', {
    'a.jpg': JPEG_BYTES,
    'b.txt': 'abc',
    'c.mp4': 'abc',
  });
  app.device.photoRequestResult = 'refused';
  const result = await app.scan({ confirmMediaAccess: async () => true });
  expect(result).toMatchObject({ status: 'ready', warningCount: 0 });
  expect(app.getPaths().map(path => app.getEntry(path).md5)).toEqual([
    null,
    ABC_MD5,
    null,
  ]);
});

test('the location and the hash are filled once access is granted', async () => {
  const app = createAndroidApp('refused', {
    'a.jpg': await createPhotoWithLocation(),
  });
  await app.scan();
  expect(app.getCell('a.jpg', 'latitude')).toBeNull();

  app.device.photoStatus = 'granted';
  const restartedApp = await restartApp(app);
  await restartedApp.rescan();
  expect(restartedApp.getCell('a.jpg', 'latitude')).toBe(51.5);
  expect(restartedApp.getEntry('a.jpg').md5).toMatch(MD5_PATTERN);
  expect(restartedApp.getCatalogue().isLocationRedacted).toBe(false);
});

test('revoking access keeps the stored hash and compares no redacted bytes with it', async () => {
  const app = createAndroidApp('granted', { 'a.jpg': JPEG_BYTES });
  await app.scan();
  const { md5 } = app.getEntry('a.jpg');
  app.device.photoStatus = 'refused';
  const computeHashes = jest.spyOn(app.services.fileSystem, 'computeHashes');
  await app.rescan();
  expect(computeHashes).not.toHaveBeenCalled();
  expect(app.getEntry('a.jpg').md5).toBe(md5);
});

test('a failing permission check counts as a refusal', async () => {
  const app = createAndroidApp('granted');
  app.services.photoPermission.getStatus = () => Promise.reject(new Error());
  await app.scan();
  expect(app.getEntry('a.jpg').md5).toBeNull();
});

test('where the system redacts nothing, the permission is irrelevant', async () => {
  const app = createAndroidApp('refused');
  app.services.photoPermission.isRequiredForMediaFiles = false;
  await app.scan();
  expect(app.getEntry('a.jpg').md5).toMatch(MD5_PATTERN);
});
