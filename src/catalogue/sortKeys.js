import { getCellValue } from './cellValues';
import { foldText } from './foldText';

// A sort key is a number or a string that `<` orders, or null for a blank cell.

/** Sorts before every character of a name. */
const SEGMENT_SEPARATOR = '\0';

const prefixWithLength = (_, digits) =>
  '0' + String.fromCharCode(digits.length) + digits;

/** Shorter numbers sort first, so "2" precedes "10". */
function createNaturalKey(text) {
  return foldText(text).replace(/0*(\d+)/g, prefixWithLength);
}

/** Returns a function whose keys put each directory directly before its contents. */
function createPathKeyFactory() {
  const keysByDirectoryPath = new Map();

  function createFileKey(path) {
    const separatorIndex = path.lastIndexOf('/');
    const nameKey = createNaturalKey(path.slice(separatorIndex + 1));
    return separatorIndex === -1
      ? nameKey
      : getDirectoryKey(path.slice(0, separatorIndex)) + nameKey;
  }

  function getDirectoryKey(path) {
    let key = keysByDirectoryPath.get(path);
    if (key === undefined) {
      // The exact name keeps the contents of "Photos" and "photos" apart.
      const name = path.slice(path.lastIndexOf('/') + 1);
      key = [createFileKey(path), name, ''].join(SEGMENT_SEPARATOR);
      keysByDirectoryPath.set(path, key);
    }
    return key;
  }

  return (path, entry) =>
    entry.isDirectory ? getDirectoryKey(path) : createFileKey(path);
}

function createKeyFactory(column) {
  if (column.key === 'relativePath') {
    return createPathKeyFactory();
  }
  // Numbers, times, ISO 8601 strings and hex digests are their own keys.
  return column.type === 'text' && column.group !== 'hash'
    ? createNaturalKey
    : value => value;
}

/** Returns a function from `(entry, entryEdits)` to the row's sort key in `column`. */
export function createSortKeyReader(column) {
  const createKey = createKeyFactory(column);
  return (entry, entryEdits) => {
    const value = getCellValue(entry, entryEdits, column.key);
    return value === null ? null : createKey(value, entry);
  };
}
