import {
  createDataView,
  decodeLatin1,
  decodeUntaggedText,
  decodeUtf8,
} from '../bytes';
import { inflateZlib } from '../inflate';
import {
  createMemoryReader,
  createSliceReader,
  readBlock,
} from '../subReaders';
import { tryParse } from '../values';
import { findLastChunk, MAX_SEARCHED_CHUNK_BYTES } from './lastChunk';

const SIGNATURE_BYTES = 8;
const CHUNK_HEADER_BYTES = 8;
const CRC_BYTES = 4;
const MAX_KEYWORD_BYTES = 80;
const METERS_PER_INCH = 0.0254;
const ColorTypeFlag = { COLOR: 2, ALPHA: 4 };
const PIXEL_CHUNK_TYPES = ['IDAT', 'fdAT'];

const COLUMN_KEYS_BY_KEYWORD = new Map([
  ['Title', 'title'],
  ['Author', 'authors'],
  ['Description', 'imageDescription'],
  ['Copyright', 'copyright'],
  ['Software', 'processingSoftware'],
  ['Comment', 'comments'],
]);
const XMP_KEYWORD = 'XML:com.adobe.xmp';
// ImageMagick and Exiv2 store whole blocks as hexadecimal text.
const BLOCK_NAMES_BY_KEYWORD = new Map([
  ['Raw profile type exif', 'exif'],
  ['Raw profile type APP1', 'exif'],
  ['Raw profile type xmp', 'xmp'],
  ['Raw profile type iptc', 'photoshop'],
  ['Raw profile type 8bim', 'photoshop'],
]);

/** The text is a line with a name, a line with a length, and lines of hexadecimal digits. */
function decodeRawProfile(bytes) {
  const digits = decodeLatin1(bytes)
    .replace(/^\n?.*\n.*\n/, '')
    .replace(/\s/g, '');
  const profile = new Uint8Array(digits.length >> 1);
  for (let index = 0; index < profile.length; index++) {
    profile[index] = parseInt(digits.slice(index * 2, index * 2 + 2), 16);
  }
  return profile;
}

function extractTextBytes(type, bytesAfterKeyword) {
  if (type === 'tEXt') {
    return bytesAfterKeyword;
  }
  if (type === 'zTXt') {
    return inflateZlib(bytesAfterKeyword.subarray(1));
  }
  const languageEnd = bytesAfterKeyword.indexOf(0, 2);
  const translatedKeywordEnd = bytesAfterKeyword.indexOf(0, languageEnd + 1);
  const textBytes = bytesAfterKeyword.subarray(translatedKeywordEnd + 1);
  return bytesAfterKeyword[0] === 1 ? inflateZlib(textBytes) : textBytes;
}

async function readKeyword(chunk) {
  const bytes = await chunk.readBytes(0, MAX_KEYWORD_BYTES);
  return decodeLatin1(bytes, 0, bytes.indexOf(0));
}

async function readTextChunk(chunk, image, type) {
  const keyword = await readKeyword(chunk);
  const readText = async () =>
    extractTextBytes(
      type,
      await readBlock(createSliceReader(chunk, keyword.length + 1)),
    );
  if (keyword === XMP_KEYWORD) {
    image.xmp ??= createMemoryReader(await readText());
  } else if (BLOCK_NAMES_BY_KEYWORD.has(keyword)) {
    image[BLOCK_NAMES_BY_KEYWORD.get(keyword)] ??= createMemoryReader(
      decodeRawProfile(await readText()),
    );
  } else if (COLUMN_KEYS_BY_KEYWORD.has(keyword)) {
    const decode = type === 'iTXt' ? decodeUtf8 : decodeUntaggedText;
    image.values[COLUMN_KEYS_BY_KEYWORD.get(keyword)] ??= decode(
      await readText(),
    );
  }
}

const CHUNK_READERS = {
  async IHDR(chunk, { values }) {
    const view = createDataView(await chunk.readBytes(0, 10));
    const colorType = view.getUint8(9);
    values.pixelWidth = view.getUint32(0);
    values.pixelHeight = view.getUint32(4);
    values.colorSpace = colorType & ColorTypeFlag.COLOR ? 'RGB' : 'Gray';
    values.hasAlpha = colorType & ColorTypeFlag.ALPHA ? 'Yes' : 'No';
  },
  tRNS(chunk, { values }) {
    values.hasAlpha = 'Yes';
  },
  async pHYs(chunk, { values }) {
    const view = createDataView(await chunk.readBytes(0, 9));
    const isPerMeter = view.getUint8(8) === 1;
    if (isPerMeter) {
      values.widthDpi = view.getUint32(0) * METERS_PER_INCH;
      values.heightDpi = view.getUint32(4) * METERS_PER_INCH;
    }
  },
  async iCCP(chunk, image) {
    const profileName = await readKeyword(chunk);
    const compressed = createSliceReader(chunk, profileName.length + 2);
    image.icc = createMemoryReader(inflateZlib(await readBlock(compressed)));
  },
  eXIf(chunk, image) {
    image.exif = chunk;
  },
  tEXt: readTextChunk,
  zTXt: readTextChunk,
  iTXt: readTextChunk,
};

async function readChunkHeader(reader, offset) {
  const bytes = await reader.readBytes(offset, CHUNK_HEADER_BYTES);
  const length = createDataView(bytes).getUint32(0);
  const end = offset + CHUNK_HEADER_BYTES + length + CRC_BYTES;
  return { type: decodeLatin1(bytes, 4), length, end };
}

function findLastPixelChunk(reader, minOffset, type) {
  return findLastChunk(reader, minOffset, type, async typeOffset => {
    const { end } = await readChunkHeader(reader, typeOffset - 4);
    return end <= reader.sizeBytes ? typeOffset - 4 : null;
  });
}

export async function readPng(reader, image) {
  const previousPixelChunkTypes = new Set();
  const searchedTypes = new Set();
  let offset = SIGNATURE_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= reader.sizeBytes) {
    const { type, length, end } = await readChunkHeader(reader, offset);
    if (type === 'IEND' || !/^[a-z]{4}$/i.test(type)) {
      return;
    }
    if (PIXEL_CHUNK_TYPES.includes(type)) {
      const isRun = previousPixelChunkTypes.has(type);
      previousPixelChunkTypes.add(type);
      if (
        isRun &&
        length < MAX_SEARCHED_CHUNK_BYTES &&
        !searchedTypes.has(type)
      ) {
        searchedTypes.add(type);
        offset = await findLastPixelChunk(reader, offset, type);
        continue;
      }
    } else if (type in CHUNK_READERS && end <= reader.sizeBytes) {
      const start = offset + CHUNK_HEADER_BYTES;
      const chunk = createSliceReader(reader, start, length);
      await tryParse(() => CHUNK_READERS[type](chunk, image, type));
    }
    offset = end;
  }
}
