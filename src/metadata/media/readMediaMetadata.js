import { decodeLatin1 } from '../bytes';
import { fillBlanks, tryParse } from '../values';
import { MP4_PATTERN } from './boxes';
import { MATROSKA_PATTERN } from './ebml';
import { parseMedia } from './parseMedia';
import { readMatroska } from './readMatroska';
import { readMp4 } from './readMp4';
import { getStreamValues, getTagValues } from './resultValues';
import { detectTruncation } from './truncation';

const SIGNATURE_BYTES = 12;
const FRAME_STREAM_PATTERN = /^(MPEG|ADTS)/;

/**
 * MP3 and AAC frames start with a short sync word that arbitrary data contains too.
 * Valid frames fill most of the file, and last a second or parse without a warning.
 */
function hasValidFrames({ format, warningCount }, sizeBytes) {
  const sizeRatio = (format.bitrate * format.duration) / 8 / sizeBytes;
  return sizeRatio >= 0.5 && (format.duration >= 1 || warningCount === 0);
}

async function readOtherContainer(
  rangeReader,
  metadata,
  { name, isTruncated },
) {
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
    hasValidFrames(result, rangeReader.sizeBytes)
  ) {
    const values = getStreamValues(result);
    if (isTruncated && format.container === 'FLAC') {
      // The library computes it from the size of the file.
      values.audioBitRate = null;
    }
    fillBlanks(metadata, values);
  }
  fillBlanks(metadata, getTagValues(result, result.tracks));
}

function selectReader(signature) {
  if (MATROSKA_PATTERN.test(signature)) {
    return readMatroska;
  }
  return MP4_PATTERN.test(signature) ? readMp4 : readOtherContainer;
}

function computeTotalBitRate(sizeBytes, metadata) {
  const { durationSeconds, audioBitRate, pixelWidth } = metadata;
  const bitRate = (sizeBytes * 8) / durationSeconds / 1000;
  // This is how a truncated MP3 or WAV shows. `audioBitRate` is rounded to 1 kbps.
  const isSmallerThanStream =
    pixelWidth === undefined && bitRate < audioBitRate - 1;
  return isSmallerThanStream ? null : bitRate;
}

/** Fills `metadata` from an audio or video file. */
export async function readMediaMetadata(rangeReader, metadata, { name }) {
  const signature = decodeLatin1(
    await rangeReader.readBytes(0, SIGNATURE_BYTES),
  );
  const isTruncated = await tryParse(() =>
    detectTruncation(rangeReader, signature),
  );
  const readContainer = selectReader(signature);
  await tryParse(() =>
    readContainer(rangeReader, metadata, { name, isTruncated }),
  );
  if (!isTruncated) {
    fillBlanks(metadata, {
      totalBitRate: computeTotalBitRate(rangeReader.sizeBytes, metadata),
    });
  }
}
