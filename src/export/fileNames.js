import { replaceUnprintable, truncateText } from './unicodeText';

const DEFAULT_BASE_NAME = 'List';
// File systems allow 255 bytes. The rest is for the suffix, the extension and the
// counter that a save dialog adds.
const MAX_BASE_NAME_BYTES = 220;
const RESERVED_CHARACTER_PATTERN = /[<>:"/\\|?*]/g;
const EDGE_PATTERN = /^[\s.]+|[\s.]+$/g;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateToBytes(text, maxBytes) {
  const encoder = new TextEncoder();
  let truncatedText = text;
  while (encoder.encode(truncatedText).length > maxBytes) {
    truncatedText = truncateText(truncatedText, truncatedText.length - 1);
  }
  return truncatedText;
}

/** Returns a file name that is valid on Android, iOS, macOS and Windows. */
export function createFileName(name, extension, suffix = '') {
  const baseName = truncateToBytes(
    replaceUnprintable(name),
    MAX_BASE_NAME_BYTES,
  )
    .replace(RESERVED_CHARACTER_PATTERN, '_')
    .replace(EDGE_PATTERN, '')
    .replace(WINDOWS_DEVICE_PATTERN, '$1_');
  return `${baseName || DEFAULT_BASE_NAME}${suffix}.${extension}`;
}

export function getExportFileName({ name, status, partialReason }, format) {
  // A partial list that loses its source has the status 'error' and keeps its reason.
  const isPartial = status === 'partial' || Boolean(partialReason);
  return createFileName(name, format, isPartial ? ' (partial)' : '');
}
