import fc from 'fast-check';
import { joinBytes } from '../../../test/fixtures/image/binary';
import { readFixture } from '../../../test/fixtures/image/readFixture';
import {
  buildId3v1,
  buildId3v2,
  loadMedia,
  overwriteText,
} from '../../../test/fixtures/media/builders';
import { MEDIA_SAMPLES } from '../../../test/fixtures/media/samples';

const FRAMES = loadMedia('untagged.mp3');
const LATIN_1 = 0;
const UTF_16 = 1;

const readTaggedMp3 = (frames, ...trailer) =>
  readFixture(joinBytes(buildId3v2(frames), FRAMES, trailer), 'song.mp3');

const buildComment = (description, text) => [
  'COMM',
  [LATIN_1, 'eng', description, 0, text],
];

test.each(Object.entries(MEDIA_SAMPLES))(
  'reads %s by its content, whatever its name',
  async (_name, { bytes, expected }) => {
    expect(await readFixture(bytes, 'renamed.txt')).toMatchObject(expected);
  },
);

test('reads a UTF-16 title', async () => {
  const text = Buffer.from('\ufeffCafé über 이소라', 'utf16le');
  const { title } = await readTaggedMp3([['TIT2', [UTF_16, text]]]);
  expect(title).toBe('Café über 이소라');
});

test('keeps a title that looks like a formula as it is', async () => {
  const { title } = await readTaggedMp3([['TIT2', [LATIN_1, '=1+1']]]);
  expect(title).toBe('=1+1');
});

test('prefers ID3v2 and fills its gaps from ID3v1', async () => {
  const metadata = await readTaggedMp3(
    [['TIT2', [LATIN_1, 'New title']]],
    buildId3v1({ title: 'Old title', artist: 'Old artist' }),
  );
  expect(metadata).toMatchObject({ title: 'New title', authors: 'Old artist' });
});

test('names a numbered genre', async () => {
  const { genre } = await readTaggedMp3([['TCON', [LATIN_1, '(13)']]]);
  expect(genre).toBe('Pop');
});

test('leaves the private comments of iTunes out', async () => {
  const { comments } = await readTaggedMp3([
    buildComment('iTunNORM', '0000044E 00000061'),
    buildComment('', 'Recorded live'),
  ]);
  expect(comments).toBe('Recorded live');
});

test('prefers the encoded-by tag to the LAME header', async () => {
  const { audioEncoder } = await readTaggedMp3([['TENC', [LATIN_1, 'iTunes']]]);
  expect(audioEncoder).toBe('iTunes');
});

test('takes the encoder from the vendor string when no tag names one', async () => {
  const bytes = overwriteText(loadMedia('tagged.opus'), 'encoder=', 'ignored=');
  expect((await readFixture(bytes)).audioEncoder).toBe('Lavf59.27.100');
});

test('leaves the video columns of an audio file blank', async () => {
  const metadata = await readFixture(loadMedia('aac.m4a'));
  expect(Object.keys(metadata)).toEqual(
    expect.not.arrayContaining(['creatorApplication']),
  );
  expect(metadata.pixelWidth).toBeUndefined();
});

test('keeps the bit rate of a truncated VBR file', async () => {
  const bytes = loadMedia('vbr.mp3');
  const { audioBitRate } = await readFixture(bytes);
  const truncated = await readFixture(bytes.subarray(0, bytes.length - 600));
  expect(truncated.audioBitRate).toBe(audioBitRate);
});

test('keeps the tags of an MP3 whose audio is missing', async () => {
  const bytes = buildId3v2([['TIT2', [LATIN_1, 'Intro']]]);
  expect(await readFixture(bytes, 'song.mp3')).toEqual({ title: 'Intro' });
});

test('keeps the stream values of a FLAC file that ends inside its tags', async () => {
  const bytes = loadMedia('tagged.flac');
  const metadata = await readFixture(bytes.subarray(0, bytes.indexOf('title')));
  expect(metadata).toMatchObject({
    audioSampleRate: 16000,
    durationSeconds: 1,
  });
});

test('finds the frames of an MP3 that starts with padding', async () => {
  const bytes = joinBytes(Buffer.alloc(300), FRAMES);
  expect((await readFixture(bytes, 'song.mp3')).durationSeconds).toBe(1.08);
});

test.each(['noise.mp3', 'noise.aac'])(
  'finds no audio in random bytes named %s',
  async name => {
    const bytes = Uint8Array.from(
      fc.sample(fc.noBias(fc.nat(255)), { seed: 1, numRuns: 300000 }),
    );
    expect(await readFixture(bytes, name)).toEqual({});
  },
);
