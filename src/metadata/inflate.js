import { Inflate, Unzlib } from 'fflate';
import { createError, ErrorCode } from '../runtime/errors';
import { concatenateBytes } from './bytes';
import { MAX_INFLATED_BYTES } from './limits';

// DEFLATE expands at most 1,032 times, so one chunk overshoots the limit by at most 4 MB.
const INPUT_CHUNK_BYTES = 4096;

function inflateWithLimit(Decompressor, bytes) {
  const chunks = [];
  let inflatedBytes = 0;
  const decompressor = new Decompressor(chunk => {
    inflatedBytes += chunk.length;
    if (inflatedBytes > MAX_INFLATED_BYTES) {
      throw createError(
        ErrorCode.LIMIT_EXCEEDED,
        `inflated size ${inflatedBytes} exceeds MAX_INFLATED_BYTES ${MAX_INFLATED_BYTES}`,
      );
    }
    chunks.push(chunk);
  });
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
    decompressor.push(bytes.subarray(offset, offset + INPUT_CHUNK_BYTES));
  }
  return concatenateBytes(chunks);
}

/** Inflates a raw DEFLATE stream. A truncated stream gives its readable prefix. */
export function inflateRaw(bytes) {
  return inflateWithLimit(Inflate, bytes);
}

/** Inflates a zlib stream. A truncated stream gives its readable prefix. */
export function inflateZlib(bytes) {
  return inflateWithLimit(Unzlib, bytes);
}
