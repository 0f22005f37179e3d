import { createError, ErrorCode } from '../runtime/errors';

/** Returns the Content fields that derive from a Map of key to entry. */
export function createEntryFields(entriesByKey) {
  const entries = [...entriesByKey.values()];
  const hashConflicts = new Map(
    entries
      .filter(entry => entry.conflictingHashes !== null)
      .map(entry => [entry.key, entry.conflictingHashes]),
  );
  return { entries, entriesByKey, hashConflicts };
}

export async function readContent(storage, catalogue) {
  const entriesByKey = await storage.readEntries();
  // MMKV discards a file that fails its checksum and then looks empty.
  const expectedCount = catalogue.rowCount + catalogue.removedCount;
  if (expectedCount > 0 && !storage.hasSnapshot()) {
    throw createError(
      ErrorCode.DATA_CORRUPT,
      `catalogue ${catalogue.id} has no stored entries, expected ${expectedCount}`,
    );
  }
  return {
    ...createEntryFields(entriesByKey),
    edits: storage.readEdits(),
    removedKeys: storage.readRemovedKeys(),
  };
}
