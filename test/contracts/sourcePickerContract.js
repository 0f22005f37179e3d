import { ErrorCode } from '../../src/runtime/errors';
import { expectErrorCode } from './expectErrorCode';

/**
 * `createSubject(bytesByPath)` creates a directory named Documents with those
 * files and returns `{ sourcePicker, fileSystem }` with these controls:
 * `selectDirectory()`, `selectFiles(paths)` and `dismissPicker()` set the next
 * dialog's result, and `revokeAccess()` makes access to the directory lapse.
 */
export function describeSourcePickerContract(createSubject) {
  describe('sourcePicker contract', () => {
    let subject;

    function pickDirectory() {
      subject.selectDirectory();
      return subject.sourcePicker.pickDirectory();
    }

    function pickFiles(paths) {
      subject.selectFiles(paths);
      return subject.sourcePicker.pickFiles();
    }

    beforeEach(async () => {
      subject = await createSubject({
        'a #1.txt': Uint8Array.of(1),
        'copy/a #1.txt': Uint8Array.of(2),
      });
    });

    test.each(['pickDirectory', 'pickFiles', 'pickPhotos'])(
      '%s returns null when dismissed',
      async operationName => {
        subject.dismissPicker();
        expect(await subject.sourcePicker[operationName]()).toBeNull();
      },
    );

    test('pickDirectory returns a name and a readable label', async () => {
      expect(await pickDirectory()).toEqual({
        type: 'directory',
        uri: expect.any(String),
        name: 'Documents',
        label: expect.stringMatching(/^[^%:]*Documents$/),
      });
    });

    test('a picked directory can be listed', async () => {
      const { uri } = await pickDirectory();
      await subject.sourcePicker.restoreAccess(uri);
      expect(await subject.fileSystem.listDirectory(uri)).toHaveLength(2);
    });

    test('picking a directory again gives the same URI', async () => {
      expect((await pickDirectory()).uri).toBe((await pickDirectory()).uri);
    });

    test('pickFiles returns files with lasting access', async () => {
      expect(await pickFiles(['a #1.txt'])).toEqual({
        type: 'files',
        files: [
          {
            uri: expect.any(String),
            name: 'a #1.txt',
            isAccessTemporary: false,
          },
        ],
        omittedCount: 0,
      });
    });

    test('picked files with one name stay separate', async () => {
      const { files } = await pickFiles(['a #1.txt', 'copy/a #1.txt']);
      const contents = [];
      for (const { uri } of files) {
        await subject.sourcePicker.restoreAccess(uri);
        contents.push(...(await subject.fileSystem.readRange(uri, 0, 1)));
      }
      expect(contents).toEqual([1, 2]);
    });

    test('picking a file again gives the same URI', async () => {
      expect(await pickFiles(['a #1.txt'])).toEqual(
        await pickFiles(['a #1.txt']),
      );
    });

    test('restoreAccess rejects once access has lapsed', async () => {
      const { uri } = await pickDirectory();
      await subject.revokeAccess();
      await expectErrorCode(
        subject.sourcePicker.restoreAccess(uri),
        ErrorCode.ACCESS_DENIED,
      );
    });
  });
}
