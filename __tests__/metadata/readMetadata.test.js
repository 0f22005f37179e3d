import { measureFileSize } from '../../src/metadata/fileSize';
import { readMetadata } from '../../src/metadata/readMetadata';
import { createError, ErrorCode } from '../../src/runtime/errors';
import { buildPng } from '../../test/fixtures/image/containers';
import {
  createSparseFile,
  measureRead,
  readFixture,
} from '../../test/fixtures/image/readFixture';
import { IMAGE_SAMPLES } from '../../test/fixtures/image/samples';
import { OFFICE_SAMPLES } from '../../test/fixtures/office/documents';

const SAMPLES = Object.entries({ ...IMAGE_SAMPLES, ...OFFICE_SAMPLES });
const READ_ERROR = createError(ErrorCode.IO_FAILED, 'injected read failure');

/** A PNG that takes a second read, which runs `onSecondRead` first. */
function createTwoReadFile(onSecondRead) {
  const bytes = buildPng({ pixelChunkSizes: [100000] });
  const file = createSparseFile([[0, bytes]], bytes.length);
  async function readRange(uri, offset, length) {
    if (offset > 0) {
      onSecondRead();
    }
    return file.fileSystem.readRange(uri, offset, length);
  }
  return { ...file, name: 'a.png', fileSystem: { readRange } };
}

test.each(SAMPLES)(
  'reads every cell of %s',
  async (name, { bytes, expected }) => {
    expect(await readFixture(bytes, name)).toStrictEqual(expected);
  },
);

test('reads a PNG named .JPG as a PNG', async () => {
  const { bytes, expected } = IMAGE_SAMPLES['photo.png'];
  expect(await readFixture(bytes, 'photo.JPG')).toEqual(expected);
});

test('reads a document that has no extension', async () => {
  const { bytes, expected } = OFFICE_SAMPLES['report.docx'];
  expect(await readFixture(bytes, 'report')).toEqual(expected);
});

test.each(['notes.txt', 'notes.jpg', 'notes.docx', 'notes.pdf'])(
  'gives no values after one read for plain text named %s',
  async name => {
    const bytes = Buffer.from('BMW service record\n'.repeat(10000));
    expect(await measureRead(bytes, name)).toMatchObject({ readCount: 1 });
    expect(await readFixture(bytes, name)).toEqual({});
  },
);

test('gives no values for an empty file', async () => {
  expect(await readFixture(new Uint8Array(0), 'empty.jpg')).toEqual({});
});

test('rejects for an empty file that cannot be opened', async () => {
  const fileSystem = { readRange: () => Promise.reject(READ_ERROR) };
  await expect(
    readMetadata({ fileSystem, name: 'empty.jpg', sizeBytes: 0 }),
  ).rejects.toBe(READ_ERROR);
});

test('reads a format with a trailer when the size is unknown', async () => {
  const { bytes, expected } = OFFICE_SAMPLES['report.docx'];
  const file = createSparseFile([[0, bytes]], bytes.length);
  expect(
    await readMetadata({ ...file, name: 'report.docx', sizeBytes: null }),
  ).toEqual(expected);
});

test.each([0, 1, 4095, 4096, 4097, 12288, 3000000, 2 ** 32 + 7])(
  'measures an unknown size of %i bytes',
  async sizeBytes => {
    expect(await measureFileSize(createSparseFile([], sizeBytes))).toBe(
      sizeBytes,
    );
  },
);

test('rejects with a file system error that occurs inside a reader', async () => {
  const file = createTwoReadFile(() => {
    throw READ_ERROR;
  });
  await expect(readMetadata(file)).rejects.toBe(READ_ERROR);
});

test('rejects when cancelled inside a reader', async () => {
  const controller = new AbortController();
  const file = createTwoReadFile(() => controller.abort());
  await expect(
    readMetadata({ ...file, signal: controller.signal }),
  ).rejects.toMatchObject({ code: ErrorCode.CANCELLED });
});
