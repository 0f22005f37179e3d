// The compact form of a run of entries: positional rows over one table of
// repeated strings. The layout is part of the stored format; see docs/storage.md.
import { getColumn } from '../catalogue/columns';

const Flag = {
  DIRECTORY: 1,
  SYMBOLIC_LINK: 2,
  PENDING: 4,
  UNREADABLE: 8,
  HASH_CHECK_PENDING: 16,
  LOCATION_REDACTED: 32,
  KEY_IS_URI: 64,
};
const SAME_AS_NAME = 0;
const ENCODED_SLASH = '%2F';

function encodeFlags(entry) {
  return (
    (entry.isDirectory ? Flag.DIRECTORY : 0) |
    (entry.isSymbolicLink ? Flag.SYMBOLIC_LINK : 0) |
    (entry.readStatus === 'pending' ? Flag.PENDING : 0) |
    (entry.readStatus === 'unreadable' ? Flag.UNREADABLE : 0) |
    (entry.isHashCheckPending ? Flag.HASH_CHECK_PENDING : 0) |
    (entry.isLocationRedacted ? Flag.LOCATION_REDACTED : 0) |
    (entry.key === entry.uri ? Flag.KEY_IS_URI : 0)
  );
}

function decodeReadStatus(flags) {
  if (flags & Flag.PENDING) {
    return 'pending';
  }
  return flags & Flag.UNREADABLE ? 'unreadable' : 'read';
}

/** Android's document URIs percent-encode the separators of the path. */
function getUriPrefixLength(uri) {
  const slashEnd = uri.lastIndexOf('/') + 1;
  const encodedIndex = uri.lastIndexOf(ENCODED_SLASH);
  return encodedIndex < slashEnd
    ? slashEnd
    : encodedIndex + ENCODED_SLASH.length;
}

/** Returns `{ strings, rows }`, ready for `JSON.stringify`. */
export function encodeBlock(entries) {
  const indexesByString = new Map();
  function internString(text) {
    let index = indexesByString.get(text);
    if (index === undefined) {
      index = indexesByString.size;
      indexesByString.set(text, index);
    }
    return index;
  }

  const rows = entries.map(entry => {
    const { key, uri, name, relativePath, metadata } = entry;
    const uriPrefixLength = getUriPrefixLength(uri);
    const uriSuffix = uri.slice(uriPrefixLength);
    const row = [
      encodeFlags(entry),
      internString(entry.kind),
      internString(relativePath.slice(0, relativePath.length - name.length)),
      name,
      internString(uri.slice(0, uriPrefixLength)),
      uriSuffix === name ? SAME_AS_NAME : uriSuffix,
      internString(Object.keys(metadata).join()),
      Object.values(metadata),
      entry.modifiedAt,
      entry.sizeBytes,
      entry.createdAt,
      entry.md5,
      entry.sha256,
      entry.errorCode,
      entry.conflictingHashes,
      key === relativePath || key === uri ? null : key,
    ];
    let length = row.length;
    while (row[length - 1] === null) {
      length -= 1;
    }
    row.length = length;
    return row;
  });
  return { strings: [...indexesByString.keys()], rows };
}

/** Returns the columns' own key strings, which Hermes need not hash again to use as property names. */
function decodeColumnKeys(text) {
  return text.split(',').map(key => getColumn(key)?.key ?? key);
}

function decodeMetadata(columnKeys, values) {
  const metadata = {};
  for (let index = 0; index < values.length; index++) {
    metadata[columnKeys[index]] = values[index];
  }
  return metadata;
}

// Rows are read by index because array destructuring runs the iterator protocol,
// which triples the time to open a list on Hermes.
export function decodeBlock({ strings, rows }) {
  const columnKeysByIndex = [];
  return rows.map(row => {
    const flags = row[0];
    const name = row[3];
    if (typeof name !== 'string') {
      throw new TypeError(`row ${JSON.stringify(row)} has no name`);
    }
    const relativePath = strings[row[2]].concat(name);
    const uri = strings[row[4]].concat(row[5] === SAME_AS_NAME ? name : row[5]);
    columnKeysByIndex[row[6]] ??= decodeColumnKeys(strings[row[6]]);
    return {
      key: row[15] ?? (flags & Flag.KEY_IS_URI ? uri : relativePath),
      uri,
      name,
      relativePath,
      isDirectory: (flags & Flag.DIRECTORY) !== 0,
      isSymbolicLink: (flags & Flag.SYMBOLIC_LINK) !== 0,
      kind: strings[row[1]],
      sizeBytes: row[9] ?? null,
      modifiedAt: row[8] ?? null,
      createdAt: row[10] ?? null,
      metadata: decodeMetadata(columnKeysByIndex[row[6]], row[7]),
      md5: row[11] ?? null,
      sha256: row[12] ?? null,
      readStatus: decodeReadStatus(flags),
      errorCode: row[13] ?? null,
      conflictingHashes: row[14] ?? null,
      isHashCheckPending: (flags & Flag.HASH_CHECK_PENDING) !== 0,
      isLocationRedacted: (flags & Flag.LOCATION_REDACTED) !== 0,
    };
  });
}
