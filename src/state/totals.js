import { hasThumbnail } from '../catalogue/thumbnails';

/** Returns the size that counts towards `totalSizeBytes`, after edits. */
export function getCountedSize(entry, entryEdits) {
  const editedSize = entryEdits?.sizeBytes;
  return (editedSize === undefined ? entry.sizeBytes : editedSize) ?? 0;
}

function createCoverEntry(entry) {
  const { key, uri, kind, sizeBytes, modifiedAt, readStatus } = entry;
  return { key, uri, kind, sizeBytes, modifiedAt, readStatus };
}

/** Returns the fields of the catalogue record that derive from its content. */
export function computeTotals({ entries, edits, removedKeys }) {
  const kindCounts = {};
  let removedCount = 0;
  let totalSizeBytes = 0;
  let warningCount = 0;
  let hashConflictCount = 0;
  let isLocationRedacted = false;
  let firstImage = null;

  entries.forEach(entry => {
    if (removedKeys.has(entry.key)) {
      removedCount += 1;
      return;
    }
    kindCounts[entry.kind] = (kindCounts[entry.kind] ?? 0) + 1;
    totalSizeBytes += getCountedSize(entry, edits.get(entry.key));
    warningCount += entry.errorCode === null ? 0 : 1;
    hashConflictCount += entry.conflictingHashes === null ? 0 : 1;
    isLocationRedacted ||= entry.isLocationRedacted;
    if (
      entry.kind === 'image' &&
      (firstImage === null || entry.relativePath < firstImage.relativePath) &&
      hasThumbnail(entry)
    ) {
      firstImage = entry;
    }
  });

  return {
    rowCount: entries.length - removedCount,
    removedCount,
    totalSizeBytes,
    kindCounts,
    warningCount,
    hashConflictCount,
    isLocationRedacted,
    coverEntry: firstImage && createCoverEntry(firstImage),
  };
}
