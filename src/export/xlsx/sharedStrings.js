import { truncateText } from '../unicodeText';

const MAX_TEXT_LENGTH = 32767;
const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

// Illegal in XML, and CR, which an XML parser reads as LF.
const ENCODED_RANGES = '\\0-\\x08\\x0b-\\x1f\\ud800-\\udfff\\ufffe\\uffff';
const SURROGATE_PAIR = '[\\ud800-\\udbff][\\udc00-\\udfff]';
// An underscore that would start an _xHHHH_ sequence, including one completed by
// the next encoded character. LibreOffice also decodes fewer than four digits.
const SEQUENCE_START = `_(?=x[0-9A-Fa-f]{1,4}[_${ENCODED_RANGES}])`;
const ESCAPE_PATTERN = new RegExp(
  `${SURROGATE_PAIR}|${SEQUENCE_START}|[&<>${ENCODED_RANGES}]`,
  'g',
);
// Excel drops whitespace at the edges, and line breaks, unless told to preserve it.
const SIGNIFICANT_SPACE_PATTERN = /^\s|\s$|[\t\n]/;

function escapeMatch(match) {
  const isSurrogatePair = match.length === 2;
  if (isSurrogatePair) {
    return match;
  }
  const hex = match.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return XML_ENTITIES[match] ?? `_x${hex}_`;
}

function formatStringItem(value) {
  const text =
    value.length > MAX_TEXT_LENGTH
      ? `${truncateText(value, MAX_TEXT_LENGTH - 1)}…`
      : value;
  const openTag = SIGNIFICANT_SPACE_PATTERN.test(text)
    ? '<t xml:space="preserve">'
    : '<t>';
  return `<si>${openTag}${text.replace(ESCAPE_PATTERN, escapeMatch)}</t></si>`;
}

/**
 * Returns `getStringIndex(text)`, which writes each distinct text to the shared
 * strings part once. `firstIndex` is the number of items already in the part.
 */
export function createStringIndexer(writeText, firstIndex) {
  const indexesByText = new Map();
  return text => {
    let index = indexesByText.get(text);
    if (index === undefined) {
      index = firstIndex + indexesByText.size;
      indexesByText.set(text, index);
      writeText(formatStringItem(text));
    }
    return index;
  };
}
