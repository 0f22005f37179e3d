import { ErrorCode } from '../../src/runtime/errors';
import { expectErrorCode } from './expectErrorCode';

const encodeText = text => new TextEncoder().encode(text);
const ALL_BYTE_VALUES = Uint8Array.from({ length: 256 }, (_, index) => index);

/**
 * `createSubject(bytesByPath)` creates a directory with those files and returns
 * `{ fileSystem, directoryUri, removePath(path) }`. Paths are relative to it.
 */
export function describeFileSystemContract(createSubject) {
  let subject;
  let fileSystem;

  async function findChild(name, directoryUri = subject.directoryUri) {
    const stats = await fileSystem.listDirectory(directoryUri);
    return stats.find(stat => stat.name === name);
  }

  async function readBytes(uri, offset, length) {
    return [...(await fileSystem.readRange(uri, offset, length))];
  }

  async function writeOutputFile(fileName, ...chunks) {
    const outputFile = await fileSystem.createOutputFile(fileName);
    for (const chunk of chunks) {
      await outputFile.appendBytes(chunk);
    }
    await outputFile.close();
    return outputFile.uri;
  }

  describe('fileSystem contract', () => {
    beforeEach(async () => {
      subject = await createSubject({
        'abc.txt': encodeText('abc'),
        'bytes.bin': ALL_BYTE_VALUES,
        'empty.txt': new Uint8Array(0),
        '100% #1 📁/a%20b?.txt': encodeText('nested'),
      });
      fileSystem = subject.fileSystem;
    });

    test('listDirectory returns the direct children', async () => {
      const stats = await fileSystem.listDirectory(subject.directoryUri);
      expect(stats.map(({ name, type }) => [name, type]).sort()).toEqual([
        ['100% #1 📁', 'directory'],
        ['abc.txt', 'file'],
        ['bytes.bin', 'file'],
        ['empty.txt', 'file'],
      ]);
    });

    test('a stat has every field, with null for an unknown value', async () => {
      const stat = await findChild('abc.txt');
      expect(Object.keys(stat).sort()).toEqual([
        'createdAt',
        'mimeType',
        'modifiedAt',
        'name',
        'sizeBytes',
        'type',
        'uri',
      ]);
      expect(Object.values(stat)).not.toContain(undefined);
    });

    test.each([
      ['abc.txt', 3],
      ['empty.txt', 0],
      ['100% #1 📁', null],
    ])('sizeBytes of %s is %s', async (name, expectedSize) => {
      expect((await findChild(name)).sizeBytes).toBe(expectedSize);
    });

    test('modifiedAt is an integer count of milliseconds', async () => {
      const { modifiedAt } = await findChild('abc.txt');
      expect(Number.isInteger(modifiedAt)).toBe(true);
      expect(modifiedAt).toBeGreaterThan(Date.UTC(2000, 0, 1));
    });

    test('statFile agrees with listDirectory', async () => {
      const stat = await findChild('abc.txt');
      expect(await fileSystem.statFile(stat.uri)).toEqual(stat);
    });

    test('reads through names with reserved URI characters', async () => {
      const directory = await findChild('100% #1 📁');
      const { uri } = await findChild('a%20b?.txt', directory.uri);
      expect(await readBytes(uri, 0, 6)).toEqual([...encodeText('nested')]);
    });

    test.each([
      ['the whole file', 0, 256],
      ['an inner range', 126, 4],
      ['a range that passes the end', 250, 100],
      ['a range after the end', 300, 10],
    ])('readRange returns %s', async (_, offset, length) => {
      const { uri } = await findChild('bytes.bin');
      expect(await readBytes(uri, offset, length)).toEqual([
        ...ALL_BYTE_VALUES.subarray(offset, offset + length),
      ]);
    });

    test('computeHashes returns lower-case hex by algorithm', async () => {
      const { uri } = await findChild('abc.txt');
      const algorithms = ['md5', 'sha256'];
      expect(await fileSystem.computeHashes(uri, { algorithms })).toEqual({
        md5: '900150983cd24fb0d6963f7d28e17f72',
        sha256:
          'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
      });
    });

    test('computeHashes returns only the requested algorithm', async () => {
      const { uri } = await findChild('empty.txt');
      const algorithms = ['md5'];
      expect(await fileSystem.computeHashes(uri, { algorithms })).toEqual({
        md5: 'd41d8cd98f00b204e9800998ecf8427e',
      });
    });

    test('computeHashes rejects with CANCELLED when aborted', async () => {
      const { uri } = await findChild('abc.txt');
      const controller = new AbortController();
      controller.abort();
      const options = { algorithms: ['md5'], signal: controller.signal };
      await expectErrorCode(
        fileSystem.computeHashes(uri, options),
        ErrorCode.CANCELLED,
      );
    });

    test('statFile rejects with NOT_FOUND for a removed file', async () => {
      const { uri } = await findChild('abc.txt');
      await subject.removePath('abc.txt');
      await expectErrorCode(fileSystem.statFile(uri), ErrorCode.NOT_FOUND);
    });

    test('listDirectory rejects for a removed directory', async () => {
      const { uri } = await findChild('100% #1 📁');
      await subject.removePath('100% #1 📁');
      await expectErrorCode(fileSystem.listDirectory(uri), ErrorCode.NOT_FOUND);
    });

    test('an output file holds the appended chunks in order', async () => {
      const uri = await writeOutputFile(
        'list.csv',
        ALL_BYTE_VALUES.subarray(10, 12),
        new Uint8Array(0),
        ALL_BYTE_VALUES.subarray(254),
      );
      expect(await readBytes(uri, 0, 100)).toEqual([10, 11, 254, 255]);
    });

    test('an output file has exactly the requested name', async () => {
      const uri = await writeOutputFile('50% #2 (partial).csv');
      expect(await fileSystem.statFile(uri)).toMatchObject({
        name: '50% #2 (partial).csv',
        sizeBytes: 0,
      });
    });

    test('output files with one name are separate', async () => {
      const firstUri = await writeOutputFile('list.csv', Uint8Array.of(1));
      await writeOutputFile('list.csv', Uint8Array.of(2));
      expect(await readBytes(firstUri, 0, 10)).toEqual([1]);
    });

    test('removeFile removes an output file and can be repeated', async () => {
      const uri = await writeOutputFile('list.csv');
      await fileSystem.removeFile(uri);
      await fileSystem.removeFile(uri);
      await expectErrorCode(fileSystem.statFile(uri), ErrorCode.NOT_FOUND);
    });

    test('clearOutputFiles removes output files only', async () => {
      const uri = await writeOutputFile('list.csv');
      await fileSystem.clearOutputFiles();
      await fileSystem.clearOutputFiles();
      await expectErrorCode(fileSystem.statFile(uri), ErrorCode.NOT_FOUND);
      expect(await findChild('abc.txt')).toBeDefined();
    });
  });
}
