import sharp from 'sharp';
import { ErrorCode } from '../../src/runtime/errors';
import { expectErrorCode } from './expectErrorCode';

export function createJpeg() {
  const create = { width: 400, height: 300, channels: 3, background: 'navy' };
  return sharp({ create }).jpeg().toBuffer();
}

/**
 * `createSubject(bytesByPath)` creates a directory with those files and returns
 * `{ thumbnailGenerator, fileSystem, directoryUri }`.
 */
export function describeThumbnailGeneratorContract(createSubject) {
  describe('thumbnailGenerator contract', () => {
    const location = { groupId: 'group-1', name: 'first' };
    let generator;
    let fileSystem;
    let urisByName;

    const createThumbnail = overrides =>
      generator.createThumbnail({
        uri: urisByName['photo.jpg'],
        kind: 'image',
        maxSize: 128,
        isPersistent: false,
        ...location,
        ...overrides,
      });

    beforeEach(async () => {
      const subject = await createSubject({
        'photo.jpg': new Uint8Array(await createJpeg()),
        'damaged.jpg': new TextEncoder().encode('not an image'),
      });
      generator = subject.thumbnailGenerator;
      fileSystem = subject.fileSystem;
      const stats = await fileSystem.listDirectory(subject.directoryUri);
      urisByName = Object.fromEntries(stats.map(stat => [stat.name, stat.uri]));
    });

    test('fits maxSize and keeps the aspect ratio', async () => {
      expect(await createThumbnail()).toMatchObject({ width: 128, height: 96 });
    });

    test('writes a JPEG that fileSystem can read', async () => {
      const { uri } = await createThumbnail();
      expect([...(await fileSystem.readRange(uri, 0, 2))]).toEqual([255, 216]);
    });

    test('accepts another thumbnail as its source', async () => {
      const { uri } = await createThumbnail();
      expect(
        await createThumbnail({ uri, name: 'second', maxSize: 64 }),
      ).toMatchObject({ width: 64, height: 48 });
    });

    test('rejects with DECODE_FAILED for a damaged image', async () => {
      await expectErrorCode(
        createThumbnail({ uri: urisByName['damaged.jpg'] }),
        ErrorCode.DECODE_FAILED,
      );
    });

    test('findThumbnail returns null before creation', async () => {
      expect(await generator.findThumbnail(location)).toBeNull();
    });

    describe.each([false, true])('with isPersistent %s', isPersistent => {
      test('findThumbnail returns the stored URI', async () => {
        const { uri } = await createThumbnail({ isPersistent });
        expect(await generator.findThumbnail(location)).toBe(uri);
      });

      test('removeThumbnail removes only that name', async () => {
        await createThumbnail({ isPersistent });
        const { uri } = await createThumbnail({ isPersistent, name: 'kept' });
        await generator.removeThumbnail(location);
        expect(await generator.findThumbnail(location)).toBeNull();
        expect(
          await generator.findThumbnail({ ...location, name: 'kept' }),
        ).toBe(uri);
      });

      test('removeThumbnails removes only that group', async () => {
        const groupId = 'group-2';
        await createThumbnail({ isPersistent });
        const { uri } = await createThumbnail({ isPersistent, groupId });
        await generator.removeThumbnails(location.groupId);
        expect(await generator.findThumbnail(location)).toBeNull();
        expect(await generator.findThumbnail({ ...location, groupId })).toBe(
          uri,
        );
      });
    });
  });
}
