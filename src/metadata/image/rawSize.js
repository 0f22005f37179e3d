// Sensor data has a margin that no developed picture shows. Outside DNG, each
// maker records the size without it in a different structure.
import { createSliceReader } from '../subReaders';
import { tryParse } from '../values';
import { readEmbeddedJpeg } from './jpeg';
import { readOlympusCropSize } from './makerNote';
import { Tag } from './tiffTags';

// A size further below the sensor's is that of a preview.
const MIN_CROP_RATIO = 0.95;

/** CR2 and ARW. */
export async function readExifSize(firstDirectory) {
  const exifDirectory = await firstDirectory.readSubdirectory(Tag.EXIF_IFD);
  return {
    pixelWidth: await exifDirectory.readNumber(Tag.PIXEL_X_DIMENSION),
    pixelHeight: await exifDirectory.readNumber(Tag.PIXEL_Y_DIMENSION),
  };
}

/** ORF. */
async function readMakerNoteSize(firstDirectory) {
  return readOlympusCropSize(
    await firstDirectory.readSubdirectory(Tag.EXIF_IFD),
  );
}

/** NEF, whose first SubIFD points to a full-size JPEG. */
async function readEmbeddedJpegSize(firstDirectory) {
  const directory = await firstDirectory.readSubdirectory(Tag.SUB_IFDS);
  const offset = await directory.readNumber(Tag.JPEG_OFFSET);
  if (!offset) {
    return null;
  }
  const jpeg = await readEmbeddedJpeg(
    createSliceReader(directory.tiff.reader, offset),
  );
  // An editor may store it rotated, while a sensor is always wider than high.
  const lengths = [jpeg.values.pixelWidth, jpeg.values.pixelHeight];
  return {
    pixelWidth: Math.max(...lengths),
    pixelHeight: Math.min(...lengths),
  };
}

const isCropOf = (length, sensorLength) =>
  length <= sensorLength && length >= sensorLength * MIN_CROP_RATIO;

/** Resolves to the size of a raw image without its margin, or to `sensorSize` if none is recorded. */
export async function readCroppedSize(firstDirectory, sensorSize) {
  for (const readSize of [
    readExifSize,
    readMakerNoteSize,
    readEmbeddedJpegSize,
  ]) {
    const size = await tryParse(() => readSize(firstDirectory));
    if (
      isCropOf(size?.pixelWidth, sensorSize.pixelWidth) &&
      isCropOf(size?.pixelHeight, sensorSize.pixelHeight)
    ) {
      return size;
    }
  }
  return sensorSize;
}
