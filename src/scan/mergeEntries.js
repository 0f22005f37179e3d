import { isRegularFile } from '../catalogue/entry';
import { forEachInTimeSlices, indexByKey } from './iteration';

function hasChanged(previousEntry, listedEntry) {
  return (
    previousEntry.sizeBytes !== listedEntry.sizeBytes ||
    previousEntry.modifiedAt !== listedEntry.modifiedAt ||
    previousEntry.isDirectory !== listedEntry.isDirectory ||
    previousEntry.isSymbolicLink !== listedEntry.isSymbolicLink
  );
}

/** Returns `previousEntry` itself if nothing differs, so that an unchanged list is not saved again. */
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

/**
 * Applies `listing` (see listSource.js) to the previous entries, which keep their
 * order. Missing entries stay, since only a completed scan drops them. Resolves to:
 * - `entries`, with at most `capacity` new ones appended.
 * - `reachableIndexes`: the indexes of the files that can be opened.
 * - `addedEntries`, `changedEntries`, and `excessEntries`, which did not fit.
 */
export async function mergeEntries({
  previousEntries,
  listing,
  capacity,
  shouldCheckHashes,
}) {
  const unmergedByKey = await indexByKey(listing.entries);
  const entries = [];
  const reachableIndexes = [];
  const addedEntries = [];
  const changedEntries = [];
  const excessEntries = [];

  function mergeEntry(previousEntry, listedEntry) {
    if (previousEntry.readStatus === 'unreadable') {
      return listedEntry;
    }
    if (listedEntry.errorCode !== null) {
      return { ...previousEntry, errorCode: listedEntry.errorCode };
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

  await forEachInTimeSlices(previousEntries, previousEntry => {
    const key = listing.renamedKeys.get(previousEntry.key) ?? previousEntry.key;
    const listedEntry = unmergedByKey.get(key);
    if (listedEntry === undefined) {
      entries.push(previousEntry);
    } else {
      unmergedByKey.delete(key);
      appendListedEntry(mergeEntry(previousEntry, listedEntry));
    }
  });

  await forEachInTimeSlices([...unmergedByKey.values()], entry => {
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
