import { getCellValue } from '../catalogue/cellValues';

const HASH_NOT_COMPUTED = '—';

function isHashable(entry) {
  return (
    !entry.isDirectory &&
    !entry.isSymbolicLink &&
    entry.readStatus !== 'unreadable'
  );
}

export function countMissingHashes(entries) {
  return entries.filter(entry => entry.sha256 === null && isHashable(entry))
    .length;
}

/** The text of a cell on screen. */
export function getCellText(entry, entryEdits, column, formatter) {
  const value = getCellValue(entry, entryEdits, column.key);
  if (value === null && column.group === 'hash' && isHashable(entry)) {
    return HASH_NOT_COMPUTED;
  }
  return formatter.formatCell(value, column);
}

export function getEntryName(entry, entryEdits) {
  return getCellValue(entry, entryEdits, 'name') ?? '';
}
