// MKV, MKA and WebM. music-metadata visits every cluster of a file that has no
// duration or no index entry past the clusters, so it is given such a file without them.
import { decodeUtf8 } from '../bytes';
import { MAX_TEXT_LENGTH } from '../limits';
import { fillBlanks, tryParse } from '../values';
import { findFinalUnits } from './findFinalUnits';
import { joinRanges } from './joinRanges';
import { parseMedia } from './parseMedia';
import { getStreamValues, getTagValues } from './resultValues';

const ElementId = {
  SEGMENT: 0x18538067,
  SEEK_HEAD: 0x114d9b74,
  SEEK_POSITION: 0x53ac,
  INFO: 0x1549a966,
  DURATION: 0x4489,
  WRITING_APP: 0x5741,
  TRACKS: 0x1654ae6b,
  CLUSTER: 0x1f43b675,
};
const MAX_HEADER_BYTES = 12;
// A cluster's ID and size, an optional CRC-32 element, and the ID of its timestamp.
// eslint-disable-next-line no-control-regex
const CLUSTER_START_PATTERN = /\x1fC\xb6u[^]{1,8}(?:\xbf\x84[^]{4})?\xe7/g;

const parseUnsigned = (bytes, initialValue = 0) =>
  bytes.reduce((value, byte) => value * 256 + byte, initialValue);

/** An EBML variable-size integer has one byte more than its first byte has leading zero bits. */
const getVariableLength = firstByte => Math.clz32(firstByte) - 23;

/** Lists the elements inside `parent`, up to and including the first of `stopId`. */
async function listElements(rangeReader, parent, stopId) {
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
    const isTruncated = contentStart + size > parent.end;
    elements.push({ id, start, contentStart, end, isTruncated });
    start = end;
  }
  return elements;
}

async function findElement(rangeReader, parent, id) {
  const elements = await listElements(rangeReader, parent, id);
  return elements.find(element => element.id === id);
}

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

export async function readMatroska(rangeReader, metadata) {
  const layout = await tryParse(() => readLayout(rangeReader));
  const result = await parseMedia(
    layout === undefined
      ? rangeReader
      : await omitClusters(rangeReader, layout),
  );
  const streamValues = getStreamValues(result);
  const isVideo = result.format.hasVideo;
  if (layout !== undefined && !isVideo && result.tracks.length === 1) {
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
