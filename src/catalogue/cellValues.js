import { COLUMNS } from './columns';
import { findKindByLabel, KIND_LABELS } from './kinds';

/** Returns a reader that combines two cells, or null when either is blank. */
function combineCells(firstKey, secondKey, combine) {
  return (entry, entryEdits) => {
    const first = getCellValue(entry, entryEdits, firstKey);
    if (first === null) {
      return null;
    }
    const second = getCellValue(entry, entryEdits, secondKey);
    return second === null ? null : combine(first, second);
  };
}

const DERIVED_VALUE_READERS = {
  kind: entry =>
    entry.readStatus === 'unreadable' && !entry.isDirectory
      ? null
      : KIND_LABELS[entry.kind],
  dimensions: combineCells(
    'pixelWidth',
    'pixelHeight',
    (width, height) => `${width} × ${height}`,
  ),
  totalPixels: combineCells(
    'pixelWidth',
    'pixelHeight',
    (width, height) => width * height,
  ),
  mapsUrl: combineCells(
    'latitude',
    'longitude',
    (latitude, longitude) =>
      `https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}`,
  ),
};

function createCellReader({ key, source }) {
  const deriveValue = DERIVED_VALUE_READERS[key];
  const isMetadata = source === 'metadata';
  return (entry, entryEdits) => {
    if (entryEdits !== undefined && entryEdits[key] !== undefined) {
      return entryEdits[key];
    }
    if (isMetadata) {
      return entry.metadata[key] ?? null;
    }
    return deriveValue ? deriveValue(entry, entryEdits) : entry[key];
  };
}

/** `getCellValue` for one column, by column key. A loop over all entries looks its readers up once. */
export const CELL_READERS = Object.fromEntries(
  COLUMNS.map(column => [column.key, createCellReader(column)]),
);

/** Returns `edits.get(entry.key)`. Hermes hashes the whole key even for an empty Map. */
export function getEntryEdits(edits, entry) {
  return edits.size > 0 ? edits.get(entry.key) : undefined;
}

/**
 * Returns the value that the table, filters, sort and exports use for a cell,
 * or null for a blank. `entryEdits` is `edits.get(entry.key)` and may be undefined.
 */
export function getCellValue(entry, entryEdits, columnKey) {
  return CELL_READERS[columnKey](entry, entryEdits);
}

/** Returns the kind that filters and the summary use. An edited Kind that names no kind makes a file 'other'. */
export function getEntryKind(entry, entryEdits) {
  const label = entryEdits?.kind;
  if (label === undefined) {
    return entry.kind;
  }
  return (
    findKindByLabel(label ?? '') ?? (entry.isDirectory ? 'directory' : 'other')
  );
}
