import {
  encodeUint,
  encodeUint32Le,
  joinBytes,
} from '../../../test/fixtures/image/binary';
import { readFixture } from '../../../test/fixtures/image/readFixture';
import { loadMedia } from '../../../test/fixtures/media/builders';

const FLAC_STREAM_INFO_END = 42;

/** Returns tagged.flac with a seek table that has one frame at `frameOffset`, and a placeholder. */
function buildSeekableFlac(frameOffset) {
  const bytes = loadMedia('tagged.flac');
  const points = joinBytes(
    [encodeUint(0, 8), encodeUint(frameOffset, 8), encodeUint(1152, 2)],
    Buffer.alloc(18, 0xff),
  );
  return joinBytes(
    bytes.subarray(0, FLAC_STREAM_INFO_END),
    [3, encodeUint(points.length, 3), points],
    bytes.subarray(FLAC_STREAM_INFO_END),
  );
}

describe.each([
  ['h264.mp4', 100],
  ['h264.mkv', 100],
  ['opus.webm', 100],
  ['mpeg4.avi', 1000],
  ['tagged.aiff', 500],
  ['tagged.wma', 500],
  ['cbr.mp3', 1000],
  ['vbr.mp3', 900],
])('%s', (name, missingByteCount) => {
  const bytes = loadMedia(name);

  test('has a total bit rate when complete', async () => {
    expect((await readFixture(bytes)).totalBitRate).toBeGreaterThan(0);
  });

  test('keeps its duration but has no total bit rate when truncated', async () => {
    const { durationSeconds } = await readFixture(bytes);
    const metadata = await readFixture(bytes.subarray(0, -missingByteCount));
    expect(metadata.durationSeconds).toBe(durationSeconds);
    expect(metadata).not.toHaveProperty('totalBitRate');
  });
});

test('truncated Matroska audio has no audio bit rate', async () => {
  const metadata = await readFixture(loadMedia('opus.webm').subarray(0, -100));
  expect(metadata).not.toHaveProperty('audioBitRate');
});

test('a live recording, which states no size, has a total bit rate', async () => {
  expect((await readFixture(loadMedia('live.webm'))).totalBitRate).toBe(12);
});

test('an AVI that ends inside a later RIFF chunk has no total bit rate', async () => {
  const bytes = joinBytes(
    loadMedia('mpeg4.avi'),
    'RIFF',
    encodeUint32Le(1000),
    'AVIX',
  );
  expect(await readFixture(bytes)).not.toHaveProperty('totalBitRate');
});

test('a FLAC whose seek table points inside the file has its bit rates', async () => {
  expect(await readFixture(buildSeekableFlac(11))).toMatchObject({
    audioBitRate: 1,
    totalBitRate: 3,
  });
});

test('a FLAC whose seek table points past its end has no bit rates', async () => {
  const metadata = await readFixture(buildSeekableFlac(5000));
  expect(metadata.durationSeconds).toBe(1);
  expect(metadata).not.toHaveProperty('audioBitRate');
  expect(metadata).not.toHaveProperty('totalBitRate');
});
