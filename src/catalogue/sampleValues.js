import { getCellValue } from './cellValues';
import { COLUMNS } from './columns';

const NON_METADATA_KEYS = COLUMNS.filter(
  column => column.source !== 'metadata',
).map(column => column.key);

/**
 * Returns each column's first non-blank value by column key. A column that is
 * blank in every row is absent. Removed rows are skipped.
 */
export function findSampleValues({ entries, edits, removedKeys }) {
  const samples = {};
  let pendingKeys = NON_METADATA_KEYS;

  function takeSample(entry, entryEdits, columnKey) {
    const value = getCellValue(entry, entryEdits, columnKey);
    if (value !== null) {
      samples[columnKey] = value;
      pendingKeys = pendingKeys.filter(key => key !== columnKey);
    }
  }

  // Most rows fill few metadata columns, so only the keys that they hold are tried.
  function takeSamplesOfKeys(entry, entryEdits, valuesByKey) {
    for (const columnKey in valuesByKey) {
      if (samples[columnKey] === undefined) {
        takeSample(entry, entryEdits, columnKey);
      }
    }
  }

  for (const entry of entries) {
    if (removedKeys.size === 0 || !removedKeys.has(entry.key)) {
      const entryEdits = edits.size > 0 ? edits.get(entry.key) : undefined;
      takeSamplesOfKeys(entry, entryEdits, entry.metadata);
      takeSamplesOfKeys(entry, entryEdits, entryEdits);
      pendingKeys.forEach(key => takeSample(entry, entryEdits, key));
    }
  }
  return samples;
}
