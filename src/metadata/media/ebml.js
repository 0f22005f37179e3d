// The element structure of Matroska and WebM (RFC 8794).
import { parseUnsigned } from '../bytes';

export const ElementId = {
  SEGMENT: 0x18538067,
  SEEK_HEAD: 0x114d9b74,
  SEEK_POSITION: 0x53ac,
  INFO: 0x1549a966,
  DURATION: 0x4489,
  WRITING_APP: 0x5741,
  TRACKS: 0x1654ae6b,
  CLUSTER: 0x1f43b675,
};
// eslint-disable-next-line no-control-regex
export const MATROSKA_PATTERN = /^\x1aE\xdf\xa3/;
const MAX_HEADER_BYTES = 12;

/** An EBML variable-size integer has one byte more than its first byte has leading zero bits. */
const getVariableLength = firstByte => Math.clz32(firstByte) - 23;

/** Lists the elements inside `parent`, up to and including the first of `stopId`. */
export async function listElements(rangeReader, parent, stopId) {
  const elements = [];
  let start = parent.contentStart;
  while (start < parent.end && elements.at(-1)?.id !== stopId) {
    const header = await rangeReader.readBytes(start, MAX_HEADER_BYTES);
    const idLength = getVariableLength(header[0]);
    const sizeLength = getVariableLength(header[idLength]);
    if (idLength > 4 || sizeLength > 8) {
      break;
    }
    const contentStart = start + idLength + sizeLength;
    const size = parseUnsigned(
      header.subarray(idLength + 1, idLength + sizeLength),
      header[idLength] & (0xff >> sizeLength),
    );
    const end = Math.min(contentStart + size, parent.end);
    const id = parseUnsigned(header.subarray(0, idLength));
    // A live recording sets every bit of a size that it does not know yet.
    const isSizeKnown = size < 2 ** (7 * sizeLength) - 1;
    const isTruncated = isSizeKnown && contentStart + size > parent.end;
    elements.push({ id, start, contentStart, end, isTruncated });
    start = end;
  }
  return elements;
}

export async function findElement(rangeReader, parent, id) {
  const elements = await listElements(rangeReader, parent, id);
  return elements.find(element => element.id === id);
}
