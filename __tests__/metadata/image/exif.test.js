import { encodeUtf16Be, joinBytes } from '../../../test/fixtures/image/binary';
import {
  buildJfifSegment,
  buildJpeg,
} from '../../../test/fixtures/image/containers';
import { readFixture } from '../../../test/fixtures/image/readFixture';
import {
  buildTiff,
  createGpsFields,
  createRationals,
  createRawText,
  createSubdirectory,
} from '../../../test/fixtures/image/tiff';

const readFields = (fields, segments) =>
  readFixture(buildJpeg({ exif: buildTiff(fields), segments }));
const readExifFields = fields =>
  readFields({ ExifIFD: createSubdirectory(fields) });

describe('Date taken', () => {
  test.each([
    [
      'a time in a daylight saving gap',
      '2024:03:31 02:30:00',
      '',
      '2024-03-31T02:30:00',
    ],
    [
      'a recorded offset',
      '2024:03:31 02:30:00',
      '+05:45',
      '2024-03-31T02:30:00+05:45',
    ],
    [
      'an unfilled offset',
      '2024:03:31 02:30:00',
      '   :  ',
      '2024-03-31T02:30:00',
    ],
    [
      'nonstandard separators',
      '2008.07.10  15:16:55',
      '',
      '2008-07-10T15:16:55',
    ],
    ['an unset clock', '0000:00:00 00:00:00', '', undefined],
    ['an impossible day', '2023:02:29 10:00:00', '', undefined],
  ])(
    'handles %s',
    async (_, DateTimeOriginal, OffsetTimeOriginal, expected) => {
      const metadata = await readExifFields({
        DateTimeOriginal,
        OffsetTimeOriginal,
      });
      expect(metadata.capturedAt).toBe(expected);
    },
  );
});

describe('coordinates', () => {
  async function readCoordinates(fields) {
    const { latitude, longitude } = await readFields(fields);
    return [latitude, longitude];
  }

  test('are negative in the south and west', async () => {
    const fields = createGpsFields('S', [34, 36, 13.32], 'W', [58, 22, 53.76]);
    expect(await readCoordinates(fields)).toEqual([-34.6037, -58.3816]);
  });

  test('are blank when both are zero', async () => {
    const fields = createGpsFields('N', [0, 0, 0], 'E', [0, 0, 0]);
    expect(await readCoordinates(fields)).toEqual([undefined, undefined]);
  });

  test('keep a zero on the prime meridian', async () => {
    const fields = createGpsFields('N', [51, 30, 0], 'W', [0, 0, 0]);
    expect(await readCoordinates(fields)).toEqual([51.5, 0]);
  });

  test('are blank when the hemisphere is unknown', async () => {
    const fields = createGpsFields('', [34, 0, 0], '', [58, 0, 0]);
    expect(await readCoordinates(fields)).toEqual([undefined, undefined]);
  });

  test('are blank when out of range', async () => {
    const fields = createGpsFields('N', [91, 0, 0], 'E', [2, 0, 0]);
    expect(await readCoordinates(fields)).toEqual([undefined, undefined]);
  });

  test('accept seconds stored as 0/0', async () => {
    const coordinate = createRationals([10, 1], [30, 1], [0, 0]);
    const GpsIFD = createSubdirectory({
      GPSLatitudeRef: 'N',
      GPSLatitude: coordinate,
      GPSLongitudeRef: 'E',
      GPSLongitude: coordinate,
    });
    expect(await readCoordinates({ GpsIFD })).toEqual([10.5, 10.5]);
  });

  test('are blank when the degrees are 0/0', async () => {
    const coordinate = createRationals([0, 0], [0, 0], [0, 0]);
    const GpsIFD = createSubdirectory({
      GPSLatitudeRef: 'N',
      GPSLatitude: coordinate,
      GPSLongitudeRef: 'E',
      GPSLongitude: coordinate,
    });
    expect(await readCoordinates({ GpsIFD })).toEqual([undefined, undefined]);
  });
});

test.each([
  [1, 'Normal', 96, 64],
  [2, 'Mirrored', 96, 64],
  [3, 'Rotated 180°', 96, 64],
  [4, 'Mirrored, rotated 180°', 96, 64],
  [5, 'Mirrored, rotated 90° left', 64, 96],
  [6, 'Rotated 90° right', 64, 96],
  [7, 'Mirrored, rotated 90° right', 64, 96],
  [8, 'Rotated 90° left', 64, 96],
])(
  'orientation %i is %s, displayed at %i × %i',
  async (Orientation, orientation, pixelWidth, pixelHeight) => {
    expect(await readFields({ Orientation })).toMatchObject({
      orientation,
      pixelWidth,
      pixelHeight,
    });
  },
);

