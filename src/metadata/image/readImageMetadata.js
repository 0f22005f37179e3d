import { fillBlanks, tryParse } from '../values';
import { readBmp } from './bmp';
import { readCanonRaw3, readFujifilmRaw } from './cameraRaw';
import { readExif, readExifDirectories } from './exif';
import { readGif } from './gif';
import { readHeif } from './heif';
import { readIccValues } from './icc';
import { readIptcValues } from './iptc';
import { readJpeg } from './jpeg';
import { readMakerNote } from './makerNote';
import { readOtherImage } from './otherFormats';
import { readPhotoshopResources, readPsd } from './photoshop';
import { readPng } from './png';
import { readFirstDirectory } from './tiffDirectory';
import { readTiff } from './tiff';
import { readWebp } from './webp';
import { readXmpValues } from './xmpValues';

/**
 * A container reader takes `(reader, image)` and sets on `image`, as it goes:
 * - `values`: the cells that the container itself gives, with the stored size.
 * - `exif`, `xmp`, `iptc`, `photoshop`, `icc`: a reader over each block found.
 * - `exifDirectories`: instead of `exif`, where they are stored separately.
 * - `isTransposed`: only where the container, not EXIF, decides the rotation.
 */
const CONTAINER_READERS = {
  jpeg: readJpeg,
  png: readPng,
  gif: readGif,
  webp: readWebp,
  bmp: readBmp,
  tiff: readTiff,
  heif: readHeif,
  psd: readPsd,
  cr3: readCanonRaw3,
  raf: readFujifilmRaw,
  otherImage: readOtherImage,
};

/** Resolves to the directories, cell values and rotation of an image's EXIF. */
async function readExifBlock(image) {
  const directories = image.exif
    ? await readExifDirectories(await readFirstDirectory(image.exif))
    : image.exifDirectories;
  return directories && { ...directories, ...(await readExif(directories)) };
}

export async function readImageMetadata(rangeReader, metadata, { format }) {
  const image = { values: {} };
  await tryParse(() => CONTAINER_READERS[format](rangeReader, image));
  if (image.photoshop) {
    await tryParse(() => readPhotoshopResources(image.photoshop, image));
  }
  const exif = await tryParse(() => readExifBlock(image));

  // In order of precedence.
  fillBlanks(metadata, exif?.values ?? {});
  for (const [block, readValues] of [
    [image.xmp, readXmpValues],
    [image.iptc, readIptcValues],
    [exif?.exifDirectory, directory => readMakerNote(directory, metadata)],
    [image.icc, readIccValues],
  ]) {
    if (block) {
      fillBlanks(metadata, (await tryParse(() => readValues(block))) ?? {});
    }
  }
  if (image.isTransposed ?? exif?.isTransposed) {
    const { pixelWidth, pixelHeight } = image.values;
    fillBlanks(metadata, { pixelWidth: pixelHeight, pixelHeight: pixelWidth });
  }
  fillBlanks(metadata, image.values);
}
