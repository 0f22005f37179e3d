import { fillBlanks, tryParse } from '../values';
import { readBmp } from './bmp';
import { readCanonRaw3, readFujifilmRaw } from './cameraRaw';
import { readExif, readExifDirectories } from './exif';
import { readGif } from './gif';
import { readHeif } from './heif';
import { readIccValues } from './icc';
import { findIptcResource, readIptcValues } from './iptc';
import { readJpeg } from './jpeg';
import { readMakerNote } from './makerNote';
import { readOtherImage } from './otherFormats';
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
  cr3: readCanonRaw3,
  raf: readFujifilmRaw,
  otherImage: readOtherImage,
};

export async function readImageMetadata(rangeReader, metadata, { format }) {
  const image = { values: {} };
  await tryParse(() => CONTAINER_READERS[format](rangeReader, image));

  const fillFromBlock = async (block, readValues) =>
    fillBlanks(metadata, (await tryParse(() => readValues(block))) ?? {});
  const directories = image.exif
    ? await tryParse(async () =>
        readExifDirectories(await readFirstDirectory(image.exif)),
      )
    : image.exifDirectories;
  const exif = directories && (await tryParse(() => readExif(directories)));
  const iptc =
    image.iptc ??
    (image.photoshop &&
      (await tryParse(() => findIptcResource(image.photoshop))));

  // In order of precedence.
  fillBlanks(metadata, exif?.values ?? {});
  if (image.xmp) {
    await fillFromBlock(image.xmp, readXmpValues);
  }
  if (iptc) {
    await fillFromBlock(iptc, readIptcValues);
  }
  if (directories?.exifDirectory) {
    await fillFromBlock(directories.exifDirectory, directory =>
      readMakerNote(directory, metadata),
    );
  }
  if (image.icc) {
    await fillFromBlock(image.icc, readIccValues);
  }
  const { pixelWidth, pixelHeight } = image.values;
  if (image.isTransposed ?? exif?.isTransposed) {
    fillBlanks(metadata, { pixelWidth: pixelHeight, pixelHeight: pixelWidth });
  }
  fillBlanks(metadata, image.values);
}
