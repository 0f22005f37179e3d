import { indexByKey } from '../catalogue/entry';
import { createError, ErrorCode } from '../runtime/errors';
import { filterInSteps, runStepsInTimeSlices } from '../runtime/steps';

/** Returns the Content fields that derive from `entries`. */
export function* createEntryFields(entries, knownEntriesByKey) {
  const entriesByKey = knownEntriesByKey ?? (yield* indexByKey(entries));
  const conflictingEntries = yield* filterInSteps(
    entries,
    entry => entry.conflictingHashes !== null,
  );
  const hashConflicts = new Map(
    conflictingEntries.map(entry => [entry.key, entry.conflictingHashes]),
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
    ...(await runStepsInTimeSlices(
      createEntryFields(Array.from(entriesByKey.values()), entriesByKey),
    )),
    edits: storage.readEdits(),
    removedKeys: storage.readRemovedKeys(),
  };
}
