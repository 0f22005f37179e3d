import { joinBytes } from '../../../test/fixtures/image/binary';
import {
  buildJpeg,
  HEIGHT,
  WIDTH,
} from '../../../test/fixtures/image/containers';
import { readFixture } from '../../../test/fixtures/image/readFixture';
import {
  buildDirectory,
  buildTiff,
  createIntegers,
  createPositionedBytes,
  createSubdirectory,
} from '../../../test/fixtures/image/tiff';

const SENSOR_FIELDS = {
  ImageWidth: WIDTH + 4,
  ImageLength: HEIGHT + 2,
  Photometric: 32803,
};
const CROPPED_SIZE = { pixelWidth: WIDTH, pixelHeight: HEIGHT };
const preview = { NewSubfileType: 1, ImageWidth: 160, ImageLength: 120 };

test('gives the rotated size of the full image, not of the preview', async () => {
  const SubIFD = createSubdirectory({
    NewSubfileType: 0,
    ImageWidth: 6000,
    ImageLength: 4000,
  });
  expect(
    await readFixture(buildTiff({ ...preview, Orientation: 8, SubIFD })),
  ).toMatchObject({ pixelWidth: 4000, pixelHeight: 6000 });
});

test('gives no size when only a preview is found', async () => {
  expect(await readFixture(buildTiff({ ...preview, Make: 'Acme' }))).toEqual({
    cameraMake: 'Acme',
  });
});

function buildSonyRaw(PixelXDimension, PixelYDimension) {
  return buildTiff({
    ...preview,
    SubIFD: createSubdirectory(SENSOR_FIELDS),
    ExifIFD: createSubdirectory({ PixelXDimension, PixelYDimension }),
  });
}

test('takes the cropped size of an ARW from EXIF', async () => {
  expect(await readFixture(buildSonyRaw(WIDTH, HEIGHT))).toMatchObject(
    CROPPED_SIZE,
  );
});

test('keeps the sensor size when EXIF has the size of a preview', async () => {
  expect(await readFixture(buildSonyRaw(WIDTH / 2, HEIGHT / 2))).toMatchObject({
    pixelWidth: WIDTH + 4,
    pixelHeight: HEIGHT + 2,
  });
});

test('takes the cropped size of a NEF from its full-size JPEG', async () => {
  const offsets = { jpegDirectory: 256, sensorDirectory: 512, jpeg: 768 };
  const bytes = Buffer.alloc(offsets.jpeg);
  const SubIFD = createIntegers(offsets.jpegDirectory, offsets.sensorDirectory);
  bytes.set(buildTiff({ ...preview, SubIFD }));
  bytes.set(
    buildDirectory({ 0x201: offsets.jpeg }, offsets.jpegDirectory),
    offsets.jpegDirectory,
  );
  bytes.set(
    buildDirectory(SENSOR_FIELDS, offsets.sensorDirectory),
    offsets.sensorDirectory,
  );
  expect(await readFixture(joinBytes(bytes, buildJpeg()))).toMatchObject(
    CROPPED_SIZE,
  );
});

const crop = createSubdirectory({ 0x614: WIDTH, 0x615: HEIGHT });

test.each([
  [
    'current',
    joinBytes('OLYMPUS\0MM\x03\0', buildDirectory({ 0x2040: crop }, 12)),
  ],
  [
    'older',
    createPositionedBytes(offset =>
      joinBytes('OLYMP\0\x01\0', buildDirectory({ 0x3000: crop }, offset + 8)),
    ),
  ],
])(
  'takes the cropped size of an ORF from the %s maker note',
  async (_version, MakerNote) => {
    const bytes = buildTiff(
      {
        ...SENSOR_FIELDS,
        Photometric: 1,
        ExifIFD: createSubdirectory({ MakerNote }),
      },
      { signature: 'MMOR' },
    );
    expect(await readFixture(bytes)).toMatchObject(CROPPED_SIZE);
  },
);
