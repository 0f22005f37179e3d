// MKV, MKA and WebM. music-metadata visits every cluster of a file that has no
// duration or no index entry past the clusters, so it is given such a file without them.
import { decodeUtf8, parseUnsigned } from '../bytes';
import { MAX_TEXT_LENGTH } from '../limits';
import { fillBlanks, tryParse } from '../values';
import { ElementId, findElement, listElements } from './ebml';
import { findFinalUnits } from './findFinalUnits';
import { joinRanges } from './joinRanges';
import { parseMedia } from './parseMedia';
import { getStreamValues, getTagValues } from './resultValues';

// A cluster's ID and size, an optional CRC-32 element, and the ID of its timestamp.
// eslint-disable-next-line no-control-regex
const CLUSTER_START_PATTERN = /\x1fC\xb6u[^]{1,8}(?:\xbf\x84[^]{4})?\xe7/g;

function readContent(rangeReader, { contentStart, end }) {
  const length = Math.min(end - contentStart, MAX_TEXT_LENGTH);
  return rangeReader.readBytes(contentStart, length);
}

async function hasSeekEntryAfter(rangeReader, seekHead, segmentPosition) {
  for (const seek of await listElements(rangeReader, seekHead, null)) {
    const position = await findElement(
      rangeReader,
      seek,
      ElementId.SEEK_POSITION,
    );
    if (
      position !== undefined &&
      parseUnsigned(await readContent(rangeReader, position)) > segmentPosition
    ) {
      return true;
    }
  }
  return false;
}

async function readLayout(rangeReader) {
  const file = { contentStart: 0, end: rangeReader.sizeBytes };
  const { contentStart } = await findElement(
    rangeReader,
    file,
    ElementId.SEGMENT,
  );
  // A live recording leaves the segment's size unknown.
  const segment = { ...file, contentStart };
  const elements = await listElements(rangeReader, segment, ElementId.CLUSTER);
  const getElement = id => elements.find(element => element.id === id);
  const tracks = getElement(ElementId.TRACKS);
  // The library gives a track that is cut short default values, so the header ends before it.
  const headerEnd = tracks?.isTruncated
    ? tracks.start
    : (getElement(ElementId.CLUSTER)?.start ?? file.end);
  const seekHead = getElement(ElementId.SEEK_HEAD);
  const info = getElement(ElementId.INFO);
  const duration = await findElement(rangeReader, info, ElementId.DURATION);
  const application = await findElement(
    rangeReader,
    info,
    ElementId.WRITING_APP,
  );
  return {
    headerEnd,
    hasDuration:
      duration !== undefined &&
      parseUnsigned(await readContent(rangeReader, duration)) > 0,
    hasTrailingElements:
      seekHead !== undefined &&
      getElement(ElementId.CLUSTER) !== undefined &&
      (await hasSeekEntryAfter(
        rangeReader,
        seekHead,
        headerEnd - contentStart,
      )),
    writingApplication:
      application?.isTruncated === false &&
      decodeUtf8(await readContent(rangeReader, application)),
  };
}

async function omitClusters(rangeReader, layout) {
  if (layout.hasDuration && layout.hasTrailingElements) {
    return rangeReader;
  }
  const { headerEnd, hasDuration } = layout;
  const end = rangeReader.sizeBytes;
  // Without a stated duration, the library takes it from the last timestamps.
  const start = hasDuration
    ? null
    : await findFinalUnits(rangeReader, CLUSTER_START_PATTERN, headerEnd);
  return joinRanges(rangeReader, [
    { start: 0, end: headerEnd },
    { start: start ?? end, end },
  ]);
}

export async function readMatroska(rangeReader, metadata, { isTruncated }) {
  const layout = await tryParse(() => readLayout(rangeReader));
  const result = await parseMedia(
    layout === undefined
      ? rangeReader
      : await omitClusters(rangeReader, layout),
  );
  const streamValues = getStreamValues(result);
  const isVideo = result.format.hasVideo;
  const isSingleAudioTrack = !isVideo && result.tracks.length === 1;
  if (layout !== undefined && isSingleAudioTrack && !isTruncated) {
    const clusterBits = (rangeReader.sizeBytes - layout.headerEnd) * 8;
    streamValues.audioBitRate =
      clusterBits / streamValues.durationSeconds / 1000;
  }
  fillBlanks(metadata, streamValues);
  if (isVideo) {
    fillBlanks(metadata, { creatorApplication: layout?.writingApplication });
  }
  fillBlanks(metadata, getTagValues(result, result.tracks));
  if (!isVideo && result.format.hasAudio) {
    fillBlanks(metadata, { audioEncoder: layout?.writingApplication });
  }
}
