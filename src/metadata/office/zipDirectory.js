import { createError, ErrorCode } from '../../runtime/errors';
import { createDataView, decodeLatin1, getUint64 } from '../bytes';
import { inflateRaw } from '../inflate';
import { createSliceReader, readBlock } from '../subReaders';

const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_BYTES = 22;
// The end record closes the file, unless a comment of up to 64 KB follows it.
const END_SEARCH_SIZES = [1024, END_RECORD_BYTES + 0xffff];
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const ENTRY_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
const ENCRYPTED_FLAG = 1;
const Method = { STORED: 0, DEFLATED: 8 };

async function findEndRecord(reader) {
  for (const searchSize of END_SEARCH_SIZES) {
    const start = Math.max(0, reader.sizeBytes - searchSize);
    const text = decodeLatin1(await reader.readBytes(start, searchSize));
    const index = text.lastIndexOf(END_RECORD_SIGNATURE);
    if (index !== -1) {
      return start + index;
    }
  }
  throw createError(
    ErrorCode.DATA_CORRUPT,
    `findEndRecord: no ZIP end record in sizeBytes ${reader.sizeBytes}`,
  );
}

async function readCentralDirectory(reader) {
  const readView = async (offset, length) =>
    createDataView(await reader.readBytes(offset, length));
  const endOffset = await findEndRecord(reader);
  const endRecord = await readView(endOffset, END_RECORD_BYTES);
  let length = endRecord.getUint32(12, true);
  let offset = endRecord.getUint32(16, true);
  if (length === ZIP64_MARKER || offset === ZIP64_MARKER) {
    const locator = await readView(endOffset - ZIP64_LOCATOR_BYTES, 16);
    const zip64Record = await readView(getUint64(locator, 8, true), 56);
    length = getUint64(zip64Record, 40, true);
    offset = getUint64(zip64Record, 48, true);
  }
  return readBlock(createSliceReader(reader, offset, length));
}

/** Returns an entry's size, compressed size and offset, widened by its ZIP64 extra field. */
function readEntryExtent(view, position) {
  const fields = [24, 20, 42].map(offset =>
    view.getUint32(position + offset, true),
  );
  if (!fields.includes(ZIP64_MARKER)) {
    return fields;
  }
  let extraOffset =
    position + ENTRY_HEADER_BYTES + view.getUint16(position + 28, true);
  while (view.getUint16(extraOffset, true) !== ZIP64_EXTRA_ID) {
    extraOffset += 4 + view.getUint16(extraOffset + 2, true);
  }
  let wideFieldCount = 0;
  return fields.map(value =>
    value === ZIP64_MARKER
      ? getUint64(view, extraOffset + 4 + 8 * wideFieldCount++, true)
      : value,
  );
}

/**
 * Reads the central directory of a ZIP archive. Entry names are lower-cased,
 * since Office part names are case-insensitive.
 */
export async function openZip(reader) {
  const directory = await readCentralDirectory(reader);
  const view = createDataView(directory);
  const text = decodeLatin1(directory);
  const positionsByName = new Map();
  let position = 0;
  while (position + ENTRY_HEADER_BYTES <= directory.length) {
    const nameStart = position + ENTRY_HEADER_BYTES;
    const nameEnd = nameStart + view.getUint16(position + 28, true);
    positionsByName.set(text.slice(nameStart, nameEnd).toLowerCase(), position);
    position =
      nameEnd +
      view.getUint16(position + 30, true) +
      view.getUint16(position + 32, true);
  }

  /** Resolves to an entry's content, or to null if it is absent, encrypted or not DEFLATE. */
  async function readEntry(name) {
    const entryPosition = positionsByName.get(name);
    if (entryPosition === undefined) {
      return null;
    }
    const method = view.getUint16(entryPosition + 10, true);
    const isEncrypted =
      view.getUint16(entryPosition + 8, true) & ENCRYPTED_FLAG;
    if (isEncrypted || !Object.values(Method).includes(method)) {
      return null;
    }
    const [, compressedSize, offset] = readEntryExtent(view, entryPosition);
    const header = createDataView(
      await reader.readBytes(offset, LOCAL_HEADER_BYTES),
    );
    const start =
      offset +
      LOCAL_HEADER_BYTES +
      header.getUint16(26, true) +
      header.getUint16(28, true);
    const bytes = await readBlock(
      createSliceReader(reader, start, compressedSize),
    );
    return method === Method.DEFLATED ? inflateRaw(bytes) : bytes;
  }

  return { names: [...positionsByName.keys()], readEntry };
}
