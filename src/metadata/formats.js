import { getFileKind } from '../catalogue/kinds';
import { createDataView, decodeLatin1 } from './bytes';

/** The number of leading bytes that `detectFormat` needs. */
export const SIGNATURE_BYTES = 1024;

/* eslint-disable no-control-regex -- the patterns match binary signatures */
const SIGNATURES = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n\x1a\n/],
  ['gif', /^GIF8[79]a/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['bmp', /^BM[^]{12}[\x0c\x10\x28\x34\x38\x40\x6c\x7c]\0\0\0/],
  // TIFF, BigTIFF (+), and the variants of Olympus (RO, RS, OR) and Panasonic (U).
  ['tiff', /^(II([*+U]\0|R[OS])|MM(\0[*+]|OR))/],
  ['psd', /^8BPS\0[\x01\x02]/],
  ['raf', /^FUJIFILMCCD-RAW/],
  ['cr3', /^[^]{4}ftypcrx /],
  // By the first entry's name, which spares other archives a read of their directory.
  [
    'office',
    /^PK\x03\x04[^]{26}(mimetype|\[Content_Types|_rels|docProps|word\/|xl\/|ppt\/)/,
  ],
  ['media', /^(ID3|fLaC|OggS|\x1aE\xdf\xa3|(RIFF|RF64)[^]{4}(WAVE|AVI ))/],
  ['media', /^(FORM[^]{4}AIF[FC]|[^]{4}ftyp|\0[^]{3}(moov|mdat|wide|free))/],
  // ASF, the container of WMA and WMV.
  ['media', /^0&\xb2u\x8ef\xcf\x11/],
  // An MPEG audio or ADTS frame. 0xfffe is left out: it starts UTF-16 text.
  ['media', /^\xff[\xe2\xe3\xf0-\xf5\xf8-\xfd]/],
  ['pdf', /^\s*%PDF-/],
];
/* eslint-enable no-control-regex */

const HEIF_BRAND_PATTERN = /^(mif[12]|msf1|hei[cxms]|hev[cx]|avi[fs])$/;

function listBrands(bytes, text) {
  if (!text.startsWith('ftyp', 4)) {
    return [];
  }
  return (
    text.slice(8, createDataView(bytes).getUint32(0)).match(/[^]{4}/g) ?? []
  );
}

/**
 * Returns the format of a file from its leading bytes, or null if no reader
 * handles it. `name` matters only when no signature matches, as in an MP3 or
 * PDF that starts with junk.
 */
export function detectFormat(bytes, name) {
  const text = decodeLatin1(bytes);
  if (listBrands(bytes, text).some(brand => HEIF_BRAND_PATTERN.test(brand))) {
    return 'heif';
  }
  const signature = SIGNATURES.find(([, pattern]) => pattern.test(text));
  if (signature) {
    return signature[0];
  }
  const kind = getFileKind(name, null);
  if (kind === 'audio' || kind === 'video') {
    return 'media';
  }
  if (kind === 'image') {
    return 'otherImage';
  }
  if (kind === 'document' && text.startsWith('PK')) {
    return 'office';
  }
  return kind === 'pdf' && text.includes('%PDF-') ? 'pdf' : null;
}
