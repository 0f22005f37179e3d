import fs from 'node:fs';
import { NativeModules } from 'react-native';
import { version } from '../../package.json';
import { ErrorCode } from '../../src/runtime/errors';
import { expectErrorCode } from '../../test/contracts/expectErrorCode';
import { createJpeg } from '../../test/contracts/thumbnailGeneratorContract';
import { device, paths } from '../../test/nativeModules/device';
import {
  createDeviceSubject,
  getSourcePath,
  restartApp,
} from '../../test/nativeModules/deviceSubject';

let subject;

beforeEach(async () => {
  subject = await createDeviceSubject({
    'a.txt': 'abc',
    '50% #1.mp4': await createJpeg(),
  });
});

const findChild = async name =>
  (await subject.fileSystem.listDirectory(subject.directoryUri)).find(
    stat => stat.name === name,
  );

test('reports the region and the version', () => {
  expect(subject.appVersion).toBe(version);
  expect(subject.region).toEqual({
    decimalSeparator: ',',
    groupingSeparator: '.',
    timeZone: 'Europe/Lisbon',
    uses24HourClock: true,
  });
});

describe('lasting access', () => {
  test('labels a directory with its path in the storage', async () => {
    subject.selectDirectory();
    const { label } = await subject.sourcePicker.pickDirectory();
    expect(label).toBe('Work / Documents');
  });

  test('a listed file has the same URI and is readable after a restart', async () => {
    const stat = await findChild('a.txt');
    expect(await restartApp().fileSystem.statFile(stat.uri)).toEqual(stat);
  });

  test('a picked file is readable after a restart', async () => {
    const [{ uri }] = await subject.pickFiles(['a.txt']);
    const { sourcePicker, fileSystem } = restartApp();
    await sourcePicker.restoreAccess(uri);
    expect(await fileSystem.readRange(uri, 0, 10)).toHaveLength(3);
  });

  test('releaseAccess ends the access to that URI only', async () => {
    const [{ uri }] = await subject.pickFiles(['a.txt']);
    await subject.sourcePicker.releaseAccess([uri]);
    const { sourcePicker } = restartApp();
    await expectErrorCode(
      sourcePicker.restoreAccess(uri),
      ErrorCode.ACCESS_DENIED,
    );
    await expect(
      sourcePicker.restoreAccess(subject.directoryUri),
    ).resolves.toBeUndefined();
  });

  test('a file on an unmounted drive is not reported as gone', async () => {
    const [{ uri }] = await subject.pickFiles(['a.txt']);
    device.isStorageMounted = false;
    await expectErrorCode(
      subject.sourcePicker.restoreAccess(uri),
      ErrorCode.ACCESS_DENIED,
    );
  });

  test('access returns when the drive is mounted again', async () => {
    device.isStorageMounted = false;
    await expectErrorCode(
      subject.sourcePicker.restoreAccess(subject.directoryUri),
      ErrorCode.ACCESS_DENIED,
    );
    device.isStorageMounted = true;
    expect(await findChild('a.txt')).toMatchObject({ sizeBytes: 3 });
  });

  test('a dropped file is not reported as gone after a restart', async () => {
    const listener = jest.fn();
    const unsubscribe = subject.dropSource.addDropListener(listener);
    subject.dropFiles(['a.txt']);
    unsubscribe();
    subject.removePath('a.txt');
    const [{ uri }] = listener.mock.calls[0][0].files;
    await expectErrorCode(
      restartApp().sourcePicker.restoreAccess(uri),
      ErrorCode.ACCESS_DENIED,
    );
  });
});

describe('fileSystem', () => {
  test.each([
    ['a.txt', true],
    ['50% #1.mp4', false],
  ])('picked %s has the identity of listed a.txt: %s', async (name, isSame) => {
    const { getFileIdentity } = subject.fileSystem;
    const [pickedFile] = await subject.pickFiles([name]);
    const listedIdentity = await getFileIdentity(
      (await findChild('a.txt')).uri,
    );
    expect((await getFileIdentity(pickedFile.uri)) === listedIdentity).toBe(
      isSame,
    );
  });

  test('a modification time of zero is unknown', async () => {
    fs.utimesSync(getSourcePath('a.txt'), 0, 0);
    expect((await findChild('a.txt')).modifiedAt).toBeNull();
  });

  test('an abort stops a native hash in progress', async () => {
    const { uri } = await findChild('a.txt');
    const controller = new AbortController();
    device.onHashStart = () => Promise.resolve().then(() => controller.abort());
    const options = {
      algorithms: ['md5', 'sha256'],
      signal: controller.signal,
    };
    await expectErrorCode(
      subject.fileSystem.computeHashes(uri, options),
      ErrorCode.CANCELLED,
    );
  });

  test('hashing a file with lapsed access rejects with ACCESS_DENIED', async () => {
    const { uri } = await findChild('a.txt');
    subject.revokeAccess();
    await expectErrorCode(
      subject.fileSystem.computeHashes(uri, { algorithms: ['md5'] }),
      ErrorCode.ACCESS_DENIED,
    );
  });

  test('appending to a full disk rejects with DISK_FULL', async () => {
    const outputFile = await subject.fileSystem.createOutputFile('list.csv');
    device.isDiskFull = true;
    await expectErrorCode(
      outputFile.appendBytes(Uint8Array.of(1)),
      ErrorCode.DISK_FULL,
    );
  });
});

