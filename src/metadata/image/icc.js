import {
  createDataView,
  decodeLatin1,
  decodeUntaggedText,
  decodeUtf16,
} from '../bytes';

const HEADER_BYTES = 128;
const TABLE_ENTRY_BYTES = 12;
const MAX_TAG_COUNT = 256;
const MAX_DESCRIPTION_BYTES = 16 * 1024;

/** Decodes a version 4 description, preferring English among its translations. */
function decodeLocalizedText(bytes) {
  const view = createDataView(bytes);
  const recordOffsets = Array.from(
    { length: Math.min(view.getUint32(8), MAX_TAG_COUNT) },
    (_, index) => 16 + index * view.getUint32(12),
  );
  const recordOffset =
    recordOffsets.find(
      offset => decodeLatin1(bytes, offset, offset + 2) === 'en',
    ) ?? recordOffsets[0];
  const start = view.getUint32(recordOffset + 8);
  const length = view.getUint32(recordOffset + 4);
  return decodeUtf16(bytes.subarray(start, start + length), false);
}

function decodeDescription(bytes) {
  switch (decodeLatin1(bytes, 0, 4)) {
    case 'desc':
      return decodeUntaggedText(
        bytes.subarray(12, 12 + createDataView(bytes).getUint32(8)),
      );
    case 'mluc':
      return decodeLocalizedText(bytes);
    default:
      return '';
  }
}

/** Reads only the tag table and the description, since a profile can be megabytes long. */
export async function readIccValues(reader) {
  const countView = createDataView(await reader.readBytes(HEADER_BYTES, 4));
  const table = await reader.readBytes(
    HEADER_BYTES + 4,
    Math.min(countView.getUint32(0), MAX_TAG_COUNT) * TABLE_ENTRY_BYTES,
  );
  const view = createDataView(table);
  for (let offset = 0; offset < table.length; offset += TABLE_ENTRY_BYTES) {
    if (decodeLatin1(table, offset, offset + 4) === 'desc') {
      const length = Math.min(
        view.getUint32(offset + 8),
        MAX_DESCRIPTION_BYTES,
      );
      const bytes = await reader.readBytes(view.getUint32(offset + 4), length);
      const isComplete = bytes.length === length;
      return isComplete
        ? { colorProfile: decodeDescription(bytes).split('\0', 1)[0] }
        : {};
    }
  }
  return {};
}
