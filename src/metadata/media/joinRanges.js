import {
  concatenateReaders,
  createMemoryReader,
  createSliceReader,
} from '../subReaders';

/** Returns a reader over `parts` in sequence. A part is a `{ start, end }` range of `rangeReader`, or literal bytes. */
export function joinRanges(rangeReader, parts) {
  return concatenateReaders(
    parts.map(part =>
      part instanceof Uint8Array
        ? createMemoryReader(part)
        : createSliceReader(rangeReader, part.start, part.end - part.start),
    ),
  );
}
