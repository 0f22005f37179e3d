import { isRemoved } from '../catalogue/entry';
import { getParentPath } from '../catalogue/paths';
import { raceWithAbort } from '../runtime/raceWithAbort';
import {
  countInSteps,
  filterInSteps,
  runStepsInTimeSlices,
} from '../runtime/steps';
import { ENTRY_LIMIT } from './listEntries';
import { listSource } from './listSource';
import { mergeEntries } from './mergeEntries';
import { runWithProgress } from './progress';
import { readEntries } from './readEntries';
import { getStopReason } from './sourceAccess';

const DEFAULT_OPTIONS = {
  includeSubdirectories: false,
  kindFilter: 'all',
  includeHashes: false,
  mode: 'continue',
  entryLimit: ENTRY_LIMIT,
  previous: {
    entries: [],
    entriesByKey: new Map(),
    edits: new Map(),
    removedKeys: new Set(),
  },
  supersededUris: new Set(),
  confirmDrop: async () => false,
  onListed: async () => {},
  onEntryChanged: () => {},
  needsThumbnail: () => false,
};

const hasWarning = entry => entry.errorCode !== null;

function countMatches(items, predicate) {
  return runStepsInTimeSlices(countInSteps(items, predicate));
}

async function omitEntries(entries, omittedEntries) {
  const omittedSet = new Set(omittedEntries);
  return omittedSet.size === 0
    ? entries
    : runStepsInTimeSlices(
        filterInSteps(entries, entry => !omittedSet.has(entry)),
      );
}

/** Removed entries are never counted, nor is the entry that only marks a failed directory in a filtered catalogue. */
function createCountPredicate({ previous, kindFilter }) {
  return entry =>
    !isRemoved(previous, entry) &&
    !(entry.isDirectory && hasWarning(entry) && kindFilter !== 'all');
}

/** Resolves to whether the missing entries may be dropped. Asks if they are more than half. */
async function approveDrop(options, missingEntries) {
  const { previous, confirmDrop, signal } = options;
  const isCounted = createCountPredicate(options);
  const missingCount = await countMatches(missingEntries, isCounted);
  if (missingCount === 0) {
    return true;
  }
  const totalCount = await countMatches(previous.entries, isCounted);
  return (
    missingCount * 2 <= totalCount ||
    raceWithAbort(confirmDrop({ missingCount, totalCount }), signal)
  );
}

async function createResult(fields) {
  return {
    isApplied: true,
    isDropDeclined: false,
    addedCount: 0,
    changedCount: 0,
    missingPaths: [],
    droppedEntries: [],
    unfinishedPaths: [],
    ...fields,
    warningCount: await countMatches(fields.entries, hasWarning),
  };
}

function getOutcome(isInaccessible, partialReason) {
  if (isInaccessible) {
    return { status: 'error', partialReason };
  }
  return { status: partialReason ? 'partial' : 'ready', partialReason };
}

async function runScan(options, progress) {
  const { previous, mode, signal } = options;
  progress.startPhase('listing');
  const listing = await listSource({ ...options, onProgress: progress.update });

  let stopReason = listing.stopReason === 'limit' ? null : listing.stopReason;
  let isDropApproved = false;
  if (stopReason === null && !listing.isInaccessible) {
    try {
      isDropApproved = await approveDrop(options, listing.missingEntries);
    } catch (error) {
      stopReason = getStopReason(error);
    }
  }
  const isDropDeclined =
    !isDropApproved && stopReason === null && !listing.isInaccessible;

  // The user may have picked the wrong source, whose files must not be mixed in.
  if (mode === 'reconnect' && !isDropApproved) {
    return createResult({
      ...getOutcome(listing.isInaccessible, stopReason),
      entries: previous.entries,
      isApplied: false,
      isDropDeclined,
    });
  }

  const missingEntries = isDropApproved ? listing.missingEntries : [];
  const merged = await runStepsInTimeSlices(
    mergeEntries({
      previous,
      listing,
      capacity:
        options.entryLimit - previous.entries.length + missingEntries.length,
      shouldCheckHashes:
        options.includeHashes && (mode === 'rescan' || mode === 'reconnect'),
    }),
  );
  const { entries, reachableIndexes, excessEntries } = merged;
  await options.onListed({
    entries: entries.slice(),
    renamedKeys: listing.renamedKeys,
  });

  Object.assign(progress.values, {
    foundCount: listing.entries.length,
    warningCount: await countMatches(entries, hasWarning),
    readCount: await countMatches(
      entries,
      entry => entry.readStatus !== 'pending',
    ),
  });
  if (stopReason === null) {
    const { probeUris } = listing;
    stopReason = await raceWithAbort(
      readEntries({
        ...options,
        entries,
        reachableIndexes,
        probeUris,
        progress,
      }),
      signal,
    ).then(() => null, getStopReason);
  }
  progress.startPhase('saving', { totalCount: 0, totalBytes: 0 });

  const droppedEntries = stopReason === null ? missingEntries : [];
  const isOverLimit =
    listing.stopReason === 'limit' || excessEntries.length > 0;
  const partialReason = stopReason ?? (isOverLimit ? 'limit' : null);
  const unfinishedPaths = new Set([
    ...listing.unfinishedPaths,
    ...excessEntries.map(entry => getParentPath(entry.relativePath)),
  ]);
  const isCounted = createCountPredicate(options);
  return createResult({
    ...getOutcome(listing.isInaccessible, partialReason),
    entries: await omitEntries(entries, droppedEntries),
    isDropDeclined,
    addedCount: await countMatches(merged.addedEntries, isCounted),
    changedCount: await countMatches(merged.changedEntries, isCounted),
    missingPaths: droppedEntries
      .filter(isCounted)
      .map(entry => entry.relativePath),
    droppedEntries,
    unfinishedPaths: partialReason === 'limit' ? [...unfinishedPaths] : [],
  });
}

/**
 * Lists `source`, reads metadata and computes hashes, without touching a store.
 * docs/storage.md describes the rules. `services` needs `fileSystem`,
 * `sourcePicker.restoreAccess` and `photoPermission`.
 *
 * Options beyond the catalogue's own:
 * - `previous`: the Content of the last scan, whose finished work is reused.
 * - `mode`: 'rescan' and 'reconnect' also check the stored hashes.
 * - `supersededUris`: picked files that a new pick of equal name and size replaces.
 * - `onListed({ entries, renamedKeys })` and `onEntryChanged(entry)`: save points.
 * - `needsThumbnail(entry)` selects the entries for `storeThumbnail(entry)`.
 *
 * Resolves, also after an abort or the loss of the source, to `{ status,
 * partialReason, entries, warningCount, addedCount, changedCount, missingPaths,
 * droppedEntries, unfinishedPaths, isDropDeclined, isApplied }`. `isApplied` is
 * false if a reconnection was abandoned. Rejects only with a callback's error.
 */
export async function scanSource(scanOptions) {
  const options = { ...scanOptions };
  for (const [name, defaultValue] of Object.entries(DEFAULT_OPTIONS)) {
    options[name] ??= defaultValue;
  }
  return runWithProgress(options.onProgress, progress =>
    runScan(options, progress),
  );
}
