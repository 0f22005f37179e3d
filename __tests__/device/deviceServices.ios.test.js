import fs from 'node:fs';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorCode } from '../../src/runtime/errors';
import { expectErrorCode } from '../../test/contracts/expectErrorCode';
import {
  device,
  getStoragePath,
  paths,
  writeFile,
} from '../../test/nativeModules/device';
import {
  createDeviceSubject,
  getSourcePath,
  restartApp,
} from '../../test/nativeModules/deviceSubject';
import { moveItem } from '../../test/nativeModules/iosPlatform';

let subject;

beforeEach(async () => {
  subject = await createDeviceSubject({ 'a.txt': 'abc' });
});

const listSource = () => subject.fileSystem.listDirectory(subject.directoryUri);

async function pickDirectoryAt(directoryPath) {
  device.selectedPaths = [directoryPath];
  return (await subject.sourcePicker.pickDirectory()).uri;
}

describe('bookmarks', () => {
  const movedPath = getStoragePath('Archive');

  test("a moved directory keeps its children's URIs", async () => {
    const [{ uri }] = await listSource();
    moveItem(getSourcePath(), movedPath);
    expect(await restartApp().fileSystem.readRange(uri, 0, 9)).toHaveLength(3);
  });

  test('restoreAccess follows a move made while the app runs', async () => {
    await listSource();
    moveItem(getSourcePath(), movedPath);
    await subject.sourcePicker.restoreAccess(subject.directoryUri);
    expect(await listSource()).toHaveLength(1);
  });

  test('picking a restored directory at its new path gives the same URI', async () => {
    moveItem(getSourcePath(), movedPath);
    await subject.sourcePicker.restoreAccess(subject.directoryUri);
    expect(await pickDirectoryAt(movedPath)).toBe(subject.directoryUri);
  });

  test("a new directory at a moved one's old path gets another URI", async () => {
    moveItem(getSourcePath(), movedPath);
    fs.mkdirSync(getSourcePath());
    expect(await pickDirectoryAt(getSourcePath())).not.toBe(
      subject.directoryUri,
    );
    expect(await listSource()).toHaveLength(1);
  });

  test('picking a directory again repairs its lapsed bookmark', async () => {
    subject.revokeAccess();
    expect(await pickDirectoryAt(getSourcePath())).toBe(subject.directoryUri);
    expect(await listSource()).toHaveLength(1);
  });

  test('a file in Recently Deleted is reported as gone', async () => {
    const [{ uri }] = await subject.pickFiles(['a.txt']);
    moveItem(getSourcePath('a.txt'), getStoragePath('.Trash/a.txt'));
    await expectErrorCode(
      subject.sourcePicker.restoreAccess(uri),
      ErrorCode.NOT_FOUND,
    );
  });

  test('releaseAccess leaves nothing in the store', async () => {
    await subject.sourcePicker.releaseAccess([subject.directoryUri]);
    expect(device.valuesByStoreId.get('device').size).toBe(0);
  });

  test('700 picked files are read twice with a bounded number of open scopes', async () => {
    const names = Array.from({ length: 700 }, (_, index) => `${index}.txt`);
    names.forEach(name => writeFile(getSourcePath(name), 'x'));
    const files = await subject.pickFiles(names);
    for (const { uri } of [...files, ...files]) {
      expect(await subject.fileSystem.readRange(uri, 0, 1)).toHaveLength(1);
    }
    expect(device.openScopePaths.size).toBe(256);
  });

  test('a file stays readable when it is reopened while its scope is evicted', async () => {
    const names = Array.from({ length: 257 }, (_, index) => `${index}.txt`);
    names.forEach(name => writeFile(getSourcePath(name), 'x'));
    const files = await subject.pickFiles(names);
    const readFile = ({ uri }) => subject.fileSystem.readRange(uri, 0, 1);
    for (const file of files) {
      await readFile(file);
    }
    // Opening the first file evicts the second.
    const results = await Promise.all(files.slice(0, 2).map(readFile));
    expect(results.map(bytes => bytes.length)).toEqual([1, 1]);
  });
});

describe('directory names', () => {
  const DRIVES = 'LiveFiles/com.apple.filesystems.userfsd';
  const VOLUME_ID = '0E239BC6-F960-3107-89CF-1C97F78BB46B';

  test.each([
    ['AppGroup/File Provider Storage', 'On this device', 'On this device'],
    ['Mobile Documents/com~apple~CloudDocs', 'iCloud Drive', 'iCloud Drive'],
    [`${DRIVES}/${VOLUME_ID}`, 'External drive', 'External drive'],
    [`${DRIVES}/CAMERA`, 'CAMERA', 'CAMERA'],
    [`${DRIVES}/${VOLUME_ID}/DCIM/100`, '100', 'DCIM / 100'],
  ])('%s is named %s', async (relativePath, name, label) => {
    const directoryPath = `${paths.cache}/${relativePath}`;
    fs.mkdirSync(directoryPath, { recursive: true });
    device.selectedPaths = [directoryPath];
    expect(await subject.sourcePicker.pickDirectory()).toMatchObject({
      name,
      label,
    });
  });
});

