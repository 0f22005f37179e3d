import { decodeLatin1 } from '../bytes';
import { tryParse } from '../values';
import { readEmbeddedJpeg } from './jpeg';
import { readCroppedSize, readExifSize } from './rawSize';
import { readDirectory, readFirstDirectory } from './tiffDirectory';
import { Tag } from './tiffTags';

const COLOR_FILTER_ARRAY = 32803;
const LINEAR_RAW = 34892;
// Palette, YCbCr and colour filter array data all describe RGB images.
// prettier-ignore
const COLOR_SPACES_BY_INTERPRETATION = {
  0: 'Gray', 1: 'Gray', 2: 'RGB', 3: 'RGB', 5: 'CMYK', 6: 'RGB', 8: 'Lab',
  9: 'Lab', 10: 'Lab', [COLOR_FILTER_ARRAY]: 'RGB', [LINEAR_RAW]: 'RGB',
};
const ALPHA_SAMPLE_TYPES = [1, 2];
const REDUCED_RESOLUTION_FLAG = 1;
const PanasonicTag = {
  SENSOR_BORDERS: [0x04, 0x05, 0x06, 0x07],
  CROP_BORDERS: [0x2f, 0x30, 0x31, 0x32],
  ISO: 0x17,
  PREVIEW: 0x2e,
};
export const RAW_VALUES = { colorSpace: 'RGB', hasAlpha: 'No' };

async function isFullResolution(directory) {
  const subfileType = await directory.readNumber(Tag.NEW_SUBFILE_TYPE);
  return (
    !(subfileType & REDUCED_RESOLUTION_FLAG) &&
    directory.getField(Tag.IMAGE_WIDTH) !== null
  );
}

/** In DNG, NEF and ARW the first directory is a preview, and the image is in a SubIFD. */
async function findMainDirectory(firstDirectory) {
  if (await isFullResolution(firstDirectory)) {
    return firstDirectory;
  }
  for (const offset of await firstDirectory.readNumbers(Tag.SUB_IFDS)) {
    const directory = await tryParse(() =>
      readDirectory(firstDirectory.tiff, offset),
    );
    if (directory?.isComplete && (await isFullResolution(directory))) {
      return directory;
    }
  }
  return null;
}

/** DNG's size is its default crop, scaled where the sensor's pixels are not square. */
async function readSize(directory) {
  const [width, height] = directory.listTags().includes(Tag.DEFAULT_CROP_SIZE)
    ? await directory.readNumbers(Tag.DEFAULT_CROP_SIZE)
    : [
        await directory.readNumber(Tag.IMAGE_WIDTH),
        await directory.readNumber(Tag.IMAGE_LENGTH),
      ];
  const [scaleX = 1, scaleY = 1] = await directory.readNumbers(
    Tag.DEFAULT_SCALE,
  );
  return { pixelWidth: width * scaleX, pixelHeight: height * scaleY };
}

async function readImageValues(directory) {
  const interpretation = await directory.readNumber(
    Tag.PHOTOMETRIC_INTERPRETATION,
  );
  const isMonochromeRaw =
    interpretation === LINEAR_RAW &&
    (await directory.readNumber(Tag.SAMPLES_PER_PIXEL)) === 1;
  const extraSamples = await directory.readNumbers(Tag.EXTRA_SAMPLES);
  return {
    ...(await readSize(directory)),
    colorSpace: isMonochromeRaw
      ? 'Gray'
      : COLOR_SPACES_BY_INTERPRETATION[interpretation],
    hasAlpha: extraSamples.some(type => ALPHA_SAMPLE_TYPES.includes(type))
      ? 'Yes'
      : 'No',
  };
}

async function hasSensorMargin(directory) {
  const interpretation = await directory.readNumber(
    Tag.PHOTOMETRIC_INTERPRETATION,
  );
  return (
    interpretation === COLOR_FILTER_ARRAY &&
    !directory.getField(Tag.DEFAULT_CROP_SIZE)
  );
}

async function readMainImage(firstDirectory, image, isOlympusRaw) {
  const directory = await findMainDirectory(firstDirectory);
  image.values = directory ? await readImageValues(directory) : {};
  // ORF labels its colour sensor data as greyscale.
  if (directory && (isOlympusRaw || (await hasSensorMargin(directory)))) {
    const size = await readCroppedSize(firstDirectory, image.values);
    image.values = { ...size, ...RAW_VALUES };
  }
}

/** RW2 has its own tags, and keeps its complete EXIF in an embedded JPEG. */
async function readPanasonicRaw(directory, image) {
  const borderTags = directory.getField(PanasonicTag.CROP_BORDERS[3])
    ? PanasonicTag.CROP_BORDERS
    : PanasonicTag.SENSOR_BORDERS;
  const [top, left, bottom, right] = await Promise.all(
    borderTags.map(directory.readNumber),
  );
  image.values = {
    pixelWidth: right - left,
    pixelHeight: bottom - top,
    isoSpeed: await directory.readNumber(PanasonicTag.ISO),
    ...RAW_VALUES,
  };
  const previewReader = directory.getValueReader(PanasonicTag.PREVIEW);
  if (previewReader) {
    const preview = await readEmbeddedJpeg(previewReader);
    image.exif = preview.exif ?? image.exif;
  }
}

/** Reads TIFF, BigTIFF, DNG and the camera raw formats built on TIFF. */
export async function readTiff(reader, image) {
  const directory = await readFirstDirectory(reader);
  image.exif = reader;
  image.xmp = directory.getValueReader(Tag.XMP);
  image.iptc = directory.getValueReader(Tag.IPTC);
  image.photoshop = directory.getValueReader(Tag.PHOTOSHOP);
  image.icc = directory.getValueReader(Tag.ICC_PROFILE);

  const header = decodeLatin1(await reader.readBytes(0, 11));
  if (header.startsWith('IIU')) {
    await readPanasonicRaw(directory, image);
  } else if (header.endsWith('CR\x02')) {
    // CR2's directories describe previews and the uncropped sensor.
    image.values = { ...(await readExifSize(directory)), ...RAW_VALUES };
  } else {
    await readMainImage(directory, image, /^(IIR|MMO)/.test(header));
  }
}
