import { decodeLatin1 } from '../bytes';
import { MAX_BLOCK_BYTES } from '../limits';

const FIRST_CHUNK_BYTES = 64 * 1024;
const CHUNK_BYTES = 256 * 1024;
// Lets a match that starts in one chunk end in the next.
const OVERLAP_BYTES = 128;

/**
 * Searches the end of a streamed recording for the clusters or fragments that
 * `startPattern` matches. Resolves to the offset of the second to last, since the
 * last may lack a track or be cut short; else to the last; else to null.
 */
export async function findFinalUnits(rangeReader, startPattern, minOffset) {
  const searchStart = Math.max(
    minOffset,
    rangeReader.sizeBytes - MAX_BLOCK_BYTES,
  );
  let offsets = [];
  let end = rangeReader.sizeBytes;
  let chunkBytes = FIRST_CHUNK_BYTES;
  while (end > searchStart && offsets.length < 2) {
    const start = Math.max(searchStart, end - chunkBytes);
    const length = end - start;
    const text = decodeLatin1(
      await rangeReader.readBytes(start, length + OVERLAP_BYTES),
    );
    offsets = Array.from(text.matchAll(startPattern), match => match.index)
      .filter(index => index < length)
      .map(index => start + index)
      .concat(offsets);
    end = start;
    chunkBytes = CHUNK_BYTES;
  }
  return offsets.at(-2) ?? offsets.at(-1) ?? null;
}
