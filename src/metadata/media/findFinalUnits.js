import { decodeLatin1 } from '../bytes';
import { MAX_BLOCK_BYTES } from '../limits';

const INITIAL_TAIL_BYTES = 64 * 1024;
const TAIL_GROWTH_FACTOR = 4;

/**
 * Searches the end of a streamed recording for the clusters or fragments that
 * `startPattern` matches. Resolves to the offset of the second to last, since the
 * last may lack a track or be cut short; else to the last; else to null.
 */
export async function findFinalUnits(rangeReader, startPattern, minOffset) {
  let offsets = [];
  let tailOffset = rangeReader.sizeBytes;
  for (
    let length = INITIAL_TAIL_BYTES;
    length <= MAX_BLOCK_BYTES && tailOffset > minOffset && offsets.length < 2;
    length *= TAIL_GROWTH_FACTOR
  ) {
    tailOffset = Math.max(minOffset, rangeReader.sizeBytes - length);
    const tail = decodeLatin1(await rangeReader.readBytes(tailOffset, length));
    offsets = Array.from(tail.matchAll(startPattern), match => match.index);
  }
  return offsets.length === 0 ? null : tailOffset + offsets.slice(-2)[0];
}
