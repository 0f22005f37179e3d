import { InputError } from './inputErrors';
import { parseDate } from './parseDate';
import { parseCoordinate, parseDuration, parseQuantity } from './parseNumber';

/** No number or date is this long, and the limit bounds the work of the patterns. */
const MAX_INPUT_LENGTH = 100;

const INVALID_CODES = {
  int: InputError.INVALID_INTEGER,
  float: InputError.INVALID_NUMBER,
  bytes: InputError.INVALID_SIZE,
  date: InputError.INVALID_DATE,
  duration: InputError.INVALID_DURATION,
};

// prettier-ignore
const SIZE_FACTORS = {
  b: 1, byte: 1, bytes: 1,
  k: 1e3, kb: 1e3, kib: 2 ** 10,
  m: 1e6, mb: 1e6, mib: 2 ** 20,
  g: 1e9, gb: 1e9, gib: 2 ** 30,
  t: 1e12, tb: 1e12, tib: 2 ** 40,
  pb: 1e15,
};
const BIT_RATE = {
  unitFactors: { kbps: 1, 'kb/s': 1, 'kbit/s': 1, mbps: 1e3, 'mb/s': 1e3 },
};
const PIXELS = { unitFactors: { px: 1, pixels: 1 } };
const RESOLUTION = { unitFactors: { dpi: 1, ppi: 1 } };

/**
 * What a numeric column accepts besides a bare number: `unitFactors`, an
 * `ignoredPattern`, or `hemispheres`. Values run from `min` (0) to `max`.
 */
const NUMBER_RULES = {
  sizeBytes: { unitFactors: SIZE_FACTORS },
  pageCount: { unitFactors: { page: 1, pages: 1 } },
  trackNumber: { ignoredPattern: / ?(\/|of) ?\d+$/ },
  releaseYear: { max: 9999 },
  audioBitRate: BIT_RATE,
  videoBitRate: BIT_RATE,
  totalBitRate: BIT_RATE,
  audioSampleRate: { unitFactors: { hz: 1, khz: 1e3 } },
  pixelWidth: PIXELS,
  pixelHeight: PIXELS,
  heightDpi: RESOLUTION,
  widthDpi: RESOLUTION,
  isoSpeed: { ignoredPattern: /^iso ?/ },
  fNumber: { ignoredPattern: /^[fƒ]\/? ?/ },
  focalLength: { unitFactors: { mm: 1 } },
  latitude: { hemispheres: 'ns', min: -90, max: 90 },
  longitude: { hemispheres: 'ew', min: -180, max: 180 },
};

/** The zeros of the Arabic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];

// prettier-ignore
const ASCII_EQUIVALENTS = {
  '\u2212': '-', '\u2013': '-', '\u2011': '-',
  '\u2018': "'", '\u2019': "'", '\u2032': "'",
  '\u201c': '"', '\u201d': '"', '\u2033': '"',
  '\u066b': '.', '\u066c': "'",
  '\uff0c': ',', '\uff0d': '-', '\uff0e': '.', '\uff0f': '/', '\uff1a': ':',
  // Zero-width and direction marks, which pasted text carries unseen.
  '\u200b': '', '\u200e': '', '\u200f': '', '\u061c': '',
  '\u202a': '', '\u202b': '', '\u202c': '',
};

function toAsciiCharacter(character) {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    first => codePoint >= first && codePoint <= first + 9,
  );
  return zero === undefined
    ? (ASCII_EQUIVALENTS[character] ?? character)
    : String(codePoint - zero);
}

/** Returns `text` in lower case, with ASCII digits and punctuation and single spaces. */
function normalizeInput(text) {
  return text
    .replace(/[\u0080-\uffff]/g, toAsciiCharacter)
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function readNumber(text, column, region) {
  const { hemispheres, ignoredPattern, unitFactors } =
    NUMBER_RULES[column.key] ?? {};
  if (column.format === 'duration') {
    return parseDuration(text, region);
  }
  if (hemispheres) {
    return parseCoordinate(text, hemispheres);
  }
  return parseQuantity(
    ignoredPattern ? text.replace(ignoredPattern, '') : text,
    {
      region,
      unitFactors,
      isInteger: column.type !== 'float',
      invalidCode: INVALID_CODES[column.type],
    },
  );
}

function getDecimalCount(column) {
  if (column.format === 'duration') {
    return 3;
  }
  return column.type === 'float' ? 6 : 0;
}

function parseNumber(text, column, region) {
  const result = readNumber(text, column, {
    decimalSeparator: normalizeInput(region.decimalSeparator),
    groupingSeparator: normalizeInput(region.groupingSeparator),
  });
  if (result.errorCode) {
    return result;
  }
  const { min = 0, max = Number.MAX_SAFE_INTEGER } =
    NUMBER_RULES[column.key] ?? {};
  if (result.value < min || result.value > max) {
    return { errorCode: InputError.OUT_OF_RANGE };
  }
  // Adding 0 turns -0 into 0.
  return { value: Number(result.value.toFixed(getDecimalCount(column))) + 0 };
}

/**
 * Parses what the user typed for `column`. Returns `{ value }`, with null for a
 * blank, or `{ errorCode }` from InputError. Text is kept exactly as typed.
 */
export function parseCellInput(text, column, { dateFormat, region }) {
  if (text.trim() === '') {
    return { value: null };
  }
  if (column.type === 'text') {
    return { value: text };
  }
  const input = normalizeInput(text);
  if (input === '') {
    return { value: null };
  }
  if (input.length > MAX_INPUT_LENGTH) {
    const errorCode =
      INVALID_CODES[column.format] ?? INVALID_CODES[column.type];
    return { errorCode };
  }
  return column.type === 'date'
    ? parseDate(input, {
        dateFormat,
        isWallClock: column.format === 'wallClock',
      })
    : parseNumber(input, column, region);
}
