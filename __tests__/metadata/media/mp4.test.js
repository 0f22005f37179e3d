import { getCodecName } from '../../../src/metadata/media/codecNames';
import {
  buildBox,
  encodeUint16,
  encodeUint32,
  encodeUtf16Be,
  joinBytes,
} from '../../../test/fixtures/image/binary';
import {
  measureRead,
  readFixture,
} from '../../../test/fixtures/image/readFixture';
import {
  buildItemList,
  buildLongMovie,
  buildTextItem,
  loadMedia,
  locateBox,
  overwriteText,
  replaceUserData,
} from '../../../test/fixtures/media/builders';

const MOVIE = loadMedia('h264.mp4');
const TRACK_VALUES = {
  codecs: 'H.264, AAC',
  pixelWidth: 128,
  durationSeconds: 1,
};
const MACINTOSH_ENGLISH = 0;
const ISO_UNDETERMINED = 0x55c4;

const readWithUserData = (...boxes) =>
  readFixture(replaceUserData(MOVIE, ...boxes));

const buildQuickTimeText = (type, language, text) =>
  buildBox(type, encodeUint16(text.length), encodeUint16(language), text);

describe('a damaged file', () => {
  test('keeps its tracks and tags when its media data is cut short', async () => {
    const metadata = await readFixture(MOVIE.subarray(0, MOVIE.length - 100));
    expect(metadata).toMatchObject({ ...TRACK_VALUES, title: 'Café' });
  });

  test('keeps everything when a trailer follows its boxes', async () => {
    const metadata = await readFixture(joinBytes(MOVIE, 'SEFH vendor trailer'));
    expect(metadata).toMatchObject({ ...TRACK_VALUES, title: 'Café' });
  });

  test('keeps its tracks and other tags when one tag is not a valid box', async () => {
    const metadata = await readWithUserData(
      buildItemList(
        buildBox('NITR', 'private data of a DJ program'),
        buildTextItem('©nam', 'Holiday'),
      ),
    );
    expect(metadata).toMatchObject({ ...TRACK_VALUES, title: 'Holiday' });
  });

  test('keeps its tags and audio track when the video track is invalid', async () => {
    const bytes = Buffer.from(MOVIE);
    bytes.writeUInt32BE(2 ** 31, locateBox(bytes, 'stts').start);
    expect(await readFixture(bytes)).toMatchObject({
      codecs: 'AAC',
      title: 'Café',
    });
  });

  test('is blank when its movie box was never written', async () => {
    const bytes = loadMedia('portrait.mov');
    const mediaBytes = bytes.subarray(0, locateBox(bytes, 'moov').start);
    expect(await readFixture(mediaBytes)).toEqual({});
  });

  test('has the duration of its complete fragments', async () => {
    const bytes = loadMedia('fragmented.mp4');
    const metadata = await readFixture(bytes.subarray(0, bytes.length - 4));
    expect(metadata.durationSeconds).toBeCloseTo(0.85, 0.5);
  });
});

describe('user data', () => {
  test('is Mac OS Roman after a Macintosh language code', async () => {
    const box = buildQuickTimeText('©nam', MACINTOSH_ENGLISH, 'Caf\x8e');
    expect((await readWithUserData(box)).title).toBe('Café');
  });

  test('may be UTF-16 in a 3GPP file', async () => {
    const text = encodeUtf16Be('\ufeff休暇\0');
    const box = buildBox(
      'titl',
      encodeUint32(0),
      encodeUint16(ISO_UNDETERMINED),
      text,
    );
    expect((await readWithUserData(box)).title).toBe('休暇');
  });

  test.each([
    '+00.0000+000.0000/',
    '+4851.4+00217.7/',
    '+91.0+010.0/',
    'Paris',
  ])('gives no position for %s', async text => {
    const box = buildQuickTimeText('©xyz', ISO_UNDETERMINED, text);
    expect(await readWithUserData(box)).not.toHaveProperty('latitude');
  });
});

