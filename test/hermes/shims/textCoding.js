// The phone's TextDecoder has UTF-8, UTF-16 and the single-byte encodings, and no
// East Asian one. This has the subset that the app uses, without streaming. Both
// classes delegate to the VM's URI functions, to stay near native speed.
const CHUNK_LENGTH = 8192;
const REPLACEMENT_CHARACTER = '\ufffd';
const WINDOWS_1252_0X80 = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';
const MACINTOSH_0X80 =
  'ÄÅÇÉÑÖÜáàâäãåçéèêëíìîïñóòôöõúùûü†°¢£§•¶ß®©™´¨≠ÆØ∞±≤≥¥µ∂∑∏π∫ªºΩæø' +
  '¿¡¬√ƒ≈∆«»…\xa0ÀÃÕŒœ–—“”‘’÷◊ÿŸ⁄€‹›ﬁﬂ‡·‚„‰ÂÊÁËÈÍÎÏÌÓÔ\uf8ffÒÚÛÙıˆ˜¯˘˙˚¸˝˛ˇ';
// A run of valid multi-byte sequences, or one maximal invalid subpart.
const UTF_8_TOKEN =
  /((?:[\xc2-\xdf][\x80-\xbf]|(?:\xe0[\xa0-\xbf]|[\xe1-\xec\xee\xef][\x80-\xbf]|\xed[\x80-\x9f])[\x80-\xbf]|(?:\xf0[\x90-\xbf]|[\xf1-\xf3][\x80-\xbf]|\xf4[\x80-\x8f])[\x80-\xbf]{2}){1,1000})|\xe0[\xa0-\xbf]|[\xe1-\xec\xee\xef][\x80-\xbf]|\xed[\x80-\x9f]|(?:\xf0[\x90-\xbf]|[\xf1-\xf3][\x80-\xbf]|\xf4[\x80-\x8f])[\x80-\xbf]?|[\x80-\xff]/g;
const SURROGATE_TOKEN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

function joinCodeUnits(units) {
  let text = '';
  for (let start = 0; start < units.length; start += CHUNK_LENGTH) {
    const chunk = units.subarray(start, start + CHUNK_LENGTH);
    text += String.fromCharCode.apply(null, chunk);
  }
  return text;
}

function replaceLoneSurrogates(text, getReplacement) {
  return text.replace(SURROGATE_TOKEN, token =>
    token.length === 2 ? token : getReplacement(),
  );
}

function decodeUtf8(bytes, getReplacement) {
  return joinCodeUnits(bytes).replace(UTF_8_TOKEN, (_token, validRun) =>
    validRun ? decodeURIComponent(escape(validRun)) : getReplacement(),
  );
}

function createUtf16Decoder(isLittleEndian) {
  return (bytes, getReplacement) => {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const units = new Uint16Array(bytes.length >> 1).map((_unit, index) =>
      view.getUint16(index * 2, isLittleEndian),
    );
    const text = replaceLoneSurrogates(joinCodeUnits(units), getReplacement);
    return bytes.length % 2 === 0 ? text : text + getReplacement();
  };
}

function createSingleByteDecoder(charactersFrom0x80) {
  return bytes =>
    joinCodeUnits(bytes).replace(
      /[\x80-\xff]/g,
      unit => charactersFrom0x80[unit.charCodeAt(0) - 0x80] ?? unit,
    );
}

const DECODERS = {
  'utf-8': decodeUtf8,
  'utf-16le': createUtf16Decoder(true),
  'utf-16be': createUtf16Decoder(false),
  'windows-1252': createSingleByteDecoder(WINDOWS_1252_0X80),
  macintosh: createSingleByteDecoder(MACINTOSH_0X80),
};
const ENCODING_ALIASES = {
  utf8: 'utf-8',
  'utf-16': 'utf-16le',
  ascii: 'windows-1252',
  'us-ascii': 'windows-1252',
  'iso-8859-1': 'windows-1252',
  latin1: 'windows-1252',
};

globalThis.TextDecoder = class TextDecoder {
  constructor(label = 'utf-8', { fatal = false, ignoreBOM = false } = {}) {
    const name = label.trim().toLowerCase();
    this.encoding = ENCODING_ALIASES[name] ?? name;
    this.fatal = fatal;
    this.ignoreBOM = ignoreBOM;
    if (!Object.hasOwn(DECODERS, this.encoding)) {
      throw new RangeError(`TextDecoder: unsupported label "${label}"`);
    }
  }

  decode(source = new ArrayBuffer(0)) {
    if (!ArrayBuffer.isView(source) && !(source instanceof ArrayBuffer)) {
      throw new TypeError('decode: source is not a buffer or a view');
    }
    const bytes = ArrayBuffer.isView(source)
      ? new Uint8Array(source.buffer, source.byteOffset, source.byteLength)
      : new Uint8Array(source);
    const text = DECODERS[this.encoding](bytes, () => {
      if (this.fatal) {
        throw new TypeError(`decode: source is not valid ${this.encoding}`);
      }
      return REPLACEMENT_CHARACTER;
    });
    return !this.ignoreBOM && text[0] === '\ufeff' ? text.slice(1) : text;
  }
};

globalThis.TextEncoder = class TextEncoder {
  encoding = 'utf-8';

  encode(text = '') {
    const byteString = text.replace(/[\u0080-\uffff]+/g, run =>
      unescape(
        encodeURIComponent(
          replaceLoneSurrogates(run, () => REPLACEMENT_CHARACTER),
        ),
      ),
    );
    const { length } = byteString;
    const bytes = new Uint8Array(length);
    for (let index = 0; index < length; index++) {
      bytes[index] = byteString.charCodeAt(index);
    }
    return bytes;
  }
};
