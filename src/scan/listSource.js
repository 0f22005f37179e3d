// Lists a source of either type and relates the result to the previous content.
//
// The result is a listing:
// - `entries`, `entriesByKey`: what the source holds now.
// - `missingEntries`: previous entries that the listing proves to be gone.
// - `renamedKeys`: a Map from a previous key to the key of the same file now.
// - `stopReason`, `unfinishedPaths`: as in `listEntries`.
// - `isInaccessible`: nothing in the source could be reached.
// - `probeUris`: if all of these fail later, the source is lost.
import { indexByKey } from '../catalogue/entry';
import { isInsideAny } from '../catalogue/paths';
import { ErrorCode, isCancellation } from '../runtime/errors';
import { raceWithAbort } from '../runtime/raceWithAbort';
import {
  filterInSteps,
  forEachInSteps,
  runStepsInTimeSlices,
} from '../runtime/steps';
import { getKeyPath, listEntries, matchesKindFilter } from './listEntries';
import { listPickedFiles } from './listPickedFiles';
import { matchAmbiguousFiles, matchKeys } from './matchKeys';

function createListing(fields) {
  return {
    entries: [],
    entriesByKey: new Map(),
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

function* relateDirectoryListing({ source, previous }, listing) {
  const listedByKey = listing.entriesByKey;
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
  yield* forEachInSteps(previous.entries, entry => {
    const { key, uri, relativePath } = entry;
    if (!listedByKey.has(key) && !isInsideAny(relativePath, unlistedPaths)) {
      absentEntries.push(entry);
      formerFiles.push({ key, uri, relativePath, sizeBytes: null });
    }
  });
  const renamedKeys = yield* matchKeys(
    formerFiles,
    listing.entries,
    key => !previous.entriesByKey.has(key),
  );

  return createListing({
    entries: listing.entries,
    entriesByKey: listedByKey,
    missingEntries: yield* filterInSteps(
      absentEntries,
      entry => !renamedKeys.has(entry.key),
    ),
    renamedKeys,
    stopReason: listing.stopReason,
    unfinishedPaths: listing.unfinishedPaths,
    probeUris: [source.uri],
  });
}

async function listDirectorySource(options) {
  const { services, source, signal } = options;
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
    return createListing(
      isCancellation(error)
        ? { stopReason: 'cancelled' }
        : { isInaccessible: true },
    );
  }
  return runStepsInTimeSlices(relateDirectoryListing(options, listing));
}

/** Returns the previous files that a newly picked file may stand for. */
function getFormerPickedFiles(
  { source, previous, supersededUris },
  listedByKey,
) {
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

function* relatePickedListing(options, { entries: pickedEntries, stopReason }) {
  const { source, previous, kindFilter, mode } = options;
  const pickedByKey = yield* indexByKey(pickedEntries);
  const reachableEntries = pickedEntries.filter(
    entry => entry.errorCode === null,
  );

  const formerFiles = getFormerPickedFiles(options, pickedByKey);
  const formerKeys = new Set(formerFiles.map(former => former.key));
  const candidates = reachableEntries.filter(
    entry => !formerKeys.has(entry.key),
  );
  const isNewKey = key => !previous.entriesByKey.has(key);
  const renamedKeys = yield* matchKeys(formerFiles, candidates, isNewKey);
  yield* matchAmbiguousFiles(
    formerFiles,
    candidates.filter(entry => isNewKey(entry.key)),
    key => previous.edits.has(key) || previous.removedKeys.has(key),
    renamedKeys,
  );

  // An unreachable file gets no new entry if its entry was dropped, or if an entry of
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
  yield* forEachInSteps(pickedEntries, entry => {
    if (renamedKeys.has(entry.key)) {
      return;
    }
    const previousEntry = previous.entriesByKey.get(entry.key);
    const isReachable = entry.errorCode === null;
    if (previousEntry === undefined) {
      const shouldOmit =
        !isReachable &&
        (droppedUris.has(entry.key) || formerNames.has(entry.name));
      if (matchesKindFilter(entry, kindFilter) && !shouldOmit) {
        entries.push(entry);
      }
      return;
    }
    // Adding files leaves the finished entries of earlier picks as they are.
    if (
      mode === 'add' &&
      !isReachable &&
      previousEntry.readStatus !== 'pending'
    ) {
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

  return createListing({
    entries,
    entriesByKey: yield* indexByKey(entries),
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

async function listPickedSource(options) {
  const listing = await listPickedFiles({
    ...options,
    files: options.source.files,
  });
  return runStepsInTimeSlices(relatePickedListing(options, listing));
}

export function listSource(options) {
  return options.source.type === 'directory'
    ? listDirectorySource(options)
    : listPickedSource(options);
}
