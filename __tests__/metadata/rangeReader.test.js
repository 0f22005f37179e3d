import fc from 'fast-check';
import {
  MAX_TIME_SLICE_COUNT,
  MAX_READ_BYTES,
  MAX_READ_COUNT,
} from '../../src/metadata/limits';
import { createRangeReader } from '../../src/metadata/rangeReader';
import { ErrorCode } from '../../src/runtime/errors';
import { createSparseFile } from '../../test/fixtures/image/readFixture';

const MEBIBYTE = 1024 * 1024;
const CONTENT = Uint8Array.from({ length: 200000 }, (_, index) => index % 251);
const LIMIT_EXCEEDED = { code: ErrorCode.LIMIT_EXCEEDED };
const rangesArbitrary = fc.array(
  fc.tuple(fc.nat(CONTENT.length + 100), fc.nat(70000)),
);

function openFile(sizeBytes, parts = [[0, CONTENT]]) {
  const file = createSparseFile(parts, sizeBytes);
  return { ...file, reader: createRangeReader(file) };
}

afterEach(() => jest.restoreAllMocks());

test('returns the bytes of any sequence of ranges', async () => {
  const property = fc.asyncProperty(rangesArbitrary, async ranges => {
    const { reader } = openFile(CONTENT.length);
    for (const [offset, length] of ranges) {
      const bytes = await reader.readBytes(offset, length);
      expect(
        Buffer.compare(bytes, CONTENT.subarray(offset, offset + length)),
      ).toBe(0);
    }
  });
  await fc.assert(property, { seed: 1 });
});

test('splits a long range into reads of 128 KiB', async () => {
  const { reader, reads } = openFile(10 * MEBIBYTE);
  expect(await reader.readBytes(0, MEBIBYTE)).toHaveLength(MEBIBYTE);
  expect(reads.map(read => read.length)).toEqual(Array(8).fill(MEBIBYTE / 8));
});

test('reads no byte twice', async () => {
  const property = fc.asyncProperty(rangesArbitrary, async ranges => {
    const { reader, reads } = openFile(CONTENT.length);
    for (const [offset, length] of ranges) {
      await reader.readBytes(offset, length);
    }
    reads.sort((first, second) => first.offset - second.offset);
    const overlaps = reads
      .slice(1)
      .filter(
        (read, index) =>
          read.offset < reads[index].offset + reads[index].length,
      );
    expect(overlaps).toEqual([]);
  });
  await fc.assert(property, { seed: 2 });
});

test('serves a trailer and the bytes before it from one read', async () => {
  const { reader, reads } = openFile(MEBIBYTE);
  await reader.readBytes(MEBIBYTE - 22, 22);
  await reader.readBytes(MEBIBYTE - 4000, 1000);
  expect(reads).toHaveLength(1);
});

test('reads further ahead while access is sequential', async () => {
  const { reader, reads } = openFile(MEBIBYTE);
  for (let offset = 0; offset < MEBIBYTE; offset += 1024) {
    await reader.readBytes(offset, 1024);
  }
  expect(reads.length).toBeLessThanOrEqual(11);
});

test('reads at an offset past 4 GB', async () => {
  const { reader } = openFile(2 ** 33, [[2 ** 32 + 5, CONTENT]]);
  expect([...(await reader.readBytes(2 ** 32 + 6, 3))]).toEqual([1, 2, 3]);
});

test('returns what is left of a file that shrank after it was listed', async () => {
  const file = createSparseFile([[0, CONTENT]], 100);
  const reader = createRangeReader({ ...file, sizeBytes: MEBIBYTE });
  expect(await reader.readBytes(90, 50000)).toHaveLength(10);
});

test.each([-1, NaN, 1.5])('rejects offset %p', async offset => {
  await expect(openFile(100).reader.readBytes(offset, 1)).rejects.toMatchObject(
    { code: ErrorCode.DATA_CORRUPT },
  );
});

test('refuses a range past the byte limit without reading it', async () => {
  const { reader, reads } = openFile(2 ** 32);
  await expect(reader.readBytes(0, MAX_READ_BYTES + 1)).rejects.toMatchObject(
    LIMIT_EXCEEDED,
  );
  expect(reads).toEqual([]);
});

test('counts all reads toward the byte limit', async () => {
  const { reader } = openFile(2 ** 32);
  await reader.readBytes(0, MAX_READ_BYTES);
  await expect(reader.readBytes(2 ** 31, 1)).rejects.toMatchObject(
    LIMIT_EXCEEDED,
  );
});

test('stops at the read count limit', async () => {
  const { reader } = openFile(2 ** 32);
  for (let index = 0; index < MAX_READ_COUNT; index++) {
    await reader.readBytes(index * MEBIBYTE, 1);
  }
  await expect(reader.readBytes(2 ** 31, 1)).rejects.toMatchObject(
    LIMIT_EXCEEDED,
  );
});

describe('when every call finds its time slice expired', () => {
  beforeEach(() => {
    const HOUR_MS = 3600000;
    let now = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (now += HOUR_MS));
  });

  test('keeps reading, as after the app was suspended', async () => {
    expect(await openFile(100).reader.readBytes(0, 1)).toHaveLength(1);
  });

  test('stops at the time slice limit', async () => {
    const { reader } = openFile(100);
    for (let index = 0; index < MAX_TIME_SLICE_COUNT; index++) {
      await reader.readBytes(0, 1);
    }
    await expect(reader.readBytes(0, 1)).rejects.toMatchObject(LIMIT_EXCEEDED);
  });
});
