import { encodeUint32Le, joinBytes } from '../../../test/fixtures/image/binary';
import { readFixture } from '../../../test/fixtures/image/readFixture';
import { loadMedia } from '../../../test/fixtures/media/builders';

describe.each([
  ['h264.mp4', 100],
  ['h264.mkv', 100],
  ['opus.webm', 100],
  ['mpeg4.avi', 1000],
  ['tagged.aiff', 500],
  ['tagged.wma', 500],
  ['tagged.flac', 50],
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

test.each(['opus.webm', 'tagged.flac'])(
  'truncated %s has no audio bit rate',
  async name => {
    const metadata = await readFixture(loadMedia(name).subarray(0, -50));
    expect(metadata).not.toHaveProperty('audioBitRate');
  },
);

test('a FLAC with a frame number of several bytes is complete', async () => {
  expect(
    (await readFixture(loadMedia('short-frames.flac'))).audioBitRate,
  ).toBeGreaterThan(0);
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