describe('listing', () => {
  test('a stat has the creation time', async () => {
    const { ctimeMs } = fs.statSync(getSourcePath('a.txt'));
    expect((await listSource())[0].createdAt).toBe(Math.floor(ctimeMs));
  });

  test('a link is listed without a size', async () => {
    fs.symlinkSync(paths.cache, getSourcePath('link'));
    expect(await listSource()).toContainEqual(
      expect.objectContaining({
        name: 'link',
        type: 'symlink',
        sizeBytes: null,
      }),
    );
  });
});

describe('cloud files', () => {
  const replaceWithStub = () =>
    fs.renameSync(getSourcePath('a.txt'), getSourcePath('.a.txt.icloud'));

  test("a stub is listed with the file's name and URI, and no size", async () => {
    const [{ uri }] = await listSource();
    replaceWithStub();
    expect(await listSource()).toMatchObject([
      { uri, name: 'a.txt', sizeBytes: null },
    ]);
  });

  test('a file beside its stub is listed once', async () => {
    writeFile(getSourcePath('.a.txt.icloud'), 'stub');
    expect(await listSource()).toMatchObject([{ name: 'a.txt', sizeBytes: 3 }]);
  });

  test('reading a stub rejects with NOT_DOWNLOADED', async () => {
    replaceWithStub();
    const [{ uri }] = await listSource();
    await expectErrorCode(
      subject.fileSystem.readRange(uri, 0, 1),
      ErrorCode.NOT_DOWNLOADED,
    );
  });

  test('hashing a dataless file rejects with NOT_DOWNLOADED', async () => {
    device.datalessPaths.add(getSourcePath('a.txt'));
    const [{ uri }] = await listSource();
    await expectErrorCode(
      subject.fileSystem.computeHashes(uri, { algorithms: ['md5'] }),
      ErrorCode.NOT_DOWNLOADED,
    );
  });
});

describe('photos', () => {
  const ASSET_ID = 'ED7AC36B-A150-4C38-BB8C-B6D696F4F2ED/L0/001';
  const dates = {
    createdAt: Date.UTC(2024, 5, 1),
    modifiedAt: Date.UTC(2025, 0, 2),
  };
  let uri;

  beforeEach(async () => {
    const path = `${paths.cache}/DCIM/IMG_0001.HEIC`;
    writeFile(path, 'original');
    device.permissionResult = 'granted';
    device.assetsById.set(ASSET_ID, {
      path,
      fileName: 'Lisbon.HEIC',
      ...dates,
    });
    device.selectedAssetIds = [ASSET_ID];
    [{ uri }] = (await subject.sourcePicker.pickPhotos()).files;
  });

  test('a photo has its original name, dates and size after a restart', async () => {
    expect(await restartApp().fileSystem.statFile(uri)).toMatchObject({
      uri,
      name: 'Lisbon.HEIC',
      sizeBytes: 8,
      ...dates,
    });
  });

  test('photos outside limited access are counted and omitted', async () => {
    device.selectedAssetIds = ['hidden', ASSET_ID];
    expect(await subject.sourcePicker.pickPhotos()).toEqual({
      type: 'photos',
      files: [{ uri, name: 'Lisbon.HEIC', isAccessTemporary: false }],
      omittedCount: 1,
    });
  });

  test.each([
    ['granted', ErrorCode.NOT_FOUND],
    ['limited', ErrorCode.ACCESS_DENIED],
    ['blocked', ErrorCode.ACCESS_DENIED],
  ])(
    'a missing photo with permission %s gives %s',
    async (result, expectedCode) => {
      await subject.fileSystem.statFile(uri);
      device.permissionResult = result;
      device.assetsById.clear();
      await expectErrorCode(
        subject.sourcePicker.restoreAccess(uri),
        expectedCode,
      );
    },
  );

  test('a cloud-only photo rejects with NOT_DOWNLOADED', async () => {
    device.assetsById.get(ASSET_ID).isInCloud = true;
    await expectErrorCode(
      subject.fileSystem.statFile(uri),
      ErrorCode.NOT_DOWNLOADED,
    );
  });

  test('pickPhotos rejects with ACCESS_DENIED after a refusal', async () => {
    device.permissionResult = 'blocked';
    await expectErrorCode(
      subject.sourcePicker.pickPhotos(),
      ErrorCode.ACCESS_DENIED,
    );
  });

  test('reports limited access', async () => {
    device.permissionResult = 'limited';
    expect(await subject.photoPermission.getStatus()).toBe('limited');
  });
});

test('DatePicker confirms its date', async () => {
  jest.useFakeTimers();
  // The wrapper library passes a prop that its companion has deprecated.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { DatePicker } = subject.systemUi;
  const date = new Date(2026, 4, 17);
  const onConfirm = jest.fn();
  await render(
    <DatePicker
      isVisible
      date={date}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  await fireEvent.press(screen.getByText('Confirm'));
  expect(onConfirm).toHaveBeenCalledWith(date);
});
