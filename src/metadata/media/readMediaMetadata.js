import { decodeLatin1 } from '../bytes';
import { fillBlanks, tryParse } from '../values';
import { parseMedia } from './parseMedia';
import { readMatroska } from './readMatroska';
import { readMp4 } from './readMp4';
import { getStreamValues, getTagValues } from './resultValues';

const MP4_PATTERN = /^[^]{4}(ftyp|moov|mdat|wide|free|skip|pnot)/;
const MATROSKA_SIGNATURE = '\x1aE\xdf\xa3';
const FRAME_STREAM_PATTERN = /^(MPEG|ADTS)/;

/**
 * MP3 and AAC frames start with a short sync word that arbitrary data contains too.
 * Real frames fill most of the file, and last a second or parse without a warning.
 */
function hasRealFrames({ format, warningCount }, sizeBytes) {
  const fileShare = (format.bitrate * format.duration) / 8 / sizeBytes;
  return fileShare >= 0.5 && (format.duration >= 1 || warningCount === 0);
}

async function readOtherContainer(rangeReader, metadata, name) {
  const result = await parseMedia(rangeReader, name);
  const { format, isComplete, warningCount } = result;
  const isFrameStream = FRAME_STREAM_PATTERN.test(format.container);
  if (isFrameStream && !isComplete && warningCount === 0) {
    // The read limit ended the frame count, and the average so far stands for the rest.
    format.duration ??= (rangeReader.sizeBytes * 8) / format.bitrate;
  }
  const hasLeadingTag = format.tagTypes?.some(type => type.startsWith('ID3v2'));
  if (
    !isFrameStream ||
    hasLeadingTag ||
    hasRealFrames(result, rangeReader.sizeBytes)
  ) {
    fillBlanks(metadata, getStreamValues(result));
  }
  fillBlanks(metadata, getTagValues(result, result.tracks));
}

function selectReader(signature) {
  if (signature.startsWith(MATROSKA_SIGNATURE)) {
    return readMatroska;
  }
  return MP4_PATTERN.test(signature) ? readMp4 : readOtherContainer;
}

/** Fills `metadata` from an audio or video file. */
export async function readMediaMetadata(rangeReader, metadata, { name }) {
  const signature = decodeLatin1(await rangeReader.readBytes(0, 8));
  await tryParse(() => selectReader(signature)(rangeReader, metadata, name));
  fillBlanks(metadata, {
    totalBitRate: (rangeReader.sizeBytes * 8) / metadata.durationSeconds / 1000,
  });
}
