import { isRegularFile } from '../catalogue/entry';
import { filterInSteps, forEachInSteps } from '../runtime/steps';

function hasChanged(previousEntry, listedEntry) {
  return (
    previousEntry.sizeBytes !== listedEntry.sizeBytes ||
    previousEntry.modifiedAt !== listedEntry.modifiedAt ||
    previousEntry.isDirectory !== listedEntry.isDirectory ||
    previousEntry.isSymbolicLink !== listedEntry.isSymbolicLink
  );
}

/** Returns `previousEntry` itself if nothing differs, so that an unchanged catalogue is not saved again. */
function reuseEntry(previousEntry, listedEntry, shouldCheckHashes) {
  const isHashCheckPending =
    previousEntry.isHashCheckPending ||
    (shouldCheckHashes && previousEntry.sha256 !== null);
  const isCurrent =
    previousEntry.key === listedEntry.key &&
    previousEntry.uri === listedEntry.uri &&
    previousEntry.name === listedEntry.name &&
    previousEntry.kind === listedEntry.kind &&
    previousEntry.createdAt === listedEntry.createdAt &&
    previousEntry.errorCode === null &&
    previousEntry.isHashCheckPending === isHashCheckPending;
  if (isCurrent) {
    return previousEntry;
  }
  const { key, uri, name, relativePath, kind, createdAt } = listedEntry;
  return {
    ...previousEntry,
    key,
    uri,
    name,
    relativePath,
    kind,
    createdAt,
    errorCode: null,
    isHashCheckPending,
  };
}

/** `mergedCount` of the listed entries have a previous entry. The two common cases need no lookups. */
function* findNewEntries(previous, { entries, renamedKeys }, mergedCount) {
  if (mergedCount === 0) {
    return entries;
  }
  if (mergedCount === entries.length) {
    return [];
  }
  const renamedEntryKeys = new Set();
  renamedKeys.forEach((newKey, oldKey) => {
    if (previous.entriesByKey.has(oldKey)) {
      renamedEntryKeys.add(newKey);
    }
  });
  return yield* filterInSteps(
    entries,
    ({ key }) => !previous.entriesByKey.has(key) && !renamedEntryKeys.has(key),
  );
}

/**
 * Applies `listing` (see listSource.js) to the previous entries, which keep their
 * order. Missing entries stay, since only a completed scan drops them. Returns:
 * - `entries`, with at most `capacity` new ones appended.
 * - `reachableIndexes`: the indexes of the files that can be opened.
 * - `addedEntries`, `changedEntries`, and `excessEntries`, which did not fit.
 */
export function* mergeEntries({
  previous,
  listing,
  capacity,
  shouldCheckHashes,
}) {
  const { renamedKeys } = listing;
  const entries = [];
  const reachableIndexes = [];
  const addedEntries = [];
  const changedEntries = [];
  const excessEntries = [];
  let mergedCount = 0;

  function mergeEntry(previousEntry, listedEntry) {
    if (previousEntry.readStatus === 'unreadable') {
      return listedEntry;
    }
    if (listedEntry.errorCode !== null) {
      const { key, uri, name, relativePath, errorCode } = listedEntry;
      return key === previousEntry.key
        ? { ...previousEntry, errorCode }
        : { ...previousEntry, key, uri, name, relativePath, errorCode };
    }
    if (!hasChanged(previousEntry, listedEntry)) {
      return reuseEntry(previousEntry, listedEntry, shouldCheckHashes);
    }
    // A directory's modification time follows its children, which are counted.
    if (!(previousEntry.isDirectory && listedEntry.isDirectory)) {
      changedEntries.push(listedEntry);
    }
    return listedEntry;
  }

  function appendListedEntry(entry) {
    if (isRegularFile(entry) && entry.errorCode === null) {
      reachableIndexes.push(entries.length);
    }
    entries.push(entry);
  }

  yield* forEachInSteps(previous.entries, previousEntry => {
    const { key } = previousEntry;
    const currentKey =
      renamedKeys.size > 0 ? (renamedKeys.get(key) ?? key) : key;
    const listedEntry = listing.entriesByKey.get(currentKey);
    if (listedEntry === undefined) {
      entries.push(previousEntry);
    } else {
      mergedCount += 1;
      appendListedEntry(mergeEntry(previousEntry, listedEntry));
    }
  });

  const newEntries = yield* findNewEntries(previous, listing, mergedCount);
  yield* forEachInSteps(newEntries, entry => {
    if (addedEntries.length < capacity) {
      addedEntries.push(entry);
      appendListedEntry(entry);
    } else {
      excessEntries.push(entry);
    }
  });

  return {
    entries,
    reachableIndexes,
    addedEntries,
    changedEntries,
    excessEntries,
  };
}
