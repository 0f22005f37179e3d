import {
  encodeUint,
  encodeUint32,
  encodeUint32Le,
  joinBytes,
} from '../../../test/fixtures/image/binary';
import {
  measureRead,
  measureSparseRead,
} from '../../../test/fixtures/image/readFixture';
import { loadMedia, locateBox } from '../../../test/fixtures/media/builders';

const GIGABYTE = 10 ** 9;
const CLUSTER_ID = '\x1fC\xb6u';

/** Reads `header`, then `gapBytes` of zeros, then `tail`. */
function measureWithGap(header, gapBytes, tail) {
  const tailOffset = header.length + gapBytes;
  return measureSparseRead(
    [
      [0, header],
      [tailOffset, tail],
    ],
    tailOffset + tail.length,
  );
}

function expectFewReads({ readCount, byteCount }) {
  expect(readCount).toBeLessThanOrEqual(4);
  expect(byteCount).toBeLessThan(256 * 1024);
}

const repeatBytes = (bytes, count) => Buffer.alloc(bytes.length * count, bytes);

test('reads a 5 GB video whose movie box is at the end', async () => {
  const bytes = loadMedia('portrait.mov');
  const header = joinBytes(locateBox(bytes, 'ftyp').box, [
    encodeUint32(1),
    'mdat',
    encodeUint(5 * GIGABYTE + 16, 8),
  ]);
  const result = await measureWithGap(
    header,
    5 * GIGABYTE,
    locateBox(bytes, 'moov').box,
  );
  expect(result.metadata).toMatchObject({
    title: 'Café über Ångström',
    pixelWidth: 96,
    totalBitRate: expect.closeTo(40 * 10 ** 6, -3),
  });
  expectFewReads(result);
});

test('times a 5 GB fragmented video by its last fragments', async () => {
  const bytes = loadMedia('fragmented.mp4');
  const { start } = locateBox(bytes, 'moof');
  const result = await measureWithGap(
    bytes.subarray(0, start),
    5 * GIGABYTE,
    bytes.subarray(start),
  );
  expect(result.metadata.durationSeconds).toBe(1.064);
  expect(result.metadata.videoBitRate).toBeUndefined();
  expectFewReads(result);
});

test('leaves the duration blank when the read limit ends the count of fragments', async () => {
  const bytes = loadMedia('fragmented.mp4');
  const { start, box } = locateBox(bytes, 'moof');
  const untimedBox = joinBytes(
    box.toString('latin1').replaceAll('tfdt', 'free'),
  );
  const fragmentBytes = 10 ** 6;
  const fragment = joinBytes(
    untimedBox,
    encodeUint32(fragmentBytes - box.length),
    'mdat',
  );
  const fragments = Array.from({ length: 1000 }, (_item, index) => [
    start + index * fragmentBytes,
    fragment,
  ]);
  const { metadata } = await measureSparseRead(
    [[0, bytes.subarray(0, start)], ...fragments],
    start + fragments.length * fragmentBytes,
  );
  expect(metadata.codecs).toBe('H.264, AAC');
  expect(metadata.durationSeconds).toBeUndefined();
});

test('times a 5 GB WebM recording by its last clusters', async () => {
  const bytes = loadMedia('live.webm');
  const start = bytes.indexOf(CLUSTER_ID, 0, 'latin1');
  const result = await measureWithGap(
    bytes.subarray(0, start + 16),
    5 * GIGABYTE,
    bytes.subarray(start),
  );
  expect(result.metadata.durationSeconds).toBeCloseTo(1, 1);
  expectFewReads(result);
});

test('skips the clusters of a Matroska file that states its duration', async () => {
  const bytes = loadMedia('h264.mkv');
  const start = bytes.indexOf(CLUSTER_ID, 0, 'latin1');
  const result = await measureWithGap(
    bytes.subarray(0, start + 16),
    5 * GIGABYTE,
    Buffer.alloc(0),
  );
  expect(result.metadata).toMatchObject({
    title: 'Café',
    durationSeconds: 1.064,
  });
  expectFewReads(result);
});

test('reads a 2 GB WAV file', async () => {
  const bytes = loadMedia('tagged.wav');
  const header = joinBytes(
    bytes.subarray(0, bytes.indexOf('data') + 4),
    encodeUint32Le(2 * GIGABYTE),
  );
  header.writeUInt32LE(header.length - 8 + 2 * GIGABYTE, 4);
  const result = await measureWithGap(header, 2 * GIGABYTE, Buffer.alloc(0));
  expect(result.metadata.durationSeconds).toBe(10 ** 6);
  expectFewReads(result);
});

test('times a 20 MB constant bit rate MP3 without counting its frames', async () => {
  const result = await measureRead(
    repeatBytes(loadMedia('untagged.mp3'), 10000),
  );
  expect(result.metadata.durationSeconds).toBe(10800);
  expectFewReads(result);
});

test('extrapolates the duration of an AAC stream past the read limit', async () => {
  // A 4,096-byte ADTS frame of 1,024 mono samples at 16 kHz.
  const frame = joinBytes('\xff\xf1\x60\x42\x00\x1f\xfc', Buffer.alloc(4089));
  const { metadata } = await measureRead(repeatBytes(frame, 10000));
  expect(metadata.durationSeconds).toBeCloseTo(640, 1);
});
