// MP4, M4A, MOV and 3GP. music-metadata reports nothing once any box in its input
// is damaged, so it is given only the movie box and, if that fails, each track and tag alone.
import { TrackType } from 'music-metadata';
import { createDataView, decodeLatin1 } from '../bytes';
import { fillBlanks, tryParse } from '../values';
import { readAudioConfiguration } from './audioConfiguration';
import { findDescendantBox, getRootBox, listBoxes } from './boxes';
import { getCaptureValues } from './captureValues';
import { getCodecName } from './codecNames';
import { parseFragmentedMovie } from './fragments';
import { joinRanges } from './joinRanges';
import { parseMedia } from './parseMedia';
import { getTagValues, getTrackValues } from './resultValues';
import { omitUnusedTables } from './sampleTables';
import { readUserData } from './userData';

// A size of 0 means that a box extends to the end of its input.
const MOVIE_HEADER = new TextEncoder().encode('\0\0\0\0moov');
const METADATA_HEADER = new TextEncoder().encode('\0\0\0\0meta\0\0\0\0');
const ITEM_LIST_HEADER = new TextEncoder().encode('\0\0\0\0ilst');

const filterBoxes = (boxes, type) => boxes.filter(box => box.type === type);

function parseMovie(rangeReader, parts) {
  return parseMedia(joinRanges(rangeReader, [MOVIE_HEADER, ...parts]));
}

async function parseMovieBoxes(rangeReader, boxes) {
  const parts = [];
  for (const box of boxes) {
    parts.push(...(await omitUnusedTables(rangeReader, box)));
  }
  return parseMovie(rangeReader, parts);
}

async function parseEachTag(rangeReader, { contentStart, end }) {
  // MP4 has a version and flags before the children, and QuickTime has not.
  const isQuickTime =
    decodeLatin1(await rangeReader.readBytes(contentStart + 4, 4)) === 'hdlr';
  const boxes = await listBoxes(rangeReader, {
    contentStart: isQuickTime ? contentStart : contentStart + 4,
    end,
  });
  const prefix = [
    METADATA_HEADER,
    ...filterBoxes(boxes, 'keys'),
    ITEM_LIST_HEADER,
  ];
  const results = [];
  for (const listBox of filterBoxes(boxes, 'ilst')) {
    for (const itemBox of await listBoxes(rangeReader, listBox)) {
      results.push(await parseMovie(rangeReader, [...prefix, itemBox]));
    }
  }
  return results;
}

async function parseEachTrackAndTag(rangeReader, movieChildren) {
  const headerBoxes = filterBoxes(movieChildren, 'mvhd');
  const results = [await parseMovie(rangeReader, headerBoxes)];
  for (const trackBox of filterBoxes(movieChildren, 'trak')) {
    results.push(
      await parseMovieBoxes(rangeReader, [...headerBoxes, trackBox]),
    );
  }
  const metadataBoxes = filterBoxes(movieChildren, 'meta');
  for (const box of filterBoxes(movieChildren, 'udta')) {
    metadataBoxes.push(
      ...filterBoxes(await listBoxes(rangeReader, box), 'meta'),
    );
  }
  for (const box of metadataBoxes) {
    results.push(...(await parseEachTag(rangeReader, box)));
  }
  return results;
}

async function readTrackId(rangeReader, trackBox) {
  const header = await findDescendantBox(rangeReader, trackBox, ['tkhd']);
  const bytes = await rangeReader.readBytes(header.contentStart, 24);
  // The ID follows two times, which have 64 bits in version 1.
  return createDataView(bytes).getUint32(bytes[0] === 1 ? 20 : 12);
}

/** Replaces the sample entry's values by the codec configuration's, if `trackBox` is among the audio `tracks`. */
async function applyAudioConfiguration(rangeReader, trackBox, tracks) {
  const trackId = await readTrackId(rangeReader, trackBox);
  const track = tracks.find(({ id }) => id === trackId);
  if (track?.type !== TrackType.audio) {
    return;
  }
  const { codecName, audioSampleRate, audioChannelCount } =
    await readAudioConfiguration(rangeReader, trackBox, getCodecName(track));
  track.codecName = codecName ?? track.codecName;
  track.audio = {
    samplingFrequency: audioSampleRate || track.audio?.samplingFrequency,
    channels: audioChannelCount || track.audio?.channels,
  };
}

export async function readMp4(rangeReader, metadata) {
  const movieBox = await findDescendantBox(
    rangeReader,
    getRootBox(rangeReader),
    ['moov'],
  );
  if (movieBox === undefined) {
    return;
  }
  const movieChildren = await listBoxes(rangeReader, movieBox);
  const isFragmented = movieChildren.some(box => box.type === 'mvex');
  const movieResult = isFragmented
    ? await parseFragmentedMovie(rangeReader, movieBox)
    : await parseMovieBoxes(rangeReader, movieChildren);
  const results = movieResult?.isComplete
    ? [movieResult]
    : await parseEachTrackAndTag(rangeReader, movieChildren);

  // The movie header of a fragmented file does not count the fragments.
  if (movieResult?.isComplete || !isFragmented) {
    fillBlanks(metadata, {
      durationSeconds: results[0].format.containerDuration,
    });
  }
  const tracks = results.flatMap(result => result.tracks);
  for (const box of filterBoxes(movieChildren, 'trak')) {
    await tryParse(() => applyAudioConfiguration(rangeReader, box, tracks));
  }
  fillBlanks(metadata, getTrackValues(tracks));
  for (const result of results) {
    fillBlanks(metadata, getTagValues(result, tracks));
    fillBlanks(metadata, getCaptureValues(result.native.iTunes ?? []));
  }
  for (const box of filterBoxes(movieChildren, 'udta')) {
    await readUserData(rangeReader, box, metadata);
  }
}
