import { decodeLatin1 } from '../bytes';

const SEARCH_WINDOW_SIZES = [16, 80, 272].map(kibibytes => kibibytes * 1024);

/** Chunks this long cost less to walk one by one than to search for. */
export const MAX_SEARCHED_CHUNK_BYTES = 256 * 1024;

/**
 * Searches backwards from the end of the file for the last of a run of pixel
 * data chunks, so that the metadata after it is reached without walking the run.
 * `getChunkOffset(typeOffset)` resolves to the offset of the chunk whose type was
 * found at `typeOffset`, or to null for a chance match.
 * Resolves to `minOffset` when there is no later chunk within reach.
 */
export async function findLastChunk(reader, minOffset, type, getChunkOffset) {
  for (const windowSize of SEARCH_WINDOW_SIZES) {
    const start = Math.max(minOffset, reader.sizeBytes - windowSize);
    const text = decodeLatin1(await reader.readBytes(start, windowSize));
    let index = text.lastIndexOf(type);
    while (index > 0) {
      const chunkOffset = await getChunkOffset(start + index);
      if (chunkOffset !== null) {
        return Math.max(chunkOffset, minOffset);
      }
      index = text.lastIndexOf(type, index - 1);
    }
  }
  return minOffset;
}
