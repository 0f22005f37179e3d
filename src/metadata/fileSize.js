import { throwIfAborted } from '../runtime/errors';

const PROBE_BYTES = 4096;
const MAX_FILE_BYTES = 2 ** 42;

/**
 * Finds the size of a file whose provider reports none, by doubling and then
 * bisecting the offset until a read comes back short.
 */
export async function measureFileSize({ fileSystem, uri, signal }) {
  let minSize = 0;
  let maxSize = MAX_FILE_BYTES;
  while (minSize < maxSize) {
    throwIfAborted(signal);
    const offset = Math.min(minSize * 2, Math.floor((minSize + maxSize) / 2));
    const { length } = await fileSystem.readRange(uri, offset, PROBE_BYTES);
    if (length > 0) {
      minSize = offset + length;
    }
    if (length < PROBE_BYTES) {
      maxSize = offset + length;
    }
  }
  return minSize;
}
