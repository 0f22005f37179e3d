// Reads the tags that QuickTime and 3GPP store directly in the `udta` box.
// music-metadata reads only the iTunes-style list beside them.
import { createDataView, decodeUtf16, decodeUtf8 } from '../bytes';
import { MAX_TEXT_LENGTH } from '../limits';
import { fillBlanks, tryParse } from '../values';
import { listBoxes } from './boxes';
import { parseCoordinates } from './captureValues';

const COLUMN_KEYS_BY_QUICKTIME_TYPE = new Map([
  ['©nam', 'title'],
  ['©ART', 'authors'],
  ['©aut', 'authors'],
  ['©alb', 'album'],
  ['©gen', 'genre'],
  ['©cmt', 'comments'],
  ['©des', 'imageDescription'],
  ['©key', 'tags'],
  ['©cpy', 'copyright'],
  ['©mak', 'cameraMake'],
  ['©mod', 'cameraModel'],
]);
const COLUMN_KEYS_BY_3GPP_TYPE = new Map([
  ['titl', 'title'],
  ['perf', 'authors'],
  ['auth', 'authors'],
  ['albm', 'album'],
  ['gnre', 'genre'],
  ['dscp', 'comments'],
  ['cprt', 'copyright'],
]);
// Smaller language codes are Macintosh codes, and their text is not Unicode.
const MIN_ISO_LANGUAGE_CODE = 0x400;

function decodeUnicode(bytes) {
  const isUtf16 = bytes[0] === 0xfe && bytes[1] === 0xff;
  return isUtf16 ? decodeUtf16(bytes, false) : decodeUtf8(bytes);
}

/** The layout is a 16-bit length, a 16-bit language code and the text. */
function parseQuickTimeText(bytes) {
  const view = createDataView(bytes);
  const textBytes = bytes.subarray(4, 4 + view.getUint16(0));
  return view.getUint16(2) < MIN_ISO_LANGUAGE_CODE
    ? new TextDecoder('macintosh').decode(textBytes)
    : decodeUnicode(textBytes);
}

/** The layout is a version and flags, a 16-bit language code and NUL-terminated text. */
function parse3gppText(bytes) {
  return decodeUnicode(bytes.subarray(6)).split('\0')[0];
}

async function readBoxValues(rangeReader, box, isVideo) {
  const { type, contentStart, end } = box;
  const length = Math.min(end - contentStart, MAX_TEXT_LENGTH);
  const readContent = () => rangeReader.readBytes(contentStart, length);
  if (COLUMN_KEYS_BY_QUICKTIME_TYPE.has(type)) {
    const text = parseQuickTimeText(await readContent());
    return { [COLUMN_KEYS_BY_QUICKTIME_TYPE.get(type)]: text };
  }
  if (COLUMN_KEYS_BY_3GPP_TYPE.has(type)) {
    const text = parse3gppText(await readContent());
    return { [COLUMN_KEYS_BY_3GPP_TYPE.get(type)]: text };
  }
  switch (type) {
    case '©swr':
    case '©too': {
      const text = parseQuickTimeText(await readContent());
      return isVideo ? { creatorApplication: text } : { audioEncoder: text };
    }
    case '©day': {
      const date = parseQuickTimeText(await readContent());
      return { releaseYear: Number(/^\d{4}/.exec(date)) };
    }
    case 'yrrc':
      return { releaseYear: createDataView(await readContent()).getUint16(4) };
    case '©xyz':
      return parseCoordinates(parseQuickTimeText(await readContent()));
    default:
      return {};
  }
}

export async function readUserData(rangeReader, userDataBox, metadata) {
  const isVideo = metadata.pixelWidth !== undefined;
  for (const box of await listBoxes(rangeReader, userDataBox)) {
    if (!box.isTruncated) {
      await tryParse(async () =>
        fillBlanks(metadata, await readBoxValues(rangeReader, box, isVideo)),
      );
    }
  }
}
