import { createError, ErrorCode, throwIfAborted } from '../runtime/errors';
import { createTimeSlicer } from '../runtime/timeSlicer';
import { concatenateBytes } from './bytes';
import { MAX_READ_BYTES, MAX_READ_COUNT, MAX_TIME_SLICE_COUNT } from './limits';

// On a phone, decoding 16 KB costs about as much as the call that reads it.
const MIN_READ_BYTES = 16 * 1024;
// That decoding cannot be interrupted, so a longer range takes several reads.
const MAX_SEGMENT_BYTES = 128 * 1024;

function checkLimit(name, value, limit) {
  if (value > limit) {
    throw createError(
      ErrorCode.LIMIT_EXCEEDED,
      `readBytes: ${name} ${value} exceeds the limit ${limit}`,
    );
  }
}

function sliceSegment(segment, start, end) {
  return segment.bytes.subarray(start - segment.start, end - segment.start);
}

/**
 * Gives parsers random access to one file through few, small file system reads.
 * Every byte read stays cached for the life of the reader.
 */
export function createRangeReader({ fileSystem, uri, sizeBytes, signal }) {
  const segments = [];
  let readCount = 0;
  let readByteCount = 0;
  let readAheadBytes = MIN_READ_BYTES;
  let timeSliceCount = 0;
  let timeSlicer = createTimeSlicer(signal);
  let fileSystemError = null;

  function findSegment(offset) {
    for (let index = segments.length - 1; index >= 0; index--) {
      if (segments[index].start <= offset && offset < segments[index].end) {
        return segments[index];
      }
    }
    return null;
  }

  /** Widens a cache miss to the range worth reading, without overlapping the cache. */
  function planRead(offset, requestEnd) {
    let gapStart = 0;
    let gapEnd = sizeBytes;
    for (const segment of segments) {
      if (segment.end <= offset) {
        gapStart = Math.max(gapStart, segment.end);
      } else {
        gapEnd = Math.min(gapEnd, segment.start);
      }
    }
    const isSequential = offset === gapStart && offset > 0;
    readAheadBytes = isSequential
      ? Math.min(readAheadBytes * 2, MAX_SEGMENT_BYTES)
      : MIN_READ_BYTES;
    const length = Math.max(requestEnd - offset, readAheadBytes);
    const readAheadEnd = offset + Math.min(length, MAX_SEGMENT_BYTES);
    const end = gapEnd - readAheadEnd < MIN_READ_BYTES ? gapEnd : readAheadEnd;
    // Parsers move backwards from a trailer, so a short range grows that way.
    const start = Math.max(gapStart, Math.min(offset, end - MIN_READ_BYTES));
    return { start, end };
  }

  async function loadSegment({ start, end }) {
    checkLimit('readCount', readCount + 1, MAX_READ_COUNT);
    checkLimit('readByteCount', readByteCount + end - start, MAX_READ_BYTES);
    readCount++;
    readByteCount += end - start;
    try {
      const bytes = await fileSystem.readRange(uri, start, end - start);
      const segment = { start, end, bytes };
      segments.push(segment);
      return segment;
    } catch (error) {
      fileSystemError = error;
      throw error;
    } finally {
      timeSlicer = createTimeSlicer(signal);
    }
  }

  /** Throws the cancellation or file system error, even if a parser caught it. */
  function throwIfFailed() {
    throwIfAborted(signal);
    if (fileSystemError !== null) {
      throw fileSystemError;
    }
  }

  /**
   * Resolves to the bytes at [offset, offset + length), fewer only at the end of
   * the file. The result may be a view of the cache and must not be modified.
   */
  async function readBytes(offset, length) {
    throwIfFailed();
    if (!(Number.isInteger(offset) && offset >= 0 && length >= 0)) {
      throw createError(
        ErrorCode.DATA_CORRUPT,
        `readBytes: invalid range, offset ${offset}, length ${length}`,
      );
    }
    if (timeSlicer.isExpired()) {
      checkLimit('timeSliceCount', ++timeSliceCount, MAX_TIME_SLICE_COUNT);
      await timeSlicer.yieldControl();
    }
    const end = Math.min(offset + length, sizeBytes);
    const firstSegment = findSegment(offset);
    if (firstSegment !== null && end <= firstSegment.end) {
      return sliceSegment(firstSegment, offset, end);
    }
    checkLimit('length', end - offset, MAX_READ_BYTES);
    const chunks = [];
    for (let position = offset; position < end;) {
      const segment =
        findSegment(position) ?? (await loadSegment(planRead(position, end)));
      chunks.push(sliceSegment(segment, position, end));
      position = segment.end;
    }
    return concatenateBytes(chunks);
  }

  return { sizeBytes, readBytes, throwIfFailed };
}
