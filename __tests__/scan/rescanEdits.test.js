import {
  createNumberedFiles,
  createScannedApp,
  getSourcePath,
  restartApp,
} from '../../test/appFixtures';
import { getMemoryUri } from '../../test/fakes/memoryFileSystem';

const COMPOSED_NAME = '\u1ec7.txt';
const DECOMPOSED_NAME = 'e\u0323\u0302.txt';
const REORDERED_NAME = 'e\u0302\u0323.txt';

async function createEditedApp(name) {
  const app = await createScannedApp({
    ...createNumberedFiles(4),
    [name]: 'abc',
  });
  app.actions.setEdit(app.id, name, 'title', 'Draft');
  return app;
}

function replaceFile(app, name, newNames) {
  app.disk.removePath(getSourcePath(name));
  newNames.forEach(newName =>
    app.disk.writeFile(getSourcePath(newName), 'abc'),
  );
  return app.rescan();
}

test('an edit stays when its file changes', async () => {
  const app = await createEditedApp('a.txt');
  app.disk.writeFile(getSourcePath('a.txt'), 'abcdef');
  await app.rescan();
  expect(app.getCell('a.txt', 'title')).toBe('Draft');
});

test('an edit applies again when its file returns', async () => {
  const app = await createEditedApp('a.txt');
  await replaceFile(app, 'a.txt', []);
  const restartedApp = await restartApp(app);
  await replaceFile(restartedApp, 'a.txt', ['a.txt']);
  expect(restartedApp.getCell('a.txt', 'title')).toBe('Draft');
});

test('a removal applies again when its file returns', async () => {
  const app = await createEditedApp('a.txt');
  app.actions.removeEntries(app.id, ['a.txt']);
  await replaceFile(app, 'a.txt', []);
  await replaceFile(app, 'a.txt', ['a.txt']);
  expect(app.getCatalogue()).toMatchObject({ rowCount: 4, removedCount: 1 });
});

test('an edit does not move to a name that differs in letter case', async () => {
  const app = await createEditedApp('a.txt');
  await replaceFile(app, 'a.txt', ['A.txt']);
  expect(app.getCell('A.txt', 'title')).toBeNull();
});

describe('when a name changes its Unicode normalisation', () => {
  test('the row is neither missing nor added', async () => {
    const app = await createEditedApp(COMPOSED_NAME);
    expect(
      await replaceFile(app, COMPOSED_NAME, [DECOMPOSED_NAME]),
    ).toMatchObject({ addedCount: 0, changedCount: 0, missingCount: 0 });
  });

  test('the edit and the removal follow', async () => {
    const app = await createEditedApp(COMPOSED_NAME);
    app.actions.removeEntries(app.id, [COMPOSED_NAME]);
    await replaceFile(app, COMPOSED_NAME, [DECOMPOSED_NAME]);
    const { edits, removedKeys } = (await restartApp(app)).getContent();
    expect([...edits]).toEqual([[DECOMPOSED_NAME, { title: 'Draft' }]]);
    expect([...removedKeys]).toEqual([DECOMPOSED_NAME]);
  });

  test('the edit follows a file that returns after being dropped', async () => {
    const app = await createEditedApp(COMPOSED_NAME);
    await replaceFile(app, COMPOSED_NAME, []);
    await replaceFile(app, COMPOSED_NAME, [DECOMPOSED_NAME]);
    expect(app.getCell(DECOMPOSED_NAME, 'title')).toBe('Draft');
  });

  test('the edit follows a directory that can no longer be listed', async () => {
    const app = await createScannedApp({
      'caf\u00e9/a.txt': 'abc',
      'b.txt': 'abc',
    });
    app.actions.setEdit(app.id, 'caf\u00e9', 'title', 'Draft');
    app.disk.removePath(getSourcePath('caf\u00e9'));
    app.disk.createDirectory(getSourcePath('cafe\u0301'));
    app.disk.failPath(getSourcePath('cafe\u0301'));
    await app.rescan();
    expect(app.getCell('cafe\u0301', 'title')).toBe('Draft');
  });

  test('the edit follows neither of two matching rows', async () => {
    const app = await createEditedApp(COMPOSED_NAME);
    await replaceFile(app, COMPOSED_NAME, [DECOMPOSED_NAME, REORDERED_NAME]);
    expect([...app.getContent().edits.keys()]).toEqual([COMPOSED_NAME]);
  });

  test('the edit does not move to a row that already existed', async () => {
    const app = await createEditedApp(COMPOSED_NAME);
    await replaceFile(app, DECOMPOSED_NAME, [DECOMPOSED_NAME]);
    await replaceFile(app, COMPOSED_NAME, []);
    expect(app.getCell(DECOMPOSED_NAME, 'title')).toBeNull();
  });
});

test('an edit stays with its file while another one takes the same name and leaves', async () => {
  const app = await createEditedApp('a.txt');
  const { fileSystem } = app.services;
  const { listDirectory } = fileSystem;
  const getEditedUris = () =>
    [...app.getContent().edits.keys()].map(
      key => app.getContent().entriesByKey.get(key).uri,
    );
  app.disk.writeFile('Copy/a.txt', 'abc');
  const duplicateStat = await fileSystem.statFile(getMemoryUri('Copy/a.txt'));
  const expectedUris = getEditedUris();

  fileSystem.listDirectory = async uri => [
    duplicateStat,
    ...(await listDirectory(uri)),
  ];
  expect((await app.rescan()).addedCount).toBe(1);
  expect(getEditedUris()).toEqual(expectedUris);

  fileSystem.listDirectory = listDirectory;
  expect((await app.rescan()).missingCount).toBe(1);
  expect(getEditedUris()).toEqual(expectedUris);
});