test('a failed store write throws DISK_FULL', () => {
  device.isDiskFull = true;
  expect(() => subject.openStore('index').setString('key', 'value')).toThrow(
    expect.objectContaining({ code: ErrorCode.DISK_FULL }),
  );
});

describe('thumbnailGenerator', () => {
  const location = { groupId: 'group', name: 'poster.jpg' };

  async function createPoster(options) {
    const { uri } = await findChild('50% #1.mp4');
    return subject.thumbnailGenerator.createThumbnail({
      uri,
      kind: 'video',
      maxSize: 64,
      ...location,
      ...options,
    });
  }

  test('resizes a video frame and leaves no temporary file', async () => {
    expect(await createPoster()).toMatchObject({ width: 64, height: 48 });
    expect(fs.readdirSync(paths.cache)).toEqual(['list-thumbnails']);
  });

  test('leaves no temporary file when the thumbnail cannot be stored', async () => {
    // A file at the directory's path makes its creation fail.
    fs.writeFileSync(`${paths.documents}/list-thumbnails`, '');
    await expectErrorCode(
      createPoster({ isPersistent: true }),
      ErrorCode.IO_FAILED,
    );
    expect(fs.readdirSync(paths.cache)).toEqual([]);
  });

  test('replaces a thumbnail of the same name', async () => {
    await createPoster();
    expect(await createPoster({ maxSize: 128 })).toMatchObject({ width: 128 });
  });

  test('a persistent thumbnail survives a purge of the cache', async () => {
    const { uri } = await createPoster({ isPersistent: true });
    fs.rmSync(paths.cache, { recursive: true });
    expect(await subject.thumbnailGenerator.findThumbnail(location)).toBe(uri);
  });

  test('a missing source rejects with NOT_FOUND, not DECODE_FAILED', async () => {
    const { uri } = await findChild('a.txt');
    subject.removePath('a.txt');
    await expectErrorCode(createPoster({ uri }), ErrorCode.NOT_FOUND);
  });
});

describe('exportDestination', () => {
  let outputFile;

  beforeEach(async () => {
    const { uri } = await subject.fileSystem.createOutputFile('list.csv');
    outputFile = { uri, fileName: 'list.csv', mimeType: 'text/csv' };
  });

  test('saveFile rejects with DISK_FULL for a full destination', async () => {
    device.isDiskFull = true;
    await expectErrorCode(
      subject.exportDestination.saveFile(outputFile),
      ErrorCode.DISK_FULL,
    );
  });

  test('saveFile rejects when the result carries a write error', async () => {
    device.saveError = 'No output stream found for destination file';
    await expectErrorCode(
      subject.exportDestination.saveFile(outputFile),
      ErrorCode.IO_FAILED,
    );
  });

  test('saveFile succeeds when only the saved name is unknown', async () => {
    device.saveError = 'Could not read file metadata because cursor was null.';
    expect(await subject.exportDestination.saveFile(outputFile)).toMatchObject({
      fileName: 'list.csv',
    });
  });

  test('openFile passes the URI and the MIME type', async () => {
    await subject.exportDestination.openFile(outputFile);
    const [nativeArguments] =
      NativeModules.RNDocumentViewer.viewDocument.mock.calls;
    expect(nativeArguments.slice(0, 3)).toEqual([
      outputFile.uri,
      'read',
      'text/csv',
    ]);
  });

  test('openFile rejects with NO_VIEWER when no app can open it', async () => {
    device.hasViewer = false;
    await expectErrorCode(
      subject.exportDestination.openFile(outputFile),
      ErrorCode.NO_VIEWER,
    );
  });

  test('shareFile resolves when the sheet is dismissed', async () => {
    await subject.exportDestination.shareFile(outputFile);
    const [[{ url, urls }]] = NativeModules.RNShare.open.mock.calls;
    expect(urls ?? [url]).toEqual([outputFile.uri]);
  });
});

test.each([
  [true, 'activate'],
  [false, 'deactivate'],
])('setKeepAwake(%s) calls %s', (isEnabled, methodName) => {
  subject.systemUi.setKeepAwake(isEnabled);
  expect(NativeModules.ReactNativeKCKeepAwake[methodName]).toHaveBeenCalled();
});

test('photo access granted in the settings replaces a refusal', async () => {
  subject.setUserResponse('refused');
  await subject.photoPermission.requestAccess();
  device.permissionResult = 'granted';
  expect(await subject.photoPermission.getStatus()).toBe('granted');
});