test('leaves Date taken blank when the time is in UTC', async () => {
  const bytes = overwriteText(loadMedia('phone.mov'), ':00+0100', ':00.000Z');
  const metadata = await readFixture(bytes);
  expect(metadata.cameraMake).toBe('Apple');
  expect(metadata.capturedAt).toBeUndefined();
});

test('names the application of a video as its creator, not its audio encoder', async () => {
  const metadata = await readWithUserData(
    buildItemList(buildTextItem('©too', 'HandBrake 1.7')),
  );
  expect(metadata.creatorApplication).toBe('HandBrake 1.7');
  expect(metadata.audioEncoder).toBeUndefined();
});

test.each([
  ['HE-AAC', '\x2b\x8a\x08\x00\x00', 44100, 1],
  ['HE-AAC v2', '\xeb\x8a\x08\x00\x00', 44100, 2],
  ['backward-compatible HE-AAC', '\x13\x88\x56\xe5\xa0', 44100, 1],
])(
  'reports the decoded rate and channels of %s',
  async (_profile, configuration, audioSampleRate, audioChannelCount) => {
    const lowComplexity = '\x14\x08\x56\xe5\x00';
    const bytes = overwriteText(
      loadMedia('aac.m4a'),
      lowComplexity,
      configuration,
    );
    expect(await readFixture(bytes)).toMatchObject({
      audioSampleRate,
      audioChannelCount,
    });
  },
);

test.each([
  ['\xa5', 'AC-3'],
  ['\xad', 'Opus'],
  ['\xe1', 'QCELP'],
  ['\xf0', 'mp4a'],
])(
  'names an mp4a track with object type %j as %s',
  async (objectType, codecName) => {
    const bytes = overwriteText(MOVIE, '\x40\x15', `${objectType}\x15`);
    expect((await readFixture(bytes)).codecs).toBe(`H.264, ${codecName}`);
  },
);

test('reads a sample rate above 65,535 Hz from the rate box of a PCM track', async () => {
  const bytes = overwriteText(loadMedia('aac.m4a'), 'mp4a', 'ipcm');
  const { start } = locateBox(bytes, 'esds');
  bytes.set(
    joinBytes('srat', encodeUint32(0), encodeUint32(192000)),
    start + 4,
  );
  expect((await readFixture(bytes)).audioSampleRate).toBe(192000);
});

test('reads only the sample sizes among the tables of a long movie', async () => {
  const frameCount = 100000;
  const { metadata, byteCount } = await measureRead(buildLongMovie(frameCount));
  expect(metadata.videoBitRate).toBe(frameCount * 8);
  expect(byteCount).toBeLessThan(frameCount * 4 * 1.5);
});

test('reports AMR as 8 kHz mono, whatever the sample entry says', async () => {
  const bytes = overwriteText(loadMedia('h263.3gp'), 'mp4a', 'samr');
  expect(await readFixture(bytes)).toMatchObject({
    codecs: 'H.263, AMR',
    audioSampleRate: 8000,
    audioChannelCount: 1,
  });
});

test.each([
  [{ codecId: 'av01', codecName: '<av01>' }, 'AV1'],
  [{ codecId: 'vp09', codecName: '<vp09>' }, 'VP9'],
  [{ codecId: 'apch', codecName: '<apch>' }, 'ProRes'],
  [{ codecId: 'V_MPEGH/ISO/HEVC', codecName: 'MPEGH/ISO/HEVC' }, 'HEVC'],
  [{ codecId: 'A_PCM/INT/LIT', codecName: 'PCM/INT/LIT' }, 'PCM'],
  [{ codecId: 'mp4a', codecName: 'MPEG-1 layer 3' }, 'MP3'],
  [{ codecId: 'cvid', codecName: '<cvid>' }, 'cvid'],
  [{ codecId: '\0\0\0\0', codecName: '<\0\0\0\0>' }, undefined],
])('names the codec of %j as %s', (track, expected) => {
  expect(getCodecName(track)).toBe(expected);
});
