import { decodeLatin1 } from '../bytes';
import { fillBlanks, tryParse } from '../values';
import { parseMedia } from './parseMedia';
import { readMatroska } from './readMatroska';
import { readMp4 } from './readMp4';
import { getStreamValues, getTagValues } from './resultValues';

const MP4_PATTERN = /^[^]{4}(ftyp|moov|mdat|wide|free|skip|pnot)/;
const MATROSKA_SIGNATURE = '\x1aE\xdf\xa3';

async function readOtherContainer(rangeReader, metadata, name) {
  const result = await parseMedia(rangeReader, name);
  fillBlanks(metadata, getStreamValues(result));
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
