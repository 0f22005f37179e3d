// The timing of a fragmented MP4 is in the fragments that follow the movie box.
import { decodeLatin1 } from '../bytes';
import { tryParse } from '../values';
import { listBoxes } from './boxes';
import { findFinalUnits } from './findFinalUnits';
import { joinRanges } from './joinRanges';
import { parseMedia } from './parseMedia';

// Up to this size every fragment is read, which also gives the bit rates.
const MAX_FULL_PARSE_BYTES = 1024 * 1024;
// The box that ends a fragment index, with which the library skips fragments itself.
const INDEX_TRAILER_BYTES = 16;
// A fragment that states its own start time.
const FRAGMENT_START_PATTERN =
  /\0\0[^]{2}moof[^]{4}mfhd[^]{12}traf[^]{4}tfhd[^]{12,36}tfdt/g;

async function hasFragmentIndex(rangeReader) {
  const offset = rangeReader.sizeBytes - INDEX_TRAILER_BYTES;
  const trailer = await rangeReader.readBytes(offset, INDEX_TRAILER_BYTES);
  return decodeLatin1(trailer, 4, 8) === 'mfro';
}

/** Parses the movie box with the fragments from `start` on, less one that an interrupted recording cut short. */
async function parseCompleteFragments(rangeReader, movieBox, start) {
  const range = { contentStart: start, end: rangeReader.sizeBytes };
  const boxes = (await tryParse(() => listBoxes(rangeReader, range))) ?? [];
  const end = boxes.findLast(
    box => box.type === 'mdat' && !box.isTruncated,
  )?.end;
  return end === undefined
    ? null
    : parseMedia(joinRanges(rangeReader, [movieBox, { start, end }]));
}

/** Resolves to the result of `parseMedia`, or to null if no fragment is readable. */
export async function parseFragmentedMovie(rangeReader, movieBox) {
  if (await hasFragmentIndex(rangeReader)) {
    return parseMedia(rangeReader);
  }
  const finalOffset =
    rangeReader.sizeBytes > MAX_FULL_PARSE_BYTES
      ? await findFinalUnits(rangeReader, FRAGMENT_START_PATTERN, movieBox.end)
      : null;
  if (finalOffset === null) {
    return parseCompleteFragments(rangeReader, movieBox, movieBox.end);
  }
  const result = await parseCompleteFragments(
    rangeReader,
    movieBox,
    finalOffset,
  );
  // The bit rate of the last seconds is not that of the track.
  result?.tracks.forEach(track => delete track.bitrate);
  return result;
}
