import { createDataView, decodeLatin1 } from '../bytes';
import { createSliceReader } from '../subReaders';

/** Parses the header of an ISO base media box. A size of 0 means `remainingBytes`. */
function parseBoxHeader(bytes, remainingBytes) {
  const view = createDataView(bytes);
  const shortSize = view.getUint32(0);
  const headerBytes = shortSize === 1 ? 16 : 8;
  const size =
    shortSize === 1
      ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
      : shortSize || remainingBytes;
  return {
    type: decodeLatin1(bytes, 4, 8),
    headerBytes,
    size: Math.max(size, headerBytes),
  };
}

/** Lists the boxes in `bytes` as `{ type, payload }`. */
export function listBoxes(bytes) {
  const boxes = [];
  let offset = 0;
  while (offset + 8 <= bytes.length) {
    const { type, headerBytes, size } = parseBoxHeader(
      bytes.subarray(offset),
      bytes.length - offset,
    );
    boxes.push({
      type,
      payload: bytes.subarray(offset + headerBytes, offset + size),
    });
    offset += size;
  }
  return boxes;
}

/** Resolves to a reader over the payload of the first box of `type`, or to null. */
export async function findBox(reader, type) {
  let offset = 0;
  while (offset + 8 <= reader.sizeBytes) {
    const header = parseBoxHeader(
      await reader.readBytes(offset, 16),
      reader.sizeBytes - offset,
    );
    if (header.type === type) {
      const { headerBytes, size } = header;
      return createSliceReader(
        reader,
        offset + headerBytes,
        size - headerBytes,
      );
    }
    offset += header.size;
  }
  return null;
}

/** Reads big-endian unsigned fields in sequence. Reading past the end throws a RangeError. */
export function createCursor(bytes) {
  const view = createDataView(bytes);
  let offset = 0;
  return {
    readUint(byteCount) {
      let value = 0;
      for (let index = 0; index < byteCount; index++) {
        value = value * 256 + view.getUint8(offset++);
      }
      return value;
    },
    getRemainingBytes: () => bytes.subarray(offset),
  };
}
