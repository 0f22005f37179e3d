import { findDescendantBox, getRootBox, listBoxes } from '../media/boxes';
import { createMemoryReader, createSliceReader } from '../subReaders';

/** Lists the ISO base media boxes in `bytes` as `{ type, payload }`. */
export async function splitBoxes(bytes) {
  const reader = createMemoryReader(bytes);
  const boxes = await listBoxes(reader, getRootBox(reader));
  return boxes.map(({ type, contentStart, end }) => ({
    type,
    payload: bytes.subarray(contentStart, end),
  }));
}

/** Resolves to a reader over the payload of the first box of `type`, or to null. */
export async function findBox(reader, type) {
  const box = await findDescendantBox(reader, getRootBox(reader), [type]);
  return box
    ? createSliceReader(reader, box.contentStart, box.end - box.contentStart)
    : null;
}
