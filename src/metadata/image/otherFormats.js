import { imageSize } from 'image-size';

const HEADER_BYTES = 16 * 1024;
// image-size also knows formats with no real signature, which damaged files match by chance.
const TYPES_WITH_SIGNATURE = [
  'svg',
  'ico',
  'icns',
  'jp2',
  'j2c',
  'jxl',
  'jxl-stream',
  'pnm',
  'dds',
];

/** Reads only the size of the image formats that have no reader of their own. */
export async function readOtherImage(reader, image) {
  const { type, width, height } = imageSize(
    await reader.readBytes(0, HEADER_BYTES),
  );
  if (TYPES_WITH_SIGNATURE.includes(type)) {
    image.values = { pixelWidth: width, pixelHeight: height };
  }
}
