import ExifReader from 'exifreader';
import sharp from 'sharp';
import { createStore } from 'zustand/vanilla';
import { createBrowserDisk, createUri } from '../../dev/fakes/browserDisk';
import { createBrowserFileSystem } from '../../dev/fakes/browserFileSystem';
import { createBlobNode, createVolume } from '../../dev/fakes/volume';
import { DEFAULT_CONDITIONS } from '../../dev/preview/conditions';
import { ErrorCode } from '../../src/runtime/errors';
import { describeFileSystemContract } from '../../test/contracts/fileSystemContract';

function createSubject(bytesByPath, conditions) {
  const volume = createVolume();
  for (const [path, bytes] of Object.entries(bytesByPath)) {
    volume.setNode(path, createBlobNode(new Blob([bytes]), Date.UTC(2026, 0)));
  }
  const conditionStore = createStore(() => ({
    ...DEFAULT_CONDITIONS,
    ...conditions,
  }));
  const disk = createBrowserDisk(conditionStore, { getVolume: () => volume });
  return {
    fileSystem: createBrowserFileSystem(conditionStore, disk),
    directoryUri: createUri('sample', ''),
    removePath: volume.removeNode,
  };
}

describeFileSystemContract(createSubject);

describe('conditions', () => {
  const fileUri = createUri('sample', 'a.txt');
  const createFileSystem = conditions =>
    createSubject({ 'a.txt': 'abc' }, conditions).fileSystem;

  test('isSourceLost denies access', async () => {
    const fileSystem = createFileSystem({ isSourceLost: true });
    await expect(fileSystem.statFile(fileUri)).rejects.toMatchObject({
      code: ErrorCode.ACCESS_DENIED,
    });
  });

  test('unreadableNames fails the reads of that file', async () => {
    const fileSystem = createFileSystem({ unreadableNames: ['a.txt'] });
    await expect(fileSystem.readRange(fileUri, 0, 1)).rejects.toMatchObject({
      code: ErrorCode.IO_FAILED,
    });
  });

  test('isDiskFull fails a write', async () => {
    const fileSystem = createFileSystem({ isDiskFull: true });
    const file = await fileSystem.createOutputFile('list.csv');
    await expect(file.appendBytes(Uint8Array.of(1))).rejects.toMatchObject({
      code: ErrorCode.DISK_FULL,
    });
  });

  test('a paused hash stops on abort', async () => {
    const fileSystem = createFileSystem({
      pausedOperations: ['computeHashes'],
    });
    const controller = new AbortController();
    const options = { algorithms: ['md5'], signal: controller.signal };
    const hashPromise = fileSystem.computeHashes(fileUri, options);
    controller.abort();
    await expect(hashPromise).rejects.toMatchObject({
      code: ErrorCode.CANCELLED,
    });
  });

  test.each([
    ['granted', 38.5],
    ['refused', 0],
  ])(
    'hasAndroidLocationRule with access %s gives latitude %s',
    async (photoStatus, expectedLatitude) => {
      const create = { width: 8, height: 8, channels: 3, background: 'navy' };
      const jpeg = await sharp({ create })
        .withExif({
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 30/1 0/1' },
        })
        .jpeg()
        .toBuffer();
      const { fileSystem } = createSubject(
        { 'a.jpg': jpeg },
        { hasAndroidLocationRule: true, photoStatus },
      );
      const bytes = await fileSystem.readRange(
        createUri('sample', 'a.jpg'),
        0,
        jpeg.length,
      );
      const [[degrees], [minutes]] = ExifReader.load(Buffer.from(bytes))
        .GPSLatitude.value;
      expect(degrees + minutes / 60).toBe(expectedLatitude);
    },
  );
});
