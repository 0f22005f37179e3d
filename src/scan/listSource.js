// Lists a source of either type and relates the result to the previous content.
//
// Both functions resolve to a listing:
// - `entries`: what the source holds now.
// - `missingEntries`: previous entries that the listing proves to be gone.
// - `renamedKeys`: a Map from a previous key to the key of the same file now.
// - `stopReason`, `unfinishedPaths`: as in `listEntries`.
// - `isInaccessible`: nothing in the source could be reached.
// - `probeUris`: if all of these fail later, the source is lost.
import { ErrorCode, isCancellation } from '../runtime/errors';
import { raceWithAbort } from './cancellation';
import { forEachInTimeSlices, indexByKey } from './iteration';
import {
  getKeyPath,
  isInsideAny,
  listEntries,
  matchesKindFilter,
} from './listEntries';
import { listPickedFiles } from './listPickedFiles';
import { matchKeys } from './matchKeys';

function createEmptyListing(fields) {
  return {
    entries: [],
    missingEntries: [],
    renamedKeys: new Map(),
    stopReason: null,
    unfinishedPaths: [],
    isInaccessible: false,
    probeUris: [],
    ...fields,
  };
}

/** Returns the keys that have an edit or a removal but no entry, before or now. */
function getDetachedKeys(previous, listedByKey) {
  return [
    ...new Set([...previous.edits.keys(), ...previous.removedKeys]),
  ].filter(key => !previous.entriesByKey.has(key) && !listedByKey.has(key));
}

async function listDirectorySource(options) {
  const { services, source, previous, signal } = options;
  let listing;
  try {
    await raceWithAbort(
      services.sourcePicker.restoreAccess(source.uri),
      signal,
    );
    listing = await listEntries({
      ...options,
      fileSystem: services.fileSystem,
      uri: source.uri,
    });
  } catch (error) {
    return createEmptyListing(
      isCancellation(error)
        ? { stopReason: 'cancelled' }
        : { isInaccessible: true },
    );
  }

  const listedByKey = await indexByKey(listing.entries);
  const unlistedPaths = new Set([
    ...listing.failedPaths,
    ...listing.unfinishedPaths,
  ]);
  const absentEntries = [];
  const formerFiles = getDetachedKeys(previous, listedByKey).map(key => ({
    key,
    uri: null,
    relativePath: getKeyPath(key),
    sizeBytes: null,
  }));
  await forEachInTimeSlices(previous.entries, entry => {
    const { key, uri, relativePath } = entry;
    if (!listedByKey.has(key) && !isInsideAny(relativePath, unlistedPaths)) {
      absentEntries.push(entry);
      formerFiles.push({ key, uri, relativePath, sizeBytes: null });
    }
  });
  const renamedKeys = await matchKeys(
    formerFiles,
    listing.entries,
    key => !previous.entriesByKey.has(key),
  );

  return createEmptyListing({
    entries: listing.entries,
    missingEntries: absentEntries.filter(entry => !renamedKeys.has(entry.key)),
    renamedKeys,
    stopReason: listing.stopReason,
    unfinishedPaths: listing.unfinishedPaths,
    probeUris: [source.uri],
  });
}

/** Returns the previous files that a newly picked file may stand for. */
function getFormerPicks({ source, previous, supersededUris }, listedByKey) {
  const sourceUris = new Set(source.files.map(file => file.uri));
  const isFormerKey = key =>
    !sourceUris.has(key) ||
    supersededUris.has(key) ||
    listedByKey.get(key)?.readStatus === 'unreadable';
  const filesWithoutEntry = source.files
    .filter(file => file.isDropped || supersededUris.has(file.uri))
    .filter(file => !previous.entriesByKey.has(file.uri))
    .map(({ uri, name, sizeBytes = null }) => ({
      key: uri,
      uri,
      relativePath: name,
      sizeBytes,
    }));
  return [...previous.entries, ...filesWithoutEntry].filter(former =>
    isFormerKey(former.key),
  );
}

async function listPickedSource(options) {
  const { source, previous, kindFilter, mode } = options;
  const { entries: pickedEntries, stopReason } = await listPickedFiles({
    ...options,
    files: source.files,
  });
  const pickedByKey = await indexByKey(pickedEntries);
  const reachableEntries = pickedEntries.filter(
    entry => entry.errorCode === null,
  );

  const formerFiles = getFormerPicks(options, pickedByKey);
  const formerKeys = new Set(formerFiles.map(former => former.key));
  const renamedKeys = await matchKeys(
    formerFiles,
    reachableEntries.filter(entry => !formerKeys.has(entry.key)),
    key => !previous.entriesByKey.has(key),
  );

  // An unreachable file gets no new row if its row was dropped, or if a row of
  // the same name may turn out to be its own once its size is known.
  const droppedUris = new Set(
    source.files.filter(file => file.isDropped).map(file => file.uri),
  );
  const formerNames = new Set(
    previous.entries
      .filter(({ key }) => formerKeys.has(key) && !renamedKeys.has(key))
      .map(entry => entry.name),
  );
  const entries = [];
  const missingEntries = [];
  await forEachInTimeSlices(pickedEntries, entry => {
    if (renamedKeys.has(entry.key)) {
      return;
    }
    const previousEntry = previous.entriesByKey.get(entry.key);
    const isReachable = entry.errorCode === null;
    if (previousEntry === undefined) {
      const isAccountedFor =
        !isReachable &&
        (droppedUris.has(entry.key) || formerNames.has(entry.name));
      if (matchesKindFilter(entry, kindFilter) && !isAccountedFor) {
        entries.push(entry);
      }
      return;
    }
    const isMissing = isReachable
      ? !matchesKindFilter(entry, kindFilter)
      : entry.errorCode === ErrorCode.NOT_FOUND && mode !== 'add';
    if (isMissing) {
      missingEntries.push(previousEntry);
    } else {
      entries.push(entry);
    }
  });

  return createEmptyListing({
    entries,
    missingEntries,
    renamedKeys,
    stopReason,
    isInaccessible:
      stopReason === null &&
      reachableEntries.length === 0 &&
      entries.some(entry => entry.errorCode === ErrorCode.ACCESS_DENIED),
    probeUris: [
      ...reachableEntries.slice(0, 1),
      ...reachableEntries.slice(-1),
    ].map(entry => entry.uri),
  });
}

export function listSource(options) {
  return options.source.type === 'directory'
    ? listDirectorySource(options)
    : listPickedSource(options);
}
