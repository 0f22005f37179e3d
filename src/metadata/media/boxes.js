import { createDataView, decodeLatin1, getUint64 } from '../bytes';

/** The first box of an MP4, or of a QuickTime movie without `ftyp`. */
export const MP4_PATTERN = /^[^]{4}(ftyp|moov|mdat|wide|free|skip|pnot)/;
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const SIZE_TO_END = 0;
const SIZE_IS_LARGE = 1;

/** Returns the whole of `reader` as the parent of its top-level boxes. */
export const getRootBox = reader => ({
  contentStart: 0,
  end: reader.sizeBytes,
});

async function readBox(rangeReader, start, parentEnd) {
  const header = await rangeReader.readBytes(start, LARGE_HEADER_BYTES);
  const view = createDataView(header);
  let size = view.getUint32(0);
  let contentStart = start + HEADER_BYTES;
  if (size === SIZE_TO_END) {
    size = parentEnd - start;
  } else if (size === SIZE_IS_LARGE && header.length === LARGE_HEADER_BYTES) {
    size = getUint64(view, HEADER_BYTES, false);
    contentStart = start + LARGE_HEADER_BYTES;
  }
  return {
    type: decodeLatin1(header, 4, 8),
    start,
    contentStart,
    end: Math.min(start + size, parentEnd),
    isTruncated: start + size > parentEnd,
  };
}

/**
 * Lists the ISO base media boxes inside `parent`, up to the first invalid one, or
 * up to and including the first of `stopType`.
 */
export async function listBoxes(rangeReader, parent, stopType) {
  const boxes = [];
  let start = parent.contentStart;
  while (start + HEADER_BYTES <= parent.end) {
    const box = await readBox(rangeReader, start, parent.end);
    if (box.end < box.contentStart || box.type === '\0\0\0\0') {
      break;
    }
    boxes.push(box);
    if (box.type === stopType) {
      break;
    }
    start = box.end;
  }
  return boxes;
}

/** Resolves to the box at a path of types below `parent`, or to undefined. */
export async function findDescendantBox(rangeReader, parent, types) {
  let box = parent;
  for (const type of types) {
    box = (await listBoxes(rangeReader, box, type)).at(-1);
    if (box?.type !== type) {
      return undefined;
    }
  }
  return box;
}
