import { concatenateBytes } from '../bytes';

/**
 * Returns a range reader over the concatenation of `parts`. A part is a
 * `{ start, end }` range of `rangeReader`, or literal bytes.
 */
export function joinRanges(rangeReader, parts) {
  const getLength = part => part.length ?? part.end - part.start;

  async function readBytes(offset, length) {
    const chunks = [];
    let partOffset = 0;
    for (const part of parts) {
      const start = Math.max(offset - partOffset, 0);
      const end = Math.min(offset + length - partOffset, getLength(part));
      if (start < end) {
        chunks.push(
          part instanceof Uint8Array
            ? part.subarray(start, end)
            : await rangeReader.readBytes(part.start + start, end - start),
        );
      }
      partOffset += getLength(part);
    }
    return concatenateBytes(chunks);
  }

  return {
    sizeBytes: parts.reduce((total, part) => total + getLength(part), 0),
    readBytes,
  };
}
