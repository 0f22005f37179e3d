// An interrupted copy keeps the duration in its header, so a bit rate that is
// computed from its size would be too low.
import { createDataView, decodeLatin1, getUint64 } from '../bytes';
import { findDescendantBox, getRootBox, MP4_PATTERN } from './boxes';
import { ElementId, findElement, MATROSKA_PATTERN } from './ebml';

const CHUNK_HEADER_BYTES = 8;
const ASF_GUID_BYTES = 16;
const FLAC_STREAM_INFO_OFFSET = 8;
const FLAC_STREAM_INFO_BYTES = 18;
// Room for an ID3v1 or APE tag after the last frame.
const FLAC_TRAILER_BYTES = 4096;
// The sync code of a frame with a fixed block size.
const FLAC_SYNC_PATTERN = /\xff\xf8/g;
const FLAC_FRAME_NUMBER_OFFSET = 4;

const readView = async (reader, offset, length) =>
  createDataView(await reader.readBytes(offset, length));

async function isMp4Truncated(reader) {
  const dataBox = await findDescendantBox(reader, getRootBox(reader), ['mdat']);
  return dataBox === undefined || dataBox.isTruncated;
}

async function isMatroskaTruncated(reader) {
  const file = { contentStart: 0, end: reader.sizeBytes };
  return (await findElement(reader, file, ElementId.SEGMENT)).isTruncated;
}

/** An AVI has one RIFF chunk for about every gigabyte. */
async function isAviTruncated(reader) {
  let offset = 0;
  while (decodeLatin1(await reader.readBytes(offset, 4)) === 'RIFF') {
    const header = await readView(reader, offset, CHUNK_HEADER_BYTES);
    offset += CHUNK_HEADER_BYTES + header.getUint32(4, true);
  }
  return offset > reader.sizeBytes;
}

async function isAiffTruncated(reader) {
  const header = await readView(reader, 0, CHUNK_HEADER_BYTES);
  // Some writers count the chunk's header too.
  return header.getUint32(4) > reader.sizeBytes;
}

/** The data object follows the header object. */
async function isAsfTruncated(reader) {
  const readObjectSize = async offset =>
    getUint64(await readView(reader, offset + ASF_GUID_BYTES, 8), 0, true);
  const headerBytes = await readObjectSize(0);
  return headerBytes + (await readObjectSize(headerBytes)) > reader.sizeBytes;
}

/** A FLAC frame number is coded like a UTF-8 character. */
function parseFrameNumber(bytes, offset) {
  const leadingOneCount = Math.clz32(~bytes[offset] << 24);
  return bytes
    .subarray(offset + 1, offset + leadingOneCount)
    .reduce(
      (number, byte) => number * 64 + (byte & 0x3f),
      bytes[offset] & (0x7f >> leadingOneCount),
    );
}

/** FLAC states no size, but a complete file ends with the frame that its sample count implies. */
async function isFlacTruncated(reader) {
  const info = await readView(
    reader,
    FLAC_STREAM_INFO_OFFSET,
    FLAC_STREAM_INFO_BYTES,
  );
  const blockSize = info.getUint16(0);
  const maxFrameBytes = info.getUint32(6) & 0xffffff;
  const sampleCount = (info.getUint8(13) & 0xf) * 2 ** 32 + info.getUint32(14);
  const hasFixedBlockSize = blockSize === info.getUint16(2);
  if (!hasFixedBlockSize || maxFrameBytes === 0 || sampleCount === 0) {
    return false;
  }
  const lastFrameNumber = Math.ceil(sampleCount / blockSize) - 1;
  const length = Math.min(maxFrameBytes + FLAC_TRAILER_BYTES, reader.sizeBytes);
  const tail = await reader.readBytes(reader.sizeBytes - length, length);
  return !Array.from(decodeLatin1(tail).matchAll(FLAC_SYNC_PATTERN)).some(
    ({ index }) =>
      parseFrameNumber(tail, index + FLAC_FRAME_NUMBER_OFFSET) ===
      lastFrameNumber,
  );
}

// CAF and Ogg are absent, since their duration is that of the data present.
const TRUNCATION_CHECKS = [
  [MATROSKA_PATTERN, isMatroskaTruncated],
  [MP4_PATTERN, isMp4Truncated],
  [/^RIFF[^]{4}AVI /, isAviTruncated],
  [/^FORM/, isAiffTruncated],
  [/^0&\xb2u/, isAsfTruncated],
  [/^fLaC/, isFlacTruncated],
];

/** Resolves to whether the container that starts with `signature` states more data than the file has. */
export async function detectTruncation(reader, signature) {
  const [, isTruncated] =
    TRUNCATION_CHECKS.find(([pattern]) => pattern.test(signature)) ?? [];
  return isTruncated !== undefined && isTruncated(reader);
}
