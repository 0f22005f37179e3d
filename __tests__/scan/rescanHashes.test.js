import {
  ABC_MD5,
  createNumberedFiles,
  createScannedApp,
  getSourcePath,
  interceptCall,
  LATER_TIME,
  restartApp,
} from '../../test/appFixtures';

const XYZ_MD5 = 'd16fb36f0911f878998c136191af705e';

const createHashedApp = (files = { 'a.txt': 'abc' }) =>
  createScannedApp(files, { includeHashes: true });

async function rescanAfterDamage() {
  const app = await createHashedApp();
  app.disk.writeFile(getSourcePath('a.txt'), 'xyz');
  return { app, result: await app.rescan() };
}

async function cancelRescanAtHash(app, hashNumber) {
  const controller = new AbortController();
  const spy = interceptCall(
    app.services.fileSystem,
    'computeHashes',
    hashNumber,
    () => controller.abort(),
  );
  await app.rescan({ signal: controller.signal });
  spy.mockRestore();
}

test('a changed file gets its new hash without a conflict', async () => {
  const app = await createHashedApp();
  app.disk.writeFile(getSourcePath('a.txt'), 'xyz', { modifiedAt: LATER_TIME });
  expect((await app.rescan()).hashConflictCount).toBe(0);
  expect(app.getEntry('a.txt').md5).toBe(XYZ_MD5);
});

describe('a different hash with the same size and date', () => {
  test('is reported, and the stored hash stays across a restart', async () => {
    const { app, result } = await rescanAfterDamage();
    const restartedApp = await restartApp(app);
    expect(result.hashConflictCount).toBe(1);
    expect(restartedApp.getEntry('a.txt').md5).toBe(ABC_MD5);
    expect(restartedApp.getContent().hashConflicts.get('a.txt').md5).toBe(
      XYZ_MD5,
    );
  });

  test('replaces the stored hash once accepted', async () => {
    const { app } = await rescanAfterDamage();
    app.actions.acceptChangedHashes(app.id);
    expect(app.getCatalogue().hashConflictCount).toBe(0);
    expect((await restartApp(app)).getEntry('a.txt').md5).toBe(XYZ_MD5);
  });

  test('is no longer reported once the file is restored', async () => {
    const { app } = await rescanAfterDamage();
    app.disk.writeFile(getSourcePath('a.txt'), 'abc');
    expect((await app.rescan()).hashConflictCount).toBe(0);
  });
});

describe('the hash of an unchanged file survives', () => {
  test('cancelling', async () => {
    const app = await createHashedApp();
    await cancelRescanAtHash(app, 1);
    expect((await restartApp(app)).getEntry('a.txt').md5).toBe(ABC_MD5);
  });

  test('turning hashes off', async () => {
    const app = await createHashedApp();
    app.actions.updateCatalogue(app.id, { includeHashes: false });
    await app.rescan();
    expect(app.getEntry('a.txt').md5).toBe(ABC_MD5);
  });

  test('a failure to open the file, which is a warning', async () => {
    const app = await createHashedApp();
    app.disk.failPath(getSourcePath('a.txt'));
    expect((await app.rescan()).warningCount).toBe(1);
    expect(app.getEntry('a.txt')).toMatchObject({ md5: ABC_MD5, sizeBytes: 3 });
  });
});

test('with hashes off, a changed file loses its outdated hash', async () => {
  const app = await createHashedApp();
  app.actions.updateCatalogue(app.id, { includeHashes: false });
  app.disk.writeFile(getSourcePath('a.txt'), 'abcdef');
  await app.rescan();
  expect(app.getEntry('a.txt').md5).toBeNull();
});

test('Continue checks the hashes that a cancelled rescan had not reached', async () => {
  const app = await createHashedApp(createNumberedFiles(20));
  app.disk.writeFile(getSourcePath('file-19.txt'), 'xyz');
  await cancelRescanAtHash(app, 11);
  const computeHashes = jest.spyOn(app.services.fileSystem, 'computeHashes');
  const result = await (await restartApp(app)).scan();
  expect(result.hashConflictCount).toBe(1);
  expect(computeHashes).toHaveBeenCalledTimes(10);
});
