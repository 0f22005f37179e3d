import { createError, ErrorCode } from '../runtime/errors';
import { concatenateBytes } from './bytes';
import { MAX_BLOCK_BYTES } from './limits';

// These have a range reader's `sizeBytes` and `readBytes`, so a parser addresses
// an embedded block from offset 0 and reads only the parts that it needs.

export function createSliceReader(reader, start, length = Infinity) {
  const sizeBytes = Math.max(0, Math.min(length, reader.sizeBytes - start));
  return {
    sizeBytes,
    readBytes: (offset, count) =>
      reader.readBytes(
        start + offset,
        Math.max(0, Math.min(count, sizeBytes - offset)),
      ),
  };
}

export function createMemoryReader(bytes) {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, count) => bytes.subarray(offset, offset + count),
  };
}

export function concatenateReaders(readers) {
  return {
    sizeBytes: readers.reduce((total, reader) => total + reader.sizeBytes, 0),
    async readBytes(offset, count) {
      const chunks = [];
      let readerStart = 0;
      for (const reader of readers) {
        const start = Math.max(offset - readerStart, 0);
        const end = Math.min(offset + count - readerStart, reader.sizeBytes);
        if (start < end) {
          chunks.push(await reader.readBytes(start, end - start));
        }
        readerStart += reader.sizeBytes;
      }
      return concatenateBytes(chunks);
    },
  };
}

/** Resolves to all the bytes of a block, and throws for one past MAX_BLOCK_BYTES. */
export function readBlock(reader) {
  if (reader.sizeBytes > MAX_BLOCK_BYTES) {
    throw createError(
      ErrorCode.LIMIT_EXCEEDED,
      `readBlock: sizeBytes ${reader.sizeBytes} exceeds MAX_BLOCK_BYTES ${MAX_BLOCK_BYTES}`,
    );
  }
  return reader.readBytes(0, reader.sizeBytes);
}
