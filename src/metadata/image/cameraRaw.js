import { createDataView } from '../bytes';
import { createSliceReader } from '../subReaders';
import { tryParse } from '../values';
import { findBox } from './boxes';
import { readEmbeddedJpeg } from './jpeg';
import { RAW_VALUES } from './tiff';
import { readFirstDirectory } from './tiffDirectory';
import { Tag } from './tiffTags';

const UUID_BYTES = 16;
const RAF_POINTERS_OFFSET = 84;
const RAF_CROPPED_SIZE_TAG = 0x0111;

/** CR3 stores each EXIF directory as a TIFF of its own, in a box under moov/uuid. */
export async function readCanonRaw3(reader, image) {
  const uuidBox = await findBox(await findBox(reader, 'moov'), 'uuid');
  const boxes = createSliceReader(uuidBox, UUID_BYTES);
  const readBoxDirectory = type =>
    tryParse(async () => readFirstDirectory(await findBox(boxes, type)));
  const directory = await readBoxDirectory('CMT1');
  image.values = {
    pixelWidth: await directory.readNumber(Tag.IMAGE_WIDTH),
    pixelHeight: await directory.readNumber(Tag.IMAGE_LENGTH),
    ...RAW_VALUES,
  };
  image.exifDirectories = {
    directory,
    exifDirectory: await readBoxDirectory('CMT2'),
    gpsDirectory: await readBoxDirectory('CMT4'),
  };
}

/** RAF keeps its EXIF in a JPEG preview, and its size in a list of records. */
export async function readFujifilmRaw(reader, image) {
  const pointers = createDataView(
    await reader.readBytes(RAF_POINTERS_OFFSET, 16),
  );
  const [previewReader, records] = [0, 8].map(offset =>
    createSliceReader(
      reader,
      pointers.getUint32(offset),
      pointers.getUint32(offset + 4),
    ),
  );
  const preview = await readEmbeddedJpeg(previewReader);
  Object.assign(image, preview, { values: { ...RAW_VALUES } });
  // A record count comes first. Each record is a tag, a length and a value.
  let offset = 4;
  while (offset < records.sizeBytes) {
    const record = createDataView(await records.readBytes(offset, 8));
    if (record.getUint16(0) === RAF_CROPPED_SIZE_TAG) {
      image.values.pixelHeight = record.getUint16(4);
      image.values.pixelWidth = record.getUint16(6);
      return;
    }
    offset += 4 + record.getUint16(2);
  }
}
