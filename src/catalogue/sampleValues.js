import { CELL_READERS } from './cellValues';
import { COLUMNS } from './columns';
import { isRemoved } from './entry';

const NON_METADATA_KEYS = COLUMNS.filter(
  column => column.source !== 'metadata',
).map(column => column.key);

/** Returns the keys of the columns that can have a value. Most catalogues fill few metadata columns. */
function findCandidateKeys({ entries, edits }) {
  const isKeyUsed = {};
  function markKeys(valuesByKey) {
    for (const columnKey in valuesByKey) {
      if (!isKeyUsed[columnKey]) {
        isKeyUsed[columnKey] = true;
      }
    }
  }
  entries.forEach(entry => markKeys(entry.metadata));
  edits.forEach(markKeys);
  return new Set([...NON_METADATA_KEYS, ...Object.keys(isKeyUsed)]);
}

/**
 * Returns each column's first non-blank value by column key. A column that is
 * blank in every entry is absent. Removed entries are skipped.
 */
export function findSampleValues(content) {
  const { entries, edits } = content;
  const editsByIndex =
    edits.size > 0 ? entries.map(entry => edits.get(entry.key)) : [];
  const samples = {};
  findCandidateKeys(content).forEach(columnKey => {
    const readCell = CELL_READERS[columnKey];
    for (let index = 0; index < entries.length; index++) {
      const value = readCell(entries[index], editsByIndex[index]);
      if (value !== null && !isRemoved(content, entries[index])) {
        samples[columnKey] = value;
        return;
      }
    }
  });
  return samples;
}
