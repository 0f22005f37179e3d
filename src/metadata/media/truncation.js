// An interrupted copy keeps the duration in its header, so a bit rate that is
// computed from its size would be too low.
import {
  createDataView,
  decodeLatin1,
  getUint64,
  parseUnsigned,
} from '../bytes';
import { findDescendantBox, getRootBox, MP4_PATTERN } from './boxes';
import { ElementId, findElement, MATROSKA_PATTERN } from './ebml';

const CHUNK_HEADER_BYTES = 8;
const ASF_GUID_BYTES = 16;
const FLAC_SIGNATURE_BYTES = 4;
const FLAC_BLOCK_HEADER_BYTES = 4;
const FLAC_LAST_BLOCK_FLAG = 0x80;
const FLAC_SEEK_TABLE_TYPE = 3;
const FLAC_SEEK_POINT_BYTES = 18;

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

/** FLAC states no size, but its seek table has the offsets of frames. */
async function isFlacTruncated(reader) {
  let offset = FLAC_SIGNATURE_BYTES;
  let lastFrameOffset = 0;
  let isLastBlock = false;
  while (!isLastBlock && offset < reader.sizeBytes) {
    const header = await reader.readBytes(offset, FLAC_BLOCK_HEADER_BYTES);
    const length = parseUnsigned(header.subarray(1));
    offset += FLAC_BLOCK_HEADER_BYTES;
    if (header[0] % FLAC_LAST_BLOCK_FLAG === FLAC_SEEK_TABLE_TYPE) {
      lastFrameOffset = getLastFrameOffset(
        await readView(reader, offset, length),
      );
    }
    offset += length;
    isLastBlock = header[0] >= FLAC_LAST_BLOCK_FLAG;
  }
  return offset + lastFrameOffset >= reader.sizeBytes;
}

/** A seek point is a sample number, with every bit set in a placeholder, and a frame offset. */
function getLastFrameOffset(seekTable) {
  let frameOffset = 0;
  for (
    let offset = 0;
    offset + FLAC_SEEK_POINT_BYTES <= seekTable.byteLength;
    offset += FLAC_SEEK_POINT_BYTES
  ) {
    if (seekTable.getUint32(offset) !== 0xffffffff) {
      frameOffset = getUint64(seekTable, offset + 8, false);
    }
  }
  return frameOffset;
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
