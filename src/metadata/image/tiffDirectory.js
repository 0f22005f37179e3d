import { createError, ErrorCode } from '../../runtime/errors';
import { createDataView, decodeLatin1, getUint64 } from '../bytes';
import { createSliceReader } from '../subReaders';

// Indexed by field type. 16 to 18 are BigTIFF's, and 129 is EXIF 3's UTF-8.
// prettier-ignore
const TYPE_SIZES = {
  1: 1, 2: 1, 3: 2, 4: 4, 5: 8, 6: 1, 7: 1, 8: 2, 9: 4, 10: 8, 11: 4, 12: 8,
  13: 4, 16: 8, 17: 8, 18: 8, 129: 1,
};
const RATIONAL_TYPE = 5;
const EXIF_PREFIX = 'Exif\0\0';
const BIG_TIFF_VERSION = 43;
const MAX_FIELD_COUNT = 1024;
const MAX_NUMBER_COUNT = 16;

function getUnsigned(view, offset, size, isLittleEndian) {
  switch (size) {
    case 1:
      return view.getUint8(offset);
    case 2:
      return view.getUint16(offset, isLittleEndian);
    case 4:
      return view.getUint32(offset, isLittleEndian);
    default:
      return getUint64(view, offset, isLittleEndian);
  }
}

/**
 * Reads the image file directory (IFD) at `offset`. Values are read on demand,
 * so strips, thumbnails and unused fields cost nothing. A truncated directory
 * gives its complete fields.
 */
export async function readDirectory(tiff, offset) {
  const { reader, isLittleEndian, offsetSize = 4 } = tiff;
  const countSize = offsetSize === 8 ? 8 : 2;
  const fieldSize = 4 + 2 * offsetSize;
  const countView = createDataView(await reader.readBytes(offset, countSize));
  const fieldCount = getUnsigned(countView, 0, countSize, isLittleEndian);
  const start = offset + countSize;
  const view = createDataView(
    await reader.readBytes(
      start,
      Math.min(fieldCount, MAX_FIELD_COUNT) * fieldSize,
    ),
  );
  const positionsByTag = new Map();
  for (
    let position = 0;
    position + fieldSize <= view.byteLength;
    position += fieldSize
  ) {
    positionsByTag.set(view.getUint16(position, isLittleEndian), position);
  }

  /** Returns where a field's value is, or null if it is absent or out of bounds. */
  function getField(tag) {
    const position = positionsByTag.get(tag);
    if (position === undefined) {
      return null;
    }
    const type = view.getUint16(position + 2, isLittleEndian);
    const count = getUnsigned(view, position + 4, offsetSize, isLittleEndian);
    const length = count * TYPE_SIZES[type];
    const valuePosition = position + 4 + offsetSize;
    const isInline = length <= offsetSize;
    const valueOffset = isInline
      ? start + valuePosition
      : getUnsigned(view, valuePosition, offsetSize, isLittleEndian);
    return length > 0 && valueOffset + length <= reader.sizeBytes
      ? { tag, type, count, offset: valueOffset, length, isInline }
      : null;
  }

  function getValueReader(tag) {
    const field = getField(tag);
    return field && createSliceReader(reader, field.offset, field.length);
  }

  /** Resolves to the first values of an unsigned integer or rational field. */
  async function readNumbers(tag) {
    const field = getField(tag);
    if (!field) {
      return [];
    }
    const size = TYPE_SIZES[field.type];
    const count = Math.min(field.count, MAX_NUMBER_COUNT);
    const valueView = createDataView(
      await reader.readBytes(field.offset, count * size),
    );
    const numbers = [];
    for (let position = 0; position < count * size; position += size) {
      numbers.push(
        field.type === RATIONAL_TYPE
          ? valueView.getUint32(position, isLittleEndian) /
              valueView.getUint32(position + 4, isLittleEndian)
          : getUnsigned(valueView, position, size, isLittleEndian),
      );
    }
    return numbers;
  }

  const readNumber = async tag => (await readNumbers(tag))[0];

  /** Resolves to the directory that a pointer field refers to, or to null. */
  async function readSubdirectory(tag) {
    const subdirectoryOffset = await readNumber(tag);
    return subdirectoryOffset ? readDirectory(tiff, subdirectoryOffset) : null;
  }

  return {
    tiff,
    end: start + view.byteLength,
    isComplete: view.byteLength === fieldCount * fieldSize,
    listTags: () => [...positionsByTag.keys()],
    getField,
    getValueReader,
    readNumbers,
    readNumber,
    readSubdirectory,
  };
}

/** Reads the first directory of a TIFF file or an EXIF block. */
export async function readFirstDirectory(blockReader) {
  // Some writers keep JPEG's prefix in other containers.
  const prefix = decodeLatin1(
    await blockReader.readBytes(0, EXIF_PREFIX.length),
  );
  const reader =
    prefix === EXIF_PREFIX
      ? createSliceReader(blockReader, EXIF_PREFIX.length)
      : blockReader;
  const view = createDataView(await reader.readBytes(0, 16));
  const byteOrder = view.getUint16(0);
  if (byteOrder !== 0x4949 && byteOrder !== 0x4d4d) {
    throw createError(
      ErrorCode.DATA_CORRUPT,
      `readFirstDirectory: invalid byteOrder 0x${byteOrder.toString(16)}`,
    );
  }
  const isLittleEndian = byteOrder === 0x4949;
  const isBigTiff = view.getUint16(2, isLittleEndian) === BIG_TIFF_VERSION;
  const offsetSize = isBigTiff ? 8 : 4;
  return readDirectory(
    { reader, isLittleEndian, offsetSize },
    getUnsigned(view, offsetSize, offsetSize, isLittleEndian),
  );
}
