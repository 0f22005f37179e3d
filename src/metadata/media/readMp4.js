// MP4, M4A, MOV and 3GP. music-metadata reports no track once any box in its input
// is damaged, so it is given only the movie box and, if that fails, each part of it.
import { decodeLatin1 } from '../bytes';
import { fillBlanks, tryParse } from '../values';
import { listBoxes } from './boxes';
import { getCaptureValues } from './captureValues';
import { joinRanges } from './joinRanges';
import { parseMedia } from './parseMedia';
import { getTagValues, getTrackValues } from './resultValues';
import { readUserData } from './userData';

// A size of 0 means that the box extends to the end of its input.
const MOVIE_HEADER = new TextEncoder().encode('\0\0\0\0moov');
const MOVIE_PART_TYPES = ['trak', 'udta', 'meta'];
// Canon raw photos use this container, with their images as tracks.
const CANON_RAW_BRAND = 'crx ';

function parseMovie(rangeReader, childBoxes) {
  return parseMedia(joinRanges(rangeReader, [MOVIE_HEADER, ...childBoxes]));
}

async function parseMovieParts(rangeReader, childBoxes) {
  const headerBoxes = childBoxes.filter(box => box.type === 'mvhd');
  const results = [];
  for (const box of childBoxes) {
    if (MOVIE_PART_TYPES.includes(box.type)) {
      results.push(await parseMovie(rangeReader, [...headerBoxes, box]));
    }
  }
  return results;
}

/** The timing of a fragmented file is in the fragments that follow the movie box. */
async function parseFragmentedFile(rangeReader, file) {
  const result = await parseMedia(rangeReader);
  if (result.isComplete) {
    return result;
  }
  // An interrupted recording ends inside a fragment.
  const boxes = await tryParse(() => listBoxes(rangeReader, file));
  const lastBox = boxes?.findLast(
    box => box.type === 'mdat' && !box.isTruncated,
  );
  return lastBox === undefined
    ? result
    : parseMedia(joinRanges(rangeReader, [{ start: 0, end: lastBox.end }]));
}

export async function readMp4(rangeReader, metadata) {
  if (decodeLatin1(await rangeReader.readBytes(8, 4)) === CANON_RAW_BRAND) {
    return;
  }
  const file = { contentStart: 0, end: rangeReader.sizeBytes };
  const movieBox = (await listBoxes(rangeReader, file, 'moov')).at(-1);
  if (movieBox?.type !== 'moov') {
    return;
  }
  const childBoxes = await listBoxes(rangeReader, movieBox);
  const isFragmented = childBoxes.some(box => box.type === 'mvex');
  const wholeResult = isFragmented
    ? await parseFragmentedFile(rangeReader, file)
    : await parseMovie(rangeReader, childBoxes);
  const results = wholeResult.isComplete
    ? [wholeResult]
    : await parseMovieParts(rangeReader, childBoxes);

  const tracks = results.flatMap(result => result.tracks);
  const trackValues = getTrackValues(tracks);
  if (wholeResult.isComplete || !isFragmented) {
    const durations = results.map(({ format }) => format.containerDuration);
    trackValues.durationSeconds = durations.find(Number.isFinite);
  }
  fillBlanks(metadata, trackValues);
  for (const result of results) {
    fillBlanks(metadata, getTagValues(result, tracks));
    fillBlanks(metadata, getCaptureValues(result.native.iTunes ?? []));
  }
  for (const box of childBoxes.filter(({ type }) => type === 'udta')) {
    await readUserData(rangeReader, box, metadata);
  }
}
