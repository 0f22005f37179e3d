import { decodeLatin1 } from '../bytes';

// Where PDFDocEncoding differs from ISO 8859-1 (ISO 32000, annex D).
const CHARACTERS_FROM_0X18 = '˘ˇˆ˙˝˛˚˜';
const CHARACTERS_FROM_0X80 = '•†‡…—–ƒ⁄‹›−‰„“”‘’‚™ﬁﬂŁŒŠŸŽıłœšž\ufffd€';
const ENCODINGS_BY_BYTE_ORDER_MARK = [
  ['\xfe\xff', 'utf-16be'],
  ['\xff\xfe', 'utf-16le'],
  ['\xef\xbb\xbf', 'utf-8'],
];

/* eslint-disable no-control-regex -- both patterns match control codes */
const PDF_DOC_ENCODING_PATTERN = /[\x18-\x1f\x80-\xa0]/g;
const LANGUAGE_ESCAPE_PATTERN = /\x1b[^\x1b]{1,4}\x1b/g;
/* eslint-enable no-control-regex */

export function encodeByteString(byteString) {
  return new Uint8Array(byteString.length).map((_byte, index) =>
    byteString.charCodeAt(index),
  );
}

function decodePdfDocCharacter(character) {
  const code = character.charCodeAt(0);
  return code < 0x80
    ? CHARACTERS_FROM_0X18[code - 0x18]
    : CHARACTERS_FROM_0X80[code - 0x80];
}

/** Decodes a text string: Unicode after a byte order mark, otherwise PDFDocEncoding. */
export function decodeTextString(bytes) {
  const byteString = decodeLatin1(bytes);
  const [, encoding] =
    ENCODINGS_BY_BYTE_ORDER_MARK.find(([mark]) =>
      byteString.startsWith(mark),
    ) ?? [];
  return encoding === undefined
    ? byteString.replace(PDF_DOC_ENCODING_PATTERN, decodePdfDocCharacter)
    : new TextDecoder(encoding)
        .decode(bytes)
        .replace(LANGUAGE_ESCAPE_PATTERN, '');
}
