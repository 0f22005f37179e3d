import { createDataView, decodeLatin1 } from '../bytes';
import { createSliceReader } from '../subReaders';
import { findLastChunk, MAX_SEARCHED_CHUNK_BYTES } from './lastChunk';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const PAYLOAD_PEEK_BYTES = 10;
const ALPHA_FLAG = 0x10;
const BLOCK_NAMES_BY_CHUNK_TYPE = { EXIF: 'exif', 'XMP ': 'xmp', ICCP: 'icc' };

const getUint24 = (view, offset) =>
  view.getUint16(offset, true) + view.getUint8(offset + 2) * 0x10000;

/** Each returns [width, height, hasAlpha] from the start of a chunk's payload. */
const HEADER_PARSERS = {
  VP8X: view => [
    getUint24(view, 4) + 1,
    getUint24(view, 7) + 1,
    view.getUint8(0) & ALPHA_FLAG,
  ],
  'VP8 ': view => [
    view.getUint16(6, true) & 0x3fff,
    view.getUint16(8, true) & 0x3fff,
    false,
  ],
  VP8L(view) {
    const bits = view.getUint32(1, true);
    return [(bits & 0x3fff) + 1, ((bits >> 14) & 0x3fff) + 1, (bits >> 28) & 1];
  },
};

async function readChunkHeader(reader, offset) {
  const bytes = await reader.readBytes(offset, CHUNK_HEADER_BYTES);
  const length = createDataView(bytes).getUint32(4, true);
  const end = offset + CHUNK_HEADER_BYTES + length + (length % 2);
  return { type: decodeLatin1(bytes, 0, 4), length, end };
}

function findLastFrame(reader, minOffset) {
  return findLastChunk(reader, minOffset, 'ANMF', async typeOffset => {
    const { end } = await readChunkHeader(reader, typeOffset);
    return end <= reader.sizeBytes ? typeOffset : null;
  });
}

export async function readWebp(reader, image) {
  let hasSearchedFrames = false;
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= reader.sizeBytes) {
    const { type, length, end } = await readChunkHeader(reader, offset);
    const start = offset + CHUNK_HEADER_BYTES;
    if (!/^[\w ]{4}$/.test(type)) {
      return;
    }
    if (offset === RIFF_HEADER_BYTES && type in HEADER_PARSERS) {
      const payload = await reader.readBytes(start, PAYLOAD_PEEK_BYTES);
      const [pixelWidth, pixelHeight, hasAlpha] = HEADER_PARSERS[type](
        createDataView(payload),
      );
      image.values = {
        pixelWidth,
        pixelHeight,
        colorSpace: 'RGB',
        hasAlpha: hasAlpha ? 'Yes' : 'No',
      };
    } else if (type in BLOCK_NAMES_BY_CHUNK_TYPE) {
      const blockName = BLOCK_NAMES_BY_CHUNK_TYPE[type];
      image[blockName] ??= createSliceReader(reader, start, length);
    } else if (
      type === 'ANMF' &&
      length < MAX_SEARCHED_CHUNK_BYTES &&
      !hasSearchedFrames
    ) {
      hasSearchedFrames = true;
      offset = await findLastFrame(reader, offset);
      continue;
    }
    offset = end;
  }
}
