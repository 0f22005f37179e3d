import { CELL_READERS } from './cellValues';
import { getColumn } from './columns';
import { foldText } from './foldText';
import { getEntryValues } from './queryCache';

// A sort key is a number or a string that `<` orders, or null for a blank cell.

/** Sorts before every character of a name. */
const SEGMENT_SEPARATOR = '\0';
const NUMBER_PATTERN = /(\d+)/;
const LEADING_ZEROS_PATTERN = /^0+/;

/** Prefixes each number with its length, so that "2" precedes "10". */
export function createNaturalKey(text) {
  const parts = foldText(text).split(NUMBER_PATTERN);
  for (let index = 1; index < parts.length; index += 2) {
    const part = parts[index];
    const digits =
      part[0] === '0' ? part.replace(LEADING_ZEROS_PATTERN, '') : part;
    parts[index] = '0' + String.fromCharCode(digits.length) + digits;
  }
  return parts.join('');
}

/** The exact name keeps the contents of "Photos" and "photos" apart. */
export function createDirectoryKey(name) {
  return createNaturalKey(name) + SEGMENT_SEPARATOR + name + SEGMENT_SEPARATOR;
}

/** Puts each directory directly before its contents. */
function createPathKey(path, isDirectory) {
  const segments = path.split('/');
  const fileKey = isDirectory ? '' : createNaturalKey(segments.pop());
  return segments.map(createDirectoryKey).join('') + fileKey;
}

/** Returns the function that gives the sort key of `(entry, entryEdits)` in one column. */
export function createSortKeyReader(columnKey) {
  const readCell = CELL_READERS[columnKey];
  const { type, group } = getColumn(columnKey);
  // Numbers, times, ISO 8601 strings and hex digests are their own keys.
  if (type !== 'text' || group === 'hash') {
    return readCell;
  }
  const createKey =
    columnKey === 'relativePath' ? createPathKey : createNaturalKey;
  return (entry, entryEdits) => {
    const text = readCell(entry, entryEdits);
    return text === null ? null : createKey(text, entry.isDirectory);
  };
}

/** Returns the cached sort key of each entry in one column. */
export function getSortKeys(content, columnKey) {
  return getEntryValues(
    content,
    `sortKeys:${columnKey}`,
    createSortKeyReader(columnKey),
  );
}
