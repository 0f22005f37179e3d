// Reads the objects that are stored directly in the file, by offset.
import { decodeLatin1 } from '../bytes';
import { MAX_BLOCK_BYTES } from '../limits';
import { createSyntaxError, parseObject } from './syntax';

const INITIAL_WINDOW_BYTES = 512;
const WINDOW_GROWTH_FACTOR = 4;
// Enough to see the "stream" keyword that may follow an object.
const LOOKAHEAD_BYTES = 32;
const OBJECT_HEADER_PATTERN = /^\s*(\d+)\s+(\d+)\s*obj/;
const STREAM_KEYWORD_PATTERN = /^\s*stream *(?:\r\n?|\n)?/;

export async function readText(rangeReader, offset, length) {
  return decodeLatin1(await rangeReader.readBytes(offset, length));
}

/**
 * Resolves to the object at `offset` and, if it is a stream, the offset of its
 * data. The length of an object is unknown, so the window grows until it fits.
 */
export async function readDirectObject(rangeReader, offset) {
  for (let length = INITIAL_WINDOW_BYTES; ; length *= WINDOW_GROWTH_FACTOR) {
    const text = await readText(rangeReader, offset, length);
    const canGrow =
      text.length === length &&
      length * WINDOW_GROWTH_FACTOR <= MAX_BLOCK_BYTES;
    try {
      const { value, end } = parseObject(text, 0);
      if (!canGrow || end + LOOKAHEAD_BYTES <= length) {
        const keyword = STREAM_KEYWORD_PATTERN.exec(text.slice(end));
        const streamOffset = keyword && offset + end + keyword[0].length;
        return { value, streamOffset };
      }
    } catch (error) {
      if (!(error.isEndOfText && canGrow)) {
        throw error;
      }
    }
  }
}

/** Resolves to `{ objectNumber, generation, value, streamOffset }` for the "1 0 obj" at `offset`. */
export async function readIndirectObject(rangeReader, offset) {
  const header = OBJECT_HEADER_PATTERN.exec(
    await readText(rangeReader, offset, LOOKAHEAD_BYTES),
  );
  if (header === null) {
    throw createSyntaxError(`no object header at offset ${offset}`);
  }
  return {
    objectNumber: Number(header[1]),
    generation: Number(header[2]),
    ...(await readDirectObject(rangeReader, offset + header[0].length)),
  };
}

export function readStreamBytes(rangeReader, streamOffset, length) {
  if (!(length <= MAX_BLOCK_BYTES)) {
    throw createSyntaxError(
      `stream length ${length} is invalid or exceeds MAX_BLOCK_BYTES ${MAX_BLOCK_BYTES}`,
    );
  }
  return rangeReader.readBytes(streamOffset, length);
}