test('takes the size from the frame, not from EXIF size tags', async () => {
  const metadata = await readExifFields({
    PixelXDimension: 4000,
    PixelYDimension: 3000,
  });
  expect(metadata).toMatchObject({ pixelWidth: 96, pixelHeight: 64 });
});

describe('text', () => {
  test.each(['utf8', 'latin1'])(
    'decodes a description in %s',
    async encoding => {
      const ImageDescription = createRawText(
        Buffer.from('Café über Ångström', encoding),
      );
      expect((await readFields({ ImageDescription })).imageDescription).toBe(
        'Café über Ångström',
      );
    },
  );

  test('keeps the leading zeros of serial numbers', async () => {
    const metadata = await readExifFields({
      SerialNumber: '000123456789',
      LensSerialNumber: '0000129324',
    });
    expect(metadata).toMatchObject({
      serialNumber: '000123456789',
      lensSerialNumber: '0000129324',
    });
  });

  test('ends at the first NUL', async () => {
    expect((await readFields({ Model: 'X100  \0stale' })).cameraModel).toBe(
      'X100',
    );
  });

  test("joins the photographer's and the editor's copyright", async () => {
    expect((await readFields({ Copyright: 'Ana\0Bo' })).copyright).toBe(
      'Ana, Bo',
    );
  });

  test('reads the title and keywords that Windows writes', async () => {
    const metadata = await readFields({
      XPTitle: Buffer.from('東京\0', 'utf16le'),
      XPKeywords: Buffer.from('sea;sky\0', 'utf16le'),
    });
    expect(metadata).toMatchObject({ title: '東京', tags: 'sea, sky' });
  });

  test.each([
    ['UTF-8 marked as ASCII', ['ASCII\0\0\0', Buffer.from('Grüße')], 'Grüße'],
    ['no encoding', [Buffer.alloc(8), 'Hello'], 'Hello'],
    ['no encoding field', ['A bare comment'], 'A bare comment'],
    [
      "UTF-16 in the block's byte order",
      ['UNICODE\0', encodeUtf16Be('東京')],
      '東京',
    ],
    [
      'UTF-16 in the other byte order',
      ['UNICODE\0', Buffer.from('Tokyo 東京', 'utf16le')],
      'Tokyo 東京',
    ],
    ['only padding', ['ASCII\0\0\0        '], undefined],
    ['binary data', [Buffer.alloc(8), '\x12\xf8\x0f\x3b'], undefined],
    ['JIS', ['JIS\0\0\0\0\0El5~'], undefined],
  ])('handles a user comment with %s', async (_, parts, expected) => {
    expect(
      (await readExifFields({ UserComment: joinBytes(parts) })).comments,
    ).toBe(expected);
  });
});

test('reports a flash that was suppressed as not fired', async () => {
  expect((await readExifFields({ Flash: 0x10 })).flashStatus).toBe(
    'Did not fire',
  );
});

test('reads an ISO above 65,535 from the exposure index', async () => {
  const metadata = await readExifFields({
    ISO: 65535,
    RecommendedExposureIndex: 102400,
  });
  expect(metadata.isoSpeed).toBe(102400);
});

test('leaves the f-number of a manual lens blank', async () => {
  expect(
    await readExifFields({ FNumber: createRationals([0, 1]) }),
  ).not.toHaveProperty('fNumber');
});

describe('DPI', () => {
  const XResolution = createRationals([100, 1]);

  test.each([
    ['EXIF before JFIF', { XResolution }, [buildJfifSegment(1, 72)], 100],
    ['EXIF centimetres', { XResolution, ResolutionUnit: 3 }, [], 254],
    [
      'JFIF when EXIF has no unit',
      { XResolution, ResolutionUnit: 1 },
      [buildJfifSegment(1, 72)],
      72,
    ],
    ['JFIF centimetres', {}, [buildJfifSegment(2, 50)], 127],
    [
      'nothing from a JFIF aspect ratio',
      {},
      [buildJfifSegment(0, 1)],
      undefined,
    ],
  ])('takes %s', async (_, fields, segments, expected) => {
    expect((await readFields(fields, segments)).widthDpi).toBe(expected);
  });
});
